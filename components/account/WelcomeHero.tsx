import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Bob, Hero, Inline, Measure, Text } from "@/components/kit";
import { THEMES } from "@/constants/colors";
import { RADIUS, SIZE, SPACE } from "@/constants/layout";

const BOB_SIZE = { least: 116, most: 254 };

/** About what the words and the form under the hero take. */
const ROOM_FOR_THE_REST = 500;

const RIPPLES = [
  { scale: 1.4, opacity: 0.4 },
  { scale: 1.76, opacity: 0.28 },
];

export function WelcomeHero() {
  const { height, width } = useWindowDimensions();
  const size = Math.max(BOB_SIZE.least, Math.min(BOB_SIZE.most, height - ROOM_FOR_THE_REST, 0.66 * width));
  const isShort = size < 0.8 * BOB_SIZE.most;
  return (
    <Hero ripples="none" style={isShort ? styles.sideBySide : styles.stacked}>
      <Inline style={!isShort && styles.cornerBrand}>
        <Measure measure={{ vessel: "jug", count: 0.5 }} height={30} />
        <Text variant="heading">Halfjug</Text>
      </Inline>
      <View style={styles.pond}>
        {RIPPLES.map(({ scale, opacity }) => (
          <View key={scale} style={[styles.ripple, { width: scale * size, height: scale * size, opacity }]} />
        ))}
        <Bob size={size} guide halo />
      </View>
    </Hero>
  );
}

const styles = StyleSheet.create({
  stacked: { flexGrow: 1, justifyContent: "center", paddingTop: 54 },
  sideBySide: { flexDirection: "row", justifyContent: "space-between", paddingVertical: SPACE.sm },
  cornerBrand: { position: "absolute", top: SPACE.lg, left: SPACE.xl, zIndex: 1 },
  pond: { alignItems: "center", justifyContent: "center" },
  ripple: {
    position: "absolute",
    borderRadius: RADIUS.pill,
    borderWidth: SIZE.outline,
    borderColor: THEMES.hero.colors.card,
  },
});
