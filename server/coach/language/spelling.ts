import SearchableMap from "minisearch/SearchableMap";
import { COMMON_WORDS, rarityOf } from "./english";
import { isNumber } from "./words";

const SHORTEST_MENDED = 3;
const LONGEST_MENDED = 24;
/** From this length, a word may hold two slips. */
const LONG_WORD = 7;

const lettersOf = (word: string) => [...word].sort().join("");

/** Mends typos toward the given words, the most used first. A real English word is never changed. */
export function createSpeller(ownUses: [string, number][]): (word: string) => string[] {
  const uses = new Map(COMMON_WORDS.map((word) => [word, 0]));
  for (const [word, count] of ownUses) uses.set(word, (uses.get(word) ?? 0) + count);
  const spellings: SearchableMap<number> = SearchableMap.from(uses);

  function nearest(typed: string): string | undefined {
    const slipsAllowed = typed.length >= LONG_WORD ? 2 : 1;
    return [...spellings.fuzzyGet(typed, 2)]
      .map(([word, [count, distance]]) => {
        const swapped = lettersOf(word) === lettersOf(typed);
        const likely = swapped || word.length > typed.length;
        const slips = swapped ? 1 : distance;
        const odds = Math.log1p(count) + (likely ? 2 : 0) + (word[0] === typed[0] ? 2 : 0) - 4 * slips;
        return { word, slips, likely, odds };
      })
      .filter(({ slips, likely }) => slips <= slipsAllowed && (likely || typed.length > SHORTEST_MENDED))
      .sort((a, b) => b.odds - a.odds)[0]?.word;
  }

  /** "sandfilter" lacks only its space. */
  const split = (typed: string) =>
    [...typed]
      .map((_, at) => [typed.slice(0, at), typed.slice(at)])
      .find((parts) => parts.every((part) => part.length > 1 && (uses.get(part) ?? 0) > 2));

  return (word) => {
    if (word.length < SHORTEST_MENDED || word.length > LONGEST_MENDED || isNumber(word)) return [word];
    if (uses.has(word) || rarityOf(word) !== undefined) return [word];
    const mended = nearest(word);
    return mended ? [mended] : (split(word) ?? [word]);
  };
}
