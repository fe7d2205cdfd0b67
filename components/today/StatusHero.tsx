import { StyleSheet, useWindowDimensions } from "react-native";
import { Bob, Hero, Inline, Stack, StatusBadge, Text } from "@/components/kit";
import { SPACE } from "@/constants/layout";
import { useIsCramped } from "@/hooks/useIsCramped";
import type { Water } from "@/services/water/current";
import { ReadingStrip } from "./ReadingStrip";

/** The verdict on two lines, with the margins around the hero. */
const ROOM_FOR_WORDS = 222;

/** Bob's status, the verdict on swimming, and the readings behind it. */
export function StatusHero({ water }: { water: Water }) {
  const { status, verdict, reason } = water.assessment;
  const { width } = useWindowDimensions();
  const cramped = useIsCramped();
  return (
    <Hero ripples="none" role="group" aria-label="Water status" style={styles.hero}>
      <Inline gap="none">
        <Stack grow style={styles.words}>
          <StatusBadge status={status} />
          <Text variant={cramped ? "heading" : "title"}>{verdict}</Text>
          <Text variant="kicker">{reason}</Text>
        </Stack>
        <Bob mood={status} size={cramped ? 116 : Math.min(168, width - ROOM_FOR_WORDS)} halo />
      </Inline>
      <ReadingStrip water={water} />
    </Hero>
  );
}

const styles = StyleSheet.create({
  hero: { gap: SPACE.xs, padding: 6 },
  words: { gap: 6, paddingLeft: SPACE.md, paddingVertical: SPACE.md },
});
