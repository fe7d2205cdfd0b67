import type { Status } from "@/engine";

const IN_BOTH_MODES = {
  /** Heroes, the main button and the active tab. Never text. */
  accent: "#4FDCF2",
  /** What fills a jug or the wait ring. Never text. */
  liquid: "#0A7FD6",
  onAccent: "#06202C",
  onAccentSoft: "#0D4555",
  scrim: "rgba(3, 14, 20, 0.55)",
  shadow: "rgba(3, 14, 20, 0.14)",
};

const light = {
  ...IN_BOTH_MODES,
  page: "#EFF6F8",
  card: "#FFFFFF",
  /** A control that sits in a card. */
  well: "#E6F0F3",
  /** Hairlines. */
  line: "#D6E4E9",
  /** The outline of a field or button. */
  edge: "#6B8895",
  ink: "#06202C",
  onInk: "#FFFFFF",
  soft: "#31505E",
  muted: "#4C6773",
  link: "#00647D",
  wash: "#D8F5FB",
  good: "#09683A",
  goodWash: "#DCF5E6",
  attention: "#824C00",
  attentionWash: "#FFEFCE",
  act: "#B0211A",
  actWash: "#FFE6E2",
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  ...IN_BOTH_MODES,
  page: "#061218",
  card: "#0F1F28",
  well: "#192E39",
  line: "#233A46",
  edge: "#66838F",
  ink: "#EFF8FA",
  onInk: "#06202C",
  soft: "#BFD2D9",
  muted: "#93ACB6",
  link: "#6FE3F5",
  wash: "#0E3540",
  good: "#5FE09B",
  goodWash: "#11352B",
  attention: "#FFC25C",
  attentionWash: "#372C15",
  act: "#FF9489",
  actWash: "#3E2022",
};

export interface Theme {
  mode: "light" | "dark";
  colors: Colors;
  /** How strongly the accent glows in a page's corner. */
  glowOpacity: number;
  onHero: boolean;
}

export const THEMES = {
  light: { mode: "light", colors: light, glowOpacity: 0.34, onHero: false },
  dark: { mode: "dark", colors: dark, glowOpacity: 0.18, onHero: false },
  // A hero is bright in both modes, and its quieter text needs a deeper shade than a card's.
  hero: {
    mode: "light",
    colors: { ...light, soft: light.onAccentSoft, muted: light.onAccentSoft },
    glowOpacity: 0,
    onHero: true,
  },
} satisfies Record<string, Theme>;

/** A text color and the wash that it is read on. */
export const TINTS = {
  neutral: { text: "soft", wash: "well" },
  link: { text: "link", wash: "wash" },
  good: { text: "good", wash: "goodWash" },
  attention: { text: "attention", wash: "attentionWash" },
  act: { text: "act", wash: "actWash" },
} as const satisfies Record<string, { text: ColorName; wash: ColorName }>;

export type Tint = keyof typeof TINTS;

export const STATUS_TINTS = {
  no_test: "neutral",
  good: "good",
  attention: "attention",
  act_now: "act",
} as const satisfies Record<Status, Tint>;

/** Bob's ring and the dots on a range bar. Never text, and never the only sign of a status. */
export const STATUS_FILLS: Record<Status, string> = {
  no_test: "#9FB0BA",
  good: "#1FB866",
  attention: "#F59300",
  act_now: "#F0453A",
};
