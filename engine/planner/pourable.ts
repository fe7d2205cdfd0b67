import { PRODUCTS, isAcid } from "../products";
import type { Limits } from "../readings";
import type { ShelfProduct } from "../situation";
import { KILOGRAMS_PER, LITRES_PER, type Units } from "../units";
import { containerAmount, isBagged, tabletKilograms } from "./shelf";

export type MeasureUnit =
  "jug" | "bag" | "tablet" | "gal" | "cup" | "flOz" | "tbsp" | "tsp" | "L" | "mL" | "lb" | "oz" | "kg" | "g";

/** `count` of `unit`, which comes to `amount` litres or kilograms. */
export interface Pourable {
  unit: MeasureUnit;
  count: number;
  amount: number;
}

/** A unit, the steps that it is measured in, and the fewest and most of it that are handy. */
type Rung = [unit: MeasureUnit, steps: number[], fewest: number, most: number];

const JUGS: Rung = ["jug", [1, 0.5, 0.25], 0.25, Infinity];
const BAGS: Rung = ["bag", [1, 0.5], 0.5, Infinity];
const TABLETS: Rung = ["tablet", [1], 1, Infinity];

// Handiest first.
// prettier-ignore
const LADDERS: Record<"liquid" | "solid", Record<Units, Rung[]>> = {
  liquid: {
    us: [JUGS, ["cup", [0.5], 1, 16], ["gal", [0.25], 1, Infinity], ["cup", [0.25], 0.5, 4],
         ["flOz", [1], 1, 256], ["flOz", [0.5, 0.25], 1, 8], ["mL", [1], 1, 250]],
    metric: [JUGS, ["L", [0.5, 0.1], 1, Infinity], ["mL", [50, 10, 5, 1], 1, 999]],
  },
  solid: {
    us: [["lb", [1, 0.5, 0.25], 1, Infinity], ["oz", [1, 0.5], 2, 48], ["tbsp", [1, 0.5], 1, 6],
         ["tsp", [1, 0.5, 0.25], 0.25, 8], ["g", [1], 1, 150]],
    metric: [["kg", [0.5, 0.1], 1, Infinity], ["g", [50, 10, 5, 1], 5, 999], ["tsp", [0.5, 0.25], 0.25, 1]],
  },
};

/** Litres or kilograms in one of a unit; null where the product cannot be measured in it. */
export function unitSize(product: ShelfProduct, unit: MeasureUnit): number | null {
  if (unit === "jug" || unit === "bag") return containerAmount(product);
  if (unit === "tablet") return tabletKilograms(product);
  if (unit === "lb" || unit === "oz" || unit === "kg" || unit === "g") return KILOGRAMS_PER[unit];
  if (unit !== "tbsp" && unit !== "tsp") return LITRES_PER[unit];
  const { bulkDensity } = PRODUCTS[product.type];
  return bulkDensity === undefined ? null : LITRES_PER[unit] * bulkDensity;
}

export function ladderFor(product: ShelfProduct, units: Units): Rung[] {
  const { form } = PRODUCTS[product.type];
  if (form === "liquid") return LADDERS.liquid[units];
  const whole = form === "tablets" ? [TABLETS] : isBagged(product) ? [BAGS] : [];
  return [...whole, ...LADDERS.solid[units]];
}

/** The first measure on the ladder that lands within `allowed`, or else millilitres or grams, as finely as it takes. */
export function measureWithin(product: ShelfProduct, exact: number, allowed: Limits, ladder: Rung[]): Pourable {
  const smallest = PRODUCTS[product.type].form === "liquid" ? "mL" : "g";
  const decade = 10 ** Math.floor(Math.log10(exact * 1000));
  const finest: Rung = [smallest, [decade / 10, decade / 100, decade / 1000], 0, Infinity];

  for (const [unit, steps, fewest, most] of [...ladder, finest]) {
    const size = unitSize(product, unit);
    if (size === null) continue;
    const counts = steps.flatMap((step) =>
      [Math.round, Math.floor, Math.ceil].map((to) => to(exact / size / step) * step),
    );
    const fits = (count: number) =>
      count * size >= allowed.min * (1 - 1e-9) && count * size <= allowed.max * (1 + 1e-9);
    const count = counts.find((candidate) => candidate >= fewest && candidate <= most && fits(candidate));
    if (count !== undefined) return { unit, count, amount: count * size };
  }
  return { unit: smallest, count: exact * 1000, amount: exact };
}

/** Liquid chlorine goes by the nearest quarter of its container, or by the other neighbor where that is unsafe. */
function quarterJugs(product: ShelfProduct, exact: number, safe: Limits): Pourable | undefined {
  const jug = containerAmount(product);
  if (jug === null || exact < jug / 4) return undefined;
  return [Math.round, Math.ceil, Math.floor]
    .map((to): Pourable => {
      const count = to((exact / jug) * 4) / 4;
      return { unit: "jug", count, amount: count * jug };
    })
    .find(({ amount }) => amount >= safe.min && amount <= safe.max && Math.abs(amount / exact - 1) <= 0.34);
}

/** The handiest measure within 10% of `exact`, and within the `safe` amounts. Acid is never rounded up. */
export function toPourable(product: ShelfProduct, exact: number, units: Units, limits: Partial<Limits> = {}): Pourable {
  const safe = { min: Math.min(exact, limits.min ?? 0), max: Math.max(exact, limits.max ?? Infinity) };
  const isChlorine = product.type === "liquid_chlorine";
  const slack = isChlorine ? 0.05 : 0.099;
  const allowed = {
    min: Math.max(safe.min, exact * (1 - slack)),
    max: Math.min(safe.max, isAcid(product.type) ? exact : exact * (1 + slack)),
  };
  const ladder = ladderFor(product, units).filter((rung) => !isChlorine || rung !== JUGS);
  return (isChlorine ? quarterJugs(product, exact, safe) : undefined) ?? measureWithin(product, exact, allowed, ladder);
}
