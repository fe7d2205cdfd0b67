import { StyleSheet } from "react-native";
import { Bob, Inline, Panel, Text } from "@/components/kit";
import { useBobSize } from "@/components/pools/useBobSize";
import { RADIUS, SPACE } from "@/constants/layout";

export function BobSays({ question, aside }: { question: string; aside: string }) {
  return (
    <Inline style={styles.scene}>
      <Bob guide size={useBobSize()} />
      <Panel style={styles.bubble}>
        <Text variant="heading" role="heading" aria-level={1}>
          {question}
        </Text>
        <Text>{aside}</Text>
      </Panel>
    </Inline>
  );
}

const styles = StyleSheet.create({
  scene: { alignItems: "flex-end", gap: 6, marginBottom: SPACE.xs },
  bubble: { flex: 1, gap: SPACE.xs, paddingVertical: SPACE.md, borderRadius: RADIUS.bubble, borderBottomLeftRadius: 6 },
});
