import type { KnownReading } from "../knowledge/known";
import type { Survey } from "../knowledge/survey";
import type { Portion } from "../products";
import { SWIMMABLE_PH } from "../ranges";
import type { Limits } from "../readings";
import type { Caveat, Dosing } from "../reasons";
import type { Situation } from "../situation";
import { amountForPh, phOf } from "../water/equilibrium";
import { addSettled, type Water } from "../water/water";
import { PH_MARGINS, raiseAlkalinity, stabilizerStillToCome } from "./balancers";
import { amountForRise, dosesOf, mostPerStep, portionsPoured } from "./dosing";
import { pickStock, type Stock } from "./shelf";

/** What test kits can show. Past either end, the true pH may be much further out. */
const PH_SCALE: Limits = { min: 6.8, max: 8.4 };
/** No step takes pH past these on the way. */
const PH_IN_PASSING: Limits = { min: 7.1, max: 7.85 };
/** Past this many parts, a retest is worth more than the sum. */
const MOST_PARTS = 8;
const LOW_AIM = 7.25;
/** Tablets pull pH down all week, so their pools start it higher. */
const TABLET_AIM = 7.6;

/** The rest of the plan, which the pH step must allow for. */
export interface Sequel {
  /** Sanitizer, salt and calcium. */
  quick: Portion[];
  /** All the stabilizer that is wanted. It is staged if pH cannot bear it. */
  stabilizer: Portion[];
  feedsTablets: boolean;
}

interface Correction {
  stock: Stock;
  exact: number;
  safe?: Partial<Limits>;
  caveats: Caveat[];
}

/** A tub needs so little that granules are easier, and safer, to measure. */
export function acidStock({ situation, pool }: Survey): Stock {
  const preferred = pool.kind === "hottub" ? "dry_acid" : "muriatic_acid";
  return pickStock(situation, [preferred, "muriatic_acid", "dry_acid"], preferred);
}

/** Borax adds less alkalinity than soda ash for the same move, but its borate builds up. */
export function baseStock({ situation, ranges }: Survey, water: Water): Stock {
  if (water.borate >= 50) return pickStock(situation, ["soda_ash"], "soda_ash");
  return pickStock(situation, water.ta > ranges.ta.max ? ["borax", "soda_ash"] : ["soda_ash", "borax"], "soda_ash");
}

/** The water after the quick steps, with the baking soda that would follow `dose`, but without the dose itself. */
function waterAround(survey: Survey, water: Water, sequel: Sequel, dose: Portion[] = []): Water {
  const { volumeL } = survey.pool;
  const afterQuick = addSettled(water, sequel.quick, volumeL);
  const soda = raiseAlkalinity(survey, addSettled(afterQuick, dose, volumeL).ta);
  return addSettled(afterQuick, portionsPoured(soda), volumeL);
}

function lower(survey: Survey, water: Water, sequel: Sequel, aim: number, caveats: Caveat[]): Correction {
  const { volumeL } = survey.pool;
  const stock = acidStock(survey);
  const amountTo = (from: Water, ph: number) => amountForPh(from, stock, ph, volumeL);
  const slow = [...sequel.stabilizer, ...stabilizerStillToCome(survey)];
  const most = amountTo(water, PH_IN_PASSING.min);

  // Acid may call for baking soda, which calls for more acid. Three rounds settle it.
  let [exact, least] = [0, 0];
  for (let round = 0; round < 3; round++) {
    const around = waterAround(survey, water, sequel, [{ ...stock, amount: exact }]);
    // Stabilizer takes days to do its share, and pH must be in range meanwhile.
    least = Math.max(amountTo(around, PH_MARGINS.max), amountTo(water, PH_IN_PASSING.max));
    exact = Math.min(most, Math.max(least * 1.1, amountTo(addSettled(around, slow, volumeL), aim)));
  }
  return { stock, exact, safe: least < exact * 0.95 ? { min: least } : {}, caveats };
}

