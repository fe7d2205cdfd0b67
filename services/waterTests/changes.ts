import { localValue, readLocal } from "@/database/localValues";
import { plansOfTest } from "@/database/plans";
import { findRecord } from "@/database/records";
import { READING_KEYS, assessWater, doubtsAbout, type Assessment, type Readings, type Situation } from "@/engine";
import type { Pool, Test } from "@/records/schemas";
import { situationOf, type Logbook } from "../logbook";
import { rollTestReminders } from "../reminders/routines";
import { followUp } from "../rescue/stages";

export interface TestDraft {
  /** Given when an existing test is edited. */
  id?: string;
  /** Now, unless given. */
  takenAt?: string;
  /** Only what was tested. */
  readings: Readings;
}

/** The owner's kit shows total chlorine instead of combined. */
const ENTERS_TOTAL = localValue("tests.entersTotal", false);

export const rememberEntersTotal = (logbook: Logbook, asTotal: boolean) =>
  logbook.write((tx) => tx.setLocal(ENTERS_TOTAL, asTotal));

/** What the form starts from. */
export interface TestEntry {
  /** The test to edit. */
  test: Test | null;
  situation: Situation;
  known: Assessment["readings"];
  asTotal: boolean;
}

export async function loadTestEntry(logbook: Logbook, pool: Pool, testId?: string): Promise<TestEntry> {
  const [test, situation, asTotal] = await Promise.all([
    testId ? findRecord(logbook.db, "tests", testId) : null,
    situationOf(logbook, pool),
    readLocal(logbook.db, ENTERS_TOTAL),
  ]);
  return { test, situation, known: assessWater(situation).readings, asTotal };
}

/** What to ask before saving, going by what was known of the water when the test was taken. */
export async function doubtsAboutTest(logbook: Logbook, pool: Pool, { id, takenAt, readings }: TestDraft) {
  const situation = await situationOf(logbook, pool);
  const now = takenAt ?? situation.now;
  const tests = situation.tests.filter((test) => test.takenAt <= now && !("id" in test && test.id === id));
  const additions = situation.additions.filter(({ at }) => at <= now);
  const drains = situation.drains.filter(({ at }) => at <= now);
  return doubtsAbout({ ...situation, now, tests, additions, drains }, readings);
}

/** Saves a new or edited test. Only the newest test has a plan, so a backdated one just informs that plan. */
export const saveTest = (logbook: Logbook, poolId: string, { id, takenAt, readings }: TestDraft) =>
  logbook.write(async (tx) => {
    const fields = {
      ...Object.fromEntries(READING_KEYS.map((reading) => [reading, readings[reading] ?? null])),
      takenAt: takenAt ?? tx.now().toISOString(),
    };
    const test = await (id ? tx.update("tests", id, fields) : tx.create("tests", { poolId, ...fields }));
    await rollTestReminders(tx, poolId, test.takenAt);
    await followUp(tx, poolId, { edited: true });
    return test;
  });

/** Its plan goes with it. What was poured by that plan stays in the history, and keeps its own retest. */
export const deleteTest = (logbook: Logbook, test: Test) =>
  logbook.write(async (tx) => {
    for (const { id } of await plansOfTest(tx.db, test.id)) await tx.remove("plans", id);
    await tx.remove("tests", test.id);
    await followUp(tx, test.poolId, { edited: true });
  });
