import { fits } from "./language/patterns";
import { topicsOf } from "./language/terms";
import { entriesOf } from "./language/words";
import type { Question } from "./question";
import { isChemistry } from "./vocabulary/chemistry";
import type { IntentCue, IntentRule } from "./vocabulary/intentRule";
import { ALWAYS_COVERED, INTENT_RULES } from "./vocabulary/intents";

function holdsFigure({ figures }: Question, { figure }: IntentCue): boolean {
  if (figure === "amount") return figures.amounts.length > 0;
  if (figure === "aim") return Object.keys({ ...figures.targets, ...figures.shifts }).length > 0;
  return figure === undefined || Object.keys(figures.readings).length > 0;
}

/** The terms that an intent's answer would leave unanswered. */
export function leftOver({ terms }: Question, { covers }: IntentRule) {
  const covered = new Set([ALWAYS_COVERED, covers].flatMap(entriesOf).flatMap(topicsOf));
  return terms.filter(({ name, topical }) => topical && !covered.has(name) && !isChemistry(name));
}

export function ruleFor(question: Question): IntentRule | undefined {
  const isCued = (cue: IntentCue) => holdsFigure(question, cue) && fits(question.words, cue);
  return (
    INTENT_RULES.find(({ cues }) => cues.some((cue) => !cue.loose && isCued(cue))) ??
    INTENT_RULES.find((rule) => rule.cues.some(isCued) && leftOver(question, rule).length === 0)
  );
}
