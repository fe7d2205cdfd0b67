import { View } from "react-native";
import { Inline, Text } from "@/components/kit";
import { RADIUS, SPACE } from "@/constants/layout";
import { themedStyles } from "@/hooks/themedStyles";
import { useIsCramped } from "@/hooks/useIsCramped";
import { FREE_COACH_MESSAGES } from "@/records/tiers";

/** The free messages left this month. */
export function Counter({ left }: { left: number }) {
  const styles = useStyles();
  const isRoomy = !useIsCramped();
  return (
    <Inline style={styles.pill}>
      {isRoomy && (
        <Inline style={styles.dots}>
          {Array.from({ length: FREE_COACH_MESSAGES }, (_, at) => (
            <View key={at} style={[styles.dot, at < left && styles.unused]} />
          ))}
        </Inline>
      )}
      <Text variant="tag" tone="soft">{`${left} of ${FREE_COACH_MESSAGES} left${isRoomy ? " this month" : ""}`}</Text>
    </Inline>
  );
}

const useStyles = themedStyles((colors) => ({
  pill: {
    minHeight: 36,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  dots: { gap: 3 },
  dot: { width: 7, height: 7, borderRadius: RADIUS.pill, backgroundColor: colors.line },
  unused: { backgroundColor: colors.link },
}));
