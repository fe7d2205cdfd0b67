import assert from "node:assert/strict";
import { describe, test } from "node:test";
import * as fc from "fast-check";
import { PRODUCT_TYPES, UNIT_SYSTEMS } from "@/engine";
import { productSchema } from "@/records/schemas";
import { findCountries } from "@/services/pools/countries";
import { changesOf, describeTypedVolume, poolDraftOf, formValuesOf } from "@/services/pools/drafts";
import { poolForm } from "@/services/pools/poolForm";
import { CELL_PRESETS, containerUnits } from "@/services/pools/presets";
import { typedProductOf, productForm, productDraftOf, typicalProduct } from "@/services/pools/productForm";
import { volumeOfShape } from "@/services/pools/shapeForm";

const filled = (answers = {}) => ({
  ...formValuesOf({ name: "Backyard", surface: "plaster", volumeL: 56_780 }, "us"),
  ...answers,
});

function refusals(answers) {
  try {
    poolForm.validateSync(filled(answers), { abortEarly: false });
    return [];
  } catch (error) {
    return error.errors;
  }
}

function stored(answers) {
  assert.deepEqual(refusals(answers), []);
  return poolDraftOf(filled(answers));
}

const volume = (amount, unit) => ({ volume: { amount, unit } });
const shelf = (type, fields = {}) => ({ products: [{ ...typicalProduct(type, "us"), ...fields }] });
const percent = (amount) => ({ amount, unit: "%" });

describe("volume", () => {
  test("reads the same however the thousands are typed", () => {
    for (const typed of ["15000", "15,000", "15 000", "15.000", " 15,000 "]) {
      assert.equal(stored(volume(typed, "US gal")).volumeL, 56_781);
    }
  });

  test("tells UK gallons from US gallons and litres", () => {
    assert.equal(stored(volume("10,000", "UK gal")).volumeL, 45_461);
    assert.equal(stored(volume("56,780", "L")).volumeL, 56_780);
  });

  test("is refused outside its limits, which are given in the chosen unit", () => {
    assert.deepEqual(refusals(volume("99", "L")), ["Volume must be 100–500,000 L"]);
    assert.deepEqual(refusals(volume("132,087", "US gal")), ["Volume must be 27–132,086 US gal"]);
    assert.match(refusals(volume("", "L"))[0], /^Enter the volume/);
    assert.match(refusals(volume("big", "L"))[0], /not a number/);
  });

  test("comes back as the gallons that were typed", () => {
    const comesBack = (gallons) => formValuesOf(stored(volume(`${gallons}`, "US gal")), "us").volume.amount === gallons;
    fc.assert(fc.property(fc.integer({ min: 27, max: 132_086 }), comesBack), { seed: 1 });
  });

  test("is described back, so that 10,000 gal does not pass for a 12 ft pool", () => {
    assert.match(describeTypedVolume({ amount: "10,000", unit: "US gal" }, "pool"), /round pool about 21 ft across/);
    assert.equal(describeTypedVolume({ amount: "1", unit: "US gal" }, "pool"), null);
  });

  test("comes from a shape once it has the measurements that the shape needs", () => {
    const sloped = { shape: "rectangle", unit: "m", length: "10", width: "5", shallow: "1,2", deep: "1.8" };
    assert.equal(volumeOfShape(sloped), 75_000);
    assert.equal(volumeOfShape({ ...sloped, width: "" }), null);
    assert.equal(volumeOfShape({ ...sloped, deep: "180" }), null);
    const round = { shape: "round", unit: "ft", length: "12", width: "left over", shallow: "4" };
    assert.equal(Math.round(volumeOfShape(round)), 12_810);
  });
});

