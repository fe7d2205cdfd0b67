import type { PoolProfile } from "@/engine";
import { EMERGENCIES, type Emergency } from "@/records/firstAid";
import type { Library } from "./knowledge/library";
import type { PoolTrait, Section } from "./knowledge/notes";
import type { Match } from "./knowledge/search";
import { fits } from "./language/patterns";
import { topicsOf } from "./language/terms";
import { entriesOf } from "./language/words";
import { mentions, type Question } from "./question";
import { isOffTopic, scopeOf, type Scope } from "./scope";
import { isChemistry } from "./vocabulary/chemistry";
import { EMERGENCY_CUES } from "./vocabulary/emergencies";
import { ALWAYS_COVERED, INTENT_RULES, type Intent, type IntentCue, type IntentRule } from "./vocabulary/intents";

/** What should answer a question: the owner's records, a note, both or neither. */
export interface Understanding {
  intent: Intent | null;
  note: Section | null;
  /** The notes that came closest, best first. */
  nearest: Section[];
}

/** The less plainly a question is about pool care, the better a note must fit it. */
const NEEDED: Record<Scope, Pick<Match, "score" | "coverage">> = {
  plain: { score: 0.4, coverage: 0.35 },
  near: { score: 0.45, coverage: 0.45 },
  unclear: { score: 0.5, coverage: 0.55 },
};
/** A question this like one of a note's phrasings is that phrasing. */
const SAME_WORDING = 0.9;
/** The weight of a term that could be a topic by itself. */
const TELLING_WEIGHT = 2.4;

export const emergenciesIn = (words: string[]): Emergency[] =>
  EMERGENCIES.filter((emergency) => EMERGENCY_CUES[emergency].some((cue) => fits(words, cue)));

function traitsOf(question: Question, { kind, sanitizer, surface, equipment }: PoolProfile): PoolTrait[] {
  if (kind === "pool" && mentions(question, "hottub")) return ["hottub"];
  return [kind, sanitizer, surface, ...(equipment?.filter ? [equipment.filter] : [])];
}

function isSure({ score, coverage, asked }: Match, question: Question): boolean {
  const scope = scopeOf(question);
  // One shared word proves little: "a name for my puppy" is not about pets in the pool.
  const isThin =
    scope === "unclear" && coverage < 0.75 && question.terms.filter(({ name }) => asked.has(name)).length < 2;
  return !isThin && score >= NEEDED[scope].score && coverage >= NEEDED[scope].coverage;
}

function holdsFigure({ figures }: Question, { figure }: IntentCue): boolean {
  if (figure === "amount") return figures.amount !== undefined;
  if (figure === "aim") return Object.keys({ ...figures.targets, ...figures.shifts }).length > 0;
  return figure === undefined || Object.keys(figures.readings).length > 0;
}

/** The terms that an intent's answer would leave unanswered. */
function leftOver({ terms }: Question, { covers }: IntentRule) {
  const covered = new Set([ALWAYS_COVERED, covers].flatMap(entriesOf).flatMap(topicsOf));
  return terms.filter(({ name, topical }) => topical && !covered.has(name) && !isChemistry(name));
}

export function understand(question: Question, library: Library, pool: PoolProfile): Understanding {
  const { words, terms, figures } = question;
  const found = library.find(words, terms, traitsOf(question, pool));
  const nearest = found.map(({ section }) => section);
  if (isOffTopic(question, found[0])) return { intent: null, note: null, nearest };

  const best = found[0] && isSure(found[0], question) ? found[0] : undefined;
  const noteAlone = { intent: null, note: best?.section ?? null, nearest };
  const rule = INTENT_RULES.find(({ cues }) => cues.some((cue) => holdsFigure(question, cue) && fits(words, cue)));
  const isPhrasing = best && best.wording >= SAME_WORDING && Object.keys(figures.readings).length === 0;
  if (!rule || isPhrasing) return noteAlone;

  const unanswered = leftOver(question, rule);
  if (unanswered.some(({ name }) => best?.asked.has(name))) return { ...noteAlone, intent: rule.intent };
  const isAboutMore = scopeOf(question) !== "plain" && unanswered.some((term) => library.weigh(term) >= TELLING_WEIGHT);
  return isAboutMore ? noteAlone : { intent: rule.intent, note: null, nearest };
}
