import { STATUS_FILLS, THEMES } from "@/constants/colors";

/** Bob looks the same in both modes. */
export const PAINT = {
  feather: "#FFD84A",
  featherShade: "#F7B92B",
  featherShine: "#FFF0A6",
  brow: "#D9920F",
  cheek: "#FF9A76",
  bill: "#FF8A2B",
  billShade: "#EB6A14",
  billShine: "#FFC48C",
  mouth: "#7A2410",
  tongue: "#FF8F8A",
  dark: "#0A2230",
  white: "#FFFFFF",
  stripe: "#FFFBF0",
  water: "#7FD8EE",
  mark: "#5B8496",
};

export const RINGS = {
  no_test: { outside: STATUS_FILLS.no_test, inside: "#7C909C" },
  good: { outside: STATUS_FILLS.good, inside: "#12934F" },
  attention: { outside: STATUS_FILLS.attention, inside: "#CE7200" },
  act_now: { outside: STATUS_FILLS.act_now, inside: "#C42C26" },
  guide: { outside: THEMES.light.colors.liquid, inside: "#0862A8" },
};
