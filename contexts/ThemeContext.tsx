import { createContext, use, type PropsWithChildren } from "react";
import { useColorScheme } from "react-native";
import { THEMES, type Theme } from "@/constants/colors";

export type Appearance = "system" | "light" | "dark";

const ThemeContext = createContext<Theme>(THEMES.light);

export function ThemeProvider({ appearance, children }: PropsWithChildren<{ appearance: Appearance }>) {
  const phoneMode = useColorScheme() === "dark" ? "dark" : "light";
  return <ThemeContext value={THEMES[appearance === "system" ? phoneMode : appearance]}>{children}</ThemeContext>;
}

/** Gives whatever sits on an accent ground the light values, in both modes. */
export function HeroTheme({ children }: PropsWithChildren) {
  return <ThemeContext value={THEMES.hero}>{children}</ThemeContext>;
}

export const useTheme = () => use(ThemeContext);
