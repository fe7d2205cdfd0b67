import { READING_KEYS, type ProductType, type ReadingKey, type Units } from "@/engine";
import { askedFor, isChemical, isProduct, readingsIn } from "./language/chemicals";
import { figuresOf, type Figures } from "./language/figures";
import { textsOf } from "./language/numbers";
import { matches } from "./language/patterns";
import { termsOf, type Term } from "./language/terms";
import { ABOUT_CHLORINE, IMPLIED_PRODUCTS, SET_ASIDE } from "./vocabulary/chemistry";

export interface Question {
  /** In lower case, with typos mended. */
  words: string[];
  terms: Term[];
  /** The readings that it names, or that its products move, in the order of mention. */
  readings: ReadingKey[];
  /** The products that it names by their own names. Plain "chlorine" or "acid" is whichever the owner has. */
  products: ProductType[];
  figures: Figures;
}

export function readQuestion(words: string[], units: Units): Question {
  const terms = termsOf(words);
  const wanted = terms.map((term, at) => {
    const isSetAside = isChemical(term) && matches([...textsOf(terms.slice(0, at)), term.text], SET_ASIDE);
    return isSetAside ? { ...term, name: "", topical: false } : term;
  });
  const named = readingsIn(wanted);
  if (named.length === 0 && matches(words, ABOUT_CHLORINE)) named.push("fc");
  const figures = figuresOf(wanted, named, units);
  const aimed = READING_KEYS.filter((reading) => reading in figures.targets || reading in figures.shifts);
  const products = [...new Set(wanted.map(({ name }) => name))].filter(isProduct);
  const implied = IMPLIED_PRODUCTS.find(({ phrases }) => matches(words, phrases));
  if (implied && products.length === 0) products.push(implied.type);
  return { words, terms, readings: [...new Set([...named, ...aimed])], products, figures };
}

/** Whether the question has a word from any of these sets of synonyms. */
export const mentions = ({ terms }: Question, ...names: string[]) => terms.some(({ name }) => names.includes(name));

/** The readings whose amounts are asked for: the chlorine, not the stabilizer, of "CYA is 40, how much chlorine?". */
export function readingsToDose({ terms, readings, figures }: Question): ReadingKey[] {
  const [first, ...others] = readingsIn(askedFor(terms)).filter((reading) => readings.includes(reading));
  return first ? [first, ...others.filter((reading) => figures.readings[reading] === undefined)] : readings;
}