describe("products", () => {
  test("each type's usual product is valid, and is unchanged by reopening its form", () => {
    for (const type of PRODUCT_TYPES) {
      for (const units of UNIT_SYSTEMS) {
        const [product] = stored({ products: [typicalProduct(type, units)] }).products;
        for (const shownIn of UNIT_SYSTEMS) assert.deepEqual(productDraftOf(typedProductOf(product, shownIn)), product);
      }
    }
  });

  test("a 121 fl oz jug of laundry bleach is stored for dosing, and reopens as its label reads", () => {
    const bleach = { variant: true, strength: percent("8,25"), container: { amount: "121", unit: "fl oz" } };
    const [product] = stored(shelf("liquid_chlorine", bleach)).products;
    assert.deepEqual([product.strengthPct, product.containerSize, product.containerUnit], [8.64, 0.94531, "gal"]);
    const { variant, strength } = typedProductOf(product, "us");
    assert.deepEqual([variant, strength.amount], [true, 8.25]);
  });

  test("8 oz tablets of 99% trichlor are stored as 227 g at 90%", () => {
    const [product] = stored(shelf("trichlor_tab", { strength: percent("99") })).products;
    assert.deepEqual([product.strengthPct, product.tabletGrams], [90, 227]);
  });

  test("a strength that no such product has is refused", () => {
    assert.deepEqual(refusals(shelf("liquid_chlorine", { strength: percent("100") })), ["Strength must be 2–20%"]);
    assert.deepEqual(refusals(shelf("muriatic_acid", { strength: percent("") })), ["Enter the percent on the label"]);
  });

  test("whatever the form accepts can be stored", () => {
    const storable = productSchema.omit(["id", "poolId", "updatedAt"]);
    const amount = fc.oneof(
      fc.integer({ min: 0, max: 300 }).map((hundredths) => hundredths / 100),
      fc.nat(101),
    );
    const entries = fc.constantFrom(...PRODUCT_TYPES).chain((type) =>
      fc
        .record({
          variant: fc.boolean(),
          strength: amount.map(percent),
          container: fc.record({ amount, unit: fc.constantFrom(...containerUnits(type)) }),
        })
        .map((fields) => ({ ...typicalProduct(type, "us"), ...fields })),
    );
    const holds = (entry) => !productForm.isValidSync(entry) || storable.isValidSync(productDraftOf(entry));
    fc.assert(fc.property(entries, holds), { seed: 1, numRuns: 500 });
  });
});

describe("the rest of the form", () => {
  const withCell = (sanitizer, cell) => ({ sanitizer, equipment: { ...filled().equipment, cell } });

  test("a salt cell is stored in grams an hour, and reopens as its model in any units", () => {
    const ic40 = CELL_PRESETS.find(({ name }) => name.endsWith("IC40"));
    const pool = stored(withCell("salt", ic40));
    assert.equal(pool.equipment.cellGramsPerHour, 26.46);
    assert.deepEqual(formValuesOf(pool, "metric").equipment.cell, { amount: ic40.amount, unit: ic40.unit });
  });

  test("a mistyped cell no longer blocks the form once another sanitizer hides it", () => {
    const mistyped = { amount: "lots", unit: "lb a day" };
    assert.equal(refusals(withCell("salt", mistyped)).length, 1);
    assert.equal(stored(withCell("liquid", mistyped)).equipment, null);
  });

  test("salt targets must agree with each other", () => {
    const targets = (saltMin, salt, saltMax) => ({ targets: { fc: "", saltMin, salt, saltMax } });
    assert.deepEqual(refusals(targets("3,500", "", "3000")), ["The highest must be above the lowest"]);
    assert.match(refusals(targets("3000", "4000", "3500"))[0], /between the lowest and the highest/);
    assert.equal(stored(targets("3,000", "3,200", "")).targets.salt, 3200);
    assert.equal(stored(targets("", "", "")).targets, null);
  });

  test("a postcode needs its country, and no place needs neither", () => {
    assert.deepEqual(refusals({ postcode: "2000", country: null }), ["Choose the country"]);
    const { postcode, country } = stored({ postcode: "  ", country: "US" });
    assert.deepEqual([postcode, country], [null, null]);
  });

  test("a country is found by any name that people call it", () => {
    for (const [typed, code] of Object.entries({ " u.k. ": "GB", usa: "US", espana: "ES", zealand: "NZ" })) {
      assert.ok(
        findCountries(typed).some(({ iso2 }) => iso2 === code),
        typed,
      );
    }
  });

  test("saving one part leaves the others as they are stored", () => {
    assert.deepEqual(changesOf(filled({ name: " Lap pool " }), "basics"), {
      name: "Lap pool",
      kind: "pool",
      surface: "plaster",
    });
  });
});
