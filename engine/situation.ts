import type { PoolProfile } from "./pool";
import type { Portion, ProductType } from "./products";
import type { ReadingKey } from "./readings";
import type { Units } from "./units";

export const CONTAINER_UNITS = ["gal", "L", "lb", "kg"] as const;
export type ContainerUnit = (typeof CONTAINER_UNITS)[number];

export interface ShelfProduct {
  id?: string;
  type: ProductType;
  strengthPct: number;
  containerSize: number;
  containerUnit: ContainerUnit;
  tabletGrams?: number | null;
}

export type WaterTest = { takenAt: string } & Partial<Record<ReadingKey, number | null>>;

export interface Addition extends Portion {
  at: string;
}

export interface Drain {
  at: string;
  /** The share of the water that was replaced; 1 is a fresh fill. */
  share: number;
}

/** Everything that the engine may know, the time included. Times are ISO 8601, and lists may be in any order. */
export interface Situation {
  now: string;
  units: Units;
  pool: PoolProfile;
  products: ShelfProduct[];
  tests: WaterTest[];
  additions: Addition[];
  drains: Drain[];
  rescueRunning: boolean;
  /** Products whose steps the owner skipped. The rest of the plan is solved without them. */
  declined?: ProductType[];
}

/** What it takes to size and word an amount. */
export type Setting = Pick<Situation, "pool" | "units">;
