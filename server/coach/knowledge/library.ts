import { createSpeller } from "../language/spelling";
import { wordsOf } from "../language/words";
import { EMERGENCY_CUES } from "../vocabulary/emergencies";
import { ELSEWHERE, OTHER_FIELDS, POOL_CARE } from "../vocabulary/fields";
import { AMOUNT_UNITS, FIGURE_CUES } from "../vocabulary/figures";
import { WORD_GROUPS } from "../vocabulary/groups";
import { HAZARD_CUES, MISHAP_CUES } from "../vocabulary/hazards";
import { INTENT_RULES } from "../vocabulary/intents";
import { SYNONYMS } from "../vocabulary/synonyms";
import { FILLER, NAMES } from "../vocabulary/words";
import type { Section } from "./notes";
import { createNoteSearch, type NoteSearch } from "./search";

export interface Library extends NoteSearch {
  sections: Section[];
  /** A text's words, with typos mended toward the notes and the vocabulary. */
  spell(text: string): string[];
}

export function createLibrary(sections: Section[]): Library {
  const cues = [
    ...Object.values(EMERGENCY_CUES),
    ...Object.values(HAZARD_CUES),
    ...Object.values(MISHAP_CUES),
    ...INTENT_RULES.map((rule) => rule.cues),
  ].flat();
  const vocabulary = [
    ELSEWHERE,
    FILLER,
    NAMES,
    OTHER_FIELDS,
    POOL_CARE,
    ...[SYNONYMS, WORD_GROUPS, AMOUNT_UNITS, FIGURE_CUES].flatMap((lists) => Object.values(lists)),
    ...cues.flatMap(({ all, unless = "" }) => [...all, unless]),
  ].map((list) => list.replace(/{\w+}/g, ""));
  const notes = sections.flatMap(({ phrasings, keywords, answer }) => [...phrasings, ...keywords, answer]);
  const mend = createSpeller(wordsOf([...vocabulary, ...notes].join("\n")));
  return { ...createNoteSearch(sections), sections, spell: (text) => wordsOf(text).flatMap(mend) };
}
