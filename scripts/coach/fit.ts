import { randomLcg } from "d3-random";
import { shuffler } from "d3-array";
import {
  chancesFor,
  entriesFor,
  meaningOf,
  type Clues,
  type Entry,
  type Weights,
} from "@/server/coach/learning/classifier";
import { addScaled, dot, rowOf } from "@/server/coach/learning/vectors";

export interface Lesson {
  clues: Clues;
  label: string;
}

export interface Regime {
  size: number;
  passes: number;
  /** The first step's length. Steps shrink to nothing by the end. */
  pace: number;
  /** The share of clues hidden from each step, so that no label comes to rest on one word. */
  hidden: number;
  /** Scales the scores, so that the chances are about true for texts that it has not met. */
  sureness: number;
  /** How many lessons must show a clue for it to be learned. */
  leastSeen(clue: string): number;
}

/** A label this close to its right chance is left alone. */
const NEGLIGIBLE = 0.002;
/** Every lesson moves the labels, and only a few move each clue. */
const LABEL_PACE = 0.03;
/** Clue vectors are stored in whole steps, each this share of their typical value. */
const ROUNDING = 0.45;

/** The lessons in numbers, without their rare clues. They are taken one by one, since as text they fill gigabytes. */
function drillsOf(lessons: Iterable<Lesson>, { leastSeen }: Regime) {
  const ids = new Map<string, number>();
  const timesSeen: number[] = [];
  const drills = Array.from(lessons, ({ clues, label }) => {
    for (const clue of clues.keys()) if (!ids.has(clue)) ids.set(clue, timesSeen.push(0) - 1);
    const entries = entriesFor(clues, ids);
    for (const { row } of entries) timesSeen[row]!++;
    return { entries, label };
  });

  const kept = [...ids].filter(([clue, id]) => timesSeen[id]! >= leastSeen(clue));
  const rows = new Map(kept.map(([, id], row) => [id, row]));
  for (const drill of drills) {
    drill.entries = drill.entries.flatMap(({ row, share }) => (rows.has(row) ? { row: rows.get(row)!, share } : []));
  }
  return { drills, clues: kept.map(([clue]) => clue) };
}

/** One step of gradient descent on the cross-entropy. As in AdaGrad, a clue slows down the more it has `moved`. */
function step(weights: Weights, moved: Float32Array, entries: Entry[], rightRow: number, pace: number) {
  const { size, clueVectors, labelVectors } = weights;
  const meaning = meaningOf(entries, weights);
  const pull = new Float32Array(size);
  chancesFor(meaning, weights).forEach((chance, row) => {
    const error = Number(row === rightRow) - chance;
    if (Math.abs(error) < NEGLIGIBLE) return;
    addScaled(pull, labelVectors[row]!, error);
    addScaled(labelVectors[row]!, meaning, LABEL_PACE * pace * error);
  });
  const strength = dot(pull, pull);
  for (const { row, share } of entries) {
    moved[row]! += strength * share ** 2;
    addScaled(rowOf(clueVectors, row, size), pull, (pace * share) / Math.sqrt(1 + moved[row]!));
  }
}

function rounded(weights: Weights, sureness: number): Weights {
  const { clueVectors, labelVectors } = weights;
  let [squares, largest] = [0, 0];
  for (const value of clueVectors) [squares, largest] = [squares + value ** 2, Math.max(largest, Math.abs(value))];
  const unit = Math.max(ROUNDING * Math.sqrt(squares / clueVectors.length), largest / 127);
  return {
    ...weights,
    clueVectors: new Int8Array(clueVectors.map((value) => Math.round(value / unit))),
    labelVectors: labelVectors.map((vector) => vector.map((value) => value * unit * sureness)),
  };
}

/** The weights that best give each lesson its label. It is seeded, so the same lessons give the same weights. */
export function fit(lessons: Iterable<Lesson>, regime: Regime): Weights {
  const { size, passes, pace, hidden } = regime;
  const random = randomLcg(1);
  const { drills, clues } = drillsOf(lessons, regime);
  const labels = [...new Set(drills.map(({ label }) => label))];
  const weights = {
    labels,
    clues,
    size,
    clueVectors: new Float32Array(clues.length * size),
    labelVectors: labels.map(() => new Float32Array(size).map(() => (random() - 0.5) / Math.sqrt(size / 5))),
  };

  const moved = new Float32Array(clues.length);
  for (let pass = 0; pass < passes; pass++) {
    shuffler(random)(drills).forEach(({ entries, label }, nth) => {
      const shown = entries.filter(() => random() >= hidden);
      step(weights, moved, shown, labels.indexOf(label), pace * (1 - (pass + nth / drills.length) / passes));
    });
  }
  return rounded(weights, regime.sureness);
}
