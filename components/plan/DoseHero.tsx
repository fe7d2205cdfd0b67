import { View } from "react-native";
import { Badge, Hero, Inline, Measure, Stack, Text } from "@/components/kit";
import { RADIUS, SPACE } from "@/constants/layout";
import { READINGS, formatReading, formatReadingWithUnit, type Step } from "@/engine";
import { themedStyles } from "@/hooks/themedStyles";
import { useIsCramped } from "@/hooks/useIsCramped";

/** The most characters of an amount that fit at full size. */
const FITS = { besideJug: 5, cramped: 6, roomy: 8 };

interface DoseHeroProps {
  step: Step;
  kicker: string;
}

/** What a step asks for, large enough to read at arm's length: the amount, its picture and the product. */
export function DoseHero({ step, kicker }: DoseHeroProps) {
  const { amountText, dose } = step;
  const styles = useStyles();
  const cramped = useIsCramped();
  const fits = amountText.length <= (cramped ? FITS.cramped : FITS.roomy);
  const headline = (
    <Stack gap="none">
      <Text variant="caps">{kicker}</Text>
      {!!amountText && <Text variant={fits ? "amount" : "figure"}>{amountText}</Text>}
    </Stack>
  );

  if (!cramped && dose?.measure.vessel === "jug" && dose.measure.count <= 1 && amountText.length <= FITS.besideJug) {
    return (
      <Hero style={styles.besideJug}>
        <Measure measure={dose.measure} height={196} maxWidth={124} />
        <Stack gap="none" grow>
          {headline}
          <ProductLines step={step} />
        </Stack>
      </Hero>
    );
  }
  return (
    <Hero>
      {headline}
      <Inline spread style={styles.foot}>
        <ProductLines step={step} />
        {dose && <Measure measure={dose.measure} height={72} maxWidth={cramped ? 72 : 124} />}
      </Inline>
    </Hero>
  );
}

function ProductLines({ step: { title, amountText, dose, change } }: { step: Step }) {
  const styles = useStyles();
  return (
    <Stack style={styles.product}>
      <Stack gap="none">
        <Text variant={amountText ? "heading" : "title"} role="heading">
          {title}
        </Text>
        {dose && <Text variant="hint">{dose.productText}</Text>}
        {!dose && change && (
          <Text variant="hint">
            {READINGS[change.reading].shortName} from {formatReading(change.reading, change.from)} to{" "}
            {formatReadingWithUnit(change.reading, change.to)}
          </Text>
        )}
      </Stack>
      {dose && dose.exactText !== amountText && (
        <View style={styles.exact}>
          <Text variant="exact" style={styles.exactText} maxFontSizeMultiplier={1.3}>
            {dose.exactText}
          </Text>
        </View>
      )}
      {dose?.mustBuy && <Badge label="Must be bought" icon="cart" tint="attention" />}
    </Stack>
  );
}

const useStyles = themedStyles((colors) => ({
  besideJug: { flexDirection: "row", alignItems: "center", gap: SPACE.lg, paddingVertical: 26, paddingRight: SPACE.sm },
  foot: { alignItems: "flex-end" },
  product: { flexShrink: 1 },
  exact: {
    alignSelf: "flex-start",
    paddingHorizontal: 10,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.smallField,
    backgroundColor: colors.card,
  },
  exactText: { letterSpacing: -0.8 },
}));
