import { useDevice } from "@/contexts/DeviceContext";
import type { Pool } from "@/records/schemas";
import { loadChecklist, toggleTask } from "@/services/checklist";
import type { ChecklistTask } from "@/services/checklistTasks";
import { useLogbookMutation, useLogbookQuery } from "./useLogbook";
import { useToday } from "./useToday";

export const useChecklist = (pool: Pool) =>
  useLogbookQuery(["checklist", pool.id, pool.updatedAt, useToday()], (logbook) => loadChecklist(logbook, pool));

export function useToggleTask(pool: Pool) {
  const { haptics } = useDevice();
  return useLogbookMutation((logbook, taskId: ChecklistTask["id"]) => toggleTask(logbook, pool, taskId), {
    onSuccess: (finished) => (finished ? haptics.success() : haptics.tick()),
  });
}
