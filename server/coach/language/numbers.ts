import { parseTypedNumber, type NumberRules } from "@/records/typedNumber";
import { AMOUNT_UNITS, FIGURE_CUES, NUMBER_WORDS, type AmountUnit } from "../vocabulary/figures";
import { matches, positionOf } from "./patterns";
import type { Term } from "./terms";
import { isNumber } from "./words";

/** A number that can't be right. Its message is for the owner. */
export class FigureError extends Error {}

/** A number, with the terms since the number `before` it, all those `earlier`, and all those `after` it. */
export interface Spot {
  typed: string;
  before: Term[];
  earlier: Term[];
  after: Term[];
}

export const ANY_SIZE = { min: 0.001, max: 10_000_000, rangeMessage: "An amount must be 0.001–10,000,000" };
/** In these, "15,000" and "15.000" are both thousands. */
const COUNTED_IN_THOUSANDS: AmountUnit[] = ["gal", "ukGal", "L", "mL", "g"];

export const textsOf = (terms: Term[]) => terms.map(({ text }) => text);

export const startsWith = (terms: Term[], phrases: string) => positionOf(textsOf(terms.slice(0, 3)), phrases) === 0;

export const leadsWith = ({ before }: Spot, phrases: string) => matches(textsOf(before), phrases);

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

const numberTerm = (value: number | string): Term => ({ name: "#", text: String(value), topical: false });

/** Turns the count of "one and a half jugs", "15k gallons" or "three 40 lb bags" into one plain number. */
function withPlainCounts(terms: Term[]): Term[] {
  const plain: Term[] = [];
  const takeCount = (unit: AmountUnit) => {
    const parts = countAtEndOf(plain);
    const count = countOf(parts, unit);
    if (count > 0) plain.splice(-parts.length);
    return count;
  };
  for (const [at, term] of terms.entries()) {
    const unit = unitAt(terms.slice(at, at + 2));
    if (unit === "tablet" && matches(textsOf(plain), FIGURE_CUES.tabletSize)) plain.splice(-2);
    const count = unit ? takeCount(unit) : 0;
    if (unit && count > 0) {
      const isTimes = plain.at(-1)?.text === "x" && plain.pop();
      const containers = isTimes || startsWith(terms.slice(at + 1), FIGURE_CUES.container) ? takeCount(unit) : 0;
      plain.push(numberTerm(count * (containers || 1)));
    }
    plain.push(term);
  }
  return plain;
}

/** Turns levels such as "to ten", "seven point nine" and "2.8k" into digits. */
function withPlainLevels(terms: Term[]): Term[] {
  const isRequest = matches(textsOf(terms), FIGURE_CUES.request);
  const plain: Term[] = [];
  for (const [at, term] of terms.entries()) {
    const lead = textsOf(plain);
    const value = matches([term.text], "zero, nothing, nil, none")
      ? 0
      : (Object.hasOwn(NUMBER_WORDS, term.text) && NUMBER_WORDS[term.text]) || NaN;
    // "One" and "nothing" are more often plain words.
    const isLevel =
      value > 1 || matches(lead, FIGURE_CUES.beforeLevel) || startsWith(terms.slice(at + 1), FIGURE_CUES.levelUnit);
    const isCompound = isRequest && value < 10 && matches(textsOf(terms.slice(0, at)), FIGURE_CUES.tens);
    if (matches([...lead, term.text], FIGURE_CUES.scaled)) {
      const count = matches(lead, "# $") ? parseNumber(lead.at(-1) ?? "", ANY_SIZE) : 1;
      plain.splice(-1, 1, numberTerm(Number((count * value).toFixed(1))));
    } else if (isCompound) {
      plain.splice(-1, 1, numberTerm(Number(lead.at(-1)) + value));
    } else if (matches([...lead, term.text], "# and a half $")) {
      plain.splice(-3, 3, numberTerm(parseNumber(lead.at(-3) ?? "", ANY_SIZE) + value));
    } else if ((value < 10 || isNumber(term.text)) && matches(lead, "# point $")) {
      plain.splice(-2, 2, numberTerm(`${lead.at(-2)}.${isNumber(term.text) ? term.text : value}`));
    } else {
      plain.push(isRequest && isLevel && Number.isInteger(value) && term.text !== "another" ? numberTerm(value) : term);
    }
  }
  return plain;
}

/** Each number in a question, but those that it takes back: "7.9, not 8.0". */
export function spotsOf(question: Term[]): Spot[] {
  const terms = withPlainLevels(withPlainCounts(question));
  const places = terms.flatMap(({ text, topical }, at) => (isNumber(text) && !topical ? at : []));
  const spots = places.map((at, nth) => ({
    typed: terms[at]?.text ?? "",
    before: terms.slice((places[nth - 1] ?? -1) + 1, at),
    earlier: terms.slice(0, at),
    after: terms.slice(at + 1),
  }));
  return spots.filter((spot) => !leadsWith(spot, FIGURE_CUES.denied));
}
