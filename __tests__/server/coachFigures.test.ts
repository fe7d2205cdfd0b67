import assert from "node:assert/strict";
import { test } from "node:test";
import * as fc from "fast-check";
import { read } from "../support/coachLibrary";

function levelsIn(text) {
  const { readings, targets, shifts, doubt } = read(text).figures;
  return { readings, targets, shifts, doubt };
}
const levels = (given) => ({ readings: {}, targets: {}, shifts: {}, doubt: undefined, ...given });

const CLEAR = {
  "how much acid to go from 8.2 to 7.4": { readings: { ph: 8.2 }, targets: { ph: 7.4 } },
  "how much acid to bring 8.2 down to 7.5": { readings: { ph: 8.2 }, targets: { ph: 7.5 } },
  "how much chlorine to go to 8 from 2": { readings: { fc: 2 }, targets: { fc: 8 } },
  "how much to get chlorine from zero to ten": { readings: { fc: 0 }, targets: { fc: 10 } },
  "fc is 2. how much acid to reach 7.4": { readings: { fc: 2 }, targets: { ph: 7.4 } },
  "salt is 2.8k need 3.2k": { readings: { salt: 2800 }, targets: { salt: 3200 } },
  "ph is seven point nine, how much acid": { readings: { ph: 7.9 } },
  "chlorine dropped to 2 from 6, how much": { readings: { fc: 2 } },
  "fc is 2 now but last week fc was 6, how much": { readings: { fc: 2 } },
  "free chlorine 1 total chlorine 3, how much": { readings: { fc: 1, cc: 2 } },
  "how much chlorine, 7.9 ph 2 fc": { readings: { ph: 7.9, fc: 2 } },
  "how much chlorine for 60 cya": { readings: { cya: 60 } },
  "my cya is not 40, it's 60. how much chlorine": { readings: { cya: 60 } },
  "fc 2 cya 50, how much to get to 6": { readings: { fc: 2, cya: 50 }, targets: { fc: 6 } },
  "using dry acid, not liquid, how much to reach 7.4": { targets: { ph: 7.4 } },
  "pH is 7.9, how much acid to finish on 7.6": { readings: { ph: 7.9 }, targets: { ph: 7.6 } },
  "mid slam, measured 9, how much to get to 20": { readings: { fc: 9 }, targets: { fc: 20 } },
  "bicarb from 60 to 90?": { readings: { ta: 60 }, targets: { ta: 90 } },
  "the cell was on boost all week, fc 17": { readings: { fc: 17 } },
  "I want to swim, fc 18": { readings: { fc: 18 } },
  "does that make sense, fc 15": { readings: { fc: 15 } },
  "I'd like to land on 7.3, how much acid": { targets: { ph: 7.3 } },
  "how much salt raises this pool 400 ppm": { shifts: { salt: 400 } },
  "ph and chlorine are 7.9 and 2, what do I add": { readings: { ph: 7.9, fc: 2 } },
  "test came out 0.5, goal is 6.5. jugs?": { readings: { fc: 0.5 }, targets: { fc: 6.5 } },
  "2900 on the salt strip, manual says 3400. pounds?": { readings: { salt: 2900 }, targets: { salt: 3400 } },
  "fifteen more points of alkalinity takes what": { shifts: { ta: 15 } },
  "salt is twenty eight hundred, get it to three thousand two hundred": {
    readings: { salt: 2800 },
    targets: { salt: 3200 },
  },
  "calcium is one fifty, how much to reach two fifty": { readings: { ch: 150 }, targets: { ch: 250 } },
  "salt from 2,500 to 3,400, bags": { readings: { salt: 2500 }, targets: { salt: 3400 } },
  "just the two amounts for today please, acid and chlorine": {},
  "I only want to nudge ph down to 7.8, how much acid": { targets: { ph: 7.8 } },
  "just nudge the ph to 7.7, how much acid": { targets: { ph: 7.7 } },
  "take ta up 20": { shifts: { ta: 20 } },
  "I want my hardness 50 higher": { shifts: { ch: 50 } },
  "cya +10?": { shifts: { cya: 10 } },
  "raise fc by 2 and lower ph by .2": { shifts: { fc: 2, ph: -0.2 } },
  "bring hardness to 400, pounds?": { targets: { ch: 400 } },
  "reads 1.5 and I'd like 6.5": { readings: { fc: 1.5 }, targets: { fc: 6.5 } },
  "from 2 to 7.5": { readings: { fc: 2 }, targets: { fc: 7.5 } },
  "8 down to 7.6, cups?": { readings: { ph: 8 }, targets: { ph: 7.6 } },
  "the cell wants 3400, strip says 2600": { readings: { salt: 2600 }, targets: { salt: 3400 } },
  "how much bleach gets me +3": { shifts: { fc: 3 } },
  "I need 20 more alkalinity": { shifts: { ta: 20 } },
  "hardness up a hundred, how many lbs": { shifts: { ch: 100 } },
  "knock the ph down three tenths": { shifts: { ph: -0.3 } },
  "take cya to fifty five": { targets: { cya: 55 } },
  "get fc to four and a half": { targets: { fc: 4.5 } },
  "no salt yet, how much to reach 3000": { readings: { salt: 0 }, targets: { salt: 3000 } },
  "I have no chlorine left, how much bleach": {},
  "it's 95 out and 8 guests are coming by 4, how much chlorine": {},
};
for (const [text, expected] of Object.entries(CLEAR)) {
  test(`reads “${text}”`, () => assert.deepEqual(levelsIn(text), levels(expected)));
}

