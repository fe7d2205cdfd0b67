import { ScrollView, View } from "react-native";
import { RADIUS, SPACE } from "@/constants/layout";
import { OnCard } from "@/contexts/ThemeContext";
import { themedStyles } from "@/hooks/themedStyles";
import { Choice } from "./Choice";
import { FieldFrame, type FieldFrameProps } from "./FieldFrame";
import type { IconName } from "./Icon";

export interface ChoiceOption<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

export interface ChoiceGroupProps<Value> extends FieldFrameProps {
  options: readonly ChoiceOption<Value>[];
  value: NoInfer<Value> | null | undefined;
  onChange: (value: NoInfer<Value>) => void;
  /** `fill` stretches the chips across each line, `wrap` and `scroll` keep their widths, `segmented` joins them. */
  layout?: "fill" | "wrap" | "scroll" | "segmented";
  /** How many chips share a line in the `fill` layout, where they fit. */
  columns?: number;
}

/** One choice out of a few. */
export function ChoiceGroup<const Value>(props: ChoiceGroupProps<Value>) {
  const { options, value, onChange, layout = "fill", columns = options.length, ...frame } = props;
  // Short labels come out equally wide. The rest of the line is left for the gaps.
  const evenShare = columns <= 4 && ({ minWidth: `${80 / columns}%` } as const);
  const styles = useStyles();
  const chips = options.map((option) => (
    <Choice
      key={option.label}
      label={option.label}
      icon={option.icon}
      selected={option.value === value}
      onPress={() => onChange(option.value)}
      style={[layout === "fill" && [styles.stretched, evenShare], layout === "segmented" && styles.segment]}
    />
  ));
  const group = (
    <View role="radiogroup" aria-label={frame.label} style={styles[layout]}>
      {layout === "segmented" ? <OnCard value>{chips}</OnCard> : chips}
    </View>
  );
  return (
    <FieldFrame {...frame} errorAbove>
      {layout === "scroll" ? (
        <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.bleed}>
          {group}
        </ScrollView>
      ) : (
        group
      )}
    </FieldFrame>
  );
}

const useStyles = themedStyles((colors) => ({
  fill: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.sm },
  wrap: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.sm },
  scroll: { flexDirection: "row", gap: 6, paddingHorizontal: SPACE.lg },
  segmented: { flexDirection: "row", borderRadius: RADIUS.pill, backgroundColor: colors.well },
  bleed: { flexGrow: 0, marginHorizontal: -SPACE.lg },
  stretched: { flexGrow: 1, minWidth: 56, paddingHorizontal: 6 },
  segment: { flexGrow: 1, flexShrink: 1, minWidth: 72, paddingHorizontal: SPACE.sm },
}));
