import assert from "node:assert/strict";
import { test } from "node:test";
import * as fc from "fast-check";
import { SANITIZERS, makePlan } from "@/engine";
import { NOW, daysAgo, ownersOnOneServer } from "../support/coach";
import { anEntry, minutesAfter } from "../support/wireRecords";

const newOwner = ownersOnOneServer();
const askOnce = async (question, changes = {}) => (await newOwner(changes)).ask(question);
const poured = ({ doses }) => doses.map(({ product, detail }) => [product, Number(detail.dose.exact.toFixed(2))]);
const added = (owner, productType, strengthPct, amount, at) =>
  owner.push({ logEntries: [anEntry(owner.pool, { kind: "chemical", at, productType, strengthPct, amount })] });

test("every amount equals the plan's for the same water", async () => {
  const whole = (min, max) => fc.integer({ min, max });
  const waters = fc.record({
    ...{ fc: whole(0, 12), br: whole(0, 9), ph: whole(68, 84).map((tenths) => tenths / 10) },
    ...{ ta: whole(40, 200), ch: whole(100, 500), cya: whole(0, 120), salt: whole(2000, 4000) },
  });
  const agrees = fc.asyncProperty(waters, fc.constantFrom(...SANITIZERS), async (water, sanitizer) => {
    const { pool, records, ask } = await newOwner({ pool: { sanitizer }, tests: [{ takenAt: NOW, ...water }] });
    const { steps } = makePlan({
      ...records,
      now: NOW,
      units: "us",
      pool,
      additions: [],
      drains: [],
      rescueRunning: false,
    });
    const planned = steps.flatMap(({ dose, amountText }) => (dose ? [[dose.product, dose.amount, amountText]] : []));
    const told = async (question) =>
      (await ask(question)).doses.map((dose) => [dose.product, dose.amount, dose.amountText]);

    assert.deepEqual(await told("What should I add?"), planned);
    const acid = planned.filter(([product]) => product === "muriatic_acid");
    if (acid.length > 0) assert.deepEqual(await told("how much acid?"), acid);
  });
  await fc.assert(agrees, { seed: 5, numRuns: 40 });
});

const CHLORINE_LITRES = {
  "hw much clorine do i ned": 2.04,
  "get FC to 10": 5.11,
  "I'd like my chlorine at 6": 2.84,
  "raise fc by 2": 1.14,
  "FC is 2,5 now. How much chlorine?": 1.19,
  "it fell from 6 to 2 so how much chlorine": 1.48,
  "how much chlorine for a CYA of 60?": 3.35,
  "how much 12,5% chlorine": 1.64,
  "how much chlorine for 10,000 UK gallons": 1.64,
  "how much chlorine for 20 000 litres": 0.72,
  "how much chlorine for 20.000 L": 0.72,
  "how much chlorine in a 30k gal pool": 4.09,
  "how much 6% bleach instead of my 10%": 3.31,
  "I bought the 12.5 stuff, how much chlorine?": 1.64,
  "how much chlorine for 40 m3": 1.44,
  "label says 1 gal per 10,000 gallons, how much chlorine for mine": 2.04,
};
for (const [question, litres] of Object.entries(CHLORINE_LITRES)) {
  test(`“${question}” is ${litres} L of chlorine`, async () => {
    assert.deepEqual(poured(await askOnce(question)), [["liquid_chlorine", litres]]);
  });
}

