import type { Portion } from "../products";
import type { Readings } from "../readings";
import { constantsFor } from "./constants";
import { alkalinityAt, carbonateSpecies } from "./species";
import { addSettled, type Water } from "./water";

export function phOf(water: Water): number {
  const k = constantsFor(water);
  let [low, high] = [1, 13];
  while (high - low > 1e-4) {
    const middle = (low + high) / 2;
    if (alkalinityAt(water, k, middle) < water.ta) low = middle;
    else high = middle;
  }
  return (low + high) / 2;
}

/** The `x` for which `waterWith(x)` sits at `ph`. At a fixed pH alkalinity is nearly linear, so three secants do. */
function solveForPh(ph: number, waterWith: (x: number) => Water, firstGuess: number): number {
  const imbalance = (x: number) => {
    const water = waterWith(x);
    return alkalinityAt(water, constantsFor(water), ph) - water.ta;
  };
  const atZero = imbalance(0);
  let x = firstGuess;
  for (let round = 0; round < 3 && x > firstGuess * 1e-9; round++) x *= atZero / (atZero - imbalance(x));
  return x;
}

/** The water that gives these readings. Its carbon comes out negative when no water could. */
export function waterFrom(readings: Readings & { ph: number; ta: number }): Water {
  // The stand-ins for untested readings move a dose little, or make it fall short.
  const { ph, ta, fc = 0, br = 0, ch = 200, cya = 0, salt = 500, borate = 0, tempC = 27 } = readings;
  const water = { ta, fc, br, ch, cya, salt, borate, tempC, carbon: 0, bromide: 0, oxidizer: 0, sulfate: 0 };
  return { ...water, carbon: solveForPh(ph, (carbon) => ({ ...water, carbon }), 20) };
}

/** With alkalinity unknown, doses are sized for this much, so that they can only fall short. */
export const ASSUMED_TA = 40;
const LEAST_CARBON = 2;

/** Without a TA reading, a weakly buffered water that still fits the stabilizer and borate. */
export function waterOrAssumed(readings: Readings & { ph: number }): Water {
  let water = waterFrom({ ...readings, ta: readings.ta ?? ASSUMED_TA });
  while (readings.ta === undefined && water.carbon < LEAST_CARBON) {
    water = waterFrom({ ...readings, ta: water.ta + 10 });
  }
  return water;
}

/** The amount of a product that leaves the settled water at `ph`; zero when the product cannot take it there. */
export function amountForPh(water: Water, product: Omit<Portion, "amount">, ph: number, volumeL: number): number {
  const waterWith = (amount: number) => addSettled(water, [{ ...product, amount }], volumeL);
  return Math.max(0, solveForPh(ph, waterWith, volumeL * 1e-5));
}

/** The calcite saturation index: under zero the water dissolves plaster, and over zero it can scale. */
export function saturationOf(water: Water): number {
  const k = constantsFor(water);
  return Math.log10(carbonateSpecies(water, k, 10 ** -phOf(water)).calciteProduct / k.calcite);
}
