import {
  KILOGRAMS_PER,
  LITRES_PER,
  PRODUCTS,
  amountUnits,
  effectsOfAdding,
  formatExact,
  formatNumber,
  formatReading,
  formatVolume,
  isLiquid,
  judgeReading,
  listInWords,
  readingsFor,
  readingInWords,
  type Effect,
  type ProductType,
} from "@/engine";
import { MAX_AMOUNT } from "@/records/schemas";
import { sentences, type Inquiry, type Passage } from "../inquiry";
import { FigureError } from "../language/numbers";
import { mentions, readingOf } from "../question";
import type { AmountUnit } from "../vocabulary/figures";
import { likeliestOf, moversOf, ownProduct, strengthOf } from "./namedProduct";
import { ASK_FOR_PLAN } from "./readings";
import { nameOf, productOf } from "./wording";

const LITRES: Partial<Record<AmountUnit, number>> = {
  ...LITRES_PER,
  quart: LITRES_PER.gal / 4,
  pint: LITRES_PER.gal / 8,
};
const KILOGRAMS: Partial<Record<AmountUnit, number>> = KILOGRAMS_PER;

/** The product that the amount is of. A pound of plain "chlorine" or "shock" is granules, and a gallon is liquid. */
function productMeant(unit: AmountUnit, inquiry: Inquiry): ProductType | undefined {
  const { question, situation } = inquiry;
  const { of } = question.figures.amount ?? {};
  if (unit === "tablet") return situation.pool.sanitizer === "bromine" ? "bromine_tab" : "trichlor_tab";
  const named = question.products.find((type) => type === of);
  if (named) return named;

  const isAcid = of === "acid" || (of === undefined && mentions(question, "acid"));
  const [reading] = of === undefined ? question.readings : readingOf(of);
  const types = reading ? moversOf(reading, !isAcid) : [];
  const isEither = unit === "oz" || unit === "tbsp" || unit === "tsp";
  const fitting = types.filter((type) => isEither || isLiquid(type) === (unit === "jug" || unit in LITRES));
  return likeliestOf(fitting.length > 0 ? fitting : types, inquiry);
}

/** Litres or kilograms in one of the unit; undefined when the unit doesn't measure this product. */
function sizeOf(unit: AmountUnit, type: ProductType, inquiry: Inquiry): number | undefined {
  const own = amountUnits(type, inquiry.situation.units, ownProduct(type, inquiry)).find(
    (known) => known.unit === unit,
  );
  if (own) return own.size;
  if (isLiquid(type)) return LITRES[unit === "oz" ? "flOz" : unit];
  const [litres, density] = [LITRES[unit], PRODUCTS[type].bulkDensity];
  return KILOGRAMS[unit] ?? (litres && density && litres * density);
}

function describeEffect({ reading, change, from, to }: Effect): string {
  const size =
    reading === "ph"
      ? formatNumber(Math.abs(change), 1)
      : `${formatNumber(Math.abs(change), Math.abs(change) < 20 ? 1 : 0)} ppm`;
  const span =
    from === null || to === null ? "" : ` (from ${formatReading(reading, from)} to ${formatReading(reading, to)})`;
  return `${change > 0 ? "raise" : "lower"} ${nameOf(reading)} by ${size}${span}`;
}

/** "What would 2 lb of dichlor do?" */
export function answerWhatIf(inquiry: Inquiry): Passage {
  const { situation, question, water } = inquiry;
  const { pool, units } = situation;
  const { count = 0, unit = "L" } = question.figures.amount ?? {};
  const type = productMeant(unit, inquiry);
  const size = type && sizeOf(unit, type, inquiry);
  if (!type || !size) {
    return {
      text: "Tell me the product and its amount, by volume for a liquid or by weight for a solid, and I’ll work it out.",
    };
  }
  const portion = { type, strengthPct: strengthOf(type, inquiry), amount: count * size };
  if (portion.amount > MAX_AMOUNT) throw new FigureError("That amount is too large to work out");

  const effects = effectsOfAdding(situation, portion).effects.filter(
    ({ reading, change }) =>
      (readingsFor(pool).includes(reading) || type === "salt") &&
      Number(formatReading(reading, change).replace(/\D/g, "")) > 0,
  );
  const cya = effects.find(({ reading }) => reading === "cya")?.to ?? water.readings.cya?.value;
  const off = effects.flatMap(({ reading, to }) => {
    const level = to === null ? "ok" : judgeReading(pool, reading, to, cya).level;
    return level === "ok" ? [] : `${readingInWords(reading)} too ${level}`;
  });
  const outcome = effects.length > 0 ? listInWords(effects.map(describeEffect)) : "change nothing that a test can show";
  const text = sentences(
    `In ${formatVolume(pool.volumeL, units)}, that much ${productOf(type, portion.strengthPct)} (${formatExact(type, portion.amount, units)}) would ${outcome}.`,
    PRODUCTS[type].form === "tablets"
      ? "Tablets take days to do that."
      : off.length > 0 && `That would leave ${listInWords(off)}.`,
  );
  return { text, suggestions: [ASK_FOR_PLAN] };
}
