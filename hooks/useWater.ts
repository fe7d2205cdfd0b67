import { MINUTE_MS } from "@/engine";
import type { Pool } from "@/records/schemas";
import { loadWater, type Water } from "@/services/water";
import { useLogbookQuery } from "./useLogbook";
import { useNow } from "./useNow";

function untilAWaitEnds({ situation, assessment, plan }: Water): number | false {
  const wait = assessment.wait ?? plan?.wait;
  return wait ? Date.parse(wait.until) - Date.parse(situation.now) : false;
}

/** A pool's status, plan and rescue: read again on each change, each minute, and the moment that a wait ends. */
export function useWater(pool: Pool) {
  const minute = Math.floor(useNow(MINUTE_MS).getTime() / MINUTE_MS);
  return useLogbookQuery(["water", pool.id, pool.updatedAt, minute], (logbook) => loadWater(logbook, pool), {
    placeholderData: (previous, query) => (query?.queryKey.includes(pool.id) ? previous : undefined),
    refetchInterval: ({ state }) => (state.data ? untilAWaitEnds(state.data) : false),
  });
}
