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
import { FIGURE_CUES, type AmountUnit } from "../vocabulary/figures";
import { ANY_SIZE, FigureError, parseNumber, startsWith, textsOf, unitAt, withPlainCounts } from "./numbers";
import { matches } from "./patterns";
import { topicsOf, type Term } from "./terms";
import { entriesOf, isNumber } from "./words";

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

/** A number, with the terms since the number before it and all those after it. */
interface Spot {
  typed: string;
  before: Term[];
  after: Term[];
}

const STRENGTH = { min: 1, max: 100, rangeMessage: "Strength must be 1–100%" };
/** How many terms may stand between an amount and its chemical. */
const REACH = 6;
const links = new Set(entriesOf(FIGURE_CUES.links).flatMap(topicsOf));

export const isReading = (name: string): name is ReadingKey => Object.hasOwn(READINGS, name);

function spotsOf(terms: Term[]): Spot[] {
  const places = terms.flatMap(({ text }, at) => (isNumber(text) ? at : []));
  return places.map((at, nth) => ({
    typed: terms[at]?.text ?? "",
    before: terms.slice((places[nth - 1] ?? -1) + 1, at),
    after: terms.slice(at + 1),
  }));
}

/** A number with a unit is the water's volume if it is that large, and otherwise an amount to add. */
function quantityAt({ typed, after }: Spot, unit: AmountUnit): Pick<Figures, "volumeL" | "amount"> {
  const count = Number(typed);
  const litresInOne = unit === "gal" || unit === "ukGal" || unit === "L" ? LITRES_PER[unit] : 0;
  const volumeL = count * (unit === "cubicMetre" ? 1000 : litresInOne);
  const next = after.slice(1, REACH);
  const isWater = volumeL >= VOLUME_LIMITS_L.min || (volumeL > 0 && startsWith(next, "{water}"));
  if (!isWater || startsWith(next, "of {product}")) {
    return { amount: { count, unit, of: after.slice(0, REACH).find((term) => startsWith([term], "{dosed}"))?.name } };
  }
  if (volumeL >= VOLUME_LIMITS_L.min && volumeL <= VOLUME_LIMITS_L.max) return { volumeL };
  throw new FigureError("Volume must be 100–500,000 L");
}

function levelAt({ typed, after }: Spot, reading: ReadingKey, units: Units): number {
  const { min, max, decimals } = READINGS[reading];
  const rangeMessage = limitMessage(reading, units);
  if (reading !== "tempC")
    return parseNumber(typed.split("/")[0] ?? "", { min, max, rangeMessage, coarse: decimals === 0 });
  const degrees = parseNumber(typed, { min, max: 122, rangeMessage });
  const saysCelsius = units === "metric" || degrees < 32 || startsWith(after, "c|celsius, degrees c|celsius");
  return degrees <= max && saysCelsius ? degrees : toCelsius(degrees);
}

function roleAt({ before }: Spot, question: string[]): "readings" | "targets" | "shifts" {
  const lead = textsOf(before);
  const isHistory = matches(lead, FIGURE_CUES.moved) || (lead.length <= 2 && matches(question, FIGURE_CUES.movedSpan));
  if (isHistory || !matches(question, FIGURE_CUES.wish)) return "readings";
  if (matches(lead, FIGURE_CUES.shift)) return "shifts";
  return matches(lead, FIGURE_CUES.target) ? "targets" : "readings";
}

/** `implied` is the reading that a number belongs to when none is named beside it: "how much acid to reach 7.4?". */
export function figuresOf(terms: Term[], units: Units, implied: ReadingKey | undefined): Figures {
  const question = textsOf(terms);
  let figures: Figures = { readings: {}, targets: {}, shifts: {} };
  let lastReading = implied;
  // In "7.8 pH, 2 FC", the pH is spoken for by the time that the 2 is read.
  let nameAfter: Term | undefined;

  for (const spot of spotsOf(withPlainCounts(terms))) {
    const { typed, before, after } = spot;
    const unit = unitAt(after);
    if (unit) figures = { ...quantityAt(spot, unit), ...figures };
    else if (startsWith(after, "%, percent")) figures.strengthPct = parseNumber(typed, STRENGTH);
    if (unit || startsWith(after, FIGURE_CUES.otherUnit)) continue;

    const nameBefore = before.findLast(({ name, topical }) => topical && !links.has(name));
    const isNamedBefore = nameBefore && nameBefore !== nameAfter && isReading(nameBefore.name);
    nameAfter = isNamedBefore ? undefined : after.find(({ text }) => !matches([text], "ppm, of, more"));
    const name = (isNamedBefore ? nameBefore : nameAfter)?.name ?? "";
    const reading = isReading(name)
      ? name
      : matches(textsOf(before), FIGURE_CUES.sameReading)
        ? lastReading
        : undefined;
    if (reading === undefined || (reading !== "tempC" && startsWith(after, "degrees"))) continue;

    const role = reading === "tempC" ? "readings" : roleAt(spot, question);
    const isShift = role === "shifts" || startsWith(after, "more ppm, ppm more|higher");
    if (isShift)
      figures.shifts[reading] =
        parseNumber(typed, { ...ANY_SIZE, coarse: true }) * (matches(question, FIGURE_CUES.down) ? -1 : 1);
    else figures[role][reading] = levelAt(spot, reading, units);
    lastReading = reading;
  }
  return figures;
}
