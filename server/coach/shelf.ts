import {
  LABEL_VARIANTS,
  PRODUCTS,
  RAISED_BY,
  amountUnits,
  dosingStrength,
  isLiquid,
  type DosableReading,
  type ProductType,
  type ReadingKey,
  type ShelfProduct,
  type Situation,
} from "@/engine";
import { isProduct, readingOf } from "./language/chemicals";
import { FigureError } from "./language/numbers";
import { matches } from "./language/patterns";
import type { Question } from "./question";
import { KILOGRAMS_IN, LITRES_IN, type AmountUnit } from "./vocabulary/figures";
import { LAUNDRY_BLEACH } from "./vocabulary/impliedFigures";

interface Asked {
  question: Question;
  situation: Situation;
}

export const isDosable = (reading: ReadingKey): reading is DosableReading => reading in RAISED_BY;

/** The products that move a reading this way at once, the usual one first. */
export function moversOf(reading: ReadingKey, rising: boolean): readonly ProductType[] {
  if (rising) return isDosable(reading) ? RAISED_BY[reading] : [];
  return reading === "ph" ? ["muriatic_acid", "dry_acid"] : [];
}

/** The products that a name such as "acid" may stand for. With no name, those for the question's first reading. */
export function typesCalled(name: string | undefined, question: Question): readonly ProductType[] {
  if (name && isProduct(name)) return [name];
  const [reading] = name ? readingOf(name) : question.readings;
  return reading
    ? moversOf(reading, name !== "acid" && !(name === "ph" && question.products.includes("dry_acid")))
    : [];
}

/** Of these types: the one that the question names, or else the owner's own, or else the usual one. */
export const likeliestOf = (types: readonly ProductType[], { question, situation }: Asked) =>
  question.products.find((type) => types.includes(type)) ??
  types.find((type) => situation.products.some((own) => own.type === type)) ??
  types[0];

export const ownProduct = (type: ProductType, { situation }: Asked) =>
  situation.products.find((product) => product.type === type);

/** Litres or kilograms in one of the unit; undefined when the unit doesn't measure this product. */
export function sizeOf(unit: AmountUnit, type: ProductType, asked: Asked): number | undefined {
  const own = amountUnits(type, asked.situation.units, ownProduct(type, asked)).find((known) => known.unit === unit);
  if (own) return own.size;
  if (isLiquid(type)) return LITRES_IN[unit === "oz" ? "flOz" : unit];
  const [litres, density] = [LITRES_IN[unit], PRODUCTS[type].bulkDensity];
  return KILOGRAMS_IN[unit] ?? (litres && density && litres * density);
}

/** Each strength in the question, with its product and, for laundry bleach, the strength that it doses as. */
export function strengthsTyped(asked: Asked) {
  const { question } = asked;
  const bleach = LABEL_VARIANTS.liquid_chlorine;
  return question.figures.strengths.map(({ pct, of }) => {
    const type = likeliestOf(typesCalled(of, question), asked);
    const isBleach = type === "liquid_chlorine" && matches(question.words, LAUNDRY_BLEACH);
    return { type, labelPct: pct, pct: isBleach && bleach && pct < bleach.maxPct ? bleach.toDosing(pct) : pct };
  });
}

/** The owner's products, with any strength or container size that the question gives. */
export function shelfAsTyped(asked: Asked): ShelfProduct[] {
  const { question, situation } = asked;
  let shelf = [...situation.products];
  const amend = (type: ProductType, changes: Partial<ShelfProduct>) => {
    const [liquidUnit, solidUnit] = situation.units === "us" ? (["gal", "lb"] as const) : (["L", "kg"] as const);
    const containerUnit = isLiquid(type) ? liquidUnit : solidUnit;
    const usual = { type, strengthPct: PRODUCTS[type].typicalPct, containerSize: 1, containerUnit };
    const product = shelf.find((own) => own.type === type) ?? usual;
    shelf = [{ ...product, ...changes }, ...shelf.filter((own) => own.type !== type)];
  };

  for (const { type, pct } of strengthsTyped(asked)) {
    if (!type) continue;
    const { name, maxPct } = PRODUCTS[type];
    if (dosingStrength(type, pct) > maxPct) throw new FigureError(`${name} is at most ${maxPct}%`);
    amend(type, { strengthPct: pct });
  }
  for (const { count, unit, of } of question.figures.amounts.filter(({ isContainer }) => isContainer)) {
    const type = likeliestOf(typesCalled(of, question), asked);
    const size = type && (isLiquid(type) ? LITRES_IN : KILOGRAMS_IN)[unit];
    if (type && size) amend(type, { containerSize: count * size, containerUnit: isLiquid(type) ? "L" : "kg" });
  }
  return shelf;
}
