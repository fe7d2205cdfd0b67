import assert from "node:assert/strict";
import { test } from "node:test";
import * as fc from "fast-check";
import { DAY_MS } from "@/engine";
import { settle } from "@/records/conflict";

const NOW = new Date("2027-06-01T16:00:00Z");
const version = (msFromNow, text = "", deleted = false) => ({
  id: "note",
  updatedAt: new Date(NOW.getTime() + msFromNow).toISOString(),
  deleted,
  text,
});

test("the same version wins whatever order they arrive in, ties and repeats included", () => {
  const versions = fc.tuple(fc.integer({ min: -2, max: 0 }), fc.string(), fc.boolean()).map((v) => version(...v));
  const winnerOf = (arrivals) => arrivals.reduce((stored, pushed) => settle(pushed, stored, NOW), undefined);
  const property = fc.property(fc.array(versions, { minLength: 1 }), (arrivals) => {
    assert.deepEqual(winnerOf(arrivals.toReversed()), winnerOf([...arrivals, ...arrivals]));
    assert.ok(arrivals.every(({ updatedAt }) => updatedAt <= winnerOf(arrivals).updatedAt));
  });
  fc.assert(property, { seed: 1 });
});

test("a delete wins a tie, and loses to a later edit", () => {
  assert.equal(settle(version(0, "z"), version(0, "a", true), NOW).deleted, true);
  assert.equal(settle(version(1), version(0, "", true), NOW).deleted, false);
});

test("a time slightly ahead is kept, and one far ahead is capped but still follows the stored version", () => {
  assert.deepEqual(settle(version(30_000), undefined, NOW), version(30_000));
  assert.deepEqual(settle(version(DAY_MS), undefined, NOW), version(0));
  assert.deepEqual(settle(version(DAY_MS, "new"), version(30_000, "old"), NOW), version(30_001, "new"));
});
