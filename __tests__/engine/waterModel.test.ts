import assert from "node:assert/strict";
import { test } from "node:test";
import { LASTING_SOURCES, PRODUCTS, PRODUCT_TYPES } from "@/engine";
import { phOf, saturationOf, waterFrom } from "@/engine/water/equilibrium";
import { addMixed, addSettled, riseFrom } from "@/engine/water/water";
import { cases } from "../fixtures/phreeqc.json";
import { assertNear } from "../support/near";

test("mixed water matches PHREEQC: pH within 0.02, CSI within 0.03, the rest within 0.1%", () => {
  assert.equal(cases.length, 60);
  for (const [index, { water, volumeL, additions, expected }] of cases.entries()) {
    const start = { ...waterFrom(water), bromide: water.bromide ?? 0 };
    const mixed = additions.reduce((sum, addition) => addMixed(sum, addition, volumeL), start);
    assertNear(phOf(mixed), expected.ph, 0.02, `pH of case ${index}`);
    assertNear(saturationOf(mixed), expected.csi, 0.03, `CSI of case ${index}`);
    for (const reading of ["ta", "fc", "cya", "ch", "br"]) {
      assertNear(mixed[reading], expected[reading], expected[reading] * 0.001, `${reading} of case ${index}`);
    }
  }
});

test("once used up, liquid chlorine leaves pH where it was, and tablets and dichlor leave it lower", () => {
  const water = waterFrom({ ph: 7.5, ta: 80, cya: 40, tempC: 27 });
  const shiftFrom = (type, strengthPct) => phOf(addSettled(water, [{ type, strengthPct, amount: 0.01 }], 1000)) - 7.5;
  assertNear(shiftFrom("liquid_chlorine", 10), 0, 0.005);
  assertNear(shiftFrom("trichlor_tab", 90), -0.39, 0.03);
  assertNear(shiftFrom("dichlor", 56), -0.2, 0.02);
});

test("the products loaded from far back are all those that move a slow reading for good", () => {
  for (const reading of Object.keys(LASTING_SOURCES)) {
    const moves = (type) =>
      Math.abs(riseFrom({ type, strengthPct: PRODUCTS[type].typicalPct, amount: 1 }, reading, 1e6)) > 1e-3;
    assert.deepEqual([...LASTING_SOURCES[reading]].sort(), PRODUCT_TYPES.filter(moves).sort());
  }
});
