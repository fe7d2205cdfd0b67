import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { findRecord, putRecords } from "@/database/records";
import { MAX_PUSH_BYTES, MAX_PUSH_RECORDS } from "@/records/api";
import { MAX_NOTE_LENGTH } from "@/records/schemas";
import { replan } from "@/services/plan/replan";
import { loseReply } from "../support/flakyLink";
import { addEntry, addPool, addTest } from "../support/logbook";
import { phonesOfOneOwner, serverRecords } from "../support/phone";
import { startTestServer } from "../support/server";
import { aPool, aTest, oneOfEachKind } from "../support/wireRecords";

let server;
before(async () => (server = await startTestServer("postgres")));
after(() => server.close());

const paths = (phone) => phone.link.requests.splice(0).map(({ path }) => path);

test("what was logged offline reaches a second phone whole", async (t) => {
  const [owner, poolside, second] = await phonesOfOneOwner(t, server, {}, {});
  poolside.link.cut();
  const pool = await addPool(poolside.logbook, { name: "Piscine d’été 🦆", targets: { fc: 5.5 } });
  await addTest(poolside.logbook, pool, { fc: 0, cya: 40, ph: 7.45, tempC: 250 / 9 });
  await addEntry(poolside.logbook, pool, { text: 'Line one\n"two" \\ =3' });
  await replan(poolside.logbook, pool.id);
  const logged = await poolside.records();
  await assert.rejects(poolside.sync(), { code: "offline" });
  assert.equal(await poolside.unsent(), Object.values(logged).flat().length);

  poolside.link.mend();
  await poolside.sync();
  await second.sync();
  assert.deepEqual(await second.records(), logged);
  assert.deepEqual(await serverRecords(owner), logged);
  assert.equal(await poolside.unsent(), 0);
});

test("every kind of record is stored as the server sent it", async (t) => {
  const [owner, phone] = await phonesOfOneOwner(t, server, {});
  await owner.push(oneOfEachKind());
  await phone.sync();
  await phone.sync();
  assert.deepEqual(await phone.records(), await serverRecords(owner));
});

test("an app killed between a push and its reply leaves exactly three tests on each side", async (t) => {
  const [owner, phone] = await phonesOfOneOwner(t, server, {});
  const pool = await addPool(phone.logbook);
  for (const fc of [1, 2, 3]) await addTest(phone.logbook, pool, { fc });
  phone.link.once("/sync/push", (forward) => forward().finally(phone.restart));
  await assert.rejects(phone.sync());
  assert.equal(await phone.unsent(), 5);

  await phone.sync();
  const { tests } = await serverRecords(owner);
  assert.deepEqual(tests.map(({ fc }) => fc).sort(), [1, 2, 3]);
  assert.deepEqual((await phone.records()).tests, tests);
});

test("an edit made while its push is in flight stays, and goes out next time", async (t) => {
  const [owner, phone] = await phonesOfOneOwner(t, server, {});
  const { id } = await addEntry(phone.logbook, await addPool(phone.logbook), { text: "First" });
  const edit = () => phone.logbook.write((tx) => tx.update("logEntries", id, { text: "Second" }));
  phone.link.once("/sync/push", (forward) => forward().finally(edit));
  await phone.sync();
  assert.equal((await findRecord(phone.logbook.db, "logEntries", id)).text, "Second");
  assert.equal(await phone.unsent(), 1);

  await phone.sync();
  assert.equal((await serverRecords(owner)).logEntries[0].text, "Second");
});

test("a record written while a push is in flight never goes out ahead of its parent", async (t) => {
  const [owner, phone] = await phonesOfOneOwner(t, server, {});
  await addPool(phone.logbook, { id: "ffffffff-0000-4000-8000-000000000000" });
  async function addPoolWithNote() {
    const pool = await addPool(phone.logbook, { id: "11111111-0000-4000-8000-000000000000" });
    await addEntry(phone.logbook, pool, { text: "Filled" });
  }
  phone.link.once("/sync/push", (forward) => forward().finally(addPoolWithNote));
  await phone.sync();
  assert.deepEqual(phone.session.sync.status.get().refusals, []);
  assert.equal((await serverRecords(owner)).logEntries[0].text, "Filled");
});

