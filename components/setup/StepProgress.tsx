import { View } from "react-native";
import { Inline, Text } from "@/components/kit";
import { RADIUS } from "@/constants/layout";
import { themedStyles } from "@/hooks/themedStyles";

/** `step` counts from 1. */
export function StepProgress({ step, steps }: { step: number; steps: number }) {
  const styles = useStyles();
  return (
    <Inline gap="lg" style={styles.progress}>
      <Inline gap="xs" grow>
        {Array.from({ length: steps }, (_, index) => (
          <View key={index} style={[styles.dash, index < step && styles.reached]} />
        ))}
      </Inline>
      <Text variant="hint">{`${step} of ${steps}`}</Text>
    </Inline>
  );
}

const useStyles = themedStyles((colors) => ({
  progress: { paddingHorizontal: 4 },
  dash: { flex: 1, height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.line },
  reached: { backgroundColor: colors.link },
}));
