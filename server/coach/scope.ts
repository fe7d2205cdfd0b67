import type { Match } from "./knowledge/search";
import { matches } from "./language/patterns";
import { topicsOf } from "./language/terms";
import { entriesOf, wordsOf } from "./language/words";
import { mentions, type Question } from "./question";
import { isChemistry } from "./vocabulary/chemistry";
import { ELSEWHERE, NEAR_POOLS, OTHER_FIELDS, POOL_CARE } from "./vocabulary/words";

/** How plainly a question is about pool care. */
export type Scope = "plain" | "near" | "unclear";

const STORY_WORDS = 13;
/** A note excuses "the lawn" if it names the lawn too, in words about this near the question's. */
const NEAR_WORDING = 0.6;

const nearPools = new Set(entriesOf(NEAR_POOLS).flatMap(topicsOf));
const poolCare = new Set(entriesOf(POOL_CARE).flatMap(topicsOf));

export function scopeOf({ terms }: Question): Scope {
  if (terms.some(({ name }) => (poolCare.has(name) || isChemistry(name)) && !nearPools.has(name))) return "plain";
  return terms.some(({ name }) => nearPools.has(name)) ? "near" : "unclear";
}

/** In a long question, the car or the coffee is likely just part of the story. */
export const isStory = ({ words }: Question) => words.length > STORY_WORDS;

const namedIn = (words: string[]) => (thing: string) => matches(words, `${thing}, ${thing}s, ${thing}es`);

/** Whether the question is about something else, however well its words fit the `nearest` note. */
export function isOffTopic(question: Question, nearest: Match | undefined): boolean {
  const { words } = question;
  if (entriesOf(OTHER_FIELDS).some(namedIn(words))) return true;
  if (isStory(question) || mentions(question, "pool", "hottub")) return false;
  const mayExcuse = nearest && (scopeOf(question) === "plain" || nearest.wording > NEAR_WORDING);
  const inNote = namedIn(mayExcuse ? nearest.section.phrasings.flatMap(wordsOf) : []);
  return !entriesOf(ELSEWHERE).filter(namedIn(words)).every(inNote);
}
