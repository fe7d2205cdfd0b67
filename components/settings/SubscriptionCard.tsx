import { useNavigation } from "@react-navigation/native";
import { Button, Hero, Inline, ProgressBar, Stack, Text } from "@/components/kit";
import { useSubscription } from "@/hooks/useBilling";
import { useIsCramped } from "@/hooks/useIsCramped";

export function SubscriptionCard() {
  const navigation = useNavigation();
  const { name, headline, note, trialShareLeft } = useSubscription();
  const cramped = useIsCramped();
  const seePlus = <Button variant="ink" small label="See Plus" onPress={() => navigation.navigate("Upgrade")} />;
  return (
    <Hero ripples="top">
      <Inline spread wrap>
        <Stack gap="none">
          <Text variant="caps">{name}</Text>
          <Text variant="title">{headline}</Text>
        </Stack>
        {!cramped && seePlus}
      </Inline>
      {trialShareLeft !== undefined && <ProgressBar label="Trial left" share={trialShareLeft} />}
      <Text variant="hint">{note}</Text>
      {cramped && seePlus}
    </Hero>
  );
}
