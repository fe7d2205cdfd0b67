import { and, between, getTableColumns, sql } from "drizzle-orm";
import type { Db } from "./database";
import { liveInPool, logEntries, tests } from "./schema";
import { stabilizerAt } from "./trend";

export const testsBetween = (db: Db, poolId: string, from: string, to: string) =>
  db
    .select({ ...getTableColumns(tests), stabilizer: stabilizerAt(poolId, sql`tests.taken_at`) })
    .from(tests)
    .where(and(liveInPool(tests, poolId), between(tests.takenAt, from, to)));

export const entriesBetween = (db: Db, poolId: string, from: string, to: string) =>
  db
    .select()
    .from(logEntries)
    .where(and(liveInPool(logEntries, poolId), between(logEntries.at, from, to)));
