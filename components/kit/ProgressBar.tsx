import { StyleSheet, View } from "react-native";
import { RADIUS } from "@/constants/layout";
import { useTheme } from "@/contexts/ThemeContext";

interface ProgressBarProps {
  /** From 0 to 1. */
  share: number;
  label: string;
}

export function ProgressBar({ share, label }: ProgressBarProps) {
  const { colors, onHero } = useTheme();
  const percent = Math.round(100 * Math.min(1, Math.max(0, share)));
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: onHero ? colors.shadow : colors.line }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: onHero ? colors.ink : colors.link }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: RADIUS.pill },
});
