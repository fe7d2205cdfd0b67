import type { PoolProfile } from "@/engine";
import { hasAim, lastResortFor, leftOver, ruleFor } from "./intentChoice";
import type { Library } from "./knowledge/library";
import type { Section } from "./knowledge/notes";
import type { Match } from "./knowledge/search";
import { fits, matches } from "./language/patterns";
import { termsOf, type Term } from "./language/terms";
import { isAskedIn, notesFrom, notesOnTyped, traitsOf } from "./noteChoice";
import { mentions, type Question } from "./question";
import { isOffTopic, isStory, scopeOf } from "./scope";
import { isChemistry } from "./vocabulary/chemistry";
import { WORKS_OUT_AMOUNTS, type Intent } from "./vocabulary/intentRule";
import { COMPLAINT } from "./vocabulary/intents";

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

const isNearPools = (term: Term, question: Question) => scopeOf({ ...question, terms: [term] }) !== "unclear";

/** Whether the terms that an intent leaves unanswered make it a question on something else: "forecast for gold". */
function isAboutMore(question: Question, intent: Intent, unanswered: Term[], library: Library): boolean {
  const isOnWater = hasAim(question) && question.terms.some(({ name }) => name === "ppm" || isChemistry(name));
  // "The gauge is at 5, how do I get it to 15?" is no request for chlorine.
  const isGuessed = !isOnWater && (question.figures.assumed ?? "ph") !== "ph" && WORKS_OUT_AMOUNTS.includes(intent);
  if (isGuessed)
    return unanswered.length > 2 || unanswered.some((term) => library.isTelling(term) || isNearPools(term, question));
  if (isOnWater || scopeOf(question) === "plain" || isStory(question)) return false;
  return unanswered.some((term) => library.isTelling(term) && !(intent === "weather" && isNearPools(term, question)));
}

/** The plan, the forecast or the recent tests, for a question that only hints at them and points nowhere else. */
function intentHinted(question: Question, note: Match | undefined, library: Library): Intent | undefined {
  const rule = lastResortFor(question);
  if (!rule) return undefined;
  const pointsElsewhere = (term: Term) =>
    (note && isAskedIn(note, term)) || (library.isTelling(term) && !isNearPools(term, question));
  const unanswered = leftOver(question, rule);
  return unanswered.length > 1 || unanswered.some(pointsElsewhere) ? undefined : rule.intent;
}

export function understand(question: Question, library: Library, pool: PoolProfile): Understanding {
  const { terms, figures } = question;
  const found = library.find(
    figures.assumed === "ph" ? [...termsOf(["ph"]), ...terms] : terms,
    traitsOf(question, pool),
  );
  const [best] = found;
  const nearest = found.map(({ section }) => section);
  if (isOffTopic(question, best)) return { intent: null, notes: [], nearest };

  const notes = notesFrom(found, question);
  const rule = ruleFor(question);
  const isPhrasing = best?.isVerbatim && Object.keys(figures.readings).length === 0;
  const isTale = fits(question.words, COMPLAINT) || (rule?.intent === "typed" && figures.doubt && isStory(question));
  if (isPhrasing || (isTale && notes.length > 0)) return { intent: null, notes, nearest };
  if (!rule) {
    const hinted = intentHinted(question, notes.length > 0 ? best : undefined, library);
    return hinted ? { intent: hinted, notes: [], nearest } : { intent: null, notes, nearest };
  }

  const { intent } = rule;
  const unanswered = leftOver(question, rule);
  const noteSaysMore =
    best && notes.length > 0 && best.score >= SCORE_TO_JOIN && unanswered.some((term) => isAskedIn(best, term));
  const isOnMore = isAboutMore(question, intent, unanswered, library);
  if (isOnMore && (!noteSaysMore || figures.assumed)) return { intent: null, notes, nearest };
  if (noteSaysMore && !(intent === "dose" && figures.doubt)) return { intent, notes, nearest };
  // A pool's records say nothing of a hot tub.
  const isElsewhere = pool.kind === "pool" && mentions(question, "hottub") && figures.volumeL === undefined;
  if (intent !== "typed") return { intent, notes: isElsewhere ? notes : [], nearest };
  const noteLeads =
    best && notes.length > 0 && (best.score >= SCORE_TO_LEAD || matches(question.words, ASKS_FOR_A_CAUSE));
  return { intent, notes: noteLeads ? notes : notesOnTyped(question, library, pool), nearest };
}
