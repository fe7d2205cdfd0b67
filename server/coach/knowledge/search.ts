import MiniSearch from "minisearch";
import { FILTERS } from "@/engine";
import { topicsOf, type Term } from "../language/terms";
import { wordsOf } from "../language/words";
import type { PoolTrait, Section } from "./notes";
import { everydayFactor, mentionsIn, piecesOf, termWeights } from "./profiles";
import { rarityWeights, similarity, sum, vectorOf, type Vector } from "./weights";

/** How well a section fits a question, each from 0 to 1. */
interface Fit {
  /** The search library's score, against that of its best hit. */
  relevance: number;
  /** The share of the question that the section speaks of. */
  coverage: number;
  /** Likeness to what the section dwells on. */
  gist: number;
  /** Likeness to the terms of its nearest phrasing. */
  meaning: number;
  /** Likeness to the very words of its nearest phrasing. */
  wording: number;
}

export interface Match extends Fit {
  section: Section;
  score: number;
  /** How much the section speaks of each term. */
  mentions: Vector;
}

export interface NoteSearch {
  /** The best matches first. */
  find(words: string[], terms: Term[], traits: PoolTrait[]): Match[];
  /** How much a term says about what is being asked. */
  weigh(term: Term): number;
}

const SHARES: Fit = { relevance: 0.05, coverage: 0.45, gist: 0.1, meaning: 0.1, wording: 0.3 };
const CANDIDATES = 30;
/** Of a rare word that no note has. */
const STRANGER_WEIGHT = 2.5;
const OWN_POOL_BOOST = 1.03;
const OWN_FILTER_BOOST = 1.12;
const HOT_TUB_BOOST = 1.2;

const scoreOf = (fit: Fit) => sum((Object.keys(SHARES) as (keyof Fit)[]).map((part) => SHARES[part] * fit[part]));

function boostFor({ traits }: Section, own: PoolTrait[]): number {
  if (traits.includes("hottub")) return own.includes("hottub") ? HOT_TUB_BOOST : 1 / HOT_TUB_BOOST;
  const shared = traits.filter((trait) => own.includes(trait));
  if (shared.length === 0) return 1;
  return FILTERS.some((filter) => traits.length === 1 && shared.includes(filter)) ? OWN_FILTER_BOOST : OWN_POOL_BOOST;
}

/** The search library finds the candidates, which are then ranked by how well each fits. */
export function createNoteSearch(sections: Section[]): NoteSearch {
  const weights = termWeights(sections);
  const weightOf = (name: string) => weights.get(name) ?? 0;
  const weigh = ({ name, text }: Term) => weights.get(name) ?? STRANGER_WEIGHT * everydayFactor(text);
  const pieceWeights = rarityWeights(sections.flatMap(({ phrasings }) => phrasings.map(wordsOf).map(piecesOf)));
  const wordingOf = (words: string[]) =>
    vectorOf(piecesOf(words), (piece) => pieceWeights.get(piece) ?? STRANGER_WEIGHT);

  const profiles = sections.map((section) => {
    const mentions = mentionsIn(section);
    return {
      section,
      mentions,
      gist: vectorOf(mentions.keys(), (name) => weightOf(name) * (mentions.get(name) ?? 0) ** 2),
      meanings: section.phrasings.map((phrasing) => vectorOf(topicsOf(phrasing), weightOf)),
      wordings: section.phrasings.map((phrasing) => wordingOf(wordsOf(phrasing))),
    };
  });
  const index = new MiniSearch({ fields: ["topic", "keywords", "phrasings", "answer"], tokenize: topicsOf });
  index.addAll(sections.map((section, id) => ({ ...section, id })));

  function find(words: string[], terms: Term[], traits: PoolTrait[]): Match[] {
    const meant: Vector = new Map(terms.filter(({ topical }) => topical).map((term) => [term.name, weigh(term)]));
    const worded = wordingOf(words);
    const hits = index.search("", { tokenize: () => [...meant.keys()], boostTerm: weightOf, boost: { phrasings: 2 } });

    const matches = hits.slice(0, CANDIDATES).flatMap((hit) => {
      const profile = profiles[hit.id];
      if (!profile) return [];
      const { section, mentions, gist, meanings, wordings } = profile;
      const spokenOf = (name: string) => 1 - 1 / (1 + (mentions.get(name) ?? 0));
      const fit = {
        relevance: hit.score / (hits[0] ?? hit).score,
        coverage: sum([...meant].map(([name, weight]) => weight * spokenOf(name))) / sum(meant.values()),
        gist: similarity(meant, gist),
        meaning: Math.max(...meanings.map((phrasing) => similarity(meant, phrasing))),
        wording: Math.max(...wordings.map((phrasing) => similarity(worded, phrasing))),
      };
      return { ...fit, section, mentions, score: scoreOf(fit) * boostFor(section, traits) };
    });
    return matches.sort((a, b) => b.score - a.score);
  }

  return { find, weigh };
}
