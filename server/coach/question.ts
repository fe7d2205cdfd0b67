import type { ProductType, ReadingKey, Units } from "@/engine";
import { askedFor, isProduct, readingsIn } from "./language/chemicals";
import { figuresOf, type Figures } from "./language/figures";
import { textsOf } from "./language/numbers";
import { matches } from "./language/patterns";
import { termsOf, type Term } from "./language/terms";
import { IMPLIED_PRODUCTS, NOT_THIS_PRODUCT } from "./vocabulary/chemistry";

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
  const readings = readingsIn(terms);
  if (readings.length === 0 && matches(words, "jug, jugs, whole|entire gallon, {rescue}, # %|percent"))
    readings.push("fc");
  const wanted = terms.filter((_, at) => !matches(textsOf(terms.slice(0, at)), NOT_THIS_PRODUCT));
  const products = [...new Set(wanted.map(({ name }) => name))].filter(isProduct);
  const implied = IMPLIED_PRODUCTS.find(({ phrases }) => matches(words, phrases));
  if (implied && products.length === 0) products.push(implied.type);
  return { words, terms, readings, products, figures: figuresOf(terms, units) };
}

/** Whether the question has a word from any of these sets of synonyms. */
export const mentions = ({ terms }: Question, ...names: string[]) => terms.some(({ name }) => names.includes(name));

/** The readings whose amounts are asked for: the chlorine, not the stabilizer, of "CYA is 40, how much chlorine?". */
export function readingsToDose({ terms, readings, figures }: Question): ReadingKey[] {
  const [first, ...others] = readingsIn(askedFor(terms));
  return first ? [first, ...others.filter((reading) => figures.readings[reading] === undefined)] : readings;
}
