import { ActivityIndicator } from "react-native";
import { SPACE } from "@/constants/layout";
import { useTheme } from "@/contexts/ThemeContext";

export function Loading({ label = "Loading" }: { label?: string }) {
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      aria-label={label}
      size="large"
      color={colors.link}
      style={{ flexGrow: 1, padding: SPACE.xxl }}
    />
  );
}
