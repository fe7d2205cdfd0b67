import { useDevice } from "@/contexts/DeviceContext";
import { useToast } from "@/contexts/FeedbackContext";
import { readLocal } from "@/database/localValues";
import { findVersion } from "@/database/records";
import { remindersToDo } from "@/database/reminders";
import { NOTIFICATIONS_ON } from "@/services/reminders/preferences";
import { deleteReminder, tickReminder, saveReminder, untickReminder } from "@/services/reminders/routines";
import { useLogbookMutation, useLogbookQuery } from "./useLogbook";

export const useReminders = (poolId: string) =>
  useLogbookQuery(["reminders", poolId], ({ db }) => remindersToDo(db, poolId));

/** A deleted one too, so that its form stays put while the screen closes. */
export const useReminder = (id: string | undefined) =>
  useLogbookQuery(["reminder", id], async ({ db }) => (id ? findVersion(db, "reminders", id) : null));

export const useSaveReminder = () => useLogbookMutation(saveReminder);

export const useDeleteReminder = () => useLogbookMutation(deleteReminder);

export function useTickReminder() {
  const { haptics } = useDevice();
  const toast = useToast();
  const undo = useLogbookMutation(untickReminder);
  return useLogbookMutation(tickReminder, {
    onSuccess(done) {
      if (!done) return;
      haptics.success();
      const message = done.entryId ? "Chore logged" : "Reminder dismissed";
      toast({ message, action: { label: "Undo", onPress: () => undo.mutate(done) } });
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
