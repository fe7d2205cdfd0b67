import type { PropsWithChildren } from "react";
import { View } from "react-native";
import { SPACE } from "@/constants/layout";
import { themedStyles } from "@/hooks/themedStyles";
import { useBottomClearance } from "@/hooks/useBottomClearance";
import { COLUMN } from "./column";

/** The foot of a screen, where its main button sits within a thumb's reach. */
export function Dock({ children }: PropsWithChildren) {
  const styles = useStyles();
  return <View style={[styles.dock, { paddingBottom: useBottomClearance() }]}>{children}</View>;
}

const useStyles = themedStyles((colors) => ({
  dock: { ...COLUMN, gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingTop: SPACE.md, backgroundColor: colors.page },
}));
