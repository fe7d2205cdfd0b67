import { useFonts } from "expo-font";
import type { PropsWithChildren } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { FeedbackProvider } from "@/components/kit";
import { FONT_FILES } from "@/constants/fonts";
import { ThemeProvider } from "@/contexts/ThemeContext";
import { useAppearance } from "@/hooks/useAppearance";

/** Everything that the kit needs above it. The splash screen covers the wait for fonts and the theme. */
export function Presentation({ children }: PropsWithChildren) {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const [appearance] = useAppearance();
  if (!appearance || !(fontsLoaded || fontError)) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ThemeProvider appearance={appearance}>
            <FeedbackProvider>{children}</FeedbackProvider>
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
