import { surveyOf } from "./knowledge/survey";
import { isTablet, shareKept } from "./knowledge/timeline";
import { sanitizerReading, type PoolProfile } from "./pool";
import { rangesFor, rescueLevel } from "./ranges";
import type { Situation, WaterTest } from "./situation";
import { HOUR_MS } from "./units";
import { riseFrom } from "./water/water";
import { formatReadingWithUnit, readingInWords } from "./wording/numbers";

const SHORTEST_NIGHT_HOURS = 6;
const LONGEST_NIGHT_HOURS = 18;
/** Two tests of the same water can differ by this much. */
const TEST_ERROR = 1;

/** The most that clean water loses in the dark. Bromine reads about twice what the same chlorine would. */
export const overnightAllowance = (pool: PoolProfile) => (pool.sanitizer === "bromine" ? 2 : 1);

export interface OvernightResult {
  /** `unusable` when the two tests cannot show the night's loss, and the night must be repeated. */
  outcome: "passed" | "failed" | "unusable";
  loss: number | null;
  text: string;
}

/** Without sun, only something alive uses sanitizer. So a night's loss tells whether the algae is dead. */
export function overnightLoss(situation: Situation, evening: WaterTest, morning: WaterTest): OvernightResult {
  const { pool, timeline, known } = surveyOf(situation);
  const reading = sanitizerReading(pool);
  const name = readingInWords(reading);
  const unusable = (text: string): OvernightResult => ({ outcome: "unusable", loss: null, text });

  const [before, after] = [evening[reading], morning[reading]];
  if (before == null || after == null) return unusable(`Both tests need a ${name} reading.`);
  const [from, to] = [Date.parse(evening.takenAt), Date.parse(morning.takenAt)];
  const hours = (to - from) / HOUR_MS;
  const loss = Math.round((before - after) * 100) / 100;
  const [fell, allowed] = [Math.max(0, loss), overnightAllowance(pool)].map((ppm) =>
    formatReadingWithUnit(reading, ppm),
  );

  if (loss > overnightAllowance(pool)) {
    if (hours > LONGEST_NIGHT_HOURS) return unusable("The tests were too far apart, so the sun had its share.");
    return {
      outcome: "failed",
      loss,
      text: `Your ${name} fell ${fell} overnight, more than ${allowed}. Something is still alive.`,
    };
  }
  const toppedUp = timeline.additions.some(
    (added) => added.at >= from && added.at < to && !isTablet(added.type) && riseFrom(added, reading, pool.volumeL) > 0,
  );
  if (hours < SHORTEST_NIGHT_HOURS) return unusable(`The tests must be at least ${SHORTEST_NIGHT_HOURS} hours apart.`);
  if (toppedUp || shareKept(timeline, from, to) < 1)
    return unusable("Something was added or drained between the tests.");
  if (loss < -TEST_ERROR) return unusable(`Your ${name} rose overnight. Turn off any cell or feeder, and try again.`);
  if (before < (rescueLevel(pool, known.cya?.value ?? 0) ?? 0) / 2) {
    return unusable(`There was too little ${name} in the evening to show a loss. Top up first.`);
  }
  return {
    outcome: "passed",
    loss: Math.max(0, loss),
    text: `Your ${name} fell ${fell} overnight, within ${allowed}.`,
  };
}

export interface ExitCriterion {
  kind: "clear" | "cc" | "night";
  text: string;
  met: boolean;
}

/** A rescue ends only when all of these are met. Bromine tests have no combined reading. */
export function rescueExit(
  pool: PoolProfile,
  { clear, cc, nightPassed }: { clear: boolean; cc?: number | null; nightPassed: boolean },
): ExitCriterion[] {
  const mostCc = rangesFor(pool).cc.max;
  const criteria: ExitCriterion[] = [
    { kind: "night", text: `Overnight loss of ${overnightAllowance(pool)} ppm or less`, met: nightPassed },
    { kind: "cc", text: `Combined chlorine (CC) ${mostCc} or less`, met: cc != null && cc <= mostCc },
    { kind: "clear", text: "The water is clear to the deepest floor", met: clear },
  ];
  return criteria.filter(({ kind }) => kind !== "cc" || pool.sanitizer !== "bromine");
}
