import type { NumberReader } from "../language/senses";
import { createSpeller } from "../language/spelling";
import type { Term } from "../language/terms";
import { tokensOf, wordsOf } from "../language/words";
import { createClassifier } from "../learning/classifier";
import type { Learned } from "../learning/learned";
import { routeClues } from "../learning/routeClues";
import { EMERGENCY_CUES } from "../vocabulary/emergencies";
import { AMOUNT_UNITS } from "../vocabulary/figures";
import { WORD_GROUPS } from "../vocabulary/groups";
import { SYNONYMS } from "../vocabulary/synonyms";
import { FILLER, NAMES } from "../vocabulary/words";
import type { Section } from "./notes";
import { createRanking } from "./ranking";

export interface Library {
  sections: Section[];
  /** A text's words and pauses, with typos mended toward the notes, the examples and the vocabulary. */
  spell(text: string): string[];
  /** The learned chance of each route, by its heading or name, from the words alone. */
  classify(terms: Term[]): Map<string, number>;
  rank: ReturnType<typeof createRanking>;
  numberReader: NumberReader;
}

export function createLibrary(sections: Section[], learned: Learned): Library {
  const vocabulary = [
    FILLER,
    NAMES,
    ...[SYNONYMS, WORD_GROUPS, AMOUNT_UNITS].flatMap((lists) => Object.values(lists)),
    ...Object.values(EMERGENCY_CUES).flatMap((cues) => cues.flatMap(({ all }) => all)),
  ].map((list) => list.replace(/{\w+}/g, ""));
  const notes = sections.flatMap(({ phrasings, keywords, answer }) => [...phrasings, ...keywords, answer]);
  const ownWords = new Set(wordsOf([...vocabulary, ...notes].join("\n")));
  const mend = createSpeller([...learned.uses, ...[...ownWords].map((word): [string, number] => [word, 1])]);
  const routes = createClassifier(learned.routes);
  const classify = (terms: Term[]) => routes(routeClues(terms));
  return {
    sections,
    spell: (text) => tokensOf(text).flatMap(mend),
    classify,
    rank: createRanking(sections, learned.requests, classify),
    numberReader: { readings: createClassifier(learned.readings), roles: createClassifier(learned.roles) },
  };
}
