import { useState } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { css, useReducedMotion } from "react-native-reanimated";
import { MOTION, RADIUS, SIZE } from "@/constants/layout";
import type { Status } from "@/engine";
import { BobPicture } from "./BobPicture";
import { PAINT } from "./paints";

interface BobProps {
  mood?: Status;
  size: number;
  /** A blue ring, for where he only guides. The other ring colors always mean a status. */
  guide?: boolean;
  /** Rings of light around him, for a hero. */
  halo?: boolean;
  still?: boolean;
}

/** The mascot. He is decoration: the status is always in words beside him. */
export function Bob({ mood = "good", size, guide, halo, still }: BobProps) {
  const moves = !useReducedMotion() && !still;
  const [shown, setShown] = useState<{ mood: Status; before?: Status }>({ mood });
  if (shown.mood !== mood) setShown({ mood, before: shown.mood });
  const before = moves ? shown.before : undefined;

  return (
    <View aria-hidden style={{ width: size, height: size, pointerEvents: "none" }}>
      {halo && <View style={[StyleSheet.absoluteFill, styles.haloRing]} />}
      {halo && <View style={[StyleSheet.absoluteFill, styles.haloDisc]} />}
      <Animated.View style={[StyleSheet.absoluteFill, moves && motion.float]}>
        <Animated.View key={mood} style={[StyleSheet.absoluteFill, moves && mood === "act_now" && motion.shake]}>
          <BobPicture mood={mood} guide={guide} />
          {before && (
            <Animated.View style={[StyleSheet.absoluteFill, motion.fadeAway]}>
              <BobPicture mood={before} guide={guide} />
            </Animated.View>
          )}
        </Animated.View>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  haloDisc: { borderRadius: RADIUS.pill, backgroundColor: PAINT.white, opacity: 0.3, transform: [{ scale: 0.86 }] },
  haloRing: {
    borderRadius: RADIUS.pill,
    borderWidth: SIZE.outline,
    borderColor: PAINT.white,
    opacity: 0.5,
    transform: [{ scale: 1.06 }],
  },
});

const pose = (lift: number, degrees: number) => ({ transform: [{ translateY: lift }, { rotate: `${degrees}deg` }] });

const motion = css.create({
  float: {
    animationName: css.keyframes({ from: pose(3, -2), to: pose(-3, 2) }),
    animationDuration: MOTION.float / 2,
    animationDirection: "alternate",
    animationIterationCount: "infinite",
    animationTimingFunction: "ease-in-out",
  },
  shake: {
    animationName: css.keyframes({
      from: pose(0, 0),
      "25%": pose(0, -6),
      "50%": pose(0, 6),
      "75%": pose(0, -4),
      to: pose(0, 0),
    }),
    animationDuration: 2 * MOTION.change,
  },
  fadeAway: {
    opacity: 0,
    animationName: css.keyframes({ from: { opacity: 1 }, to: { opacity: 0 } }),
    animationDuration: MOTION.change,
  },
});
