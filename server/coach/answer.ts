import { listInWords, whyText } from "@/engine";
import type { CoachReply } from "@/records/api";
import { STARTER_QUESTIONS } from "@/records/coachGreeting";
import { FIRST_AID, firstAidText } from "@/records/firstAid";
import { encodeSubject, followOn, lastSubject, whyInFull, withAntecedent, type Subject } from "./followUp";
import { askBack, inquire, sentences, type Passage, type PoolContext } from "./inquiry";
import type { Library } from "./knowledge/library";
import type { Section } from "./knowledge/notes";
import { FigureError } from "./language/numbers";
import { matches } from "./language/patterns";
import { readQuestion } from "./question";
import { emergenciesIn, withWarning } from "./safety";
import { answerWith } from "./skills";
import { understand } from "./understand";
import { SIGNS_OF_HARM } from "./vocabulary/emergencies";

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
  const emergencies = emergenciesIn(library.spell(text));
  const advice = emergencies.map((emergency) => `${FIRST_AID[emergency].title}:\n${firstAidText(emergency)}`);
  return advice.length > 0 ? toAnswer({ text: advice.join("\n\n") }) : null;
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
  try {
    const last = lastSubject(context);
    const question = readQuestion(withAntecedent(library.spell(text), last), context.situation.units);
    const { intent, notes, nearest } = understand(question, library, context.situation.pool);
    if (intent === "why") return await answerWhy(last, context, library);

    const followed = followOn({ intent, question }, last, context.situation.units);
    const subject = followed ?? { intent, question };
    const given = followed ? [] : withWarning(question.words, notes, library);
    const passage = await answerWith(subject.intent, given, inquire(context, subject.question));
    return passage ? toAnswer(passage, encodeSubject(subject)) : unsure(nearest, question.words);
  } catch (error) {
    if (!(error instanceof FigureError)) throw error;
    const [warning] = withWarning(library.spell(text), [], library);
    return toAnswer(
      warning ? { text: warning.answer } : askBack(`${error.message}. Check that number and ask me again.`),
    );
  }
}