function raise(survey: Survey, water: Water, sequel: Sequel, aim: number): Correction {
  const { volumeL } = survey.pool;
  const stock = baseStock(survey, water);
  const amountTo = (from: Water, ph: number) => amountForPh(from, stock, ph, volumeL);

  // Enough of it makes the baking soda needless, and then has to do its work too.
  let correction: Correction = { stock, exact: 0, caveats: [] };
  for (let round = 0; round < 3; round++) {
    const around = waterAround(survey, water, sequel, [{ ...stock, amount: correction.exact }]);
    const final = addSettled(around, sequel.stabilizer, volumeL);
    const max = Math.min(amountTo(water, PH_IN_PASSING.max), amountTo(around, survey.ranges.ph.max));
    const wanted = Math.min(max, amountTo(final, aim));
    const taAllows = amountForRise(stock, "ta", survey.ranges.ta.max - final.ta, volumeL);
    const exact = Math.min(wanted, Math.max(taAllows, amountTo(final, 7.3)));
    const min = amountTo(final, PH_MARGINS.min);
    const safe = min < max * 0.9 ? { min, max } : { max };
    correction = { stock, exact, safe, caveats: exact < wanted ? [{ kind: "ta_limit" }] : [] };
  }
  return correction;
}

/** One capped helping toward the near edge of the range. */
function firstHelping(survey: Survey, water: Water, ph: number): Correction {
  const [stock, edge] = ph > PH_SCALE.max ? [acidStock(survey), PH_MARGINS.max] : [baseStock(survey, water), LOW_AIM];
  const { volumeL } = survey.pool;
  const exact = Math.min(mostPerStep(stock, volumeL), amountForPh(water, stock, edge, volumeL));
  return { stock, exact, caveats: [{ kind: "off_scale" }] };
}

export const isOffScale = (ph: number) => ph < PH_SCALE.min || ph > PH_SCALE.max;

function chooseCorrection(survey: Survey, water: Water, ph: number, sequel: Sequel): Correction | null {
  if (isOffScale(ph)) return firstHelping(survey, water, ph);
  const { situation, pool, known, ranges } = survey;
  const around = waterAround(survey, water, sequel);
  const drift = phOf(around) - phOf(water);
  // pH on the edge of its range is left alone unless the other steps move it.
  const moved = Math.abs(drift) > 0.004;
  const [heading, limits] = moved ? [ph + drift, PH_MARGINS] : [ph, ranges.ph];
  const isHigh = ph > SWIMMABLE_PH.max || (heading > limits.max && (ph > ranges.ph.max || drift > 0));
  const isLow = heading < limits.min && (ph < ranges.ph.min || drift < 0);
  const untreated = !survey.water?.treated;

  if (situation.rescueRunning) {
    if (heading > 7.45 && untreated) return lower(survey, water, sequel, LOW_AIM, [{ kind: "rescue_ph" }]);
    return heading < SWIMMABLE_PH.min ? raise(survey, water, sequel, LOW_AIM) : null;
  }

  const aim = sequel.feedsTablets ? TABLET_AIM : ranges.ph.target;
  if (isHigh) return lower(survey, water, sequel, aim, []);
  if (isLow) return raise(survey, water, sequel, aim);

  const [stabilizer] = sequel.stabilizer;
  if (stabilizer) {
    // pH is lifted ahead of stabilizer only when there is no room for even a third of it.
    const room = amountForPh(around, stabilizer, PH_MARGINS.min, pool.volumeL);
    return room < stabilizer.amount / 3 && known.ta?.fresh ? raise(survey, water, sequel, aim) : null;
  }
  const wearsDownTa = around.ta > ranges.ta.max && heading >= 7.55 && untreated && known.ta?.fresh;
  return wearsDownTa && !sequel.feedsTablets ? lower(survey, water, sequel, LOW_AIM, [{ kind: "lowering_ta" }]) : null;
}

/** A pH dose of `exact`, in steps, with the pH that it reaches by itself. */
export function phDoses(
  situation: Situation,
  water: Water,
  { stock, exact: wanted, safe, caveats }: Correction,
  { from, taKnown, source }: { from: number; taKnown: boolean; source?: KnownReading },
): Dosing[] {
  const exact = Math.min(wanted, MOST_PARTS * mostPerStep(stock, situation.pool.volumeL));
  const to = phOf(addSettled(water, [{ ...stock, amount: exact }], situation.pool.volumeL));
  if (Math.abs(to - from) < 0.02) return [];
  return dosesOf(situation, {
    stock,
    exact,
    safe,
    working: { kind: "ph", from, to, ta: water.ta, cya: water.cya, borate: water.borate, source },
    caveats: taKnown ? caveats : [{ kind: "ta_assumed" }, ...caveats],
  });
}

/** The plan's first step: whatever leaves pH on target once everything after it is in. */
export function correctPh(survey: Survey, water: Water, ph: number, sequel: Sequel): Dosing[] {
  const correction = chooseCorrection(survey, water, ph, sequel);
  const { situation, known } = survey;
  return correction
    ? phDoses(situation, water, correction, { from: ph, taKnown: !!known.ta?.fresh, source: known.ph })
    : [];
}
