import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { use } from "react";
import { Platform } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SIZE, SPACE } from "@/constants/layout";

/** How far above the screen's edge the tab bar floats. */
export function useTabBarLift() {
  const { bottom } = useSafeAreaInsets();
  // An iPhone's inset is mostly empty, while Android's may be full of buttons.
  return Math.max(SPACE.md, Platform.OS === "ios" ? bottom - 10 : bottom + SPACE.xs);
}

/** The room to leave under content, so that it clears the tab bar or the home bar. */
export function useBottomClearance() {
  const { bottom } = useSafeAreaInsets();
  const lift = useTabBarLift();
  const insideTabs = use(BottomTabBarHeightContext) !== undefined;
  return insideTabs ? lift + SIZE.tabBar + SPACE.md : Math.max(SPACE.lg, bottom + SPACE.xs);
}
