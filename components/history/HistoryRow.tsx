import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { View } from "react-native";
import { Divider, Row, SectionLabel, type IconName } from "@/components/kit";
import { STATUS_TINTS, type Tint } from "@/constants/colors";
import { RADIUS, SPACE } from "@/constants/layout";
import { themedStyles } from "@/hooks/themedStyles";
import { useIsCramped } from "@/hooks/useIsCramped";
import { formatClock, formatDay } from "@/services/dates";
import type { HistoryLine } from "@/services/history/pages";
import { describeRecord, type HistorySetting, type RecordWords } from "@/services/history/wording";

const LOOKS: Record<RecordWords["topic"], { icon: IconName; tint: Tint }> = {
  test: { icon: "flask-outline", tint: "neutral" },
  chemical: { icon: "water-outline", tint: "link" },
  drain: { icon: "swap-vertical-outline", tint: "link" },
  rescue: { icon: "medkit-outline", tint: "neutral" },
  chore: { icon: "checkmark-done-outline", tint: "neutral" },
  note: { icon: "document-text-outline", tint: "neutral" },
};

interface HistoryRowProps extends HistoryLine {
  setting: HistorySetting;
  today: number;
}

/** One slice of its day's card, since the list draws only the rows in view. */
export const HistoryRow = memo(function HistoryRow({ record, opensDay, closesDay, setting, today }: HistoryRowProps) {
  const styles = useStyles();
  const { navigate } = useNavigation();
  const { topic, title, detail, severity } = describeRecord(record, setting);
  const time = formatClock(record.at);
  const cramped = useIsCramped();
  return (
    <View>
      {opensDay && (
        <View style={styles.day}>
          <SectionLabel>{formatDay(record.at, today)}</SectionLabel>
        </View>
      )}
      <View style={[styles.slice, opensDay && styles.top, closesDay && styles.bottom]}>
        {!opensDay && <Divider />}
        <Row
          icon={LOOKS[topic].icon}
          tint={severity ? STATUS_TINTS[severity] : LOOKS[topic].tint}
          title={title}
          detail={detail}
          kicker={cramped ? time : undefined}
          value={cramped ? undefined : time}
          trailing={null}
          onPress={() =>
            record.kind === "test"
              ? navigate("EnterNumbers", { testId: record.id })
              : navigate("Entry", { entryId: record.id })
          }
        />
      </View>
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  day: { paddingTop: SPACE.sm, paddingBottom: SPACE.md },
  slice: {
    // Slices overlap a little, since the list may place them a fraction of a point apart.
    paddingBottom: 1,
    marginBottom: -1,
    paddingHorizontal: SPACE.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  top: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  bottom: {
    marginBottom: SPACE.xs,
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
}));
