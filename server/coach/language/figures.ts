import type { ReadingKey, Units } from "@/engine";
import { NONE_IN_THE_WATER, VAGUE_FIGURES } from "../vocabulary/impliedFigures";
import { ambiguityIn, rangeIn } from "./ambiguity";
import { levelsOf, type Levels } from "./levels";
import { FigureError, spotsOf, textsOf, type Spot } from "./numbers";
import { fits } from "./patterns";
import { isQuantity, quantitiesOf, type Quantities } from "./quantities";
import { sensesOf, type NumberReader } from "./senses";
import type { Term } from "./terms";

/** The numbers in a question, by what each one stands for. */
export interface Figures extends Levels, Quantities {
  /** What to ask back, when they could be read in more than one way. Nothing is dosed until it is settled. */
  doubt?: string;
  /** A number that can't be right. It matters only to an answer that would use the numbers. */
  fault?: FigureError;
  /** The numbers that stand for nothing in the sum. An answer with amounts names them, so that none is lost unseen. */
  unused: Spot[];
  /** The readings taken as zero from words such as "no salt". */
  absent: ReadingKey[];
}

const MOST_NUMBERS = 20;

export const NO_FIGURES: Figures = {
  readings: {},
  targets: {},
  shifts: {},
  assumed: [],
  absent: [],
  amounts: [],
  strengths: [],
  unused: [],
};

function readFigures(terms: Term[], named: ReadingKey[], units: Units, reader: NumberReader): Figures {
  const spots = spotsOf(terms);
  if (spots.length > MOST_NUMBERS) throw new FigureError(`I can follow at most ${MOST_NUMBERS} numbers at a time`);
  const numbers = sensesOf(spots, reader);
  const words = textsOf(terms);
  const quantities = quantitiesOf(numbers.filter(isQuantity).map(({ spot }) => spot));
  const plain = numbers.filter((number) => !isQuantity(number));
  const levels = levelsOf(plain, named, units);
  const unused = [...quantities.unused, ...levels.unused];
  const pure = terms.find(({ name }, at) => name === "calcium_chloride" && words[at - 1] === "pure");
  const absent = named.filter(
    (reading) => !(reading in levels.readings) && NONE_IN_THE_WATER[reading]?.some((cue) => fits(words, cue)),
  );
  return {
    ...levels,
    ...quantities,
    strengths: pure && quantities.strengths.length === 0 ? [{ pct: 100, of: pure.name }] : quantities.strengths,
    readings: { ...levels.readings, ...Object.fromEntries(absent.map((reading) => [reading, 0])) },
    doubt:
      VAGUE_FIGURES.find((cue) => fits(words, cue))?.doubt ??
      quantities.doubt ??
      rangeIn(plain) ??
      levels.doubt ??
      ambiguityIn(levels, plain, terms),
    unused: numbers.flatMap(({ spot }) => (unused.includes(spot) ? spot : [])),
    absent,
  };
}

/** `named` are the readings that the question is about. */
export function figuresOf(terms: Term[], named: ReadingKey[], units: Units, reader: NumberReader): Figures {
  try {
    return readFigures(terms, named, units, reader);
  } catch (fault) {
    if (fault instanceof FigureError) return { ...NO_FIGURES, fault };
    throw fault;
  }
}