const UNCLEAR = [
  "chlorine/ph/alk 2/7.9/100 what now",
  "ph 7.8-8.0 how much acid",
  "strip says fc 3 but drops say fc 0.5, how much",
  "ta 60 cya 30, how much to get to 70",
  "how much to add 20 ppm",
  "fc 2-3 how much",
  "fc between 1 and 3 how much",
  "fc 3 to 5 on the strip",
  "ph is 7.2 to 7.4",
  "ph 7.8 or 8.2 how much acid",
  "ph 7 4",
  "salt 3.2",
  "how much to go from 8 to 7",
  "it reads 8, what do I add",
  "my pool is actually 20000, how much chlorine",
  "how much chlorine, 10% or 12.5%",
  "how much half strength acid",
  "how much chlorine for a 24 ft round pool",
];
for (const text of UNCLEAR) test(`asks back about “${text}”`, () => assert.match(levelsIn(text).doubt, /\?$/));

test("a reading, a target, a strength and a volume mean the same in any order and wording", () => {
  const parts = fc.tuple(
    fc.constantFrom("FC is 2", "chlorine reads 2 ppm", "I have 2 ppm chlorine", "fc=2"),
    fc.constantFrom("I want FC at 7", "get chlorine up to 7", "target FC 7", "how much chlorine to reach 7"),
    fc.constantFrom("my bleach is 6%", "using 6 percent bleach"),
    fc.constantFrom("12,000 gallon pool", "it holds 12k gal"),
    fc.constantFrom("CYA 50", "CYA is at 50"),
  );
  const questions = parts.chain((all) => fc.shuffledSubarray(all, { minLength: all.length }));
  const texts = fc.sample(questions, { seed: 3, numRuns: 500 }).map((clauses) => clauses.join(", "));
  const answered = texts.filter((text) => !levelsIn(text).doubt);
  for (const text of answered) {
    const { strengths, volumeL } = read(text).figures;
    assert.deepEqual(levelsIn(text), levels({ readings: { fc: 2, cya: 50 }, targets: { fc: 7 } }), text);
    assert.deepEqual([strengths, Math.round(volumeL)], [[{ pct: 6, of: "liquid_chlorine" }], 45425], text);
  }
  assert.ok(answered.length >= 495, `${answered.length} of 500 were read without asking back`);
});
