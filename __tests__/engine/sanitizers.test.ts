import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { makePlan, whyText } from "@/engine";
import { assertNear } from "../support/near";
import {
  BALANCED,
  TUB,
  added,
  adviceOf,
  daysAgo,
  outline,
  product,
  situation,
  stepFor,
  tested,
} from "../support/situations";

describe("tablets", () => {
  const products = [product("liquid_chlorine"), product("trichlor_tab", { strengthPct: 99 })];
  const planFor = (readings, { pool, ...details } = {}) =>
    makePlan(
      situation(
        { ...BALANCED, ta: 100, ...readings },
        { products, pool: { sanitizer: "tablet", ...pool }, ...details },
      ),
    );

  test("are a feed for so many days, while a fast product covers what is low now", () => {
    const plan = planFor({ fc: 1 });
    const [, feed] = plan.steps;
    assert.deepEqual(outline(plan), ["liquid_chlorine", "trichlor_tab"]);
    assert.deepEqual([feed.action, feed.amountText, feed.dose.exactText], ["feed", "4 tablets", "for 7 days"]);
    assert.match(whyText(feed), /adds 8\.7 ppm of stabilizer.*takes 10 ppm of alkalinity/);
    assert.equal(plan.predicted.cya, 40);
    assert.deepEqual(
      plan.summary.retests.map(({ afterMin }) => afterMin),
      [240, 7 * 1440],
    );
  });

  test("labelled 99% trichlor are dosed as 90% available chlorine", () => {
    assert.equal(stepFor(planFor({}), "trichlor_tab").dose.strengthPct, 90);
  });

  test("name the days on which CYA will pass its range and its limit", () => {
    assert.match(adviceOf(planFor({})), /pass 60.*June 18.*limit of 100.*July 21/);
  });

  test("are not ordered while the last ones are working, nor when they would take CYA past 100", () => {
    assert.deepEqual(outline(planFor({}, { additions: [added("trichlor_tab", 0.908, daysAgo(2))] })), []);
    assert.deepEqual(outline(planFor({}, { additions: [added("trichlor_tab", 0.908, daysAgo(7))] })), ["trichlor_tab"]);
    assert.match(adviceOf(planFor({ cya: 95, fc: 11 })), /Stop using tablets/);
  });

  test("are small ones in a small pool, and none in a tub", () => {
    assert.match(stepFor(planFor({}, { pool: { volumeL: 4000 } }), "trichlor_tab").dose.productText, /To buy: 14 g/);
    assert.deepEqual(outline(planFor({ fc: 0 }, { pool: { kind: "hottub", volumeL: 1500 } })), ["liquid_chlorine"]);
  });
});

describe("salt", () => {
  const planFor = (readings, { pool, ...details } = {}) =>
    makePlan(
      situation(
        { ...BALANCED, fc: 8, cya: 70, salt: 3200, ...readings },
        { pool: { sanitizer: "salt", ...pool }, ...details },
      ),
    );

  test("comes in bags, to the cell's level, with the cell off and a retest next day", () => {
    const plan = planFor({ salt: 2400 });
    assert.equal(plan.steps[0].amountText, "2½ bags");
    assertNear(plan.steps[0].dose.exact, 45.4, 0.1);
    assert.match(plan.steps[0].safety, /cell off/);
    assert.equal(plan.summary.retests[1].afterMin, 1440);
    assert.equal(planFor({ salt: 3000 }, { pool: { targets: { salt: 4000 } } }).steps[0].change.to, 4000);
  });

  test("gets a liquid boost only under the minimum, or when the water is too cold for the cell", () => {
    assert.deepEqual(outline(planFor({ fc: 3 })), ["liquid_chlorine", "task"]);
    assert.deepEqual(outline(planFor({ fc: 4 })), ["task"]);
    assert.deepEqual(outline(planFor({ fc: 4, tempC: 10 })), ["liquid_chlorine"]);
  });

  test("sets the cell from its rating, and lengthens the pump's day when 100% falls short", () => {
    const setting = (cellGramsPerHour) =>
      planFor({ fc: 4 }, { pool: { equipment: { cellGramsPerHour, pumpHours: 12 } } }).steps[0].amountText;
    assert.deepEqual([setting(26.5), setting(13.2)], ["55% for 12 hours", "100% for 13 hours"]);
  });

  test("that vanished overnight, or was typed in g/L, is retested and not ordered; a second test settles it", () => {
    const yesterday = tested({ salt: 3200 }, daysAgo(1));
    assert.deepEqual(outline(planFor({ salt: 0 }, { tests: [yesterday] })), ["test"]);
    assert.deepEqual(outline(planFor({ salt: 3 })), ["test"]);
    assert.deepEqual(outline(planFor({ salt: 0 }, { tests: [yesterday, tested({ salt: 0 }, daysAgo(0.1))] })), [
      "salt",
    ]);
  });

  test("over the cell's limit is drained", () => assert.deepEqual(outline(planFor({ salt: 5000 })), ["drain", "test"]));
});

describe("bromine", () => {
  const planFor = (readings, details) =>
    makePlan(situation({ ph: 7.5, ta: 80, ch: 150, ...readings }, { units: "metric", pool: TUB, ...details }));
  const bank = { additions: [added("sodium_bromide", 0.055, daysAgo(20))] };

  test("at 0 with a bank takes 27 mL of chlorine, and then the floater", () => {
    const plan = planFor({ br: 0 }, bank);
    assert.deepEqual(outline(plan), ["liquid_chlorine", "bromine_tab"]);
    assert.equal(plan.steps[0].amountText, "27 mL");
    assertNear(plan.predicted.br, 4, 0.1);
  });

  test("freshly filled gets its bank first, whatever the old water held", () => {
    const plan = planFor({ br: 0 }, { ...bank, drains: [{ at: daysAgo(0.1), share: 1 }] });
    assert.deepEqual(outline(plan).slice(0, 2), ["sodium_bromide", "liquid_chlorine"]);
    assertNear(plan.steps[0].dose.exact, 0.056, 0.002);
  });

  test("uses the owner's non-chlorine shock", () => {
    assertNear(stepFor(planFor({ br: 1 }, { products: [product("mps")] }), "mps").dose.exact, 0.00996, 0.0001);
  });

  test("takes no notice of CYA", () => assert.deepEqual(outline(planFor({ br: 4, cya: 130 })), []));

  test("says what to add after a soak, and when to change the water", () => {
    assert.match(adviceOf(planFor({ br: 4 })), /two people, add 45 mL of liquid chlorine/);
    assert.match(
      adviceOf(planFor({ br: 4 }, { drains: [{ at: daysAgo(100), share: 1 }] })),
      /Time to change the water/,
    );
  });
});
