/** How much one text speaks of each clue. */
export type Mentions = Map<string, number>;

export const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

export const addTo = (mentions: Mentions, clue: string, worth: number) =>
  mentions.set(clue, (mentions.get(clue) ?? 0) + worth);

/** Taken as said elsewhere, so that a word that one text happens to use once is no proof. */
const UNSEEN_MENTIONS = 3;

/** Naive Bayes: a clue speaks for a text as far as that text mentions it more than the others do. */
export function createEvidence(texts: Mentions[]) {
  const totals: Mentions = new Map();
  for (const text of texts) text.forEach((worth, clue) => addTo(totals, clue, worth));
  const meanLength = sum([...totals.values()]) / texts.length;
  // A longer text mentions more by chance, but is asked about more often too.
  const sizes = texts.map((text) => Math.sqrt(sum([...text.values()]) / meanLength));

  /** As a log of odds, and 0 for a clue that the text lacks. */
  return (clue: string, at: number) => {
    const expected = ((sizes[at] ?? 1) * ((totals.get(clue) ?? 0) + UNSEEN_MENTIONS)) / texts.length;
    return Math.log1p((texts[at]?.get(clue) ?? 0) / expected);
  };
}

/** How much the texts that mention each clue dwell on it: high for a subject such as "pollen", low for "afterward". */
export function focusOf(texts: Mentions[]): Map<string, number> {
  const totals: Mentions = new Map();
  const squares: Mentions = new Map();
  for (const text of texts) {
    text.forEach((worth, clue) => {
      addTo(totals, clue, worth);
      addTo(squares, clue, worth ** 2);
    });
  }
  return new Map([...totals].map(([clue, total]) => [clue, Math.log1p((squares.get(clue) ?? 0) / total)]));
}
