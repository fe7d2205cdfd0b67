import { suspicionsAbout } from "./knowledge/doubts";
import { surveyOf } from "./knowledge/survey";
import { ladderFor, measureWithin, unitSize, type MeasureUnit } from "./planner/pourable";
import { isBagged, typicalStock } from "./planner/shelf";
import { PRODUCTS, dosingStrength, type Portion, type ProductType } from "./products";
import type { ReadingKey, Readings } from "./readings";
import type { Measure } from "./results";
import type { ShelfProduct, Situation } from "./situation";
import type { Units } from "./units";
import { formatExact, formatPourable, measureOf, unitName } from "./wording/amounts";
import { suspicionInWords } from "./wording/doubts";

// Help with what an owner enters by hand: readings and amounts.

export interface Doubt {
  reading: ReadingKey;
  title: string;
  text: string;
  /** The value that was probably meant, where there is one. */
  meant: number | null;
}

/** Questions to ask before saving a test. `situation` holds the tests from before it. */
export const doubtsAbout = (situation: Situation, readings: Readings): Doubt[] =>
  suspicionsAbout(readings, surveyOf(situation).known).map((suspicion) => ({
    reading: suspicion.reading,
    meant: "meant" in suspicion ? suspicion.meant : null,
    ...suspicionInWords(suspicion),
  }));

export interface AmountUnit {
  unit: MeasureUnit;
  label: string;
  /** Litres or kilograms in one. */
  size: number;
}

const TYPED_UNITS: Record<"liquid" | "granules" | "tablets", Record<Units, MeasureUnit[]>> = {
  liquid: { us: ["jug", "gal", "cup", "flOz"], metric: ["jug", "L", "mL"] },
  granules: { us: ["bag", "lb", "oz", "tbsp", "tsp"], metric: ["bag", "kg", "g"] },
  tablets: { us: ["tablet", "lb", "oz"], metric: ["tablet", "kg", "g"] },
};

/** The units in which an owner may type an amount. Jugs and bags are offered only for a product on the shelf. */
export function amountUnits(type: ProductType, units: Units, owned?: ShelfProduct): AmountUnit[] {
  return TYPED_UNITS[PRODUCTS[type].form][units].flatMap((unit) => {
    const offered = unit === "jug" ? owned : unit === "bag" ? owned && isBagged(owned) : true;
    const size = offered ? unitSize(owned ?? typicalStock(type, units), unit) : null;
    return size === null ? [] : [{ unit, label: unitName(unit, 2), size }];
  });
}

/** An amount that was really added, in the handiest measure that is true to 2%. */
export function describePortion(
  { type, strengthPct, amount }: Portion,
  products: ShelfProduct[],
  units: Units,
): { amountText: string; exactText: string; measure: Measure } {
  const ofType = products.filter((product) => product.type === type);
  const strength = dosingStrength(type, strengthPct);
  const owned = ofType.find((product) => dosingStrength(type, product.strengthPct) === strength) ?? ofType[0];
  const product = owned ?? typicalStock(type, units);
  const ladder = ladderFor(product, units).filter(([unit]) => owned || (unit !== "jug" && unit !== "bag"));
  const pourable = measureWithin(product, amount, { min: amount * 0.98, max: amount * 1.02 }, ladder);
  return {
    amountText: formatPourable(pourable),
    exactText: formatExact(type, amount, units),
    measure: measureOf(pourable),
  };
}
