import Ionicons from "@expo/vector-icons/Ionicons";
import type { ColorName } from "@/constants/colors";
import { useTheme } from "@/contexts/ThemeContext";

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: ColorName;
}

/** Decoration only: the words beside it, or its button's label, carry the meaning. */
export function Icon({ name, size = 20, tone = "ink" }: IconProps) {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colors[tone]} aria-hidden />;
}
