import { useDevice } from "@/contexts/DeviceContext";
import { useToast } from "@/contexts/FeedbackContext";
import { readLocal } from "@/database/localValues";
import { remindersToDo } from "@/database/openReminders";
import { NOTIFICATIONS_ON } from "@/services/reminders/preferences";
import { deleteReminder, finishChore, saveReminder, undoChore } from "@/services/reminders/routines";
import { useLogbookMutation, useLogbookQuery } from "./useLogbook";

export const useReminders = (poolId: string) =>
  useLogbookQuery(["reminders", poolId], ({ db }) => remindersToDo(db, poolId));

export const useSaveReminder = () => useLogbookMutation(saveReminder);

export const useDeleteReminder = () => useLogbookMutation(deleteReminder);

export function useFinishChore() {
  const { haptics } = useDevice();
  const toast = useToast();
  const undo = useLogbookMutation(undoChore);
  return useLogbookMutation(finishChore, {
    onSuccess(done) {
      if (!done) return;
      haptics.success();
      toast({ message: "Chore logged", action: { label: "Undo", onPress: () => undo.mutate(done) } });
    },
  });
}

/** Whether reminders notify on this phone. `blocked` means that only the phone's own settings can allow them. */
export function useNotifications() {
  const { push } = useDevice();
  const state = useLogbookQuery(
    ["notifications"],
    async ({ db }) => {
      const [isWanted, permission] = await Promise.all([readLocal(db, NOTIFICATIONS_ON), push.permission()]);
      if (permission === "refused") return "blocked";
      return isWanted && permission === "granted" ? "on" : "off";
    },
    { refetchOnWindowFocus: "always" },
  );
  const turn = useLogbookMutation(async (logbook, on: boolean) => {
    if (on) await push.requestPermission();
    await logbook.write((tx) => tx.setLocal(NOTIFICATIONS_ON, on));
  });
  return { state: state.data, turn: turn.mutate };
}
