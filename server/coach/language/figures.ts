import {
  LITRES_PER,
  READINGS,
  VOLUME_LIMITS_L,
  limitMessage,
  toCelsius,
  type ReadingKey,
  type Readings,
  type Units,
} from "@/engine";
import { parseTypedNumber, type NumberRules } from "@/records/typedNumber";
import { AMOUNT_UNITS, FIGURE_CUES, NUMBER_WORDS, type AmountUnit } from "../vocabulary/figures";
import { matches } from "./patterns";
import type { Term } from "./terms";
import { isNumber } from "./words";

/** The numbers in a question, by what each one stands for. */
export interface Figures {
  readings: Readings;
  /** "Get FC to 10". */
  targets: Readings;
  /** "Raise TA by 20"; negative to lower. */
  shifts: Readings;
  volumeL?: number;
  strengthPct?: number;
  /** `of` is the name of the chemical that follows it. */
  amount?: { count: number; unit: AmountUnit; of?: string };
}

/** A number that can't be right. Its message is for the owner. */
export class FigureError extends Error {}

/** A number with the terms around it, as far as the next number on each side. */
interface Spot {
  typed: string;
  before: Term[];
  after: Term[];
  /** Everything after it. */
  rest: Term[];
}

const ANY_SIZE = { min: 0.001, max: 1e7, rangeMessage: "An amount must be more than zero", coarse: true };
const STRENGTH = { min: 1, max: 100, rangeMessage: "Strength must be 1–100%" };
/** How many terms may stand between a reading's name and its number. */
const REACH = 6;

export const isReading = (name: string): name is ReadingKey => Object.hasOwn(READINGS, name);
const wordsIn = (terms: Term[]) => terms.map(({ text }) => text);
const startsWith = (terms: Term[], phrases: string) => matches(wordsIn(terms), phrases.replace(/^|,/g, "$&^ "));

function parse(typed: string, rules: NumberRules): number {
  const [above = "", below = "1"] = typed.split("/");
  const { value, problem } = parseTypedNumber(above, rules);
  if (value == null || !(Number(below) > 0)) throw new FigureError(problem ?? rules.rangeMessage);
  return value / Number(below);
}

function parseReading(reading: ReadingKey, typed: string): number {
  const { min, max, decimals } = READINGS[reading];
  return parse(typed, { min, max, rangeMessage: limitMessage(reading), coarse: decimals === 0 });
}

const unitOf = (after: Term[]) =>
  (Object.keys(AMOUNT_UNITS) as AmountUnit[]).find((unit) => startsWith(after, AMOUNT_UNITS[unit]));

/** Turns "one and a half jugs", "1 1/2 lb" and "15k gallons" into one number and its unit. */
function withPlainNumbers(terms: Term[]): Term[] {
  const isPart = (term?: Term) => term && (isNumber(term.text) || Object.hasOwn(NUMBER_WORDS, term.text));
  const plain: Term[] = [];
  for (const [at, term] of terms.entries()) {
    let start = plain.length;
    if (isPart(plain.at(-1)) && unitOf(terms.slice(at, at + 3))) {
      const isWhole = (part?: Term) => part && /^[\d., ]+$/.test(part.text);
      while (isPart(plain[start - 1]) && !isWhole(plain[start])) start--;
      // In "FC is 2 and a jug...", the 2 is no part of the amount.
      const run = wordsIn(plain.slice(start));
      if (run.length > 1 && isWhole(plain[start]) && !matches(run, FIGURE_CUES.oneNumber)) start++;
    }
    const count = countOf(wordsIn(plain.slice(start)));
    if (count > 0) plain.splice(start, Infinity, { name: "#", text: count.toFixed(4), topical: false });
    plain.push(term);
  }
  return plain;
}

function countOf(parts: string[]): number {
  const count = parts.reduce((sum, part, at) => {
    const value = NUMBER_WORDS[part] ?? parse(part, ANY_SIZE);
    return value === 1000 || (part === "quarters" && at > 0) ? sum * value : sum + value;
  }, 0);
  return count === 0 && (parts.includes("a") || parts.includes("an")) ? 1 : count;
}

