import { useAccount } from "@/contexts/AccountContext";
import type { Warning } from "@/records/schemas";
import { hasPlus } from "@/records/tiers";
import { currentWarnings } from "@/services/water/warnings";
import { useLogbookQuery } from "./useLogbook";
import { useToday } from "./useToday";

export function useWarnings(poolId: string): Warning[] {
  const { tier } = useAccount();
  const { data = [] } = useLogbookQuery(["warnings", poolId, useToday()], (logbook) =>
    currentWarnings(logbook, poolId),
  );
  return hasPlus(tier) ? data : [];
}
