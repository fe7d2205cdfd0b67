import type { Section } from "@/server/coach/knowledge/notes";
import { termsOf, wordingOf } from "@/server/coach/language/terms";
import { tokensOf } from "@/server/coach/language/words";
import { routeClues } from "@/server/coach/learning/routeClues";
import type { Corpus } from "./corpus";
import type { Lesson } from "./fit";

/** A note's own phrasings are its commonest questions, so each counts as this many examples. */
const PHRASING_WORTH = 3;
const SHORT_TERMS = 7;

const read = (text: string) => termsOf(tokensOf(text));

/** The topics of its keywords and sentences count too, so that any fact in the answer can be asked for. */
function lessonsIn({ question: label, phrasings, keywords, answer }: Section): Lesson[] {
  const asked = phrasings.flatMap((text) => Array.from({ length: PHRASING_WORTH }, () => read(text)));
  const told = [...keywords, ...answer.split(/\.\s/)].map((text) => read(text).filter(({ topical }) => topical));
  return [...asked, ...told].map((terms) => ({ clues: routeClues(terms), label }));
}

export function* routeLessons({ sections, examples }: Corpus): Iterable<Lesson> {
  for (const section of sections) yield* lessonsIn(section);
  for (const { text, route } of examples) yield { clues: routeClues(read(text)), label: route };
}

export function shortRequests({ sections, examples }: Corpus): Map<string, string> {
  const headings = new Set(sections.map(({ question }) => question));
  const short = examples.filter(({ text, route }) => !headings.has(route) && read(text).length <= SHORT_TERMS);
  return new Map(short.map(({ text, route }) => [wordingOf(read(text)), route] as const).reverse());
}
