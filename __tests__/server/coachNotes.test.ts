import assert from "node:assert/strict";
import { test } from "node:test";
import { rangesFor } from "@/engine";
import { firstAidFor } from "@/server/coach/answer";
import { parseNote } from "@/server/coach/knowledge/notes";
import { library, notesFor } from "../support/coachLibrary";
import { aPool } from "../support/wireRecords";

const { sections } = library;
const whoseAnswer = (pattern) => sections.filter(({ answer }) => pattern.test(answer)).map(({ question }) => question);

test("no note holds a dose of its own", () => {
  assert.deepEqual(
    whoseAnswer(/[\d¼½¾] ?(lb|pound|oz|ounce|fl|gal|gallon|cup|jug|bag|tsp|tbsp|mL|L|kg|g|gram|tablet)s?\b/),
    [],
  );
});

test("no answer opens with a bare yes or no, since a question may be put either way round", () => {
  assert.deepEqual(whoseAnswer(/^(Yes|No|Usually not)\b/), []);
});

test("the notes give the engine's ranges", () => {
  const ranges = rangesFor(aPool());
  const topics = {
    ph: "pH basics",
    ta: "Total alkalinity",
    ch: "Calcium hardness",
    cya: "Stabilizer basics",
    br: "Bromine basics",
    salt: "Salt level and adding salt",
  };
  for (const [reading, topic] of Object.entries(topics)) {
    const span = [ranges[reading].min, ranges[reading].max].map((limit) => limit.toLocaleString("en-US")).join("–");
    assert.match(sections.find((section) => section.topic === topic).answer, new RegExp(span));
  }
});

test("each heading, which the coach offers as a suggestion, leads to its own answer", () => {
  assert.deepEqual(
    sections.filter((section) => notesFor(section.question)[0] !== section),
    [],
  );
});

test("a question that only sounds like an emergency gets no first aid", () => {
  const everyday = sections.filter(({ answer }) => !answer.includes("\n")).flatMap(({ phrasings }) => phrasings);
  const lookalikes = [
    "the sun ate my chlorine",
    "I have acid on hand",
    "a squirrel drowned in the pool",
    "I got a bag of shock",
  ];
  assert.deepEqual(
    [...everyday, ...lookalikes].filter((text) => firstAidFor(text, library)),
    [],
  );
});

test("typos are mended, and real words are left alone", () => {
  assert.equal(
    library.spell("Clorine alkalinty fliter sandfilter stock").join(" "),
    "chlorine alkalinity filter sand filter stock",
  );
});

test("British spellings read as American ones", () => {
  assert.equal(
    library.spell("stabiliser sanitisers winterising raise advise").join(" "),
    "stabilizer sanitizers winterizing raise advise",
  );
});

test("a faulty note is refused with its cause", () => {
  assert.throws(() => parseNote("# Foam\nReadings: soap\n## Why?\nSoap."), /“Readings: soap” must be one of/);
  assert.throws(() => parseNote("# Foam\n## Why?\n- suds"), /“Why\?” has no answer/);
});

test("a note saved with a byte-order mark, Windows line endings and no-break spaces reads the same", () => {
  const note = "# Foam\nReadings: ph\n## Why?\nKeywords: suds\n- bubble bath\nSoap\nand lotion.\n";
  assert.deepEqual(parseNote(`\uFEFF${note.replaceAll("\n", "\r\n").replaceAll(" ", "\u00A0")}`), parseNote(note));
});
