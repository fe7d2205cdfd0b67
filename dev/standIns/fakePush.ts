import { createEvents } from "@/services/observable";
import type { Push, PushReminder } from "@/services/ports";
import { remembered } from "./remembered";
import { movableClock } from "./switches";

const SHOWN_KEPT = 20;

export const notifications = remembered("push", {
  asked: false,
  scheduled: [] as PushReminder[],
  /** Newest first. */
  shown: [] as PushReminder[],
});

export const notificationTaps = createEvents<PushReminder>();

const scheduledBut = (id: string) => notifications.get().scheduled.filter((reminder) => reminder.id !== id);

function fireDue() {
  const now = movableClock.now().toISOString();
  for (const due of notifications.get().scheduled.filter(({ at }) => at <= now)) {
    const shown = [due, ...notifications.get().shown].slice(0, SHOWN_KEPT);
    notifications.update({ scheduled: scheduledBut(due.id), shown });
  }
}

/** Records what is scheduled, and fires it when its time comes. The dev panel lists both. */
export function createFakePush(): Push {
  setInterval(fireDue, 1000);
  return {
    permission: async () => (notifications.get().asked ? "granted" : "askable"),
    async requestPermission() {
      notifications.update({ asked: true });
      return "granted";
    },
    async schedule(reminder) {
      notifications.update({ scheduled: [...scheduledBut(reminder.id), reminder] });
      fireDue();
    },
    cancel: async (id) => notifications.update({ scheduled: scheduledBut(id) }),
    async scheduled() {
      fireDue();
      return notifications.get().scheduled;
    },
    onOpened: notificationTaps.subscribe,
  };
}
