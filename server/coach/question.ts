import { READING_KEYS, type ProductType, type ReadingKey, type Units } from "@/engine";
import { USES_FIGURES, type Intent } from "./intents";
import { askedFor, isChemical, isProduct, readingsIn } from "./language/chemicals";
import { NO_FIGURES, figuresOf, type Figures } from "./language/figures";
import { textsOf } from "./language/numbers";
import { matches } from "./language/patterns";
import type { NumberReader } from "./language/senses";
import { termsOf, type Term } from "./language/terms";
import { withoutPauses } from "./language/words";
import { ABOUT_CHLORINE, IMPLIED_PRODUCTS, SET_ASIDE } from "./vocabulary/chemistry";
import { FOR_A_RESCUE, NOT_FOR_A_RESCUE } from "./vocabulary/doses";

export interface Question {
  /** Its words and pauses, in lower case, with typos mended. */
  tokens: string[];
  words: string[];
  terms: Term[];
  /** The readings that it names, or that its products move, in the order of mention. */
  readings: ReadingKey[];
  /** The products that it names by their own names. Plain "chlorine" or "acid" is whichever the owner has. */
  products: ProductType[];
  figures: Figures;
}

export function readQuestion(tokens: string[], units: Units, reader: NumberReader): Question {
  const words = withoutPauses(tokens);
  const terms = termsOf(tokens);
  const wanted = terms.map((term, at) => {
    const isSetAside = isChemical(term) && matches([...textsOf(terms.slice(0, at)), term.text], SET_ASIDE);
    return isSetAside ? { ...term, name: "", topical: false } : term;
  });
  const named = readingsIn(wanted);
  const figures = figuresOf(wanted, named, units, reader);
  const products = [...new Set(wanted.map(({ name }) => name))].filter(isProduct);
  const implied = IMPLIED_PRODUCTS.find(({ phrases }) => matches(words, phrases));
  if (implied && products.length === 0) products.push(implied.type);
  const typed = READING_KEYS.filter((reading) => reading in figures.readings);
  const readings = [...new Set([...named, ...figures.assumed, ...typed])];
  if (readings.length === 0 && matches(words, ABOUT_CHLORINE)) readings.push("fc");
  return { tokens, words, terms, readings, products, figures };
}

/** Whether the question has a word from any of these sets of synonyms. */
export const mentions = ({ terms }: Question, ...names: string[]) => terms.some(({ name }) => names.includes(name));

export const isForRescue = ({ words }: Question) => matches(words, FOR_A_RESCUE) && !matches(words, NOT_FOR_A_RESCUE);

/** The readings whose amounts are asked for: the chlorine, not the stabilizer, of "CYA is 40, how much chlorine?". */
export function readingsToDose(question: Question): ReadingKey[] {
  const { terms, readings, figures } = question;
  const [first, ...others] = readingsIn(askedFor(terms)).filter((reading) => readings.includes(reading));
  if (first) return [first, ...others.filter((reading) => figures.readings[reading] === undefined)];
  return isForRescue(question) && readings.every((reading) => reading in figures.readings) ? ["fc"] : readings;
}

export const hasAim = ({ figures }: Question) => Object.keys({ ...figures.targets, ...figures.shifts }).length > 0;

/** A number in "was it ever 6?" is no reading. A note takes only the readings that are typed with their names. */
export function withFiguresFor(intent: Intent | null, question: Question): Question {
  const { figures } = question;
  if (intent === "swim" && hasAim(question))
    return { ...question, figures: { ...figures, doubt: "What does the water read now?" } };
  // Nothing is asked for in "ended up with 11 for chlorine", so the level is where it stands.
  if (intent === "typed")
    return {
      ...question,
      figures: { ...figures, readings: { ...figures.targets, ...figures.readings }, targets: {}, shifts: {} },
    };
  if (intent && USES_FIGURES.includes(intent)) return question;
  const { assumed, absent, doubt, readings } = figures;
  const isKept = !intent && !doubt && assumed.length + absent.length === 0;
  const named = question.readings.filter((reading) => !assumed.includes(reading));
  return { ...question, readings: named, figures: { ...NO_FIGURES, readings: isKept ? readings : {} } };
}
