import { addDays } from "date-fns/addDays";
import { differenceInDays } from "date-fns/differenceInDays";
import { readLocal } from "@/database/localValues";
import { livePools } from "@/database/records";
import { remindersToNotify } from "@/database/reminders";
import { HOUR_MS } from "@/engine";
import type { Pool, Reminder, Warning } from "@/records/schemas";
import { canEditPool, hasPlus, type Tier } from "@/records/tiers";
import type { Logbook } from "../logbook";
import type { PushReminder } from "../ports";
import { currentWarnings, warningTitle } from "../water/warnings";
import { QUIET_HOURS } from "./preferences";
import { afterQuietHours, type QuietHours } from "./quietHours";
import { reminderTitle } from "./wording";

/** So that a repeating reminder keeps coming while the app stays closed. */
const ROUNDS_AHEAD = 7;

function dueTimes({ dueAt, repeatDays }: Reminder, now: Date): Date[] {
  if (!repeatDays) return [new Date(dueAt)];
  const missed = Math.max(0, Math.floor(differenceInDays(now, dueAt) / repeatDays));
  return Array.from({ length: ROUNDS_AHEAD }, (_, round) => addDays(dueAt, (missed + round) * repeatDays));
}

/** Whoever poured a moment ago is awake, and waiting to hear. */
const isShortWait = ({ kind, dueAt, updatedAt }: Reminder) =>
  kind === "wait" && Date.parse(dueAt) - Date.parse(updatedAt) <= HOUR_MS;

const ofReminder = (reminder: Reminder, pool: Pool, quietHours: QuietHours, now: Date): PushReminder[] =>
  dueTimes(reminder, now).map((due) => ({
    id: reminder.repeatDays ? `${reminder.id}.${due.getTime()}` : reminder.id,
    poolId: pool.id,
    title: reminderTitle(reminder),
    body: pool.name,
    at: (isShortWait(reminder) ? due : afterQuietHours(due, quietHours)).toISOString(),
  }));

const ofWarning = (warning: Warning, pool: Pool, at: string): PushReminder => ({
  id: warning.id,
  poolId: pool.id,
  title: `${pool.name}: ${warningTitle(warning, new Date(at))}`,
  body: warning.message,
  at,
});

/**
 * The notifications that the records call for, those of the last day included.
 * `warnedAt` holds the time that each known warning was given; a new one goes out as soon as it may.
 */
export async function wantedNotifications(logbook: Logbook, tier: Tier, warnedAt: Record<string, string>) {
  const { db } = logbook;
  const now = logbook.now();
  const since = addDays(now, -1).toISOString();
  const [pools, quietHours] = await Promise.all([livePools(db), readLocal(db, QUIET_HOURS)]);
  const soonest = afterQuietHours(now, quietHours).toISOString();

  const reminders: PushReminder[] = [];
  const warnings: PushReminder[] = [];
  for (const pool of pools.filter(({ id, archived }) => !archived && canEditPool(tier, pools, id))) {
    for (const reminder of await remindersToNotify(db, pool.id, since)) {
      if (!reminder.sent) reminders.push(...ofReminder(reminder, pool, quietHours, now));
    }
    for (const warning of hasPlus(tier) ? await currentWarnings(logbook, pool.id) : []) {
      warnings.push(ofWarning(warning, pool, warnedAt[warning.id] ?? soonest));
    }
  }
  return { reminders, warnings };
}
