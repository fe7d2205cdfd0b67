import { listInWords, whyText } from "@/engine";
import type { CoachReply } from "@/records/api";
import { STARTER_QUESTIONS } from "@/records/coachGreeting";
import { FIRST_AID, firstAidText } from "@/records/firstAid";
import {
  encodeSubject,
  followOn,
  lastSubject,
  whyInFull,
  withAntecedent,
  withReadingsCarried,
  type Subject,
} from "./followUp";
import { askBack, inquire, sentences, type Passage, type PoolContext } from "./inquiry";
import { USES_FIGURES } from "./intents";
import type { Library } from "./knowledge/library";
import type { Section } from "./knowledge/notes";
import { matches } from "./language/patterns";
import { PAUSE } from "./language/words";
import { readQuestion, withFiguresFor } from "./question";
import { alarmIn, dangersUnseen } from "./safety";
import { answerWith } from "./skills";
import { inCaseMeant } from "./skills/note";
import { understand } from "./understand";
import { SIGNS_OF_HARM } from "./vocabulary/emergencies";
import { WHY_SO } from "./vocabulary/followUps";

export type Answer = CoachReply["reply"];

const MOST_SUGGESTIONS = 3;

function toAnswer({ text, steps = [], suggestions = [], asksBack }: Passage, subject: string | null = null): Answer {
  const doses = steps.flatMap((step) => {
    const { dose, amountText } = step;
    return dose ? { product: dose.product, amount: dose.amount, amountText, whyText: whyText(step), detail: step } : [];
  });
  const kind = asksBack ? "unsure" : "answer";
  return { kind, text, doses, suggestions: suggestions.slice(0, MOST_SUGGESTIONS), subject };
}

function unsure(nearest: Section[], words: string[] = []): Answer {
  const offered = nearest
    .filter(({ topic }, at) => nearest.findIndex((other) => other.topic === topic) === at)
    .slice(0, MOST_SUGGESTIONS);
  const text = sentences(
    "I’m not sure about that one, and I’d rather not guess. I only know pool and hot tub care.",
    matches(words, SIGNS_OF_HARM) && "If anyone is hurt, open First aid or call your emergency number now.",
    offered.length > 0
      ? `My nearest topics are ${listInWords(offered.map(({ topic }) => `“${topic}”`))}.`
      : "Try one of these.",
  );
  const suggestions = offered.length > 0 ? offered.map(({ question }) => question) : STARTER_QUESTIONS;
  return toAnswer({ ...askBack(text), suggestions });
}

/** First aid, if the text reports an emergency. It needs nothing about the pool, so nothing can hold it up. */
export function firstAidFor(text: string, library: Library): Answer | null {
  const tokens = library.spell(text);
  const alarm = alarmIn(tokens, library);
  if (!alarm) return null;
  const advice = alarm.emergencies.map((emergency) => `${FIRST_AID[emergency].title}:\n${firstAidText(emergency)}`);
  if (alarm.otherwise) advice.push(inCaseMeant(alarm.otherwise));
  return toAnswer({ text: advice.join("\n\n") }, encodeSubject(null, tokens));
}

/** "Why?" after a dose is its working, and after anything else a question of its own. The subject stays. */
async function answerWhy(last: Subject | null, context: PoolContext, library: Library): Promise<Answer> {
  const { doses = [], subject = null } = context.lastReply?.reply ?? {};
  if (doses.length > 0) return toAnswer({ text: doses.map((dose) => dose.whyText).join("\n\n") }, subject);
  if (!last) return unsure([]);
  const question = whyInFull(last, inquire(context, last.question));
  return { ...(await answerQuestion(question, { ...context, lastReply: null }, library)), subject };
}

/** Everything but first aid. */
export async function answerQuestion(text: string, context: PoolContext, library: Library): Promise<Answer> {
  const { units, pool } = context.situation;
  const read = (tokens: string[]) => readQuestion(tokens, units, library.numberReader);
  const last = lastSubject(context, read);
  const typed = library.spell(text);
  const asked = read(withAntecedent(typed, last));
  if (matches(asked.words, WHY_SO) && asked.readings.length === 0) return answerWhy(last, context, library);

  const understood = understand(asked, library, pool);
  const followed = followOn(asked, last, read);
  const { intent } = followed ?? understood;
  const isOnSameWater = (intent && USES_FIGURES.includes(intent)) || asked.tokens !== typed;
  const question = followed?.question ?? (isOnSameWater ? withReadingsCarried(asked, last) : asked);
  const inquiry = inquire(context, withFiguresFor(intent, question));

  const found = followed ? [] : understood.notes;
  const wouldSayYes = intent === "swim" && inquiry.water.swim === "yes" && found.length === 0;
  const notes = wouldSayYes
    ? dangersUnseen([...(last?.isRecent ? [...last.question.tokens, PAUSE] : []), ...typed], library)
    : found;
  const passage = await answerWith({ ...understood, intent, notes }, inquiry);
  return passage?.text
    ? toAnswer(passage, encodeSubject(intent, question.tokens))
    : unsure(understood.nearest, asked.words);
}
