import type { PropsWithChildren } from "react";
import { StyleSheet } from "react-native";
import { Stack } from "./Stack";
import { Text } from "./Text";

export interface FieldFrameProps {
  label: string;
  /** The label is still spoken. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  /** Fills the rest of a row. */
  grow?: boolean;
}

interface Props extends PropsWithChildren<FieldFrameProps> {
  /** For a control that takes no focus, and so is not scrolled into view when it is refused. */
  errorAbove?: boolean;
}

/** A control with its label above, and its error or hint below. */
export function FieldFrame({ label, hideLabel, hint, error, errorAbove, grow, children }: Props) {
  const refusal = !!error && (
    <Text variant="tag" tone="act" role="alert">
      {error}
    </Text>
  );
  return (
    <Stack grow={grow} style={[styles.frame, grow && styles.inRow]}>
      {!hideLabel && (
        <Text variant="hint" tone="soft">
          {label}
        </Text>
      )}
      {errorAbove && refusal}
      {children}
      {!errorAbove && refusal}
      {!error && !!hint && <Text variant="hint">{hint}</Text>}
    </Stack>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 6 },
  // An error under one field must not push its neighbor down.
  inRow: { alignSelf: "flex-start" },
});
