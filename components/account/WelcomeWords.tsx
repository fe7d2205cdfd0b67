import type { PropsWithChildren } from "react";
import { useWindowDimensions } from "react-native";
import { Stack, Text } from "@/components/kit";
import { SPACE } from "@/constants/layout";

const NARROW_SCREEN = 360;

export function WelcomeWords({ title, children }: PropsWithChildren<{ title: string }>) {
  const { width } = useWindowDimensions();
  return (
    <Stack style={{ padding: SPACE.xs }}>
      <Text variant={width < NARROW_SCREEN ? "title" : "figure"} role="heading">
        {title}
      </Text>
      <Text variant="chat" tone="soft">
        {children}
      </Text>
    </Stack>
  );
}
