import { useState } from "react";
import { StyleSheet } from "react-native";
import { Button, Inline, Panel, Sheet, Stack, Text, useConfirm } from "@/components/kit";
import { SPACE } from "@/constants/layout";
import type { RunningWait } from "@/engine";
import { formatClock } from "@/services/dates";
import { WaitRing } from "./WaitRing";

interface WaitCardProps {
  wait: RunningWait;
  /** Left out when no step follows the wait. */
  onGoOnEarly?: () => void;
}

export function WaitCard({ wait, onGoOnEarly }: WaitCardProps) {
  const confirm = useConfirm();
  const [explaining, setExplaining] = useState(false);
  const close = () => setExplaining(false);

  async function askToGoOn() {
    const question = { title: "Go on before the wait ends?", message: wait.reason, danger: true };
    if (await confirm({ ...question, confirmLabel: "Go on anyway", cancelLabel: "Keep waiting" })) onGoOnEarly?.();
  }

  return (
    <Panel style={styles.card}>
      <WaitRing wait={wait} />
      <Stack gap="xs" style={styles.words}>
        <Text variant="heading" role="heading" center>
          {wait.title}
        </Text>
        <Text center>Keep the pump on and stay out of the water. The wait ends at {formatClock(wait.until)}.</Text>
        <Inline gap="xl">
          <Button label="Why wait?" variant="link" onPress={() => setExplaining(true)} />
          {onGoOnEarly && <Button label="Go on early" variant="link" onPress={askToGoOn} />}
        </Inline>
      </Stack>
      <Sheet
        visible={explaining}
        onClose={close}
        title="Why wait?"
        lead={wait.reason}
        footer={<Button label="Got it" variant="ink" onPress={close} />}
      >
        <Text>If your product’s label asks for a longer wait, follow the label.</Text>
      </Sheet>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", gap: SPACE.lg, paddingTop: SPACE.xl, paddingBottom: SPACE.sm },
  words: { alignSelf: "stretch", alignItems: "center" },
});
