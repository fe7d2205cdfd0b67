import { endOfDay } from "date-fns/endOfDay";
import { startOfDay } from "date-fns/startOfDay";
import { subDays } from "date-fns/subDays";
import { subWeeks } from "date-fns/subWeeks";
import { poolHistory } from "@/database/poolHistory";
import { entriesBetween, testsBetween } from "@/database/report";
import {
  READING_KEYS,
  assessWater,
  describePortion,
  sanitizerReading,
  type Portion,
  type ReadingKey,
  type Severity,
  type Units,
} from "@/engine";
import type { LogEntry, Pool, Product } from "@/records/schemas";
import { additionOf } from "@/records/situation";
import { judgeSample, newestChlorine, worstSeverity, type NewestChlorine } from "../history/judgeSample";
import { loadHistoryPage } from "../history/pages";
import { loadTrend, type Trend } from "../history/trend";
import { situationOf, type Logbook } from "../logbook";

export interface Week {
  from: Date;
  to: Date;
}

/** How often a reading was low, in range and high, and how far it went. */
export interface ReadingTally {
  reading: ReadingKey;
  low: number;
  ok: number;
  high: number;
  least: number;
  most: number;
  worst: Severity;
}

export interface ProductTotal extends Portion {
  times: number;
  amountText: string;
}

export interface WeeklyReport {
  units: Units;
  testCount: number;
  choreCount: number;
  readings: ReadingTally[];
  additions: ProductTotal[];
  /** Of chlorine or bromine. */
  trend: Trend;
  hasEarlier: boolean;
}

/** Seven whole days in the phone's zone. Week 0 ends today. */
export function weekOf(today: Date | number, weeksAgo: number): Week {
  const lastDay = subWeeks(today, weeksAgo);
  return { from: startOfDay(subDays(lastDay, 6)), to: endOfDay(lastDay) };
}

function tallyReadings(pool: Pool, tests: Awaited<ReturnType<typeof testsBetween>>, newest: NewestChlorine) {
  return READING_KEYS.flatMap((reading): ReadingTally[] => {
    const judged = tests.flatMap(({ takenAt: at, stabilizer, [reading]: value }) =>
      value === null ? [] : { value, ...judgeSample(pool, reading, { at, value, stabilizer }, newest) },
    );
    if (judged.length === 0) return [];
    const counts = { low: 0, ok: 0, high: 0 };
    for (const { level } of judged) counts[level]++;
    const values = judged.map(({ value }) => value);
    const worst = worstSeverity(judged);
    return [{ reading, ...counts, least: Math.min(...values), most: Math.max(...values), worst }];
  });
}

/** Products of different strengths are kept apart, since their amounts do not add up. The most used comes first. */
function totalAdditions(entries: LogEntry[], products: Product[], units: Units): ProductTotal[] {
  const totals = new Map<string, Portion & { times: number }>();
  for (const entry of entries) {
    const addition = entry.kind === "chemical" && additionOf(entry, products);
    if (!addition) continue;
    const { type, strengthPct } = addition;
    const { amount = 0, times = 0 } = totals.get(`${type} ${strengthPct}`) ?? {};
    totals.set(`${type} ${strengthPct}`, { type, strengthPct, amount: amount + addition.amount, times: times + 1 });
  }
  return [...totals.values()]
    .sort((one, other) => other.times - one.times)
    .map((total) => ({ ...total, amountText: describePortion(total, products, units).amountText }));
}

export async function loadWeeklyReport(logbook: Logbook, pool: Pool, week: Week): Promise<WeeklyReport> {
  const { db, units } = logbook;
  const [from, to] = [week.from.toISOString(), week.to.toISOString()];
  const newest = newestChlorine(assessWater(await situationOf(logbook, pool)));
  const [tests, entries, products, trend, earlier] = await Promise.all([
    testsBetween(db, pool.id, from, to),
    entriesBetween(db, pool.id, from, to),
    poolHistory(db, pool.id).products(),
    loadTrend(logbook, pool, sanitizerReading(pool), week, newest),
    loadHistoryPage(logbook, pool.id, "all", { at: from, id: "" }),
  ]);
  return {
    units,
    testCount: tests.length,
    choreCount: entries.filter(({ kind }) => kind === "chore").length,
    readings: tallyReadings(pool, tests, newest),
    additions: totalAdditions(entries, products, units),
    trend,
    hasEarlier: earlier.records.length > 0,
  };
}