const NO_DOSE = {
  "what would 2 lb of dichlor do?": /chlorine \(FC\) by 8\.9 ppm.*stabilizer \(CYA\) by 8\.1 ppm/,
  "what will one and a half jugs of chlorine do": /by 10 ppm/,
  "what will two 8 oz tabs do": /454 g.*by 7\.2 ppm/,
  "calcium 800, tap water is 200, want 500. how much do I drain": /50% of the water/,
  "calcium 800, tap water is 400, want 300. how much do I drain": /^No drain can reach that/,
  "if I lose 2 ppm a day how many litres will I go through in a week": /1\.14 L.*7\.95 L/,
  "what will 1 1/8 gal of bleach do": /by 7\.5 ppm/,
  "what will 1½ gal of bleach do": /by 10 ppm/,
  "would a gallon of acid be too much?": /leave pH too low/,
  "what would three 40 lb bags of salt do": /120 lb.*by 959 ppm/,
  "what would a jug of bleach and a quart of acid do": /by 6\.7 ppm.*\n.*lower pH by 0\.7.*\n.*Never add them together/,
  "how much chlorine for 5 ppm": /^Do you mean up to.*\n.*2\.27 L.*\n.*2\.84 L/,
  "I already put in a quart of chlorine, how much more?": /before or after your last test/,
  "chlorine is 2 or 3, how much?": /^You gave both 2 and 3/,
  "pH is 7.2, how much acid to reach 7.6?": /^Use no acid/,
  "pH is 7.8 to 8, how much acid?": /^Which end/,
  "how much liquid stabilizer?": /Follow its label/,
  "raise CYA to 30": /^Add none/,
  "how much acid to lower TA by 20": /in rounds.*2\.2\d L.*Never add that at once/,
  "how much baking soda?": /^Add none/,
  "pH is 12, how much acid?": /pH must be 6\.0–9\.0/,
  "how much 50% bleach": /at most 20%/,
  "how much salt to reach 3,200": /need a fresh salt reading/,
  "how much chlorine for my hot tub?": /This thread is for your pool/,
  "how much algaecide should I add?": /Follow its label/,
  "CYA is 150, how much chlorine?": /Drain and refill/,
  "FC is 20 and pH 8.2, how much acid to get to 7.4?": /^Add none/,
};
for (const [question, answer] of Object.entries(NO_DOSE)) {
  test(`“${question}” is answered without a dose`, async () => {
    const { text, doses } = await askOnce(question);
    assert.match(text, answer);
    assert.deepEqual(doses, []);
  });
}

test("a typed strength or jug size goes to its own product", async () => {
  assert.deepEqual(poured(await askOnce("I have 12.5% chlorine and 20% acid, what do I add?")), [
    ["muriatic_acid", 1.01],
    ["liquid_chlorine", 1.64],
  ]);
  assert.deepEqual(poured(await askOnce("out of bleach, have cal hypo 68%. How much?")), [["cal_hypo", 0.3]]);
  assert.deepEqual(poured(await askOnce("how much pure calcium chloride to reach 350")), [["calcium_chloride", 3.15]]);
  assert.match((await askOnce("my jugs are 2 gallons, how much chlorine?")).text, /¼ jug/);
});

test("says what it took an unnamed level or a bleach label to mean", async () => {
  assert.match((await askOnce("take it from 2 to 5")).text, /1\.7\d? L.*\nI took you to mean chlorine/);
  assert.match((await askOnce("how much 8.25% bleach for +5")).text, /3\.29 L.*\n.*laundry bleach.*8\.64%/);
});

test("a number in a dose question is used, named or asked about, and never dropped", async () => {
  const leads = "gets me|for|with|about|at|to|by|plus|after|it dropped by|guests|gauge says|was|times|like".split("|");
  const questions = fc.tuple(
    fc.constantFrom("how much chlorine", "how much bleach do I need", "what should I add", "how much acid"),
    fc.constantFrom(...leads),
    fc.constantFrom("11", "eleven"),
    fc.constantFrom("", "ppm", "days", "dogs", "today", "yesterday", "more", "degrees"),
  );
  const isKept = fc.asyncProperty(questions, async (parts) => {
    const { text, doses } = await askOnce(parts.join(" "));
    if (doses.length > 0) assert.match(text, /\b11\b|from 1\.0 to 12\.0/);
  });
  await fc.assert(isKept, { seed: 7, numRuns: 80 });
});

test("a reply that only asks back is unsure", async () => {
  for (const question of ["chlorine is 2 or 3, how much?", "pH is 12, how much acid?", "how much salt to reach 3200"])
    assert.equal((await askOnce(question)).kind, "unsure", question);
});

test("numbers in a complaint, or on something else, order nothing", async () => {
  for (const story of [
    "whenever I take the pH to 7.3 it bounces back",
    "the gauge is at 5, how do I get it to 15",
    "pump runs at 2400, I want it at 3000",
    "I want 3 ideas for dinner",
    "I shocked to 16",
    "managed to get ta to 100",
    "I lowered ph to 7.2",
    "ph down 0.3 since monday",
    "turned the feeder up to 5",
  ])
    assert.deepEqual((await askOnce(story)).doses, [], story);
});

test("an amendment changes one figure and keeps the rest", async () => {
  const owner = await newOwner();
  const litres = async (question) => poured(await owner.ask(question)).map(([, amount]) => amount);
  assert.deepEqual(await litres("get FC from 2 to 8"), [3.41]);
  assert.deepEqual(await litres("same but with 6%"), [5.52]);
  assert.deepEqual(await litres("what about to 5?"), [2.76]);
  assert.deepEqual(await litres("and for 30,000 gallons"), [5.52]);
  assert.deepEqual(await litres("how much acid?"), [0.61]);
  assert.deepEqual(await litres("same with 20%"), [1.01]);
});

