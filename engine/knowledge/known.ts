import type { ProductType } from "../products";
import { READINGS, READING_KEYS, type ReadingKey, type Readings } from "../readings";
import { DAY_MS } from "../units";
import { phOf, waterOrAssumed } from "../water/equilibrium";
import { addSettled, totalRise, type Water } from "../water/water";
import {
  isTablet,
  measurementsOf,
  shareDissolved,
  shareKept,
  type Measurement,
  type TimedAddition,
  type Timeline,
} from "./timeline";

export interface KnownReading {
  measured: number;
  /** The measurement, adjusted for what was added or drained since. */
  value: number;
  at: number;
  ageMs: number;
  /** Young enough to dose from. */
  fresh: boolean;
}

export type Known = Partial<Record<ReadingKey, KnownReading>>;

const FAST_READINGS: ReadingKey[] = ["fc", "cc", "br", "ph", "tempC"];
/** How long a reading may be dosed from. */
export const freshForMs = (reading: ReadingKey) => (FAST_READINGS.includes(reading) ? DAY_MS : 60 * DAY_MS);

/** A log that adds up to an impossible alkalinity holds a slip, or misses what tap water put back. */
export const isBelievableTa = (ta: number) => ta > 0 && ta <= READINGS.ta.max * 1.5;

const ABSENT_FROM_TAP_WATER: ReadingKey[] = ["cya", "salt", "borate"];
/** Tap water brings its own, so these are unknown again once over a tenth of the water is replaced. */
const SET_BY_TAP_WATER: ReadingKey[] = ["ph", "ta", "ch", "tempC"];
const PH_PRODUCTS: ProductType[] = ["muriatic_acid", "dry_acid", "soda_ash", "borax", "baking_soda"];
const DAYS_TO_SHOW_ON_A_TEST = { cya: 7, salt: 1 };

/** What was added from `from` on. Tablets count as they dissolve, and everything else at once. */
function addedSince(timeline: Timeline, from: number, before = Infinity): TimedAddition[] {
  const until = Math.min(before, timeline.now);
  return timeline.additions.flatMap((addition) => {
    const share = isTablet(addition.type)
      ? shareDissolved(addition, until) - shareDissolved(addition, from)
      : Number(addition.at >= from && addition.at < before);
    const kept = share > 0 ? shareKept(timeline, Math.max(from, addition.at + 1), before) : 0;
    return kept > 0 ? [{ ...addition, amount: addition.amount * share * kept }] : [];
  });
}

function carryForward(timeline: Timeline, reading: ReadingKey, { at, value }: Measurement, before = Infinity): number {
  const kept = SET_BY_TAP_WATER.includes(reading) ? 1 : shareKept(timeline, at, before);
  return Math.max(0, value * kept + totalRise(addedSince(timeline, at, before), reading, timeline.volumeL));
}

/** A test taken while stabilizer or salt is still dissolving reads low, and must not order it again. */
function allowForUndissolved(timeline: Timeline, reading: "cya" | "salt", newest: Measurement): number {
  const windowStart = newest.at - DAYS_TO_SHOW_ON_A_TEST[reading] * DAY_MS + 1;
  const recent = addedSince(timeline, windowStart, newest.at).filter(({ type }) => type === reading);
  const firstAt = recent[0]?.at;
  if (firstAt === undefined) return newest.value;
  const added = totalRise(recent, reading, timeline.volumeL);
  const earlier = measurementsOf(timeline, reading).findLast(({ at }) => at <= firstAt);
  const expected = earlier ? carryForward(timeline, reading, earlier, newest.at) : added;
  return Math.min(Math.max(newest.value, expected), newest.value + added);
}

function currentValue(timeline: Timeline, reading: ReadingKey, newest: Measurement, fresh: boolean): number {
  if (reading === "cya" || reading === "salt") {
    return carryForward(timeline, reading, { ...newest, value: allowForUndissolved(timeline, reading, newest) });
  }
  if (!FAST_READINGS.includes(reading)) return carryForward(timeline, reading, newest);
  if (!fresh || (reading !== "fc" && reading !== "br")) return newest.value;
  // Tablets only make up for the day's loss, which is left out too.
  const poured = addedSince(timeline, newest.at).filter(({ type }) => !isTablet(type));
  return newest.value * shareKept(timeline, newest.at) + totalRise(poured, reading, timeline.volumeL);
}

function knownReading(timeline: Timeline, reading: ReadingKey): KnownReading | undefined {
  const { filledAt, now } = timeline;
  const fromTap = filledAt !== null && ABSENT_FROM_TAP_WATER.includes(reading) ? { at: filledAt, value: 0 } : undefined;
  const newest = measurementsOf(timeline, reading).at(-1) ?? fromTap;
  if (!newest || (SET_BY_TAP_WATER.includes(reading) && shareKept(timeline, newest.at) < 0.9)) return undefined;
  const ageMs = Math.max(0, now - newest.at);
  const young = ageMs < freshForMs(reading);
  const value = currentValue(timeline, reading, newest, young);
  const believable = reading !== "ta" || value === newest.value || isBelievableTa(value);
  return { measured: newest.value, value, at: newest.at, ageMs, fresh: young && believable };
}

/** The water at the pH test, rebuilt from the newest readings less what was added `since`. */
function waterAtTest({ volumeL }: Timeline, known: Known, ph: number, since: TimedAddition[]): Water {
  const atTest: Readings = {};
  for (const reading of ["ta", "ch", "cya", "salt", "borate"] as const) {
    const level = reading === "ta" && !known.ta?.fresh ? undefined : known[reading];
    if (level) atTest[reading] = Math.max(0, level.value - totalRise(since, reading, volumeL));
  }
  for (const reading of ["fc", "br", "tempC"] as const) {
    if (known[reading]?.fresh) atTest[reading] = known[reading].measured;
  }
  return waterOrAssumed({ ...atTest, ph });
}

export interface KnownWater {
  tested: Water;
  now: Water;
  /** True once acid or a base has gone in since the pH test. */
  treated: boolean;
}

/** The newest value of each reading and, with a fresh pH, the water that they describe. */
export function whatIsKnown(timeline: Timeline): { known: Known; water: KnownWater | null } {
  const known: Known = {};
  for (const reading of READING_KEYS) {
    const level = knownReading(timeline, reading);
    if (level) known[reading] = level;
  }
  const { ph } = known;
  if (!ph?.fresh) return { known, water: null };

  const since = addedSince(timeline, ph.at).filter(({ type }) => !isTablet(type));
  const tested = waterAtTest(timeline, known, ph.measured, since);
  const now = addSettled(tested, since, timeline.volumeL);
  const treated = since.some(({ type }) => PH_PRODUCTS.includes(type));
  const adjusted = tested.carbon > 0 && since.length > 0 ? phOf(now) : ph.measured;
  // No kit shows less than 0.05, so a side effect that small does not tip a reading out of its range.
  if (treated || Math.abs(adjusted - ph.measured) >= 0.05) ph.value = adjusted;
  return { known, water: { tested, now, treated } };
}
