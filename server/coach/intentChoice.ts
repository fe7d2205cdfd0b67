import { fits, matches } from "./language/patterns";
import { topicsOf } from "./language/terms";
import { entriesOf } from "./language/words";
import type { Question } from "./question";
import { isChemistry } from "./vocabulary/chemistry";
import { WORKS_OUT_AMOUNTS, type IntentCue, type IntentRule } from "./vocabulary/intentRule";
import { ALWAYS_COVERED, INTENT_RULES, LAST_RESORTS } from "./vocabulary/intents";

const ASKS_OF_THE_PAST = "^ when|why|did|has|have|was|were, how long|fast, many days, what was|were|did";

export const hasAim = ({ figures }: Question) => Object.keys({ ...figures.targets, ...figures.shifts }).length > 0;

function holdsFigure(question: Question, { figure }: IntentCue): boolean {
  const { figures } = question;
  if (figure === "amount") return figures.amounts.length > 0;
  if (figure === "aim") return hasAim(question);
  return figure === undefined || Object.keys(figures.readings).length > 0;
}

/** The terms that an intent's answer would leave unanswered. */
export function leftOver({ terms }: Question, { covers }: IntentRule) {
  const covered = new Set([ALWAYS_COVERED, covers].flatMap(entriesOf).flatMap(topicsOf));
  return terms.filter(({ name, topical }) => topical && !covered.has(name) && !isChemistry(name));
}

const isCued = (question: Question, cue: IntentCue) => holdsFigure(question, cue) && fits(question.words, cue);

export function ruleFor(question: Question): IntentRule | undefined {
  // No answer about the weather or the last test may swallow a target.
  const wantsAmount = hasAim(question) && !matches(question.words, ASKS_OF_THE_PAST);
  const rules = [
    ...INTENT_RULES.filter(({ intent }) => wantsAmount && WORKS_OUT_AMOUNTS.includes(intent)),
    ...INTENT_RULES,
  ];
  return (
    rules.find(({ cues }) => cues.some((cue) => !cue.loose && isCued(question, cue))) ??
    rules.find((rule) => rule.cues.some((cue) => isCued(question, cue)) && leftOver(question, rule).length === 0)
  );
}

export const lastResortFor = (question: Question) =>
  LAST_RESORTS.find(({ cues }) => cues.some((cue) => isCued(question, cue)));
