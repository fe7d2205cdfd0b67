import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { View } from "react-native";
import { RADIUS, SIZE } from "@/constants/layout";
import { FONTS } from "@/constants/typography";
import { themedStyles } from "@/hooks/themedStyles";
import { useTabBarLift } from "@/hooks/useBottomClearance";
import { useIsCramped } from "@/hooks/useIsCramped";
import { COLUMN } from "./column";
import { Icon, type IconName } from "./Icon";
import { Tappable } from "./Tappable";
import { Text } from "./Text";

type Filled<Name> = Name extends `${infer Base extends IconName}-outline` ? Base : never;

interface TabBarProps extends BottomTabBarProps {
  /** Each route's filled icon. An inactive tab shows its outline. */
  icons: Record<string, Filled<IconName>>;
}

export function TabBar({ state, descriptors, navigation, icons }: TabBarProps) {
  const styles = useStyles();
  const lift = useTabBarLift();
  const isCramped = useIsCramped();

  const tabs = state.routes.map(({ key, name }, index) => {
    const active = index === state.index;
    const tone = active ? "onAccent" : "muted";
    const icon = icons[name];
    const open = () => {
      const press = navigation.emit({ type: "tabPress", target: key, canPreventDefault: true });
      if (!active && !press.defaultPrevented) navigation.navigate(name);
    };
    return (
      <Tappable
        key={key}
        role="tab"
        aria-selected={active}
        onPress={open}
        style={[styles.tab, isCramped && styles.narrow, active && styles.active]}
      >
        {icon && <Icon name={active ? icon : `${icon}-outline`} size={22} tone={tone} />}
        <Text variant="tab" tone={tone} maxFontSizeMultiplier={1.2} style={active && styles.activeLabel}>
          {descriptors[key]?.options.title ?? name}
        </Text>
      </Tappable>
    );
  });

  return (
    <View role="navigation" style={[styles.anchor, { bottom: lift }]}>
      <View role="tablist" style={styles.pill}>
        {tabs}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  anchor: { ...COLUMN, position: "absolute", paddingHorizontal: 14, pointerEvents: "box-none" },
  pill: {
    flexDirection: "row",
    height: SIZE.tabBar,
    padding: 5,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
    boxShadow: `0 10px 24px ${colors.shadow}`,
  },
  tab: { flex: 1, alignItems: "center", justifyContent: "center", gap: 2, borderRadius: RADIUS.pill },
  // A full pill would be a circle here, and cut into the label.
  narrow: { borderRadius: RADIUS.bubble },
  active: { backgroundColor: colors.accent },
  activeLabel: { fontFamily: FONTS.semibold },
}));
