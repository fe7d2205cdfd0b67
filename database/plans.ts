import { and, eq, inArray, isNotNull, isNull } from "drizzle-orm";
import type { Db } from "./database";
import { selectRecords } from "./records";
import { isLive, liveInPool, logEntries, planSteps, plans, reminders } from "./schema";

export const plansOfTest = (db: Db, testId: string) =>
  selectRecords(db, "plans", and(eq(plans.testId, testId), isLive(plans)));

export const activePlans = (db: Db, poolId: string) =>
  selectRecords(db, "plans", and(liveInPool(plans, poolId), eq(plans.status, "active")));

export async function stepsOfPlan(db: Db, planId: string) {
  const steps = await selectRecords(db, "planSteps", and(eq(planSteps.planId, planId), isLive(planSteps)));
  return steps.sort((a, b) => a.order - b.order);
}

export const entriesOfSteps = (db: Db, stepIds: string[]) =>
  selectRecords(
    db,
    "logEntries",
    and(inArray(logEntries.stepId, stepIds), isNotNull(logEntries.stepId), isLive(logEntries)),
  );

export const remindersOfPlan = (db: Db, planId: string) =>
  selectRecords(db, "reminders", and(eq(reminders.planId, planId), isLive(reminders)));

/** The reminders that any of a pool's plans has set, and that are not done. */
export const openPlanReminders = (db: Db, poolId: string) =>
  selectRecords(
    db,
    "reminders",
    and(liveInPool(reminders, poolId), isNull(reminders.doneAt), isNotNull(reminders.planId)),
  );
