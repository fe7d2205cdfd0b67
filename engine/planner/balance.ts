import { isBelievableTa } from "../knowledge/known";
import type { Survey } from "../knowledge/survey";
import { measurementsOf } from "../knowledge/timeline";
import { isAcid, type Portion, type ProductType } from "../products";
import { SWIMMABLE_PH, readingsFor } from "../ranges";
import type { Dosing, Move, Note, Testing } from "../reasons";
import { phOf } from "../water/equilibrium";
import { addSettled, totalRise, type Water } from "../water/water";
import { isStabilizerDissolving, raiseAlkalinity, stabilizerNeed, stageStabilizer } from "./balancers";
import { portionsPoured } from "./dosing";
import { correctPh, isOffScale } from "./ph";

/** The steps that move pH, and so are solved together. */
export interface Balance {
  /** pH, then alkalinity. */
  opening: Dosing[];
  stabilizer: Dosing[];
  closing: Move[];
  notes: Note[];
  /** The settled pH at the end, where it can be told. */
  finalPh?: number;
}

/** The slow products that the plan may go on to add. */
interface Wants {
  stabilizer: boolean;
  tablets: boolean;
}

const BARELY_MOVE_PH: ProductType[] = ["liquid_chlorine", "cal_hypo", "sodium_bromide"];

/** Low pH with almost no alkalinity: the true pH may be far under what any kit shows. */
export function isAcidCrash({ known: { ph, ta }, ranges, water }: Survey): boolean {
  if (!water || !ph || !ta?.fresh || ph.measured >= ranges.ph.min) return false;
  return water.tested.ta < (water.tested.carbon > 0 ? 20 : 40);
}

/** The retest that has to come before any dose that rests on pH. */
function phRetest({ pool, known: { ph }, water }: Survey): Testing | null {
  if (!water || !ph) return null;
  if (water.tested.carbon <= 0) {
    const buffers = (["cya", "borate"] as const).filter(
      (key) => water.tested[key] > 0 && readingsFor(pool).includes(key),
    );
    return { kind: "test", cause: "contradiction", readings: ["ph", "ta", ...buffers] };
  }
  if (ph.value === ph.measured) return null;
  if (isOffScale(ph.measured))
    return water.treated ? { kind: "test", cause: "ph_off_scale", readings: ["ph", "ta"] } : null;
  // An estimate may finish a correction that a test began, but never start a large one of its own.
  const overshot =
    ph.value < Math.min(SWIMMABLE_PH.min, ph.measured) || ph.value > Math.max(SWIMMABLE_PH.max, ph.measured);
  return overshot || !isBelievableTa(water.now.ta) ? { kind: "test", cause: "overshot", readings: ["ph", "ta"] } : null;
}

function solveTogether(survey: Survey, water: Water, ph: number, quick: Portion[], wants: Wants): Balance {
  const { pool, known, ranges, sanitizer, ceiling, situation } = survey;
  const pour = (from: Water, doses: Dosing[]) => addSettled(from, portionsPoured(doses), pool.volumeL);
  const offScale = isOffScale(ph);
  const need = wants.stabilizer && !offScale ? stabilizerNeed(survey, quick) : null;

  const sequel = { quick, stabilizer: need ? [need.portion] : [], feedsTablets: wants.tablets };
  const wanted = correctPh(survey, water, ph, sequel);
  const readFalselyHigh = !!sanitizer?.fresh && sanitizer.measured > ceiling;
  const acidWithheld = readFalselyHigh && wanted.some(({ stock }) => isAcid(stock.type));
  const phSteps = acidWithheld ? [] : wanted;

  const beforeSoda = addSettled(pour(water, phSteps), quick, pool.volumeL);
  const soda = offScale && ph > ranges.ph.max ? [] : raiseAlkalinity(survey, beforeSoda.ta, beforeSoda);
  const beforeStabilizer = pour(beforeSoda, soda);
  const stabilizer = need ? stageStabilizer(survey, need, beforeStabilizer) : [];
  const final = pour(beforeStabilizer, stabilizer);
  const finalPh = phOf(final);

  const later = [...portionsPoured(soda), ...quick, ...portionsPoured(stabilizer)].map(({ type }) => type);
  const products = [...new Set(later)].filter((type) => !BARELY_MOVE_PH.includes(type));
  const allowance =
    products.length > 0 && !offScale ? [{ kind: "allows_for" as const, products, settlesAt: finalPh }] : [];

  const closing: Move[] = [];
  if (offScale) closing.push({ kind: "test", cause: "ph_off_scale", readings: ["ph", "ta"] });
  else if (known.ta?.fresh && final.ta > ranges.ta.max + 0.5 && !situation.rescueRunning) {
    closing.push({ kind: "task", task: "aerate", ta: final.ta });
  }
  const notes: Note[] = [];
  if (acidWithheld && ph > ranges.ph.max) notes.push({ kind: "ph_unreliable" });
  if (need && stabilizer.length === 0) notes.push({ kind: "stabilizer_postponed" });

  const opening = [...phSteps.map((dose) => ({ ...dose, caveats: [...dose.caveats, ...allowance] })), ...soda];
  return { opening, stabilizer, closing, notes, finalPh };
}

function solveWithoutPh(survey: Survey, quick: Portion[], wants: Wants): Balance {
  const { pool, known } = survey;
  const ta = (known.ta?.value ?? 0) + totalRise(quick, "ta", pool.volumeL);
  const need = wants.stabilizer ? stabilizerNeed(survey, quick) : null;
  const stabilizer = need ? stageStabilizer(survey, need, null) : [];
  return { opening: raiseAlkalinity(survey, Math.max(0, ta)), stabilizer, closing: [], notes: [] };
}

/** pH, alkalinity and stabilizer, worked out around the `quick` additions that the plan already holds. */
export function balanceWater(survey: Survey, quick: Portion[], wants: Wants): Balance {
  const { water, known, timeline, ranges } = survey;
  const retest = phRetest(survey);
  // A second test that also finds little alkalinity settles that much, whatever else is wrong.
  const lowTwice = (measurementsOf(timeline, "ta").at(-2)?.value ?? Infinity) < ranges.ta.min;
  const opening = retest?.cause === "contradiction" && lowTwice ? raiseAlkalinity(survey, known.ta?.value ?? 0) : [];
  const finalPh = opening.length === 0 ? known.ph?.value : undefined;
  if (retest) return { opening, stabilizer: [], closing: [retest], notes: [], finalPh };

  const dissolving = isStabilizerDissolving(survey);
  const allowed = { ...wants, stabilizer: wants.stabilizer && !dissolving };
  const balance =
    water && known.ph
      ? solveTogether(survey, water.now, known.ph.value, quick, allowed)
      : solveWithoutPh(survey, quick, allowed);
  return dissolving ? { ...balance, notes: [...balance.notes, { kind: "stabilizer_dissolving" }] } : balance;
}
