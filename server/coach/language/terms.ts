import { LRUCache } from "lru-cache";
import { stemmer } from "stemmer";
import { SYNONYMS } from "../vocabulary/synonyms";
import { FILLER, NAMES, ODD_STEMS, THINGS_WITH_AGES, UNSTEMMED } from "../vocabulary/words";
import { PAUSE, entriesOf, isNumber, wordsOf } from "./words";

/** A word's stem, or the name of the synonyms that a phrase is among. */
export interface Term {
  name: string;
  /** As it was written. */
  text: string;
  /** False for numbers and filler. */
  topical: boolean;
  endsClause: boolean;
}

const ownStems = new Map([...entriesOf(UNSTEMMED).map((word) => [word, word] as const), ...Object.entries(ODD_STEMS)]);
const knownStems = new LRUCache<string, string>({
  max: 10_000,
  memoMethod: (word) => ownStems.get(word) ?? stemmer(word),
});
export const stemOf = (word: string) => knownStems.memo(word);

const filler = new Set([FILLER, NAMES].flatMap(entriesOf).map(stemOf));
const synonyms = new Map(
  Object.entries(SYNONYMS).flatMap(([name, phrases]) =>
    entriesOf(phrases).map((phrase) => [wordsOf(phrase).map(stemOf).join(" "), name] as const),
  ),
);
/** The length of the longest phrase that starts with each stem. */
const longestFrom = new Map(
  [...synonyms.keys()]
    .map((phrase) => phrase.split(" "))
    .sort((a, b) => a.length - b.length)
    .map((stems) => [stems[0], stems.length]),
);

const SPLIT_VERBS = ["bring", "get", "knock", "push", "bump"];

/** The "down" of "bring my calcium down" means "lower". */
function splitVerbAt(stems: string[], at: number): string | undefined {
  if (!stems.slice(Math.max(0, at - 5), at).some((stem) => SPLIT_VERBS.includes(stem))) return undefined;
  if (stems[at] === "down") return "lower";
  return stems[at] === "up" ? "raise" : undefined;
}

/** "Hazy, not green" is not about green water. */
const isDenied = (name: string, wordBefore = "") =>
  ["high", "low", "green", "cloudy"].includes(name) && ["not", "never", "isnt"].includes(wordBefore);

const thingsWithAges = new Set(entriesOf(THINGS_WITH_AGES).map(stemOf));

/** A "9 year old pump" is no child. */
const isAgeOfThing = (phrase: string, stemAfter = "") => phrase.endsWith(" old") && thingsWithAges.has(stemAfter);

/** Reads words from left to right, taking the longest known phrase each time. */
export function termsOf(words: string[]): Term[] {
  const stems = words.map(stemOf);
  const terms: Term[] = [];
  for (let at = 0; at < words.length;) {
    const phrase = (length: number) => stems.slice(at, at + length).join(" ");
    let length = Math.min(longestFrom.get(stems[at]) ?? 1, words.length - at);
    while (length > 1 && !synonyms.has(phrase(length))) length--;
    const stem = phrase(length);
    const synonym = isAgeOfThing(stem, stems[at + length]) ? "old" : (synonyms.get(stem) ?? splitVerbAt(stems, at));
    terms.push({
      name: synonym ?? stem,
      text: words.slice(at, at + length).join(" "),
      topical: synonym ? !isDenied(synonym, words[at - 1]) : !(filler.has(stem) || isNumber(stem) || stem.length < 2),
      endsClause: words[at + length] === PAUSE,
    });
    at += length;
  }
  return terms.filter(({ text }) => text !== PAUSE);
}

/** The names of a text's topical terms. */
export const topicsOf = (text: string) => termsOf(wordsOf(text)).flatMap(({ name, topical }) => (topical ? name : []));

const ARTICLES = ["a", "an", "the", "my", "our"];

/** The same for two texts that differ only in plurals, synonyms and articles. "Added acid" is not "add acid". */
export const wordingOf = (terms: Term[]) =>
  terms
    .map(({ name, text }) => (text.endsWith("ed") ? `${name} ed` : name))
    .filter((name) => !ARTICLES.includes(name))
    .join(" ");
