import { useEffect, useId } from "react";
import Animated, { Easing, useAnimatedProps, useSharedValue, withTiming } from "react-native-reanimated";
import Svg, { Circle, ClipPath, Defs, G, Path } from "react-native-svg";
import { MOTION } from "@/constants/layout";
import { useTheme } from "@/contexts/ThemeContext";
import type { Drawing } from "./drawings";

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface VesselProps {
  drawing: Drawing;
  /** How full it is, from 0 to 1. */
  share: number;
  height: number;
}

/** The outline's weight on screen stays between these, whatever the vessel's size. */
const THINNEST = 1.6;
const THICKEST = 5;

export function Vessel({ drawing, share, height }: VesselProps) {
  const { body, base, cap, handle, marks, specks = [], empty, full, swell } = drawing;
  const { colors } = useTheme();
  const clip = useId();
  const scale = height / drawing.height;
  const stroke = Math.min(THICKEST, Math.max(THINNEST, drawing.stroke * scale)) / scale;

  const filledTo = empty + (full - empty) * share;
  const level = useSharedValue(empty);
  useEffect(() => {
    level.set(withTiming(filledTo, { duration: MOTION.fill, easing: Easing.out(Easing.cubic) }));
  }, [level, filledTo]);
  const product = useAnimatedProps(() => ({ d: `M-8 ${level.get()}q15 ${-swell} 30 0t30 0t30 0t30 0V160H-8Z` }));

  return (
    <Svg width={drawing.width * scale} height={height} viewBox={`0 0 ${drawing.width} ${drawing.height}`}>
      <Defs>
        <ClipPath id={clip}>
          <Path d={body} clipRule="evenodd" />
        </ClipPath>
      </Defs>
      {base && <Path d={base} fill={colors.card} stroke={colors.ink} strokeWidth={stroke} strokeLinejoin="round" />}
      <Path d={body} fill={colors.card} fillRule="evenodd" />
      <G clipPath={`url(#${clip})`}>
        <AnimatedPath animatedProps={product} fill={colors.liquid} />
        {specks.map(([x, y, radius]) => (
          <Circle key={x} cx={x} cy={y} r={radius} fill={colors.card} opacity={0.7} />
        ))}
      </G>
      <G fill="none" stroke={colors.ink} strokeLinecap="round" strokeLinejoin="round">
        <Path d={body + (handle ?? "")} strokeWidth={stroke} />
        {marks && <Path d={marks} strokeWidth={0.75 * stroke} />}
      </G>
      {cap && <Path d={cap} fill={colors.ink} />}
    </Svg>
  );
}
