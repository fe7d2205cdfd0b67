import assert from "node:assert/strict";
import { test } from "node:test";
import * as fc from "fast-check";
import { localValue, readLocal } from "@/database/localValues";
import { findRecord, findVersion } from "@/database/records";
import { countUnsent } from "@/database/unsent";
import { DAY_MS } from "@/engine";
import { MissingRecordError, situationOf } from "@/services/logbook";
import { addEntry, addPool, addTest, openLogbook } from "../support/logbook";

test("a new record gets its defaults, keeps a zero, and waits to be sent", async () => {
  const { logbook, clock } = await openLogbook();
  const pool = await addPool(logbook, { equipment: { filter: "sand", heater: true } }, []);
  const saved = await addTest(logbook, pool, { fc: 0 });

  assert.equal(pool.createdAt, clock.now().toISOString());
  assert.deepEqual([saved.fc, saved.ph, saved.source], [0, null, "manual"]);
  assert.deepEqual(await findRecord(logbook.db, "pools", pool.id), pool);
  assert.deepEqual(await findRecord(logbook.db, "tests", saved.id), saved);
  assert.equal(await countUnsent(logbook.db), 2);
});

test("any text and any amount read back as they were written", async () => {
  const { logbook } = await openLogbook();
  const pool = await addPool(logbook);
  const texts = fc.oneof(fc.string({ unit: "binary" }), fc.json(), fc.constantFrom("007", "null", "'); drop table"));
  const property = fc.asyncProperty(texts, fc.double({ min: 1e-6, max: 1e5, noNaN: true }), async (text, amount) => {
    const entry = await addEntry(logbook, pool, { text, amount });
    assert.deepEqual(await findRecord(logbook.db, "logEntries", entry.id), entry);
  });
  await fc.assert(property, { seed: 1, numRuns: 300 });
});

test("an edit or a delete is later than the version it follows, though the clock went back", async () => {
  const { logbook, clock } = await openLogbook({ now: "2027-06-01T16:00:59.998Z" });
  const saved = await addTest(logbook, await addPool(logbook), { fc: 1, ph: 7.5 });
  clock.advance(-DAY_MS);

  const edited = await logbook.write((tx) => tx.update("tests", saved.id, { fc: 2, ph: undefined }));
  assert.deepEqual([edited.fc, edited.ph, edited.updatedAt], [2, 7.5, "2027-06-01T16:00:59.999Z"]);
  await logbook.write((tx) => tx.remove("tests", saved.id));
  assert.equal((await findVersion(logbook.db, "tests", saved.id)).updatedAt, "2027-06-01T16:01:00.000Z");
  await assert.rejects(
    logbook.write((tx) => tx.update("tests", saved.id, { fc: 3 })),
    MissingRecordError,
  );
});

test("use cases join one transaction, and its failure undoes no other write", async () => {
  const { logbook } = await openLogbook();
  const pool = await addPool(logbook);
  const failing = logbook.write(async (tx) => {
    await addTest(tx, pool, { fc: 1 });
    await addTest(tx, pool, { ph: 12 });
  });
  const meanwhile = addTest(logbook, pool, { fc: 5 });

  await assert.rejects(failing, /pH must be 6.0–9.0/);
  await meanwhile;
  const { tests } = await situationOf(logbook, pool);
  assert.deepEqual(
    tests.map((saved) => saved.fc),
    [5],
  );
});

test("a transaction is announced once, and a local value asks for no sync", async () => {
  const { logbook, changes } = await openLogbook();
  const ticks = localValue("ticks", ["none"]);
  await addPool(logbook);
  await logbook.write(async () => {});
  assert.deepEqual(await readLocal(logbook.db, ticks), ["none"]);
  await logbook.write((tx) => tx.setLocal(ticks, ["skim"]));

  assert.deepEqual(await readLocal(logbook.db, ticks), ["skim"]);
  assert.deepEqual(changes, [
    { kinds: new Set(["pools", "products"]), needsSync: true },
    { kinds: new Set(), needsSync: false },
  ]);
});

test("deleting a pool deletes what is in it, and nothing of another pool", async () => {
  const { logbook } = await openLogbook();
  const fill = async (tx) => {
    const pool = await addPool(tx);
    const plan = await tx.create("plans", { poolId: pool.id, kind: "routine", status: "active" });
    return {
      pools: pool,
      plans: plan,
      planSteps: await tx.create("planSteps", { planId: plan.id, order: 0 }),
      tests: await addTest(tx, pool, { fc: 1 }),
      logEntries: await addEntry(tx, pool, { text: "Opened" }),
      photoChecks: await tx.create("photoChecks", { poolId: pool.id, status: "queued" }),
      reminders: await tx.create("reminders", { poolId: pool.id, kind: "retest", dueAt: plan.createdAt }),
    };
  };
  const [doomed, kept] = [await logbook.write(fill), await logbook.write(fill)];
  await logbook.write((tx) => tx.remove("pools", doomed.pools.id));

  for (const kind of Object.keys(kept)) {
    assert.equal(await findRecord(logbook.db, kind, doomed[kind].id), null, kind);
    assert.deepEqual(await findRecord(logbook.db, kind, kept[kind].id), kept[kind]);
  }
});
