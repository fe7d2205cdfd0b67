import {
  PRODUCTS,
  RAISED_BY,
  dosingStrength,
  isLiquid,
  type DosableReading,
  type ProductType,
  type ReadingKey,
  type ShelfProduct,
} from "@/engine";
import type { Inquiry } from "../inquiry";
import { FigureError } from "../language/numbers";

export const isDosable = (reading: ReadingKey): reading is DosableReading => reading in RAISED_BY;

/** The products that move a reading this way at once, the usual one first. */
export function moversOf(reading: ReadingKey, rising: boolean): readonly ProductType[] {
  if (rising) return isDosable(reading) ? RAISED_BY[reading] : [];
  return reading === "ph" ? ["muriatic_acid", "dry_acid"] : [];
}

/** Of these types: the one that the question names, or else the owner's own, or else the usual one. */
export const likeliestOf = (types: readonly ProductType[], { question, situation }: Inquiry) =>
  question.products.find((type) => types.includes(type)) ??
  types.find((type) => situation.products.some((own) => own.type === type)) ??
  types[0];

export const ownProduct = (type: ProductType, { situation }: Inquiry) =>
  situation.products.find((product) => product.type === type);

/** The strength typed in the question, or else the owner's product's, or else the usual one. */
export function strengthOf(type: ProductType, inquiry: Inquiry): number {
  const { name, typicalPct, maxPct } = PRODUCTS[type];
  const typed = inquiry.question.figures.strengthPct;
  if (typed !== undefined && dosingStrength(type, typed) > maxPct) {
    throw new FigureError(`${name} is at most ${maxPct}%`);
  }
  return typed ?? ownProduct(type, inquiry)?.strengthPct ?? typicalPct;
}

/** A type alone lets the engine take the owner's product. A typed strength needs a product of its own. */
export function productToDose(type: ProductType, inquiry: Inquiry): ShelfProduct | ProductType {
  if (inquiry.question.figures.strengthPct === undefined) return type;
  const [liquidUnit, solidUnit] = inquiry.situation.units === "us" ? (["gal", "lb"] as const) : (["L", "kg"] as const);
  const container = { containerSize: 1, containerUnit: isLiquid(type) ? liquidUnit : solidUnit };
  return { type, ...container, ...ownProduct(type, inquiry), strengthPct: strengthOf(type, inquiry) };
}
