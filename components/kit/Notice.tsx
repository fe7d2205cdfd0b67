import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { TINTS, type Tint } from "@/constants/colors";
import { RADIUS, SPACE } from "@/constants/layout";
import { useTheme } from "@/contexts/ThemeContext";
import { Disc } from "./Disc";
import type { IconName } from "./Icon";
import { Row, type RowProps } from "./Row";

interface NoticeProps extends Pick<RowProps, "tint" | "icon" | "title" | "detail" | "onPress"> {
  action?: ReactNode;
}

const USUAL_ICONS: Record<Tint, IconName> = {
  neutral: "information-circle",
  link: "information-circle",
  good: "checkmark-circle",
  attention: "alert-circle",
  act: "warning",
};

/** A row on a status wash. A screen reader announces a red one as it appears. */
export function Notice({ tint = "link", icon = USUAL_ICONS[tint], action, ...row }: NoticeProps) {
  const { colors } = useTheme();
  const { text, wash } = TINTS[tint];
  return (
    <View role={tint === "act" ? "alert" : undefined} style={[styles.notice, { backgroundColor: colors[wash] }]}>
      <Row lead={<Disc icon={icon} tint={tint} plain />} tone={text} trailing={action} {...row} />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACE.lg, borderRadius: RADIUS.card },
});
