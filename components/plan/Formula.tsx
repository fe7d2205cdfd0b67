import { Fragment } from "react";
import { View } from "react-native";
import { Inline, Stack, Text } from "@/components/kit";
import { RADIUS, SPACE } from "@/constants/layout";
import type { Figure } from "@/engine";
import { themedStyles } from "@/hooks/themedStyles";
import { useIsCramped } from "@/hooks/useIsCramped";

const TILE = 40;

/** Two factors still fit side by side. */
const LARGEST_SCALE = 1.3;

/** A fraction, with each number in a tile over its plain name. */
export function Formula({ above, below }: { above: Figure[]; below: Figure[] }) {
  const styles = useStyles();
  return (
    <Stack style={styles.well}>
      <Factors figures={above} />
      {below.length > 0 && <View accessible role="img" aria-label="divided by" style={styles.rule} />}
      {below.length > 0 && <Factors figures={below} />}
    </Stack>
  );
}

function Factors({ figures }: { figures: Figure[] }) {
  const styles = useStyles();
  const variant = useIsCramped() || figures.length > 2 ? "exact" : "formula";
  return (
    <Inline wrap style={styles.factors}>
      {figures.map(({ value, label }, index) => (
        <Fragment key={label}>
          {index > 0 && (
            <View style={styles.times}>
              <Text variant={variant} maxFontSizeMultiplier={LARGEST_SCALE}>
                ×
              </Text>
            </View>
          )}
          <Stack gap="xs">
            <View style={styles.tile}>
              <Text variant={variant} maxFontSizeMultiplier={LARGEST_SCALE}>
                {value}
              </Text>
            </View>
            <Text variant="hint" center maxFontSizeMultiplier={LARGEST_SCALE}>
              {label}
            </Text>
          </Stack>
        </Fragment>
      ))}
    </Inline>
  );
}

const useStyles = themedStyles((colors) => ({
  well: { padding: SPACE.md, paddingTop: SPACE.lg, borderRadius: RADIUS.card, backgroundColor: colors.well },
  rule: { height: 2, marginHorizontal: SPACE.md, marginBottom: 2, borderRadius: 1, backgroundColor: colors.ink },
  factors: { alignItems: "flex-start", justifyContent: "center" },
  times: { minHeight: TILE, justifyContent: "center" },
  tile: {
    minHeight: TILE,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 10,
    borderRadius: RADIUS.smallField,
    backgroundColor: colors.card,
  },
}));
