import type { TextStyle } from "react-native";
import type { FONT_FILES } from "./fonts";

export const FONTS = {
  display: "BricolageGrotesque_700Bold",
  regular: "Geist_400Regular",
  medium: "Geist_500Medium",
  semibold: "Geist_600SemiBold",
  mono: "GeistMono_500Medium",
} as const satisfies Record<string, keyof typeof FONT_FILES>;

/** `tracking` is a share of the size. */
const face = (font: keyof typeof FONTS, fontSize: number, lineHeight: number, tracking = 0) => ({
  fontFamily: FONTS[font],
  fontSize,
  lineHeight,
  letterSpacing: fontSize * tracking,
});

export const TYPE = {
  amount: face("display", 64, 68, -0.03),
  figure: face("display", 40, 44, -0.03),
  title: face("display", 30, 34, -0.025),
  smallTitle: face("display", 26, 30, -0.025),
  heading: face("display", 22, 26, -0.02),
  button: face("semibold", 17, 22),
  label: face("semibold", 16, 21),
  item: face("medium", 16, 21),
  chat: face("regular", 16, 22),
  body: face("regular", 15, 21),
  strong: face("semibold", 15, 21),
  kicker: face("medium", 15, 20),
  hint: face("medium", 13, 18),
  tag: face("semibold", 13, 18),
  caps: { ...face("semibold", 13, 18, 0.05), textTransform: "uppercase" },
  tab: face("medium", 12, 14),
  formula: face("mono", 20, 26),
  exact: face("mono", 15, 20),
  axis: face("mono", 12, 16),
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPE;

/** Bare readings are set loosely, so that 1.0 never reads as 10. A share of the size. */
export const READING_TRACKING = 0.03;

/** The gap that parts a whole number from its fraction. A share of the size. */
export const FRACTION_GAP = 0.09;
