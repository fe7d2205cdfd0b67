import MiniSearch from "minisearch";
import { termsOf, topicsOf, wordingOf, type Term } from "../language/terms";
import { wordsOf } from "../language/words";
import type { Section } from "./notes";

export interface Hit {
  /** Its score as a share of the best hit's. */
  relevance: number;
  /** The question is one of the section's own phrasings. */
  isVerbatim: boolean;
}

/** Full-text search over the notes as they are now, by stems and synonyms. */
export function createNoteSearch(sections: Section[]): (terms: Term[]) => Map<Section, Hit> {
  const wordings = sections.map(({ phrasings }) => new Set(phrasings.map((text) => wordingOf(termsOf(wordsOf(text))))));
  const index = new MiniSearch({ fields: ["title", "phrasings", "answer"], tokenize: (text) => text.split(" ") });
  const indexed = (...texts: string[]) => texts.flatMap(topicsOf).join(" ");
  index.addAll(
    sections.map(({ topic, question, keywords, phrasings, answer }, id) => ({
      id,
      title: indexed(topic, question, ...keywords),
      phrasings: indexed(...phrasings),
      answer: indexed(answer),
    })),
  );

  return (terms) => {
    const wording = wordingOf(terms);
    const hits = index.search([...new Set(terms.flatMap(({ name, topical }) => (topical ? name : [])))].join(" "));
    const best = hits[0]?.score ?? 1;
    return new Map(
      hits.map(({ id, score }) => [sections[id]!, { relevance: score / best, isVerbatim: wordings[id]!.has(wording) }]),
    );
  };
}
