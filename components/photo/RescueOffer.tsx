import { useNavigation } from "@react-navigation/native";
import { Button, Hero, Text } from "@/components/kit";
import { useSituation } from "@/hooks/useSituation";
import type { Pool } from "@/records/schemas";
import { describeRescueTarget } from "@/services/photos/wording";

export function RescueOffer({ pool }: { pool: Pool }) {
  const navigation = useNavigation();
  const { data: situation } = useSituation(pool);
  if (!situation) return null;
  const { title, basis } = describeRescueTarget(situation);
  return (
    <Hero ripples="top">
      <Text variant="caps">Free algae rescue</Text>
      <Text variant="heading">{title}</Text>
      <Text>{basis}</Text>
      <Button
        label={situation.rescueRunning ? "Continue the algae rescue" : "Open the algae rescue"}
        variant="ink"
        onPress={() => navigation.navigate("Rescue")}
      />
    </Hero>
  );
}
