import { Bob, Button, Hero, Inline, Row, RowGroup, Screen, Stack, Text, TopBar } from "@/components/kit";
import { PlusOffers } from "@/components/settings/PlusOffers";
import { useAccount } from "@/contexts/AccountContext";
import { useRestorePurchase, useSubscription } from "@/hooks/useBilling";
import { FREE_COACH_MESSAGES } from "@/records/tiers";
import type { ScreenProps } from "./navigation/routes";

const WHAT_PLUS_ADDS = [
  {
    icon: "chatbubble-ellipses-outline",
    title: "Unlimited coach messages",
    detail: `The free plan has ${FREE_COACH_MESSAGES} a month`,
  },
  { icon: "rainy-outline", title: "Early warnings", detail: "Before heavy rain, heat or low chlorine" },
  { icon: "help-buoy-outline", title: "Every pool and hot tub", detail: "The free plan edits one" },
  { icon: "calendar-outline", title: "A weekly water report", detail: "Readings, additions and the chlorine trend" },
] as const;

export function UpgradeScreen({ navigation }: ScreenProps<"Upgrade">) {
  const { tier } = useAccount();
  const { headline, note } = useSubscription();
  const restore = useRestorePurchase();
  const isPaid = tier === "paid";
  const standing = { free: "You’re on the free plan.", trial: `Your free trial has ${headline}.`, paid: note }[tier];

  return (
    <Screen
      header={
        <TopBar
          close
          title="Halfjug Plus"
          action={
            !isPaid && (
              <Button
                variant="card"
                small
                label="Restore"
                aria-label="Restore purchase"
                busy={restore.isPending}
                onPress={() => restore.mutate()}
              />
            )
          }
        />
      }
      dock={isPaid ? <Button label="Done" onPress={() => navigation.goBack()} /> : <PlusOffers />}
    >
      <Hero>
        <Inline>
          <Stack gap="xs" grow>
            <Text variant="title">{isPaid ? "You have Plus" : "Stay a step ahead"}</Text>
            <Text>{standing}</Text>
          </Stack>
          <Bob mood="good" size={116} guide />
        </Inline>
      </Hero>
      <RowGroup>
        {WHAT_PLUS_ADDS.map((benefit) => (
          <Row key={benefit.title} tint="link" {...benefit} />
        ))}
      </RowGroup>
      <Text center>Nothing is deleted when Plus ends. Every pool stays readable, and you can always export.</Text>
      <Text variant="hint" center>
        A subscription renews until you cancel it in your app store’s settings.
      </Text>
    </Screen>
  );
}
