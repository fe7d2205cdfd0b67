import { KILOGRAMS_PER, LITRES_PER, type ProductType, type Readings, type ShelfProduct } from "@/engine";
import type { Pool } from "@/records/schemas";

/** What the owner pours when a test calls for it. */
interface Habit {
  when: (water: Readings) => boolean;
  type: ProductType;
  amount: number;
  /** What that does to the readings. */
  moves: Readings;
}

export interface DemoPool {
  pool: Pick<Pool, "name" | "kind" | "volumeL" | "sanitizer" | "surface" | "equipment">;
  shelf: ShelfProduct[];
  opening: Readings;
  dailyDrift: Readings;
  habits: Habit[];
  testEveryDays: number;
  /** The newest test, which sets the pool's status. */
  latest: { minutesAgo: number; readings: Readings };
  chores: string[];
  notes: { daysAgo: number; text: string }[];
  reminder: { text: string; repeatDays: number; dueInDays: number };
}

const { gal, cup } = LITRES_PER;
const { lb, oz } = KILOGRAMS_PER;

const CHLORINE: ShelfProduct = { type: "liquid_chlorine", strengthPct: 10, containerSize: 1, containerUnit: "gal" };
const ACID: ShelfProduct = { type: "muriatic_acid", strengthPct: 31.45, containerSize: 1, containerUnit: "gal" };
const pack = (type: ProductType, strengthPct: number, containerSize: number): ShelfProduct => ({
  type,
  strengthPct,
  containerSize,
  containerUnit: "lb",
});

