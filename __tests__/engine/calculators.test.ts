import assert from "node:assert/strict";
import { test } from "node:test";
import * as engine from "@/engine";
import { assertNear } from "../support/near";
import { BALANCED, TUB, product, situation } from "../support/situations";

const pool = situation(BALANCED);

test("volume by shape, and described back as a size", () => {
  assertNear(engine.poolVolume({ shape: "rectangle", lengthM: 8, widthM: 4, shallowM: 1, deepM: 2 }), 48_000, 0.01);
  assertNear(engine.poolVolume({ shape: "round", lengthM: 4, shallowM: 1 }), 12_566, 1);
  assertNear(engine.poolVolume({ shape: "oval", lengthM: 8, widthM: 4, shallowM: 1 }), 28_566, 1);
  assert.match(engine.describeVolume(10_000 * engine.LITRES_PER.gal, "pool", "us"), /round pool about 21 ft across/);
});

test("a dose to a level equals the plan's for the same water", () => {
  const low = situation({ ...BALANCED, fc: 1, ph: 8 });
  const [acid, chlorine] = engine.makePlan(low).steps;
  assert.deepEqual(engine.doseToLevel(low, { reading: "fc", from: 1, to: 4.6 })[0].dose, chlorine.dose);
  assert.equal(engine.doseToLevel(low, { reading: "ph", from: 8, to: 7.5 })[0].dose.amount, acid.dose.amount);
});

test("a level that the product cannot reach gets no dose", () => {
  assert.deepEqual(engine.doseToLevel(pool, { reading: "fc", from: 8, to: 4 }), []);
  assert.deepEqual(engine.doseToLevel(pool, { reading: "fc", from: 1, to: 4, product: "salt" }), []);
  assert.deepEqual(engine.doseToLevel(pool, { reading: "ph", from: 7.2, to: 7.6, product: "muriatic_acid" }), []);
});

test("2 lb of dichlor adds chlorine and stabilizer, and lowers pH", () => {
  const { effects } = engine.effectsOfAdding(pool, { type: "dichlor", strengthPct: 56, amount: 0.907 });
  const change = Object.fromEntries(effects.map((effect) => [effect.reading, effect.change]));
  assertNear(change.fc, 8.95, 0.02);
  assertNear(change.cya, 8.14, 0.02);
  assertNear(change.ph, -0.28, 0.04);
});

test("CYA 150 to 50 takes three rounds in vinyl", () => {
  const rounds = engine.drainToLevel(situation(null, { pool: { surface: "vinyl" } }), {
    reading: "cya",
    from: 150,
    to: 50,
  });
  assert.deepEqual(
    rounds.map(({ drainShare }) => drainShare),
    [0.31, 0.31, 0.31],
  );
  assert.deepEqual(engine.drainToLevel(pool, { reading: "ch", from: 700, to: 300, tapWater: 350 }), []);
});

test("a cell of 1.4 lb a day makes 2.75 ppm at 50% for 12 hours", () => {
  assert.equal(
    engine.cellSetting(pool, { gramsPerHour: 26.46, pumpHours: 12, needPerDay: 2.75 })[0].amountText,
    "50% for 12 hours",
  );
});

test("the dose after a soak grows with people and time, up to a cap", () => {
  const litres = (people) =>
    engine.afterSoakDose(situation({ br: 4 }, { pool: TUB }), { people, minutes: 30 })[0].dose.exact;
  assertNear(litres(2), 0.09, 1e-6);
  assertNear(litres(8), 0.15, 1e-6);
});

test("the saturation index has no value for water that cannot exist", () => {
  assert.equal(engine.saturationIndex({ ph: 8.3, ta: 150, ch: 400 }).tendency, "scaling");
  assert.equal(engine.saturationIndex({ ph: 8, ta: 20, ch: 300, cya: 100 }), null);
});

test("a logged amount is described as it was poured", () => {
  const describe = (type, amount, shelf) =>
    engine.describePortion({ type, strengthPct: 10, amount }, shelf, "us").amountText;
  assert.equal(describe("liquid_chlorine", 1.893, [product("liquid_chlorine")]), "½ jug");
  assert.equal(describe("liquid_chlorine", 1.893, []), "8 cups");
  assert.equal(describe("trichlor_tab", 0.681, []), "3 tablets");
});
