import type { ViewStyle } from "react-native";

/** A heavier border for what is chosen, focused or refused. It is an outline, so the content doesn't move. */
export const ring = (color: string) =>
  ({
    borderColor: color,
    outlineColor: color,
    outlineStyle: "solid",
    outlineWidth: 2,
    outlineOffset: -2,
  }) satisfies ViewStyle;
