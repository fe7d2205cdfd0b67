import { softmax } from "../sums";
import { addScaled, dot, rowOf, type Vector } from "./vectors";

/** What a text shows, each named `kind:value`, with how much it counts. */
export type Clues = Map<string, number>;

/** Each clue and each label is a vector of `size` numbers. A label fits a text as far as it points the way of its clues. */
export interface Weights {
  labels: string[];
  clues: string[];
  size: number;
  /** End to end, since there are tens of thousands. */
  clueVectors: Vector;
  labelVectors: Float32Array[];
}

/** The chance of each label. They add up to 1. */
export type Classifier = (clues: Clues) => Map<string, number>;

/** A clue's row among the vectors, and its share in the text. */
export interface Entry {
  row: number;
  share: number;
}

/** Keeps a text of a word or two from being sure of anything. */
const LEAST_LENGTH = 1.5;

/** The shares are scaled, so that a long text is no surer for its length, and unknown words make it less sure. */
export function entriesFor(clues: Clues, rows: Map<string, number>): Entry[] {
  const length = Math.hypot(LEAST_LENGTH, ...clues.values());
  return [...clues].flatMap(([clue, worth]) => {
    const row = rows.get(clue);
    return row === undefined ? [] : { row, share: worth / length };
  });
}

export function meaningOf(entries: Entry[], { size, clueVectors }: Weights): Float32Array {
  const meaning = new Float32Array(size);
  for (const { row, share } of entries) addScaled(meaning, rowOf(clueVectors, row, size), share);
  return meaning;
}

export const chancesFor = (meaning: Float32Array, { labelVectors }: Weights) =>
  softmax(labelVectors.map((vector) => dot(vector, meaning)));

export function createClassifier(weights: Weights): Classifier {
  const rows = new Map(weights.clues.map((clue, row) => [clue, row]));
  return (clues) => {
    const chances = chancesFor(meaningOf(entriesFor(clues, rows), weights), weights);
    return new Map(weights.labels.map((label, row) => [label, chances[row] ?? 0]));
  };
}
