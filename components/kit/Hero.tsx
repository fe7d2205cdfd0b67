import { StyleSheet, View, type ViewProps } from "react-native";
import { THEMES } from "@/constants/colors";
import { RADIUS, SIZE, SPACE } from "@/constants/layout";
import { OnHero } from "@/contexts/ThemeContext";
import { Glow } from "./Glow";

interface HeroProps extends ViewProps {
  /** Where the rings spread from: the bottom right corner or the top right one. */
  ripples?: "corner" | "top" | "none";
}

const { colors } = THEMES.hero;

const RINGS = [
  { radius: 64, opacity: 0.55 },
  { radius: 100, opacity: 0.35 },
];

/** The one bright card of a screen. */
export function Hero({ ripples = "corner", style, children, ...rest }: HeroProps) {
  const edge = ripples === "top" ? "top" : "bottom";
  return (
    <View style={[styles.hero, style]} {...rest}>
      <Glow color={colors.card} opacity={0.42} />
      {ripples !== "none" &&
        RINGS.map(({ radius, opacity }) => (
          <View
            key={radius}
            style={[styles.ring, { width: 2 * radius, height: 2 * radius, right: -radius, [edge]: -radius, opacity }]}
          />
        ))}
      <OnHero value>{children}</OnHero>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { gap: SPACE.sm, padding: 18, borderRadius: RADIUS.hero, overflow: "hidden", backgroundColor: colors.accent },
  ring: {
    position: "absolute",
    borderRadius: RADIUS.pill,
    borderWidth: SIZE.outline,
    borderColor: colors.card,
    pointerEvents: "none",
  },
});
