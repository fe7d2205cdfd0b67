import { randomUUID } from "node:crypto";
import { prepareDatabase } from "@/database/database";
import { createLogbook } from "@/services/logbook";
import { openSqlite } from "./sqlite";
import { steppedClock } from "./steppedClock";

/** A logbook on a real SQLite, empty or restored from a dump. `changes` collects what it announces. */
export async function openLogbook({ now = undefined, units = "us", dump = "" } = {}) {
  const clock = steppedClock(now);
  const connection = await openSqlite();
  await connection.exec(dump);
  const database = await prepareDatabase(connection);
  const changes = [];
  const onChange = (change) => changes.push(change);
  const logbook = createLogbook({ database, now: clock.now, newId: randomUUID, units: () => units, onChange });
  return { logbook, clock, database, connection, changes };
}

const POOL = { name: "Backyard", kind: "pool", volumeL: 56_780, sanitizer: "liquid", surface: "plaster" };
const JUG = { type: "liquid_chlorine", strengthPct: 10, containerSize: 1, containerUnit: "gal" };

/** By default, 56,780 L of plaster pool with 10% liquid chlorine in 1 gal jugs. */
export const addPool = (logbook, fields = {}, products = [JUG]) =>
  logbook.write(async (tx) => {
    const pool = await tx.create("pools", { ...POOL, ...fields });
    for (const product of products) await tx.create("products", { poolId: pool.id, ...product });
    return pool;
  });

export const addTest = (logbook, pool, readings) =>
  logbook.write((tx) => tx.create("tests", { poolId: pool.id, takenAt: tx.now().toISOString(), ...readings }));

export const addEntry = (logbook, pool, fields) =>
  logbook.write((tx) =>
    tx.create("logEntries", { poolId: pool.id, kind: "note", at: tx.now().toISOString(), ...fields }),
  );
