import { HOUR_MS } from "@/engine";
import type { PoolContext } from "./inquiry";
import { matches } from "./language/patterns";
import { isNumber } from "./language/words";
import { readQuestion, type Question } from "./question";
import type { Intent } from "./vocabulary/intentRule";
import { INTENT_RULES, SAME_AGAIN } from "./vocabulary/intents";

const SUBJECT_WORDS = 80;
const TYPED_READINGS_LAST_MS = HOUR_MS;

export interface Subject {
  intent: Intent | null;
  question: Question;
}

/** Kept with a reply, so that the next question can follow on: "dose:how|much|acid". */
export const encodeSubject = ({ intent, question }: Subject) =>
  `${intent ?? "note"}:${question.words.slice(-SUBJECT_WORDS).join("|")}`;

/** What the last reply was about. Readings typed for it lapse soon, or when anything is logged. */
export function lastSubject({ lastReply, situation }: PoolContext): Subject | null {
  const [name, words] = lastReply?.reply?.subject?.split(":") ?? [];
  if (!lastReply || !words) return null;
  const question = readQuestion(words.split("|"), situation.units);
  const logged = [...situation.tests.map(({ takenAt }) => takenAt), ...situation.additions.map(({ at }) => at)];
  const isRecent = Date.parse(situation.now) - Date.parse(lastReply.at) < TYPED_READINGS_LAST_MS;
  const holds = isRecent && logged.every((at) => at <= lastReply.at);
  return {
    intent: INTENT_RULES.find(({ intent }) => intent === name)?.intent ?? null,
    question: holds
      ? question
      : readQuestion(
          question.words.filter((word) => !isNumber(word)),
          situation.units,
        ),
  };
}

/** Fills in what "how much?" and "and pH?" leave out. Any other question stands alone. */
export function followOn({ intent, question }: Subject, last: Subject | null): Subject | null {
  if (!last) return null;
  const { figures } = last.question;
  const isBare =
    question.readings.length === 0 && question.terms.every(({ topical, name }) => !topical || name === "add");
  const wasTyped = Object.keys(figures.readings).length > 0;
  if (isBare && (intent === "dose" || (intent === "plan" && wasTyped))) return { intent, question: last.question };

  if (!last.intent || !matches(question.words, SAME_AGAIN)) return null;
  const carried = { readings: figures.readings, volumeL: figures.volumeL };
  return {
    intent:
      last.intent === "chlorineLoss"
        ? "trend"
        : ["added", "trend", "dose"].includes(last.intent)
          ? last.intent
          : "readings",
    question: { ...question, figures: { ...question.figures, ...carried } },
  };
}
