import type { Pool } from "@/records/schemas";
import { situationOf } from "@/services/logbook";
import { usePoolQuery } from "./usePoolQuery";

/** The engine's input for a pool. */
export const useSituation = (pool: Pool) => usePoolQuery("situation", pool, situationOf);
