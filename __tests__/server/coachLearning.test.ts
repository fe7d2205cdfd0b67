import assert from "node:assert/strict";
import { test } from "node:test";
import { fingerprintOf, readCorpus } from "@/scripts/coach/corpus";
import { parseExample } from "@/scripts/coach/examples";
import { fit } from "@/scripts/coach/fit";
import { sensesMarked } from "@/scripts/coach/numberLessons";
import { createLibrary } from "@/server/coach/knowledge/library";
import { parseNote } from "@/server/coach/knowledge/notes";
import { createClassifier } from "@/server/coach/learning/classifier";
import { learned, library, notesFor } from "../support/coachLibrary";

test("the coach has learned from the notes and examples as they are now", () => {
  assert.equal(learned.fingerprint, fingerprintOf(readCorpus()), "Run `npm run coach:learn`");
});

test("a new note is found by its own phrasings before the coach has learned it", () => {
  const note = parseNote("# Slides\n## How do I wax a pool slide?\n- my slide is not slippery\nUse a marine wax.");
  const withSlides = createLibrary([...library.sections, ...note], learned);
  assert.deepEqual(notesFor("The slides is not slippery!", withSlides), note);
});

const cluesOf = (text) => new Map(text.split(" ").map((word) => [`word:${word}`, 1]));
const REGIME = { size: 8, passes: 60, pace: 1, hidden: 0.2, sureness: 1, leastSeen: () => 2 };
const LESSONS = Object.entries({
  pump: ["my pump hums", "the pump leaks", "my motor hums", "the motor leaks", "pump motor zzz"],
  algae: ["my water is green", "the wall is slimy", "my wall is green", "the water is slimy"],
}).flatMap(([label, texts]) => texts.map((text) => ({ clues: cluesOf(text), label })));

test("what is learned carries over to new texts, and unknown words leave it unsure", () => {
  const classify = createClassifier(fit(LESSONS, REGIME));
  assert.ok(classify(cluesOf("hums and leaks")).get("pump") > 0.8);
  assert.ok(classify(cluesOf("slimy green")).get("algae") > 0.8);
  assert.equal(classify(cluesOf("zzz lasagna")).get("pump"), 0.5);
});

test("the same lessons give the same weights", () => {
  assert.deepEqual(fit(LESSONS, REGIME), fit(LESSONS, REGIME));
});

test("an example's marks go to their own numbers, and a faulty one is refused", () => {
  const senses = (line) =>
    sensesMarked(parseExample(line, "dose")).map(({ spot, reading, role }) => [spot.typed, reading, role]);
  assert.deepEqual(senses("party at 4, ph=[seven point nine: ph now], the [12.5: strength] stuff"), [
    ["4", undefined, "other"],
    ["7.9", "ph", "now"],
    ["12.5", undefined, "strength"],
  ]);
  for (const line of ["fc [2: chlorine now]", "fc [2: fc soon]", "fc [2: now]", "fc [low: fc now]"])
    assert.throws(() => senses(line), /faulty mark/, line);
});
