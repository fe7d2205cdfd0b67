import { addDays } from "date-fns/addDays";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { endOfDay } from "date-fns/endOfDay";
import { findRecord } from "@/database/records";
import { remindersToDo } from "@/database/reminders";
import type { Reminder } from "@/records/schemas";
import type { Logbook } from "../logbook";

// The tests and chores that an owner schedules.

type ReminderFields = Pick<Reminder, "poolId" | "kind" | "text" | "dueAt" | "repeatDays">;

/** Whatever is due by tonight, and any single retest, however far off. */
export const belongsOnToday = ({ kind, dueAt, repeatDays }: Reminder, now: Date) =>
  new Date(dueAt) <= endOfDay(now) || (kind === "retest" && repeatDays === null);

export const saveReminder = (logbook: Logbook, { id, ...fields }: ReminderFields & { id?: string }) =>
  logbook.write((tx) => (id ? tx.update("reminders", id, fields) : tx.create("reminders", fields)));

export const deleteReminder = (logbook: Logbook, id: string) => logbook.write((tx) => tx.remove("reminders", id));

/** Counted from the day on which it was done, at its usual time of day. */
const nextDueAt = (dueAt: string, repeatDays: number, doneAt: string) =>
  addDays(dueAt, differenceInCalendarDays(doneAt, dueAt) + repeatDays).toISOString();

interface Ticked {
  /** As it was before. */
  reminder: Reminder;
  /** The chore that was logged. */
  entryId?: string;
}

/** Moves a reminder on or closes it, and logs a chore. Null when an earlier tap has done so already. */
export const tickReminder = (logbook: Logbook, shown: Reminder): Promise<Ticked | null> =>
  logbook.write(async (tx) => {
    const reminder = await findRecord(tx.db, "reminders", shown.id);
    if (!reminder || reminder.doneAt || reminder.dueAt !== shown.dueAt) return null;
    const { id, poolId, kind, text, dueAt, repeatDays } = reminder;
    const at = tx.now().toISOString();
    await tx.update("reminders", id, repeatDays ? { dueAt: nextDueAt(dueAt, repeatDays, at) } : { doneAt: at });
    const entry = kind === "chore" ? await tx.create("logEntries", { poolId, kind, at, text }) : null;
    return { reminder, entryId: entry?.id };
  });

export const untickReminder = (logbook: Logbook, { reminder, entryId }: Ticked) =>
  logbook.write(async (tx) => {
    await tx.update("reminders", reminder.id, { dueAt: reminder.dueAt, doneAt: null });
    if (entryId) await tx.remove("logEntries", entryId);
  });

/** A test counts for each repeating test reminder. One entered late never brings a reminder forward. */
export const rollTestReminders = (logbook: Logbook, poolId: string, takenAt: string) =>
  logbook.write(async (tx) => {
    for (const { id, kind, dueAt, repeatDays } of await remindersToDo(tx.db, poolId)) {
      if (kind !== "retest" || !repeatDays) continue;
      const next = nextDueAt(dueAt, repeatDays, takenAt);
      if (next > dueAt) await tx.update("reminders", id, { dueAt: next });
    }
  });
