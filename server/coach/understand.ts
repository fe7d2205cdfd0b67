import type { PoolProfile } from "@/engine";
import { leftOver, ruleFor } from "./intentChoice";
import type { Library } from "./knowledge/library";
import type { Section } from "./knowledge/notes";
import type { Term } from "./language/terms";
import { isAskedIn, notesFrom, notesOnTyped, traitsOf } from "./noteChoice";
import type { Question } from "./question";
import { isOffTopic, isStory, scopeOf } from "./scope";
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
  const isNearPools = (term: Term) => scopeOf({ ...question, terms: [term] }) !== "unclear";
  const isAboutMore =
    scopeOf(question) !== "plain" &&
    !isStory(question) &&
    unanswered.some((term) => library.isTelling(term) && !(intent === "weather" && isNearPools(term)));
  if (isAboutMore) return { intent: null, notes, nearest };
  if (intent !== "typed") return { intent, notes: [], nearest };
  // In a story, a reading is one detail among others.
  const isDetail = isStory(question) && notes.length > 0 && unanswered.length > 1;
  return { intent, notes: isDetail ? notes : notesOnTyped(question, library, pool), nearest };
}
