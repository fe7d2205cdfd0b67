import type { PropsWithChildren } from "react";
import { View } from "react-native";
import { Bob, Inline, Stack, Text } from "@/components/kit";
import { RADIUS, SPACE } from "@/constants/layout";
import { themedStyles } from "@/hooks/themedStyles";
import { useIsCramped } from "@/hooks/useIsCramped";

const TAIL_RADIUS = 8;

export function OwnerBubble({ text }: { text: string }) {
  const styles = useStyles();
  return (
    <View style={[styles.bubble, styles.owner]}>
      <Text variant="chat" tone="page" selectable>
        {text}
      </Text>
    </View>
  );
}

export function BobBubble({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <Inline style={styles.row}>
      {!useIsCramped() && <Bob mood="good" size={44} guide still />}
      <Stack style={[styles.bubble, styles.bob]}>{children}</Stack>
    </Inline>
  );
}

const useStyles = themedStyles((colors) => ({
  bubble: { paddingVertical: SPACE.md, paddingHorizontal: SPACE.lg, borderRadius: RADIUS.bubble },
  owner: { alignSelf: "flex-end", maxWidth: "85%", borderBottomRightRadius: TAIL_RADIUS, backgroundColor: colors.ink },
  row: { alignItems: "flex-end" },
  bob: {
    flexShrink: 1,
    borderBottomLeftRadius: TAIL_RADIUS,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
}));
