import initSqlJs, { type SqlValue } from "sql.js";
import type { SqlConnection } from "@/database/connection";

const loading = initSqlJs();

/** A real SQLite in memory. Closing it keeps its data, as closing a file does. */
export async function openSqlite() {
  const sqlite = new (await loading).Database();
  return {
    query: async (sql: string, params: unknown[]) => sqlite.exec(sql, params as SqlValue[])[0]?.values ?? [],
    exec: async (sql: string) => void sqlite.exec(sql),
    close: async () => {},
    destroy: () => sqlite.close(),
  };
}

/** The lines of SQLite's plan for each statement that `work` runs on the connection. */
export async function queryPlans(connection: SqlConnection, work: () => Promise<unknown>) {
  const { query } = connection;
  const lines: string[] = [];
  connection.query = async (sql, params) => {
    for (const row of await query(`EXPLAIN QUERY PLAN ${sql}`, params)) lines.push(String(row.at(-1)));
    return query(sql, params);
  };
  await work();
  connection.query = query;
  return lines;
}
