import {
  DAY_MS,
  formatNumber,
  formatReading,
  formatReadingWithUnit,
  listInWords,
  plural,
  readingInWords,
  sanitizerReading,
  type ReadingKey,
} from "@/engine";
import { sentences, type Inquiry, type Passage } from "../inquiry";
import { daysSpanned } from "../language/dates";
import { matches } from "../language/patterns";
import { sum } from "../sums";
import { ASKS_FOR_PACE } from "../vocabulary/history";
import { describeReading, nextQuestions } from "./readings";
import { MOST_TESTS } from "./tests";
import { dayOf, daysBefore, nameOf } from "./wording";

interface Point {
  at: string;
  value: number;
}

const USUAL_DAYS = 30;
const FEWEST_TESTS = 3;
const LISTED = 5;
const DAYS_AHEAD = 3;
/** Water stops losing carbon dioxide at about this pH. */
const PH_CEILING = 8.5;

/** The last change by the day, against the one before it. */
function describePace(reading: ReadingKey, points: Point[]): string | undefined {
  const [pace, earlier] = [-1, -2].map((nth) => {
    const [from, to] = [points.at(nth - 1), points.at(nth)];
    const days = from && to ? (Date.parse(to.at) - Date.parse(from.at)) / DAY_MS : 0;
    return from && to && days >= 0.5 ? (to.value - from.value) / days : 0;
  });
  if (!pace) return undefined;
  const show = (change: number) => formatNumber(Math.abs(change), reading === "ph" ? 2 : 1);
  const ahead = (points.at(-1)?.value ?? 0) + DAYS_AHEAD * pace;
  return sentences(
    `Lately that is about ${show(pace)} a day.`,
    !!earlier &&
      earlier * pace > 0 &&
      show(pace) !== show(earlier) &&
      `It is moving ${pace / earlier > 1 ? "faster" : "slower"} than the ${show(earlier)} a day before.`,
    reading === "ph" &&
      pace > 0 &&
      ahead <= PH_CEILING &&
      `Left alone, it could reach ${formatReading("ph", ahead)} within ${plural(DAYS_AHEAD, "day")} of that test.`,
  );
}

/** "Your pH has been rising: 7.5 (6 days ago), 7.7 (3 days ago) and 8.0 (today)." */
export async function describeTrend(reading: ReadingKey, inquiry: Inquiry): Promise<string> {
  const tests = await inquiry.history.tests({ having: reading, limit: MOST_TESTS });
  const since = daysBefore((daysSpanned(inquiry.question.words) ?? USUAL_DAYS) + 1, inquiry);
  const points = tests
    .filter(({ takenAt }, newer) => takenAt >= since || newer < FEWEST_TESTS)
    .map((test) => ({ at: test.takenAt, value: test[reading] ?? 0 }))
    .reverse();
  const [first, last] = [points[0], points.at(-1)];
  if (!first || !last || first === last)
    return sentences(describeReading(reading, inquiry), first && "That is its only test, and a trend takes two.");

  const { units } = inquiry.situation;
  const show = (value: number) => formatReading(reading, value, units);
  const dated = ({ at, value }: Point) => `${formatReadingWithUnit(reading, value, units)} (${dayOf(at, inquiry)})`;
  const way =
    show(first.value) === show(last.value)
      ? "is where it started"
      : last.value > first.value
        ? "has been rising"
        : "has been falling";
  const values = points.map(({ value }) => value);
  const listed = points.length <= LISTED ? points : [first, ...points.slice(-2)];
  const moveFrom = (value = 0) => `${last.value < value ? "down" : "up"} ${show(Math.abs(last.value - value))}`;
  return sentences(
    `Your ${nameOf(reading)} ${way} over ${points.length} tests: from ${listed.map(dated).join(" to ")}.`,
    reading !== "tempC" &&
      points.length > 2 &&
      `That is ${moveFrom(first.value)} in all, and ${moveFrom(values.at(-2))} since the test before.`,
    reading !== "tempC" && matches(inquiry.question.words, ASKS_FOR_PACE) && describePace(reading, points),
    points.length > 2 &&
      `The lowest was ${show(Math.min(...values))}, the highest ${show(Math.max(...values))} and the average ${show(sum(values) / values.length)}.`,
  );
}

export async function answerTrend(inquiry: Inquiry): Promise<Passage> {
  const { water, situation } = inquiry;
  const isSummary = inquiry.readings.length === 0;
  const readings: ReadingKey[] = isSummary ? [sanitizerReading(situation.pool), "ph"] : inquiry.readings;
  const trends = await Promise.all(readings.map((reading) => describeTrend(reading, inquiry)));
  const off = readings.filter((reading) => (water.readings[reading]?.level ?? "ok") !== "ok");
  const standing = off.map((reading) => `${readingInWords(reading)} is ${water.readings[reading]?.level}`);
  const lines = off.length > 0 ? [...trends, `Right now ${listInWords(standing)}.`] : trends;
  return { text: lines.join("\n"), suggestions: nextQuestions(readings, inquiry) };
}
