import { surveyOf, type Survey } from "./knowledge/survey";
import { dosesToLevel } from "./planner/dosing";
import { drainRounds } from "./planner/drains";
import { SATURATION_LIMIT } from "./planner/notes";
import { acidStock, baseStock, phDoses } from "./planner/ph";
import { ownedStock, stockOf, type Stock } from "./planner/shelf";
import { sanitizerReading } from "./pool";
import type { Portion, ProductType } from "./products";
import { readingsFor } from "./ranges";
import type { ReadingKey, Readings } from "./readings";
import type { Draining } from "./reasons";
import type { Step } from "./results";
import { chooseSanitizer, soakDose } from "./sanitizers/quickDose";
import { settingFor } from "./sanitizers/salt";
import type { ShelfProduct, Situation } from "./situation";
import { amountForPh, phOf, saturationOf, waterFrom, waterOrAssumed } from "./water/equilibrium";
import { addMixed, addSettled, riseFrom } from "./water/water";
import { describeMoves } from "./wording/steps";

/** The products that raise each reading, the usual one first. */
export const RAISED_BY = {
  fc: ["liquid_chlorine", "cal_hypo", "dichlor"],
  br: ["liquid_chlorine", "mps", "dichlor", "cal_hypo"],
  ph: ["soda_ash", "borax"],
  ta: ["baking_soda"],
  ch: ["calcium_chloride"],
  cya: ["cya"],
  salt: ["salt"],
} as const satisfies Partial<Record<ReadingKey, readonly ProductType[]>>;
export type DosableReading = keyof typeof RAISED_BY;

export interface DoseRequest {
  reading: DosableReading;
  from: number;
  to: number;
  /** Left out, the product is chosen from the shelf as a plan would choose it. */
  product?: ShelfProduct | ProductType;
  /** For pH: readings to use in place of the pool's known ones. */
  water?: Readings;
}

/** The pool's water at its known levels, where an untested pH counts as on target. */
function likelyWater({ known, ranges }: Survey, overrides: Readings = {}) {
  const levels: Readings = {};
  for (const [reading, { value, fresh }] of Object.entries(known)) {
    if (fresh || reading === "cya" || reading === "ch" || reading === "borate") levels[reading as ReadingKey] = value;
  }
  const given = Object.fromEntries(Object.entries(overrides).filter(([, value]) => value != null));
  return waterOrAssumed({ ph: ranges.ph.target, ...levels, ...given });
}

function phSteps(survey: Survey, { from, to, water: overrides }: DoseRequest, chosen?: Stock): Step[] {
  const water = likelyWater(survey, { ...overrides, ph: from });
  if (water.carbon <= 0)
    return describeMoves(survey, [{ kind: "test", cause: "contradiction", readings: ["ph", "ta"] }]);
  const stock = chosen ?? (to < from ? acidStock(survey) : baseStock(survey, water));
  const exact = amountForPh(water, stock, to, survey.pool.volumeL);
  const taKnown = overrides?.ta != null || !!survey.known.ta?.fresh;
  return describeMoves(survey, phDoses(survey.situation, water, { stock, exact, caveats: [] }, { from, taKnown }));
}

/** The steps that take one reading to a level, and nothing else into account. Empty when no product can. */
export function doseToLevel(situation: Situation, request: DoseRequest): Step[] {
  const survey = surveyOf(situation);
  const { reading, from, to, product } = request;
  const chosen = typeof product === "string" ? stockOf(situation, product) : product && ownedStock(product);
  if (reading === "ph") return phSteps(survey, request, chosen);

  const isSanitizer = reading === "fc" || reading === "br";
  const stock =
    chosen ?? (isSanitizer ? chooseSanitizer(survey, to - from).stock : stockOf(situation, RAISED_BY[reading][0]));
  const safe = isSanitizer
    ? { min: survey.ranges[reading].min, max: to > survey.ceiling ? Infinity : survey.ceiling }
    : {};
  const working = { kind: "level", reading, from, to, basis: { kind: "asked" } } as const;
  return describeMoves(survey, dosesToLevel(situation, stock, working, { safe }));
}

export interface Effect {
  reading: ReadingKey;
  change: number;
  /** Null where the pool has no recent reading. */
  from: number | null;
  to: number | null;
}

/** What a portion would do: the sanitizer right after mixing, pH and the rest settled. `phMixed` is pH's first swing. */
export function effectsOfAdding(situation: Situation, portion: Portion): { effects: Effect[]; phMixed: number | null } {
  const survey = surveyOf(situation);
  const { pool, known } = survey;
  const tested = likelyWater(survey);
  const water = tested.carbon > 0 ? tested : waterOrAssumed({ ph: survey.ranges.ph.target });
  const phChange = phOf(addSettled(water, [portion], pool.volumeL)) - phOf(water);

  const readings = new Set<ReadingKey>([sanitizerReading(pool), ...readingsFor(pool), "salt"]);
  const effects = [...readings].flatMap((reading) => {
    const change = reading === "ph" ? phChange : riseFrom(portion, reading, pool.volumeL);
    const level = known[reading];
    const from = level && (level.fresh || reading === "cya") ? level.value : null;
    return Math.abs(change) < 0.02
      ? []
      : [{ reading, change, from, to: from === null ? null : Math.max(0, from + change) }];
  });
  const mixed = addMixed({ ...water, bromide: pool.sanitizer === "bromine" ? 30 : 0 }, portion, pool.volumeL);
  return { effects, phMixed: known.ph?.fresh ? phOf(mixed) : null };
}

/** The rounds that lower a reading. Empty when fresh water cannot take it there. */
export function drainToLevel(
  situation: Situation,
  { reading, from, to, tapWater = 0 }: { reading: Draining["reading"]; from: number; to: number; tapWater?: number },
): Step[] {
  if (to >= from || to <= tapWater) return [];
  return describeMoves(surveyOf(situation), drainRounds(situation.pool, { reading, from, target: to, tapWater }));
}

/** The cell percent and pump hours that make `needPerDay` ppm of chlorine. */
export function cellSetting(
  situation: Situation,
  { gramsPerHour, pumpHours, needPerDay }: { gramsPerHour: number; pumpHours: number; needPerDay: number },
): Step[] {
  const setting = settingFor(situation.pool.volumeL, gramsPerHour, pumpHours, needPerDay);
  return describeMoves(surveyOf(situation), [{ kind: "task", task: "set_cell", setting, saltDissolving: false }]);
}

/** The sanitizer that puts back what a soak used. */
export function afterSoakDose(situation: Situation, { people, minutes }: { people: number; minutes: number }): Step[] {
  const survey = surveyOf(situation);
  const dose = soakDose(survey, (people * minutes) / 60);
  return describeMoves(survey, dose ? [dose] : []);
}

export interface Saturation {
  index: number;
  tendency: "etching" | "soft" | "balanced" | "hard" | "scaling";
}

/** The calcite saturation index (CSI). Null when the readings contradict each other, or there is no calcium. */
export function saturationIndex(readings: Readings & { ph: number; ta: number; ch: number }): Saturation | null {
  const index = saturationOf(waterFrom(readings));
  if (!Number.isFinite(index)) return null;
  if (Math.abs(index) <= SATURATION_LIMIT / 2) return { index, tendency: "balanced" };
  if (Math.abs(index) <= SATURATION_LIMIT) return { index, tendency: index < 0 ? "soft" : "hard" };
  return { index, tendency: index < 0 ? "etching" : "scaling" };
}
