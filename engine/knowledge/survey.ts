import { sanitizerReading, type PoolProfile } from "../pool";
import { rangesFor, readingsFor, sanitizerCeiling, type Ranges } from "../ranges";
import type { ChlorineOutlook } from "../results";
import type { Situation } from "../situation";
import { totalRise } from "../water/water";
import { whatIsKnown, type Known, type KnownReading, type KnownWater } from "./known";
import { chlorineOutlook } from "./outlook";
import { timelineOf, type Timeline } from "./timeline";

/** Everything that can be worked out about the water before deciding anything. */
export interface Survey {
  situation: Situation;
  pool: PoolProfile;
  timeline: Timeline;
  known: Known;
  /** Chlorine is judged and dosed by the stabilizer that was in the water when it was tested. */
  stabilizerAtTest: number | undefined;
  ranges: Ranges;
  /** Free chlorine or bromine. */
  sanitizer: KnownReading | undefined;
  ceiling: number;
  /** Null without a fresh pH. */
  water: KnownWater | null;
  outlook: ChlorineOutlook | null;
}

function stabilizerAtChlorineTest({ cya, fc }: Known, { additions, volumeL }: Timeline): number | undefined {
  if (!cya || !fc) return cya?.value;
  const later = additions.filter(({ type, at }) => type === "cya" && at >= Math.max(fc.at, cya.at));
  return Math.max(0, cya.value - totalRise(later, "cya", volumeL));
}

export function surveyOf(situation: Situation): Survey {
  const { pool } = situation;
  const timeline = timelineOf(situation);
  const { known, water } = whatIsKnown(timeline);
  const stabilizerAtTest = stabilizerAtChlorineTest(known, timeline);
  const ranges = rangesFor(pool, stabilizerAtTest);
  return {
    situation,
    pool,
    timeline,
    known,
    stabilizerAtTest,
    ranges,
    sanitizer: known[sanitizerReading(pool)],
    ceiling: sanitizerCeiling(pool, ranges),
    water,
    outlook: chlorineOutlook(timeline, pool, rangesFor(pool, known.cya?.value).fc),
  };
}

/** The known readings that matter for this kind of water. */
export const relevantReadings = ({ pool, known }: Survey) =>
  readingsFor(pool).flatMap((reading) => (known[reading] ? [{ reading, ...known[reading] }] : []));
