import type { Tier } from "@/records/tiers";

export type BillingPlan = "yearly" | "monthly";

export interface BillingOffer {
  plan: BillingPlan;
  /** As the store words it: "$29.99". */
  price: string;
}

/** What the app store knows. The server hears of a purchase from the store, never from the phone. */
export interface BillingStatus {
  tier: Tier;
  activeUntil: string | null;
  /** False once the owner has canceled: Plus then runs until `activeUntil`. */
  renews: boolean;
  /** Empty while nothing is on sale. */
  offers: BillingOffer[];
}

/** Its message is written for the owner. */
export class BillingError extends Error {}

export interface Billing {
  getStatus(): Promise<BillingStatus>;
  purchase(plan: BillingPlan): Promise<BillingStatus>;
  restore(): Promise<BillingStatus>;
}
