import { useMutation, useQuery } from "@tanstack/react-query";
import { useAccount } from "@/contexts/AccountContext";
import { useDevice } from "@/contexts/DeviceContext";
import { useToast } from "@/contexts/FeedbackContext";
import { MINUTE_MS } from "@/engine";
import { summarizeSubscription } from "@/services/account/subscription";
import type { BillingPlan, BillingStatus } from "@/services/ports";
import { useNow } from "./useNow";

export function useBillingStatus() {
  const { billing } = useDevice();
  const { user } = useAccount();
  return useQuery({
    queryKey: ["billing", user.id, user.subscribedUntil],
    queryFn: () => billing.getStatus(),
    retry: false,
  });
}

export function useSubscription() {
  const { user } = useAccount();
  const { data: store } = useBillingStatus();
  return summarizeSubscription(user, useNow(MINUTE_MS), store?.tier === "paid" ? store.renews : undefined);
}

/** The tier comes from the server alone, so each dealing with the store ends with a sync. */
function useStoreMutation<Input = void>(deal: (input: Input) => Promise<BillingStatus>, whenUnpaid: string) {
  const { sync } = useAccount();
  const toast = useToast();
  return useMutation({
    mutationFn: deal,
    async onSuccess({ tier }) {
      if (tier !== "paid") return toast({ message: whenUnpaid });
      const message = await sync.records().then(
        () => "Plus is on. Thank you!",
        () => "Thank you! Plus starts as soon as this phone syncs.",
      );
      toast({ message });
    },
  });
}

export function usePurchase() {
  const { billing } = useDevice();
  return useStoreMutation((plan: BillingPlan) => billing.purchase(plan), "Nothing was charged.");
}

export function useRestorePurchase() {
  const { billing } = useDevice();
  return useStoreMutation(() => billing.restore(), "The store has no subscription to restore.");
}
