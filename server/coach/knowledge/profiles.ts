import { rarityOf } from "../language/english";
import { stemOf, termsOf, topicsOf } from "../language/terms";
import { isNumber, wordsOf } from "../language/words";
import { isChemistry } from "../vocabulary/chemistry";
import type { Section } from "./notes";
import { countsOf, rarityWeights, sum, vectorOf, type Vector } from "./weights";

/** What one mention of a term counts for in each part of a section. */
const MENTION = { keyword: 3, topic: 1, phrasing: 1, answer: 0.5 };
/** A term that some section mentions this much is a subject, and any other is incidental. */
const SUBJECT_MENTIONS = 3;
const WORTH = { keyword: 1, subject: 0.7, incidental: 0.7 };
/** Most notes speak of chlorine or pH, yet which of them a question names matters a great deal. */
const CHEMISTRY_BONUS = 0.6;

/** An everyday word says less than a rare one: "afterward" against "lasagna". */
export const everydayFactor = (word: string) => ({ 10: 0.5, 20: 0.75 })[rarityOf(word) ?? 0] ?? 1;

/** How much a section speaks of each term. */
export function mentionsIn({ keywords, topic, phrasings, answer }: Section): Vector {
  const parts = [
    { counts: countsOf([...new Set(keywords.flatMap(topicsOf))]), worth: MENTION.keyword },
    { counts: countsOf(topicsOf(topic)), worth: MENTION.topic },
    { counts: countsOf(phrasings.flatMap(topicsOf)), worth: MENTION.phrasing },
    { counts: countsOf([...new Set(topicsOf(answer))]), worth: MENTION.answer },
  ];
  const names = parts.flatMap(({ counts }) => [...counts.keys()]);
  return vectorOf(names, (name) => sum(parts.map(({ counts, worth }) => worth * (counts.get(name) ?? 0))));
}

/** How much each term says about what is being asked. */
export function termWeights(sections: Section[]): Vector {
  const mentions = sections.map(mentionsIn);
  const mentioned = (least: number) =>
    mentions.map((counts) => [...counts].flatMap(([name, count]) => (count >= least ? name : [])));
  const rarity = rarityWeights([...mentioned(0), ...mentioned(MENTION.phrasing), ...mentioned(SUBJECT_MENTIONS)]);
  const keywords = new Set(sections.flatMap((section) => section.keywords.flatMap(topicsOf)));
  const subjects = new Set(mentioned(SUBJECT_MENTIONS).flat());
  const terms = sections.flatMap(({ phrasings, answer }) => termsOf([...phrasings, answer].flatMap(wordsOf)));
  const spelling = new Map(terms.map(({ name, text }) => [name, text]));
  return vectorOf(rarity.keys(), (name) => {
    const factor = keywords.has(name)
      ? WORTH.keyword
      : subjects.has(name)
        ? WORTH.subject
        : WORTH.incidental * everydayFactor(spelling.get(name) ?? name);
    return (rarity.get(name) ?? 0) * factor + (isChemistry(name) ? CHEMISTRY_BONUS : 0);
  });
}

/** Stems and pairs of stems, filler included: "what is" and "too high" tell a note's sections apart. */
export function piecesOf(words: string[]): string[] {
  const stems = words.filter((word) => !isNumber(word)).map(stemOf);
  return [...stems, ...stems.slice(1).map((stem, at) => `${stems[at]} ${stem}`)];
}
