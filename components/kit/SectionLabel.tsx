import type { PropsWithChildren } from "react";
import { StyleSheet } from "react-native";
import { SPACE } from "@/constants/layout";
import { Text } from "./Text";

export function SectionLabel({ children }: PropsWithChildren) {
  return (
    <Text variant="caps" role="heading" aria-level={2} style={styles.label}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  // Sits nearer to the card that it names than to the one above.
  label: { marginTop: SPACE.xs, marginBottom: -SPACE.xs, paddingHorizontal: SPACE.xs },
});
