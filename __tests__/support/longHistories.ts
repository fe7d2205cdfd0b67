import { DAY_MS, HOUR_MS } from "@/engine";
import type { PushedKind } from "@/records/kinds";
import { aPlan, aPool, aProduct, aReminder, aStep, aTest, anEntry } from "./wireRecords";

// Long histories of several shapes. A short one is the newest part of the long one, so both show the same screens.

export const LONG = 20_000;
const TEN_YEARS_MS = 3650 * DAY_MS;

type Pool = ReturnType<typeof aPool>;
type Row = [PushedKind, { id: string }];
/** The rows for the entry that lies `index` places back. */
type Entry = (pool: Pool, at: string, index: number) => Row[];

const quickTest = (pool: Pool, takenAt: string, index: number, more = {}) =>
  aTest(pool, { takenAt, fc: 2 + ((index * 7) % 53) / 10, ph: 7.3 + (index % 7) / 10, ...more });
const SLOW_READINGS = { ta: 80, ch: 300, cya: 40 };

const fullTest: Entry = (pool, at, index) => [["tests", quickTest(pool, at, index, SLOW_READINGS)]];
const dailyTest: Entry = (pool, at, index) => [["tests", quickTest(pool, at, index)]];
const testBarStabilizer: Entry = (pool, at, index) => [["tests", quickTest(pool, at, index, { ta: 80, ch: 300 })]];
const note: Entry = (pool, at) => [["logEntries", anEntry(pool, { at })]];
const chore: Entry = (pool, at) => [["logEntries", anEntry(pool, { at, kind: "chore" })]];
const added =
  (productType: string, strengthPct: number, amount: number): Entry =>
  (pool, at) => [["logEntries", anEntry(pool, { at, kind: "chemical", text: "", productType, strengthPct, amount })]];
const chlorine = added("liquid_chlorine", 10, 0.5);
const acid = added("muriatic_acid", 31.45, 0.05);
const dichlor = added("dichlor", 56, 0.001);

const plannedTest: Entry = (pool, at, index) => {
  const test = quickTest(pool, at, index, SLOW_READINGS);
  const plan = aPlan(pool, { testId: test.id, status: "done", createdAt: at });
  return [
    ["tests", test],
    ["plans", plan],
    ["planSteps", aStep(plan, { order: 1, doneAt: at })],
    ["planSteps", aStep(plan, { order: 2, doneAt: at })],
    ["reminders", aReminder(pool, { planId: plan.id, dueAt: at, doneAt: at, sent: true })],
  ];
};

export const HISTORY_SHAPES = {
  "a usual mix": { cycle: [dailyTest, chlorine, chore, dailyTest, chlorine, note, fullTest, acid] },
  "all tests": { cycle: [fullTest] },
  "all notes": { cycle: [note] },
  "mostly additions": { cycle: [fullTest, ...Array<Entry>(12).fill(chlorine), ...Array<Entry>(7).fill(acid)] },
  "packed into three weeks": { cycle: [dailyTest, chlorine, chore, note, fullTest], spanMs: 21 * DAY_MS },
  "stabilizer tested once": { cycle: [testBarStabilizer, chlorine, dichlor, note] },
  "thousands of old plans": { cycle: [plannedTest, chlorine, acid, chore] },
} satisfies Record<string, { cycle: Entry[]; spanMs?: number }>;

export type HistoryShape = keyof typeof HISTORY_SHAPES;

/** A pool with `entries` in its history, the first of them a full test from ten years ago. Parents come first. */
export function longHistory(shape: HistoryShape, entries: number, now: Date): Row[] {
  const { cycle, spanMs } = { spanMs: TEN_YEARS_MS, ...HISTORY_SHAPES[shape] };
  const ago = (ms: number) => new Date(now.getTime() - 3 * HOUR_MS - ms).toISOString();
  const pool = aPool();
  const later = Array.from({ length: entries - 1 }, (_, index) =>
    cycle[index % cycle.length]!(pool, ago((index * spanMs) / LONG), index),
  );
  return [["pools", pool], ["products", aProduct(pool)], ...fullTest(pool, ago(TEN_YEARS_MS), 0), ...later.flat()];
}

/** Rows grouped by kind, as a push takes them. */
export function byKind(rows: Row[]) {
  const records: Partial<Record<PushedKind, object[]>> = {};
  for (const [kind, record] of rows) (records[kind] ??= []).push(record);
  return records;
}
