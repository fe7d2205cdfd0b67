import type { Portion, ProductType } from "../products";
import type { Limits, ReadingKey } from "../readings";
import type { Caveat, Dosing, Move, Working } from "../reasons";
import type { Situation } from "../situation";
import { riseFrom } from "../water/water";
import { toPourable } from "./pourable";
import type { Stock } from "./shelf";

/** The most that one step may move a reading. For acid that is 25 mL at 31%, and for soda ash 25 g, in 1,000 L. */
const MOST_PER_STEP: Partial<Record<ProductType, [ReadingKey, number]>> = {
  muriatic_acid: ["ta", -12.25],
  dry_acid: ["ta", -12.25],
  soda_ash: ["ta", 23.6],
  borax: ["ta", 23.6],
  baking_soda: ["ta", 65],
  calcium_chloride: ["ch", 120],
};

/** Litres or kilograms of a product that move a level by `rise`. */
export const amountForRise = (stock: Stock, level: ReadingKey | "bromide", rise: number, volumeL: number) =>
  rise / riseFrom({ ...stock, amount: 1 }, level, volumeL);

export function mostPerStep(stock: Stock, volumeL: number): number {
  const limit = MOST_PER_STEP[stock.type];
  return limit ? amountForRise(stock, ...limit, volumeL) : Infinity;
}

export interface DoseOrder {
  stock: Stock;
  exact: number;
  working: Working;
  caveats?: Caveat[];
  /** The total that rounding must stay within. */
  safe?: Partial<Limits>;
}

/** Turns an exact amount into pourable steps, as many as its size calls for. */
export function dosesOf(
  { pool, units, declined }: Situation,
  { stock, exact, working, caveats = [], safe }: DoseOrder,
): Dosing[] {
  if (!(exact > 0 && exact < pool.volumeL)) return []; // The product cannot do what is asked.
  if (declined?.includes(stock.type)) return [];
  const most = mostPerStep(stock, pool.volumeL);
  const parts = Math.max(1, Math.ceil(exact / most - 1e-9));
  const pourable = toPourable(stock, exact / parts, units, {
    min: (safe?.min ?? 0) / parts,
    max: Math.min(most, (safe?.max ?? Infinity) / parts),
  });
  return Array.from({ length: parts }, (_, index) => {
    return {
      kind: "dose",
      stock,
      exact: exact / parts,
      pourable,
      part: { number: index + 1, of: parts },
      working,
      caveats,
    };
  });
}

/** Raises a reading to a level. Rounding keeps the result between the `safe` levels. */
export function dosesToLevel(
  situation: Situation,
  stock: Stock,
  working: Extract<Working, { kind: "level" }>,
  { safe = {}, caveats }: Pick<DoseOrder, "safe" | "caveats"> = {},
): Dosing[] {
  if (working.to - working.from < 0.001) return [];
  const amountTo = (level: number) =>
    amountForRise(stock, working.reading, level - working.from, situation.pool.volumeL);
  const amounts = { min: amountTo(safe.min ?? working.from), max: amountTo(safe.max ?? Infinity) };
  return dosesOf(situation, { stock, exact: amountTo(working.to), working, caveats, safe: amounts });
}

export const portionOf = ({ stock, pourable }: Dosing): Portion => ({
  type: stock.type,
  strengthPct: stock.strengthPct,
  amount: pourable.amount,
});

/** What the moves put into the water now, as rounded. Tablets come later. */
export const portionsPoured = (moves: Move[]) =>
  moves.flatMap((move) => (move.kind === "dose" && move.working.kind !== "feed" ? [portionOf(move)] : []));
