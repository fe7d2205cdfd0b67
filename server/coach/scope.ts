import type { Match } from "./knowledge/search";
import { matches } from "./language/patterns";
import { topicsOf } from "./language/terms";
import { entriesOf, wordsOf } from "./language/words";
import { mentions, type Question } from "./question";
import { isChemistry } from "./vocabulary/chemistry";
import { ELSEWHERE, NEAR_POOLS, ONLY_POOLS, OTHER_FIELDS, POOL_CARE } from "./vocabulary/fields";

/** How plainly a question is about pool care. */
export type Scope = "plain" | "near" | "unclear";

const STORY_WORDS = 13;
/** A note that fits well excuses "the lawn" if it names the lawn too, and one that fits very well, in any case. */
const SCORE_TO_EXCUSE = { whatItNames: 12, anything: 20 };

const namesIn = (list: string) => entriesOf(list).flatMap(topicsOf);
const nearPools = new Set(namesIn(NEAR_POOLS));
const poolCare = new Set(namesIn(POOL_CARE));
const onlyPools = namesIn(ONLY_POOLS);

export function scopeOf({ terms }: Question): Scope {
  if (terms.some(({ name }) => (poolCare.has(name) || isChemistry(name)) && !nearPools.has(name))) return "plain";
  return terms.some(({ name }) => nearPools.has(name)) ? "near" : "unclear";
}

/** In a long question, the car or the coffee is likely just part of the story. */
export const isStory = ({ words }: Question) => words.length > STORY_WORDS;

const withPlurals = (list: string) => entriesOf(list).map((thing) => `${thing}, ${thing}s, ${thing}es`);
const otherFields = withPlurals(OTHER_FIELDS).join();
const elsewhere = withPlurals(ELSEWHERE);
const anywhereElse = elsewhere.join();

/** "Bubbles like a fish tank" is not about a fish tank. */
const withoutLikenesses = (words: string[]) =>
  words
    .join(" ")
    .replace(/(?<!\b(i|id|would|you)) like( \S+){1,3}/g, "")
    .split(" ");

/** Whether the question is about something else, however well its words fit the `nearest` note. */
export function isOffTopic(question: Question, nearest: Match | undefined): boolean {
  if (nearest?.isVerbatim) return false;
  if (matches(withoutLikenesses(question.words), otherFields)) return true;
  if (mentions(question, ...onlyPools) || (isStory(question) && scopeOf(question) !== "unclear")) return false;

  // Within a longer term, as in "through the roof", a word names nothing.
  const words = withoutLikenesses(question.terms.map(({ text }) => text.replaceAll(" ", "")));
  if (!matches(words, anywhereElse)) return false;
  if (!nearest || nearest.score < SCORE_TO_EXCUSE.whatItNames) return true;
  if (nearest.score >= SCORE_TO_EXCUSE.anything) return false;
  const inNote = [...nearest.section.phrasings, nearest.section.answer].flatMap(wordsOf);
  return elsewhere.some((thing) => matches(words, thing) && !matches(inNote, thing));
}
