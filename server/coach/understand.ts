import type { PoolProfile } from "@/engine";
import { leftOver, ruleFor } from "./intentChoice";
import type { Library } from "./knowledge/library";
import type { Section } from "./knowledge/notes";
import { matches } from "./language/patterns";
import type { Term } from "./language/terms";
import { isAskedIn, notesFrom, notesOnTyped, traitsOf } from "./noteChoice";
import { mentions, type Question } from "./question";
import { isOffTopic, isStory, scopeOf } from "./scope";
import { isChemistry } from "./vocabulary/chemistry";
import type { Intent } from "./vocabulary/intentRule";

/** What should answer a question: the owner's records, a note, both or neither. */
export interface Understanding {
  intent: Intent | null;
  /** The note that fits, and any other that fits about as well. */
  notes: Section[];
  /** The notes that came closest, best first. */
  nearest: Section[];
}

/** The score at which a note is added to an answer from the owner's records, or takes its place. */
const SCORE_TO_JOIN = 9;
/** The score at which a note says more about a typed reading than the usual one on it. */
const SCORE_TO_LEAD = 14;
const ASKS_FOR_A_CAUSE = "why, how come, where .. go|going|gone, what happened|causes|caused";

/** Whether the terms that an intent leaves unanswered make it a question on something else: "forecast for gold". */
function isAboutMore(question: Question, intent: Intent, unanswered: Term[], library: Library): boolean {
  const hasAim = Object.keys({ ...question.figures.targets, ...question.figures.shifts }).length > 0;
  const isOnWater = hasAim && question.terms.some(({ name }) => name === "ppm" || isChemistry(name));
  if (isOnWater || scopeOf(question) === "plain" || isStory(question)) return false;
  const isNearPools = (term: Term) => scopeOf({ ...question, terms: [term] }) !== "unclear";
  return unanswered.some((term) => library.isTelling(term) && !(intent === "weather" && isNearPools(term)));
}

export function understand(question: Question, library: Library, pool: PoolProfile): Understanding {
  const { terms, figures } = question;
  const found = library.find(terms, traitsOf(question, pool));
  const [best] = found;
  const nearest = found.map(({ section }) => section);
  if (isOffTopic(question, best)) return { intent: null, notes: [], nearest };

  const notes = notesFrom(found, question);
  const rule = ruleFor(question);
  const isPhrasing = best?.isVerbatim && Object.keys(figures.readings).length === 0;
  if (!rule || isPhrasing) return { intent: null, notes, nearest };

  const { intent } = rule;
  const unanswered = leftOver(question, rule);
  const noteSaysMore =
    best && notes.length > 0 && best.score >= SCORE_TO_JOIN && unanswered.some((term) => isAskedIn(best, term));
  if (noteSaysMore) return { intent, notes, nearest };
  if (isAboutMore(question, intent, unanswered, library)) return { intent: null, notes, nearest };
  // A pool's records say nothing of a hot tub.
  const isElsewhere = pool.kind === "pool" && mentions(question, "hottub") && figures.volumeL === undefined;
  if (intent !== "typed") return { intent, notes: isElsewhere ? notes : [], nearest };
  const noteLeads =
    best && notes.length > 0 && (best.score >= SCORE_TO_LEAD || matches(question.words, ASKS_FOR_A_CAUSE));
  return { intent, notes: noteLeads ? notes : notesOnTyped(question, library, pool), nearest };
}