function spotsOf(terms: Term[]): Spot[] {
  const places = terms.flatMap(({ text }, at) => (isNumber(text) ? at : []));
  return places.map((at, nth) => ({
    typed: terms[at]?.text ?? "",
    before: terms.slice((places[nth - 1] ?? -1) + 1, at),
    after: terms.slice(at + 1, places[nth + 1]),
    rest: terms.slice(at + 1),
  }));
}

function readQuantity(figures: Figures, count: number, unit: AmountUnit, rest: Term[]) {
  const after = rest.slice(1, REACH);
  const litres = unit === "gal" || unit === "ukGal" || unit === "L" ? count * LITRES_PER[unit] : 0;
  const volumeL = unit === "cubicMetre" ? count * 1000 : litres;
  const isWater = volumeL >= VOLUME_LIMITS_L.min || (volumeL > 0 && startsWith(after, "{water}"));
  if (isWater && !startsWith(after, "of {product}")) {
    if (volumeL < VOLUME_LIMITS_L.min || volumeL > VOLUME_LIMITS_L.max)
      throw new FigureError("Volume must be 100–500,000 L");
    figures.volumeL = volumeL;
  } else {
    figures.amount ??= {
      count,
      unit,
      of: rest.slice(0, REACH).find(({ text }) => matches(text.split(" "), "^ {dosed}"))?.name,
    };
  }
}

function readTemperature({ typed, after }: Spot, units: Units): number {
  const degrees = parse(typed, { min: 0, max: 122, rangeMessage: limitMessage("tempC", units) });
  const inFahrenheit = degrees > READINGS.tempC.max || startsWith(after, "f, fahrenheit, degrees f|fahrenheit");
  const inCelsius = units === "metric" || startsWith(after, "c, celsius, degrees c|celsius");
  return inFahrenheit || !inCelsius ? toCelsius(degrees) : degrees;
}

/** `implied` is the reading that a number belongs to when none is named beside it: "how much acid to reach 7.4?". */
export function figuresOf(terms: Term[], units: Units, implied: ReadingKey | undefined): Figures {
  const figures: Figures = { readings: {}, targets: {}, shifts: {} };
  const spots = spotsOf(withPlainNumbers(terms));
  let previous = implied;
  let taken: Term | undefined;

  for (const spot of spots) {
    const { typed, before, after } = spot;
    const lead = wordsIn(before);
    const unit = unitOf(after);
    if (unit) readQuantity(figures, Number(typed), unit, spot.rest);
    else if (startsWith(after, "%, percent")) figures.strengthPct = parse(typed, STRENGTH);
    if (unit || startsWith(after, `%, percent, ${FIGURE_CUES.otherUnit}`)) continue;

    const isShift = matches(lead, FIGURE_CUES.shift) && !matches(lead, FIGURE_CUES.past);
    const isTarget = matches(lead, FIGURE_CUES.target) && !matches(lead, FIGURE_CUES.past);
    const leading = before.slice(-REACH).findLast((term) => isReading(term.name) && term !== taken);
    taken = leading ? undefined : after.find((term) => !["ppm", "of"].includes(term.text));
    const name = (leading ?? taken)?.name ?? "";
    const reading = isReading(name) ? name : matches(lead, FIGURE_CUES.sameReading) ? previous : undefined;
    if (reading === undefined) continue;

    if (reading === "tempC") figures.readings.tempC = readTemperature(spot, units);
    else if (isShift)
      figures.shifts[reading] = parse(typed, ANY_SIZE) * (matches(wordsIn(terms), "{lower}, drop") ? -1 : 1);
    else if (isTarget && !(lead.length === 1 && matches(wordsIn(terms), FIGURE_CUES.pastSpan)))
      figures.targets[reading] = parseReading(reading, typed);
    else figures.readings[reading] = parseReading(reading, typed);
    previous = reading;
  }
  return figures;
}
