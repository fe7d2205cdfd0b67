import path from "node:path";
import { runner } from "node-pg-migrate";
import { connectionSettings } from "./store/connection";

/** Brings the database up to date. Processes that start together wait for the first. */
export async function migrate(databaseUrl: string): Promise<void> {
  await runner({
    databaseUrl: connectionSettings(databaseUrl),
    dir: path.join(__dirname, "migrations"),
    migrationsTable: "migrations",
    direction: "up",
    singleTransaction: true,
    advisoryLockMode: "wait",
    log: () => {},
  });
}
