import assert from "node:assert/strict";
import { test } from "node:test";
import { ENGINE_VERSION, LITRES_PER, makePlan, whyText } from "@/engine";
import { assertNear } from "../support/near";
import {
  BALANCED,
  added,
  adviceOf,
  daysAgo,
  outline,
  product,
  situation,
  stepFor,
  tested,
} from "../support/situations";

const chlorineStep = (readings, details) => stepFor(makePlan(situation(readings, details)), "liquid_chlorine");

test("FC 1 at CYA 40 takes half a jug, and Why? shows the owner's numbers", () => {
  const plan = makePlan(situation({ fc: 1, cya: 40 }, { pool: { volumeL: Math.round(15_000 * LITRES_PER.gal) } }));
  const [step] = plan.steps;
  assert.deepEqual(outline(plan), ["liquid_chlorine"]);
  assert.deepEqual([step.amountText, step.dose.exactText, step.change.to], ["½ jug", "2.04 L · 69 fl oz", 4.6]);
  assert.match(whyText(step), /3\.6 ppm .* × 56,780 L .* ÷ \[10 .* × 10,000 .*\] = 2\.04 L/);
  assertNear(plan.predicted.fc, 4.33, 0.01);
  assert.equal(plan.summary.engineVersion, ENGINE_VERSION);
  assert.deepEqual(
    plan.summary.retests.map(({ afterMin }) => afterMin),
    [240],
  );
});

test("water in range gets nothing to add", () => {
  for (const ph of [7.2, 7.5, 7.8]) assert.deepEqual(makePlan(situation({ ...BALANCED, ph })).steps, []);
});

test("pH on the edge of its range is left alone when only chlorine goes in", () => {
  for (const ph of [7.2, 7.8])
    assert.deepEqual(outline(makePlan(situation({ ...BALANCED, fc: 0, ph }))), ["liquid_chlorine"]);
});

test("zero is a reading, and replaces yesterday's 5", () => {
  const step = chlorineStep({ fc: 0 }, { tests: [tested(BALANCED, daysAgo(1))] });
  assert.equal(step.amountText, "¾ jug");
  assertNear(step.dose.exact, 2.61, 0.005);
});

test("10,000 UK gallons take 1.64 L", () => {
  assertNear(
    chlorineStep({ fc: 1, cya: 40 }, { pool: { volumeL: 10_000 * LITRES_PER.ukGal } }).dose.exact,
    1.64,
    0.005,
  );
});

test("under a quarter jug, chlorine is measured in cups or millilitres", () => {
  const small = { pool: { volumeL: 13_000 } };
  assert.equal(chlorineStep({ fc: 1, cya: 40 }, small).amountText, "2 cups");
  assert.equal(chlorineStep({ fc: 1, cya: 40 }, { ...small, units: "metric" }).amountText, "450 mL");
});

test("rounding leaves chlorine neither under its minimum nor over its ceiling", () => {
  for (let volumeL = 5000; volumeL < 200_000; volumeL += 1700) {
    assert.ok(makePlan(situation({ fc: 0, cya: 5 }, { pool: { volumeL } })).predicted.fc >= 1 - 1e-9);
    assert.ok(makePlan(situation({ fc: 0, cya: 100 }, { pool: { volumeL } })).predicted.fc <= 14.5);
  }
});

test("the owner's own target is used, but never under the minimum", () => {
  assert.equal(chlorineStep({ fc: 1, cya: 40 }, { pool: { targets: { fc: 7 } } }).change.to, 7);
  assert.equal(chlorineStep({ fc: 1, cya: 40 }, { pool: { targets: { fc: 2 } } }).change.to, 3);
});

test("with no CYA known, the step says to test it first and nobody swims", () => {
  const plan = makePlan(situation({ fc: 1, ph: 7.5 }));
  assert.deepEqual(
    plan.steps.map(({ title }) => title),
    ["Test CYA first"],
  );
  assert.notEqual(plan.assessment.swim, "yes");
});

test("a CYA from 200 days ago is used, with its age, and a new test is asked for", () => {
  const plan = makePlan(situation({ fc: 1 }, { tests: [tested({ cya: 55 }, daysAgo(200))] }));
  assert.deepEqual(outline(plan), ["liquid_chlorine", "test"]);
  assert.equal(plan.steps[0].change.to, 6.325);
  assert.match(whyText(plan.steps[0]), /200 days old/);
  assert.deepEqual(plan.steps[1].readings, ["cya"]);
});

test("a learned loss of 2.5 ppm a day warns that chlorine runs low by tomorrow", () => {
  const history = { pool: { volumeL: 38_500 * LITRES_PER.gal }, tests: [tested({ fc: 7.5 }, daysAgo(1))] };
  assert.match(
    adviceOf(makePlan(situation({ fc: 5, cya: 50 }, history))),
    /2\.5 ppm a day.*under the minimum by tomorrow/,
  );
});

test("cal-hypo is passed over in hard water, and dichlor where CYA is high", () => {
  const choice = (readings, ...types) =>
    makePlan(situation({ ...BALANCED, fc: 1, ...readings }, { products: types.map((type) => product(type)) })).steps.at(
      -1,
    ).dose;
  assert.equal(choice({}, "cal_hypo", "dichlor").product, "cal_hypo");
  assert.equal(choice({ ch: 500 }, "cal_hypo", "dichlor").product, "dichlor");
  const bought = choice({ ch: 500, cya: 70 }, "cal_hypo", "dichlor");
  assert.deepEqual([bought.product, bought.mustBuy], ["liquid_chlorine", true]);
});

test("a 530 L tub gets half a teaspoon of dichlor", () => {
  for (const units of ["us", "metric"]) {
    const tub = { units, pool: { kind: "hottub", volumeL: 530 }, products: [product("dichlor")] };
    const [step] = makePlan(situation({ fc: 0, cya: 0 }, tub)).steps;
    assert.deepEqual([step.amountText, step.dose.exactText], ["½ tsp", "2.8 g"]);
  }
});

test("high chlorine is left to fall, and the pH read with it gets no acid", () => {
  const plan = makePlan(situation({ ...BALANCED, fc: 16, ph: 8.2 }));
  assert.deepEqual(
    plan.steps.map(({ title }) => title),
    ["Let chlorine fall"],
  );
  assert.match(adviceOf(plan), /No acid for now/);
});

test("combined chlorine gets a step, which knows that shock can fake it", () => {
  const [step] = makePlan(situation({ ...BALANCED, cc: 1.5 }, { additions: [added("mps", 0.5, daysAgo(1))] })).steps;
  assert.equal(step.title, "Clear the combined chlorine");
  assert.match(whyText(step), /shock reads as CC/);
});