test("an old or missing reading is never dosed from", async () => {
  for (const tests of [[], [{ takenAt: daysAgo(3), fc: 1, cya: 40 }], [{ takenAt: NOW, fc: 1 }]]) {
    const { text, doses } = await askOnce("How much chlorine?", { tests });
    assert.match(text, /Test /);
    assert.deepEqual(doses, []);
  }
});

test("a running wait comes first, in the owner's own time, and nothing is ordered twice", async () => {
  const owner = await newOwner({ login: { timeZone: "America/Phoenix" } });
  await added(owner, "muriatic_acid", 31.45, 0.59, minutesAfter(NOW, -5));
  assert.match((await owner.ask("How much chlorine?")).text, /^Your acid is still mixing in\. Wait until 9:25 AM/);
  assert.deepEqual((await owner.ask("How much acid?")).doses, []);
});

test("a bromine tub is dosed for bromine, in the owner's units", async () => {
  const pool = { kind: "hottub", volumeL: 1500, sanitizer: "bromine" };
  const owner = await newOwner({ pool, tests: [{ takenAt: NOW, br: 0, ph: 7.5, ta: 80 }] });
  await added(owner, "sodium_bromide", 99, 0.056, daysAgo(10));
  assert.match((await owner.ask("How much chlorine?")).text, /27 mL.*raise bromine from 0\.0 to 4\.0/);
});

test("follow-ups keep the subject, and typed readings until something is logged", async () => {
  const owner = await newOwner();
  await owner.ask("What's my CYA?");
  assert.match((await owner.ask("how do I lower it?")).text, /partial drain/);
  await owner.ask("Has my pH been rising?");
  assert.match((await owner.ask("why?")).text, /carbon dioxide/);
  assert.deepEqual(poured(await owner.ask("how much?")), [["muriatic_acid", 0.61]]);
  assert.deepEqual(poured(await owner.ask("and chlorine?")), [["liquid_chlorine", 2.04]]);
  assert.match((await owner.ask("Why?")).text, /3\.6 ppm.*56,780 L/);

  await owner.ask("Can we swim with FC at 0?");
  assert.deepEqual(poured(await owner.ask("How much should I add?")), [["liquid_chlorine", 2.61]]);
  await owner.post("/dev/clock", { now: minutesAfter(NOW, 10) });
  await added(owner, "liquid_chlorine", 10, 2.84, minutesAfter(NOW, 9));
  assert.deepEqual(poured(await owner.ask("how much?")), []);
});

test("“how much?” after a note on something that has no dose orders nothing else", async () => {
  const owner = await newOwner();
  await owner.ask("Do I need algaecide?");
  assert.match((await owner.ask("how much?")).text, /Follow its label/);
  await owner.ask("Do I need to shock every week?");
  assert.doesNotMatch((await owner.ask("What should I add?")).text, /16\.0/);
});

test("a dose is also given in the measure that is asked for", async () => {
  assert.match((await askOnce("how many cups of chlorine today?")).text, /2\.04 L.*8\.6 cups/);
  assert.match((await askOnce("chlorine dose in quarts")).text, /2\.2 quarts/);
});

test("a what-if says what the plan calls for, unless it has been poured", async () => {
  assert.match((await askOnce("is a whole jug of chlorine too much?")).text, /by 6\.7 ppm.*\n.*calls for ½ jug/);
  assert.doesNotMatch((await askOnce("I just poured a jug of chlorine, what did that do?")).text, /calls for/);
});

test("a product that moves pH the other way is never swapped for its opposite", async () => {
  const { text, doses } = await askOnce("how much soda ash to get pH to 7.4?");
  assert.deepEqual([text.split(":")[0], doses], ["Use no soda ash", []]);
});

test("more numbers than the limit are refused", async () => {
  assert.match((await askOnce(`${"fc 2, ".repeat(21)}how much chlorine?`)).text, /at most 20 numbers/);
});

test("a child's age is never a reading", async () => {
  assert.doesNotMatch((await askOnce("my son is 7 how much chlorine")).text, /7\.0/);
});

test("a fresh fill gets the plan's bromide bank", async () => {
  assert.match(
    (await askOnce("how much sodium bromide for a fresh 400 gallon hot tub")).text,
    /sodium bromide \(5\d g/,
  );
});

test("a drain is given as a volume too", async () => {
  assert.match(
    (await askOnce("cya is 60, how much water do I drain to get to 40?")).text,
    /33% of the water \(about 4,950 gal\)/,
  );
});
