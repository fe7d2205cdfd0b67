import type { Survey } from "../knowledge/survey";
import { shareDissolved } from "../knowledge/timeline";
import type { Portion } from "../products";
import type { Dosing } from "../reasons";
import { amountForPh, phOf } from "../water/equilibrium";
import { riseFrom, totalRise, type Water } from "../water/water";
import { amountForRise, dosesToLevel } from "./dosing";
import { stockOf, type Stock } from "./shelf";

/** Just inside pH's range, so that small errors in a test or a scoop stay inside too. */
export const PH_MARGINS = { min: 7.24, max: 7.77 };
/** Without pH and TA there is no telling how far stabilizer sinks pH, so only this much goes in at once. */
const BLIND_STABILIZER_RISE = 10;
const LEAST_STABILIZER_RISE = 2;
const CRASH_RECOVERY_RISE = 50;

/** The level that `reading` has reached by the time the product has taken pH to `ph`. */
function levelAtPh(water: Water, stock: Stock, reading: "ta" | "cya", ph: number, volumeL: number): number {
  return water[reading] + riseFrom({ ...stock, amount: amountForPh(water, stock, ph, volumeL) }, reading, volumeL);
}

/** Baking soda, when the other steps leave alkalinity at a low `ta`. Given the `water`, it stops short of high pH. */
export function raiseAlkalinity({ situation, pool, known, ranges }: Survey, ta: number, water?: Water): Dosing[] {
  const { min, target } = ranges.ta;
  const margin = ta < (known.ta?.value ?? 0) - 0.01 ? 1 : -0.01;
  if (!known.ta?.fresh || ta >= min + margin) return [];

  const stock = stockOf(situation, "baking_soda");
  const hasRoom = water !== undefined && phOf(water) < PH_MARGINS.max;
  const limit = hasRoom ? levelAtPh(water, stock, "ta", PH_MARGINS.max, pool.volumeL) : ta;
  const most = limit > ta ? Math.max(limit, min + 5) : Infinity;
  const basis = { kind: most < target ? "held_for_ph" : "usual" } as const;
  const working = {
    kind: "level",
    reading: "ta",
    from: ta,
    to: Math.min(target, most),
    basis,
    source: known.ta,
  } as const;
  return dosesToLevel(situation, stock, working, { safe: { min: min + 1, max: most } });
}

/** Water with no alkalinity left gets one measured helping; what it needs next takes a new test. */
export function recoverFromAcid({ situation, known }: Survey): Dosing[] {
  const from = known.ta?.value ?? 0;
  return dosesToLevel(
    situation,
    stockOf(situation, "baking_soda"),
    {
      kind: "level",
      reading: "ta",
      from,
      to: from + CRASH_RECOVERY_RISE,
      basis: { kind: "held_for_ph" },
      source: known.ta,
    },
    { caveats: [{ kind: "acid_crash" }] },
  );
}

export function raiseCalcium({ situation, pool, known, ranges }: Survey, earlier: Portion[]): Dosing[] {
  if (!known.ch?.fresh) return [];
  const from = known.ch.value + totalRise(earlier, "ch", pool.volumeL);
  if (from >= ranges.ch.min) return [];
  return dosesToLevel(situation, stockOf(situation, "calcium_chloride"), {
    kind: "level",
    reading: "ch",
    from,
    to: ranges.ch.target,
    basis: { kind: "usual" },
    source: known.ch,
  });
}

/** Stabilizer from before the pH test that had yet to dissolve, and will still pull pH down. */
export const stabilizerStillToCome = ({ timeline, known }: Survey): Portion[] =>
  timeline.additions.flatMap((addition) => {
    const testedAt = known.ph?.at ?? timeline.now;
    const share = addition.type === "cya" && addition.at < testedAt ? 1 - shareDissolved(addition, testedAt) : 0;
    return share > 0 ? [{ ...addition, amount: addition.amount * share }] : [];
  });

export const isStabilizerDissolving = ({ timeline }: Survey) =>
  timeline.additions.some((addition) => addition.type === "cya" && shareDissolved(addition, timeline.now) < 1);

export interface StabilizerNeed {
  stock: Stock;
  from: number;
  to: number;
  portion: Portion;
}

/** The stabilizer that the pool lacks once the `earlier` steps are in, before pH has its say. */
export function stabilizerNeed({ situation, pool, known, ranges }: Survey, earlier: Portion[]): StabilizerNeed | null {
  if (pool.sanitizer === "bromine" || !known.cya?.fresh || situation.declined?.includes("cya")) return null;
  const from = known.cya.value + totalRise(earlier, "cya", pool.volumeL);
  if (from >= ranges.cya.min) return null;

  const stock = stockOf(situation, "cya");
  const target = situation.rescueRunning ? 30 : ranges.cya.target;
  const to = known.ph?.fresh && known.ta?.fresh ? target : Math.min(target, from + BLIND_STABILIZER_RISE);
  const portion = { ...stock, amount: amountForRise(stock, "cya", to - from, pool.volumeL) };
  return to - from >= LEAST_STABILIZER_RISE ? { stock, from, to, portion } : null;
}

/** As much of the need as the `water` can take without pH sinking out of range. */
export function stageStabilizer(survey: Survey, need: StabilizerNeed, water: Water | null): Dosing[] {
  const { situation, pool, known, ranges } = survey;
  // A kit's error counts for more at high pH, so water that starts there keeps a wider margin.
  const margin = (known.ph?.value ?? 0) > ranges.ph.max ? 7.3 : PH_MARGINS.min;
  const lowestPh = situation.rescueRunning ? 7.1 : margin;
  const most = water ? levelAtPh(water, need.stock, "cya", lowestPh, pool.volumeL) : need.to;
  const to = Math.min(need.to, most);
  if (to - need.from < LEAST_STABILIZER_RISE) return [];

  const target = situation.rescueRunning ? need.to : ranges.cya.target;
  const staged = to < target;
  return dosesToLevel(
    situation,
    need.stock,
    {
      kind: "level",
      reading: "cya",
      from: need.from,
      to,
      basis: { kind: staged ? "held_for_ph" : "usual" },
      source: known.cya,
    },
    { safe: { max: most }, caveats: staged ? [{ kind: "staged", target, blind: !water || !known.ta?.fresh }] : [] },
  );
}
