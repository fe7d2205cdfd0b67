import { addMonths } from "date-fns/addMonths";
import type { User } from "@/records/tiers";
import { readCredentials } from "@/services/account/accounts";
import { createApiClient } from "@/services/apiClient";
import type { Billing, BillingOffer, BillingStatus, SecretStore } from "@/services/ports";
import { apiUrl } from "../devApi";
import { remembered } from "./remembered";
import { movableClock } from "./switches";

const OFFERS: BillingOffer[] = [
  { plan: "yearly", price: "$29.99" },
  { plan: "monthly", price: "$4.99" },
];

export interface FakeBilling extends Billing {
  /** Stops the renewal. Plus runs to the end of what was paid for. */
  cancel(): Promise<BillingStatus>;
  /** Ends Plus now. */
  lapse(): Promise<BillingStatus>;
}

/** Stands for the app store, which tells the server of each purchase, cancellation and lapse. */
export function createFakeBilling(secrets: SecretStore): FakeBilling {
  const store = remembered("store", { canceledTerm: null as string | null });

  async function signedInApi() {
    return createApiClient(apiUrl, { sessionToken: (await readCredentials(secrets))?.sessionToken });
  }

  const statusOf = ({ tier, subscribedUntil }: User): BillingStatus => ({
    tier,
    activeUntil: subscribedUntil,
    renews: tier === "paid" && subscribedUntil !== store.get().canceledTerm,
    offers: OFFERS,
  });

  async function getStatus() {
    const api = await signedInApi();
    return statusOf((await api.get<User>("/account")).data);
  }

  async function tellServer(activeUntil: Date | string | null) {
    const api = await signedInApi();
    return statusOf((await api.post<User>("/dev/subscription", { activeUntil })).data);
  }

  return {
    getStatus,
    purchase: (plan) => tellServer(addMonths(movableClock.now(), plan === "yearly" ? 12 : 1)),
    restore: getStatus,
    async cancel() {
      const { activeUntil } = await getStatus();
      store.update({ canceledTerm: activeUntil });
      return tellServer(activeUntil);
    },
    lapse: () => tellServer(null),
  };
}
