import assert from "node:assert/strict";
import { test } from "node:test";
import * as fc from "fast-check";
import { DAY_MS, PRODUCTS, PRODUCT_TYPES, READINGS, SANITIZERS } from "@/engine";
import { cellForm, cellOutcome, cellStart } from "@/services/calculators/cell";
import { dosableReadings, doseForm, doseOutcome, doseStart, productsFor } from "@/services/calculators/dose";
import { drainOutcome, drainStart, drainedReadings } from "@/services/calculators/drain";
import { effectsInWords } from "@/services/calculators/effects";
import { saturationOf, saturationStart } from "@/services/calculators/saturation";
import { choiceOf } from "@/services/entries/portionForm";
import { situationOf } from "@/services/logbook";
import { addPool, addTest, openLogbook } from "../support/logbook";

async function tested(readings = {}, { daysAgo = 0, units = "us", ...fields } = {}) {
  const { logbook, clock } = await openLogbook({ units });
  const pool = await addPool(logbook, fields);
  await addTest(logbook, pool, { fc: 1, ph: 8, ta: 80, ch: 300, cya: 40, tempC: 25, ...readings });
  clock.advance(daysAgo * DAY_MS);
  return situationOf(logbook, pool);
}

const dose = (situation, reading, typed = {}) =>
  doseOutcome(situation, reading, doseForm(reading).validateSync({ ...doseStart(situation, reading), ...typed }));

test("the dose starts from the pool's own level, target and jug", async () => {
  const { steps, caution } = dose(await tested(), "fc");
  assert.deepEqual([steps[0].amountText, steps[0].dose.exact.toFixed(2), caution], ["½ jug", "2.04", undefined]);
});

test("an old chlorine or pH reading is never filled in, but an old stabilizer reading is", async () => {
  const situation = await tested({}, { daysAgo: 200 });
  assert.deepEqual(
    ["fc", "ph", "ta", "cya"].map((reading) => doseStart(situation, reading).from),
    [null, null, null, 40],
  );
  assert.equal(dose(situation, "fc"), null);
});

test("pH goes down by acid and up by a base, and only to where people can swim", async () => {
  const situation = await tested();
  assert.equal(dose(situation, "ph").steps[0].dose.product, "muriatic_acid");
  assert.equal(dose(situation, "ph", { from: "7,0" }), null, "acid is never offered to raise it");
  assert.match(dose(await tested({ ph: 7 }), "ph").steps[0].dose.product, /soda_ash|borax/);
  assert.throws(() => dose(situation, "ph", { to: "6.2" }), { message: "A pH target must be 7.0–8.0" });
});

test("a stronger product takes less, and an unsafe target is called out", async () => {
  const { steps, caution } = dose(await tested(), "fc", { to: "16", productId: null, strength: "12.5" });
  assert.equal(steps[0].dose.exact.toFixed(2), "6.81");
  assert.equal(caution, "Your target is over the healthy 3.0–10.0 ppm. Nobody swims at that level.");
});

test("what no product or refill can do is said in words", async () => {
  const situation = await tested({ ch: 800 });
  assert.match(dose(situation, "ch").detail, /Drain and refill/);
  const drain = (typed) => drainOutcome(situation, "ch", { ...drainStart(situation, "ch"), ...typed });
  assert.equal(drain({}), null, "the tap water's calcium is asked for");
  assert.equal(drain({ tapWater: 350 }).detail, "Aim above 350 ppm.");
  assert.equal(drain({ to: 500, tapWater: 200 }).steps[0].amountText, "50% of the water");
});

test("a cell's rating gives the same setting in either unit", async () => {
  const situation = await tested({}, { sanitizer: "salt" });
  const setting = (cell) => cellOutcome(situation, cellForm.cast({ ...cellStart(situation), needPerDay: 2, cell }));
  assert.equal(setting({ amount: "1.4", unit: "lb a day" }).steps[0].amountText, "55% for 8 hours");
  assert.equal(setting({ amount: "26,5", unit: "g an hour" }).steps[0].amountText, "55% for 8 hours");
});

test("the saturation index is the same in Fahrenheit and Celsius", async () => {
  const [us, metric] = [saturationStart(await tested()), saturationStart(await tested({}, { units: "metric" }))];
  assert.deepEqual([us.tempC, metric.tempC], [77, 25]);
  assert.deepEqual(saturationOf(us, "us"), saturationOf(metric, "metric"));
  assert.equal(saturationOf({ ...us, ph: 6.8 }, "us").tendency, "etching");
  assert.equal(saturationOf({ ...us, ch: 0 }, "us"), null);
});

test("an amount's effects start from the known levels", async () => {
  const [chlorine] = effectsInWords(await tested(), { type: "liquid_chlorine", strengthPct: 10, amount: 1.893 });
  assert.deepEqual([chlorine.change, chlorine.result.text, chlorine.result.level], ["+3.3 ppm", "1.0 to 4.3", "ok"]);
});

test("no numbers that the forms accept give a crash or a broken figure", async () => {
  const situations = await Promise.all(
    SANITIZERS.flatMap((sanitizer) => [100, 500_000].map((volumeL) => tested({}, { sanitizer, volumeL }))),
  );
  const share = fc.nat(20).map((twentieths) => twentieths / 20);
  const pick = (choices, index) => choices[index % choices.length];
  const property = fc.property(fc.nat(7), fc.nat(), fc.nat(), share, share, (which, first, second, from, to) => {
    const situation = situations[which];
    const level = (reading, part) => READINGS[reading].min + part * (READINGS[reading].max - READINGS[reading].min);

    const dosed = pick(dosableReadings(situation.pool), first);
    const levels = { from: level(dosed, from), to: dosed === "ph" ? 7 + to : level(dosed, to), ta: second % 600 };
    const product = choiceOf(situation, pick(productsFor(dosed, levels), second));
    const drained = pick(drainedReadings(situation.pool), first);
    const type = pick(PRODUCT_TYPES, first);
    const answers = [
      doseOutcome(situation, dosed, { ...levels, ...product }),
      drainOutcome(situation, drained, { from: level(drained, from), to: level(drained, to), tapWater: 0 }),
      effectsInWords(situation, { type, strengthPct: PRODUCTS[type].typicalPct, amount: 0.001 + 25 * from }),
    ];
    assert.doesNotMatch(JSON.stringify(answers), /NaN|∞|Infinity|undefined/);
  });
  fc.assert(property, { seed: 4, numRuns: 300 });
});
