import { sanitizerReading, type PoolProfile } from "../pool";
import { rangesFor, readingsFor, sanitizerCeiling, type Ranges } from "../ranges";
import type { ChlorineOutlook } from "../results";
import type { Situation } from "../situation";
import type { Water } from "../water/water";
import { whatIsKnown, type Known, type KnownReading } from "./known";
import { chlorineOutlook } from "./outlook";
import { timelineOf, type Timeline } from "./timeline";

/** Everything that can be worked out about the water before deciding anything. */
export interface Survey {
  situation: Situation;
  pool: PoolProfile;
  timeline: Timeline;
  known: Known;
  ranges: Ranges;
  /** Free chlorine or bromine. */
  sanitizer: KnownReading | undefined;
  ceiling: number;
  /** Null without a fresh pH. */
  water: Water | null;
  outlook: ChlorineOutlook | null;
}

export function surveyOf(situation: Situation): Survey {
  const { pool } = situation;
  const timeline = timelineOf(situation);
  const { known, water } = whatIsKnown(timeline);
  const ranges = rangesFor(pool, known.cya?.value);
  return {
    situation,
    pool,
    timeline,
    known,
    ranges,
    sanitizer: known[sanitizerReading(pool)],
    ceiling: sanitizerCeiling(pool, ranges),
    water,
    outlook: chlorineOutlook(timeline, pool, ranges.fc),
  };
}

/** The known readings that matter for this kind of water. */
export const relevantReadings = ({ pool, known }: Survey) =>
  readingsFor(pool).flatMap((reading) => (known[reading] ? [{ reading, ...known[reading] }] : []));
