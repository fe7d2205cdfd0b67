import assert from "node:assert/strict";
import { test } from "node:test";
import { positionOf } from "@/server/coach/language/patterns";
import { notesFor } from "../support/coachLibrary";

const topicsFor = (text) => notesFor(text).map(({ topic }) => topic);

test("small talk around a question doesn't hide its topic", () => {
  const story = "we had my in-laws over for a lovely anniversary brunch and while tidying up afterward I noticed";
  assert.equal(topicsFor(`${story} the pump is screeching`)[0], "Pump noises and faults");
  assert.equal(topicsFor(`${story} the liner has wrinkles`)[0], "Vinyl and fiberglass care");
});

test("a likeness or an idiom from another field is not off topic, and the thing itself is", () => {
  assert.equal(topicsFor("the returns blow bubbles like a fish tank")[0], "Air leaks");
  assert.equal(topicsFor("filter pressure is through the roof")[0], "Filter pressure");
  assert.deepEqual(topicsFor("my fish tank filter blows bubbles"), []);
  assert.deepEqual(topicsFor("the roof is leaking"), []);
});

test("a pattern finds the first word at which one of its phrases starts", () => {
  const words = "my dogs ate 2 of the big tablets".split(" ");
  const cases = {
    "cat, ate|chewed #": 2,
    "{pet} ate": 1,
    "^ my": 0,
    "^ dogs": -1,
    "big tablets $": 6,
    "the big $": -1,
    "# .. tablets": 3,
    "ate .. tablets": -1,
    "ate ... tablets $|today": 2,
    dog: -1,
  };
  for (const [phrases, position] of Object.entries(cases)) assert.equal(positionOf(words, phrases), position, phrases);
  assert.throws(() => positionOf(words, "{pets}"), /no group named {pets}/);
});
