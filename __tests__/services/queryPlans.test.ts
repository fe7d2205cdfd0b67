import assert from "node:assert/strict";
import { test } from "node:test";
import { livePools, putRecords } from "@/database/records";
import { remindersToDo } from "@/database/reminders";
import { READING_KEYS } from "@/engine";
import { PUSHED_SCHEMAS } from "@/records/kinds";
import { loadChecklist } from "@/services/checklist/ticks";
import { saveEntry } from "@/services/entries/changes";
import { loadHistoryPage } from "@/services/history/pages";
import { lastDays, loadTrend } from "@/services/history/trend";
import { loadPools } from "@/services/pools/currentPool";
import { wantedNotifications } from "@/services/reminders/wantedNotifications";
import { loadWater } from "@/services/water/current";
import { currentWarnings } from "@/services/water/warnings";
import { doubtsAboutTest, saveTest } from "@/services/waterTests/changes";
import { openLogbook } from "../support/logbook";
import { byKind, longHistory } from "../support/longHistories";

const PATHS = {
  async Today(logbook, pool) {
    await loadPools(logbook);
    await loadWater(logbook, pool);
    await currentWarnings(logbook, pool.id);
    await remindersToDo(logbook.db, pool.id);
    await wantedNotifications(logbook, "paid", {});
    await loadChecklist(logbook, pool);
  },
  async History(logbook, pool) {
    for (const filter of ["all", "test", "chemical", "chore", "note"]) {
      await loadHistoryPage(logbook, pool.id, filter);
      await loadHistoryPage(logbook, pool.id, filter, { at: logbook.now().toISOString(), id: pool.id });
    }
  },
  async "a chart"(logbook, pool) {
    for (const reading of READING_KEYS) await loadTrend(logbook, pool, reading, lastDays(null, logbook.now()));
  },
  async "saving a test"(logbook, pool) {
    await doubtsAboutTest(logbook, pool, { readings: { fc: 1 } });
    await saveTest(logbook, pool.id, { readings: { fc: 1 } });
  },
  "logging a drain": (logbook, pool) => saveEntry(logbook, pool.id, { kind: "chore", drainShare: 0.25 }),
};

/** Each query on a path, with SQLite's plan for it and the number of rows that it gave. */
async function queriesOn(path, entries, shape = "thousands of old plans") {
  const { logbook, connection } = await openLogbook();
  const history = byKind(longHistory(shape, entries, logbook.now()));
  for (const [kind, records] of Object.entries(history)) {
    const defaults = PUSHED_SCHEMAS[kind].getDefault();
    await putRecords(
      logbook.db,
      kind,
      records.map((record) => ({ ...defaults, ...record })),
      { dirty: false },
    );
  }
  const [pool] = await livePools(logbook.db);

  const { query } = connection;
  const queries = [];
  connection.query = async (sql, values) => {
    const plan = (await query(`EXPLAIN QUERY PLAN ${sql}`, values)).map((step) => step.at(-1)).join("\n");
    const rows = await query(sql, values);
    queries.push({ sql, plan, rows: rows.length });
    return rows;
  };
  await path(logbook, pool);
  return queries;
}

const WALKS_A_GROWING_TABLE =
  /SCAN (tests|earlier|log_entries|plans|plan_steps|warnings|reminders(?! USING INDEX reminders_open))\b/;
const SORTS_A_WHOLE_POOL = /SEARCH (tests|log_entries|plans) .*\(pool_id=\?( AND kind=\?)?\)\nUSE TEMP B-TREE/;

const rowsOf = (queries) => queries.reduce((sum, { rows }) => sum + rows, 0);

for (const [name, path] of Object.entries(PATHS)) {
  test(`${name} reads through indexes, and about as many rows from three times the history`, async () => {
    const [shorter, longer] = [await queriesOn(path, 1000), await queriesOn(path, 3000)];
    for (const { sql, plan } of longer) {
      assert.doesNotMatch(plan, WALKS_A_GROWING_TABLE, `${sql}\n${plan}`);
      assert.doesNotMatch(plan, SORTS_A_WHOLE_POOL, `${sql}\n${plan}`);
    }
    assert.ok(
      rowsOf(shorter) > 0 && rowsOf(longer) <= 1.25 * rowsOf(shorter),
      `${rowsOf(longer)} rows against ${rowsOf(shorter)}`,
    );
  });
}

for (const shape of ["stabilizer tested once", "packed into three weeks"]) {
  test(`Today reads the same few rows however long the history: ${shape}`, async () => {
    assert.equal(rowsOf(await queriesOn(PATHS.Today, 3000, shape)), rowsOf(await queriesOn(PATHS.Today, 300, shape)));
  });
}
