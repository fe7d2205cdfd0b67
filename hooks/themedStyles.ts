import { StyleSheet } from "react-native";
import { THEMES, type Colors } from "@/constants/colors";
import { useTheme } from "@/contexts/ThemeContext";

/** Builds a component's styles once for each theme, and returns the hook that picks the current set. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(describe: (colors: Colors) => Styles) {
  const sheetFor = (name: keyof typeof THEMES): Styles => StyleSheet.create(describe(THEMES[name].colors));
  const sheets = { light: sheetFor("light"), dark: sheetFor("dark"), hero: sheetFor("hero") };

  return function useThemedStyles() {
    const { mode, onHero } = useTheme();
    return sheets[onHero ? "hero" : mode];
  };
}
