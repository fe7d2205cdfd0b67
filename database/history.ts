import { and, desc, eq, getTableColumns, sql, type Column } from "drizzle-orm";
import type { LogEntry } from "@/records/schemas";
import type { Db } from "./database";
import { liveInPool, logEntries, tests } from "./schema";
import { stabilizerAt } from "./trend";

/** A place in the history, which runs from the newest time to the oldest. The id settles a tie. */
export interface HistoryCursor {
  at: string;
  id: string;
}

interface PageQuery {
  poolId: string;
  /** The last row of the page before. */
  after: HistoryCursor | null;
  limit: number;
}

const olderThan = (at: Column, id: Column, cursor: HistoryCursor | null) =>
  cursor ? sql`(${at}, ${id}) < (${cursor.at}, ${cursor.id})` : undefined;

export const pageOfTests = (db: Db, { poolId, after, limit }: PageQuery) =>
  db
    .select({ ...getTableColumns(tests), stabilizer: stabilizerAt(poolId, sql`tests.taken_at`) })
    .from(tests)
    .where(and(liveInPool(tests, poolId), olderThan(tests.takenAt, tests.id, after)))
    .orderBy(desc(tests.takenAt), desc(tests.id))
    .limit(limit);

export const pageOfEntries = (db: Db, { poolId, after, limit }: PageQuery, kind?: LogEntry["kind"]) =>
  db
    .select()
    .from(logEntries)
    .where(
      and(
        liveInPool(logEntries, poolId),
        kind && eq(logEntries.kind, kind),
        olderThan(logEntries.at, logEntries.id, after),
      ),
    )
    .orderBy(desc(logEntries.at), desc(logEntries.id))
    .limit(limit);
