import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { findRecord } from "@/database/records";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@/engine";
import { situationOf } from "@/services/logbook";
import { replan } from "@/services/plan/replan";
import { loseReply } from "../support/flakyLink";
import { addEntry, addPool, addTest } from "../support/logbook";
import { phonesOfOneOwner, serverRecords, skewedBy } from "../support/phone";
import { startTestServer } from "../support/server";
import { steppedClock } from "../support/steppedClock";

const clock = steppedClock();
let server;
before(async () => (server = await startTestServer("postgres", { clock })));
after(() => server.close());

/** Two phones that both have one note. The first one's clock is off by `skewMs`. */
async function sharedNote(t, skewMs = 0) {
  const [owner, first, second] = await phonesOfOneOwner(t, server, skewedBy(server, skewMs), {});
  const pool = await addPool(second.logbook);
  const { id } = await addEntry(second.logbook, pool, { text: "Original" });

  async function syncBoth() {
    for (const phone of [second, first, second]) await phone.sync();
  }
  async function edit(phone, text) {
    clock.advance(1000);
    await phone.logbook.write((tx) => tx.update("logEntries", id, { text }));
  }
  async function settledText() {
    await syncBoth();
    assert.deepEqual(await first.records(), await serverRecords(owner));
    assert.deepEqual(await second.records(), await serverRecords(owner));
    return (await findRecord(first.logbook.db, "logEntries", id))?.text ?? null;
  }
  await syncBoth();
  return { owner, first, second, pool, edit, settledText };
}

test("the later edit wins, though the earlier one arrives last", async (t) => {
  const { first, second, edit, settledText } = await sharedNote(t);
  await edit(first, "Earlier");
  await edit(second, "Later");
  assert.equal(await settledText(), "Later");
});

for (const [wrong, skewMs] of Object.entries({ fast: 365 * DAY_MS, slow: -365 * DAY_MS })) {
  test(`a phone whose clock is a year ${wrong} takes turns at editing with another`, async (t) => {
    const { first, second, edit, settledText } = await sharedNote(t, skewMs);
    for (const [turn, phone] of [first, first, second, first, second].entries()) {
      await edit(phone, `Turn ${turn}`);
      assert.equal(await settledText(), `Turn ${turn}`);
    }
  });
}

for (const [lead, skewMs] of Object.entries({ "a year": 365 * DAY_MS, "ten minutes": 10 * MINUTE_MS })) {
  test(`an edit that a phone ${lead} fast sends again an hour later does not undo what followed it`, async (t) => {
    const { first, second, edit, settledText } = await sharedNote(t, skewMs);
    await edit(first, "Sent twice");
    first.link.once("/sync/push", loseReply);
    await assert.rejects(first.sync());
    await second.sync();
    await edit(second, "Edited since");
    await second.sync();
    clock.advance(HOUR_MS);
    assert.equal(await settledText(), "Edited since");
  });
}

test("two edits that a fast clock gives the same time are not taken for one sent twice", async (t) => {
  const { first, edit, settledText } = await sharedNote(t, DAY_MS);
  await edit(first, "Once");
  assert.equal(await settledText(), "Once");
  clock.advance(-1000);
  await edit(first, "Again");
  assert.equal(await settledText(), "Again");
});

test("a deleted pool takes along what another phone logged in it meanwhile", async (t) => {
  const { first, second, pool, settledText } = await sharedNote(t);
  await second.logbook.write((tx) => tx.remove("pools", pool.id));
  clock.advance(HOUR_MS);
  await addTest(first.logbook, pool, { fc: 3 });

  assert.equal(await settledText(), null);
  const records = Object.values(await first.records()).flat();
  assert.deepEqual([records.length, records.every(({ deleted }) => deleted), await first.unsent()], [4, true, 0]);
});

test("a morning test that syncs in the evening is kept, and only the noon test's plan is active", async (t) => {
  const { owner, first, second, pool } = await sharedNote(t);
  async function enter(phone, fc) {
    const entered = await addTest(phone.logbook, pool, { fc, cya: 40, ph: 8, ta: 80 });
    await replan(phone.logbook, pool.id);
    return entered;
  }
  await enter(first, 1);
  clock.advance(4 * HOUR_MS);
  const noon = await enter(second, 5);
  await second.sync();
  clock.advance(6 * HOUR_MS);
  for (const phone of [first, first, second]) await phone.sync();

  const activeFor = ({ plans }) => plans.filter(({ status }) => status === "active").map(({ testId }) => testId);
  assert.deepEqual(activeFor(await serverRecords(owner)), [noon.id]);
  for (const phone of [first, second]) {
    const newestFirst = (await situationOf(phone.logbook, pool)).tests.map(({ fc }) => fc);
    assert.deepEqual([newestFirst, activeFor(await phone.records()), await phone.unsent()], [[5, 1], [noon.id], 0]);
  }
});
