import { READING_KEYS } from "@/engine";
import { spotsOf } from "@/server/coach/language/numbers";
import { ROLES, readingMeant } from "@/server/coach/language/senses";
import { termsOf } from "@/server/coach/language/terms";
import { tokensOf, wordsOf } from "@/server/coach/language/words";
import type { Classifier } from "@/server/coach/learning/classifier";
import { readingClues, roleClues, type Sense } from "@/server/coach/learning/numberClues";
import type { Example } from "./examples";
import type { Lesson } from "./fit";

/** Each number of an example, with what its mark says. One without a mark is no level. */
export function sensesMarked({ text, marks }: Example, read = tokensOf): Sense[] {
  const spotsIn = (part: string) => spotsOf(termsOf(read(part)));
  const senses = spotsIn(text).map((spot): Sense => ({ spot, role: "other" }));
  for (const mark of marks) {
    const sense = senses[spotsIn(mark.upTo).length - 1];
    const role = ROLES.find((each) => each === mark.role);
    const reading = READING_KEYS.find((each) => each === mark.reading);
    if (!sense || !role || (role === "strength") === Boolean(reading)) throw new Error(`A faulty mark in “${text}”`);
    Object.assign(sense, { role, reading });
  }
  return senses;
}

/** Each is read with its pauses and without, as owners may type none. */
function* numbersIn(examples: Example[]) {
  for (const example of examples) {
    for (const senses of [sensesMarked(example), sensesMarked(example, wordsOf)]) {
      yield* senses.map((sense, at) => ({ ...sense, earlier: senses.slice(0, at) }));
    }
  }
}

export function* readingLessons(examples: Example[]): Iterable<Lesson> {
  for (const { spot, reading, earlier } of numbersIn(examples)) {
    for (const each of reading ? READING_KEYS : []) {
      yield { clues: readingClues(spot, each, earlier), label: each === reading ? "yes" : "no" };
    }
  }
}

export function* roleLessons(examples: Example[], readings: Classifier): Iterable<Lesson> {
  for (const { spot, role, reading, earlier } of numbersIn(examples)) {
    yield { clues: roleClues(spot, reading ?? readingMeant(spot, earlier, readings)[0], earlier), label: role };
  }
}
