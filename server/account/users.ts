import { randomUUID } from "node:crypto";
import { DAY_MS } from "@/engine";
import { TRIAL_DAYS, coachMonthAt, tierAt, type User } from "@/records/tiers";
import type { StoredUser } from "@/server/store/types";

export const newUser = (email: string | null, now: Date): StoredUser => ({
  id: randomUUID(),
  email,
  createdAt: now.toISOString(),
  trialEndsAt: new Date(now.getTime() + TRIAL_DAYS * DAY_MS).toISOString(),
  subscribedUntil: null,
  units: "us",
  timeZone: "UTC",
  coachMonthKey: "",
  coachUsed: 0,
  revision: 0,
});

/** The user as a phone sees them: the tier and the coach count as of now. */
export function presentUser({ revision: _revision, ...user }: StoredUser, now: Date): User {
  const coachMonthKey = coachMonthAt(user, now);
  const coachUsed = coachMonthKey === user.coachMonthKey ? user.coachUsed : 0;
  return { ...user, tier: tierAt(user, now), coachMonthKey, coachUsed };
}

export function isTimeZone(timeZone: string): boolean {
  try {
    Intl.DateTimeFormat("en-US", { timeZone });
    return true;
  } catch {
    return false;
  }
}
