import assert from "node:assert/strict";
import { test } from "node:test";
import * as fc from "fast-check";
import * as engine from "@/engine";
import { NOW, additionsOf, daysAgo } from "../support/situations";

const { PRODUCT_TYPES, READINGS, READING_KEYS, isAcid, makePlan, whyText } = engine;

const one = (choices) => fc.constantFrom(...choices);
const number = (min, max) => fc.integer({ min: min * 100, max: max * 100 }).map((hundredths) => hundredths / 100);
const sometimes = (arbitrary) => fc.option(arbitrary, { freq: 4 });
// Mostly the lower part of what is allowed, where real water is.
const reading = ({ min, max }) => fc.oneof(number(min, max), number(min, min + (max - min) / (min > 0 ? 1 : 4)));
const time = fc.oneof(fc.constant(NOW), number(0, 2).map(daysAgo), number(0, 300).map(daysAgo));
const readings = Object.fromEntries(READING_KEYS.map((key) => [key, sometimes(reading(READINGS[key]))]));
const typed = { type: one(PRODUCT_TYPES), strengthPct: number(1, 100) };

const anySituation = fc.record({
  now: fc.constant(NOW),
  units: one(engine.UNIT_SYSTEMS),
  rescueRunning: fc.nat(5).map((roll) => roll === 0),
  pool: fc.record({
    kind: one(engine.POOL_KINDS),
    volumeL: fc.oneof(one([100, 500_000]), number(100, 3000), number(100, 500_000)),
    sanitizer: one(engine.SANITIZERS),
    surface: one(engine.SURFACES),
    equipment: fc.option(fc.record({ pumpHours: sometimes(number(1, 24)), cellGramsPerHour: number(1, 500) })),
    targets: fc.option(
      fc.record(
        { fc: number(1, 20), salt: number(500, 9000), saltMin: number(500, 9000), saltMax: number(500, 9000) },
        { requiredKeys: [] },
      ),
      { freq: 2 },
    ),
  }),
  products: fc.array(
    fc.record({ ...typed, containerSize: number(0.25, 50), containerUnit: one(engine.CONTAINER_UNITS) }),
  ),
  tests: fc.array(fc.record({ takenAt: time, ...readings }), { maxLength: 3 }),
  additions: fc.array(fc.record({ ...typed, at: time, amount: number(0, 5) }), { maxLength: 2 }),
  drains: fc.array(fc.record({ at: number(1, 300).map(daysAgo), share: one([0.05, 0.3, 1]) }), { maxLength: 1 }),
});

const runs = Number(process.env.PROPERTY_RUNS ?? 1500);
const cases = fc
  .sample(anySituation, { numRuns: runs, seed: 11, unbiased: true })
  .map((input) => [input, makePlan(input)]);

function always(name, check) {
  test(name, () => {
    for (const [input, plan] of cases) {
      try {
        check(plan, input);
      } catch (error) {
        throw new Error(`${error.message}\nfor ${JSON.stringify(input)}`);
      }
    }
  });
}

always("no number is missing or negative, and no step says zero", (plan) => {
  JSON.stringify(plan, (key, value) => {
    if (typeof value === "number") assert.ok(Number.isFinite(value) && value >= 0, `${key} is ${value}`);
    if (typeof value === "string") assert.doesNotMatch(value, /NaN|undefined|null|∞|Infinity/);
    return value;
  });
  for (const { dose, amountText } of plan.steps.filter((step) => step.dose)) {
    assert.ok(dose.amount > 0 && dose.exact > 0);
    assert.match(amountText, /^[\d,.]*[1-9¼½¾]/);
  }
});

always("a plan is short enough to follow", ({ steps }) => assert.ok(steps.length <= 25, `${steps.length} steps`));

