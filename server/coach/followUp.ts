import { HOUR_MS, readingInWords } from "@/engine";
import type { Inquiry, PoolContext } from "./inquiry";
import { matches } from "./language/patterns";
import { isNumber } from "./language/words";
import { readQuestion, type Question } from "./question";
import { isChemistry } from "./vocabulary/chemistry";
import type { Intent } from "./vocabulary/intentRule";
import { ABOUT_THE_SAME, INTENT_RULES, SAME_AGAIN } from "./vocabulary/intents";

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
  const [name, text] = lastReply?.reply?.subject?.split(":") ?? [];
  if (!lastReply || !text) return null;
  const logged = [...situation.tests.map(({ takenAt }) => takenAt), ...situation.additions.map(({ at }) => at)];
  const isRecent = Date.parse(situation.now) - Date.parse(lastReply.at) < TYPED_READINGS_LAST_MS;
  const numbersHold = isRecent && logged.every((at) => at <= lastReply.at);
  const words = text.split("|").filter((word) => numbersHold || !isNumber(word));
  return {
    intent: INTENT_RULES.find(({ intent }) => intent === name)?.intent ?? null,
    question: readQuestion(words, situation.units),
  };
}

/** "How do I lower it?" becomes "how do I lower CYA?". */
export function withAntecedent(words: string[], last: Subject | null): string[] {
  const topics = last?.question.terms.filter(({ topical }) => topical) ?? [];
  const antecedent = topics.find(({ name }) => isChemistry(name)) ?? topics.at(-1);
  if (!antecedent || !matches(words, ABOUT_THE_SAME)) return words;
  return words.flatMap((word) => (matches([word], "{pronoun}") ? antecedent.text.split(" ") : word));
}

const REASON_ASKED = { low: "why is $ low", high: "why is $ high", ok: "why does $ matter" };

/** What a bare "why?" asks after an answer that had no dose. */
export function whyInFull({ intent, question }: Subject, { readings: [reading], water }: Inquiry): string {
  if (intent === null) return `why ${question.words.join(" ")}`;
  if (intent === "weather") return "does rain affect pool chemistry";
  if (intent === "swim" || !reading) return "how is my water";
  return REASON_ASKED[water.readings[reading]?.level ?? "ok"].replace("$", readingInWords(reading));
}

/** What "and pH?" asks after each kind of answer. After any other, it asks for the reading. */
const REPEATED_AS: Partial<Record<Intent, Intent>> = {
  added: "added",
  trend: "trend",
  chlorineLoss: "trend",
  dose: "dose",
  plan: "dose",
};

/** Fills in what "how much?" and "and pH?" leave out. Any other question stands alone. */
export function followOn({ intent, question }: Subject, last: Subject | null): Subject | null {
  if (!last) return null;
  const { readings, volumeL } = last.question.figures;
  const isBare =
    question.readings.length === 0 && question.terms.every(({ topical, name }) => !topical || name === "add");
  const wasTyped = Object.keys(readings).length > 0;
  if (isBare && (intent === "dose" || (intent === "plan" && wasTyped))) return { intent, question: last.question };

  if (!last.intent || !matches(question.words, SAME_AGAIN)) return null;
  const terms = [...question.terms, ...last.question.terms.filter(({ name }) => name === "hottub")];
  const figures = { ...question.figures, readings, volumeL };
  return { intent: REPEATED_AS[last.intent] ?? "readings", question: { ...question, terms, figures } };
}
