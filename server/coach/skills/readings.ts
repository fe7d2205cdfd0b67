import {
  formatReading,
  formatReadingWithUnit,
  readingsFor,
  sanitizerReading,
  type JudgedReading,
  type ReadingKey,
} from "@/engine";
import { sentences, type Inquiry, type Passage } from "../inquiry";
import { matches } from "../language/patterns";
import { clockTime, dayOf, nameOf } from "./wording";

export const ASK_FOR_PLAN = "What should I add?";

function standing({ reading, range, level }: JudgedReading): string {
  if (!range || reading === "tempC") return "";
  const span = `${formatReading(reading, range.min)}–${formatReading(reading, range.max)}`;
  const target = reading === "fc" ? `, target ${formatReading(reading, range.target)}` : "";
  return `, which is ${level === "ok" ? "in range" : level} (${level === "ok" ? "" : "range "}${span}${target})`;
}

/** "Your pH was 8.0 today, which is high (range 7.2–7.8)." */
export function describeReading(reading: ReadingKey, inquiry: Inquiry): string {
  const judged = inquiry.water.readings[reading];
  if (!judged) return `You have no ${nameOf(reading)} reading yet.`;
  const show = (value: number) => formatReadingWithUnit(reading, value, inquiry.situation.units);
  const [measured, now] = [show(judged.measured), show(judged.value)];
  if (reading in inquiry.question.figures.readings)
    return `You gave ${nameOf(reading)} as ${measured}${standing(judged)}.`;
  const since = now === measured ? "" : ` and should be about ${now} after what you logged since`;
  return `Your ${nameOf(reading)} was ${measured} ${dayOf(judged.takenAt, inquiry)}${since}${standing(judged)}.`;
}

export const knownOf = (readings: ReadingKey[], { water }: Inquiry) => readings.filter((key) => water.readings[key]);

export const nextQuestions = (readings: ReadingKey[], { water }: Inquiry) =>
  readings.some((reading) => (water.readings[reading]?.level ?? "ok") !== "ok") ? [ASK_FOR_PLAN] : [];

export function answerReadings(inquiry: Inquiry): Passage {
  const { readings, water, situation, question } = inquiry;
  const listed = readings.length > 0 ? readings : knownOf(readingsFor(situation.pool), inquiry);
  const lines = listed.map((reading) => describeReading(reading, inquiry));
  if (readings.length === 0) {
    const tested = water.lastTestAt
      ? `Your last test was ${dayOf(water.lastTestAt, inquiry)}.`
      : "You have no test yet.";
    const verdict = `${water.verdict}. ${water.reason}`;
    lines.unshift(matches(question.words, "when, last") ? sentences(tested, verdict) : verdict);
  }
  return { text: lines.join("\n"), suggestions: nextQuestions(listed, inquiry) };
}

export function answerSwim(inquiry: Inquiry): Passage {
  const { water, situation, timeZone } = inquiry;
  const decisive = knownOf([sanitizerReading(situation.pool), "ph"], inquiry);
  const verdict = sentences(
    { yes: "Yes, going by your readings.", no: "No.", test_first: null }[water.swim],
    `${water.verdict}. ${water.reason}`,
    water.wait && `Wait until ${clockTime(water.wait.until, timeZone)} at least.`,
    water.swim === "yes" && "Stay out if you can’t see the floor at the deepest part.",
    situation.pool.kind === "hottub" && "Children under 5 always stay out.",
  );
  return {
    text: [verdict, ...decisive.map((reading) => describeReading(reading, inquiry))].join("\n"),
    suggestions: nextQuestions(decisive, inquiry),
  };
}
