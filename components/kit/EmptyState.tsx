import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "@/constants/layout";
import type { Status } from "@/engine";
import { Bob } from "./bob/Bob";
import { Stack } from "./Stack";
import { Text } from "./Text";

interface EmptyStateProps {
  title: string;
  /** What to do next. */
  message: string;
  mood?: Status;
  action?: ReactNode;
}

export function EmptyState({ title, message, mood = "no_test", action }: EmptyStateProps) {
  return (
    <Stack style={styles.state}>
      <Bob mood={mood} size={116} guide />
      <Text variant="heading" center>
        {title}
      </Text>
      <Text center>{message}</Text>
      {action && <View style={styles.action}>{action}</View>}
    </Stack>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: "center", justifyContent: "center", padding: SPACE.xl },
  action: { marginTop: SPACE.sm },
});
