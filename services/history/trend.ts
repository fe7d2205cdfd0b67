import { endOfDay } from "date-fns/endOfDay";
import { min as earliest } from "date-fns/min";
import { startOfDay } from "date-fns/startOfDay";
import { subDays } from "date-fns/subDays";
import { samplesOf } from "@/database/trend";
import type { Level, Range, ReadingKey, Severity, Units } from "@/engine";
import type { Pool } from "@/records/schemas";
import type { Logbook } from "../logbook";
import { judgeSample, type NewestChlorine } from "./judgeSample";

export interface TrendPoint {
  at: string;
  value: number;
  /** The healthy range at the time. Chlorine's moves with the stabilizer. */
  range: Range;
  level: Level;
  severity: Severity;
}

export interface Trend {
  reading: ReadingKey;
  units: Units;
  from: string;
  to: string;
  /** Oldest first. */
  points: TrendPoint[];
}

interface Period {
  /** Null for all time. */
  from: Date | null;
  to: Date;
}

const SHORTEST_CHART_DAYS = 7;

const startOfLastDays = (days: number, now: Date | number) => startOfDay(subDays(now, days - 1));

/** Whole local days, today among them, or all time for null. */
export const lastDays = (days: number | null, now: Date | number): Period => ({
  from: days === null ? null : startOfLastDays(days, now),
  to: endOfDay(now),
});

export async function loadTrend(
  { db, units }: Logbook,
  pool: Pool,
  reading: ReadingKey,
  period: Period,
  newest: NewestChlorine = null,
): Promise<Trend> {
  const to = period.to.toISOString();
  const samples = await samplesOf(db, { poolId: pool.id, reading, from: period.from?.toISOString() ?? "", to });
  const from =
    period.from ?? earliest([startOfDay(samples[0]?.at ?? to), startOfLastDays(SHORTEST_CHART_DAYS, period.to)]);
  const points = samples.map((sample) => ({
    at: sample.at,
    value: sample.value,
    ...judgeSample(pool, reading, sample, newest),
  }));
  return { reading, units, from: from.toISOString(), to, points };
}
