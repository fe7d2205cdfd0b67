import { createHash, randomUUID } from "node:crypto";
import { DAY_MS, MINUTE_MS, READING_KEYS, type ReadingKey, type Readings } from "@/engine";
import type { RecordSet } from "@/records/kinds";
import { logEntrySchema, poolSchema, productSchema, reminderSchema, testSchema } from "@/records/schemas";
import type { Dependencies } from "@/server/dependencies";
import type { StoredUser } from "@/server/store/types";
import { DEMO_POOLS, type DemoPool } from "./demoPools";

const SEASON_DAYS = 120;
const FULL_TEST_EVERY = 4;
const CHORE_EVERY = 3;
const QUICK_READINGS: ReadingKey[] = ["fc", "br", "ph"];
/** The smallest difference that a test kit shows. */
const KIT_STEP: Readings = { fc: 0.5, br: 0.5, ph: 0.1, ta: 10, ch: 10, cya: 10, salt: 100, tempC: 1 };

type Season = Required<Pick<RecordSet, "pools" | "products" | "tests" | "logEntries" | "reminders">>;

/** From -1 to 1, and always the same for a seed. */
const noise = (seed: string) => createHash("sha1").update(seed).digest().readInt8() / 128;

function shift(water: Readings, moves: Readings, times: (key: ReadingKey) => number = () => 1): Readings {
  const moved = { ...water };
  for (const key of READING_KEYS) {
    if (water[key] !== undefined) moved[key] = Math.max(0, water[key] + (moves[key] ?? 0) * times(key));
  }
  return moved;
}

function readWithKit(water: Readings, keys: readonly ReadingKey[]): Readings {
  const readings: Readings = {};
  for (const key of keys) {
    const step = KIT_STEP[key] ?? 1;
    if (water[key] !== undefined) readings[key] = Number((Math.round(water[key] / step) * step).toFixed(1));
  }
  return readings;
}

function addPool(season: Season, demo: DemoPool, now: Date) {
  const { name } = demo.pool;
  const poolId = randomUUID();
  const nextRow = () => ({ id: randomUUID(), poolId, updatedAt: now.toISOString() });
  const ago = (days: number, minutes = 0) => new Date(+now - days * DAY_MS - minutes * MINUTE_MS).toISOString();
  const log = (entry: object) => season.logEntries.push(logEntrySchema.cast({ ...nextRow(), ...entry }));

  const createdAt = ago(SEASON_DAYS + DEMO_POOLS.length - season.pools.length);
  const place = { postcode: "Austin", country: "US" };
  season.pools.push(poolSchema.cast({ ...demo.pool, ...place, id: poolId, createdAt, updatedAt: ago(0) }));
  const products = demo.shelf.map((product) => productSchema.cast({ ...product, ...nextRow() }));
  season.products.push(...products);
  const pour = (at: string, type: string, amount: number) => {
    const product = products.find((onShelf) => onShelf.type === type);
    log({ kind: "chemical", at, amount, productId: product?.id, productType: type, strengthPct: product?.strengthPct });
  };

  if (demo.pool.sanitizer === "bromine") pour(ago(SEASON_DAYS, 600), "sodium_bromide", 0.056);

  let water = demo.opening;
  const visits = Math.floor((SEASON_DAYS - (demo.latest.minutesAgo * MINUTE_MS) / DAY_MS) / demo.testEveryDays);
  for (let visit = visits; visit > 0; visit--) {
    const minutesAgo = demo.latest.minutesAgo + Math.round(90 * noise(`${name} ${visit}`));
    const after = (minutes: number) => ago(visit * demo.testEveryDays, minutesAgo - minutes);
    const sample = shift(water, { fc: 0.6 * noise(`${name} ${visit} sample`) });
    const readings = readWithKit(sample, visit % FULL_TEST_EVERY === 0 ? READING_KEYS : QUICK_READINGS);
    season.tests.push(testSchema.cast({ ...nextRow(), takenAt: after(0), ...readings }));

    for (const [order, habit] of demo.habits.filter(({ when }) => when(water)).entries()) {
      pour(after(8 + 35 * order), habit.type, habit.amount);
      water = shift(water, habit.moves);
    }
    if (visit % CHORE_EVERY === 1) {
      log({ kind: "chore", at: after(25), text: demo.chores[Math.floor(visit / CHORE_EVERY) % demo.chores.length] });
    }
    water = shift(water, demo.dailyDrift, (key) => demo.testEveryDays * (1 + noise(`${name} ${visit} ${key}`) / 4));
  }

  season.tests.push(
    testSchema.cast({ ...nextRow(), takenAt: ago(0, demo.latest.minutesAgo), ...demo.latest.readings }),
  );
  for (const { daysAgo, text } of demo.notes) log({ kind: "note", at: ago(daysAgo, 130), text });
  const { dueInDays, ...reminder } = demo.reminder;
  season.reminders.push(reminderSchema.cast({ ...nextRow(), ...reminder, kind: "chore", dueAt: ago(-dueInDays, 60) }));
}

/** Gives an account that has no records yet four months of care for four bodies of water, ending now. */
export async function seedDemoSeason({ store, clock }: Dependencies, user: StoredUser): Promise<void> {
  await store.transact(user.id, async (account) => {
    if (account.user.revision > 0) return;
    const season: Season = { pools: [], products: [], tests: [], logEntries: [], reminders: [] };
    for (const demo of DEMO_POOLS) addPool(season, demo, clock.now());
    await account.save(season);
  });
}
