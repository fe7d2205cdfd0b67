import assert from "node:assert/strict";
import { test } from "node:test";
import { makePlan, overnightLoss, rescueExit } from "@/engine";
import {
  BALANCED,
  FULL_SHELF,
  NOW,
  POOL,
  TUB,
  added,
  daysAgo,
  outline,
  situation,
  stepFor,
  tested,
} from "../support/situations";

const rescue = (readings, details) => makePlan(situation(readings, details), "algae");

test("a rescue at CYA 40 raises chlorine to 16 and retests after 12 hours", () => {
  const plan = rescue({ fc: 1, cya: 40 });
  assert.deepEqual([plan.steps[0].change.to, plan.steps[0].amountText], [16, "2¼ jugs"]);
  assert.equal(plan.summary.retests[0].afterMin, 720);
  assert.equal(plan.assessment.swim, "no");
});

test("with no stabilizer the level is 10, and stabilizer goes in too", () => {
  const plan = rescue({ fc: 0, cya: 0, ph: 7.6, ta: 100 });
  assert.equal(stepFor(plan, "liquid_chlorine").change.to, 10);
  assert.ok(plan.predicted.cya >= 20 && plan.predicted.ph >= 7.05);
});

test("pH is lowered at the start, but never from a reading taken at rescue level", () => {
  assert.deepEqual(outline(rescue({ ...BALANCED, fc: 0, ph: 7.8 })), ["muriatic_acid", "liquid_chlorine"]);
  assert.deepEqual(outline(rescue({ ...BALANCED, fc: 12, ph: 8.2 })), ["liquid_chlorine"]);
});

test("every sanitizer is rescued from the jug", () => {
  for (const sanitizer of ["tablet", "salt", "bromine"]) {
    const plan = rescue({ fc: 1, br: 1, cya: 60, salt: 1000 }, { pool: { sanitizer }, products: FULL_SHELF });
    assert.deepEqual(outline(plan), ["liquid_chlorine"]);
    assert.equal(plan.steps[0].change.to, sanitizer === "bromine" ? 22 : 24);
  }
});

test("unknown or excessive CYA is dealt with first", () => {
  assert.equal(rescue({ fc: 0 }).steps[0].title, "Test CYA first");
  assert.equal(rescue({ fc: 0, cya: 120 }).steps[0].action, "drain");
});

test("a night passes at a loss of 1 ppm or less, and only when the tests could have shown a loss", () => {
  const night = (evening, morning, hours = 9, details = {}) =>
    overnightLoss(
      situation({ cya: 40 }, details),
      tested({ fc: evening }, daysAgo(hours / 24)),
      tested({ fc: morning }, NOW),
    ).outcome;
  assert.deepEqual([night(16.1, 15.1), night(16, 14.5)], ["passed", "failed"]);
  const toppedUp = { additions: [added("liquid_chlorine", 2, daysAgo(0.3))] };
  for (const outcome of [night(16, 16, 2), night(0.5, 0), night(14, 17), night(16, 16, 9, toppedUp)]) {
    assert.equal(outcome, "unusable");
  }
});

test("a rescue ends only with clear water, low combined chlorine and a passed night", () => {
  const canFinish = (pool, state) =>
    rescueExit(pool, { clear: true, cc: 0.5, nightPassed: true, ...state }).every(({ met }) => met);
  assert.ok(canFinish(POOL, {}) && canFinish(TUB, { cc: null }));
  for (const state of [{ clear: false }, { cc: 1 }, { cc: null }, { nightPassed: false }])
    assert.ok(!canFinish(POOL, state));
});
