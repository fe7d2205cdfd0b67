import type { PropsWithChildren } from "react";
import Animated, { css, useReducedMotion } from "react-native-reanimated";
import { MOTION, SPACE } from "@/constants/layout";

/** Rises into the place of the step that was just done. A new `key` plays it again. */
export function Arriving({ children }: PropsWithChildren) {
  return <Animated.View style={!useReducedMotion() && motion.rise}>{children}</Animated.View>;
}

const motion = css.create({
  rise: {
    animationName: css.keyframes({ from: { opacity: 0, transform: [{ translateY: SPACE.xxl }] } }),
    animationDuration: MOTION.change,
    animationTimingFunction: "ease-out",
  },
});
