import { plural } from "@/engine";
import { TRIAL_DAYS, tierAt, trialDaysLeft, type User } from "@/records/tiers";
import { formatDate } from "../dates";

interface SubscriptionSummary {
  name: string;
  headline: string;
  note: string;
  trialShareLeft?: number;
}

function paidNote(until: string, renews: boolean | undefined): string {
  const day = formatDate(until);
  if (renews === undefined) return `Paid through ${day}.`;
  return renews ? `Renews on ${day}.` : `Ends on ${day}. Nothing is deleted when it does.`;
}

/** The owner's tier in words. `renews` is undefined while the store has not said. */
export function summarizeSubscription(user: User, now: Date, renews: boolean | undefined): SubscriptionSummary {
  const tier = tierAt(user, now);
  if (tier === "paid" && user.subscribedUntil) {
    return { name: "Subscription", headline: "Plus", note: paidNote(user.subscribedUntil, renews) };
  }
  if (tier === "free") {
    return {
      name: "Subscription",
      headline: "Free",
      note: "One pool, with every dose. Nothing is deleted on any plan.",
    };
  }
  const days = trialDaysLeft(user, now);
  return {
    name: "Free trial of Plus",
    headline: `${plural(days, "day")} left`,
    note: "No card on file. Nothing is deleted when it ends.",
    trialShareLeft: days / TRIAL_DAYS,
  };
}
