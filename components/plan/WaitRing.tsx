import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { Bob, Text } from "@/components/kit";
import { useTheme } from "@/contexts/ThemeContext";
import { MINUTE_MS, formatWait, type RunningWait } from "@/engine";
import { useNow } from "@/hooks/useNow";
import { formatCountdown } from "@/services/plan/wording";

const RING = 212;
const STROKE = 14;
const CIRCLE = { cx: RING / 2, cy: RING / 2, r: (RING - STROKE) / 2, fill: "none", strokeWidth: STROKE };
const CIRCUMFERENCE = 2 * Math.PI * CIRCLE.r;

/** A countdown that drains by the clock, so it is right however long the app was closed. */
export function WaitRing({ wait: { until, totalMin } }: { wait: RunningWait }) {
  const { colors } = useTheme();
  const leftMs = Math.max(0, Date.parse(until) - useNow(1000).getTime());
  const share = Math.min(1, leftMs / (totalMin * MINUTE_MS));
  return (
    <View role="timer" style={styles.ring}>
      <View aria-hidden style={styles.drawing}>
        <Svg width={RING} height={RING}>
          <Circle {...CIRCLE} stroke={colors.wash} />
          <Circle
            {...CIRCLE}
            stroke={colors.liquid}
            strokeLinecap="round"
            strokeDasharray={[share * CIRCUMFERENCE, CIRCUMFERENCE]}
          />
        </Svg>
      </View>
      <Bob mood="no_test" size={84} guide />
      <Text variant="figure" style={styles.digits}>
        {formatCountdown(leftMs)}
      </Text>
      <Text variant="hint" maxFontSizeMultiplier={1.2}>
        left of {formatWait(totalMin)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: RING, height: RING, alignItems: "center", justifyContent: "center", paddingBottom: STROKE },
  drawing: { position: "absolute", top: 0, left: 0, transform: [{ rotate: "-90deg" }] },
  digits: { fontVariant: ["tabular-nums"], letterSpacing: 0 },
});
