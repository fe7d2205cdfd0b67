import type { ViewStyle } from "react-native";
import type { ColorName } from "@/constants/colors";
import { RADIUS, SIZE } from "@/constants/layout";
import { useTheme } from "@/contexts/ThemeContext";

interface Look {
  tone: ColorName;
  fill?: ColorName;
  border?: ColorName;
}

const LOOKS = {
  /** The way on. */
  accent: { tone: "onAccent", fill: "accent" },
  /** The way on, beside a hero or a dose. */
  ink: { tone: "onInk", fill: "ink" },
  /** A second choice. */
  outline: { tone: "ink", border: "edge" },
  /** A quiet action on the page. */
  card: { tone: "ink", fill: "card", border: "line" },
  /** A quiet action in a card. */
  well: { tone: "ink", fill: "well" },
  link: { tone: "link" },
  danger: { tone: "act", fill: "actWash" },
} satisfies Record<string, Look>;

export type ButtonVariant = keyof typeof LOOKS;

/** The pill and the text tone that buttons, icon buttons and choices share. */
export function useButtonLook(variant: ButtonVariant, disabled = false) {
  const { colors } = useTheme();
  const unavailable: Look = variant === "link" ? { tone: "muted" } : { tone: "muted", fill: "well" };
  const { tone, fill, border }: Look = disabled ? unavailable : LOOKS[variant];
  const pill: ViewStyle = {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
    backgroundColor: fill && colors[fill],
    borderColor: border ? colors[border] : "transparent",
    borderWidth: border === "edge" ? SIZE.outline : 1,
  };
  return { tone, pill };
}
