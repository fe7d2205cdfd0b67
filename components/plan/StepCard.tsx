import type { PropsWithChildren } from "react";
import { StyleSheet } from "react-native";
import { Panel, Stack } from "@/components/kit";
import { RADIUS } from "@/constants/layout";
import type { Step } from "@/engine";
import { DoseHero } from "./DoseHero";
import { HowTo } from "./HowTo";

/** An open step. Its children are its buttons. */
export function StepCard({ step, kicker, children }: PropsWithChildren<{ step: Step; kicker: string }>) {
  return (
    <Panel role="group" aria-label={kicker} style={styles.card}>
      <DoseHero step={step} kicker={kicker} />
      <Stack gap="md" style={styles.body}>
        <HowTo step={step} />
        {children}
      </Stack>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 5, borderRadius: RADIUS.stepCard },
  body: { padding: 10, paddingTop: 14 },
});
