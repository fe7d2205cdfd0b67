import {
  READINGS,
  assessWater,
  freshForMs,
  limitMessage,
  rangesFor,
  type ReadingKey,
  type Situation,
  type Step,
  type Units,
} from "@/engine";
import { typedNumber } from "@/records/typedNumber";
import { inOwnersUnit } from "../waterTests/ownersUnit";

/** What a calculator comes to: steps, perhaps with a caution, or else why there are none. */
export type Outcome = { steps: Step[]; caution?: string } | { title: string; detail: string };

/** A field for a reading, with the limits of a test. */
export function levelField(reading: ReadingKey, units: Units = "metric") {
  const { min, max, decimals } = READINGS[reading];
  return typedNumber({
    min: inOwnersUnit(reading, min, units),
    max: inOwnersUnit(reading, max, units),
    rangeMessage: limitMessage(reading, units),
    coarse: decimals === 0,
  });
}

/** What a calculator starts from: the pool's ranges, and its levels with everything added since the test. */
export function knownWater(situation: Situation) {
  const { readings } = assessWater(situation);

  /** Null once a reading is too old to dose from. Stabilizer is used at any age, as in a plan. */
  function level(reading: ReadingKey): number | null {
    const known = readings[reading];
    const isStale = !known || Date.parse(situation.now) - Date.parse(known.takenAt) >= freshForMs(reading);
    if (!known || (isStale && reading !== "cya")) return null;
    const value = inOwnersUnit(reading, known.value, situation.units);
    return Number(value.toFixed(READINGS[reading].decimals));
  }

  return { level, ranges: rangesFor(situation.pool, readings.cya?.value) };
}
