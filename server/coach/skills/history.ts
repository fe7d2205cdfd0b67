import {
  DAY_MS,
  describePortion,
  formatReading,
  formatReadingWithUnit,
  isAcid,
  listInWords,
  plural,
  readingInWords,
  sanitizerReading,
  type Addition,
  type ReadingKey,
} from "@/engine";
import { additionOf } from "@/records/situation";
import { sentences, type Inquiry, type Passage } from "../inquiry";
import { sum } from "../knowledge/weights";
import { LONGEST_DAYS, daysSpanned } from "../language/dates";
import { matches } from "../language/patterns";
import { topicsOf } from "../language/terms";
import { ADDED_FOR } from "../language/chemicals";
import { CHORES } from "../vocabulary/historyIntents";
import { describeReading, nextQuestions } from "./readings";
import { MOST_TESTS } from "./tests";
import { dayOf, nameOf, productOf } from "./wording";

const USUAL_DAYS = 30;
const FEWEST_TESTS = 3;
const LISTED = 5;

const startOf = (days: number, { situation }: Inquiry) =>
  new Date(Date.parse(situation.now) - days * DAY_MS).toISOString();

/** "Your pH has been rising: 7.5 (6 days ago), 7.7 (3 days ago) and 8.0 (today)." */
export async function describeTrend(reading: ReadingKey, inquiry: Inquiry): Promise<string> {
  const tests = await inquiry.history.tests({ having: reading, limit: MOST_TESTS });
  const since = startOf((daysSpanned(inquiry.question.words) ?? USUAL_DAYS) + 1, inquiry);
  const points = tests
    .filter(({ takenAt }, newer) => takenAt >= since || newer < FEWEST_TESTS)
    .map((test) => ({ at: test.takenAt, value: test[reading] ?? 0 }))
    .reverse();
  const [first, last] = [points[0], points.at(-1)];
  if (!first || !last || first === last)
    return sentences(describeReading(reading, inquiry), "A trend takes two tests.");

  const { units } = inquiry.situation;
  const show = (value: number) => formatReading(reading, value, units);
  const dated = ({ at, value }: typeof first) =>
    `${formatReadingWithUnit(reading, value, units)} (${dayOf(at, inquiry)})`;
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

export async function answerAdded(inquiry: Inquiry): Promise<Passage> {
  const { question, situation, history } = inquiry;
  const days = daysSpanned(question.words);
  const isAsked = ({ type }: Addition) =>
    question.products.length > 0
      ? question.products.includes(type)
      : question.readings.length === 0 ||
        (question.readings.includes(ADDED_FOR[type]) && (ADDED_FOR[type] !== "ph" || isAcid(type)));
  const [entries, products] = await Promise.all([
    history.additions({ since: startOf(days ?? LONGEST_DAYS, inquiry) }),
    history.products(),
  ]);
  const added = entries.flatMap((entry) => additionOf(entry, products) ?? []).filter(isAsked);
  const span = days === undefined ? "in the last year" : `in the last ${plural(days, "day")}`;
  if (added.length === 0) {
    return {
      text: `You have logged no ${question.readings.length > 0 ? "such addition" : "additions"} ${span}. Plan steps are logged when you mark them done.`,
    };
  }

  const portionOf = (portion: Addition) =>
    `${describePortion(portion, situation.products, situation.units).amountText} of ${productOf(portion.type)}`;
  const latest = added.slice(0, 3).map((addition) => `${portionOf(addition)} ${dayOf(addition.at, inquiry)}`);
  const totals = [...new Map(added.map((addition) => [addition.type, addition])).values()].map((addition) =>
    portionOf({
      ...addition,
      amount: sum(added.flatMap(({ type, amount }) => (type === addition.type ? amount : []))),
    }),
  );
  const total = days !== undefined && added.length > 1 && `You added ${listInWords(totals)} ${span}.`;
  return { text: sentences(total, `You last added ${listInWords(latest)}.`) };
}

export async function answerChores(inquiry: Inquiry): Promise<Passage> {
  const chores = new Set(topicsOf(CHORES));
  const asked = inquiry.question.terms.flatMap(({ name }) => (chores.has(name) ? name : []));
  const isWaterChange = matches(inquiry.question.words, "drain, drained, refill, refilled, change|changed .. water");
  const [last] = (await inquiry.chores())
    .filter(({ text, drainShare }) =>
      isWaterChange ? drainShare : asked.every((name) => topicsOf(text).includes(name)),
    )
    .sort((a, b) => b.at.localeCompare(a.at));
  if (!last) return { text: "I can’t find that chore in your history. Log it as a chore, and I’ll know next time." };
  return { text: `You last logged that ${dayOf(last.at, inquiry)}.` };
}
