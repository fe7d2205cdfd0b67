import { FILTERS } from "@/engine";
import { INTENTS, OFF_TOPIC, intentNamed, type Intent } from "../intents";
import { wordingOf, type Term } from "../language/terms";
import type { Learned } from "../learning/learned";
import { softmax } from "../sums";
import type { PoolTrait, Section } from "./notes";
import { createNoteSearch } from "./search";

/** One thing that a question may ask for: a note, the owner's records or, with neither, something off topic. */
export interface Route {
  section?: Section;
  intent?: Intent;
  chance: number;
  /** The question is one of the request's own examples. */
  isVerbatim?: boolean;
}

/** What is known besides the question's words. */
export interface Leanings {
  /** Of the owner's pool. */
  traits?: PoolTrait[];
  /** The request that its numbers point to. */
  intent?: Intent;
}

/** Added to a route's log of odds. */
const HEAD_START = { offTopic: 1, figures: 2, ownFilter: 2, ownKind: 1.5, ownPool: 0.3 };
/** The log of odds for a wording that is written down as it was asked. */
const VERBATIM = { note: 20, request: 10 };
/** The chance of a note that was written after the last learning. */
const UNLEARNED = 0.0001;

/** Notes for other kinds of water are held back, so that those for the owner's gain nothing on the requests. */
function headStart({ traits }: Section, own: PoolTrait[]): number {
  const shared = traits.filter((trait) => own.includes(trait));
  if (own.includes("hottub") && !traits.includes("hottub")) return -HEAD_START.ownKind;
  if (own.includes("pool") && traits.includes("hottub")) return -HEAD_START.ownKind;
  if (shared.length === 0) return 0;
  const isOnOwnFilter = traits.length === 1 && FILTERS.some((filter) => shared.includes(filter));
  return isOnOwnFilter ? HEAD_START.ownFilter : HEAD_START.ownPool;
}

/** The classifier gives every route its chance, which search and the leanings then shift. */
export function createRanking(
  sections: Section[],
  requests: Learned["requests"],
  classify: (terms: Term[]) => Map<string, number>,
) {
  const search = createNoteSearch(sections);

  /** The likeliest first. */
  return (terms: Term[], { traits = [], intent }: Leanings = {}): Route[] => {
    const chances = classify(terms);
    const learned = (label: string) => Math.log(chances.get(label) ?? UNLEARNED);
    const hits = search(terms);
    const requested = requests.get(wordingOf(terms));

    function requestScore(name: string): number {
      if (name === requested) return VERBATIM.request;
      return learned(name) + (name === intent ? HEAD_START.figures : name === OFF_TOPIC ? HEAD_START.offTopic : 0);
    }
    function noteScore(section: Section): number {
      const { relevance = 0, isVerbatim = false } = hits.get(section) ?? {};
      return (isVerbatim ? VERBATIM.note : learned(section.question) + relevance - 0.5) + headStart(section, traits);
    }

    const scored = [
      ...[...INTENTS, OFF_TOPIC].map((name) => ({
        intent: intentNamed(name),
        isVerbatim: name === requested,
        score: requestScore(name),
      })),
      ...sections.map((section) => ({ section, score: noteScore(section) })),
    ];
    const shares = softmax(scored.map(({ score }) => score));
    return scored
      .map((route, at) => ({ ...route, chance: shares[at] ?? 0 }))
      .sort((one, other) => other.chance - one.chance);
  };
}
