import type { SqlConnection } from "../connection";
import { tables } from "./001-tables";

/** In order. SQLite's `user_version` counts those that a database has had, so a released one never changes. */
const MIGRATIONS = [tables];

/** Brings a database up to date. Run it in a transaction. */
export async function migrate(connection: SqlConnection): Promise<void> {
  const rows = await connection.query("PRAGMA user_version", []);
  const version = Number(rows[0]?.[0]);
  if (version === MIGRATIONS.length) return;
  if (version > MIGRATIONS.length) throw new Error("This database was written by a newer version of Halfjug");
  for (const migration of MIGRATIONS.slice(version)) await connection.exec(migration);
  await connection.exec(`PRAGMA user_version = ${MIGRATIONS.length}`);
}
