import assert from "node:assert/strict";
import { test } from "node:test";
import { poolHistory } from "@/database/poolHistory";
import { countUnsent, markSent, unsentRecords } from "@/database/unsent";
import { DAY_MS, READING_KEYS } from "@/engine";
import { addEntry, addPool, addTest, openLogbook } from "../support/logbook";
import { queryPlans } from "../support/sqlite";

test("a pool's history is its own live records, newest first", async () => {
  const { logbook, clock } = await openLogbook();
  const [pool, other] = [await addPool(logbook), await addPool(logbook)];
  const since = new Date(clock.now().getTime() + DAY_MS).toISOString();
  const entries = [
    { kind: "chemical", text: "too old", productType: "cya" },
    { kind: "chemical", text: "stabilizer", productType: "cya" },
    { kind: "chemical", text: "salt", productType: "salt" },
    { kind: "chemical", text: "untyped" },
    { kind: "chore", text: "drain", drainShare: 0.3 },
    { kind: "chore", text: "rescue", rescueEvent: "started" },
  ];
  for (const [day, entry] of entries.entries()) {
    for (const where of [pool, other]) await addEntry(logbook, where, entry);
    await logbook.write(async (tx) => tx.remove("logEntries", (await addEntry(tx, pool, entry)).id));
    await addTest(logbook, pool, { fc: day, cya: day === 1 ? 0 : null });
    clock.advance(DAY_MS);
  }

  const history = poolHistory(logbook.db, pool.id);
  const texts = async (found) => (await found).map(({ text, fc }) => text ?? fc);
  assert.deepEqual(await texts(history.additions({ since })), ["untyped", "salt", "stabilizer"]);
  assert.deepEqual(await texts(history.drains(5)), ["drain"]);
  assert.deepEqual(await texts(history.rescueEvents(5)), ["rescue"]);
  assert.deepEqual(await texts(history.tests({ limit: 2 })), [5, 4]);
  assert.deepEqual(await texts(history.tests({ having: "cya", limit: 2 })), [1]);
});

test("history and sync queries go straight to their rows, however many others there are", async () => {
  const { logbook, connection } = await openLogbook();
  const history = poolHistory(logbook.db, "pool");
  const indexedQueries = [
    ["tests_by_time", () => history.tests({ limit: 12 })],
    ...READING_KEYS.map((having) => ["tests_with_", () => history.tests({ having, limit: 1 })]),
    ["log_entries_by_kind", () => history.additions({ since: "2027" })],
    ["log_entries_by_product", () => history.additionTotals([])],
    ["log_entries_drains", () => history.drains(30)],
    ["log_entries_rescue", () => history.rescueEvents(1)],
    ["tests_dirty", () => unsentRecords(logbook.db, "tests", [], 500)],
    ["_dirty", () => countUnsent(logbook.db)],
    ["(id=?)", () => markSent(logbook.db, "tests", [])],
  ];
  for (const [index, query] of indexedQueries) {
    const reads = (await queryPlans(connection, query)).filter((line) =>
      /^(SCAN|SEARCH) (?!CONSTANT|.*VIRTUAL TABLE)/.test(line),
    );
    assert.ok(reads.length > 0 && reads.every((line) => line.includes(index)), `${index}: ${reads}`);
  }
});
