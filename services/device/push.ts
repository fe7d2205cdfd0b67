import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import type { Push, PushPermission, PushReminder } from "../ports";

const channelId = "reminders";

/** iOS cuts a date to whole seconds, and refuses one that is then in the past. */
const SHORTEST_DELAY_MS = 2000;

function permissionOf({ granted, canAskAgain }: Notifications.NotificationPermissionsStatus): PushPermission {
  if (granted) return "granted";
  // `status` is no guide: Android says "denied" before it has ever asked.
  return canAskAgain ? "askable" : "refused";
}

/** iOS gives a date trigger back as an interval, so the time travels in the data. */
const reminderOf = ({ identifier, content }: Notifications.NotificationRequest): PushReminder => ({
  id: identifier,
  title: content.title ?? "",
  body: content.body ?? "",
  poolId: String(content.data?.poolId),
  at: String(content.data?.at),
});

/** Android shows no permission prompt, and no notification, until a channel exists. */
async function openChannel() {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(channelId, {
    name: "Reminders and warnings",
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export function createPush(): Push {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    permission: async () => permissionOf(await Notifications.getPermissionsAsync()),
    async requestPermission() {
      await openChannel();
      const { granted } = await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
      return granted ? "granted" : "refused";
    },
    async schedule({ id, title, body, poolId, at }) {
      await openChannel();
      const date = Date.parse(at);
      const isAhead = date - Date.now() >= SHORTEST_DELAY_MS;
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, data: { poolId, at } },
        trigger: isAhead ? { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId } : { channelId },
      });
    },
    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
    scheduled: async () => (await Notifications.getAllScheduledNotificationsAsync()).map(reminderOf),
    onOpened(listener) {
      const open = (response: Notifications.NotificationResponse | null) => {
        if (!response) return;
        Notifications.clearLastNotificationResponse();
        listener(reminderOf(response.notification.request));
      };
      open(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(open);
      return () => subscription.remove();
    },
  };
}
