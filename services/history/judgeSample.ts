import type { Sample } from "@/database/trend";
import { judgeReading, rangesFor, type Assessment, type PoolProfile, type ReadingKey, type Severity } from "@/engine";

/** The newest chlorine test, with its stabilizer as the engine reckons it, tablets and drains included. */
export type NewestChlorine = Pick<Sample, "at" | "stabilizer"> | null;

export function newestChlorine(assessment: Assessment | undefined): NewestChlorine {
  const chlorine = assessment?.readings.fc;
  return chlorine ? { at: chlorine.takenAt, stabilizer: assessment.stabilizerAtTest } : null;
}

/** A past reading is judged by the stabilizer last measured before it, and the newest just as Today judges it. */
export function judgeSample(pool: PoolProfile, reading: ReadingKey, sample: Sample, newest: NewestChlorine) {
  const { stabilizer } = newest?.at === sample.at ? newest : sample;
  const judged = judgeReading(pool, reading, sample.value, stabilizer);
  if (stabilizer !== null) return judged;

  // With stabilizer untested, chlorine is not called good unless it would be at the usual level.
  const asUsual = judgeReading(pool, reading, sample.value, rangesFor(pool).cya.target);
  return asUsual.level === "low" && judged.level === "ok" ? { ...asUsual, severity: "attention" as const } : asUsual;
}

export const worstSeverity = (judged: { severity: Severity }[]): Severity =>
  (["act_now", "attention"] as const).find((worst) => judged.some(({ severity }) => severity === worst)) ?? "good";
