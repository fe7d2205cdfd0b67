import assert from "node:assert/strict";
import { test } from "node:test";
import * as fc from "fast-check";
import { parseTypedNumber, typedNumber } from "@/records/typedNumber";

const PH = { min: 6, max: 9, rangeMessage: "pH must be 6.0–9.0" };
const VOLUME = { min: 100, max: 500_000, rangeMessage: "Out of range", coarse: true };
const AMOUNT = { min: 0, max: 10_000, rangeMessage: "Out of range" };

test("numbers as people type them read the same as clean ones", () => {
  const read = (rules, ...typed) => new Set(typed.map((text) => parseTypedNumber(text, rules).value));
  assert.deepEqual(read(PH, "7.8", "7,8", " 7.8 ", "7, 8", "7,800", "７．８"), new Set([7.8]));
  assert.deepEqual(
    read(VOLUME, "15,000", "15 000", "15\u202f000", "15.000", "15'000", "15,000.0", "15.000,0"),
    new Set([15_000]),
  );
  assert.deepEqual(read(AMOUNT, "0", "0,0", "-0"), new Set([0]));
  assert.deepEqual(read(AMOUNT, "", "  "), new Set([null]));
});

test("any number reads back from the way that these countries print it", () => {
  const locale = fc.constantFrom("en-US", "de-DE", "fr-FR", "de-CH");
  const reads = (tenths, where) => parseTypedNumber((tenths / 10).toLocaleString(where), VOLUME).value === tenths / 10;
  fc.assert(fc.property(fc.integer({ min: 1000, max: 5_000_000 }), locale, reads), { seed: 3 });
});

test("an ambiguous, unreadable or out-of-range entry is refused with its cause", () => {
  assert.match(parseTypedNumber("1,500", AMOUNT).problem, /comma .* decimals or thousands\. Type 1\.5 or 1500/);
  for (const typed of ["7.5.1", "seven", "7 5", "1e3", "7-8"])
    assert.match(parseTypedNumber(typed, PH).problem, /not a number/);
  for (const typed of ["12", "-7.5"]) assert.equal(parseTypedNumber(typed, PH).problem, "pH must be 6.0–9.0");
});

test("a form field yields the number or the refusal", () => {
  assert.equal(typedNumber(PH).validateSync("7,8"), 7.8);
  assert.equal(typedNumber(PH).validateSync(""), null);
  assert.throws(() => typedNumber(PH).validateSync("12"), { message: "pH must be 6.0–9.0" });
});
