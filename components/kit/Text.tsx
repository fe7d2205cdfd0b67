import { Children } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import type { ColorName } from "@/constants/colors";
import { FRACTION_GAP, READING_TRACKING, TYPE, type TextVariant } from "@/constants/typography";
import { useTheme } from "@/contexts/ThemeContext";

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

const DIGIT_BEFORE_FRACTION = /(\d)(?=[¼½¾⅓⅔⅛⅜⅝⅞])/;

/** Spaces "2½" out without adding a character, so that it is still read and copied as one number. */
const withFractionGaps = (text: string, fontSize: number) =>
  text.split(DIGIT_BEFORE_FRACTION).map((part, index) =>
    index % 2 === 0 ? (
      part
    ) : (
      <NativeText key={index} style={{ letterSpacing: fontSize * FRACTION_GAP }}>
        {part}
      </NativeText>
    ),
  );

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
      {Children.map(children, (child) => (typeof child === "string" ? withFractionGaps(child, fontSize) : child))}
    </NativeText>
  );
}
