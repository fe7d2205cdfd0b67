import { NUMBER_WORDS } from "../vocabulary/figures";
import type { Term } from "./terms";

const ZEROS = ["zero", "nought", "nothing", "nil", "none"];
const SCALES = ["hundred", "thousand", "k", "tenth", "tenths"];

function valueOf(text = ""): number {
  if (/^\d+([.,]\d\d?)?$/.test(text)) return Number(text.replace(",", "."));
  if (ZEROS.includes(text)) return 0;
  return (Object.hasOwn(NUMBER_WORDS, text) && text !== "another" && NUMBER_WORDS[text]) || NaN;
}

/** The number so far, carried on by the next words, with how many of them it takes. */
function carriedOn(value: number, [next = "", second, third]: string[], inWords: boolean): [number, number] | null {
  const more = valueOf(next);
  if (next === "point" && Number.isInteger(valueOf(second))) return [Number(`${value}.${valueOf(second)}`), 2];
  if (next === "and" && second === "a" && valueOf(third) < 1) return [value + valueOf(third), 3];
  if (next === "hundred") return [value + (value % 1000) * 99, 1];
  if (SCALES.includes(next)) return [value * more, 1];
  if (!inWords || /\d/.test(next) || !Number.isInteger(more) || more === 0) return null;
  if (value >= 20 && value % (more < 10 ? 10 : 100) === 0) return [value + more, 1];
  // As they are spoken: "one fifty" is 150, and a pH of "seven six" is 7.6.
  if (value >= 1 && value < 10 && more >= 10) return [value * 100 + more, 1];
  return [6, 7, 8].includes(value) ? [value + more / 10, 1] : null;
}

/** The number that the texts start with, and how many of them it takes. */
function numberAt(texts: string[]): [number, number] {
  const [first = "", second = ""] = texts;
  const isOne = first === "a" && SCALES.includes(second);
  const isWhole = Number.isInteger(valueOf(first)) && first !== "k";
  if (!isOne && !isWhole && !/^(point|half|\d)/.test(first)) return [NaN, 0];

  let [value, length] = first === "point" ? [0, 0] : [isOne ? 1 : valueOf(first), 1];
  for (;;) {
    const next = carriedOn(value, texts.slice(length), !/\d/.test(first));
    if (!next) return [value, length];
    [value, length] = [next[0], length + next[1]];
  }
}

/** Turns "ten", "seven point nine", "twenty eight hundred" and "2.8k" into digits. The term's name keeps the words. */
export function withDigits(terms: Term[]): Term[] {
  const plain: Term[] = [];
  for (let at = 0; at < terms.length;) {
    const end = terms.findIndex(({ endsClause }, place) => place >= at && endsClause);
    const texts = terms.slice(at, end < 0 ? undefined : end + 1).map(({ text }) => text);
    const [value, length] = numberAt(texts);
    const name = texts.slice(0, length).join(" ");
    const last = terms[at + length - 1];
    const isRead = last && /[a-z]/.test(name) && !Number.isNaN(value);
    plain.push(isRead ? { ...last, name, text: String(Number(value.toFixed(2))), topical: false } : terms[at]!);
    at += isRead ? length : 1;
  }
  return plain;
}
