import type { PoolProfile } from "./pool";
import type { Limits, ReadingKey } from "./readings";
import type { Level, Range, Severity } from "./results";
import { BROMINE_PER_CHLORINE } from "./water/water";

/** Free chlorine as a share of the stabilizer. */
export const FC_SHARE_OF_CYA = { minimum: 0.075, saltMinimum: 0.045, target: 0.115, rescue: 0.4 };
export const LOWEST_RESCUE_FC = 10;
/** Above this, water is replaced instead of chlorinated. */
export const CYA_LIMIT = 100;
export const SWIMMABLE_PH: Limits = { min: 7, max: 8 };
const BROMINE_CEILING = 8;

export type Ranges = Record<ReadingKey, Range>;

/** Drops floating-point dust, so that FC 3 meets a minimum of 0.075 × 40. */
const tidy = (value: number) => Math.round(value * 1e6) / 1e6;

function chlorineRange(pool: PoolProfile, cya: number): Range {
  const share = pool.sanitizer === "salt" ? FC_SHARE_OF_CYA.saltMinimum : FC_SHARE_OF_CYA.minimum;
  const min = tidy(Math.max(pool.kind === "hottub" ? 3 : 1, share * cya));
  const target = tidy(Math.max(min, pool.targets?.fc ?? FC_SHARE_OF_CYA.target * cya));
  return { min, target, max: Math.max(10, target + 3) };
}

function calciumRange({ kind, surface }: PoolProfile): Range {
  if (kind === "hottub") return { min: 100, target: 150, max: 650 };
  return { min: { plaster: 250, fiberglass: 200, vinyl: 0, other: 0 }[surface], target: 300, max: 650 };
}

function stabilizerRange({ kind, sanitizer }: PoolProfile): Range {
  const range = sanitizer === "salt" ? { min: 60, target: 70, max: 90 } : { min: 30, target: 40, max: 60 };
  return kind === "hottub" ? { ...range, min: 0 } : range;
}

/** Whatever the owner leaves out keeps the proportions of a usual cell's range. */
function saltRange({ targets }: PoolProfile): Range {
  const usual = { min: 2700, target: 3200, max: 4500 };
  const [min, max] = [targets?.saltMin ?? 0, targets?.saltMax ?? Infinity];
  const usualFits = min < usual.target && usual.target < max;
  const target =
    targets?.salt ?? (usualFits ? usual.target : ((min || max * 0.7) + Math.min(max, (min || max) * 1.3)) / 2);
  return {
    min: Math.min(target, targets?.saltMin ?? Math.round((target * usual.min) / usual.target)),
    target,
    max: Math.max(target, targets?.saltMax ?? Math.round((target * usual.max) / usual.target)),
  };
}

/** Each reading's healthy range. Chlorine's depends on the stabilizer; unknown counts as none. */
export const rangesFor = (pool: PoolProfile, cya?: number | null): Ranges => ({
  fc: chlorineRange(pool, cya ?? 0),
  cc: { min: 0, target: 0, max: 0.5 },
  br: { min: 3, target: 4, max: 5 },
  ph: { min: 7.2, target: 7.5, max: 7.8 },
  ta: pool.sanitizer === "tablet" ? { min: 70, target: 100, max: 120 } : { min: 50, target: 80, max: 120 },
  ch: calciumRange(pool),
  cya: stabilizerRange(pool),
  salt: saltRange(pool),
  borate: { min: 0, target: 0, max: 80 },
  tempC: { min: 0, target: pool.kind === "hottub" ? 38 : 27, max: 40 },
});

/** The sanitizer level above which nobody swims, and pH tests read falsely high. */
export const sanitizerCeiling = (pool: PoolProfile, ranges: Ranges) =>
  pool.sanitizer === "bromine" ? BROMINE_CEILING : ranges.fc.max;

/** The sanitizer level that a rescue holds; null while a chlorine pool's stabilizer is unknown. */
export function rescueLevel(pool: PoolProfile, cya?: number | null): number | null {
  if (pool.sanitizer === "bromine") return Math.floor(LOWEST_RESCUE_FC * BROMINE_PER_CHLORINE);
  return cya == null ? null : tidy(Math.max(LOWEST_RESCUE_FC, FC_SHARE_OF_CYA.rescue * cya));
}

/** The readings that matter for this water, in the order that owners test them. */
export function readingsFor({ sanitizer }: Pick<PoolProfile, "sanitizer">): ReadingKey[] {
  if (sanitizer === "bromine") return ["br", "ph", "ta", "ch", "borate", "tempC"];
  const salt: ReadingKey[] = sanitizer === "salt" ? ["salt"] : [];
  return ["fc", "ph", "ta", "cc", "cya", "ch", ...salt, "borate", "tempC"];
}

export function judgeReading(
  pool: PoolProfile,
  reading: ReadingKey,
  value: number,
  cya?: number | null,
): { range: Range; level: Level; severity: Severity } {
  const ranges = rangesFor(pool, cya);
  const range = ranges[reading];
  const level = value < range.min ? "low" : value > range.max ? "high" : "ok";
  const sanitized = { min: range.min, max: sanitizerCeiling(pool, ranges) };
  const swimLimits: Partial<Record<ReadingKey, Limits>> = {
    fc: sanitized,
    br: sanitized,
    ph: SWIMMABLE_PH,
    tempC: range,
  };
  const limits = swimLimits[reading];
  const unsafe = limits !== undefined && (value < limits.min || value > limits.max);
  return { range, level, severity: unsafe ? "act_now" : level === "ok" ? "good" : "attention" };
}
