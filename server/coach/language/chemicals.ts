import { PRODUCTS, READINGS, type ProductType, type ReadingKey } from "@/engine";
import type { Term } from "./terms";
import { isNumber } from "./words";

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

export const isReading = (name: string): name is ReadingKey => Object.hasOwn(READINGS, name);
export const isProduct = (name: string): name is ProductType => Object.hasOwn(PRODUCTS, name);

/** The reading that a term names, or that its product moves. */
export function readingOf(name: string): ReadingKey[] {
  if (isReading(name)) return [name];
  if (isProduct(name)) return [ADDED_FOR[name]];
  if (name === "acid") return ["ph"];
  return name === "shock" || name === "sanitizer" ? ["fc"] : [];
}

export const isChemical = ({ name }: Term) => readingOf(name).length > 0;

export const readingsIn = (terms: Term[]) => [...new Set(terms.flatMap(({ name }) => readingOf(name)))];

/** "pH 6.4", "FC is 2 and CYA 40": each number follows a reading's name, and nothing else is said. */
export const isOnlyReadings = (terms: Term[]) =>
  /^(name (is )?# (ppm )?(and )?)+$/.test(
    terms.map(({ name, text }) => (isReading(name) ? "name " : isNumber(text) ? "# " : `${text} `)).join(""),
  );

/** The terms after "how much", if it is there. */
export function askedFor(terms: Term[]): Term[] {
  const start = terms.findIndex(({ text }) => text === "much" || text === "many");
  return start < 0 ? [] : terms.slice(start + 1);
}
