import { PRODUCTS, isLiquid, type PoolKind, type ProductType, type Sanitizer, type Units } from "@/engine";
import type { Preset, Unit } from "./quantity";

/** How a product is sold. */
interface Packaging {
  purpose: string;
  /** The words to look for on the label, beside the percent. */
  ingredient: string;
  strengths: number[];
  /** Container sizes in gallons or pounds, and in litres or kilograms. The first is the commonest. */
  us: number[];
  metric: number[];
}

const JUGS = { us: [1, 2.5, 5], metric: [5, 10, 20] };
const BUCKETS = { us: [5, 25, 50], metric: [1, 5, 10] };
const TUBS = { us: [5, 10, 25], metric: [1, 2, 5] };
const BOXES = { us: [4, 12, 25], metric: [1, 2, 5] };
const BOTTLES = { us: [1, 2, 5], metric: [0.5, 1, 2] };

// prettier-ignore
export const PACKAGING: Record<ProductType, Packaging> = {
  liquid_chlorine:  { ...JUGS, purpose: "Keeps the water clean", strengths: [6, 10, 12.5], ingredient: "“sodium hypochlorite”" },
  trichlor_tab:     { ...BUCKETS, purpose: "Feed chlorine slowly", strengths: [90, 99], ingredient: "“available chlorine” or, failing that, “trichlor”" },
  cal_hypo:         { ...BOTTLES, purpose: "Chlorine that adds calcium", strengths: [53, 65, 73], ingredient: "“calcium hypochlorite”" },
  dichlor:          { ...BOTTLES, purpose: "Chlorine that adds stabilizer", strengths: [56, 62, 99], ingredient: "“available chlorine” or, failing that, “dichlor”" },
  muriatic_acid:    { ...JUGS, purpose: "Lowers pH", strengths: [14.5, 20, 31.45], ingredient: "“hydrochloric acid”. 20° Baumé is 31.45%" },
  dry_acid:         { ...TUBS, purpose: "Lowers pH", strengths: [93.2, 100], ingredient: "“sodium bisulfate”" },
  baking_soda:      { ...BOXES, purpose: "Raises alkalinity", strengths: [100], ingredient: "“sodium bicarbonate”" },
  soda_ash:         { ...TUBS, purpose: "Raises pH", strengths: [100], ingredient: "“sodium carbonate”" },
  borax:            { ...BOXES, purpose: "Raises pH gently", strengths: [100], ingredient: "“sodium tetraborate decahydrate”" },
  calcium_chloride: { ...TUBS, purpose: "Raises calcium", strengths: [77, 94, 100], ingredient: "“calcium chloride”" },
  cya:              { ...BOXES, purpose: "Sunscreen for chlorine", strengths: [100], ingredient: "“cyanuric acid”, in granules. The liquid kind is another product" },
  salt:             { us: [40, 50], metric: [25, 20, 10], purpose: "Feeds the salt cell", strengths: [100], ingredient: "“sodium chloride”" },
  bromine_tab:      { ...BOTTLES, purpose: "Feed bromine slowly", strengths: [96, 98], ingredient: "“BCDMH”, or a long name that ends in “hydantoin”" },
  sodium_bromide:   { ...BOTTLES, purpose: "Starts bromine in fresh water", strengths: [99], ingredient: "“sodium bromide”, in granules" },
  mps:              { ...BOTTLES, purpose: "Wakes up used bromine", strengths: [31, 38, 43], ingredient: "“potassium peroxymonosulfate”" },
};

/** For the products with a second kind of label: the usual kind's name, and the second kind's strengths. */
export const VARIANT_PACKAGING: Partial<Record<ProductType, { usualName: string; strengths: number[] }>> = {
  liquid_chlorine: { usualName: "Pool chlorine", strengths: [6, 7.5, 8.25] },
  calcium_chloride: { usualName: "Plain", strengths: [100] },
};

const presetsOf = (amounts: number[], unit: Unit): Preset[] => amounts.map((amount) => ({ amount, unit }));

export const productName = (type: ProductType) => (type === "cya" ? "Stabilizer (CYA)" : PRODUCTS[type].name);

export const strengthPresets = (type: ProductType, variant: boolean) =>
  presetsOf(((variant && VARIANT_PACKAGING[type]) || PACKAGING[type]).strengths, "%");

export const usualStrength = (type: ProductType, variant: boolean): Preset =>
  (variant && strengthPresets(type, variant)[0]) || { amount: PRODUCTS[type].typicalPct, unit: "%" };

export function containerPresets(type: ProductType, units: Units): Preset[] {
  const unitIn = isLiquid(type) ? ({ us: "gal", metric: "L" } as const) : ({ us: "lb", metric: "kg" } as const);
  return presetsOf(PACKAGING[type][units], unitIn[units]);
}

export const containerUnits = (type: ProductType): Unit[] =>
  isLiquid(type) ? ["gal", "fl oz", "L"] : ["lb", "oz", "kg", "g"];

/** None for a product that is not sold as tablets. */
export function tabletPresets(type: ProductType, units: Units): Preset[] {
  if (type === "bromine_tab") return presetsOf([20, 15], "g");
  if (type !== "trichlor_tab") return [];
  return units === "us" ? presetsOf([8, 7, 0.5], "oz") : presetsOf([200, 250, 20], "g");
}

export const CELL_UNITS: Record<Units, Unit> = { us: "lb a day", metric: "g an hour" };

/** Common salt cells, at their makers' ratings. */
export const CELL_PRESETS: Preset[] = [
  { name: "Pentair IC20", amount: 0.7, unit: "lb a day" },
  { name: "Pentair IC40", amount: 1.4, unit: "lb a day" },
  { name: "Pentair IC60", amount: 2, unit: "lb a day" },
  { name: "Hayward T-15", amount: 1.45, unit: "lb a day" },
];

// No trichlor is offered for a tub, where one tablet is far too much.
const SANITIZING: Record<Sanitizer, Record<PoolKind, [ProductType, ...ProductType[]]>> = {
  liquid: { pool: ["liquid_chlorine"], hottub: ["liquid_chlorine", "dichlor"] },
  tablet: { pool: ["trichlor_tab", "liquid_chlorine"], hottub: ["dichlor", "liquid_chlorine"] },
  salt: { pool: ["salt", "liquid_chlorine"], hottub: ["salt", "liquid_chlorine"] },
  bromine: { pool: ["bromine_tab", "liquid_chlorine"], hottub: ["bromine_tab", "sodium_bromide", "mps"] },
};

/** What an owner of this water most likely has, the main product first. */
export function likelyProducts(kind: PoolKind, sanitizer: Sanitizer): [ProductType, ...ProductType[]] {
  const acid = kind === "hottub" ? "dry_acid" : "muriatic_acid";
  const stabilizer: ProductType[] = kind === "pool" && (sanitizer === "liquid" || sanitizer === "salt") ? ["cya"] : [];
  return [...SANITIZING[sanitizer][kind], acid, "baking_soda", ...stabilizer];
}