always("amounts are within 10% of exact, but for quarter jugs, and acid errs low", ({ steps }) => {
  for (const { dose } of steps.filter((step) => step.dose)) {
    const slack = dose.product === "liquid_chlorine" && dose.measure.vessel === "jug" ? 0.34 : 0.1;
    assert.ok(Math.abs(dose.amount / dose.exact - 1) <= slack, `${dose.product}: ${dose.amount} for ${dose.exact}`);
    if (isAcid(dose.product)) assert.ok(dose.amount <= dose.exact * (1 + 1e-9));
  }
});

always("US liquids are never given by weight or in bare ounces", ({ steps }) => {
  for (const { dose, amountText } of steps.filter((step) => step.dose && engine.isLiquid(step.dose.product))) {
    assert.doesNotMatch(`${amountText} ${dose.exactText}`, /(?<!fl) oz\b|\b(lb|g|kg)\b/);
  }
});

always("pH comes first, then alkalinity, then the sanitizer, and tests come last", ({ steps }) => {
  const rankOf = ({ action, dose }) => {
    if (action === "test") return 3;
    if (["muriatic_acid", "dry_acid", "soda_ash", "borax"].includes(dose?.product)) return 0;
    return dose?.product === "baking_soda" ? 1 : 2;
  };
  const ranks = steps.map(rankOf);
  assert.deepEqual(ranks, [...ranks].sort());
});

always("every addition has its wait, and calcium is kept from soda and stabilizer", ({ steps }) => {
  const gaps = { baking_soda: 240, soda_ash: 240, cya: 60 };
  const startOf = (index) => steps.slice(0, index).reduce((minutes, step) => minutes + step.waitMin, 0);
  steps.forEach((step, index) => {
    if (step.action === "add") assert.ok(step.waitMin >= 30 && step.waitReason && step.safety && step.howTo.length > 0);
    if (step.dose?.product !== "calcium_chloride") return;
    steps.forEach((other, at) => assert.ok(Math.abs(startOf(at) - startOf(index)) >= (gaps[other.dose?.product] ?? 0)));
  });
});

always("no step holds more than 25 mL of 31% acid or 25 g of soda ash per 1,000 L", ({ steps }, { pool }) => {
  const asMuchAs = { muriatic_acid: 25 * 31 * 1.154, dry_acid: 25 * 31 * 1.154 * 3.293, soda_ash: 25 * 100 };
  for (const { dose } of steps.filter((step) => step.dose?.product in asMuchAs)) {
    const grams = (dose.amount * engine.activeGrams(dose.product, dose.strengthPct) * 1000) / pool.volumeL;
    assert.ok(grams <= (asMuchAs[dose.product] / 100) * (1 + 1e-9), `${grams} g of ${dose.product}`);
  }
});

always(
  "tubs get no chlorine tablets or stabilizer, and bromine is never tested or drained for CYA",
  ({ steps }, { pool }) => {
    for (const step of steps) {
      if (pool.kind === "hottub") assert.ok(!["trichlor_tab", "cya"].includes(step.dose?.product));
      if (pool.sanitizer === "bromine") assert.ok(!step.readings.includes("cya") && step.change?.reading !== "cya");
    }
  },
);

always("a pocket calculator gets each dose from its Why?", ({ steps }) => {
  const productOf = (figures) => figures.reduce((total, { value }) => total * parseFloat(value.replaceAll(",", "")), 1);
  for (const { dose, why } of steps.filter((step) => step.dose)) {
    const result = productOf(why.formula.above) / productOf(why.formula.below);
    assert.ok(Math.abs(result / dose.exact - 1) < 0.03, `${result} is not ${dose.exact}: ${whyText({ why })}`);
  }
});

always("once a plan is poured, planning again orders none of its products a second time", (plan, input) => {
  if (plan.predicted.ph < 7.25 || plan.predicted.ph > 7.75) return; // pH needed more than one plan may add.
  const poured = additionsOf(plan);
  const again = additionsOf(makePlan({ ...input, additions: [...input.additions, ...poured] }));
  assert.deepEqual(
    again.filter(({ type }) => poured.some((earlier) => earlier.type === type)),
    [],
  );
});
