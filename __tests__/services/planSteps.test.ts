import assert from "node:assert/strict";
import { test } from "node:test";
import { setImmediate } from "node:timers/promises";
import { finishStep } from "@/services/plan/progress";
import { stepTiming } from "@/services/plan/wording";
import { deleteTest } from "@/services/waterTests/changes";
import { assertNear } from "../support/near";
import { BALANCED, tendedPool } from "../support/plans";

const ACID_THEN_CHLORINE = { ...BALANCED, fc: 1, ph: 8 };
const DAY = 24 * 60;

test("a test's plan is stored in order, with each step's amount, wait and Why?", async () => {
  const owner = await tendedPool(ACID_THEN_CHLORINE);
  const { plan, steps } = await owner.plan();
  const [acid, chlorine] = steps;
  assert.deepEqual([plan.testId, plan.kind, plan.status], [owner.firstTest.id, "routine", "active"]);
  assert.deepEqual([acid.order, acid.waitMin, acid.productId, acid.detail.dose.mustBuy], [1, 30, null, true]);
  assert.deepEqual([chlorine.order, chlorine.amountText], [2, "½ jug"]);
  assert.match(chlorine.whyText, /3\.6 ppm.*56,780 L.*10 \(% strength\).*2\.04 L/);
});

test("water in range has a plan that is done at once, and no reminder", async () => {
  const owner = await tendedPool(BALANCED);
  const { plan, steps } = await owner.plan();
  assert.deepEqual([plan.status, steps, await owner.reminders()], ["done", [], []]);
});

test("Done logs the addition once, however often it is tapped", async () => {
  const owner = await tendedPool({ ...BALANCED, fc: 1 });
  const shown = await owner.plan();
  const tap = () => finishStep(owner.logbook, shown, shown.pending[0]);
  const at = owner.clock.now().toISOString();
  await Promise.all([tap(), tap()]);
  owner.pass(5);
  await tap();

  const [entry, ...others] = await owner.entries();
  assert.deepEqual(others, []);
  assert.deepEqual(
    [entry.kind, entry.productType, entry.strengthPct, entry.at],
    ["chemical", "liquid_chlorine", 10, at],
  );
  assertNear(entry.amount, 1.893, 0.001);
  assert.equal((await owner.plan()).plan.status, "done");
});

test("a screen that reads during a Done sees all of it or none of it", async () => {
  const owner = await tendedPool(ACID_THEN_CHLORINE);
  const { query } = owner.connection;
  let seen;
  owner.connection.query = async (sql, params) => {
    // The addition is logged by now, and its step is not yet marked.
    if (!seen && /insert into "?plan_steps/.test(sql)) {
      seen = owner.plan();
      await setImmediate();
    }
    return query(sql, params);
  };
  await owner.done();
  const { settled, wait } = await seen;
  assert.deepEqual([settled.length, wait.after], [1, "muriatic_acid"]);
});

test("each wait gets a reminder, and the last step sets the retest 4 hours later", async () => {
  const owner = await tendedPool(ACID_THEN_CHLORINE);
  await owner.done();
  assert.deepEqual(await owner.reminders(), ["wait 30"]);
  owner.pass(45);
  await owner.done();
  assert.deepEqual(await owner.reminders(), ["wait 30", "retest 240"]);
  owner.pass(200);
  await owner.test({ fc: 4.5, ph: 7.5 });
  assert.deepEqual(await owner.reminders(), []);
});

test("Undo takes back the entry, the wait and the retest, and Done then works again", async () => {
  const owner = await tendedPool({ ...BALANCED, fc: 1 });
  await owner.done();
  await owner.undo();
  const { wait, plan } = await owner.plan();
  assert.deepEqual([await owner.entries(), await owner.reminders(), wait, plan.status], [[], [], null, "active"]);
  await owner.done();
  assert.equal((await owner.entries()).length, 1);
  assert.deepEqual(await owner.reminders(), ["wait 30", "retest 240"]);
});

test("a dose that is split keeps its later parts through Done and Undo", async () => {
  const owner = await tendedPool({ ...BALANCED, ph: 8.2, ta: 200 });
  const amounts = async () => (await owner.plan()).steps.map(({ amountText }) => amountText);
  const planned = await amounts();
  assert.deepEqual((await owner.toDo()).slice(0, 2), ["muriatic_acid", "muriatic_acid"]);
  for (const act of [owner.done, owner.done, owner.undo]) {
    await act();
    owner.pass(30);
    assert.deepEqual(await amounts(), planned);
  }
});

