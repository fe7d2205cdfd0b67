import assert from "node:assert/strict";
import { test } from "node:test";
import * as fc from "fast-check";
import { HOUR_MS, SANITIZERS } from "@/engine";
import { deleteEntry, saveEntry } from "@/services/entries/changes";
import { createLogbook } from "@/services/logbook";
import { reconcilePlans, replan } from "@/services/plan/replan";
import { deleteTest } from "@/services/waterTests/changes";
import { addTest } from "../support/logbook";
import { BALANCED, tendedPool } from "../support/plans";
import { queryPlans } from "../support/sqlite";

const ACID_THEN_CHLORINE = { ...BALANCED, fc: 1, ph: 8 };
const amounts = async (owner) => (await owner.plan()).pending.map(({ amountText }) => amountText);

const editPool = ({ logbook, pool }, edits) =>
  logbook.write(async (tx) => {
    await tx.update("pools", pool.id, edits);
    await replan(tx, pool.id);
  });

test("an edit recalculates the open steps, and keeps what was poured", async () => {
  const owner = await tendedPool(ACID_THEN_CHLORINE);
  await owner.done();
  const before = await owner.plan();
  await editPool(owner, { volumeL: 80_000 });
  const after = await owner.plan();
  assert.deepEqual([after.settled, await amounts(owner)], [before.settled, ["¾ jug"]]);
  assert.deepEqual(
    after.changes.map(({ reading, from }) => `${reading} ${from}`),
    ["ph 8", "fc 1"],
  );

  await owner.undo();
  assert.ok((await owner.plan()).pending[0].amount > before.settled[0].amount * 1.3);
});

test("a skipped product stays away when the plan is recalculated", async () => {
  const owner = await tendedPool(ACID_THEN_CHLORINE);
  await owner.skip();
  await editPool(owner, { volumeL: 80_000 });
  assert.deepEqual(await owner.toDo(), ["liquid_chlorine"]);
});

test("a recalculation keeps the retests of the steps that are done", async () => {
  const owner = await tendedPool({ ...BALANCED, ph: 7.7, cya: 25 });
  await owner.done();
  await editPool(owner, { volumeL: 57_000 });
  assert.deepEqual(await owner.reminders(), ["wait 30", "retest 240", "retest 10080"]);
});

test("nothing is rewritten when nothing that matters changed", async () => {
  const owner = await tendedPool(ACID_THEN_CHLORINE);
  await owner.done();
  owner.pass(90);
  owner.changes.length = 0;
  await editPool(owner, { name: "Front yard" });
  assert.deepEqual(
    owner.changes.flatMap(({ kinds }) => [...kinds]),
    ["pools"],
  );
});

test("a change of units rewords the open steps", async () => {
  const owner = await tendedPool(ACID_THEN_CHLORINE);
  const { database, logbook } = owner;
  await reconcilePlans(createLogbook({ ...logbook, database, units: () => "metric", onChange() {} }));
  assert.match((await amounts(owner))[0], /^\d+ mL$/);
});

test("chlorine logged outside the plan is not ordered again", async () => {
  const owner = await tendedPool(ACID_THEN_CHLORINE);
  const chlorine = { kind: "chemical", productType: "liquid_chlorine", strengthPct: 10, amount: 2 };
  const entry = await saveEntry(owner.logbook, owner.pool.id, chlorine);
  assert.deepEqual([await owner.toDo(), await owner.reminders()], [["muriatic_acid"], ["wait 30"]]);
  await deleteEntry(owner.logbook, entry);
  assert.deepEqual(await owner.toDo(), ["muriatic_acid", "liquid_chlorine"]);
});

test("a step follows its entry in the history", async () => {
  const owner = await tendedPool({ ...BALANCED, fc: 1 });
  owner.pass(120);
  await owner.done();
  const [entry] = await owner.entries();
  const at = new Date(Date.parse(entry.at) - HOUR_MS).toISOString();
  await saveEntry(owner.logbook, owner.pool.id, { ...entry, at, amount: 3.785 });
  const [{ doneAt, amountText }] = (await owner.plan()).settled;
  assert.deepEqual([doneAt, amountText, (await owner.reminders()).at(-1)], [at, "1 jug", "retest 180"]);

  await deleteEntry(owner.logbook, entry);
  assert.deepEqual([await amounts(owner), await owner.reminders()], [["½ jug"], []]);
});

test("a new test supersedes the plan, but not its running wait", async () => {
  const owner = await tendedPool(ACID_THEN_CHLORINE);
  await owner.done();
  owner.pass(10);
  const second = await owner.test({ fc: 0, ph: 7.5 });
  const statuses = Object.fromEntries((await owner.plans()).map(({ testId, status }) => [testId, status]));
  assert.deepEqual(statuses, { [owner.firstTest.id]: "superseded", [second.id]: "active" });
  assert.deepEqual([(await owner.plan()).wait.after, await owner.reminders()], ["muriatic_acid", ["wait 20"]]);
});

