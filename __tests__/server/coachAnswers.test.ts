import assert from "node:assert/strict";
import { test } from "node:test";
import * as fc from "fast-check";
import { OWN_QUESTIONS, scoreQuestions } from "@/bench/coach";
import { createScriptedWeather } from "@/dev/server/weather";
import { noWeather } from "@/server/weather/weather";
import { BALANCED, daysAgo, ownersOnOneServer } from "../support/coach";
import { anEntry } from "../support/wireRecords";

const newOwner = ownersOnOneServer({ weather: { ...createScriptedWeather(), ...noWeather } });

test("answers every question in its own set, and declines those that are off topic", async () => {
  const results = await scoreQuestions(OWN_QUESTIONS);
  assert.deepEqual(
    results.filter(({ outcome }) => outcome !== "right"),
    [],
  );
});

test("offers the nearest topics when it is unsure", async () => {
  const { kind, suggestions, doses } = await (await newOwner()).ask("What pH does my aquarium need?");
  assert.deepEqual([kind, doses], ["unsure", []]);
  assert.match(suggestions.join(), /pH/);
});

test("good readings are a yes to swimming, unless the question names a danger that no test shows", async () => {
  const owner = await newOwner(BALANCED);
  assert.match((await owner.ask("Can the kids swim today?")).text, /^Yes/);
  for (const danger of [
    "there's thunder",
    "it's green",
    "the drain cover is off",
    "a glass broke in it",
    "the baby pooped",
  ]) {
    assert.doesNotMatch((await owner.ask(`Can we swim? ${danger}`)).text, /Yes|Good to swim/, danger);
  }
});

test("says so when it has no weather, and answers the rest", async () => {
  const owner = await newOwner();
  assert.match((await owner.ask("Will it rain tomorrow?")).text, /^I have no weather/);
  assert.match((await owner.ask("Why did my chlorine drop?")).text, /1\.0 ppm a day.*from 6\.0 ppm/);
});

test("tells what was added and done, and when", async () => {
  const owner = await newOwner();
  const jug = { kind: "chemical", productType: "liquid_chlorine", strengthPct: 10, amount: 3.785 };
  const entries = [2, 5, 20].map((days) => ({ ...jug, at: daysAgo(days) }));
  const backwash = { kind: "chore", text: "Backwashed the filter", at: daysAgo(9) };
  await owner.push({ logEntries: [...entries, backwash].map((entry) => anEntry(owner.pool, entry)) });

  assert.match(
    (await owner.ask("How much chlorine did I add this week?")).text,
    /2 jugs of liquid chlorine.*2 days ago/,
  );
  assert.match((await owner.ask("When did I last add acid?")).text, /logged no/);
  assert.match((await owner.ask("When did I last backwash?")).text, /9 days ago/);
});

const EARLIER_TESTS = {
  "what was my pH the test before this one": /^Tested 3 days ago: pH 7\.7/,
  "what did the first test say": /^Tested 6 days ago: chlorine 6\.0 ppm, pH 7\.5/,
  "chlorine at the full test?": /^Tested 6 days ago: chlorine 6\.0 ppm\./,
  "numbers from Saturday": /^Tested 3 days ago: chlorine 4\.0 ppm and pH 7\.7/,
  "chlorine four days ago?": /nearest\.\nTested 3 days ago: chlorine 4\.0/,
  "compare six days ago with today": /^Tested 6 days ago.*To compare:\nTested today: chlorine 1\.0 ppm and pH 8\.0/s,
  "what didn't I test today": /left out alkalinity, stabilizer and calcium/,
  "what was the pH 3 days ago": /^Tested 3 days ago: pH 7\.7\. That was in range/,
  "dump my log": /^Tested today.*\nTested 3 days ago.*\nTested 6 days ago/,
};
for (const [question, answer] of Object.entries(EARLIER_TESTS)) {
  test(`finds the tests that “${question}” means`, async () => {
    assert.match((await (await newOwner()).ask(question)).text, answer);
  });
}

test("advises on the filter that the owner has", async () => {
  for (const [filter, advice] of Object.entries({ sand: /stir the sand/, cartridge: /pleats/, de: /DE powder/ })) {
    const owner = await newOwner({ pool: { equipment: { filter } } });
    assert.match((await owner.ask("How do I clean my filter?")).text.split("\n")[0], advice);
  }
});

test("any jumble of words and numbers gets a whole answer", async () => {
  const pieces =
    `how much|why|what would|to|by|from|of|and|a|half|is|my|drain|FC|pH|TA|cya|salt|temp|bromine|cc|acid|dichlor|
    tablets|shock|hot tub|jug|lb|gal|%|0|0,5|7.8|1/0|3,200|99999999999|1.2.3|½|constructor|<b>|🏊|swim|trend`.split(
      "|",
    );
  const owners = [
    await newOwner(),
    await newOwner({ tests: [], products: [], pool: { kind: "hottub", sanitizer: "bromine" } }),
  ];
  const jumbles = fc.array(fc.constantFrom(...pieces), { minLength: 1, maxLength: 9 });
  const isWhole = fc.asyncProperty(jumbles, fc.constantFrom(0, 1), async (words, nth) => {
    const { text, doses } = await owners[nth].ask(words.join(" "));
    assert.doesNotMatch(text, /^$|NaN|undefined|null|Infinity|∞|\[object/);
    assert.ok(doses.every(({ amount }) => amount > 0));
  });
  await fc.assert(isWhole, { seed: 11, numRuns: 200 });
});

test("a typed level that is unsafe, impossible or unclear is never a yes to swimming", async () => {
  const owner = await newOwner(BALANCED);
  for (const typed of [
    "I took the chlorine up to 18",
    "pH is 12",
    "fc is 0.5 or maybe fc is 5",
    "chlorine reads zero",
    "I want to get chlorine to 6",
  ])
    assert.doesNotMatch((await owner.ask(`${typed}. Can we swim?`)).text, /Yes|Good to swim/, typed);
});

test("tells how far and how fast readings have moved", async () => {
  const answers = {
    "compare six days ago with today": /chlorine is down 5\.0 ppm and pH is up 0\.5/,
    "how fast is my pH rising per day?": /about 0\.1 a day.*faster than the 0\.07.*8\.3 within 3 days/,
    "what's my pH?": /8\.0 today.*\nBefore that, pH was 7\.7 \(3 days ago\) and 7\.5/,
  };
  for (const [question, answer] of Object.entries(answers))
    assert.match((await (await newOwner()).ask(question)).text, answer);
});

test("works out a volume from typed sizes, and none from sizes that make no pool", async () => {
  const { ask } = await newOwner();
  const volumeOf = async (sizes) =>
    /holds about (.*?)\./.exec((await ask(`how do I work out the volume of my pool? ${sizes}`)).text)?.[1];
  assert.equal(await volumeOf("24 ft round, 48 inches deep"), "13,536 gal");
  assert.equal(await volumeOf("16 by 32, 3 ft one end and 7 the other"), "19,150 gal");
  assert.equal(await volumeOf("8 x 4 m, 1,5 m deep, in litres"), "48,000 L");
  assert.equal(await volumeOf("4 ft deep and 24 ft round"), undefined);
});

test("the chlorine levels that follow a note go by a typed stabilizer", async () => {
  const { text } = await (await newOwner()).ask("if my stabilizer were 60 what chlorine level would kill algae");
  assert.match(text, /target 6\.9.*shock level is 24/);
});
