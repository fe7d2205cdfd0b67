import { useState } from "react";
import { Button, ChoiceGroup, Loading, Notice, Stack } from "@/components/kit";
import { useBillingStatus, usePurchase } from "@/hooks/useBilling";
import type { BillingPlan } from "@/services/ports";

const PERIODS: Record<BillingPlan, string> = { yearly: "a year", monthly: "a month" };

export function PlusOffers() {
  const { data: store, isError, refetch } = useBillingStatus();
  const purchase = usePurchase();
  const [chosen, choose] = useState<BillingPlan>();

  if (!store && !isError) return <Loading label="Asking the store" />;
  if (!store) {
    return (
      <Notice
        tint="attention"
        icon="cloud-offline"
        title="Can’t reach the store"
        detail="Check your connection, then tap to try again."
        onPress={refetch}
      />
    );
  }

  const plan = chosen ?? store.offers[0]?.plan;
  if (!plan) return <Notice title="Purchases are not open in this build" detail="The free plan keeps working." />;

  const options = store.offers.map((offer) => ({ value: offer.plan, label: `${offer.price} ${PERIODS[offer.plan]}` }));
  return (
    <Stack>
      <ChoiceGroup label="Price" hideLabel options={options} value={plan} onChange={choose} />
      <Button label="Get Plus" busy={purchase.isPending} onPress={() => purchase.mutate(plan)} />
    </Stack>
  );
}
