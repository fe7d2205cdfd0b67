import {
  DAY_MS,
  LASTING_SOURCES,
  READING_KEYS,
  type Addition,
  type ProductType,
  type ReadingKey,
  type Situation,
  type Units,
} from "@/engine";
import type { LogEntry, Pool, Product, RescueEvent, Test } from "./schemas";

/** Enough tests, and days of additions, to learn the daily chlorine loss from. */
const RECENT_TESTS = 12;
const RECENT_DAYS = 30;
const RECENT_DRAINS = 30;

/** One pool's records that are not deleted, newest first. The phone and the server each answer from their indexes. */
export interface PoolHistory {
  products(): Promise<Product[]>;
  tests(query: { having?: ReadingKey; limit: number }): Promise<Test[]>;
  /** Chemical entries at or after `since`. With `types`, those of the types, and those that name no type. */
  additions(query: { since: string; types?: ProductType[] }): Promise<LogEntry[]>;
  /** Entries with a `drainShare`. */
  drains(limit: number): Promise<LogEntry[]>;
  /** Entries with a `rescueEvent`. */
  rescueEvents(limit: number): Promise<LogEntry[]>;
}

export const isRescueRunning = (newestEvent: RescueEvent | null | undefined) =>
  newestEvent != null && newestEvent !== "finished" && newestEvent !== "abandoned";

const distinct = <Row extends { id: string }>(rows: Row[]) => [...new Map(rows.map((row) => [row.id, row])).values()];

async function loadTests(history: PoolHistory): Promise<Test[]> {
  const recent = await history.tests({ limit: RECENT_TESTS });
  if (recent.length < RECENT_TESTS) return recent;
  const missing = READING_KEYS.filter((reading) => recent.every((test) => test[reading] === null));
  const older = await Promise.all(missing.map((having) => history.tests({ having, limit: 1 })));
  return distinct([...recent, ...older.flat()]).sort((a, b) => b.takenAt.localeCompare(a.takenAt));
}

/** Everything added lately and, from further back, whatever moved a reading since it was last tested. */
async function loadAdditions(history: PoolHistory, pool: Pool, tests: Test[], drains: LogEntry[], now: Date) {
  const lately = new Date(now.getTime() - RECENT_DAYS * DAY_MS).toISOString();
  const filledAt = drains.find((drain) => drain.drainShare === 1)?.at;
  const queries: { since: string; types?: ProductType[] }[] = [{ since: lately }];
  for (const [reading, types] of Object.entries(LASTING_SOURCES)) {
    if (reading === "salt" && pool.sanitizer !== "salt") continue;
    const since = tests.find((test) => test[reading as ReadingKey] !== null)?.takenAt ?? filledAt;
    if (since !== undefined && since < lately) queries.push({ since, types });
  }
  if (pool.sanitizer === "bromine") {
    queries.push({ since: filledAt ?? new Date(0).toISOString(), types: ["sodium_bromide", "bromine_tab"] });
  }
  return distinct((await Promise.all(queries.map((query) => history.additions(query)))).flat());
}

/** An entry that names only its product takes the type and strength from the shelf. */
export function additionOf(entry: LogEntry, products: Product[]): Addition | null {
  const product = products.find(({ id }) => id === entry.productId);
  const type = entry.productType ?? product?.type;
  const strengthPct = entry.strengthPct ?? product?.strengthPct;
  if (type === undefined || strengthPct === undefined || !entry.amount) return null;
  return { at: entry.at, type, strengthPct, amount: entry.amount };
}

/** The engine's input for a pool, read without walking its whole history. */
export async function loadSituation(history: PoolHistory, pool: Pool, units: Units, now: Date): Promise<Situation> {
  const [products, tests, drains, [rescue]] = await Promise.all([
    history.products(),
    loadTests(history),
    history.drains(RECENT_DRAINS),
    history.rescueEvents(1),
  ]);
  const additions = await loadAdditions(history, pool, tests, drains, now);
  return {
    now: now.toISOString(),
    units,
    pool,
    products,
    tests,
    additions: additions.flatMap((entry) => additionOf(entry, products) ?? []),
    drains: drains.map(({ at, drainShare }) => ({ at, share: drainShare ?? 0 })),
    rescueRunning: isRescueRunning(rescue?.rescueEvent),
  };
}
