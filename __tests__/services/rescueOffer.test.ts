import assert from "node:assert/strict";
import { describe, it } from "node:test";
import { situationOf } from "@/services/logbook";
import { describeRescueTarget } from "@/services/photos/wording";
import { addPool, addTest, openLogbook } from "../support/logbook";

describe("the rescue that a green photo offers", () => {
  for (const [sanitizer, cya, title] of [
    ["liquid", 40, "Raise chlorine to 16 ppm"],
    ["liquid", 0, "Raise chlorine to 10 ppm"],
    ["salt", null, "Test CYA first"],
    ["tablet", 150, "Replace some water first"],
    ["bromine", null, "Raise bromine to 22 ppm"],
  ]) {
    it(`says “${title}” to a ${sanitizer} pool with CYA ${cya ?? "unknown"}`, async () => {
      const { logbook } = await openLogbook();
      const pool = await addPool(logbook, { sanitizer });
      await addTest(logbook, pool, { ph: 7.5, cya });
      assert.equal(describeRescueTarget(await situationOf(logbook, pool)).title, title);
    });
  }
});
