import { memo } from "react";
import Svg, { Ellipse } from "react-native-svg";
import { useTheme } from "@/contexts/ThemeContext";
import type { Status } from "@/engine";
import { MOODS } from "./moods";
import { PAINT, RINGS } from "./paints";
import { SwimRing } from "./parts";

/** One mood of Bob, at rest, filling its parent. */
export const BobPicture = memo(function BobPicture({ mood, guide }: { mood: Status; guide?: boolean }) {
  const { onHero, mode } = useTheme();
  const Mood = MOODS[mood];
  const waterOpacity = mode === "dark" ? 0.2 : 0.45;
  return (
    <Svg width="100%" height="100%" viewBox="0 0 200 200">
      <Ellipse cx={100} cy={171} rx={97} ry={22} fill={onHero ? PAINT.white : PAINT.water} opacity={waterOpacity} />
      <SwimRing {...RINGS[guide ? "guide" : mood]} />
      <Mood mark={onHero ? PAINT.dark : PAINT.mark} sparkle={onHero ? PAINT.white : PAINT.mark} />
    </Svg>
  );
});