export const DEMO_POOLS: DemoPool[] = [
  {
    pool: {
      name: "Backyard",
      kind: "pool",
      volumeL: 15_000 * gal,
      sanitizer: "liquid",
      surface: "plaster",
      equipment: { filter: "sand", pumpHours: 8 },
    },
    shelf: [CHLORINE, ACID, pack("baking_soda", 100, 12), pack("cya", 100, 4)],
    opening: { fc: 5, ph: 7.5, ta: 90, ch: 300, cya: 42, tempC: 22 },
    dailyDrift: { fc: -1.3, ph: 0.035, ch: 0.3, cya: -0.15, tempC: 0.05 },
    habits: [
      { when: ({ ph = 0 }) => ph > 7.8, type: "muriatic_acid", amount: 2.5 * cup, moves: { ph: -0.4, ta: -5 } },
      { when: ({ ta = 0 }) => ta < 62, type: "baking_soda", amount: 5 * lb, moves: { ta: 24 } },
      { when: ({ fc = 0 }) => fc < 4.3, type: "liquid_chlorine", amount: gal / 2, moves: { fc: 3.3 } },
      { when: ({ fc = 0 }) => fc >= 4.3, type: "liquid_chlorine", amount: gal / 4, moves: { fc: 1.7 } },
      { when: ({ cya = 0 }) => cya < 31, type: "cya", amount: 2 * lb, moves: { cya: 16 } },
    ],
    testEveryDays: 2,
    latest: { minutesAgo: 25, readings: { fc: 5.5, cc: 0, ph: 7.5, ta: 80, ch: 330, cya: 40, tempC: 28 } },
    chores: ["Brushed the walls and steps", "Vacuumed the floor", "Backwashed the filter", "Topped up the water"],
    notes: [
      { daysAgo: 118, text: "Opened for the season. The cover has a small tear by the steps." },
      { daysAgo: 47, text: "Storm overnight. Lots of leaves, but the water stayed clear." },
      { daysAgo: 5, text: "Birthday party, ten swimmers all afternoon." },
    ],
    reminder: { text: "Empty the baskets", repeatDays: 3, dueInDays: 0 },
  },
  {
    pool: {
      name: "Hot tub",
      kind: "hottub",
      volumeL: 400 * gal,
      sanitizer: "bromine",
      surface: "other",
      equipment: { filter: "cartridge", heater: true, cover: true },
    },
    shelf: [pack("bromine_tab", 96, 2), pack("sodium_bromide", 99, 1), pack("mps", 43, 2), pack("dry_acid", 93.2, 2)],
    opening: { br: 4, ph: 7.4, ta: 110, ch: 160, tempC: 38 },
    dailyDrift: { br: -0.2, ph: 0.02 },
    habits: [
      { when: ({ ph = 0 }) => ph > 7.8, type: "dry_acid", amount: 0.75 * oz, moves: { ph: -0.35, ta: -5 } },
      { when: ({ br = 0 }) => br < 3.3, type: "mps", amount: 0.25 * oz, moves: { br: 2.1 } },
    ],
    testEveryDays: 4,
    latest: { minutesAgo: 4 * 24 * 60 + 90, readings: { br: 3, ph: 7.9, ta: 80, ch: 160, tempC: 38 } },
    chores: ["Rinsed the filter", "Wiped the waterline", "Refilled the floater"],
    notes: [{ daysAgo: 30, text: "A little foam with the jets on. Rinse swimsuits without detergent." }],
    reminder: { text: "Rinse the filter", repeatDays: 14, dueInDays: 6 },
  },
  {
    pool: {
      name: "Lake house",
      kind: "pool",
      volumeL: 12_000 * gal,
      sanitizer: "tablet",
      surface: "vinyl",
      equipment: { filter: "cartridge", pumpHours: 10 },
    },
    shelf: [{ ...pack("trichlor_tab", 90, 25), tabletGrams: 227 }, CHLORINE, pack("soda_ash", 100, 5)],
    opening: { fc: 4, ph: 7.5, ta: 100, ch: 180, cya: 20, tempC: 21 },
    dailyDrift: { fc: -0.84, ph: -0.02, tempC: 0.05 },
    habits: [
      { when: ({ ph = 0 }) => ph < 7.25, type: "soda_ash", amount: 1 * lb, moves: { ph: 0.35, ta: 9 } },
      { when: ({ fc = 0 }) => fc < 8, type: "trichlor_tab", amount: 0.227, moves: { fc: 4.5, cya: 2.7, ta: -3 } },
    ],
    testEveryDays: 5,
    latest: { minutesAgo: 200, readings: { fc: 2.5, cc: 0.5, ph: 7.3, ta: 90, ch: 180, cya: 80, tempC: 27 } },
    chores: ["Hosed off the cartridge", "Skimmed the leaves", "Brushed the liner"],
    notes: [{ daysAgo: 12, text: "Stabilizer keeps creeping up. Switch to liquid for a while?" }],
    reminder: { text: "Check the feeder", repeatDays: 5, dueInDays: 2 },
  },
  {
    pool: {
      name: "Lap pool",
      kind: "pool",
      volumeL: 9000 * gal,
      sanitizer: "salt",
      surface: "fiberglass",
      equipment: { filter: "de", pumpHours: 12, cellGramsPerHour: 26.5 },
    },
    shelf: [pack("salt", 100, 40), ACID, CHLORINE, pack("cya", 100, 4)],
    opening: { fc: 6.5, ph: 7.6, ta: 110, ch: 260, cya: 76, salt: 3300, tempC: 23 },
    dailyDrift: { fc: 0.005, ph: 0.03, cya: -0.08, salt: -8, tempC: 0.04 },
    habits: [
      { when: ({ ph = 0 }) => ph > 7.8, type: "muriatic_acid", amount: 1.25 * cup, moves: { ph: -0.35, ta: -3.5 } },
      { when: ({ salt = 0 }) => salt < 2750, type: "salt", amount: 40 * lb, moves: { salt: 530 } },
    ],
    testEveryDays: 3,
    latest: { minutesAgo: 22 * 60, readings: { fc: 8, ph: 7.9, ta: 70, ch: 260, cya: 70, salt: 2900, tempC: 28 } },
    chores: ["Checked the cell for scale", "Vacuumed the floor", "Emptied the skimmer"],
    notes: [{ daysAgo: 60, text: "Turned the cell up to 25% for the warm weather." }],
    reminder: { text: "Check the salt cell", repeatDays: 30, dueInDays: 11 },
  },
];