test("a refused record blocks no other, stays on the phone, and is reported until it is mended", async (t) => {
  const [owner, phone] = await phonesOfOneOwner(t, server, {});
  const pool = await addPool(phone.logbook);
  const [good, bad] = [await addEntry(phone.logbook, pool, {}), await addEntry(phone.logbook, pool, {})];
  await putRecords(phone.logbook.db, "logEntries", [{ ...bad, strengthPct: 250 }], { dirty: true });
  await phone.sync();
  await phone.restart();

  assert.deepEqual((await serverRecords(owner)).logEntries, [good]);
  assert.equal((await findRecord(phone.logbook.db, "logEntries", bad.id)).strengthPct, 250);
  const refusal = { id: bad.id, kind: "logEntries", reason: "Strength must be 1–100%" };
  assert.deepEqual(phone.session.sync.status.get().refusals, [refusal]);

  await phone.logbook.write((tx) => tx.update("logEntries", bad.id, { strengthPct: 25 }));
  await phone.sync();
  assert.deepEqual([phone.session.sync.status.get().refusals, await phone.unsent()], [[], 0]);
});

test("a web page that answers in the server's place fails the sync and changes nothing", async (t) => {
  const [owner, phone] = await phonesOfOneOwner(t, server, {});
  phone.link.carry = () => new Response("<h1>Accept the Wi-Fi terms</h1>");
  await assert.rejects(phone.sync(), { isTemporary: true });
  await addPool(phone.logbook);
  await assert.rejects(phone.sync(), { isTemporary: true });
  assert.deepEqual([phone.session.user.get().id, await phone.unsent()], [owner.user.id, 2]);
});

test("a long backlog goes out in pages within the limits, and a lost reply resends only its page", async (t) => {
  const [owner, phone] = await phonesOfOneOwner(t, server, {});
  const count = MAX_PUSH_RECORDS + 100;
  await phone.logbook.write(async (tx) => {
    const pool = await addPool(tx);
    for (let n = 0; n < count; n++) await addEntry(tx, pool, { text: n < 200 ? "水".repeat(MAX_NOTE_LENGTH) : "" });
  });
  let pushes = 0;
  phone.link.carry = (path, forward) => (++pushes === 3 ? loseReply(forward) : forward());
  await assert.rejects(phone.sync());
  assert.ok((await phone.unsent()) < count);

  await phone.sync();
  assert.equal((await serverRecords(owner)).logEntries.length, count);
  assert.ok(phone.link.requests.every(({ bytes }) => bytes < MAX_PUSH_BYTES));
});

async function phoneBehindBy1200(t) {
  const [owner, phone] = await phonesOfOneOwner(t, server, {});
  const pool = aPool();
  for (let batch = 0; batch < 2; batch++) {
    await owner.push({ pools: [pool], tests: Array.from({ length: 600 }, () => aTest(pool)) });
  }
  return phone;
}

test("a page that the phone fails to store is pulled again, though the next one had arrived", async (t) => {
  const phone = await phoneBehindBy1200(t);
  const { exec } = phone.logbook.db.connection;
  await exec("CREATE TRIGGER no_room BEFORE INSERT ON pools BEGIN SELECT raise(ROLLBACK, 'disk is full'); END");
  await assert.rejects(phone.sync(), /disk is full/);
  assert.equal(phone.session.sync.status.get().problem, "phone");

  await exec("DROP TRIGGER no_room");
  await phone.sync();
  assert.equal((await phone.records()).tests.length, 1200);
});

test("a pull that breaks off resumes after the last page that was stored", async (t) => {
  const phone = await phoneBehindBy1200(t);
  let pulls = 0;
  phone.link.carry = (path, forward) => (path === "/sync/pull" && ++pulls === 2 ? null : forward());
  const announced = [];
  phone.session.changes.subscribe(({ kinds }) => announced.push(...kinds));
  await assert.rejects(phone.sync());
  assert.deepEqual(announced, ["pools", "tests"]);

  await phone.restart();
  paths(phone);
  await phone.sync();
  assert.deepEqual(paths(phone), ["/account", "/sync/pull"]);
  assert.equal((await phone.records()).tests.length, 1200);
});

test("syncs take turns, push before they pull, and include what was written before they were asked for", async (t) => {
  const [, phone] = await phonesOfOneOwner(t, server, {});
  const pool = await addPool(phone.logbook);
  paths(phone);
  let later;
  phone.link.once("/sync/pull", async (forward) => {
    await addEntry(phone.logbook, pool, {});
    later = Promise.all([phone.sync(), phone.sync(), phone.sync()]);
    return forward();
  });
  await phone.sync();
  await later;

  const round = ["/sync/push", "/account", "/sync/pull"];
  assert.deepEqual(paths(phone), [...round, ...round]);
  assert.equal(await phone.unsent(), 0);
});
