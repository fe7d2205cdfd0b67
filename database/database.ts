import { drizzle, type SqliteRemoteDatabase } from "drizzle-orm/sqlite-proxy";
import type { SqlConnection } from "./connection";
import { migrate } from "./migrations";
import { createQueue } from "./queue";

/** What queries are built on. */
export type Db = SqliteRemoteDatabase & { connection: SqlConnection };

export interface Database {
  db: Db;
  /** Every write goes through here. Transactions share the one connection, so they take turns. */
  transaction<Result>(job: () => Promise<Result>): Promise<Result>;
  /** Lets the transactions that are waiting finish first. */
  close(): Promise<void>;
}

// Random ids scatter a sync's writes all over the indexes, so fewer and larger pages, held in memory, pay off.
const SETTINGS = `
  PRAGMA page_size = 16384;
  PRAGMA cache_size = 1000;
  PRAGMA temp_store = MEMORY;
  PRAGMA journal_mode = WAL;`;

/** Migrates the database behind a connection, and readies it for queries. */
export async function prepareDatabase(connection: SqlConnection): Promise<Database> {
  const db = drizzle(
    async (sql, params, method) => {
      const rows = await connection.query(sql, params);
      return { rows: (method === "get" ? rows[0] : rows) as unknown[] };
    },
    undefined,
    { casing: "snake_case" },
  );

  const inTurn = createQueue();
  const transaction: Database["transaction"] = (job) =>
    inTurn(async () => {
      await connection.exec("BEGIN");
      try {
        const result = await job();
        await connection.exec("COMMIT");
        return result;
      } catch (error) {
        // After a full disk SQLite has rolled back already, and its complaint about that would hide the cause.
        await connection.exec("ROLLBACK").catch(() => {});
        throw error;
      }
    });

  try {
    await connection.exec(SETTINGS);
    await transaction(() => migrate(connection));
  } catch (error) {
    await connection.close();
    throw error;
  }
  return { db: Object.assign(db, { connection }), transaction, close: () => inTurn(() => connection.close()) };
}
