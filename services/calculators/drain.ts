import { object, type InferType } from "yup";
import { drainToLevel, formatReadingWithUnit, readingsFor, type PoolProfile, type Situation } from "@/engine";
import { knownWater, levelField, type Outcome } from "./levels";

const DRAINED_READINGS = ["cya", "ch", "salt"] as const;
export type DrainedReading = (typeof DRAINED_READINGS)[number];

export const drainedReadings = (pool: PoolProfile) =>
  DRAINED_READINGS.filter((reading) => readingsFor(pool).includes(reading));

export const drainForm = (reading: DrainedReading) =>
  object({ from: levelField(reading), to: levelField(reading), tapWater: levelField(reading) });

type DrainValues = InferType<ReturnType<typeof drainForm>>;

/** Tap water holds no stabilizer and next to no salt, but its calcium has to be tested. */
export function drainStart(situation: Situation, reading: DrainedReading): DrainValues {
  const { level, ranges } = knownWater(situation);
  return { from: level(reading), to: Math.round(ranges[reading].target), tapWater: reading === "ch" ? null : 0 };
}

export function drainOutcome(situation: Situation, reading: DrainedReading, values: DrainValues): Outcome | null {
  const { from, to, tapWater } = values;
  if (from === null || to === null) return null;
  if (to >= from) return { title: "No need to drain", detail: "The water is at or under your target already." };
  if (tapWater === null) return null;
  if (to <= tapWater) {
    return {
      title: "Refilling can’t get it that low",
      detail: `Aim above ${formatReadingWithUnit(reading, tapWater)}.`,
    };
  }
  return { steps: drainToLevel(situation, { reading, from, to, tapWater }) };
}
