import { StyleSheet } from "react-native";
import { Icon, Inline, Stack, Text, type IconName } from "@/components/kit";
import type { HowToLine, Step } from "@/engine";

const ICONS: Record<HowToLine["topic"], IconName> = {
  protect: "glasses-outline",
  pump: "sync-outline",
  pour: "water-outline",
  measure: "beaker-outline",
  time: "time-outline",
  test: "flask-outline",
  info: "information-circle-outline",
};

/** One action a line, with the safety line last. */
export function HowTo({ step: { howTo, safety } }: { step: Pick<Step, "howTo" | "safety"> }) {
  if (howTo.length === 0 && !safety) return null;
  return (
    <Stack>
      {howTo.map(({ topic, text }) => (
        <Inline key={text} style={styles.line}>
          <Icon name={ICONS[topic]} tone="link" />
          <Text tone="ink">{text}</Text>
        </Inline>
      ))}
      {!!safety && (
        <Inline style={styles.line}>
          <Icon name="warning-outline" tone="act" />
          <Text variant="strong" tone="act">
            {safety}
          </Text>
        </Inline>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ line: { alignItems: "flex-start", gap: 10 } });
