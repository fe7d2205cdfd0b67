import { PRODUCTS, formatNumber, formatReading, formatReadingWithUnit, type Dose, type Step } from "@/engine";

/** "Liquid chlorine, 10%". */
export const productLine = ({ product, strengthPct }: Dose) =>
  PRODUCTS[product].name + (strengthPct < 100 ? `, ${formatNumber(strengthPct, 2)}%` : "");

/** "1.0 → 4.6 ppm", "pH 8.0 → 7.5". */
export function changeLine({ change }: Step): string | null {
  if (!change) return null;
  const { reading, from, to } = change;
  return `${reading === "ph" ? "pH " : ""}${formatReading(reading, from)} → ${formatReadingWithUnit(reading, to)}`;
}
