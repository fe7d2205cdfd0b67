import assert from "node:assert/strict";
import { test } from "node:test";
import { BALANCED, ownersOnOneServer } from "../support/coach";

const newOwner = ownersOnOneServer();

async function lastReplyTo(messages, changes = {}) {
  const owner = await newOwner(changes);
  for (const message of messages.slice(0, -1)) await owner.ask(message);
  return owner.ask(messages.at(-1));
}
const spans = ({ doses }) =>
  doses.map(({ detail: { change } }) => [change.reading, change.from, Math.round(change.to)]);

for (const danger of [
  "fc 25",
  "ph 6.4",
  "there is poop in the pool",
  "I hear thunder",
  "just added acid",
  "pool is green",
]) {
  test(`good readings are no yes to swimming straight after “${danger}”`, async () => {
    assert.doesNotMatch((await lastReplyTo([danger, "can we swim?"], BALANCED)).text, /Yes|Good to swim/);
  });
}

test("a harmless question before it leaves the yes alone", async () => {
  assert.match((await lastReplyTo(["How long should I run the pump?", "can we swim?"], BALANCED)).text, /^Yes/);
});

test("a typed reading holds for the questions that follow, and a supposed one does not", async () => {
  const afterLowPh = await lastReplyTo(["ph 6.8", "can we swim?", "how much acid?"]);
  assert.ok(afterLowPh.doses.every(({ product }) => product !== "muriatic_acid"));
  assert.deepEqual((await lastReplyTo(["fc 12", "how much chlorine?"])).doses, []);
  assert.match((await lastReplyTo(["cya 150", "how do I lower it?", "how much?"])).text, /Drain and refill/);
  assert.deepEqual(spans(await lastReplyTo(["if fc were 3, how much chlorine?", "how much chlorine?"])), [
    ["fc", 1, 5],
  ]);
});

test("each suggestion after “up to or up by?” gives that one dose", async () => {
  const question = "how much chlorine for 5 ppm";
  const { suggestions } = await lastReplyTo([question]);
  const replies = await Promise.all(suggestions.map((suggestion) => lastReplyTo([question, suggestion])));
  assert.deepEqual(replies.map(spans), [[["fc", 1, 5]], [["fc", 1, 6]]]);
});

test("a bare target follows on from the reading last spoken of", async () => {
  assert.deepEqual(spans(await lastReplyTo(["whats my cya", "how do I raise it?", "to 60"])), [["cya", 40, 60]]);
});

test("a dose that is only said to be in must still be logged", async () => {
  assert.match((await lastReplyTo(["how much chlorine?", "I added it"])).text, /^Mark that step done/);
});

test("a number in a question on the past is no reading for the “how much?” after it", async () => {
  assert.deepEqual(spans(await lastReplyTo(["has my chlorine ever been at 3?", "how much?"])), [["fc", 1, 5]]);
});
