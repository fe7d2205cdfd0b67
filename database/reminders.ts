import { and, asc, gte, inArray, isNotNull, isNull, or, type SQL } from "drizzle-orm";
import type { Reminder } from "@/records/schemas";
import type { Db } from "./database";
import { liveInPool, reminders } from "./schema";

const MOST_READ = 100;

const soonestOpen = (db: Db, poolId: string, where: SQL | undefined): Promise<Reminder[]> =>
  db
    .select()
    .from(reminders)
    .where(and(liveInPool(reminders, poolId), isNull(reminders.doneAt), where))
    .orderBy(asc(reminders.dueAt))
    .limit(MOST_READ);

/** The tests and chores that are still to do, soonest first. */
export const remindersToDo = (db: Db, poolId: string) =>
  soonestOpen(db, poolId, inArray(reminders.kind, ["retest", "chore"]));

/** Those of any kind that repeat, or fall due at or after `since`. */
export const remindersToNotify = (db: Db, poolId: string, since: string) =>
  soonestOpen(db, poolId, or(isNotNull(reminders.repeatDays), gte(reminders.dueAt, since)));
