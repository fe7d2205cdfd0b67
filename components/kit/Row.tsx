import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { ColorName, Tint } from "@/constants/colors";
import { SIZE, SPACE } from "@/constants/layout";
import { Disc } from "./Disc";
import { Icon, type IconName } from "./Icon";
import { Inline } from "./Inline";
import { Stack } from "./Stack";
import { Tappable } from "./Tappable";
import { Text } from "./Text";
import { Tick } from "./Tick";

export interface RowProps {
  icon?: IconName;
  tint?: Tint;
  /** A picture of its own, in place of the icon. */
  lead?: ReactNode;
  kicker?: string;
  title: string;
  detail?: string | null;
  /** The tone of the detail and the arrow. */
  tone?: ColorName;
  /** Quiet text on the right. */
  value?: string;
  /** Sits beside the pressable part, so it may be a control of its own. It replaces the arrow, as does `null`. */
  trailing?: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
  /** Makes the row a checkbox. */
  checked?: boolean;
  /** For a ticked row that is one choice out of several. */
  role?: "radio";
  /** A shorter row with a bare icon, for settings. */
  compact?: boolean;
  danger?: boolean;
}

export function Row(props: RowProps) {
  const { trailing, onPress, disabled, checked, compact } = props;
  const style = [styles.row, compact && styles.compact];
  const role = props.role ?? (checked === undefined ? "button" : "checkbox");
  return (
    <Inline>
      {onPress ? (
        <Tappable role={role} aria-checked={checked} disabled={disabled} onPress={() => onPress()} style={style}>
          <RowContent {...props} />
        </Tappable>
      ) : (
        <View style={style}>
          <RowContent {...props} />
        </View>
      )}
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </Inline>
  );
}

function RowContent(props: RowProps) {
  const { lead, kicker, title, detail, tone = "muted", value, trailing, onPress, checked, compact, danger } = props;
  const leadsOn = onPress && trailing === undefined && checked === undefined;
  // A setting keeps its title whole, and its value wraps in the room that is left.
  const titleFirst = compact && !!value;
  return (
    <>
      {lead ?? <RowIcon {...props} />}
      <Stack gap="none" style={titleFirst ? styles.ownWidth : styles.rest}>
        {!!kicker && <Text variant="hint">{kicker}</Text>}
        <Text variant={compact ? "item" : "label"} tone={danger ? "act" : "ink"}>
          {title}
        </Text>
        {!!detail && (
          <Text variant="hint" tone={tone}>
            {detail}
          </Text>
        )}
      </Stack>
      {!!value && (
        <Text
          variant={compact ? "body" : "hint"}
          tone="muted"
          style={[styles.value, titleFirst ? styles.rest : styles.ownWidth]}
        >
          {value}
        </Text>
      )}
      {checked !== undefined && <Tick checked={checked} />}
      {leadsOn && <Icon name="chevron-forward" size={18} tone={tone} />}
    </>
  );
}

function RowIcon({ icon, tint, compact, danger }: RowProps) {
  if (!icon) return null;
  if (compact) return <Icon name={icon} size={22} tone={danger ? "act" : "soft"} />;
  return <Disc icon={icon} tint={danger ? "act" : tint} />;
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: "row", alignItems: "center", gap: SPACE.md, minHeight: SIZE.row, paddingVertical: 10 },
  compact: { minHeight: 52, paddingVertical: 6 },
  ownWidth: { maxWidth: "55%" },
  trailing: { paddingVertical: 6 },
  rest: { flex: 1 },
  value: { textAlign: "right" },
});
