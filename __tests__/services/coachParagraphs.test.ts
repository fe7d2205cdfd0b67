import assert from "node:assert/strict";
import { test } from "node:test";
import { paragraphsOf } from "@/services/coach/paragraphs";

const LONG = "Hold free chlorine at 7.5 ppm or more with the pump running, and brush the walls and steps every day.";

test("a long paragraph is broken between sentences, and a short tail stays with it", () => {
  assert.deepEqual(paragraphsOf(`${LONG} ${LONG} Then retest.`), [LONG, `${LONG} Then retest.`]);
});

test("numbered steps and short paragraphs stay as they are", () => {
  const steps = ["1. Add 2½ cups of acid. Then wait 30 min.", `2. ${LONG}`];
  assert.deepEqual(paragraphsOf(`${steps.join("\n")}\n\n`), steps);
});
