import { and, asc, between, isNotNull, sql, type SQL } from "drizzle-orm";
import type { ReadingKey } from "@/engine";
import type { Db } from "./database";
import { liveInPool, tests } from "./schema";

export interface Sample {
  at: string;
  value: number;
  /** The stabilizer level last measured by then, which sets chlorine's range. */
  stabilizer: number | null;
}

export interface SampleQuery {
  poolId: string;
  reading: ReadingKey;
  from: string;
  to: string;
}

/** About one for every eight points of a chart's width. */
const SLICES = 36;
export const MAX_SAMPLES = 2 * SLICES + 1;

export const stabilizerAt = (poolId: string, at: SQL) => sql<number | null>`(
  select earlier.cya from ${tests} as earlier
  where earlier.pool_id = ${poolId} and earlier.deleted = 0 and earlier.cya is not null and earlier.taken_at <= ${at}
  order by earlier.taken_at desc limit 1)`;

const measured = ({ poolId, reading }: SampleQuery, from: string | SQL, to: string | SQL) =>
  and(liveInPool(tests, poolId), isNotNull(tests[reading]), between(tests.takenAt, from, to));

function slicesOf(from: string, to: string): string[][] {
  const start = Date.parse(from);
  const edge = (index: number) => new Date(start + ((Date.parse(to) - start) * index) / SLICES).toISOString();
  return Array.from({ length: SLICES }, (_, index) => [edge(index), edge(index + 1)]);
}

/** The lowest and the highest sample in each slice of time, and the newest, all read from the reading's index. */
async function extremes(db: Db, query: SampleQuery): Promise<Sample[]> {
  const value = tests[query.reading];
  const inSlice = measured(query, sql`slice.value ->> 0`, sql`slice.value ->> 1`);
  // JSON may drop a level's last digits.
  const isExtreme = sql`abs(${value} - extreme.value) < 1e-9`;
  // One pass finds a slice's two levels. The search for the time of each stops at its first match.
  const rows = await db.values<[string, number, number | null]>(sql`
    with samples (at, level) as (
      select (select ${tests.takenAt} from ${tests} where ${inSlice} and ${isExtreme}), extreme.value
      from json_each(${JSON.stringify(slicesOf(query.from, query.to))}) as slice,
           json_each((select json_array(min(${value}), max(${value})) from ${tests} where ${inSlice})) as extreme
      where extreme.value is not null
      union
      select max(${tests.takenAt}), ${value} from ${tests} where ${measured(query, query.from, query.to)})
    select at, level, ${stabilizerAt(query.poolId, sql`at`)} from samples order by at, level`);
  return rows.map(([at, value, stabilizer]) => ({ at, value, stabilizer }));
}

/** A reading's samples, oldest first. More than a chart can show are thinned, and the extremes stay. */
export async function samplesOf(db: Db, query: SampleQuery): Promise<Sample[]> {
  const samples = await db
    .select({
      at: tests.takenAt,
      value: sql<number>`${tests[query.reading]}`,
      stabilizer: stabilizerAt(query.poolId, sql`tests.taken_at`),
    })
    .from(tests)
    .where(measured(query, query.from, query.to))
    .orderBy(asc(tests.takenAt))
    .limit(MAX_SAMPLES + 1);
  const [oldest] = samples;
  return oldest && samples.length > MAX_SAMPLES ? extremes(db, { ...query, from: oldest.at }) : samples;
}
