import assert from "node:assert/strict";
import { test } from "node:test";
import { makePlan, whyText } from "@/engine";
import { assertNear } from "../support/near";
import {
  BALANCED,
  additionsOf,
  daysAgo,
  outline,
  product,
  situation,
  stepFor,
  tested,
  totalOf,
} from "../support/situations";

const planFor = (readings, details) => makePlan(situation({ ...BALANCED, ...readings }, details));

test("acid comes first, with a 30-minute wait, and must be bought when there is none", () => {
  const plan = planFor({ ph: 8, fc: 1 });
  assert.deepEqual(outline(plan), ["muriatic_acid", "liquid_chlorine"]);
  assert.deepEqual([plan.steps[0].waitMin, plan.steps[0].dose.mustBuy], [30, true]);
  assert.match(plan.steps[0].howTo.map(({ text }) => text).join(), /separate cup/);
  assertNear(plan.predicted.ph, 7.5, 0.05);
});

test("TA 180 takes about two and a half times the acid of TA 60", () => {
  const acidAt = (ta) => totalOf(planFor({ ph: 8, ta }), "muriatic_acid");
  assertNear(acidAt(180) / acidAt(60), 2.5, 0.15);
});

test("half-strength acid takes more than its percent suggests, being lighter", () => {
  const acidOf = (strengthPct) =>
    totalOf(planFor({ ph: 8 }, { products: [product("muriatic_acid", { strengthPct })] }), "muriatic_acid");
  assertNear(acidOf(14.5) / acidOf(31.45), 2.34, 0.01);
});

test("with TA unknown, the acid is what TA 40 would take, and Why? says so", () => {
  const [step] = makePlan(situation({ fc: 5, cya: 40, ph: 8 }, { pool: { volumeL: 10_000 } })).steps;
  assertNear(step.dose.exact, 0.061, 0.003);
  assert.match(whyText(step), /\(TA\) is not known/);
});

test("a large correction is split into equal parts with waits between", () => {
  const parts = planFor({ ph: 8.4, ta: 200, borate: 50 }).steps.filter(({ dose }) => dose);
  assert.ok(parts.length >= 3);
  for (const { dose, waitMin } of parts) assert.deepEqual([dose.amount, waitMin], [parts[0].dose.amount, 30]);
});

test("pH 9 gets one capped dose and then only a retest, however often the plan is asked for", () => {
  const plan = planFor({ ph: 9, ta: 120 });
  assert.deepEqual(outline(plan), ["muriatic_acid", "test"]);
  assert.ok(plan.steps[0].dose.amount <= 0.025 * 56.78);
  assert.deepEqual(outline(planFor({ ph: 9, ta: 120 }, { additions: additionsOf(plan) })), ["test"]);
});

test("pH 6 with no alkalinity gets baking soda and then only a retest, with nobody swimming", () => {
  const crash = { ph: 6, ta: 0, fc: 0 };
  const plan = planFor(crash);
  assert.deepEqual(outline(plan), ["baking_soda", "test"]);
  assertNear(plan.predicted.ta, 50, 5);
  assert.equal(plan.assessment.swim, "no");
  assert.deepEqual(outline(planFor(crash, { additions: additionsOf(plan) })), ["test"]);
});

test("readings that contradict each other ask for a retest, while chlorine still goes in", () => {
  const plan = planFor({ fc: 1, ph: 8, ta: 20, cya: 90 });
  assert.deepEqual(outline(plan), ["liquid_chlorine", "test"]);
  assert.match(whyText(plan.steps[1]), /contradict/);
});

test("alkalinity that reads zero twice is raised, though the pH still can't be right", () => {
  const plan = planFor({ ta: 0 }, { tests: [tested({ ta: 0 }, daysAgo(0.1))] });
  assert.deepEqual(outline(plan), ["baking_soda", "baking_soda", "test"]);
});

test("a large amount of a bagged product is counted in bags", () => {
  const plan = planFor({ ch: 200 }, { pool: { volumeL: 250_000 }, products: [product("calcium_chloride")] });
  assert.deepEqual([plan.steps[0].amountText, plan.steps[0].dose.productText], ["2 bags", "Your 40 lb bag, 77%"]);
});

test("acid is held back for stabilizer, which is staged so that pH stays in range", () => {
  const plan = planFor({ ph: 8, cya: 0, fc: 2 });
  assert.deepEqual(outline(plan), ["muriatic_acid", "cya"]);
  assert.ok(totalOf(plan, "muriatic_acid") < totalOf(planFor({ ph: 8 }), "muriatic_acid") / 2);
  assert.ok(plan.predicted.ph >= 7.2 && plan.predicted.cya > 15 && plan.predicted.cya < 40);
  assert.deepEqual(
    plan.summary.retests.map(({ afterMin }) => afterMin),
    [240, 7 * 1440],
  );
});

test("when the owner skips the soda ash, the stabilizer that relied on it is held back too", () => {
  assert.deepEqual(outline(planFor({ ph: 7.2, cya: 0, fc: 2 })), ["soda_ash", "cya"]);
  assert.deepEqual(outline(planFor({ ph: 7.2, cya: 0, fc: 2 }, { declined: ["soda_ash"] })), []);
});

test("high TA is worn down by acid and air", () => {
  const plan = planFor({ ph: 7.7, ta: 180 });
  assert.deepEqual(plan.steps.map(({ title }) => title.split(",")[0]).slice(-2), ["Muriatic acid", "Aerate the water"]);
  assertNear(plan.predicted.ph, 7.27, 0.05);
});

test("low pH at high TA gets only enough soda ash to reach the range, and then air", () => {
  const plan = planFor({ ph: 6.8, ta: 200 });
  assertNear(plan.predicted.ph, 7.3, 0.1);
  assert.equal(plan.steps.at(-1).title, "Aerate the water");
});

test("calcium depends on the surface", () => {
  const calciumFor = (surface, ch) => planFor({ ch }, { pool: { surface } }).predicted.ch;
  assertNear(calciumFor("plaster", 220), 300, 8);
  assert.deepEqual([calciumFor("fiberglass", 220), calciumFor("vinyl", 50)], [220, 50]);
});

test("CYA 300 in vinyl gets no chlorine, but a third drained and a diluted retest", () => {
  const plan = makePlan(situation({ fc: 0, cya: 300 }, { pool: { surface: "vinyl" } }));
  assert.deepEqual(outline(plan), ["drain", "test"]);
  assert.ok(plan.steps[0].drainShare <= 1 / 3);
  assert.match(plan.steps[1].title, /diluted/);
  assert.equal(plan.assessment.swim, "no");
});

test("drain rounds add up to the target", () => {
  const rounds = planFor({ cya: 120 }, { pool: { surface: "fiberglass" } }).steps.filter(
    ({ drainShare }) => drainShare,
  );
  assertNear(
    rounds.reduce((cya, { drainShare }) => cya * (1 - drainShare), 120),
    40,
    1,
  );
});

test("a drain is suggested only past the limits", () => {
  assert.deepEqual(outline(planFor({ cya: 100, fc: 12, ch: 650 })), []);
  assert.deepEqual(outline(planFor({ ch: 700, fc: 1 })), ["liquid_chlorine", "drain", "test"]);
  assert.equal(stepFor(planFor({ cya: 101, fc: 0 }), "liquid_chlorine"), undefined);
});
