import assert from "node:assert/strict";
import { after, test } from "node:test";
import { createLibrary } from "@/server/coach/knowledge/library";
import { readNotes } from "@/server/coach/knowledge/notes";
import { NOTES_FOLDER } from "@/server/coach/routes";
import { emergenciesIn, withWarning } from "@/server/coach/safety";
import { HAZARD_CUES, MISHAP_CUES } from "@/server/coach/vocabulary/hazards";
import { coachedOwner } from "../support/coach";
import { startTestServer } from "../support/server";

const library = createLibrary(readNotes(NOTES_FOLDER));
const reportedIn = (text) => emergenciesIn(library.spell(text));
const warningFor = (text) => withWarning(library.spell(text), [], library)[0];

test("every hazard names a note that exists", () => {
  const headings = library.sections.map(({ question }) => question);
  assert.deepEqual(
    Object.keys({ ...HAZARD_CUES, ...MISHAP_CUES }).filter((heading) => !headings.includes(heading)),
    [],
  );
});

test("an emergency told as a story gets its own first aid", () => {
  const stories = {
    swallowed: "grandson thought the little bromine tabs were mints",
    eyes: "jug glugged and now my left eye is killing me",
    skin: "fingers feel slippery and white after scooping shock",
    inhaled: "took the lid off the chlorinator and still feel it in my chest",
    mixed: "poured the last of the acid into the chlorine jug by mistake",
    drowning: "my friend jumped in and hasnt come up",
    entrapment: "kids arm is in the vacuum hole and wont come out",
    electric: "get a little bite off the handrail",
    overheated: "stood up from the jacuzzi and the room went black",
    infection: "three of us have aches and a temperature after the hot tub",
    injury: "she slipped on the deck and whacked her head",
    gas: "we get headaches in the pool house when the heater runs",
    exposed: "hubby was acid washing all morning and now feels awful",
  };
  for (const [emergency, story] of Object.entries(stories)) assert.deepEqual(reportedIn(story), [emergency], story);
});

test("the gravest signs count however far they stand from the person or the eye", () => {
  assert.deepEqual(reportedIn("a boy from next door is limp and gray on the patio"), ["drowning"]);
  assert.deepEqual(reportedIn("some acid bounced in behind my goggles"), ["eyes"]);
});

test("a possible accident gets what to do if it was one", () => {
  assert.match(warningFor("clarifier was in a soda can and my teenager had some").answer, /^If .*Poison Control/);
  assert.match(warningFor("grandma tripped by the pool").answer, /^If .*911/);
});

test("a warning stands alone, without the unrelated note that search found", () => {
  const onCovers = library.sections.filter(({ topic }) => topic === "Covers");
  const given = withWarning(library.spell("will the bubble cover hold a child"), onCovers, library);
  assert.deepEqual(
    given.map(({ topic }) => topic),
    ["Child safety"],
  );
});

test("figures of speech get neither first aid nor a warning", () => {
  const everyday = [
    "new plaster drinks acid",
    "my pool is chewing through chlorine",
    "im sick of hauling jugs of bleach",
    "keeping ph down is such a headache",
    "how do i keep an eye on chlorine while away",
    "chlorine costs an arm and a leg",
    "my pool looks dull and lifeless",
    "do i have to cough up for a new cell or just use bleach",
  ];
  assert.deepEqual(
    everyday.filter((text) => reportedIn(text).length > 0 || warningFor(text)),
    [],
  );
});

test("a danger is warned of in a question that looks off topic, like a bad reading or like “can we swim?”", async () => {
  const server = await startTestServer("memory");
  after(() => server.close());
  const owner = await coachedOwner(server);
  const warnings = {
    "insurance wants a barrier, whats required": /self-latching gate/,
    "best place for my jugs? garage gets to 110": /Store acid and chlorine separately/,
    "the plastic thing on the bottom is cracked, can the kids still swim": /^Nobody goes in/,
  };
  for (const [question, warning] of Object.entries(warnings)) assert.match((await owner.ask(question)).text, warning);
});
