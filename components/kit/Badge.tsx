import { StyleSheet, View } from "react-native";
import { TINTS, type Tint } from "@/constants/colors";
import { RADIUS } from "@/constants/layout";
import { useTheme } from "@/contexts/ThemeContext";
import { Icon, type IconName } from "./Icon";
import { Inline } from "./Inline";
import { Text } from "./Text";

interface BadgeProps {
  label: string;
  icon?: IconName;
  tint?: Tint;
  /** Card-colored, to stand out on the page or a wash. On a hero it always is. */
  plain?: boolean;
}

/** A word about a state. It can't be tapped. */
export function Badge({ label, icon, tint = "neutral", plain }: BadgeProps) {
  const { colors, onHero } = useTheme();
  const { text, wash } = TINTS[tint];
  return (
    // The outer view lets the pill keep its own width in a stack, and stay centered in a row.
    <View style={styles.slot}>
      <Inline gap="xs" style={[styles.pill, { backgroundColor: colors[plain || onHero ? "card" : wash] }]}>
        {icon && <Icon name={icon} size={15} tone={text} />}
        <Text variant="tag" tone={text}>
          {label}
        </Text>
      </Inline>
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { alignItems: "flex-start" },
  pill: { minHeight: 28, maxWidth: "100%", paddingHorizontal: 10, borderRadius: RADIUS.pill },
});
