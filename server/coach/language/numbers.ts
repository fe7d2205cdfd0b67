import { parseTypedNumber, type NumberRules } from "@/records/typedNumber";
import { AMOUNT_UNITS, FIGURE_CUES, NUMBER_WORDS, type AmountUnit } from "../vocabulary/figures";
import { matches, positionOf } from "./patterns";
import type { Term } from "./terms";
import { isNumber } from "./words";

/** A number that can't be right. Its message is for the owner. */
export class FigureError extends Error {}

export const ANY_SIZE = { min: 0.001, max: 10_000_000, rangeMessage: "An amount must be 0.001–10,000,000" };
/** In these, "15,000" and "15.000" are both thousands. */
const COUNTED_IN_THOUSANDS: AmountUnit[] = ["gal", "ukGal", "L", "mL", "g"];

export const textsOf = (terms: Term[]) => terms.map(({ text }) => text);

export const startsWith = (terms: Term[], phrases: string) => positionOf(textsOf(terms.slice(0, 3)), phrases) === 0;

export const unitAt = (terms: Term[]) =>
  (Object.keys(AMOUNT_UNITS) as AmountUnit[]).find((unit) => startsWith(terms, AMOUNT_UNITS[unit]));

/** A number as a form would read it, or a fraction. */
export function parseNumber(typed: string, rules: NumberRules): number {
  const [above = "", below = "1"] = typed.split("/");
  const { value, problem } = parseTypedNumber(above, rules);
  if (value == null || !(Number(below) >= 1)) throw new FigureError(problem ?? rules.rangeMessage);
  return value / Number(below);
}

function countOf(parts: string[], unit: AmountUnit): number {
  const count = parts.reduce((sum, part) => {
    const value = NUMBER_WORDS[part] ?? parseNumber(part, { ...ANY_SIZE, coarse: COUNTED_IN_THOUSANDS.includes(unit) });
    return matches([part], FIGURE_CUES.multiplier) ? sum * value : sum + value;
  }, 0);
  return count === 0 && matches(parts, FIGURE_CUES.justOne) ? 1 : count;
}

/** The last terms, as far back as they make one number. In "FC is 2 and a jug...", the 2 is no part of it. */
function countAtEndOf(terms: Term[]): string[] {
  const parts: string[] = [];
  for (const text of textsOf(terms).reverse()) {
    if (/^[\d., ]+$/.test(text)) return matches([text, ...parts], FIGURE_CUES.oneNumber) ? [text, ...parts] : parts;
    if (!isNumber(text) && !Object.hasOwn(NUMBER_WORDS, text)) break;
    parts.unshift(text);
  }
  return parts;
}

/** Turns the count of "one and a half jugs", "1 1/2 lb" or "15k gallons" into one plain number. */
export function withPlainCounts(terms: Term[]): Term[] {
  const plain: Term[] = [];
  for (const [at, term] of terms.entries()) {
    const unit = unitAt(terms.slice(at, at + 2));
    const parts = unit ? countAtEndOf(plain) : [];
    const count = unit ? countOf(parts, unit) : 0;
    if (count > 0) plain.splice(-parts.length, parts.length, { name: "#", text: String(count), topical: false });
    plain.push(term);
  }
  return plain;
}
