import { DAY_MS, type Units } from "@/engine";
import { localDate } from "./localTime";
import type { Pool } from "./schemas";

export const TRIAL_DAYS = 30;
export const FREE_COACH_MESSAGES = 5;

export const TIERS = ["free", "trial", "paid"] as const;
export type Tier = (typeof TIERS)[number];

export interface User {
  id: string;
  /** Null when a platform sign-in gave no verified address. */
  email: string | null;
  createdAt: string;
  trialEndsAt: string;
  subscribedUntil: string | null;
  /** As of the server's reply; `tierAt` gives it for any moment. */
  tier: Tier;
  units: Units;
  timeZone: string;
  coachMonthKey: string;
  coachUsed: number;
}

type Entitlement = Pick<User, "trialEndsAt" | "subscribedUntil">;
type CoachCount = Pick<User, "timeZone" | "coachMonthKey" | "coachUsed">;
type GatedPool = Pick<Pool, "id" | "createdAt" | "updatedAt" | "archived" | "deleted">;

export function tierAt(user: Entitlement, now: Date): Tier {
  if (user.subscribedUntil !== null && now < new Date(user.subscribedUntil)) return "paid";
  return now < new Date(user.trialEndsAt) ? "trial" : "free";
}

export const hasPlus = (tier: Tier) => tier !== "free";

export const trialDaysLeft = (user: Entitlement, now: Date) =>
  Math.min(TRIAL_DAYS, Math.max(0, Math.ceil((Date.parse(user.trialEndsAt) - now.getTime()) / DAY_MS)));

/** The month that a question asked now counts in. It never runs backwards, so changing zone resets nothing. */
export function coachMonthAt(user: Omit<CoachCount, "coachUsed">, now: Date): string {
  const localMonth = localDate(now, user.timeZone).slice(0, 7);
  return localMonth > user.coachMonthKey ? localMonth : user.coachMonthKey;
}

/** Null means unlimited. */
export function coachMessagesLeft(user: Entitlement & CoachCount, now: Date): number | null {
  if (hasPlus(tierAt(user, now))) return null;
  const used = coachMonthAt(user, now) === user.coachMonthKey ? user.coachUsed : 0;
  return Math.max(0, FREE_COACH_MESSAGES - used);
}

const isInUse = (pool: GatedPool) => !pool.deleted && !pool.archived;
const creationKey = (pool: GatedPool) => `${pool.createdAt ?? pool.updatedAt} ${pool.id}`;

export const oldestFirst = <Listed extends GatedPool>(pools: Listed[]) =>
  [...pools].sort((a, b) => (creationKey(a) < creationKey(b) ? -1 : 1));

export const canAddPool = (tier: Tier, pools: GatedPool[]) => hasPlus(tier) || !pools.some(isInUse);

/** On the free tier, only the first-created pool that is not archived takes new entries. */
export const canEditPool = (tier: Tier, pools: GatedPool[], poolId: string) =>
  hasPlus(tier) || oldestFirst(pools).find(isInUse)?.id === poolId;
