import MiniSearch from "minisearch";
import { rarityOf } from "../language/english";
import { stemOf, termsOf, topicsOf, type Term } from "../language/terms";
import { isNumber, wordsOf } from "../language/words";
import { isChemistry } from "../vocabulary/chemistry";
import { SYNONYMS } from "../vocabulary/synonyms";
import type { PoolTrait, Section } from "./notes";
import { countsOf, rarityWeights, similarity, sum, vectorOf, type Vector } from "./weights";

export interface Match {
  section: Section;
  /** Up to about 1. */
  score: number;
  /** The share of the question's weight that the section speaks of. */
  coverage: number;
  /** How near the question's very words are to a phrasing; 1 is the same. */
  wording: number;
  /** The terms of the section's topic and phrasings. */
  asked: Vector;
}

export interface NoteSearch {
  /** The best matches first. */
  find(words: string[], terms: Term[], traits: PoolTrait[]): Match[];
  /** How much a term says about what is being asked. */
  weigh(term: Term): number;
}

const CANDIDATES = 25;
/** What a term counts for in an answer, against one in a phrasing. */
const IN_ANSWER = 0.5;
/** Most notes speak of chlorine or pH, yet which of them a question names matters a great deal. */
const CHEMISTRY_BONUS = 0.8;
const OWN_POOL_BOOST = 1.03;
const HOT_TUB_BOOST = 1.12;

/**
 * The share of a score that comes from the search library's `relevance`, the `coverage` of the question, its likeness
 * to the nearest phrasing in `meaning` and in `wording`, and its likeness to the `gist` of all the phrasings.
 */
const SHARES = { relevance: 0.1, coverage: 0.25, meaning: 0.2, wording: 0.15, gist: 0.3 };
type Sign = keyof typeof SHARES;

const scoreOf = (signs: Record<Sign, number>) =>
  sum((Object.keys(SHARES) as Sign[]).map((sign) => SHARES[sign] * signs[sign]));

/** Stems and pairs of stems, filler included: "what is" and "too high" tell a note's sections apart. */
function piecesOf(words: string[]): string[] {
  const stems = words.filter((word) => !isNumber(word)).map(stemOf);
  return [...stems, ...stems.slice(1).map((stem, at) => `${stems[at]} ${stem}`)];
}

function fitFor({ traits }: Section, own: PoolTrait[]): number {
  if (traits.includes("hottub")) return own.includes("hottub") ? HOT_TUB_BOOST : 1 / HOT_TUB_BOOST;
  return traits.some((trait) => own.includes(trait)) ? OWN_POOL_BOOST : 1;
}

const askedIn = ({ topic, phrasings }: Section) => [topic, ...phrasings].flatMap(topicsOf);

/** An everyday word says less than a rare one: "afterward" against "lasagna". */
const everydayFactor = (word: string) => ({ 10: 0.4, 20: 0.7 })[rarityOf(word) ?? 0] ?? 1;

/** A term weighs by how few sections hold it, and less if it is an everyday word that no section dwells on. */
function termWeights(sections: Section[]): Vector {
  const asked = sections.map(askedIn);
  const rarity = rarityWeights([
    ...asked,
    ...sections.map((section) => [...askedIn(section), ...topicsOf(section.answer)]),
  ]);
  const dwelt = new Set(
    asked.flatMap((names) => [...countsOf(names)].flatMap(([name, count]) => (count > 2 ? name : []))),
  );
  const terms = sections.flatMap(({ topic, phrasings, answer }) =>
    termsOf([topic, ...phrasings, answer].flatMap(wordsOf)),
  );
  const factors: Vector = new Map();
  for (const { name, text } of terms) factors.set(name, Math.min(everydayFactor(text), factors.get(name) ?? 1));
  const factorOf = (name: string) => (dwelt.has(name) || Object.hasOwn(SYNONYMS, name) ? 1 : (factors.get(name) ?? 1));
  return vectorOf(
    rarity.keys(),
    (name) => (rarity.get(name) ?? 0) * factorOf(name) + (isChemistry(name) ? CHEMISTRY_BONUS : 0),
  );
}

export function createNoteSearch(sections: Section[]): NoteSearch {
  const weights = termWeights(sections);
  const weightOf = (name: string) => weights.get(name) ?? 0;
  const weigh = ({ name, text }: Term) => weights.get(name) ?? 3.5 * everydayFactor(text);
  const pieceWeights = rarityWeights(sections.flatMap(({ phrasings }) => phrasings.map(wordsOf).map(piecesOf)));
  const wordingOf = (words: string[]) => vectorOf(piecesOf(words), (piece) => pieceWeights.get(piece) ?? 3);

  const profiles = sections.map((section) => {
    const asked = countsOf(askedIn(section));
    const told = countsOf(topicsOf(section.answer));
    const mentions = (name: string) => (asked.get(name) ?? 0) + (told.has(name) ? IN_ANSWER : 0);
    return {
      section,
      asked,
      mentions,
      gist: vectorOf(asked.keys(), (name) => weightOf(name) * mentions(name) ** 2),
      meanings: section.phrasings.map((phrasing) => vectorOf(topicsOf(phrasing), weightOf)),
      wordings: section.phrasings.map((phrasing) => wordingOf(wordsOf(phrasing))),
    };
  });

  const index = new MiniSearch({ fields: ["topic", "phrasings", "answer"], tokenize: topicsOf });
  index.addAll(sections.map((section, id) => ({ ...section, id })));

  function find(words: string[], terms: Term[], traits: PoolTrait[]): Match[] {
    const meant: Vector = new Map(terms.filter(({ topical }) => topical).map((term) => [term.name, weigh(term)]));
    const worded = wordingOf(words);
    const hits = index.search("", {
      tokenize: () => [...meant.keys()],
      boostTerm: (name) => Math.sqrt(weightOf(name)),
      boost: { phrasings: 2, answer: 0.7 },
    });

    const matches = hits.slice(0, CANDIDATES).flatMap((hit): Match[] => {
      const profile = profiles[hit.id];
      if (!profile) return [];
      const { section, asked, mentions, gist, meanings, wordings } = profile;
      const coverage =
        sum([...meant].map(([name, weight]) => weight * Math.min(1, mentions(name)))) / sum(meant.values());
      const wording = Math.max(...wordings.map((phrasing) => similarity(worded, phrasing)));
      const meaning = Math.max(...meanings.map((phrasing) => similarity(meant, phrasing)));
      const signs = {
        relevance: hit.score / (hits[0] ?? hit).score,
        coverage,
        meaning,
        wording,
        gist: similarity(meant, gist),
      };
      return [{ section, score: scoreOf(signs) * fitFor(section, traits), coverage, wording, asked }];
    });
    return matches.sort((a, b) => b.score - a.score);
  }

  return { find, weigh };
}
