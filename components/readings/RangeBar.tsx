import { scaleLinear } from "d3-scale";
import { View } from "react-native";
import { STATUS_FILLS } from "@/constants/colors";
import { RADIUS } from "@/constants/layout";
import { themedStyles } from "@/hooks/themedStyles";
import type { FieldFacts } from "@/services/waterTests/readingFields";

/** Where the healthy range and the ends of the dot's travel lie along the bar, in percent. */
const BAND = [32, 68] as const;
const ENDS = [5, 95] as const;
const DOT = 14;

/** Decoration: the line under it says the same in words. */
export function RangeBar({ range, verdict }: Pick<FieldFacts, "range" | "verdict">) {
  const styles = useStyles();
  const along = range && verdict && scaleLinear([range.min, range.max], BAND)(verdict.value);
  const left = Math.min(ENDS[1], Math.max(ENDS[0], along ?? 0));
  return (
    <View aria-hidden style={styles.track}>
      {range && <View style={styles.band} />}
      {verdict && <View style={[styles.dot, { left: `${left}%`, backgroundColor: STATUS_FILLS[verdict.severity] }]} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    height: 6,
    marginVertical: 4,
    justifyContent: "center",
    borderRadius: RADIUS.pill,
    backgroundColor: colors.line,
  },
  band: {
    height: 6,
    marginLeft: `${BAND[0]}%`,
    width: `${BAND[1] - BAND[0]}%`,
    borderRadius: RADIUS.pill,
    backgroundColor: STATUS_FILLS.good,
  },
  dot: {
    position: "absolute",
    width: DOT,
    height: DOT,
    marginLeft: -DOT / 2,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.card,
  },
}));