test("pouring less logs what went in, and orders the rest", async () => {
  const owner = await tendedPool({ ...BALANCED, fc: 1 });
  await owner.done(0.946);
  const { settled, pending } = await owner.plan();
  assert.deepEqual([settled[0].amountText, (await owner.entries())[0].amount], ["¼ jug", 0.946]);
  assertNear(pending[0].detail.dose.exact, 2.044 - 0.946, 0.001);

  await owner.undo();
  assert.deepEqual(
    (await owner.plan()).steps.map(({ amountText }) => amountText),
    ["½ jug"],
  );
});

test("a later step follows the wait before it or, without one, names the step before it", async () => {
  const plan = await (await tendedPool(ACID_THEN_CHLORINE)).plan();
  const [acid, chlorine] = plan.pending;
  assert.equal(stepTiming(plan, chlorine), "After the wait");
  assert.equal(stepTiming({ ...plan, pending: [{ ...acid, waitMin: 0 }, chlorine] }, chlorine), "After step 1");
});

test("a skipped step logs nothing, takes its later parts along, and can be brought back", async () => {
  const owner = await tendedPool({ ...BALANCED, fc: 1, ph: 8.2, ta: 200 });
  const planned = await owner.toDo();
  await owner.skip();
  assert.deepEqual([await owner.toDo(), await owner.entries()], [["liquid_chlorine", "task"], []]);
  assert.deepEqual(
    (await owner.plan()).changes.map(({ reading }) => reading),
    ["fc"],
  );
  await owner.undo();
  assert.deepEqual(await owner.toDo(), planned);
});

test("a drain logs a chore with its share, which the engine counts", async () => {
  const owner = await tendedPool({ ...BALANCED, fc: 12, cya: 110 });
  await owner.done(0.25);
  const [{ kind, drainShare }] = await owner.entries();
  assert.deepEqual([kind, drainShare], ["chore", 0.25]);
  assertNear((await owner.water()).assessment.readings.cya.value, 82.5, 0.01);
});

test("a step that asks for a test doesn't hold back the retest", async () => {
  const owner = await tendedPool({ fc: 1, ph: 8, ta: 80 });
  await owner.done();
  assert.deepEqual([await owner.toDo(), await owner.reminders()], [["test"], ["wait 30", "retest 240"]]);

  owner.pass(1);
  await owner.test({ cya: 40 });
  assert.deepEqual([await owner.toDo(), await owner.reminders()], [["liquid_chlorine"], ["wait 29", "retest 239"]]);
  owner.pass(29);
  await owner.done();
  assert.deepEqual(await owner.reminders(), ["wait 30", "retest 240"]);
});

test("stabilizer's own retest outlives the daily tests, until stabilizer is tested", async () => {
  const owner = await tendedPool({ ...BALANCED, ph: 7.7, cya: 25 });
  assert.deepEqual(await owner.toDo(), ["cya"]);
  await owner.done();
  owner.pass(DAY);
  await owner.test({ fc: 5, ph: 7.5, cya: 30 });
  assert.deepEqual(await owner.reminders(), [`retest ${6 * DAY}`]);
  owner.pass(6 * DAY);
  await owner.test({ fc: 5, ph: 7.5 });
  assert.deepEqual(await owner.reminders(), ["retest 0"]);
  owner.pass(1);
  await owner.test({ cya: 40 });
  assert.deepEqual(await owner.reminders(), []);
});

test("a slow product keeps its retest when the test that ordered it is deleted", async () => {
  const owner = await tendedPool(BALANCED);
  const low = await owner.test({ fc: 5, ph: 7.7, cya: 25 });
  await owner.done();
  await deleteTest(owner.logbook, low);
  assert.deepEqual(await owner.reminders(), ["wait 30", `retest ${7 * DAY}`]);
});

test("after a day, a plan offers no sanitizer or pH dose, and its slow ones last for weeks", async () => {
  const quick = await tendedPool(ACID_THEN_CHLORINE);
  const slow = await tendedPool({ ...BALANCED, ch: 150 });
  for (const owner of [quick, slow]) owner.pass(DAY);
  assert.deepEqual([(await quick.plan()).expired, await quick.toDo()], [true, []]);
  assert.equal((await slow.toDo())[0], "calcium_chloride");
  slow.pass(60 * DAY);
  assert.deepEqual(await slow.toDo(), []);
});

test("a dose lapses with the reading that it came from, not with a later test of something else", async () => {
  const owner = await tendedPool({ fc: 1, ph: 7.5 });
  owner.pass(DAY - 60);
  await owner.test({ cya: 40 });
  assert.deepEqual(await owner.toDo(), ["liquid_chlorine"]);
  owner.pass(60);
  assert.deepEqual(await owner.toDo(), []);
});
