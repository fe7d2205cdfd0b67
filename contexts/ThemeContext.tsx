import { createContext, use, type PropsWithChildren } from "react";
import { useColorScheme } from "react-native";
import { THEMES, type Theme } from "@/constants/colors";

export type Appearance = "system" | "light" | "dark";

const ModeContext = createContext<Theme["mode"]>("light");

/** True on an accent ground, where everything takes the light values in both modes. */
export const OnHero = createContext(false);

/** True inside a card or sheet, where a resting control is a well instead of a card of its own. */
export const OnCard = createContext(false);

export function ThemeProvider({ appearance, children }: PropsWithChildren<{ appearance: Appearance }>) {
  const phoneMode = useColorScheme() === "dark" ? "dark" : "light";
  return <ModeContext value={appearance === "system" ? phoneMode : appearance}>{children}</ModeContext>;
}

export function useTheme(): Theme {
  const mode = use(ModeContext);
  return THEMES[use(OnHero) ? "hero" : mode];
}
