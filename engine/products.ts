import type { ReadingKey } from "./readings";

export const PRODUCT_TYPES = [
  "liquid_chlorine",
  "trichlor_tab",
  "cal_hypo",
  "dichlor",
  "muriatic_acid",
  "dry_acid",
  "baking_soda",
  "soda_ash",
  "borax",
  "calcium_chloride",
  "cya",
  "salt",
  "bromine_tab",
  "sodium_bromide",
  "mps",
] as const;
export type ProductType = (typeof PRODUCT_TYPES)[number];

/** An amount of a product: litres of a liquid, kilograms of a solid. */
export interface Portion {
  type: ProductType;
  strengthPct: number;
  amount: number;
}

/**
 * The ppm that 1 mg of the active ingredient adds to a litre, right after mixing.
 * `oxidizer` is non-chlorine shock, counted as the chlorine that it equals.
 */
export type Effects = Partial<
  Record<"fc" | "br" | "oxidizer" | "bromide" | "ta" | "carbon" | "ch" | "cya" | "salt" | "borate" | "sulfate", number>
>;

export interface ProductFacts {
  name: string;
  form: "liquid" | "granules" | "tablets";
  /** The strength that shops usually sell, in the sense of docs/chemistry.md. */
  typicalPct: number;
  /** The strongest that is made. */
  maxPct: number;
  effects: Effects;
  /** Minutes with the pump running before anyone swims or anything else goes in. */
  mixMin: number;
  /** Kilograms in a level litre, for spoons. */
  bulkDensity?: number;
}

// Each effect is a ratio of molar masses. `ta` is as CaCO3, `salt` as NaCl, `borate` as boron and `carbon` as C.
// prettier-ignore
export const PRODUCTS: Record<ProductType, ProductFacts> = {
  liquid_chlorine:  { name: "Liquid chlorine", form: "liquid", typicalPct: 10, maxPct: 20, mixMin: 30,
                      effects: { fc: 1, ta: 0.7058, salt: 0.8242 } },
  trichlor_tab:     { name: "Chlorine tablets", form: "tablets", typicalPct: 90, maxPct: 91.5, mixMin: 0,
                      effects: { fc: 1, cya: 0.6068 } },
  cal_hypo:         { name: "Cal-hypo", form: "granules", typicalPct: 65, maxPct: 80, mixMin: 30, bulkDensity: 1,
                      effects: { fc: 1, ta: 0.7058, ch: 0.7058 } },
  dichlor:          { name: "Dichlor", form: "granules", typicalPct: 56, maxPct: 64.5, mixMin: 30, bulkDensity: 1.16,
                      effects: { fc: 1, ta: 0.3529, cya: 0.9102 } },
  muriatic_acid:    { name: "Muriatic acid", form: "liquid", typicalPct: 31.45, maxPct: 38, mixMin: 30,
                      effects: { ta: -1.3725, salt: 1.6029 } },
  dry_acid:         { name: "Dry acid", form: "granules", typicalPct: 93.2, maxPct: 100, mixMin: 30, bulkDensity: 1.4,
                      effects: { ta: -0.4168, sulfate: 0.8001 } },
  baking_soda:      { name: "Baking soda", form: "granules", typicalPct: 100, maxPct: 100, mixMin: 30, bulkDensity: 1.1,
                      effects: { ta: 0.5957, carbon: 0.14298 } },
  soda_ash:         { name: "Soda ash", form: "granules", typicalPct: 100, maxPct: 100, mixMin: 30, bulkDensity: 1.05,
                      effects: { ta: 0.9443, carbon: 0.11332 } },
  borax:            { name: "Borax", form: "granules", typicalPct: 100, maxPct: 100, mixMin: 30, bulkDensity: 0.9,
                      effects: { ta: 0.2624, borate: 0.1134 } },
  calcium_chloride: { name: "Calcium chloride", form: "granules", typicalPct: 77, maxPct: 100, mixMin: 120, bulkDensity: 0.85,
                      effects: { ch: 0.9018, salt: 1.0532 } },
  cya:              { name: "Stabilizer", form: "granules", typicalPct: 100, maxPct: 100, mixMin: 30, bulkDensity: 0.9,
                      effects: { cya: 1 } },
  salt:             { name: "Pool salt", form: "granules", typicalPct: 100, maxPct: 100, mixMin: 60, bulkDensity: 1.2,
                      effects: { salt: 1 } },
  bromine_tab:      { name: "Bromine tablets", form: "tablets", typicalPct: 96, maxPct: 100, mixMin: 0,
                      effects: { br: 1.3236, salt: 0.242 } },
  sodium_bromide:   { name: "Sodium bromide", form: "granules", typicalPct: 99, maxPct: 100, mixMin: 30, bulkDensity: 1.9,
                      effects: { bromide: 0.7766 } },
  mps:              { name: "Non-chlorine shock", form: "granules", typicalPct: 43, maxPct: 47, mixMin: 30, bulkDensity: 1.2,
                      effects: { oxidizer: 0.466, ta: -0.1644, sulfate: 0.6313 } },
};

export const isLiquid = (type: ProductType) => PRODUCTS[type].form === "liquid";
export const isAcid = (type: ProductType) => type === "muriatic_acid" || type === "dry_acid";

/** The products that leave a slow-moving reading changed for good. */
export const LASTING_SOURCES = {
  ta: [
    "muriatic_acid",
    "dry_acid",
    "baking_soda",
    "soda_ash",
    "borax",
    "trichlor_tab",
    "dichlor",
    "bromine_tab",
    "mps",
  ],
  ch: ["calcium_chloride", "cal_hypo"],
  cya: ["cya", "trichlor_tab", "dichlor"],
  salt: [
    "salt",
    "liquid_chlorine",
    "muriatic_acid",
    "calcium_chloride",
    "cal_hypo",
    "trichlor_tab",
    "dichlor",
    "bromine_tab",
  ],
  borate: ["borax"],
} satisfies Partial<Record<ReadingKey, ProductType[]>>;

/** Active ingredient in the pure compound, for labels that state purity ("99% trichlor") instead. */
const ACTIVE_WHEN_PURE: Partial<Record<ProductType, number>> = { trichlor_tab: 90 / 99, dichlor: 0.56, mps: 0.43 };

/** The strength to dose by. A percent that no product can reach is the label's purity, and is converted. */
export function dosingStrength(type: ProductType, strengthPct: number): number {
  const activeShare = ACTIVE_WHEN_PURE[type];
  if (activeShare === undefined || strengthPct <= PRODUCTS[type].maxPct) return strengthPct;
  return Math.round(strengthPct * activeShare * 10) / 10;
}

/** Grams of active ingredient in a litre of a liquid or a kilogram of a solid. */
export function activeGrams(type: ProductType, strengthPct: number): number {
  // Acid is labelled by weight, and a stronger one is also denser.
  const density = type === "muriatic_acid" ? 0.9975 + 0.00505 * strengthPct : 1;
  return dosingStrength(type, strengthPct) * 10 * density;
}
