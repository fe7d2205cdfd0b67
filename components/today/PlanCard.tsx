import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { Disc, Icon, Measure, Panel, Stack, Tappable, Text, type IconName } from "@/components/kit";
import type { Tint } from "@/constants/colors";
import { RADIUS, SIZE, SPACE } from "@/constants/layout";
import { themedStyles } from "@/hooks/themedStyles";
import { useIsCramped } from "@/hooks/useIsCramped";
import type { Water } from "@/services/water/current";
import { nextUp, type NextUp } from "@/services/water/nextUp";

const DISCS: Record<NextUp["kind"], { icon: IconName; tint: Tint }> = {
  step: { icon: "list-outline", tint: "link" },
  wait: { icon: "hourglass-outline", tint: "link" },
  rescue: { icon: "leaf-outline", tint: "attention" },
  settled: { icon: "checkmark-done", tint: "good" },
};

/** What the plan or the rescue asks for next. */
export function PlanCard({ water }: { water: Water }) {
  const navigation = useNavigation();
  const styles = useStyles();
  const cramped = useIsCramped();
  const next = nextUp(water);
  if (!next) return null;

  const { kind, kicker, title, detail, measure, call } = next;
  return (
    <Tappable onPress={() => navigation.navigate(water.rescue ? "Rescue" : "Plan")}>
      <Panel style={styles.card}>
        <View style={styles.lead}>
          {measure ? (
            <Measure measure={{ ...measure, count: Math.min(1, measure.count) }} height={46} maxWidth={40} />
          ) : (
            <Disc {...DISCS[kind]} />
          )}
        </View>
        <Stack gap="none" grow>
          <Text variant="hint">{kicker}</Text>
          <Text variant="heading">{title}</Text>
          {!!detail && <Text variant="hint">{detail}</Text>}
        </Stack>
        {call && !cramped ? (
          <View style={styles.call}>
            <Text variant="strong" tone="onAccent">
              {call}
            </Text>
          </View>
        ) : (
          <Icon name="chevron-forward" size={18} tone="muted" />
        )}
      </Panel>
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { flexDirection: "row", alignItems: "center", paddingVertical: SPACE.md },
  lead: { width: 40, alignItems: "center" },
  call: {
    minHeight: SIZE.target,
    justifyContent: "center",
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
  },
}));
