import { openDatabaseAsync, type SQLiteBindValue } from "expo-sqlite";
import type { SqlConnection } from "@/database/connection";

export async function openDatabase(name: string): Promise<SqlConnection> {
  const database = await openDatabaseAsync(name);
  return {
    async query(sql, params) {
      const statement = await database.prepareAsync(sql);
      try {
        const result = await statement.executeForRawResultAsync(params as SQLiteBindValue[]);
        return await result.getAllAsync();
      } finally {
        // Finalizing a failed statement fails too, with an error that would hide the cause.
        await statement.finalizeAsync().catch(() => {});
      }
    },
    exec: (sql) => database.execAsync(sql),
    close: () => database.closeAsync(),
  };
}
