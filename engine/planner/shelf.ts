import { PRODUCTS, dosingStrength, isLiquid, type ProductType } from "../products";
import type { ShelfProduct, Situation } from "../situation";
import { KILOGRAMS_PER, LITRES_PER, type Units } from "../units";

/** A product as the planner doses it: from the owner's shelf, or a typical one to buy. */
export interface Stock extends ShelfProduct {
  mustBuy: boolean;
}

export const SMALL_TABLET_GRAMS = 14;

export function typicalStock(type: ProductType, units: Units): Stock {
  const product = { type, strengthPct: PRODUCTS[type].typicalPct, mustBuy: true };
  if (units === "us") {
    if (isLiquid(type)) return { ...product, containerSize: 1, containerUnit: "gal" };
    return { ...product, containerSize: type === "salt" ? 40 : 5, containerUnit: "lb" };
  }
  if (isLiquid(type)) return { ...product, containerSize: 5, containerUnit: "L" };
  return { ...product, containerSize: type === "salt" ? 25 : 2, containerUnit: "kg" };
}

export const ownedStock = (product: ShelfProduct): Stock => ({
  ...product,
  strengthPct: dosingStrength(product.type, product.strengthPct),
  mustBuy: false,
});

/** The first of `types` that the owner has; with none of them, a typical `toBuy`. */
export function pickStock({ products, units }: Situation, types: ProductType[], toBuy: ProductType): Stock {
  const [owned] = types.flatMap((type) => products.filter((product) => product.type === type));
  return owned ? ownedStock(owned) : typicalStock(toBuy, units);
}

export const stockOf = (situation: Situation, type: ProductType) => pickStock(situation, [type], type);

/** Litres or kilograms in a full container; null when its unit does not suit the product. */
export function containerAmount({ type, containerSize, containerUnit }: ShelfProduct): number | null {
  if (containerUnit === "gal" || containerUnit === "L") {
    return isLiquid(type) ? containerSize * LITRES_PER[containerUnit] : null;
  }
  return isLiquid(type) ? null : containerSize * KILOGRAMS_PER[containerUnit];
}

/** What is bought by the bag and goes in by the bag. */
export const isBagged = (product: ShelfProduct) =>
  ["salt", "calcium_chloride", "baking_soda"].includes(product.type) && (containerAmount(product) ?? 0) >= 4;

/** A 3-inch tablet is 8 oz where it is sold by the pound, and 200 g elsewhere. */
export function tabletKilograms({ type, tabletGrams, containerUnit }: ShelfProduct): number {
  const usualGrams = type === "bromine_tab" ? 20 : containerUnit === "lb" ? 227 : 200;
  return (tabletGrams ?? usualGrams) / 1000;
}
