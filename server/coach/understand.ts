import { LOWEST_RESCUE_FC, READING_KEYS, judgeReading, readingInWords, type PoolProfile } from "@/engine";
import { EMERGENCIES, type Emergency } from "@/records/firstAid";
import type { Library } from "./knowledge/library";
import type { PoolTrait, Section } from "./knowledge/notes";
import type { Match } from "./knowledge/search";
import { fits } from "./language/patterns";
import { termsOf, topicsOf, type Term } from "./language/terms";
import { entriesOf } from "./language/words";
import { mentions, type Question } from "./question";
import { isOffTopic, isStory, scopeOf, type Scope } from "./scope";
import { isChemistry } from "./vocabulary/chemistry";
import { EMERGENCY_CUES } from "./vocabulary/emergencies";
import type { Intent, IntentCue, IntentRule } from "./vocabulary/intentRule";
import { ALWAYS_COVERED, INTENT_RULES } from "./vocabulary/intents";

/** What should answer a question: the owner's records, a note, both or neither. */
export interface Understanding {
  intent: Intent | null;
  /** The note that fits, and any other that fits about as well. */
  notes: Section[];
  /** The notes that came closest, best first. */
  nearest: Section[];
}

/** The less plainly a question is about pool care, the better a note must fit it. */
const SCORE_NEEDED: Record<Scope, number> = { plain: 0.33, near: 0.37, unclear: 0.4 };
/** One shared word proves little: "a name for my puppy" is not about pets in the pool. */
const SCORE_FOR_ONE_WORD: Record<Scope, number> = { plain: 0.35, near: 0.45, unclear: 0.6 };
/** The score at which a note is added to an answer from the owner's records, or takes its place. */
const SCORE_TO_JOIN = 0.38;
/** A second note with this share of the first one's score is as likely meant. */
const CLOSE_SECOND = 0.9;
/** A question this like one of a note's phrasings is that phrasing. */
const SAME_WORDING = 0.9;
/** The weight of a term that could be a topic by itself. */
const TELLING_WEIGHT = 1.8;

export const emergenciesIn = (words: string[]): Emergency[] =>
  EMERGENCIES.filter((emergency) => EMERGENCY_CUES[emergency].some((cue) => fits(words, cue)));

function traitsOf(question: Question, { kind, sanitizer, surface, equipment }: PoolProfile): PoolTrait[] {
  if (kind === "pool" && mentions(question, "hottub")) return ["hottub"];
  return [kind, sanitizer, surface, ...(equipment?.filter ? [equipment.filter] : [])];
}

const isAskedIn = (match: Match, { name }: Term) => (match.mentions.get(name) ?? 0) >= 1;

function isSure(match: Match, question: Question): boolean {
  const shared = question.terms.filter((term) => isAskedIn(match, term));
  return match.score >= (shared.length < 2 ? SCORE_FOR_ONE_WORD : SCORE_NEEDED)[scopeOf(question)];
}

function notesFrom([best, second]: Match[], question: Question): Section[] {
  if (!best || !isSure(best, question)) return [];
  // Notes for other kinds of pool or filter fit as well by their words, but not by the owner's pool.
  const isRival = second && second.score >= best.score * CLOSE_SECOND && best.wording < SAME_WORDING;
  const isVariant =
    best.section.traits.length > 0 && second?.section.traits.some((trait) => !best.section.traits.includes(trait));
  return isRival && !isVariant ? [best.section, second.section] : [best.section];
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

/** The note on a reading that is typed alone: what to do when it is off, or else what it should be. */
function notesOnTyped({ figures: { readings } }: Question, library: Library, pool: PoolProfile): Section[] {
  const [reading, another] = READING_KEYS.filter((key) => key in readings);
  // Whether chlorine is low depends on the stabilizer, so its own answer says it.
  if (!reading || another || (reading === "fc" && (readings.fc ?? 0) <= LOWEST_RESCUE_FC)) return [];
  const { level } = judgeReading(pool, reading, readings[reading] ?? 0);
  const name = readingInWords(reading);
  const words = library.spell(level === "ok" ? `what should ${name} be` : `${name} is too ${level}`);
  return library
    .find(words, termsOf(words), [])
    .slice(0, 1)
    .map(({ section }) => section);
}

export function understand(question: Question, library: Library, pool: PoolProfile): Understanding {
  const { words, terms, figures } = question;
  const found = library.find(words, terms, traitsOf(question, pool));
  const [best] = found;
  const nearest = found.map(({ section }) => section);
  if (isOffTopic(question, best)) return { intent: null, notes: [], nearest };

  const notes = notesFrom(found, question);
  const rule = INTENT_RULES.find(({ cues }) => cues.some((cue) => holdsFigure(question, cue) && fits(words, cue)));
  const isPhrasing = best && best.wording >= SAME_WORDING && Object.keys(figures.readings).length === 0;
  if (!rule || isPhrasing) return { intent: null, notes, nearest };

  const { intent } = rule;
  const unanswered = leftOver(question, rule);
  const noteSaysMore =
    best && notes.length > 0 && best.score >= SCORE_TO_JOIN && unanswered.some((term) => isAskedIn(best, term));
  if (noteSaysMore) return { intent, notes, nearest };
  const isAboutMore =
    scopeOf(question) !== "plain" &&
    !isStory(question) &&
    unanswered.some((term) => library.weigh(term) >= TELLING_WEIGHT);
  if (isAboutMore) return { intent: null, notes, nearest };
  return { intent, notes: intent === "typed" ? notesOnTyped(question, library, pool) : [], nearest };
}
