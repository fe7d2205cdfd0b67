import { object } from "yup";
import { saturationIndex, type Readings, type Saturation, type Situation, type Units } from "@/engine";
import { inStoredUnit } from "../waterTests/ownersUnit";
import { knownWater, levelField } from "./levels";

export const SATURATION_READINGS = ["ph", "ta", "ch", "tempC", "cya", "salt", "borate"] as const;
type SaturationReading = (typeof SATURATION_READINGS)[number];

const eachReading = <Value>(valueOf: (reading: SaturationReading) => Value) =>
  Object.fromEntries(SATURATION_READINGS.map((key) => [key, valueOf(key)])) as Record<SaturationReading, Value>;

export const saturationForm = (units: Units) => object(eachReading((reading) => levelField(reading, units)));

export const saturationStart = (situation: Situation) => eachReading(knownWater(situation).level);

/** Undefined until pH, alkalinity and calcium are in, and null when no water can have those readings. */
export function saturationOf(
  typed: Record<SaturationReading, number | null>,
  units: Units,
): Saturation | null | undefined {
  const { ph, ta, ch, tempC } = typed;
  if (ph === null || ta === null || ch === null) return undefined;
  const levels = { ...typed, tempC: inStoredUnit("tempC", tempC, units) };
  const given: Readings = Object.fromEntries(Object.entries(levels).filter(([, level]) => level !== null));
  return saturationIndex({ ...given, ph, ta, ch });
}
