import { RESPELLINGS, SIGNS } from "../vocabulary/words";

const NUMBER = String.raw`\d{1,3}(?: \d00)+\b|\d+(?:[.,/]\d+)*|(?<![a-z\d.])\.\d+`;
const WORD = new RegExp(`b4|eli5|${NUMBER}|[a-z]+|%`, "g");
const respellings = new Map(Object.entries(RESPELLINGS));

/** Lower-case words and numbers, without accents, apostrophes or other marks. A number keeps its separators. */
export function wordsOf(text: string): string[] {
  const plain = text
    .replace(/[¼-¾⅓⅔]/g, " $&")
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\p{M}'’`]/gu, "")
    .replaceAll("⁄", "/")
    .replace(/°|-?>|→|\+(?=\d)|\bper ppm\b/g, (sign) => ` ${SIGNS[sign] ?? ""} `);
  return (plain.match(WORD) ?? []).map((word) => respellings.get(word) ?? word);
}

export const isNumber = (word: string) => /\d/.test(word);

/** The entries of one of the vocabulary's comma-separated lists. */
export const entriesOf = (list: string) => list.split(",").map((entry) => entry.trim().replace(/\s+/g, " "));
