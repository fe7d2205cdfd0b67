import { useMemo } from "react";
import { assessWater, type Assessment } from "@/engine";
import type { Pool } from "@/records/schemas";
import { useSituation } from "./useSituation";

/** A pool's status and readings; undefined until they are read. */
export function useAssessment(pool: Pool): Assessment | undefined {
  const { data: situation } = useSituation(pool);
  return useMemo(() => situation && assessWater(situation), [situation]);
}
