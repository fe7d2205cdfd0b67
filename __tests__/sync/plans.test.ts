import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { MINUTE_MS } from "@/engine";
import { saveEntry } from "@/services/entries/changes";
import { replan } from "@/services/plan/replan";
import { addPool } from "../support/logbook";
import { phonesOfOneOwner, skewedBy } from "../support/phone";
import { BALANCED, tending } from "../support/plans";
import { startTestServer } from "../support/server";
import { steppedClock } from "../support/steppedClock";

const clock = steppedClock();
let server;
before(async () => (server = await startTestServer("postgres", { clock })));
after(() => server.close());

/** Two phones at one pool. The second one's clock is off by `skewMs`. */
async function sharedPool(t, skewMs = 0) {
  const [, ...phones] = await phonesOfOneOwner(t, server, {}, skewedBy(server, skewMs));
  const pool = await addPool(phones[0].logbook);
  async function syncBoth() {
    for (const phone of [...phones, ...phones]) await phone.sync();
    assert.deepEqual(await phones[0].records(), await phones[1].records());
    clock.advance(MINUTE_MS);
  }
  await syncBoth();
  const [first, second] = phones.map(({ logbook }) => ({ logbook, ...tending(logbook, pool) }));
  return { pool, first, second, syncBoth };
}

test("a step marked done on two phones is logged once, even by a clock that runs behind the test", async (t) => {
  const { first, second, syncBoth } = await sharedPool(t, -10 * MINUTE_MS);
  await first.test({ ...BALANCED, fc: 1 });
  await syncBoth();
  await first.done();
  await second.done();
  assert.deepEqual(await second.toDo(), []);
  await syncBoth();
  assert.deepEqual([(await first.entries()).length, await first.reminders()], [1, ["wait 29", "retest 239"]]);
});

test("a step stays done when another phone recalculated it meanwhile", async (t) => {
  const { pool, first, second, syncBoth } = await sharedPool(t);
  await first.test({ ...BALANCED, fc: 1 });
  await syncBoth();
  await first.done();
  clock.advance(MINUTE_MS);
  await second.logbook.write((tx) => tx.update("pools", pool.id, { volumeL: 70_000 }));
  await replan(second.logbook, pool.id);
  await syncBoth();
  const { settled, pending } = await second.plan();
  assert.deepEqual([settled.map(({ amountText }) => amountText), pending], [["½ jug"], []]);
});

test("chlorine poured by someone who never saw the plan is not ordered again", async (t) => {
  const { pool, first, second, syncBoth } = await sharedPool(t);
  await first.test({ ...BALANCED, fc: 1 });
  clock.advance(MINUTE_MS);
  await saveEntry(second.logbook, pool.id, {
    kind: "chemical",
    productType: "liquid_chlorine",
    strengthPct: 10,
    amount: 2,
  });
  await syncBoth();
  assert.deepEqual(await first.toDo(), []);
});
