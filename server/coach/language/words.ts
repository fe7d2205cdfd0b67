import { RESPELLINGS, SIGNS } from "../vocabulary/words";
import { rarityOf } from "./english";

const NUMBER = String.raw`\d{1,3}(?: \d00)+\b|\d+(?:[.,/]\d+)*|(?<![a-z\d.])\.\d+`;
const WORD_OR_PAUSE = new RegExp(`(b4|eli5|${NUMBER}|[a-z]+|%)|[,;.?!()\\n—]| [-–] `, "g");
const respellings = new Map(Object.entries(RESPELLINGS));

/** "Stabiliser" is "stabilizer", but "raise" is not "raize". */
function respelled(word: string): string {
  const american = word.replace(/is(?=e[drs]?$|ers$|ing$)/, "iz");
  const isBritish = american !== word && rarityOf(word) === undefined;
  return respellings.get(word) ?? (isBritish ? american : word);
}

/** Stands for any mark that ends a clause. */
export const PAUSE = ",";

/** Lower-case words, numbers and pauses, without accents or apostrophes. A number keeps its separators. */
export function tokensOf(text: string): string[] {
  const plain = text
    .replace(/[¼-¾⅓⅔]/g, " $&")
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\p{M}'’`]/gu, "")
    .replaceAll("⁄", "/")
    .replace(/[$£€](\d+(?:[.,]\d+)*)/g, "$1 dollars")
    .replace(/(?<=\d)[-–](?=\d)/g, " or ")
    .replace(/°|-?>|→|\+(?=\d)|\bper ppm\b|(?<![a-z])m3\b/g, (sign) => ` ${SIGNS[sign] ?? ""} `);
  return [...plain.matchAll(WORD_OR_PAUSE)].map(([, word = PAUSE]) => respelled(word));
}

export const withoutPauses = (tokens: string[]) => tokens.filter((token) => token !== PAUSE);

export const wordsOf = (text: string) => withoutPauses(tokensOf(text));

export const isNumber = (word: string) => /\d/.test(word);

/** The entries of one of the vocabulary's comma-separated lists. */
export const entriesOf = (list: string) => list.split(",").map((entry) => entry.trim().replace(/\s+/g, " "));
