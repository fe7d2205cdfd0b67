import { localValue } from "@/database/localValues";
import type { QuietHours } from "./quietHours";

// Each phone has its own.

export const NOTIFICATIONS_ON = localValue("reminders.notificationsOn", true);

export const QUIET_HOURS = localValue<QuietHours>("reminders.quietHours", { on: true, from: 22 * 60, until: 7 * 60 });
