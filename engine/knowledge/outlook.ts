import type { PoolProfile } from "../pool";
import type { ChlorineOutlook, Range } from "../results";
import { DAY_MS } from "../units";
import { riseFrom } from "../water/water";
import { isTablet, measurementsOf, shareDissolved, shareKept, type Measurement, type Timeline } from "./timeline";

/** Free chlorine that most water uses in a day. */
export const TYPICAL_DAILY_LOSS = 2;
const STEADY_BELOW = 0.1;
const LEARNING = { withinDays: 30, shortestDays: 0.5, longestDays: 10, newestSpans: 5 };

/** The chlorine that reached the water between two moments. */
const supplied = ({ additions, volumeL }: Timeline, from: number, to: number) =>
  additions.reduce((sum, addition) => {
    const share = shareDissolved(addition, to) - shareDissolved(addition, from);
    return share > 0 ? sum + share * riseFrom(addition, "fc", volumeL) : sum;
  }, 0);

/** The loss a day between two tests, or null where it says nothing about an ordinary day. */
function lossBetween(timeline: Timeline, first: Measurement, second: Measurement, range: Range): number | null {
  const days = (second.at - first.at) / DAY_MS;
  const ordinary = first.value <= range.max && shareKept(timeline, first.at, second.at) === 1;
  if (!ordinary || days < LEARNING.shortestDays || days > LEARNING.longestDays) return null;
  const loss = (first.value + supplied(timeline, first.at, second.at) - second.value) / days;
  // Chlorine that ran out may have done so long before the test.
  return second.value === 0 && loss < TYPICAL_DAILY_LOSS ? null : loss;
}

/** The median of the latest losses. For a salt pool it is what the cell fails to replace. */
function learnedLoss(timeline: Timeline, pool: PoolProfile, range: Range): number | null {
  const tests = measurementsOf(timeline, "fc").filter(({ at }) => timeline.now - at <= LEARNING.withinDays * DAY_MS);
  const losses: number[] = [];
  let later = tests.pop();
  for (const earlier of tests.reverse()) {
    const loss = later && lossBetween(timeline, earlier, later, range);
    // Without a cell, chlorine that did not fall was topped up unlogged.
    if (loss != null && (loss > 0 || pool.sanitizer === "salt")) losses.push(loss);
    if (losses.length === LEARNING.newestSpans) break;
    later = earlier;
  }
  const median = losses.sort((a, b) => a - b)[Math.floor(losses.length / 2)];
  return median === undefined ? null : Math.max(0, median);
}

function estimateNow(timeline: Timeline, newest: Measurement, lossPerDay: number): number {
  const poursAt = timeline.additions.map(({ at }) => at).filter((at) => at > newest.at);
  let { at, value } = newest;
  // Chlorine cannot fall below zero between pours, so each stretch is worked out alone.
  for (const next of [...poursAt, Math.max(timeline.now, newest.at, ...poursAt) + 1]) {
    const balance = value * shareKept(timeline, at, next) + supplied(timeline, at, next);
    value = Math.max(0, balance - (lossPerDay * (next - at)) / DAY_MS);
    at = next;
  }
  return value;
}

/** Where free chlorine is heading, if nothing more is added. */
export function chlorineOutlook(timeline: Timeline, pool: PoolProfile, range: Range): ChlorineOutlook | null {
  const newest = measurementsOf(timeline, "fc").at(-1);
  if (!newest || pool.sanitizer === "bromine") return null;

  const learned = learnedLoss(timeline, pool, range);
  const lossPerDay = learned ?? (pool.sanitizer === "salt" ? 0 : TYPICAL_DAILY_LOSS);
  const estimate = estimateNow(timeline, newest, lossPerDay);
  const tablets = { ...timeline, additions: timeline.additions.filter(({ type }) => isTablet(type)) };
  const reserve = estimate < range.min ? 0 : estimate - range.min + supplied(tablets, timeline.now, Infinity);
  const steady = lossPerDay < STEADY_BELOW;
  const daysLeft = steady ? (estimate < range.min ? 0 : null) : reserve / lossPerDay;

  return {
    lossPerDay,
    learned: learned !== null,
    estimateNow: estimate,
    minimum: range.min,
    underMinimumAt: daysLeft === null ? null : new Date(timeline.now + Math.min(365, daysLeft) * DAY_MS).toISOString(),
  };
}
