import type { ReadingKey, Units } from "@/engine";
import { VAGUE_FIGURES } from "../vocabulary/figures";
import { levelsOf, type Levels } from "./levels";
import { spotsOf, textsOf } from "./numbers";
import { fits } from "./patterns";
import { isQuantity, quantitiesOf, type Quantities } from "./quantities";
import type { Term } from "./terms";

/** The numbers in a question, by what each one stands for. */
export interface Figures extends Levels, Quantities {
  /** What to ask back, when they could be read in more than one way. Nothing is dosed until it is settled. */
  doubt?: string;
}

/** `named` are the readings that the question is about. */
export function figuresOf(terms: Term[], named: ReadingKey[], units: Units): Figures {
  const spots = spotsOf(terms);
  const quantities = quantitiesOf(spots.filter(isQuantity));
  const levels = levelsOf(
    spots.filter((spot) => !isQuantity(spot)),
    terms,
    named,
    units,
  );
  const vague = VAGUE_FIGURES.find((cue) => fits(textsOf(terms), cue));
  return { ...levels, ...quantities, doubt: vague?.doubt ?? quantities.doubt ?? levels.doubt };
}
