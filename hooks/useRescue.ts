import { useDevice } from "@/contexts/DeviceContext";
import { useCurrentPool } from "@/contexts/PoolsContext";
import { moveRescue, type RescueMove } from "@/services/rescue/stages";
import { useLogbookMutation } from "./useLogbook";

export function useMoveRescue(onMoved?: () => void) {
  const { pool } = useCurrentPool();
  const { haptics } = useDevice();
  return useLogbookMutation((logbook, move: RescueMove) => moveRescue(logbook, pool, move), {
    onSuccess() {
      haptics.success();
      onMoved?.();
    },
  });
}
