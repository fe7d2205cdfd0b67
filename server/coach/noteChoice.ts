import { FILTERS, LOWEST_RESCUE_FC, READING_KEYS, judgeReading, readingInWords, type PoolProfile } from "@/engine";
import type { Library } from "./knowledge/library";
import type { PoolTrait, Section } from "./knowledge/notes";
import type { Match } from "./knowledge/search";
import { termsOf, type Term } from "./language/terms";
import { mentions, type Question } from "./question";
import { scopeOf, type Scope } from "./scope";
import { HAZARD_CUES } from "./vocabulary/hazards";

/** The less plainly a question is about pool care, the better a note must fit it. */
const SCORE_NEEDED: Record<Scope, number> = { plain: 4, near: 7, unclear: 9 };
/** What else counts toward that score. */
const WORTH = { chance: 10, unexplained: -34, loneWord: -10, warning: 4 };
/** A second note is given too when its chance of being meant is at least this share of the first's. */
const CLOSE_CALL = 0.3;

export function traitsOf(question: Question, { kind, sanitizer, surface, equipment }: PoolProfile): PoolTrait[] {
  if (kind === "pool" && mentions(question, "hottub")) return ["hottub"];
  const filter = FILTERS.find((name) => question.words.includes(name)) ?? equipment?.filter;
  return [kind, sanitizer, surface, ...(filter && mentions(question, "filter") ? [filter] : [])];
}

export const isAskedIn = (match: Match, { name }: Term) => (match.mentions.get(name) ?? 0) >= 1;

function isSure(best: Match, question: Question): boolean {
  const scope = scopeOf(question);
  // One shared word proves little: "a name for my puppy" is not about pets in the pool.
  const shared = question.terms.filter((term) => isAskedIn(best, term));
  const isLoneWord = scope !== "plain" && shared.length < 2 && best.unexplained > 0;
  const doubts = WORTH.unexplained * best.unexplained + (isLoneWord ? WORTH.loneWord : 0);
  // A warning withheld costs more than one that wasn't needed.
  const caution = best.section.question in HAZARD_CUES ? WORTH.warning : 0;
  return best.score + WORTH.chance * best.chance + doubts + caution >= SCORE_NEEDED[scope];
}

export function notesFrom([best, second]: Match[], question: Question): Section[] {
  if (!best || !isSure(best, question)) return [];
  // Notes for other kinds of pool or filter fit as well by their words, but not by the owner's pool.
  const isRival = second && second.chance >= CLOSE_CALL * best.chance && !best.isVerbatim;
  const isVariant =
    best.section.traits.length > 0 && second?.section.traits.some((trait) => !best.section.traits.includes(trait));
  return isRival && !isVariant ? [best.section, second.section] : [best.section];
}

/** The note on a reading that is typed alone: what to do when it is off, or else what it should be. */
export function notesOnTyped({ figures: { readings } }: Question, library: Library, pool: PoolProfile): Section[] {
  const [reading, another] = READING_KEYS.filter((key) => key in readings);
  // Whether chlorine is low depends on the stabilizer, so its own answer says it.
  if (!reading || another || (reading === "fc" && (readings.fc ?? 0) <= LOWEST_RESCUE_FC)) return [];
  const { level } = judgeReading(pool, reading, readings[reading] ?? 0);
  const name = readingInWords(reading);
  const words = library.spell(level === "ok" ? `what should ${name} be` : `${name} is too ${level}`);
  return library
    .find(termsOf(words), [])
    .slice(0, 1)
    .map(({ section }) => section);
}
