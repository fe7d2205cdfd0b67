import { useMutationState } from "@tanstack/react-query";
import { useDevice } from "@/contexts/DeviceContext";
import type { Pool } from "@/records/schemas";
import { loadChecklist, saveTick, withTick, type Tick } from "@/services/checklist/ticks";
import { useLogbookMutation, useLogbookQuery } from "./useLogbook";
import { useToday } from "./useToday";

const keyOf = (pool: Pool) => ["checklist", pool.id];

/** Today's tasks. A tick shows at once, while it is being saved. */
export function useChecklist(pool: Pool) {
  const key = [...keyOf(pool), pool.updatedAt, useToday()];
  const { data, isError, refetch } = useLogbookQuery(key, (logbook) => loadChecklist(logbook, pool));
  const unsaved = useMutationState({
    filters: { mutationKey: keyOf(pool), status: "pending" },
    select: ({ state }) => state.variables as Tick,
  });
  return { data: data && unsaved.reduce(withTick, data), isError, refetch };
}

export function useSaveTick(pool: Pool) {
  const { haptics } = useDevice();
  return useLogbookMutation((logbook, tick: Tick) => saveTick(logbook, pool, tick), {
    mutationKey: keyOf(pool),
    onMutate: () => haptics.tick(),
    onSuccess: (finished) => finished && haptics.success(),
  });
}
