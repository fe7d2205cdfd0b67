import { FILTERS, LOWEST_RESCUE_FC, READING_KEYS, judgeReading, readingInWords, type PoolProfile } from "@/engine";
import type { Library } from "./knowledge/library";
import type { PoolTrait, Section } from "./knowledge/notes";
import type { Match } from "./knowledge/search";
import { termsOf, type Term } from "./language/terms";
import { mentions, type Question } from "./question";
import { scopeOf, type Scope } from "./scope";

/** The less plainly a question is about pool care, the better a note must fit it. */
const SCORE_NEEDED: Record<Scope, number> = { plain: 0.34, near: 0.39, unclear: 0.46 };
/** One shared word proves little: "a name for my puppy" is not about pets in the pool. */
const SCORE_FOR_ONE_WORD: Record<Scope, number> = { plain: 0.36, near: 0.47, unclear: 0.6 };
/** Small talk lowers every note's score alike, so part of a note's lead over the next counts too. */
const LEAD_WORTH = 0.7;
/** A second note with this share of the first one's score is as likely meant. */
const CLOSE_SECOND = 0.9;
/** A question this like one of a note's phrasings is that phrasing. */
export const SAME_WORDING = 0.9;

export function traitsOf(question: Question, { kind, sanitizer, surface, equipment }: PoolProfile): PoolTrait[] {
  if (kind === "pool" && mentions(question, "hottub")) return ["hottub"];
  const filter = FILTERS.find((name) => question.words.includes(name)) ?? equipment?.filter;
  return [kind, sanitizer, surface, ...(filter && mentions(question, "filter") ? [filter] : [])];
}

export const isAskedIn = (match: Match, { name }: Term) => (match.mentions.get(name) ?? 0) >= 1;

function isSure(best: Match, second: Match | undefined, question: Question): boolean {
  const scope = scopeOf(question);
  const shared = question.terms.filter((term) => isAskedIn(best, term));
  const lead = scope === "unclear" && shared.length < 2 ? 0 : (best.score - (second?.score ?? 0)) * LEAD_WORTH;
  return best.score + lead >= (shared.length < 2 ? SCORE_FOR_ONE_WORD : SCORE_NEEDED)[scope];
}

export function notesFrom([best, second]: Match[], question: Question): Section[] {
  if (!best || !isSure(best, second, question)) return [];
  // Notes for other kinds of pool or filter fit as well by their words, but not by the owner's pool.
  const isRival = second && second.score >= best.score * CLOSE_SECOND && best.wording < SAME_WORDING;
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
    .find(words, termsOf(words), [])
    .slice(0, 1)
    .map(({ section }) => section);
}
