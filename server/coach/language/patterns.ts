import { WORD_GROUPS } from "../vocabulary/groups";
import { SYNONYMS } from "../vocabulary/synonyms";
import { entriesOf } from "./words";

const MARKS: Record<string, string> = {
  "..": "(?:\\S+ ){0,3}",
  "...": "(?:\\S+ ){0,14}",
  "#": "[\\d.]\\S* ",
  "^": "(?<=^ )",
  $: "$",
};

function groupSource(name: string): string {
  const list = WORD_GROUPS[name] ?? SYNONYMS[name];
  if (list === undefined) throw new Error(`The vocabulary has no group named ${name}`);
  return listSource(list, !(name in WORD_GROUPS));
}

function listSource(list: string, orPlural: boolean): string {
  const choice = (word: string) =>
    MARKS[word] ?? (word.startsWith("{") ? groupSource(word.slice(1, -1)) : `${word}${orPlural ? "s?" : ""} `);
  const phrase = (entry: string) => entry.split(" ").map((slot) => `(?:${slot.split("|").map(choice).join("|")})`);
  const phrases = entriesOf(list).map((entry) => phrase(entry).join(""));
  return `(?:${phrases.join("|")})`;
}

const compiled = new Map<string, RegExp>();

/**
 * Where the words first hold a phrase of a comma-separated list, or -1. In a phrase, `a|b` is either word, `{name}` is
 * any entry of that group or synonym, `#` is a number, `..` skips up to 3 words and `...` up to 14, and `^` and `$`
 * are the question's two ends.
 */
export function positionOf(words: string[], phrases: string): number {
  const pattern = compiled.get(phrases) ?? new RegExp(` ${listSource(phrases, false)}`);
  compiled.set(phrases, pattern);
  return ` ${words.join(" ")} `.search(pattern);
}

export const matches = (words: string[], phrases: string) => positionOf(words, phrases) >= 0;

/** Holds when the words match every list in `all`, and not the list in `unless`. */
export interface Cue {
  all: string[];
  unless?: string;
}

export const fits = (words: string[], { all, unless }: Cue) =>
  all.every((phrases) => matches(words, phrases)) && !(unless && matches(words, unless));