test("a backdated test informs the newest test's plan, and gets none of its own", async () => {
  const owner = await tendedPool({ fc: 1, ph: 7.5 });
  await owner.test({ fc: 9, cya: 40 }, { takenAt: "2027-05-28T16:00:00.000Z" });
  assert.deepEqual(
    (await owner.plans()).map(({ testId }) => testId),
    [owner.firstTest.id],
  );
  assert.deepEqual(await amounts(owner), ["½ jug"]);
});

test("the plan follows an edited test, and deleting a test brings back the one before", async () => {
  const owner = await tendedPool({ ...BALANCED, fc: 1 });
  const second = await owner.test({ fc: 5, ph: 8 });
  const edited = await owner.test({ fc: 0 }, { id: second.id, takenAt: second.takenAt });
  assert.deepEqual([edited.fc, edited.ph, await amounts(owner)], [0, null, ["¾ jug"]]);

  await deleteTest(owner.logbook, edited);
  assert.deepEqual([(await owner.plans()).map(({ status }) => status), await amounts(owner)], [["active"], ["½ jug"]]);
  await owner.done();
  await deleteTest(owner.logbook, owner.firstTest);
  assert.deepEqual([await owner.plan(), await owner.reminders(), (await owner.entries()).length], [null, [], 1]);
});

test("a plan that came with no details is shown as it is, and can be followed", async () => {
  const owner = await tendedPool();
  const { logbook, pool } = owner;
  const [jug] = (await owner.water()).situation.products;
  const { id: testId } = await addTest(logbook, pool, { fc: 1, cya: 40 });
  await logbook.write(async (tx) => {
    const plan = await tx.create("plans", { poolId: pool.id, testId, kind: "routine", status: "active" });
    await tx.create("planSteps", {
      planId: plan.id,
      order: 0,
      productId: jug.id,
      amount: 2,
      amountText: "2 L",
      whyText: "Low",
    });
  });
  await reconcilePlans(logbook);
  const [{ detail }] = (await owner.plan()).pending;
  assert.deepEqual([detail.title, detail.amountText, detail.why.lead], ["Liquid chlorine", "2 L", "Low"]);

  await owner.done();
  assert.deepEqual([(await owner.entries())[0].amount, await owner.reminders()], [2, ["wait 30", "retest 240"]]);
});

test("saving a test, following its plan and a rescue walk no table", async () => {
  const owner = await tendedPool(BALANCED);
  const lines = await queryPlans(owner.connection, async () => {
    await owner.test(ACID_THEN_CHLORINE);
    await owner.done();
    for (const move of ["start", "brush"]) await owner.rescue(move);
    while ((await owner.toDo()).length > 0) await owner.done();
    await owner.rescue("startNight");
  });
  assert.ok(lines.some((line) => line.includes("log_entries_by_step")));
  assert.deepEqual(
    lines.filter((line) => /^SCAN (?!.*VIRTUAL TABLE)/.test(line)),
    [],
  );
});

test("whatever an owner does, one plan is current, done steps match the history, and a later look changes nothing", async () => {
  const level = (min, max, step = 1) => fc.integer({ min: min / step, max: max / step }).map((count) => count * step);
  const readings = fc.record(
    {
      fc: level(0, 20),
      br: level(0, 9),
      ph: level(6, 9, 0.25),
      ta: level(0, 240),
      cya: level(0, 160),
      ch: level(0, 800),
      salt: level(0, 6000),
    },
    { requiredKeys: ["ph"] },
  );
  const actions = fc.oneof(
    readings.map((values) => (owner) => owner.test(values)),
    fc
      .constantFrom("done", "done", "done", "skip")
      .map((act) => async (owner) => (await owner.plan())?.pending[0] && owner[act]()),
    fc.constant(async (owner) => (await owner.plan())?.settled[0] && owner.undo()),
    level(1000, 100_000).map((volumeL) => (owner) => editPool(owner, { volumeL })),
    fc.constantFrom("start", "brush", "startNight", "abandon").map((move) => (owner) => owner.rescue(move)),
  );
  const story = fc.array(fc.tuple(actions, level(1, 600)), { minLength: 6, maxLength: 12 });

  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...SANITIZERS), readings, story, async (sanitizer, first, moments) => {
      const owner = await tendedPool(first, { sanitizer });
      for (const [act, minutes] of moments) {
        await act(owner);
        owner.pass(minutes);
      }
      owner.changes.length = 0;
      owner.pass(400 * 24 * 60);
      const { plan, steps } = await replan(owner.logbook, owner.pool.id);
      assert.deepEqual(owner.changes, []);
      assert.deepEqual(
        (await owner.plans()).filter(({ id, status }) => status === "active" && id !== plan.id),
        [],
      );
      const logged = new Set((await owner.entries()).map(({ stepId }) => stepId));
      for (const { id, doneAt } of steps) assert.equal(logged.has(id), doneAt !== null);
      const retested = plan.summary.retests.map(({ product }) => product);
      assert.deepEqual(retested, [...new Set(retested)]);
    }),
    { seed: 7, numRuns: 25 },
  );
});
