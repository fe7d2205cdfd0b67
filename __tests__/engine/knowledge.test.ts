import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { assessWater, doubtsAbout, makePlan, waitBefore } from "@/engine";
import { assertNear } from "../support/near";
import { BALANCED, TUB, added, daysAgo, minutesAgo, outline, situation, tested, totalOf } from "../support/situations";

describe("what is known", () => {
  test("old chlorine and pH are never dosed from", () => {
    const plan = makePlan(situation(null, { tests: [tested({ ...BALANCED, fc: 0, ph: 8.2 }, daysAgo(1))] }));
    assert.deepEqual(
      plan.steps.map(({ readings }) => readings),
      [["fc", "ph"]],
    );
  });

  test("what was added since a test is not ordered again", () => {
    const history = {
      tests: [tested({ ta: 40, ch: 150, cya: 10 }, daysAgo(10))],
      additions: [
        added("baking_soda", 3.8, daysAgo(9)),
        added("calcium_chloride", 12, daysAgo(8)),
        added("cya", 1.7, daysAgo(8)),
      ],
    };
    assert.deepEqual(makePlan(situation({ fc: 5, ph: 7.5 }, history)).steps, []);
  });

  test("stabilizer that a test can't show yet is counted, and acid is held back for it", () => {
    const history = { tests: [tested({ cya: 10 }, daysAgo(0.3))], additions: [added("cya", 1.7, daysAgo(0.2))] };
    const plan = makePlan(situation({ ...BALANCED, cya: 10, ph: 8 }, history));
    assertNear(plan.predicted.cya, 40, 0.1);
    assert.ok(
      totalOf(plan, "muriatic_acid") < 0.6 * totalOf(makePlan(situation({ ...BALANCED, ph: 8 })), "muriatic_acid"),
    );
  });

  test("a drain dilutes the stabilizer, and leaves what tap water brings unknown", () => {
    const drained = { tests: [tested({ cya: 120, ch: 700 }, daysAgo(2))], drains: [{ at: daysAgo(1), share: 0.5 }] };
    const { readings } = assessWater(situation({ fc: 5 }, drained));
    assert.deepEqual([readings.cya.value, readings.ch], [60, undefined]);
  });

  test("a fresh fill has no stabilizer, so chlorine is dosed without a CYA test", () => {
    const refilled = { pool: { ...TUB, sanitizer: "liquid" }, drains: [{ at: daysAgo(0.1), share: 1 }] };
    assert.deepEqual(outline(makePlan(situation({ fc: 0 }, refilled))), ["liquid_chlorine"]);
  });

  test("the daily loss is learned from tests and what went in between them", () => {
    const history = {
      tests: [tested({ fc: 4 }, daysAgo(2))],
      additions: [added("liquid_chlorine", 2.839, daysAgo(1.9))],
    };
    const { outlook } = assessWater(situation({ ...BALANCED, fc: 6 }, history));
    assertNear(outlook.lossPerDay, 1.5, 0.01);
    assertNear(Date.parse(outlook.underMinimumAt), Date.parse(daysAgo(-2)), 60_000);
  });

  test("surprising readings are questioned before they are saved", () => {
    const before = situation(null, { tests: [tested({ salt: 3200 }, daysAgo(1))] });
    assert.match(doubtsAbout(before, { salt: 0 })[0].text, /should be near 3,200/);
    assert.match(doubtsAbout(before, { salt: 3 })[0].text, /3\.0 g\/L is 3,000 ppm/);
    assert.equal(doubtsAbout(before, { tempC: 82 })[0].title, "Did you mean 82 °F?");
    assert.deepEqual(doubtsAbout(before, { salt: 2900, tempC: 28 }), []);
  });
});

describe("status and swimming", () => {
  const ago = (days, readings = {}) => ({ tests: [tested({ ...BALANCED, ...readings }, daysAgo(days))] });
  const dosed = (minutes, litres = 1.9) => ({ additions: [added("liquid_chlorine", litres, minutesAgo(minutes))] });
  const cases = [
    ["no test", {}, "no_test", "test_first"],
    ["all in range", ago(0), "good", "yes"],
    ["chlorine exactly at its minimum", ago(0.1, { fc: 3 }), "good", "yes"],
    ["chlorine under its minimum", ago(0, { fc: 2.9 }), "act_now", "no"],
    ["chlorine over its ceiling", ago(0, { fc: 10.5 }), "act_now", "no"],
    ["pH 8.0", ago(0, { ph: 8 }), "attention", "yes"],
    ["pH 8.1", ago(0, { ph: 8.1 }), "act_now", "no"],
    ["water over 40 °C", ago(0, { tempC: 41 }), "act_now", "no"],
    ["high alkalinity", ago(0, { ta: 150 }), "attention", "yes"],
    ["no pH", ago(0, { ph: null }), "attention", "test_first"],
    ["a test four days old", ago(4, { fc: 10 }), "attention", "test_first"],
    ["chlorine forecast to be low by now", ago(2), "attention", "test_first"],
    ["low chlorine dosed but not retested", { ...ago(0.1, { fc: 1 }), ...dosed(60) }, "attention", "test_first"],
    ["low chlorine given a splash", { ...ago(0.1, { fc: 1 }), ...dosed(60, 0.1) }, "act_now", "no"],
    ["chlorine still mixing in", { ...ago(0.1), ...dosed(10) }, "attention", "no"],
    ["a shock logged after a good test", { ...ago(0.1), ...dosed(60, 8) }, "act_now", "no"],
    [
      "a jug too many of acid after a good test",
      { ...ago(0.1), additions: [added("muriatic_acid", 3.8, minutesAgo(60))] },
      "act_now",
      "no",
    ],
    [
      "the same acid two days after the test",
      { ...ago(2, { fc: 9 }), additions: [added("muriatic_acid", 3.8, minutesAgo(60))] },
      "attention",
      "test_first",
    ],
    ["a running rescue", { ...ago(0), rescueRunning: true }, "act_now", "no"],
    ["bromine 6", { pool: TUB, ...ago(0, { br: 6 }) }, "attention", "yes"],
    ["bromine 9", { pool: TUB, ...ago(0, { br: 9 }) }, "act_now", "no"],
    [
      "a tub shocked two days after its test",
      { pool: TUB, ...ago(2, { br: 4 }), ...dosed(60, 0.15) },
      "attention",
      "test_first",
    ],
  ];
  for (const [name, details, status, swim] of cases) {
    test(`${name}: ${status}, ${swim}`, () => {
      const assessment = assessWater(situation(null, details));
      assert.deepEqual([assessment.status, assessment.swim], [status, swim]);
    });
  }

  test("a wait runs on through a new test, and is longer before calcium", () => {
    const input = situation(BALANCED, { additions: [added("baking_soda", 2, minutesAgo(10))] });
    assert.equal(waitBefore(input, "liquid_chlorine").until, minutesAgo(-20));
    assert.equal(waitBefore(input, "calcium_chloride").until, minutesAgo(-230));
    assert.equal(waitBefore({ ...input, now: minutesAgo(-20) }, null), null);
  });
});
