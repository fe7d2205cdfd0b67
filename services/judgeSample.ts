import type { Sample } from "@/database/trend";
import { judgeReading, type Assessment, type PoolProfile, type ReadingKey } from "@/engine";

/** The newest chlorine test, with its stabilizer as the engine reckons it, tablets and drains included. */
export type NewestChlorine = Pick<Sample, "at" | "stabilizer"> | null;

export function newestChlorine(assessment: Assessment | undefined): NewestChlorine {
  const chlorine = assessment?.readings.fc;
  return chlorine ? { at: chlorine.takenAt, stabilizer: assessment.stabilizerAtTest } : null;
}

/** A past reading is judged by the stabilizer last measured before it, and the newest just as Today judges it. */
export function judgeSample(pool: PoolProfile, reading: ReadingKey, sample: Sample, newest: NewestChlorine) {
  const { stabilizer } = newest?.at === sample.at ? newest : sample;
  return judgeReading(pool, reading, sample.value, stabilizer);
}
