import { parseTypedNumber, type NumberRules } from "@/records/typedNumber";
import { AMOUNT_UNITS, FIGURE_CUES, NUMBER_WORDS, type AmountUnit } from "../vocabulary/figures";
import { withDigits } from "./numberWords";
import { matches, positionOf } from "./patterns";
import type { Term } from "./terms";
import { isNumber } from "./words";

/** A number that can't be right. Its message is for the owner. */
export class FigureError extends Error {}

/** A number, with the terms since the number `before` it, all those `earlier`, and all those `after` it. */
export interface Spot {
  term: Term;
  /** In digits, with the owner's own separators. */
  typed: string;
  before: Term[];
  earlier: Term[];
  after: Term[];
}

export const ANY_SIZE = { min: 0.001, max: 10_000_000, rangeMessage: "An amount must be 0.001–10,000,000" };
/** In these, "15,000" and "15.000" are both thousands. */
const COUNTED_IN_THOUSANDS: AmountUnit[] = ["gal", "ukGal", "L", "mL", "g"];
/** The name of a term whose count has been worked out. */
const WORKED_OUT = "#";

export const textsOf = (terms: Term[]) => terms.map(({ text }) => text);

export const startsWith = (terms: Term[], phrases: string) => positionOf(textsOf(terms.slice(0, 3)), phrases) === 0;

export const leadsWith = ({ before }: Spot, phrases: string) => matches(textsOf(before), phrases);

export const unitAt = (terms: Term[]) =>
  (Object.keys(AMOUNT_UNITS) as AmountUnit[]).find((unit) => startsWith(terms, AMOUNT_UNITS[unit]));

/** A number as a form would read it, or a fraction. */
function readNumber(typed: string, rules: NumberRules): { value: number; problem?: string } {
  const [above = "", below = "1"] = typed.split("/");
  const { value, problem = rules.rangeMessage } = parseTypedNumber(above, rules);
  return value == null || !(Number(below) >= 1) ? { value: NaN, problem } : { value: value / Number(below) };
}

export function parseNumber(typed: string, rules: NumberRules): number {
  const { value, problem } = readNumber(typed, rules);
  if (problem) throw new FigureError(problem);
  return value;
}

const countRules = (unit: AmountUnit) => ({ ...ANY_SIZE, coarse: COUNTED_IN_THOUSANDS.includes(unit) });

function countOf(parts: string[], unit: AmountUnit): number {
  const count = parts.reduce((sum, part) => {
    const value = NUMBER_WORDS[part] ?? parseNumber(part, countRules(unit));
    return matches([part], FIGURE_CUES.multiplier) ? sum * value : sum + value;
  }, 0);
  return count === 0 && matches(parts, FIGURE_CUES.justOne) ? 1 : count;
}

/** One that is already worked out must not be read as typed: the 1.125 of "1 1/8 gal" would be thousands. */
export const countAt = ({ term, typed }: Spot, unit: AmountUnit) =>
  term.name === WORKED_OUT ? Number(typed) : countOf([typed], unit);

/** The last terms, as far back as they make one number. In "FC is 2 and a jug...", the 2 is no part of it. */
function countAtEndOf(terms: Term[]): string[] {
  const parts: string[] = [];
  for (const { text, endsClause } of terms.toReversed()) {
    if (endsClause) break;
    if (/^[\d., ]+$/.test(text)) return matches([text, ...parts], FIGURE_CUES.oneNumber) ? [text, ...parts] : parts;
    if (!isNumber(text) && !Object.hasOwn(NUMBER_WORDS, text)) break;
    parts.unshift(text);
  }
  return parts;
}

/** Turns the count of "one and a half jugs", "15k gallons" or "three 40 lb bags" into one plain number. */
function withPlainCounts(terms: Term[]): Term[] {
  const plain: Term[] = [];
  const takeCount = (unit: AmountUnit) => {
    const parts = countAtEndOf(plain);
    // One that is no count is left as it was typed. It may be a level, as in "salt to 3,400 bags?".
    const isCount = parts.every((part) => !isNumber(part) || !readNumber(part, countRules(unit)).problem);
    const count = isCount ? countOf(parts, unit) : 0;
    if (count > 0) plain.splice(-parts.length);
    return count;
  };
  for (const [at, term] of terms.entries()) {
    const unit = unitAt(terms.slice(at, at + 2));
    if (unit === "tablet" && matches(textsOf(plain), FIGURE_CUES.tabletSize)) plain.splice(-2);
    const count = unit ? takeCount(unit) : 0;
    if (unit && count > 0) {
      const isTimes = plain.at(-1)?.text === "x" && plain.pop();
      const containers =
        isTimes || startsWith(terms.slice(at + 1), `${FIGURE_CUES.container}, {trichlor_tab}`) ? takeCount(unit) : 0;
      plain.push({ name: WORKED_OUT, text: String(count * (containers || 1)), topical: false, endsClause: false });
    }
    plain.push(term);
  }
  return plain;
}

/** Each number in a question. */
export function spotsOf(question: Term[]): Spot[] {
  const terms = withDigits(withPlainCounts(question));
  const places = terms.flatMap(({ text, topical }, at) => (isNumber(text) && !topical ? at : []));
  return places.map((at, nth) => ({
    term: terms[at]!,
    typed: terms[at]!.text,
    before: terms.slice((places[nth - 1] ?? -1) + 1, at),
    earlier: terms.slice(0, at),
    after: terms.slice(at + 1),
  }));
}
