import assert from "node:assert/strict";
import { test } from "node:test";
import { deleteTest } from "@/services/waterTests/changes";
import { BALANCED, tendedPool } from "../support/plans";

const GREEN = { ...BALANCED, fc: 1, ph: 7.2 };
const NIGHT = 9 * 60;

const stageOf = async (owner) => (await owner.water()).rescue?.stage ?? null;

async function holding(readings = GREEN, pool = {}) {
  const owner = await tendedPool(readings, pool);
  await owner.rescue("start");
  await owner.rescue("brush");
  while ((await owner.toDo()).length > 0) await owner.done();
  owner.pass(60);
  return owner;
}

async function overnight(owner, evening, morning) {
  await owner.rescue("startNight");
  owner.pass(1);
  await owner.test(evening);
  owner.pass(NIGHT);
  const saved = await owner.test(morning);
  owner.pass(1);
  return saved;
}

test("brushing leads to the rescue dose, and that to Hold with a retest in 12 hours", async () => {
  const owner = await tendedPool(GREEN);
  await Promise.all([owner.rescue("start"), owner.rescue("start")]);
  assert.deepEqual([await stageOf(owner), await owner.plan()], ["brush", null]);
  await owner.rescue("brush");
  const [{ amountText, detail }] = (await owner.plan()).pending;
  assert.deepEqual([await stageOf(owner), amountText, detail.change.to], ["raise", "2¼ jugs", 16]);

  await owner.done();
  assert.deepEqual([await stageOf(owner), await owner.reminders()], ["hold", ["wait 30", "retest 720"]]);
  const logged = (await owner.water()).rescue.events.map(({ rescueEvent }) => rescueEvent);
  assert.deepEqual(logged, ["raised", "brushed", "started"]);
});

for (const [sanitizer, readings] of Object.entries({
  tablet: GREEN,
  salt: { ...GREEN, cya: 70, salt: 3200 },
  bromine: { br: 0, ph: 7.2, ta: 80 },
})) {
  test(`a ${sanitizer} pool is rescued from the jug, through to the end`, async () => {
    const owner = await holding(readings, { sanitizer });
    const { change, dose } = (await owner.plan()).settled.at(-1).detail;
    assert.deepEqual([await stageOf(owner), dose.product], ["hold", "liquid_chlorine"]);
    const clean = sanitizer === "bromine" ? {} : { cc: 0 };
    await overnight(owner, { [change.reading]: change.to }, { [change.reading]: change.to - 0.5, ...clean });
    await owner.rescue("finish");
    assert.equal(await stageOf(owner), null);
  });
}

test("with no test, an old one or no CYA, nothing is poured until a test comes", async () => {
  const [untested, old, noCya] = [await tendedPool(), await tendedPool(GREEN), await tendedPool({ fc: 1, ph: 7.2 })];
  old.pass(3 * 24 * 60);
  for (const owner of [untested, old, noCya]) {
    await owner.rescue("start");
    await owner.rescue("brush");
    const doses = (await owner.plan())?.pending.filter(({ action }) => action !== "test") ?? [];
    assert.deepEqual([await stageOf(owner), doses], ["raise", []]);
    await owner.test(GREEN);
    assert.deepEqual(await owner.toDo(), ["liquid_chlorine"]);
  }
});

test("skipping the rescue dose doesn't count as reaching the level", async () => {
  const owner = await tendedPool(GREEN);
  await owner.skip();
  await owner.rescue("start");
  await owner.rescue("brush");
  assert.deepEqual(await owner.toDo(), ["liquid_chlorine"]);
  await owner.skip();
  assert.equal(await stageOf(owner), "raise");
});

test("each test while holding gives its top-up, or else just the next retest", async () => {
  const owner = await holding();
  await owner.test({ fc: 9 });
  assert.equal((await owner.plan()).pending[0].amountText, "1 jug");
  owner.pass(60);
  await owner.test({ fc: 16 });
  assert.deepEqual([await owner.toDo(), await owner.reminders()], [[], ["retest 720"]]);
});

test("a failed night goes back to Hold with a top-up, and the next one can pass", async () => {
  const owner = await holding();
  await overnight(owner, { fc: 16 }, { fc: 13 });
  assert.deepEqual([await stageOf(owner), await owner.toDo()], ["hold", ["liquid_chlorine"]]);
  assert.match((await owner.water()).rescue.events[0].text, /failed.*fell 3\.0 ppm/);
  await owner.done();
  owner.pass(12 * 60);
  await overnight(owner, { fc: 16 }, { fc: 15 });
  assert.equal(await stageOf(owner), "finish");
});

test("no top-up is offered in the night, and a second evening test replaces the first", async () => {
  const owner = await holding();
  await owner.rescue("startNight");
  for (const level of [20, 14]) {
    owner.pass(5);
    await owner.test({ fc: level });
  }
  assert.deepEqual(
    [await stageOf(owner), await owner.plan(), await owner.reminders()],
    ["night", null, ["retest 480"]],
  );
  owner.pass(NIGHT);
  await owner.test({ fc: 13.5 });
  assert.deepEqual([await stageOf(owner), await owner.reminders()], ["finish", ["retest 720"]]);
});

test("the night's result follows a correction to the morning test", async () => {
  const owner = await holding();
  const morning = await overnight(owner, { fc: 16 }, { fc: 15.5 });
  await owner.test({ fc: 12.5 }, { id: morning.id, takenAt: morning.takenAt });
  assert.equal(await stageOf(owner), "hold");
  await deleteTest(owner.logbook, morning);
  assert.equal(await stageOf(owner), "night");
});

test("it finishes only after a passed night and a low combined chlorine", async () => {
  const owner = await holding({ ...GREEN, cc: 0 });
  const stageAfterTrying = async () => (await owner.rescue("finish"), stageOf(owner));
  assert.equal(await stageAfterTrying(), "hold");
  await overnight(owner, { fc: 16 }, { fc: 15.5 });
  assert.equal(await stageAfterTrying(), "finish");
  await owner.test({ cc: 1 });
  assert.equal(await stageAfterTrying(), "finish");
  owner.pass(1);
  await owner.test({ cc: 0.5 });
  assert.equal(await stageAfterTrying(), null);

  const { plan, assessment } = await owner.water();
  assert.deepEqual([plan.pending[0].detail.title, assessment.swim], ["Let chlorine fall", "no"]);
});

test("abandoning it brings back the routine plan, and a new rescue starts from the brush", async () => {
  const owner = await tendedPool(GREEN);
  for (const move of ["start", "brush", "abandon"]) await owner.rescue(move);
  const active = (await owner.plans()).filter(({ status }) => status === "active");
  assert.deepEqual(
    [active.map(({ kind }) => kind), (await owner.plan()).pending[0].amountText],
    [["routine"], "½ jug"],
  );
  await owner.rescue("start");
  assert.deepEqual([await stageOf(owner), (await owner.water()).rescue.events.length], ["brush", 1]);
});
