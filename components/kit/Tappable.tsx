import { useState, type ReactNode } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import Animated, { useReducedMotion } from "react-native-reanimated";
import { MOTION, SIZE } from "@/constants/layout";

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface TappableProps extends Omit<PressableProps, "style" | "children" | "onPressIn" | "onPressOut"> {
  /** What a screen reader says, where the text inside is not enough. */
  label?: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: large enough for a thumb, and it dips when pressed. */
export function Tappable({ label, role = "button", style, ...rest }: TappableProps) {
  const [pressed, setPressed] = useState(false);
  const reducedMotion = useReducedMotion();
  return (
    <AnimatedPressable
      role={role}
      aria-label={label}
      onPressIn={() => setPressed(true)}
      onPressOut={() => setPressed(false)}
      style={[
        {
          minHeight: SIZE.target,
          minWidth: SIZE.target,
          transform: [{ scale: pressed ? 0.97 : 1 }],
          transitionProperty: "transform",
          transitionDuration: reducedMotion ? 0 : MOTION.press,
        },
        style,
      ]}
      {...rest}
    />
  );
}
