import { use, useRef, type PropsWithChildren } from "react";
import type { LayoutChangeEvent } from "react-native";
import Animated, { css, useReducedMotion } from "react-native-reanimated";
import { ScrollBackTo } from "@/components/kit";
import { MOTION, SIZE, SPACE } from "@/constants/layout";

/** Keeps the step before in view, with its Undo. */
const ROOM_ABOVE = SIZE.row + SPACE.xxl;

/** Rises into the place of the step that was just done, and is read from its top. A new `key` plays it again. */
export function Arriving({ children }: PropsWithChildren) {
  const scrollBackTo = use(ScrollBackTo);
  const arrived = useRef(false);

  function showTop({ nativeEvent }: LayoutChangeEvent) {
    if (!arrived.current) scrollBackTo?.(Math.max(0, nativeEvent.layout.y - ROOM_ABOVE));
    arrived.current = true;
  }

  return (
    <Animated.View onLayout={showTop} style={!useReducedMotion() && motion.rise}>
      {children}
    </Animated.View>
  );
}

const motion = css.create({
  rise: {
    animationName: css.keyframes({ from: { opacity: 0, transform: [{ translateY: SPACE.xxl }] } }),
    animationDuration: MOTION.change,
    animationTimingFunction: "ease-out",
  },
});
