import { View } from "react-native";
import { useTheme } from "@/contexts/ThemeContext";

/** A hairline across a stack, or down a row. */
export function Divider() {
  const { colors } = useTheme();
  return <View style={{ minWidth: 1, minHeight: 1, alignSelf: "stretch", backgroundColor: colors.line }} />;
}
