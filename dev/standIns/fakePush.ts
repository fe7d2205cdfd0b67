import { createEvents } from "@/services/observable";
import type { Push, PushReminder } from "@/services/ports";
import { remembered } from "./remembered";
import { movableClock, switches } from "./switches";

const SHOWN_KEPT = 20;

export const notifications = remembered("push", {
  asked: false,
  scheduled: [] as PushReminder[],
  /** Newest first. */
  shown: [] as PushReminder[],
});

export const notificationTaps = createEvents<PushReminder>();

const scheduledBut = (id: string) => notifications.get().scheduled.filter((reminder) => reminder.id !== id);

export function fireNotification(reminder: PushReminder) {
  const shown = [reminder, ...notifications.get().shown].slice(0, SHOWN_KEPT);
  notifications.update({ scheduled: scheduledBut(reminder.id), shown });
}

function fireDue() {
  const now = movableClock.now().toISOString();
  const due = notifications.get().scheduled.filter(({ at }) => at <= now);
  due.forEach(fireNotification);
}

/** Records what is scheduled, and fires it when its time comes. The dev panel lists both. */
export function createFakePush(): Push {
  setInterval(fireDue, 1000);

  const permission: Push["permission"] = async () => {
    if (switches.get().refuseNotifications) return "refused";
    return notifications.get().asked ? "granted" : "askable";
  };

  return {
    permission,
    requestPermission() {
      notifications.update({ asked: true });
      return permission();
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
