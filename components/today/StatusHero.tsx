import { View } from "react-native";
import { Bob, Hero, Inline, Stack, StatusBadge, Text } from "@/components/kit";
import { RADIUS, SPACE } from "@/constants/layout";
import { READINGS, formatReading, formatSpan, sanitizerReading, MINUTE_MS, type Figure, type Level } from "@/engine";
import { themedStyles } from "@/hooks/themedStyles";
import { useIsCramped } from "@/hooks/useIsCramped";
import type { Water } from "@/services/water";

const LEVELS: Record<Level, string> = { low: "low", ok: "OK", high: "high" };

function figuresOf({ situation: { pool, now }, assessment: { readings, lastTestAt } }: Water): Figure[] {
  if (lastTestAt === null) return [];
  const main = [sanitizerReading(pool), "ph"] as const;
  const levels = main.map((reading): Figure => {
    const known = readings[reading];
    const name = READINGS[reading].shortName;
    if (!known) return { value: "–", label: name };
    const value = formatReading(reading, known.value);
    // After a dose, the level is worked out instead of measured.
    if (value !== formatReading(reading, known.measured)) return { value: `≈${value}`, label: `${name} · est.` };
    return { value, label: `${name} · ${LEVELS[known.level]}` };
  });
  const ageMs = Date.parse(now) - Date.parse((readings[main[0]] ?? readings.ph)?.takenAt ?? lastTestAt);
  return [
    ...levels,
    ageMs < MINUTE_MS
      ? { value: "Now", label: "Your last test" }
      : { value: formatSpan(ageMs), label: "Since your test" },
  ];
}

/** Bob's status, the verdict on swimming, and the readings behind it. */
export function StatusHero({ water }: { water: Water }) {
  const { status, verdict, reason } = water.assessment;
  const styles = useStyles();
  const cramped = useIsCramped();
  const figures = figuresOf(water);
  return (
    <Hero ripples="none" role="group" aria-label="Water status" style={styles.hero}>
      <Inline gap="none">
        <Stack grow style={styles.words}>
          <StatusBadge status={status} />
          <Text variant={cramped ? "heading" : "title"}>{verdict}</Text>
          <Text variant="kicker">{reason}</Text>
        </Stack>
        <Bob mood={status} size={cramped ? 116 : 168} halo />
      </Inline>
      {figures.length > 0 && (
        <View style={styles.strip}>
          {figures.map(({ value, label }, index) => (
            <View key={label} style={[styles.figure, cramped && styles.tight, index > 0 && styles.later]}>
              <Text variant="heading" reading={index < 2}>
                {value}
              </Text>
              <Text variant={cramped ? "tab" : "hint"} tone="muted">
                {label}
              </Text>
            </View>
          ))}
        </View>
      )}
    </Hero>
  );
}

const useStyles = themedStyles((colors) => ({
  hero: { gap: SPACE.xs, padding: 6 },
  words: { gap: 6, paddingLeft: SPACE.md, paddingVertical: SPACE.md },
  strip: { flexDirection: "row", paddingVertical: 11, borderRadius: RADIUS.bubble, backgroundColor: colors.wash },
  figure: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACE.md },
  tight: { paddingLeft: SPACE.sm, paddingRight: SPACE.xs },
  later: { borderLeftWidth: 1, borderColor: colors.accent },
}));
