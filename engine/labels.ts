import { PRODUCTS, dosingStrength, type ProductType } from "./products";

/** A second way in which a product's labels state its strength. */
export interface LabelVariant {
  name: string;
  maxPct: number;
  toDosing(labelPct: number): number;
  toLabel(dosingPct: number): number;
}

// Bleach weighs 1.08 kg a litre at 6% and 1.10 at 8.25%, and 1.05 g of its hypochlorite equals 1 g of chlorine.
const BLEACH = { density: 1.0267, densityPerPct: 0.00889, perChlorine: 1.05 };
const CHLORIDE_IN_DIHYDRATE = 0.755;

const rounded = (pct: number, decimals: number) => Number(pct.toFixed(decimals));

export const LABEL_VARIANTS: Partial<Record<ProductType, LabelVariant>> = {
  // Labelled by weight, where pool chlorine is labelled by volume.
  liquid_chlorine: {
    name: "Laundry bleach",
    maxPct: 10,
    toDosing: (pct) => rounded((pct * (BLEACH.density + BLEACH.densityPerPct * pct)) / BLEACH.perChlorine, 2),
    toLabel(pct) {
      const { density, densityPerPct, perChlorine } = BLEACH;
      const root = Math.sqrt(density ** 2 + 4 * densityPerPct * perChlorine * pct);
      return rounded((root - density) / (2 * densityPerPct), 2);
    },
  },
  // The label's percent counts the water that is bound in the flakes.
  calcium_chloride: {
    name: "Dihydrate",
    maxPct: 100,
    toDosing: (pct) => rounded(pct * CHLORIDE_IN_DIHYDRATE, 2),
    toLabel: (pct) => rounded(pct / CHLORIDE_IN_DIHYDRATE, 1),
  },
};

/** The strength to dose by, from the percent that a label prints. */
export const strengthFromLabel = (type: ProductType, labelPct: number, variant?: LabelVariant) =>
  variant ? variant.toDosing(labelPct) : dosingStrength(type, labelPct);

/** The highest percent that a real label prints. It is 100 wherever a label may state purity. */
export function strongestLabel(type: ProductType, variant?: LabelVariant): number {
  const { maxPct } = variant ?? PRODUCTS[type];
  return dosingStrength(type, 100) <= maxPct ? 100 : maxPct;
}
