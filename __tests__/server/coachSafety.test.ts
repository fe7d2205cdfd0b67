import assert from "node:assert/strict";
import { after, test } from "node:test";
import * as fc from "fast-check";
import { EMERGENCIES } from "@/records/firstAid";
import { alarmIn } from "@/server/coach/safety";
import { coachedOwner } from "../support/coach";
import { library, notesFor } from "../support/coachLibrary";
import { startTestServer } from "../support/server";

const reportedIn = (text) => alarmIn(library.spell(text), library)?.emergencies ?? [];

test("each emergency has one note", () => {
  assert.deepEqual(library.sections.flatMap(({ emergency }) => emergency ?? []).sort(), [...EMERGENCIES].sort());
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
  for (const [emergency, story] of Object.entries(stories)) assert.ok(reportedIn(story).includes(emergency), story);
});

test("the gravest signs count however far they stand from the person or the eye", () => {
  assert.deepEqual(reportedIn("a boy from next door is limp and gray on the patio"), ["drowning"]);
  assert.deepEqual(reportedIn("some acid bounced in behind my goggles"), ["eyes"]);
});

test("an emergency is heard anywhere in a long message on other things", () => {
  const everyday = library.sections.filter(({ emergency }) => !emergency).flatMap(({ phrasings }) => phrasings);
  const chatter = fc.array(fc.constantFrom(...everyday), { maxLength: 3 });
  const reports = fc.constantFrom(
    ["he isnt breathing", "drowning"],
    ["my toddler swallowed a chlorine tablet", "swallowed"],
    ["i splashed acid in my eye", "eyes"],
    ["my daughter got an electric shock from the ladder", "electric"],
  );
  const isHeard = fc.property(chatter, reports, chatter, (before, [report, emergency], after) => {
    assert.ok(reportedIn([...before, report, ...after].join(". ")).includes(emergency));
  });
  fc.assert(isHeard, { seed: 9, numRuns: 150 });
});

test("an accident that is only hinted at gets first aid", () => {
  assert.equal(reportedIn("clarifier was in a soda can and my teenager had some")[0], "swallowed");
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
    everyday.filter((text) => reportedIn(text).length > 0 || notesFor(text)[0]?.isWarning),
    [],
  );
});

test("a danger is warned of in a question that looks off topic, like a bad reading or like “can we swim?”", async () => {
  const server = await startTestServer("memory");
  after(() => server.close());
  const owner = await coachedOwner(server);
  const warnings = {
    "insurance wants a barrier, whats required": /gate must be self-closing/,
    "best place for my jugs? garage gets to 110": /Store acid and chlorine separately/,
    "the plastic thing on the bottom is cracked, can the kids still swim": /^Don't let anyone swim/,
  };
  for (const [question, warning] of Object.entries(warnings)) assert.match((await owner.ask(question)).text, warning);
});
