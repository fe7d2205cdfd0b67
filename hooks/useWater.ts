import type { Pool } from "@/records/schemas";
import { loadWater, type Water } from "@/services/water/current";
import { usePoolQuery } from "./usePoolQuery";

function untilAWaitEnds({ situation, assessment, plan }: Water): number | false {
  const wait = assessment.wait ?? plan?.wait;
  return wait ? Date.parse(wait.until) - Date.parse(situation.now) : false;
}

/** A pool's status, plan and rescue. It is also read again the moment that a wait ends. */
export const useWater = (pool: Pool) =>
  usePoolQuery("water", pool, loadWater, {
    refetchInterval: ({ state }) => (state.data ? untilAWaitEnds(state.data) : false),
  });
