import { READING_KEYS, type Addition, type ReadingKey, type Situation, type Units } from "@/engine";
import { additionSpans, dissolvesSlowly, type AdditionSpan } from "./additionSpans";
import type { LogEntry, Pool, Product, RescueEvent, Test } from "./schemas";

/** Enough tests to learn the daily chlorine loss from. */
const RECENT_TESTS = 12;
const RECENT_DRAINS = 30;

type LoggedAddition = Pick<LogEntry, "at" | "productId" | "productType" | "strengthPct" | "amount">;
/** `at` is the time of its last entry. */
export type AdditionTotal = LoggedAddition & { firstAt: string };

/** One pool's records that are not deleted, newest first. The phone and the server each answer from their indexes. */
export interface PoolHistory {
  products(): Promise<Product[]>;
  tests(query: { having?: ReadingKey; limit: number }): Promise<Test[]>;
  /** Chemical entries at or after `since`. */
  additions(query: { since: string }): Promise<LogEntry[]>;
  /** Each span's chemical entries, summed by product and strength unless it is itemized, in any order. */
  additionTotals(spans: AdditionSpan[]): Promise<AdditionTotal[]>;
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

/** An entry that names only its product takes the type and strength from the shelf. */
export function additionOf(entry: LoggedAddition, products: Product[]): Addition | null {
  const product = products.find(({ id }) => id === entry.productId);
  const type = entry.productType ?? product?.type;
  const strengthPct = entry.strengthPct ?? product?.strengthPct;
  if (type === undefined || strengthPct === undefined || !entry.amount) return null;
  return { at: entry.at, type, strengthPct, amount: entry.amount };
}

/** Waits run from a total's last pour, but a total of tablets must not pass for a feeder that was just filled. */
const additionsOf = (totals: AdditionTotal[], products: Product[]) =>
  totals
    .flatMap((total) => {
      const addition = additionOf(total, products);
      return addition ? { ...addition, at: dissolvesSlowly(addition.type) ? total.firstAt : total.at } : [];
    })
    .sort((a, b) => (`${a.at}${a.type}${a.amount}` < `${b.at}${b.type}${b.amount}` ? 1 : -1));

/** The engine's input for a pool, read without walking its whole history. */
export async function loadSituation(history: PoolHistory, pool: Pool, units: Units, now: Date): Promise<Situation> {
  const [products, tests, drains, [rescue]] = await Promise.all([
    history.products(),
    loadTests(history),
    history.drains(RECENT_DRAINS),
    history.rescueEvents(1),
  ]);
  const totals = await history.additionTotals(additionSpans({ pool, products, tests, drains, now }));
  return {
    now: now.toISOString(),
    units,
    pool,
    products,
    tests,
    additions: additionsOf(totals, products),
    drains: drains.map(({ at, drainShare }) => ({ at, share: drainShare ?? 0 })),
    rescueRunning: isRescueRunning(rescue?.rescueEvent),
  };
}
