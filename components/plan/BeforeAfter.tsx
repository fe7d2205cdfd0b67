import { View } from "react-native";
import { Icon, Inline, Panel, Text } from "@/components/kit";
import { STATUS_TINTS } from "@/constants/colors";
import { SPACE } from "@/constants/layout";
import { READINGS, formatReading, type PlanSummary } from "@/engine";
import { themedStyles } from "@/hooks/themedStyles";
import { useIsCramped } from "@/hooks/useIsCramped";

/** Each reading that the plan moves: where it was, and where it is headed. */
export function BeforeAfter({ changes }: Pick<PlanSummary, "changes">) {
  const styles = useStyles();
  const cramped = useIsCramped();
  if (changes.length === 0) return null;
  return (
    <Panel style={styles.strip}>
      {changes.map(({ reading, fromSeverity, toSeverity, ...levels }, index) => {
        const name = READINGS[reading].shortName;
        const [from, to] = [levels.from, levels.to].map((level) => formatReading(reading, level));
        return (
          <View
            key={reading}
            accessible
            role="group"
            aria-label={`${name} from ${from} to ${to}`}
            style={[styles.cell, index % 2 === 1 && styles.second]}
          >
            <Text variant="hint" numberOfLines={1}>
              {cramped ? name : `${name} · before, after`}
            </Text>
            <Inline wrap style={styles.levels}>
              <Text variant={cramped ? "button" : "heading"} reading tone={STATUS_TINTS[fromSeverity]}>
                {from}
              </Text>
              <Icon name="arrow-forward" size={16} tone="muted" />
              <Text variant={cramped ? "button" : "heading"} reading tone={STATUS_TINTS[toSeverity]}>
                {to}
              </Text>
            </Inline>
          </View>
        );
      })}
    </Panel>
  );
}

const useStyles = themedStyles((colors) => ({
  strip: { flexDirection: "row", flexWrap: "wrap", gap: 0, paddingHorizontal: 0, paddingVertical: 6 },
  cell: { flexGrow: 1, width: "50%", marginVertical: 5, paddingLeft: SPACE.lg },
  second: { borderLeftWidth: 1, borderColor: colors.line },
  levels: { rowGap: 0, columnGap: 6 },
}));
