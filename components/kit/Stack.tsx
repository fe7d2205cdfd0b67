import { View, type ViewProps } from "react-native";
import { SPACE } from "@/constants/layout";

export interface StackProps extends ViewProps {
  gap?: keyof typeof SPACE | "none";
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

/** Children one under another. */
export function Stack({ gap = "sm", grow, style, ...rest }: StackProps) {
  return <View style={[gap !== "none" && { gap: SPACE[gap] }, grow && { flex: 1 }, style]} {...rest} />;
}
