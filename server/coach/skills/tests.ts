import {
  READING_KEYS,
  formatReadingWithUnit,
  judgeReading,
  listInWords,
  plural,
  readingInWords,
  readingsFor,
  type ReadingKey,
} from "@/engine";
import { localDate } from "@/records/localTime";
import type { Test } from "@/records/schemas";
import type { Inquiry, Passage } from "../inquiry";
import { daysAgoNamed } from "../language/dates";
import { matches } from "../language/patterns";
import { OLDEST_FIRST, WHICH_TEST } from "../vocabulary/history";
import { answerReadings, describeReading } from "./readings";
import { dayOf, daysSince } from "./wording";

export const MOST_TESTS = 400;
const LISTED = 4;
/** An owner who has never tested these has not left them out. */
const OPTIONAL: ReadingKey[] = ["cc", "borate", "tempC"];

const measuredIn = (test: Test, readings: readonly ReadingKey[] = READING_KEYS) =>
  readings.filter((reading) => test[reading] != null);

/** "Tested 3 days ago: chlorine 4.0 ppm and pH 7.7." */
function describeTest(test: Test, readings: readonly ReadingKey[], inquiry: Inquiry): string {
  const values = measuredIn(test, readings).map(
    (key) => `${readingInWords(key)} ${formatReadingWithUnit(key, test[key] ?? 0, inquiry.situation.units)}`,
  );
  return `Tested ${dayOf(test.takenAt, inquiry)}: ${listInWords(values)}.`;
}

/** "Then, pH was high." Chlorine's range goes by that test's stabilizer, or else by today's. */
function describeStanding(test: Test, readings: readonly ReadingKey[], { situation, water }: Inquiry): string {
  const off = measuredIn(test, readings).flatMap((key) => {
    const { level } = judgeReading(situation.pool, key, test[key] ?? 0, test.cya ?? water.readings.cya?.value);
    return level === "ok" ? [] : `${readingInWords(key)} was ${level}`;
  });
  return off.length > 0 ? `Then, ${listInWords(off)}.` : "That was in range.";
}

/** "Against the test 6 days ago, chlorine is down 5.0 ppm and pH is up 0.5." */
export function describeChange(
  then: Test,
  now: Test,
  readings: readonly ReadingKey[],
  inquiry: Inquiry,
): string | false {
  const moves = measuredIn(now, measuredIn(then, readings)).flatMap((key) => {
    const change = (now[key] ?? 0) - (then[key] ?? 0);
    if (key === "tempC" || change === 0) return [];
    return `${readingInWords(key)} is ${change > 0 ? "up" : "down"} ${formatReadingWithUnit(key, Math.abs(change))}`;
  });
  return moves.length > 0 && `Against the test ${dayOf(then.takenAt, inquiry)}, ${listInWords(moves)}.`;
}

/** The one of these tests, newest first, that the question points to, with a word on it if it is only the nearest. */
function testMeant(tests: Test[], inquiry: Inquiry): { test?: Test; caveat?: string | false } {
  const { question, situation, timeZone } = inquiry;
  const daysAgo = daysAgoNamed(question.words, new Date(localDate(new Date(situation.now), timeZone)).getUTCDay());
  if (daysAgo !== undefined) {
    const daysOff = ({ takenAt }: Test) => Math.abs(daysSince(takenAt, inquiry) - daysAgo);
    const test = tests.reduce((nearest, other) => (daysOff(other) < daysOff(nearest) ? other : nearest));
    return { test, caveat: daysOff(test) > 0 && "You have no such test from that day, so here is the nearest." };
  }
  if (matches(question.words, WHICH_TEST.full))
    return { test: tests.reduce((full, other) => (measuredIn(other).length > measuredIn(full).length ? other : full)) };
  if (matches(question.words, WHICH_TEST.first))
    return { test: tests.at(-1), caveat: tests.length === MOST_TESTS && "History has tests older than these." };
  return matches(question.words, WHICH_TEST.previous) ? { test: tests[1] } : {};
}

/** The test that is asked for, if any one is, and then the recent ones in brief. */
export async function answerTests(inquiry: Inquiry): Promise<Passage> {
  const [only, another] = inquiry.readings;
  const readings = only ? inquiry.readings : READING_KEYS;
  const stored = await inquiry.history.tests({ having: another ? undefined : only, limit: MOST_TESTS });
  const tests = stored.filter((test) => measuredIn(test, readings).length > 0);
  const [newest] = tests;
  if (!newest) return answerReadings(inquiry);

  const { test: meant, caveat } = testMeant(tests, inquiry);
  const others = tests.slice(0, LISTED).filter((test) => test !== meant);
  const { words } = inquiry.question;
  const lines = [
    matches(words, "how many, how often") &&
      `You have logged ${tests.length === MOST_TESTS ? "at least " : ""}${plural(tests.length, "test")}.`,
    caveat,
    meant && `${describeTest(meant, readings, inquiry)} ${describeStanding(meant, readings, inquiry)}`,
    meant && others.length > 0 && "\nTo compare:",
    ...(matches(words, OLDEST_FIRST) ? others.toReversed() : others).map((test) =>
      describeTest(test, readings, inquiry),
    ),
    describeChange(meant ?? others.at(-1) ?? newest, newest, readings, inquiry),
  ];
  return { text: lines.filter(Boolean).join("\n") };
}

/** What the last day of testing left out, and how old each of those readings is. */
export function answerUntested(inquiry: Inquiry): Passage {
  const { lastTestAt, readings } = inquiry.water;
  if (!lastTestAt) return answerReadings(inquiry);
  const day = dayOf(lastTestAt, inquiry);
  const untested = readingsFor(inquiry.situation.pool).filter((reading) => {
    const takenAt = readings[reading]?.takenAt;
    if (!takenAt) return !OPTIONAL.includes(reading);
    return daysSince(takenAt, inquiry) > daysSince(lastTestAt, inquiry);
  });
  const leftOut = untested.length > 0 ? listInWords(untested.map(readingInWords)) : "nothing";
  const ages = untested.filter((reading) => readings[reading]).map((reading) => describeReading(reading, inquiry));
  return { text: [`Your last test, ${day}, left out ${leftOut}.`, ...ages].join("\n") };
}
