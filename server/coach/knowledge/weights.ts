/** How strongly a text speaks of each term. */
export type Vector = Map<string, number>;

export const sum = (values: Iterable<number>) => [...values].reduce((total, value) => total + value, 0);

export function countsOf(items: string[]): Vector {
  const counts: Vector = new Map();
  for (const item of items) counts.set(item, (counts.get(item) ?? 0) + 1);
  return counts;
}

export const vectorOf = (items: Iterable<string>, weigh: (item: string) => number): Vector =>
  new Map([...items].map((item) => [item, weigh(item)]));

/** Inverse document frequency: the fewer texts hold an item, the more it weighs. */
export function rarityWeights(texts: Iterable<string>[]): Vector {
  const counts = countsOf(texts.flatMap((items) => [...new Set(items)]));
  return vectorOf(counts.keys(), (item) => Math.log(1 + texts.length / (1 + (counts.get(item) ?? 0))));
}

/** From 0 to 1: the cosine of the weights' square roots, so that no one term drowns the rest. */
export function similarity(one: Vector, other: Vector): number {
  const shared = sum([...other].map(([item, weight]) => Math.sqrt(weight * (one.get(item) ?? 0))));
  return shared && shared / Math.sqrt(sum(one.values()) * sum(other.values()));
}
