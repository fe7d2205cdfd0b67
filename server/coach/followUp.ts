import { HOUR_MS, readingInWords, type ReadingKey } from "@/engine";
import type { Inquiry, PoolContext } from "./inquiry";
import { WORKS_OUT_AMOUNTS, intentNamed, type Intent } from "./intents";
import { readingOf, readingsIn } from "./language/chemicals";
import { unitAt } from "./language/numbers";
import { matches } from "./language/patterns";
import { termsOf, topicsOf } from "./language/terms";
import { PAUSE, entriesOf, isNumber, withoutPauses } from "./language/words";
import { hasAim, mentions, readingsToDose, withFiguresFor, type Question } from "./question";
import { isChemistry } from "./vocabulary/chemistry";
import {
  ABOUT_THE_SAME,
  AMENDED,
  AMENDING,
  HOW_MUCH_THEN,
  NOT_THIS_WATER,
  SAME_AGAIN,
  UNIT_NAMES,
} from "./vocabulary/followUps";

const SUBJECT_WORDS = 80;
const TYPED_READINGS_LAST_MS = HOUR_MS;
/** Stands between a question's words and those of each amendment to it. */
const THEN = ";";

const amending = new Set(entriesOf(AMENDING).flatMap(topicsOf));

type Reader = (tokens: string[]) => Question;

export interface Subject {
  intent: Intent | null;
  question: Question;
  /** It was asked within the hour. */
  isRecent?: boolean;
}

/** Kept with a reply, so that the next question can follow on: "dose:how|much|acid". */
export const encodeSubject = (intent: Intent | null, tokens: string[]) =>
  `${intent ?? "note"}:${tokens.slice(-SUBJECT_WORDS).join("|")}`;

/** The question with the figures and products of "same but with 6%" in place of its own. */
function amend(asked: Question, words: string[], read: Reader): Question {
  const [dosed] = readingsToDose(asked);
  const chemical = asked.terms.findLast(({ name }) => dosed && readingOf(name).includes(dosed))?.text ?? dosed;
  const subject = chemical && readingsIn(termsOf(words)).length === 0 ? chemical.split(" ") : [];
  const change = read(["how", "much", ...subject, ...words]);
  const [was, now] = [asked.figures, change.figures];
  const { targets, shifts } = hasAim(change) ? now : was;
  const isOtherProduct = change.products.some((type) => !asked.products.includes(type));
  return {
    tokens: [...asked.tokens, THEN, ...words],
    words: [...asked.words, ...withoutPauses(words)],
    terms: [...asked.terms, ...change.terms],
    readings: asked.readings,
    products: isOtherProduct ? change.products : asked.products,
    figures: {
      ...now,
      readings: { ...was.readings, ...now.readings },
      targets,
      shifts,
      strengths: now.strengths.length > 0 || isOtherProduct ? now.strengths : was.strengths,
      amounts: now.amounts.length > 0 ? now.amounts : was.amounts,
      volumeL: now.volumeL ?? was.volumeL,
      doubt: was.doubt ?? now.doubt,
      fault: was.fault ?? now.fault,
    },
  };
}

function isAmendment(question: Question, last: Subject): boolean {
  const { words, terms, figures } = question;
  const dosed = readingsToDose(last.question);
  const isOnSame = (reading: ReadingKey) => dosed.includes(reading) || reading in figures.readings;
  const isOnPlan = dosed.length === 0 && figures.strengths.length > 0;
  return (
    matches(words, AMENDED) &&
    matches(words, `#, {product}, ${UNIT_NAMES}, jug, jugs`) &&
    (isOnPlan || readingsIn(terms).every(isOnSame)) &&
    terms.every((term) => !term.topical || isChemistry(term.name) || unitAt([term]) || amending.has(term.name))
  );
}

/** What the last reply was about. Readings typed for it lapse soon, or when anything is logged. */
export function lastSubject({ lastReply, situation }: PoolContext, read: Reader): Subject | null {
  const [name, text] = lastReply?.reply?.subject?.split(":") ?? [];
  if (!lastReply || !text) return null;
  const logged = [...situation.tests.map(({ takenAt }) => takenAt), ...situation.additions.map(({ at }) => at)];
  const isRecent = Date.parse(situation.now) - Date.parse(lastReply.at) < TYPED_READINGS_LAST_MS;
  const numbersHold = isRecent && logged.every((at) => at <= lastReply.at);
  const [words = [], ...amendments] = text
    .split(`|${THEN}|`)
    .map((part) => part.split("|").filter((word) => numbersHold || !isNumber(word)));
  return {
    intent: intentNamed(name) ?? null,
    isRecent,
    question: amendments.reduce((asked, change) => amend(asked, change, read), read(words)),
  };
}

/** "How do I lower it?" becomes "how do I lower CYA?". */
export function withAntecedent(words: string[], last: Subject | null): string[] {
  const topics = last?.question.terms.filter(({ topical }) => topical) ?? [];
  const antecedent = topics.find(({ name }) => isChemistry(name)) ?? topics.at(-1);
  if (!antecedent || !matches(withoutPauses(words), ABOUT_THE_SAME)) return words;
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

/** Fills in what "how much?", "and pH?" and "same but with 6%" leave out. Any other question stands alone. */
export function followOn(question: Question, last: Subject | null, read: Reader): Subject | null {
  if (!last) return null;
  const wasOnAmounts = last.intent && WORKS_OUT_AMOUNTS.includes(last.intent);
  const addsTarget = last.question.readings.length === 1 && matches(question.words, "^ to|by # $|ppm");
  if ((wasOnAmounts || addsTarget) && isAmendment(question, last)) {
    const amended = amend(last.question, question.tokens, read);
    const isWhatIf = question.figures.amounts.some(({ isContainer }) => !isContainer);
    return { intent: isWhatIf ? "whatIf" : hasAim(amended) ? "dose" : last.intent, question: amended };
  }
  // A question with numbers of its own is never swapped for the last one.
  if (question.words.some(isNumber) || hasAim(question)) return null;

  const earlier = withFiguresFor(last.intent, last.question);
  const { readings, volumeL } = earlier.figures;
  const isBare =
    question.readings.length === 0 && question.terms.every(({ topical, name }) => !topical || name === "add");
  if (isBare && matches(question.words, HOW_MUCH_THEN)) return { intent: "dose", question: earlier };

  if (!last.intent || !matches(question.words, SAME_AGAIN)) return null;
  const terms = [...question.terms, ...last.question.terms.filter(({ name }) => name === "hottub")];
  const figures = { ...question.figures, readings, volumeL };
  return { intent: REPEATED_AS[last.intent] ?? "readings", question: { ...question, terms, figures } };
}

/** After "pH 6.8", "how much acid?" and "can we swim?" are about that water. Supposed or others' readings don't last. */
export function withReadingsCarried(question: Question, last: Subject | null): Question {
  if (!last || question.figures.volumeL || mentions(question, "hottub")) return question;
  const { words, figures } = withFiguresFor(last.intent, last.question);
  if (figures.doubt || figures.volumeL || matches(words, NOT_THIS_WATER)) return question;
  const carried = Object.entries(figures.readings).filter(
    ([key]) => key !== "tempC" && !(key in question.figures.readings),
  );
  return {
    ...question,
    tokens: [...question.tokens, ...carried.flatMap(([key, value]) => [PAUSE, key, "is", String(value), "now"])],
    figures: { ...question.figures, readings: { ...Object.fromEntries(carried), ...question.figures.readings } },
  };
}
