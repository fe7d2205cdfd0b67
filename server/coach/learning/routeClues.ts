import { stemOf, type Term } from "../language/terms";
import { isNumber, wordsOf } from "../language/words";
import { WORD_FAMILIES } from "../vocabulary/families";
import type { Clues } from "./classifier";
import { sizeOf } from "./numberClues";

const WORTH = { topic: 1, stem: 0.7, filler: 0.5, pair: 0.5, family: 0.8, company: 0.4, number: 0.5 };
/** How many topics apart two may stand and still be in each other's company. */
const REACH = 6;

const familiesOf = new Map<string, string[]>();
for (const [family, words] of Object.entries(WORD_FAMILIES)) {
  for (const stem of wordsOf(words).map(stemOf)) familiesOf.set(stem, [...(familiesOf.get(stem) ?? []), family]);
}

const nameOf = (term: Term | undefined) => (!term ? "^" : isNumber(term.name) && !term.topical ? "#" : term.name);

/** What shows which note or record a question asks for: its words, their order and company, and its numbers' sizes. */
export function routeClues(terms: Term[]): Clues {
  const clues: Clues = new Map();
  const add = (kind: keyof typeof WORTH, value: string) => clues.set(`${kind}:${value}`, WORTH[kind]);
  terms.forEach((term, at) => {
    add(term.topical ? "topic" : "filler", nameOf(term));
    add("pair", `${nameOf(terms[at - 1])} ${nameOf(term)}`);
    if (isNumber(term.text)) add("number", sizeOf(term.text));
    for (const stem of term.text.split(" ").map(stemOf)) {
      if (term.topical) add("stem", stem);
      for (const family of familiesOf.get(stem) ?? []) add("family", family);
    }
  });
  const topics = terms.filter(({ topical }) => topical);
  topics.forEach(({ name }, at) => {
    for (const other of topics.slice(at + 1, at + 1 + REACH)) add("company", [name, other.name].sort().join(" "));
  });
  return clues;
}
