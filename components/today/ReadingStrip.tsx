import { View } from "react-native";
import { Text } from "@/components/kit";
import { RADIUS, SPACE } from "@/constants/layout";
import {
  DAY_MS,
  MINUTE_MS,
  READINGS,
  formatReading,
  formatSpan,
  sanitizerReading,
  type Figure,
  type Level,
} from "@/engine";
import { themedStyles } from "@/hooks/themedStyles";
import { useIsCramped } from "@/hooks/useIsCramped";
import type { Water } from "@/services/water/current";

const LEVELS: Record<Level, string> = { low: "low", ok: "OK", high: "high" };

function figuresOf({ situation: { pool, now }, assessment: { readings, lastTestAt } }: Water): Figure[] {
  if (lastTestAt === null) return [];
  const sanitizer = sanitizerReading(pool);
  const ageOf = (takenAt: string) => Date.parse(now) - Date.parse(takenAt);
  const ageMs = ageOf((readings[sanitizer] ?? readings.ph)?.takenAt ?? lastTestAt);
  const levels = ([sanitizer, "ph"] as const).map((reading): Figure => {
    const known = readings[reading];
    const name = READINGS[reading].shortName;
    if (!known) return { value: "–", label: name };
    const value = formatReading(reading, known.value);
    // After a dose, the level is worked out instead of measured.
    if (value !== formatReading(reading, known.measured)) return { value: `≈${value}`, label: `${name} · est.` };
    if (ageOf(known.takenAt) - ageMs >= DAY_MS)
      return { value, label: `${name} · ${formatSpan(ageOf(known.takenAt))}` };
    // Whether chlorine is enough depends on the stabilizer.
    const isUnsure = reading === "fc" && known.level === "ok" && !readings.cya;
    return { value, label: isUnsure ? name : `${name} · ${LEVELS[known.level]}` };
  });
  const isNew = ageMs < MINUTE_MS;
  return [
    ...levels,
    { value: isNew ? "Just now" : formatSpan(ageMs), label: isNew ? "Your last test" : "Since your test" },
  ];
}

/** The sanitizer, pH and their age. */
export function ReadingStrip({ water }: { water: Water }) {
  const styles = useStyles();
  const cramped = useIsCramped();
  const figures = figuresOf(water);
  if (figures.length === 0) return null;
  return (
    <View style={styles.strip}>
      {figures.map(({ value, label }, index) => (
        <View key={label} style={[styles.figure, cramped && styles.tight, index > 0 && styles.later]}>
          <Text variant="heading" reading={index < figures.length - 1} maxFontSizeMultiplier={1.2}>
            {value}
          </Text>
          <Text variant={cramped ? "tab" : "hint"} tone="muted" maxFontSizeMultiplier={1.5}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  strip: { flexDirection: "row", paddingVertical: 11, borderRadius: RADIUS.bubble, backgroundColor: colors.wash },
  figure: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACE.md },
  tight: { paddingLeft: SPACE.sm, paddingRight: SPACE.xs },
  later: { borderLeftWidth: 1, borderColor: colors.accent },
}));
