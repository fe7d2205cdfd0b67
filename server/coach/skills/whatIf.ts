import {
  PRODUCTS,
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
import { askBack, sentences, type Inquiry, type Passage } from "../inquiry";
import { ADDED_FOR } from "../language/chemicals";
import { FigureError } from "../language/numbers";
import type { Amount } from "../language/quantities";
import { likeliestOf, ownProduct, sizeOf, typesCalled } from "../shelf";
import { LITRES_IN } from "../vocabulary/figures";
import { planFor, stepsFor } from "./plan";
import { ASK_FOR_PLAN } from "./readings";
import { nameOf, productOf } from "./wording";

const ASK_FOR_AMOUNT =
  "Tell me the product and one amount of it, by volume for a liquid or by weight for a solid, and I’ll work it out.";

/** The product that the amount is of. A pound of plain "chlorine" or "shock" is granules, and a gallon is liquid. */
function productMeant({ unit, of }: Amount, inquiry: Inquiry): ProductType | undefined {
  if (unit === "tablet") return inquiry.situation.pool.sanitizer === "bromine" ? "bromine_tab" : "trichlor_tab";
  const isUnnamedJug = !of && inquiry.readings.length === 0 && (unit === "jug" || unit === "gal");
  const types = typesCalled(isUnnamedJug ? "fc" : of, inquiry.question);
  const isEither = unit === "oz" || unit === "tbsp" || unit === "tsp";
  const fitting = types.filter((type) => isEither || isLiquid(type) === (unit === "jug" || unit in LITRES_IN));
  return likeliestOf(fitting.length > 0 ? fitting : types, inquiry);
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

function describeAdding(amount: Amount, inquiry: Inquiry): string {
  const { situation, water } = inquiry;
  const { pool, units } = situation;
  const type = productMeant(amount, inquiry);
  const size = type && sizeOf(amount.unit, type, inquiry);
  if (!type || !size) return ASK_FOR_AMOUNT;
  const strengthPct = ownProduct(type, inquiry)?.strengthPct ?? PRODUCTS[type].typicalPct;
  const portion = { type, strengthPct, amount: amount.count * size };
  if (portion.amount > MAX_AMOUNT) throw new FigureError("That amount is too large to work out");

  const effects = effectsOfAdding(situation, portion).effects.filter(
    ({ reading, change }) =>
      (readingsFor(pool).includes(reading) || type === "salt") &&
      Number(formatReading(reading, change).replace(/\D/g, "")) > 0,
  );
  effects.sort((one, other) => Number(other.reading === ADDED_FOR[type]) - Number(one.reading === ADDED_FOR[type]));
  const cya = effects.find(({ reading }) => reading === "cya")?.to ?? water.readings.cya?.value;
  const off = effects.flatMap(({ reading, to }) => {
    const level = to === null ? "ok" : judgeReading(pool, reading, to, cya).level;
    return level === "ok" ? [] : `${readingInWords(reading)} too ${level}`;
  });
  const outcome = effects.length > 0 ? listInWords(effects.map(describeEffect)) : "change nothing that a test can show";
  return sentences(
    `In ${formatVolume(pool.volumeL, units)}, that much ${productOf(type, portion.strengthPct)} (${formatExact(type, portion.amount, units)}) would ${outcome}.`,
    PRODUCTS[type].form === "tablets"
      ? "Tablets take days to do that."
      : off.length > 0 && `That would leave ${listInWords(off)}.`,
  );
}

/** What the plan pours for the same readings, which tells whether an amount is enough or too much. */
function describePlanned(types: (ProductType | undefined)[], inquiry: Inquiry): string | false {
  const readings = types.flatMap((type) => (type ? ADDED_FOR[type] : []));
  const planned = stepsFor(readings, planFor(inquiry)).flatMap(({ dose, amountText }) =>
    dose ? `${amountText} of ${productOf(dose.product, dose.strengthPct)}` : [],
  );
  return planned.length > 0 && `If none has gone in yet, your plan calls for ${listInWords(planned)}.`;
}

/** "What would 2 lb of dichlor do?" */
export function answerWhatIf(inquiry: Inquiry): Passage {
  const { amounts } = inquiry.question.figures;
  const types = new Set(amounts.map((amount) => productMeant(amount, inquiry)));
  const lines = amounts.map((amount) => describeAdding(amount, inquiry));
  if (types.size < amounts.length || lines.every((line) => line === ASK_FOR_AMOUNT)) return askBack(ASK_FOR_AMOUNT);
  if (lines.length > 1) lines.push("Each is worked out by itself. Never add them together.");
  // Once it is in, the plan's amount would only be poured on top of it.
  const planned = !amounts.some(({ isPoured }) => isPoured) && describePlanned([...types], inquiry);
  return { text: [...lines, planned].filter(Boolean).join("\n"), suggestions: [ASK_FOR_PLAN] };
}
