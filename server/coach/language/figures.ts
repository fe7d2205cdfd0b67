import type { ReadingKey, Units } from "@/engine";
import { NONE_IN_THE_WATER, VAGUE_FIGURES } from "../vocabulary/impliedFigures";
import { levelsOf, type Levels } from "./levels";
import { isLevel } from "./naming";
import { spotsOf, textsOf, type Spot } from "./numbers";
import { fits } from "./patterns";
import { isQuantity, quantitiesOf, type Quantities } from "./quantities";
import type { Term } from "./terms";

/** The numbers in a question, by what each one stands for. */
export interface Figures extends Levels, Quantities {
  /** What to ask back, when they could be read in more than one way. Nothing is dosed until it is settled. */
  doubt?: string;
  /** The numbers that stand for nothing in the sum. An answer with amounts names them, so that none is lost unseen. */
  unused: Spot[];
  /** The readings taken as zero from words such as "no salt". */
  absent: ReadingKey[];
}

/** `named` are the readings that the question is about. */
export function figuresOf(terms: Term[], named: ReadingKey[], units: Units): Figures {
  const spots = spotsOf(terms);
  const words = textsOf(terms);
  const plain = spots.filter((spot) => !isQuantity(spot));
  const quantities = quantitiesOf(spots.filter(isQuantity));
  const levels = levelsOf(plain.filter(isLevel), terms, named, units);
  const unused = [...plain.filter((spot) => !isLevel(spot)), ...quantities.unused, ...levels.unused];
  const absent = named.filter(
    (reading) => !(reading in levels.readings) && NONE_IN_THE_WATER[reading]?.some((cue) => fits(words, cue)),
  );
  return {
    ...levels,
    ...quantities,
    readings: { ...levels.readings, ...Object.fromEntries(absent.map((reading) => [reading, 0])) },
    doubt: VAGUE_FIGURES.find((cue) => fits(words, cue))?.doubt ?? quantities.doubt ?? levels.doubt,
    unused: spots.filter((spot) => unused.includes(spot)),
    absent,
  };
}
