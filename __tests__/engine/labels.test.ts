import assert from "node:assert/strict";
import { test } from "node:test";
import { LABEL_VARIANTS, PRODUCTS, PRODUCT_TYPES, strengthFromLabel, strongestLabel } from "@/engine";

test("laundry bleach, labelled by weight, doses a little stronger than its label", () => {
  const dosed = [6, 8.25].map((pct) => strengthFromLabel("liquid_chlorine", pct, LABEL_VARIANTS.liquid_chlorine));
  assert.deepEqual(dosed, [6.17, 8.64]);
  assert.equal(strengthFromLabel("liquid_chlorine", 12.5), 12.5);
});

test("a label's purity becomes its active ingredient", () => {
  assert.equal(strengthFromLabel("trichlor_tab", 99), 90);
  assert.equal(strengthFromLabel("dichlor", 99), 55.4);
  assert.equal(strengthFromLabel("calcium_chloride", 100, LABEL_VARIANTS.calcium_chloride), 75.5);
});

test("a converted strength reads back as the label had it", () => {
  for (const { toDosing, toLabel, maxPct } of Object.values(LABEL_VARIANTS)) {
    for (let tenths = 10; tenths <= maxPct * 10; tenths++) assert.equal(toLabel(toDosing(tenths / 10)), tenths / 10);
  }
});

test("the strongest label that is accepted is never stronger than the product is made", () => {
  for (const type of PRODUCT_TYPES) {
    for (const variant of [undefined, LABEL_VARIANTS[type]]) {
      assert.ok(strengthFromLabel(type, strongestLabel(type, variant), variant) <= PRODUCTS[type].maxPct, type);
    }
  }
});
