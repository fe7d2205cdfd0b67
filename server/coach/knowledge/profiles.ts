import { stemOf, termsOf, type Term } from "../language/terms";
import { isNumber, wordsOf } from "../language/words";
import { addTo, type Mentions } from "./weights";
import type { Section } from "./notes";

/** Three views of a text. Stems and pairs keep the filler, since "what is" and "too high" tell sections apart. */
interface Views<View> {
  topics: View;
  stems: View;
  pairs: View;
}

export type Profile = Views<Mentions> & { wordings: Set<string> };

/** What one mention counts for in each part of a section. */
const MENTION = { keyword: 3, phrasing: 1, answer: 0.5 };
const ARTICLES = ["a", "an", "the", "my", "our"];

const anyNumber = (word: string) => (isNumber(word) ? "#" : word);

export function cluesIn(terms: Term[]): Views<string[]> {
  const topics = new Set<string>();
  const stems = new Set<string>();
  const pairs = new Set<string>();
  terms.forEach(({ name, text, topical }, at) => {
    const next = terms[at + 1];
    if (topical) topics.add(name);
    for (const word of text.split(" ")) stems.add(stemOf(anyNumber(word)));
    if (next) pairs.add(`${anyNumber(name)} ${anyNumber(next.name)}`);
  });
  return { topics: [...topics], stems: [...stems], pairs: [...pairs] };
}

/** The same for two texts that differ only in inflections, synonyms and articles. */
export const wordingOf = (terms: Term[]) =>
  terms
    .map(({ name }) => name)
    .filter((name) => !ARTICLES.includes(name))
    .join(" ");

const read = (text: string) => termsOf(wordsOf(text));

export function profileOf({ keywords, topic, phrasings, answer }: Section): Profile {
  const asked = phrasings.map(read);
  const profile: Profile = {
    topics: new Map(),
    stems: new Map(),
    pairs: new Map(),
    wordings: new Set(asked.map(wordingOf)),
  };
  const mention = (terms: Term[], worth: number, views: (keyof Views<Mentions>)[]) => {
    const clues = cluesIn(terms);
    for (const view of views) for (const clue of clues[view]) addTo(profile[view], clue, worth);
  };
  for (const terms of [read(topic), ...asked]) mention(terms, MENTION.phrasing, ["topics", "stems", "pairs"]);
  for (const keyword of keywords) mention(read(keyword), MENTION.keyword, ["pairs"]);
  mention(keywords.flatMap(read), MENTION.keyword, ["topics", "stems"]);
  mention(read(answer), MENTION.answer, ["topics", "stems"]);
  return profile;
}
