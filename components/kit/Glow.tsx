import { useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, RadialGradient, Rect, Stop } from "react-native-svg";

const REACH = 230;

/** Light that spills in from the top right corner of its parent. */
export function Glow({ color, opacity }: { color: string; opacity: number }) {
  const id = useId();
  return (
    <View style={styles.corner} aria-hidden>
      <Svg width={REACH} height={REACH}>
        <Defs>
          <RadialGradient id={id} cx={REACH} cy={0} fx={REACH} fy={0} r={REACH} gradientUnits="userSpaceOnUse">
            <Stop offset={0} stopColor={color} stopOpacity={opacity} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={REACH} height={REACH} fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  corner: { position: "absolute", top: 0, right: 0, pointerEvents: "none" },
});
