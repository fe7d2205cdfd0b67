import { useNavigation } from "@react-navigation/native";
import { Badge, Button, Inline, Measure, Stack, Text } from "@/components/kit";
import { WhyButton } from "@/components/plan/WhyButton";
import { RADIUS, SPACE } from "@/constants/layout";
import type { Step } from "@/engine";
import { themedStyles } from "@/hooks/themedStyles";
import { changeLine, productLine } from "@/services/coach/wording";

export function DoseCard({ step }: { step: Step }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { dose, amountText } = step;
  if (!dose) return null;
  return (
    <Stack gap="md" style={styles.card}>
      <Inline>
        <Stack gap="xs" grow>
          <Badge label="Calculated" icon="calculator" tint="link" plain />
          <Text variant={amountText.length <= "2½ cups".length ? "figure" : "title"}>{amountText}</Text>
          <Text variant="label">{productLine(dose)}</Text>
          <Text variant="axis" tone="soft">
            {[dose.exactText, changeLine(step)].filter(Boolean).join("\n")}
          </Text>
        </Stack>
        <Measure measure={dose.measure} height={108} maxWidth={88} />
      </Inline>
      <Inline>
        <WhyButton step={step} small />
        <Button label="Open plan" variant="ink" small grow onPress={() => navigation.navigate("Plan")} />
      </Inline>
    </Stack>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { marginHorizontal: -SPACE.sm, padding: SPACE.md, borderRadius: RADIUS.field, backgroundColor: colors.wash },
}));
