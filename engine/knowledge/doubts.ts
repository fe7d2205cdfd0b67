import { READINGS, type ReadingKey, type Readings } from "../readings";
import { DAY_MS, toCelsius } from "../units";
import { whatIsKnown, type Known } from "./known";
import { measurementsOf, type Timeline } from "./timeline";

export type Suspicion = { reading: ReadingKey; value: number } & (
  { kind: "grams_per_litre" | "fahrenheit"; meant: number } | { kind: "sudden_change"; expected: number; ageMs: number }
);

/** These move only by dosing or draining. Halving or doubling, by at least this much, is likelier a slip. */
const SUDDEN_CHANGE = { salt: 1000, cya: 40, ch: 200 };
const SUDDEN_WITHIN_MS = 14 * DAY_MS;

/** What looks like a slip in new readings, given what was known before them. */
export function suspicionsAbout(readings: Readings, before: Known): Suspicion[] {
  const { salt, tempC } = readings;
  const suspicions: Suspicion[] = [];
  if (salt !== undefined && salt > 0 && salt * 1000 <= READINGS.salt.max) {
    suspicions.push({ kind: "grams_per_litre", reading: "salt", value: salt, meant: Math.round(salt * 1000) });
  }
  if (tempC !== undefined && tempC > READINGS.tempC.max && toCelsius(tempC) <= READINGS.tempC.max) {
    suspicions.push({ kind: "fahrenheit", reading: "tempC", value: tempC, meant: toCelsius(tempC) });
  }
  for (const reading of ["salt", "cya", "ch"] as const) {
    const [value, earlier] = [readings[reading], before[reading]];
    if (value === undefined || !earlier || suspicions.some((other) => other.reading === reading)) continue;
    const [smaller, larger] = [Math.min(value, earlier.value), Math.max(value, earlier.value)];
    if (earlier.ageMs <= SUDDEN_WITHIN_MS && larger > 2 * smaller && larger - smaller >= SUDDEN_CHANGE[reading]) {
      suspicions.push({ kind: "sudden_change", reading, value, expected: earlier.value, ageMs: earlier.ageMs });
    }
  }
  return suspicions;
}

/** Salt comes by the hundredweight and leaves only by draining, so a surprising reading needs a second test. */
export function suspicionAboutSalt(timeline: Timeline): Suspicion | undefined {
  const newest = measurementsOf(timeline, "salt").at(-1);
  if (!newest) return undefined;
  const earlier = <Event extends { at: number }>(events: Event[]) => events.filter(({ at }) => at < newest.at);
  const { known } = whatIsKnown({
    ...timeline,
    now: newest.at,
    tests: earlier(timeline.tests).map(({ at, takenAt, salt }) => ({ at, takenAt, salt })),
    additions: earlier(timeline.additions),
    drains: earlier(timeline.drains),
  });
  return suspicionsAbout({ salt: newest.value }, known)[0];
}
