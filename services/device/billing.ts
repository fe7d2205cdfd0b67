import { BillingError, type Billing } from "../ports";

const refuse = () => Promise.reject(new BillingError("Purchases are not open in this build."));

/** No store billing library is linked, so this build has nothing on sale. */
export const closedBilling: Billing = {
  getStatus: async () => ({ tier: "free", activeUntil: null, renews: false, offers: [] }),
  purchase: refuse,
  restore: refuse,
};
