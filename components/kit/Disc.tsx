import { StyleSheet, View } from "react-native";
import { TINTS, type Tint } from "@/constants/colors";
import { RADIUS } from "@/constants/layout";
import { useTheme } from "@/contexts/ThemeContext";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

interface DiscProps {
  icon?: IconName;
  /** A step's number, in place of an icon. */
  text?: string | number;
  tint?: Tint;
  /** Card-colored, to stand out on a wash. */
  plain?: boolean;
}

/** The round picture that leads a row. */
export function Disc({ icon, text, tint = "neutral", plain }: DiscProps) {
  const { colors } = useTheme();
  const { text: tone, wash } = TINTS[tint];
  return (
    <View style={[styles.disc, { backgroundColor: colors[plain ? "card" : wash] }]}>
      {icon ? (
        <Icon name={icon} tone={tone} />
      ) : (
        <Text variant="label" tone={tone} maxFontSizeMultiplier={1.3}>
          {text}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { width: 40, height: 40, borderRadius: RADIUS.pill, alignItems: "center", justifyContent: "center" },
});
