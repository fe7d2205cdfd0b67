import { Children } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import type { ColorName } from "@/constants/colors";
import { READING_TRACKING, TYPE, type TextVariant } from "@/constants/typography";
import { useTheme } from "@/contexts/ThemeContext";
import { typeset } from "./typeset";

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: ColorName;
  center?: boolean;
  /** A bare test reading. */
  reading?: boolean;
}

const QUIET_TONES: Partial<Record<TextVariant, ColorName>> = {
  body: "soft",
  kicker: "muted",
  hint: "muted",
  caps: "muted",
  axis: "muted",
};

/** No text grows past this size with the phone's text setting, unless it starts out larger. */
const LARGEST_SCALED_SIZE = 44;

export function Text({ variant = "body", tone, center, reading, style, children, ...rest }: TextProps) {
  const { colors } = useTheme();
  const { fontSize } = TYPE[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={Math.max(1, Math.min(2, LARGEST_SCALED_SIZE / fontSize))}
      style={[
        TYPE[variant],
        { color: colors[tone ?? QUIET_TONES[variant] ?? "ink"], flexShrink: 1 },
        center && { textAlign: "center" },
        reading && { letterSpacing: fontSize * READING_TRACKING },
        style,
      ]}
      {...rest}
    >
      {Children.map(children, (child) => (typeof child === "string" ? typeset(child, fontSize) : child))}
    </NativeText>
  );
}
