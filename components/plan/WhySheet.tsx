import { Fragment, useState } from "react";
import { StyleSheet } from "react-native";
import { Button, Divider, Hero, Inline, Measure, Sheet, Stack, Text } from "@/components/kit";
import { RADIUS, SPACE } from "@/constants/layout";
import type { Step } from "@/engine";
import { useIsCramped } from "@/hooks/useIsCramped";
import { Formula } from "./Formula";

interface WhySheetProps {
  /** Null closes the sheet. */
  step: Step | null;
  onClose: () => void;
}

/** The sum behind a step, with the owner's own numbers in it. */
export function WhySheet({ step, onClose }: WhySheetProps) {
  // The words stay while the sheet fades.
  const [shown, setShown] = useState(step);
  if (step && step !== shown) setShown(step);
  if (!shown) return null;

  const { title, lead, inputs, formula, notes } = shown.why;
  const gotIt = <Button label="Got it" variant="ink" onPress={onClose} />;
  return (
    <Sheet visible={!!step} onClose={onClose} title={title} lead={lead} footer={gotIt}>
      {inputs.length > 0 && (
        <Stack>
          {inputs.map(({ label, detail, value }, index) => (
            <Fragment key={label}>
              {index > 0 && <Divider />}
              <Inline>
                <Stack gap="none" grow>
                  <Text variant="item">{label}</Text>
                  <Text variant="hint">{detail}</Text>
                </Stack>
                <Text variant="exact">{value}</Text>
              </Inline>
            </Fragment>
          ))}
        </Stack>
      )}
      {formula && <Formula above={formula.above} below={formula.below} />}
      {formula && <Result step={shown} exact={formula.result} />}
      {notes.map((note) => (
        <Text key={note} variant={formula ? "hint" : "body"}>
          {note}
        </Text>
      ))}
    </Sheet>
  );
}

function Result({ step: { amountText, dose }, exact }: { step: Step; exact: string }) {
  const isShort = !useIsCramped() && amountText.length <= "½ jug".length;
  return (
    <Hero ripples="none" style={styles.result}>
      <Stack gap="none" grow>
        <Text variant="formula">= {exact}</Text>
        {dose && <Text variant={isShort ? "figure" : "title"}>{`about ${amountText}`}</Text>}
      </Stack>
      {dose && <Measure measure={dose.measure} height={72} maxWidth={80} />}
    </Hero>
  );
}

const styles = StyleSheet.create({
  result: { flexDirection: "row", alignItems: "center", paddingVertical: SPACE.lg, borderRadius: RADIUS.card },
});
