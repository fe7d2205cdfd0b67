import MiniSearch from "minisearch";
import { FILTERS } from "@/engine";
import { rarityOf } from "../language/english";
import type { Term } from "../language/terms";
import type { PoolTrait, Section } from "./notes";
import { cluesIn, profileOf, wordingOf } from "./profiles";
import { createEvidence, focusOf, sum, type Mentions } from "./weights";

export interface Match {
  section: Section;
  /** The evidence for it, as a log of odds. */
  score: number;
  /** That this section is meant rather than another, from 0 to 1. */
  chance: number;
  /** The share of the question that the section never speaks of, from 0 to 1. */
  unexplained: number;
  /** The question is one of the section's own phrasings. */
  isVerbatim: boolean;
  /** How much the section speaks of each term. */
  mentions: Mentions;
}

export interface NoteSearch {
  /** The best matches first. */
  find(terms: Term[], traits: PoolTrait[]): Match[];
  /** Whether a term could be a topic by itself. */
  isTelling(term: Term): boolean;
}

/** The three views overlap, so each counts only in part. Fitted together, so that `chance` is about true. */
const TRUST = { topics: 0.55, stems: 0.6, pairs: 0.28 };
const HEAD_START = { verbatim: 10, ownFilter: 2, hotTub: 1.5, ownPool: 0.3 };
const CANDIDATES = 40;
const TELLING = 0.7;

/** An everyday word says less than a rare one: "afterward" against "lasagna". */
const weightOf = ({ text }: Term) => ({ 10: 0.5, 20: 0.75 })[rarityOf(text) ?? 0] ?? 1;

function headStart({ traits }: Section, own: PoolTrait[]): number {
  if (traits.includes("hottub")) return own.includes("hottub") ? HEAD_START.hotTub : -HEAD_START.hotTub;
  const shared = traits.filter((trait) => own.includes(trait));
  if (shared.length === 0) return 0;
  const isOnOwnFilter = traits.length === 1 && FILTERS.some((filter) => shared.includes(filter));
  return isOnOwnFilter ? HEAD_START.ownFilter : HEAD_START.ownPool;
}

function ranked(matches: Omit<Match, "chance">[]): Match[] {
  const best = Math.max(...matches.map(({ score }) => score));
  const allOdds = sum(matches.map(({ score }) => Math.exp(score - best)));
  return matches
    .map((match) => ({ ...match, chance: Math.exp(match.score - best) / allOdds }))
    .sort((a, b) => b.score - a.score);
}

/** The search library finds the candidates, which are then ranked by the evidence for each. */
export function createNoteSearch(sections: Section[]): NoteSearch {
  const profiles = sections.map((section, id) => ({ id, section, ...profileOf(section) }));
  const byTopic = createEvidence(profiles.map(({ topics }) => topics));
  const byStem = createEvidence(profiles.map(({ stems }) => stems));
  const byPair = createEvidence(profiles.map(({ pairs }) => pairs));
  const focus = focusOf(profiles.map(({ topics }) => topics));
  const focusOn = (name: string) => focus.get(name) ?? 1;

  const index = new MiniSearch({ fields: ["text"], tokenize: (text) => text.split(" ") });
  for (const { id, topics } of profiles) {
    index.add({ id, text: [...topics].map(([name, times]) => `${name} `.repeat(Math.ceil(times))).join("") });
  }

  function find(terms: Term[], traits: PoolTrait[]): Match[] {
    const clues = cluesIn(terms);
    const wording = wordingOf(terms);
    const hits = index.search(clues.topics.join(" "), { boostTerm: focusOn });
    const candidates = hits.slice(0, CANDIDATES).flatMap((hit) => profiles[hit.id] ?? []);

    return ranked(
      candidates.map(({ id, section, topics, wordings }) => {
        const isVerbatim = wordings.has(wording);
        const score =
          TRUST.topics * sum(clues.topics.map((name) => byTopic(name, id) * focusOn(name))) +
          TRUST.stems * sum(clues.stems.map((stem) => byStem(stem, id))) +
          TRUST.pairs * sum(clues.pairs.map((pair) => byPair(pair, id))) +
          headStart(section, traits) +
          (isVerbatim ? HEAD_START.verbatim : 0);
        const missing = terms.filter(({ name, topical }) => topical && !topics.has(name));
        return { section, score, unexplained: sum(missing.map(weightOf)) / terms.length, isVerbatim, mentions: topics };
      }),
    );
  }

  return { find, isTelling: (term) => focusOn(term.name) * weightOf(term) >= TELLING };
}
