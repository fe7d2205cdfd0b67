import { READING_KEYS, formatReadingWithUnit, listInWords, readingInWords, type ReadingKey } from "@/engine";
import { joined, type Inquiry, type Passage } from "../inquiry";
import { daysAgoNamed } from "../language/dates";
import { matches } from "../language/patterns";
import { answerReadings } from "./readings";
import { answerTests, describeChange } from "./tests";
import { dayOf } from "./wording";

/** "Before that, pH was 7.7 (3 days ago) and 7.5 (6 days ago)." */
async function describeEarlier(key: ReadingKey, inquiry: Inquiry): Promise<string | false> {
  const [, ...tests] = await inquiry.history.tests({ having: key, limit: 3 });
  const { units } = inquiry.situation;
  const values = tests.map(
    (test) => `${formatReadingWithUnit(key, test[key] ?? 0, units)} (${dayOf(test.takenAt, inquiry)})`,
  );
  return values.length > 0 && `Before that, ${readingInWords(key)} was ${listInWords(values)}.`;
}

async function describeLastChange(inquiry: Inquiry): Promise<string | false> {
  const [now, then] = await inquiry.history.tests({ limit: 2 });
  return !!now && !!then && describeChange(then, now, READING_KEYS, inquiry);
}

/** How the readings stand, and where they came from. */
export async function answerLatest(inquiry: Inquiry): Promise<Passage> {
  const { readings, question } = inquiry;
  const isOnPastDay = daysAgoNamed(question.words, 0) !== undefined && matches(question.words, "was, were, had, did");
  if (isOnPastDay) return answerTests(inquiry);
  const past = await Promise.all(
    readings.length > 0 ? readings.map((key) => describeEarlier(key, inquiry)) : [describeLastChange(inquiry)],
  );
  return joined([answerReadings(inquiry), ...past.map((text) => ({ text: text || "" }))], "\n");
}
