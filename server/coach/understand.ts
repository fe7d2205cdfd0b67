import { FILTERS, LOWEST_RESCUE_FC, READING_KEYS, judgeReading, readingInWords, type PoolProfile } from "@/engine";
import { AKIN, WORKS_OUT_AMOUNTS, type Intent } from "./intents";
import type { Library } from "./knowledge/library";
import type { PoolTrait, Section } from "./knowledge/notes";
import type { Route } from "./knowledge/ranking";
import { isOnlyReadings } from "./language/chemicals";
import { fits, matches } from "./language/patterns";
import { termsOf } from "./language/terms";
import { isNumber } from "./language/words";
import { hasAim, mentions, type Question } from "./question";
import { sum } from "./sums";
import { DAILY_UPKEEP, WHAT_TO_ADD } from "./vocabulary/doses";

/** What should answer a question: the owner's records, a note, both or neither. */
export interface Understanding {
  intent: Intent | null;
  /** The note that fits, and any other that fits about as well. */
  notes: Section[];
  /** The note is the answer, and the records only add to it. */
  noteLeads: boolean;
  /** The notes that came closest, best first. */
  nearest: Section[];
}

/** The chance that each thing needs before it is said. */
const CHANCE_NEEDED = { answer: 0.45, warningAlone: 0.18, warning: 0.06, runnerUp: 0.12, runnerUpAmount: 0.3 };

function traitsOf(question: Question, { kind, sanitizer, surface, equipment }: PoolProfile): PoolTrait[] {
  if (kind === "pool" && mentions(question, "hottub", "soak", "br", "sodium_bromide")) return [];
  const filter = FILTERS.find((name) => question.words.includes(name)) ?? equipment?.filter;
  return [kind, sanitizer, surface, ...(filter && mentions(question, "filter") ? [filter] : [])];
}

/** A target, or "how much" with a product's strength, is a request for a dose whatever the story around it. */
function intentOfFigures(question: Question): Intent | undefined {
  const { strengths, amounts } = question.figures;
  if (amounts.some(({ isContainer }) => !isContainer)) return undefined;
  return hasAim(question) || (strengths.length > amounts.length && matches(question.words, "{howmuch}"))
    ? "dose"
    : undefined;
}

/** The note on a reading that is typed alone: what to do when it is off, or else what it should be. */
function notesOnTyped({ figures: { readings } }: Question, library: Library, pool: PoolProfile): Section[] {
  const [reading, another] = READING_KEYS.filter((key) => key in readings);
  // Whether chlorine is low depends on the stabilizer, so its own answer says it.
  if (!reading || another || (reading === "fc" && (readings.fc ?? 0) <= LOWEST_RESCUE_FC)) return [];
  const { level } = judgeReading(pool, reading, readings[reading] ?? 0);
  const name = readingInWords(reading);
  const words = library.spell(level === "ok" ? `what should ${name} be` : `${name} is too ${level}`);
  return sectionsOf(library.rank(termsOf(words))).slice(0, 1);
}

const chanceOf = (routes: Route[]) => sum(routes.map(({ chance }) => chance));

const sectionsOf = (routes: Route[]) => routes.flatMap(({ section }) => section ?? []);

/** Requests that mean nearly the same split their chance, so the likeliest of them is given all of it. */
function pooled(routes: Route[]): Route[] {
  const isAkin = (one: Route, other: Route) =>
    one === other || AKIN.some((intents) => [one, other].every(({ intent }) => intent && intents.includes(intent)));
  return routes
    .flatMap((route) => {
      const kin = route.intent ? routes.filter((other) => isAkin(route, other)) : [route];
      return kin[0] === route ? { ...route, chance: chanceOf(kin) } : [];
    })
    .sort((one, other) => other.chance - one.chance);
}

function isWorthAdding({ section, intent, chance }: Route): boolean {
  if (intent) return chance >= CHANCE_NEEDED[WORKS_OUT_AMOUNTS.includes(intent) ? "runnerUpAmount" : "runnerUp"];
  return chance >= CHANCE_NEEDED[section?.isWarning || section?.emergency ? "warning" : "runnerUp"];
}

/** A word or two of filler, such as "up to", asks for nothing unless it is a known wording. */
const isTooSlight = ({ terms }: Question, [best]: Route[]) =>
  terms.length <= 2 && terms.every(({ topical, text }) => !topical && !isNumber(text)) && !best?.isVerbatim;

/** What a note on a typed reading is followed by, when the owner asks what to do about it. */
function followingNote(question: Question): Intent | null {
  if (Object.keys(question.figures.readings).length === 0 || !matches(question.words, WHAT_TO_ADD)) return null;
  return hasAim(question) ? "dose" : "typed";
}

/** A warning withheld costs more than one that wasn't needed, and a dose that wasn't asked for costs the most. */
function isSure(chosen: Route[], offTopic: number, question: Question): boolean {
  const [{ section, intent } = {}] = chosen;
  if (section?.isWarning)
    return chanceOf(chosen) >= Math.max(CHANCE_NEEDED.warningAlone, question.readings.length > 0 ? 0 : offTopic);
  const isOnAmounts = intent && WORKS_OUT_AMOUNTS.includes(intent);
  return chanceOf(chosen) >= Math.max(CHANCE_NEEDED.answer, offTopic * (isOnAmounts ? 2 : 1));
}

export function understand(question: Question, library: Library, pool: PoolProfile): Understanding {
  const routes = library.rank(question.terms, { traits: traitsOf(question, pool), intent: intentOfFigures(question) });
  const onTopic = pooled(routes.filter(({ section, intent }) => section ?? intent));
  const nearest = sectionsOf(onTopic).filter(({ emergency }) => !emergency);
  const ruled = isOnlyReadings(question.terms) ? "typed" : fits(question.words, DAILY_UPKEEP) && "chlorineLoss";
  const chosen: Route[] = ruled
    ? [{ intent: ruled, chance: 1 }]
    : onTopic.filter((route, at) => at === 0 || isWorthAdding(route)).slice(0, 2);
  if (isTooSlight(question, routes) || !isSure(chosen, 1 - chanceOf(onTopic), question))
    return { intent: null, notes: [], noteLeads: false, nearest };

  const notes = sectionsOf(chosen);
  const asked = chosen.find((route) => route.intent)?.intent ?? followingNote(question);
  // The plan has targets of its own, and would pass over the owner's.
  const intent = asked === "plan" && hasAim(question) ? "dose" : asked;
  if (intent === "typed" && notes.length === 0)
    return { intent, notes: notesOnTyped(question, library, pool), noteLeads: false, nearest };
  return { intent, notes, noteLeads: chosen[0]?.section !== undefined, nearest };
}
