import { DefaultTheme, NavigationContainer, type LinkingOptions } from "@react-navigation/native";
import { createURL } from "expo-linking";
import { StatusBar } from "expo-status-bar";
import { useMemo } from "react";
import { useTheme } from "@/contexts/ThemeContext";
import { useFailureToasts } from "@/hooks/useFailureToasts";
import { Gate } from "./Gate";
import type { StackRoutes } from "./routes";

const LINKING: LinkingOptions<StackRoutes> = {
  // The second is the address of whatever is running the app: a browser, say.
  prefixes: ["halfjug://", createURL("/", { scheme: "halfjug" })],
  config: { screens: { Welcome: "sign-in" } },
};

export function Navigation() {
  const { colors, mode } = useTheme();
  const dark = mode === "dark";
  const theme = useMemo(
    () => ({ ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, background: colors.page } }),
    [dark, colors],
  );
  useFailureToasts();

  return (
    <NavigationContainer linking={LINKING} theme={theme} documentTitle={{ enabled: false }}>
      <StatusBar style={dark ? "light" : "dark"} />
      <Gate />
    </NavigationContainer>
  );
}
