import { useNavigation } from "@react-navigation/native";
import { Icon, Inline, Tappable, Text } from "@/components/kit";
import { RADIUS, SPACE } from "@/constants/layout";
import { themedStyles } from "@/hooks/themedStyles";
import { useIsCramped } from "@/hooks/useIsCramped";

const STARTS = [
  { route: "Photo", label: "Photo", icon: "camera-outline" },
  { route: "EnterNumbers", label: "Enter numbers", icon: "keypad" },
  { route: "Checklist", label: "Checklist", icon: "checkbox-outline" },
] as const;

/** The three ways to say how the water is. */
export function StartTiles() {
  const navigation = useNavigation();
  const styles = useStyles();
  const cramped = useIsCramped();
  return (
    <Inline style={styles.row}>
      {STARTS.map(({ route, label, icon }) => {
        const isMain = route === "EnterNumbers";
        const tone = isMain ? "onInk" : "ink";
        return (
          <Tappable key={route} onPress={() => navigation.navigate(route)} style={[styles.tile, isMain && styles.main]}>
            <Icon name={icon} size={24} tone={tone} />
            <Text variant={cramped ? "tag" : "strong"} tone={tone} center maxFontSizeMultiplier={1.2}>
              {label}
            </Text>
          </Tappable>
        );
      })}
    </Inline>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { alignItems: "stretch" },
  tile: {
    flex: 1,
    minHeight: 88,
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  main: { flex: 1.4, borderColor: colors.ink, backgroundColor: colors.ink },
}));
