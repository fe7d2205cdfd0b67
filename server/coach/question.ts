import { PRODUCTS, type ProductType, type ReadingKey, type Units } from "@/engine";
import { figuresOf, isReading, type Figures } from "./language/figures";
import { matches } from "./language/patterns";
import { termsOf, type Term } from "./language/terms";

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

/** The reading that each product is added for. */
export const ADDED_FOR: Record<ProductType, ReadingKey> = {
  liquid_chlorine: "fc",
  trichlor_tab: "fc",
  cal_hypo: "fc",
  dichlor: "fc",
  muriatic_acid: "ph",
  dry_acid: "ph",
  soda_ash: "ph",
  borax: "ph",
  baking_soda: "ta",
  calcium_chloride: "ch",
  cya: "cya",
  salt: "salt",
  bromine_tab: "br",
  sodium_bromide: "br",
  mps: "br",
};

const isProduct = (name: string): name is ProductType => Object.hasOwn(PRODUCTS, name);

export function readingOf(name: string): ReadingKey[] {
  if (isReading(name)) return [name];
  if (isProduct(name)) return [ADDED_FOR[name]];
  if (name === "acid") return ["ph"];
  return name === "shock" || name === "sanitizer" ? ["fc"] : [];
}

export function readQuestion(words: string[], units: Units): Question {
  const terms = termsOf(words);
  const names = [...new Set(terms.map(({ name }) => name))];
  const readings = [...new Set(names.flatMap(readingOf))];
  if (readings.length === 0 && matches(words, "jug, jugs, {rescue}, # %")) readings.push("fc");
  const products = names.filter(isProduct);
  // "pH Up" is a product only where it can't be "bring pH up".
  if (matches(words, "much|of ph up")) products.push("soda_ash");
  return { words, terms, readings, products, figures: figuresOf(terms, units, readings[0]) };
}

/** Whether the question has a word from any of these sets of synonyms. */
export const mentions = ({ terms }: Question, ...names: string[]) => terms.some(({ name }) => names.includes(name));

/** The readings whose amounts are asked for: the chlorine, not the stabilizer, of "CYA is 40, how much chlorine?". */
export function readingsToDose({ terms, readings, figures }: Question): ReadingKey[] {
  const start = terms.findIndex(({ text }) => text === "much" || text === "many");
  const [first, ...others] = terms.slice(start + 1).flatMap(({ name }) => readingOf(name));
  if (start < 0 || first === undefined) return readings;
  return [...new Set([first, ...others.filter((reading) => figures.readings[reading] === undefined)])];
}
