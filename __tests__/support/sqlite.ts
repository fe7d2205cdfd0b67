import initSqlJs from "sql.js";

const loading = initSqlJs();

/** A real SQLite in memory, empty or holding a file's bytes. Closing it keeps its data, as closing a file does. */
export async function openSqlite(bytes?: Uint8Array) {
  const sqlite = new (await loading).Database(bytes);
  return {
    query: async (sql, params) => sqlite.exec(sql, params)[0]?.values ?? [],
    exec: async (sql) => void sqlite.exec(sql),
    close: async () => {},
    bytes: () => sqlite.export(),
    destroy: () => sqlite.close(),
  };
}
