import { PRODUCTS, type Portion, type ProductType } from "../products";
import type { ReadingKey } from "../readings";
import type { Situation, WaterTest } from "../situation";
import { DAY_MS } from "../units";

export type TimedAddition = Portion & { at: number };

/** A situation's events, oldest first, in milliseconds. What happens at the instant of a test comes after it. */
export interface Timeline {
  now: number;
  volumeL: number;
  tests: (WaterTest & { at: number })[];
  additions: TimedAddition[];
  drains: { at: number; share: number }[];
  /** The last fresh fill. Nothing from before it is kept. */
  filledAt: number | null;
}

/** Days that the slow products take to dissolve. */
export const DISSOLVING_DAYS = { trichlor_tab: 7, bromine_tab: 10, cya: 3, salt: 1 } as const;

export function timelineOf({ now, pool, tests, additions, drains }: Situation): Timeline {
  const fills = drains.filter(({ share }) => share >= 1).map(({ at }) => Date.parse(at));
  const filledAt = fills.length > 0 ? Math.max(...fills) : null;
  const timed = <Event>(events: Event[], timeOf: (event: Event) => string) =>
    events
      .map((event) => ({ ...(event as Omit<Event, "at">), at: Date.parse(timeOf(event)) }))
      .filter(({ at }) => filledAt === null || at >= filledAt)
      .sort((a, b) => a.at - b.at);

  return {
    now: Date.parse(now),
    volumeL: pool.volumeL,
    tests: timed(tests, (test) => test.takenAt),
    additions: timed(additions, (addition) => addition.at),
    drains: timed(drains, (drain) => drain.at).filter(({ share }) => share < 1),
    filledAt,
  };
}

export interface Measurement {
  at: number;
  value: number;
}

export const measurementsOf = ({ tests }: Timeline, reading: ReadingKey): Measurement[] =>
  tests.flatMap(({ at, [reading]: value }) => (value == null ? [] : [{ at, value }]));

/** The share of the water at `from` that the drains up to `to` have left. */
export const shareKept = ({ drains }: Timeline, from: number, to = Infinity) =>
  drains.reduce((kept, { at, share }) => (at >= from && at < to ? kept * (1 - share) : kept), 1);

export const isTablet = (type: ProductType) => PRODUCTS[type].form === "tablets";

export function shareDissolved({ type, at }: TimedAddition, time: number): number {
  if (!(type in DISSOLVING_DAYS)) return time > at ? 1 : 0;
  const days = DISSOLVING_DAYS[type as keyof typeof DISSOLVING_DAYS];
  return Math.min(1, Math.max(0, (time - at) / (days * DAY_MS)));
}
