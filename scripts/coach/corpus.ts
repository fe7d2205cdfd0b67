import { createHash } from "node:crypto";
import path from "node:path";
import { INTENTS, OFF_TOPIC, WORKS_OUT_AMOUNTS } from "@/server/coach/intents";
import { readNotes, type Section } from "@/server/coach/knowledge/notes";
import { NOTES_FOLDER } from "@/server/coach/routes";
import { WORD_FAMILIES } from "@/server/coach/vocabulary/families";
import { SYNONYMS } from "@/server/coach/vocabulary/synonyms";
import { RESPELLINGS } from "@/server/coach/vocabulary/words";
import { readExamples, readNumberExamples, type Example } from "./examples";

const EXAMPLES_FOLDER = path.join(NOTES_FOLDER, "../examples");

/** All that the coach learns from. */
export interface Corpus {
  sections: Section[];
  examples: Example[];
  /** Those in which every level is marked. */
  marked: Example[];
}

export function readCorpus(): Corpus {
  const sections = readNotes(NOTES_FOLDER);
  const examples = readExamples(EXAMPLES_FOLDER);
  const routes = new Set([...sections.map(({ question }) => question), ...INTENTS, OFF_TOPIC]);
  const stray = examples.find(({ route }) => !routes.has(route));
  if (stray) throw new Error(`There are examples for “${stray.route}”, which is no note’s heading and no request`);

  const isMarked = ({ route, marks }: Example) => marks.length > 0 || WORKS_OUT_AMOUNTS.some((name) => name === route);
  return { sections, examples, marked: [...examples.filter(isMarked), ...readNumberExamples(EXAMPLES_FOLDER)] };
}

/** The answers are left out, so that one can be reworded without learning again. */
export function fingerprintOf({ sections, examples, marked }: Corpus): string {
  const phrasings = sections.map((section) => section.phrasings);
  return createHash("sha256")
    .update(JSON.stringify([phrasings, examples, marked, SYNONYMS, RESPELLINGS, WORD_FAMILIES]))
    .digest("hex");
}
