export const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

/** Turns logs of odds into chances. */
export function softmax(scores: number[]): number[] {
  const best = Math.max(...scores);
  const odds = scores.map((score) => Math.exp(score - best));
  const total = sum(odds);
  return odds.map((each) => each / total);
}
