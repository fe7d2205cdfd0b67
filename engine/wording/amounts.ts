import type { MeasureUnit, Pourable } from "../planner/pourable";
import { isBagged, tabletKilograms, type Stock } from "../planner/shelf";
import { PRODUCTS, isLiquid, type ProductType } from "../products";
import type { Measure } from "../results";
import { KILOGRAMS_PER, LITRES_PER, type Units } from "../units";
import { formatNumber, formatSignificant } from "./numbers";

const QUARTERS = ["", "¼", "½", "¾"];
const COUNTED: MeasureUnit[] = ["jug", "bag", "tablet", "cup"];
const DECIMAL: MeasureUnit[] = ["L", "mL", "kg", "g"];

export const unitName = (unit: MeasureUnit, count: number) =>
  unit === "flOz" ? "fl oz" : COUNTED.includes(unit) && count > 1 ? `${unit}s` : unit;

function formatQuarters(count: number): string {
  const whole = Math.floor(count);
  return `${whole > 0 ? formatNumber(whole) : ""}${QUARTERS[Math.round((count - whole) * 4)]}`;
}

/** "½ jug", "2¼ cups", "450 mL". */
export const formatPourable = ({ unit, count }: Pourable) =>
  `${DECIMAL.includes(unit) ? formatSignificant(count, 5) : formatQuarters(count)} ${unitName(unit, count)}`;

/** "2.04 L", "27 mL", "1.5 kg". */
export function formatMetric(type: ProductType, amount: number): string {
  const [large, small] = isLiquid(type) ? ["L", "mL"] : ["kg", "g"];
  if (amount >= 0.9995) return `${formatSignificant(amount, 3)} ${large}`;
  return `${formatSignificant(amount * 1000, 2)} ${small}`;
}

function formatCustomary(type: ProductType, amount: number): string | null {
  const [large, largeSize, small, smallSize] = isLiquid(type)
    ? ["gal", LITRES_PER.gal, "fl oz", LITRES_PER.flOz]
    : ["lb", KILOGRAMS_PER.lb, "oz", KILOGRAMS_PER.oz];
  if (amount >= largeSize) return `${formatSignificant(amount / largeSize, 3)} ${large}`;
  return amount >= smallSize / 2 ? `${formatSignificant(amount / smallSize, 2)} ${small}` : null;
}

/** "2.04 L · 69 fl oz" for a US owner, and "2.04 L" for a metric one. */
export function formatExact(type: ProductType, amount: number, units: Units): string {
  const customary = units === "us" ? formatCustomary(type, amount) : null;
  return customary ? `${formatMetric(type, amount)} · ${customary}` : formatMetric(type, amount);
}

export function measureOf({ unit, count, amount }: Pourable): Measure {
  if (unit === "jug" || unit === "bag" || unit === "tablet" || unit === "cup") return { vessel: unit, count };
  if (unit === "gal") return { vessel: "jug", count };
  if (unit === "tbsp" || unit === "tsp") return { vessel: "spoon", count };
  if (unit === "flOz") return { vessel: "cup", count: amount / LITRES_PER.cup };
  if (unit === "L" || unit === "mL") return { vessel: "cup", count: amount > 0.25 ? amount : amount / 0.25 };
  return { vessel: "scale", count: 1 };
}

export const productName = (type: ProductType) => PRODUCTS[type].name.toLowerCase();

export const formatContainer = ({ containerSize, containerUnit }: Stock) =>
  `${formatNumber(containerSize, 2)} ${containerUnit}`;

/** "Your 1 gal jug, 10%", or "To buy: 40 lb bag". */
export function describeStock(stock: Stock): string {
  const { form } = PRODUCTS[stock.type];
  const strength = `${formatNumber(stock.strengthPct, 2)}%`;
  const packaging = {
    liquid: `${formatContainer(stock)} jug, ${strength}`,
    tablets: `${formatNumber(tabletKilograms(stock) * 1000)} g tablets, ${strength}`,
    granules: isBagged(stock)
      ? `${formatContainer(stock)} bag${stock.strengthPct < 99 ? `, ${strength}` : ""}`
      : `${strength} granules`,
  }[form];
  return `${stock.mustBuy ? "To buy:" : "Your"} ${packaging}`;
}
