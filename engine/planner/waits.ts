import type { TimedAddition } from "../knowledge/timeline";
import { PRODUCTS, type ProductType } from "../products";
import { MINUTE_MS } from "../units";

export interface Wait {
  after: ProductType;
  reason: "mixing" | "clouding" | "calcium_and_stabilizer";
  /** The whole gap, counted from the addition. */
  totalMin: number;
  until: number;
}

const KEPT_APART: { one: ProductType[]; other: ProductType[]; totalMin: number; reason: Wait["reason"] }[] = [
  { one: ["calcium_chloride", "cal_hypo"], other: ["baking_soda", "soda_ash"], totalMin: 240, reason: "clouding" },
  { one: ["calcium_chloride", "cal_hypo"], other: ["cya"], totalMin: 60, reason: "calcium_and_stabilizer" },
];

function gapBetween(first: ProductType, next: ProductType | null): Pick<Wait, "reason" | "totalMin"> {
  const mixing = { reason: "mixing", totalMin: PRODUCTS[first].mixMin } as const;
  if (next === null) return mixing;
  const apart = KEPT_APART.find(
    ({ one, other }) => (one.includes(first) && other.includes(next)) || (other.includes(first) && one.includes(next)),
  );
  return apart && apart.totalMin > mixing.totalMin ? apart : mixing;
}

/** The wait that ends last before `next` may go in or, with no product, before anyone may swim. */
export function longestWait(earlier: Pick<TimedAddition, "type" | "at">[], next: ProductType | null, now: number) {
  let longest: Wait | null = null;
  for (const { type, at } of earlier) {
    const { reason, totalMin } = gapBetween(type, next);
    const until = at + totalMin * MINUTE_MS;
    if (totalMin > 0 && until > (longest?.until ?? now)) longest = { after: type, reason, totalMin, until };
  }
  return longest;
}

/** The wait after each step, for an owner who takes every step as soon as it is allowed. Null is a step with no product. */
export function scheduleWaits(products: (ProductType | null)[], logged: TimedAddition[], now: number) {
  const added: Pick<TimedAddition, "type" | "at">[] = [...logged];
  let clock = longestWait(added, products[0] ?? null, now)?.until ?? now;
  return products.map((type, index) => {
    if (type) added.push({ type, at: clock });
    const wait = longestWait(added, products[index + 1] ?? null, clock);
    const minutes = wait ? Math.ceil((wait.until - clock) / MINUTE_MS) : 0;
    clock += minutes * MINUTE_MS;
    return wait && { ...wait, minutes };
  });
}
