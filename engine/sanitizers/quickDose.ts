import type { Survey } from "../knowledge/survey";
import { amountForRise, dosesToLevel } from "../planner/dosing";
import { pickStock, stockOf, type Stock } from "../planner/shelf";
import { sanitizerReading } from "../pool";
import type { ProductType } from "../products";
import { CYA_LIMIT, FC_SHARE_OF_CYA, rescueLevel } from "../ranges";
import type { Caveat, Dosing, TargetBasis } from "../reasons";
import { BROMINE_PER_CHLORINE, riseFrom } from "../water/water";

/** The finest step of a home chlorine test. */
const NOTICEABLE_PPM = 0.5;
const HARD_WATER_CH = 400;
/** Chlorine that one bather's sweat uses up in an hour of hot water. */
const GRAMS_PER_BATHER_HOUR = 9;
const MOST_AFTER_A_SOAK = 10;

/** The owner's fast-acting sanitizer whose side effects this water can bear, and those passed over. */
export function chooseSanitizer(survey: Survey, rise: number): { stock: Stock; caveats: Caveat[] } {
  const { situation, pool, known, ranges } = survey;
  const isBromine = pool.sanitizer === "bromine";
  const dichlor = stockOf(situation, "dichlor");
  const addedCya = riseFrom(
    { ...dichlor, amount: amountForRise(dichlor, "fc", rise, pool.volumeL) },
    "cya",
    pool.volumeL,
  );
  const unsuitable: Partial<Record<ProductType, boolean>> = {
    cal_hypo: (known.ch?.value ?? 0) >= HARD_WATER_CH,
    dichlor: !isBromine && (situation.rescueRunning || (known.cya?.value ?? 0) + addedCya > ranges.cya.max),
  };
  const granules: ProductType[] = pool.kind === "hottub" ? ["dichlor", "cal_hypo"] : ["cal_hypo", "dichlor"];
  const types: ProductType[] = ["liquid_chlorine", ...(isBromine ? (["mps"] as const) : []), ...granules];

  const stock = pickStock(
    situation,
    types.filter((type) => !unsuitable[type]),
    "liquid_chlorine",
  );
  const passedOver = granules.filter((type) => unsuitable[type] && situation.products.some((own) => own.type === type));
  return { stock, caveats: stock.mustBuy ? passedOver.map((product) => ({ kind: "passed_over", product })) : [] };
}

/** Chlorine's target rests on the stabilizer, so none is ordered while that is unknown or past its limit. */
export const canSanitize = ({ pool, known }: Survey) =>
  pool.sanitizer === "bromine" || (known.cya !== undefined && known.cya.value <= CYA_LIMIT);

function targetOf({ situation, pool, ranges, stabilizerAtTest: cya = 0 }: Survey): { to: number; basis: TargetBasis } {
  const to = (situation.rescueRunning ? rescueLevel(pool, cya) : null) ?? ranges[sanitizerReading(pool)].target;
  const share = situation.rescueRunning ? FC_SHARE_OF_CYA.rescue : FC_SHARE_OF_CYA.target;
  if (pool.sanitizer === "bromine") return { to, basis: { kind: "usual" } };
  if (Math.abs(to - share * cya) < 1e-5) return { to, basis: { kind: "share_of_cya", cya, share } };
  return { to, basis: { kind: to === pool.targets?.fc ? "own" : "floor" } };
}

/** Brings the sanitizer up to its target now. Unless `topsUp`, only when it is under the minimum. */
export function quickDose(survey: Survey, { topsUp }: { topsUp: boolean }): Dosing[] {
  const { situation, pool, known, ranges, sanitizer, ceiling } = survey;
  if (!sanitizer?.fresh || !canSanitize(survey)) return [];
  const reading = sanitizerReading(pool);
  const { to, basis } = targetOf(survey);
  const rise = to - sanitizer.value;

  // A rounded dose can fall a third short, and that remainder is not ordered again.
  const noticeable = rise >= NOTICEABLE_PPM - 1e-9 && rise > 0.35 * (to - sanitizer.measured);
  const isLow = sanitizer.value < ranges[reading].min - 1e-6;
  if (!isLow && !(topsUp && noticeable)) return [];

  const { stock, caveats } = chooseSanitizer(survey, rise);
  if (reading === "fc" && known.cya && !known.cya.fresh) caveats.push({ kind: "old_cya", ageMs: known.cya.ageMs });
  const safe = { min: ranges[reading].min, max: situation.rescueRunning ? Infinity : ceiling };
  const working = { kind: "level", reading, from: sanitizer.value, to, basis, source: sanitizer } as const;
  return dosesToLevel(situation, stock, working, { safe, caveats });
}

/** What bathers use up in a tub, to be put back when they get out. */
export function soakDose(survey: Survey, batherHours: number): Dosing | undefined {
  const { situation, pool } = survey;
  const reading = sanitizerReading(pool);
  const chlorine = Math.min(MOST_AFTER_A_SOAK, (GRAMS_PER_BATHER_HOUR * 1000 * batherHours) / pool.volumeL);
  const to = reading === "br" ? chlorine * BROMINE_PER_CHLORINE : chlorine;
  const { stock, caveats } = chooseSanitizer(survey, to);
  return dosesToLevel(
    situation,
    stock,
    { kind: "level", reading, from: 0, to, basis: { kind: "soak" } },
    { caveats },
  )[0];
}
