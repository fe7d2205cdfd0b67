import assert from "node:assert/strict";
import { test } from "node:test";
import { HOUR_MS } from "@/engine";
import { checklistTasks } from "@/services/checklist/tasks";
import { loadChecklist, saveTick } from "@/services/checklist/ticks";
import { loadHistoryPage } from "@/services/history/pages";
import { addPool, openLogbook } from "../support/logbook";

process.env.TZ = "America/Los_Angeles";

async function openPool(fields = {}) {
  const { logbook, clock } = await openLogbook({ now: "2027-07-31T16:00:00-07:00" });
  const pool = await addPool(logbook, fields);
  return {
    logbook,
    clock,
    pool,
    ticked: async (of = pool) =>
      (await loadChecklist(logbook, of)).tasks.flatMap((task) => (task.ticked ? task.id : [])),
    tickAll: () =>
      Promise.all(checklistTasks(pool, "us").map(({ id }) => saveTick(logbook, pool, { id, ticked: true }))),
    chores: async () => (await loadHistoryPage(logbook, pool.id, "chore")).records,
  };
}

test("ticks belong to one pool, and last until local midnight", async () => {
  const { logbook, clock, pool, ticked, chores } = await openPool();
  await saveTick(logbook, pool, { id: "skim", ticked: true });
  assert.deepEqual(await ticked(await addPool(logbook)), []);
  clock.advance(7.9 * HOUR_MS);
  assert.deepEqual(await ticked(), ["skim"]);
  clock.advance(0.2 * HOUR_MS);
  assert.deepEqual(await ticked(), []);
  assert.deepEqual(await chores(), []);
});

test("ticking everything logs one chore a day, however fast or often it is done", async () => {
  const { logbook, clock, pool, tickAll, chores } = await openPool();
  assert.equal((await tickAll()).filter(Boolean).length, 1);
  await saveTick(logbook, pool, { id: "skim", ticked: false });
  assert.equal(await saveTick(logbook, pool, { id: "skim", ticked: true }), false);
  assert.deepEqual(
    (await chores()).map(({ text }) => text),
    ["Daily checklist"],
  );

  clock.advance(24 * HOUR_MS);
  await tickAll();
  assert.equal((await chores()).length, 2);
});

test("two phones that finish the same day's list log the same chore", async () => {
  const first = await openPool();
  const second = await openPool({ id: first.pool.id });
  await Promise.all([first.tickAll(), second.tickAll()]);
  assert.equal((await first.chores())[0].id, (await second.chores())[0].id);
});

test("the tasks suit the water", () => {
  const words = (pool, units) => JSON.stringify(checklistTasks(pool, units));
  const tub = { kind: "hottub", sanitizer: "bromine" };
  assert.match(words(tub, "metric"), /40 °C at most.*bromine tablets.*latch the cover/);
  assert.match(words(tub, "us"), /104 °F at most/);
  assert.doesNotMatch(words(tub, "us"), /baskets|deep-end/);
  assert.match(words({ kind: "pool", sanitizer: "salt" }, "us"), /Empty the baskets.*salt cell/);
});
