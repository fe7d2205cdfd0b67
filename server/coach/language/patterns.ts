import { WORD_GROUPS } from "../vocabulary/groups";
import { SYNONYMS } from "../vocabulary/synonyms";
import { entriesOf } from "./words";

/** The choices for each word in turn. */
type Phrase = string[][];

interface PhraseList {
  byFirstWord: Map<string | undefined, Phrase[]>;
  /** Those that start with a mark or a group. */
  others: Phrase[];
  /** Every phrase ends with `$`, so only the last words need reading. */
  isAtEnd: boolean;
}

/** Whether what must follow does, from this word on. */
type Rest = (at: number) => boolean;

const MOST_SKIPPED = new Map([
  ["..", 3],
  ["...", 14],
]);
const LONGEST_PHRASE = 30;

function readList(list: string, orPlural = false): PhraseList {
  const entries = entriesOf(list);
  const choicesIn = (slot: string) => (orPlural ? [slot, `${slot}s`] : slot.split("|"));
  const byFirstWord = new Map<string | undefined, Phrase[]>();
  const others: Phrase[] = [];
  for (const entry of entries) {
    const [first = [], ...rest] = entry.split(" ").map(choicesIn);
    for (const choice of first) {
      const phrase = [[choice], ...rest];
      if (/^\w/.test(choice)) byFirstWord.set(choice, [...(byFirstWord.get(choice) ?? []), phrase]);
      else others.push(phrase);
    }
  }
  return { byFirstWord, others, isAtEnd: entries.every((entry) => entry.endsWith(" $")) };
}

const groups = new Map<string, PhraseList>([
  ...Object.entries(SYNONYMS).map(([name, list]) => [`{${name}}`, readList(list, true)] as const),
  ...Object.entries(WORD_GROUPS).map(([name, list]) => [`{${name}}`, readList(list)] as const),
]);

function choiceAt(words: string[], at: number, choice: string, rest: Rest): boolean {
  if (choice === "^") return at === 0 && rest(at);
  if (choice === "$") return at === words.length && rest(at);
  if (choice === "#") return /^[\d.]/.test(words[at] ?? "") && rest(at + 1);
  if (choice.startsWith("{")) {
    const group = groups.get(choice);
    if (!group) throw new Error(`The vocabulary has no group named ${choice}`);
    return listAt(words, at, group, rest);
  }
  const skipped = MOST_SKIPPED.get(choice);
  if (skipped === undefined) return words[at] === choice && rest(at + 1);
  for (let next = at; next <= Math.min(at + skipped, words.length); next++) if (rest(next)) return true;
  return false;
}

function phraseAt(words: string[], at: number, phrase: Phrase, rest: Rest, slot = 0): boolean {
  const after: Rest = (next) => phraseAt(words, next, phrase, rest, slot + 1);
  return phrase[slot]?.some((choice) => choiceAt(words, at, choice, after)) ?? rest(at);
}

function listAt(words: string[], at: number, { byFirstWord, others }: PhraseList, rest: Rest): boolean {
  const isHere = (phrase: Phrase) => phraseAt(words, at, phrase, rest);
  return byFirstWord.get(words[at])?.some(isHere) || others.some(isHere);
}

const lists = new Map<string, PhraseList>();

/**
 * Where the texts first hold a phrase of a comma-separated list, or -1. In a phrase, `a|b` is either word, `{name}` is
 * any entry of that group or synonym, `#` is a number, `..` skips up to 3 words and `...` up to 14, and `^` and `$`
 * are the question's two ends. As regular expressions, the vocabulary would take most of a second to compile.
 */
export function positionOf(texts: string[], phrases: string): number {
  const list = lists.get(phrases) ?? readList(phrases);
  lists.set(phrases, list);
  const words = texts.some((text) => text.includes(" ")) ? texts.join(" ").split(" ") : texts;
  const first = list.isAtEnd ? Math.max(0, words.length - LONGEST_PHRASE) : 0;
  for (let at = first; at <= words.length; at++) if (listAt(words, at, list, () => true)) return at;
  return -1;
}

export const matches = (words: string[], phrases: string) => positionOf(words, phrases) >= 0;

/** Holds when the words match every list in `all`, and not the list in `unless`. */
export interface Cue {
  all: string[];
  unless?: string;
}

export const fits = (words: string[], { all, unless }: Cue) =>
  all.every((phrases) => matches(words, phrases)) && !(unless && matches(words, unless));
