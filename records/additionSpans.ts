import {
  DAY_MS,
  DISSOLVING_DAYS,
  LASTING_SOURCES,
  PRODUCT_TYPES,
  sanitizerReading,
  type ProductType,
  type ReadingKey,
} from "@/engine";
import type { LogEntry, Pool, Product, Test } from "./schemas";

// Most additions matter to the engine only as a total between one test or drain and the next, so years of them are
// read as a few sums. This works out which may be summed, and which must be read one by one.

/** A stretch of time, `since` included and `until` not, and the products to read in it. */
export interface AdditionSpan {
  since: string;
  until: string;
  types: ProductType[];
  /** The shelf's products of those types, for entries that name no type. */
  productIds: string[];
  /** True where each addition's own time matters. */
  itemized: boolean;
}

/** Tests and drains come newest first. */
interface Landmarks {
  pool: Pool;
  products: Product[];
  tests: Test[];
  drains: LogEntry[];
  now: Date;
}

/** Enough to learn the daily chlorine loss from. */
const RECENT_DAYS = 30;
const LONGEST_DISSOLVING_DAYS = Math.max(...Object.values(DISSOLVING_DAYS));
const [EVER, NEVER] = ["1900-01-01T00:00:00.000Z", "3000-01-01T00:00:00.000Z"];

export const dissolvesSlowly = (type: ProductType) => type in DISSOLVING_DAYS;

const daysBefore = (time: Date | string, days: number) =>
  new Date(new Date(time).getTime() - days * DAY_MS).toISOString();

/** How far back each product matters: lately, and since any test of a reading that it moves for good. */
function reachOf({ pool, tests, drains }: Landmarks, lately: string) {
  const filledAt = drains.find((drain) => drain.drainShare === 1)?.at;
  const reach: { since: string; types: readonly ProductType[] }[] = [{ since: lately, types: PRODUCT_TYPES }];
  for (const [reading, types] of Object.entries(LASTING_SOURCES)) {
    const oldest = tests.findLast((test) => test[reading as ReadingKey] !== null);
    const since = oldest ? daysBefore(oldest.takenAt, LONGEST_DISSOLVING_DAYS) : filledAt;
    if (since) reach.push({ since, types });
  }
  if (pool.sanitizer === "bromine") reach.push({ since: filledAt ?? EVER, types: ["sodium_bromide"] });
  return reach;
}

export function additionSpans(landmarks: Landmarks): AdditionSpan[] {
  const { pool, products, tests, drains, now } = landmarks;
  const lately = daysBefore(now, RECENT_DAYS);
  const reach = reachOf(landmarks, lately);
  const events = [
    ...reach.map(({ since }) => since),
    ...tests.map(({ takenAt }) => takenAt),
    ...drains.map(({ at }) => at),
  ];

  const spansOf = (slow: boolean, cuts: string[], isItemized: (since: string) => boolean) =>
    [...new Set(cuts)].sort().flatMap((since, index, sorted) => {
      const matters = (type: ProductType) => reach.some((each) => each.since <= since && each.types.includes(type));
      const types = PRODUCT_TYPES.filter((type) => dissolvesSlowly(type) === slow && matters(type));
      const productIds = products.filter(({ type }) => types.includes(type)).map(({ id }) => id);
      return types.length > 0
        ? { since, until: sorted[index + 1] ?? NEVER, types, productIds, itemized: isItemized(since) }
        : [];
    });

  // The forecast follows each pour since the sanitizer was tested.
  const forecastFrom = tests.find((test) => test[sanitizerReading(pool)] !== null)?.takenAt ?? lately;
  // A test may have caught a slow product half dissolved.
  const runUps = tests.map(({ takenAt }) => ({ from: daysBefore(takenAt, LONGEST_DISSOLVING_DAYS), to: takenAt }));
  const mayBeDissolving = (since: string) =>
    since >= lately || runUps.some(({ from, to }) => from <= since && since < to);
  return [
    ...spansOf(false, events, (since) => since >= forecastFrom),
    ...spansOf(
      true,
      [...events, ...runUps.map(({ from }) => from)].filter((cut) => cut <= lately),
      mayBeDissolving,
    ),
  ];
}
