import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { Button, EmptyState, IconButton, Inline, QueryView, Stack, Text } from "@/components/kit";
import { SPACE } from "@/constants/layout";
import { useCurrentPool } from "@/contexts/PoolsContext";
import { plural } from "@/engine";
import { useToday } from "@/hooks/useToday";
import { useWeeklyReport } from "@/hooks/useWeeklyReport";
import { weekOf, type WeeklyReport } from "@/services/report/weeklyReport";
import { describeWeek } from "@/services/report/wording";
import { ReportDetails } from "./ReportDetails";
import { ReportSummary } from "./ReportSummary";

const isBlank = ({ testCount, choreCount, additions }: WeeklyReport) => testCount + choreCount + additions.length === 0;

/** One week's report, with arrows to the weeks before and after it. */
export function WeeklyReports() {
  const navigation = useNavigation();
  const { pool, editable } = useCurrentPool();
  const today = useToday();
  const [weeksAgo, setWeeksAgo] = useState(0);
  const week = weekOf(today, weeksAgo);
  const report = useWeeklyReport(pool, week);

  const enterNumbers = <Button label="Enter numbers" onPress={() => navigation.navigate("EnterNumbers")} />;
  const blank = (
    <EmptyState
      title="Nothing logged"
      message={weeksAgo === 0 ? "Test the water, and this report fills in." : "No test, addition or chore that week."}
      action={weeksAgo === 0 && editable && enterNumbers}
    />
  );
  return (
    <>
      <Inline>
        <Stack gap="none" grow aria-live="polite" style={styles.dates}>
          <Text variant="label">{describeWeek(week, today)}</Text>
          <Text variant="hint">{weeksAgo === 0 ? "The last 7 days" : `${plural(weeksAgo, "week")} ago`}</Text>
        </Stack>
        <IconButton
          icon="arrow-back"
          label="Earlier week"
          disabled={!report.data?.hasEarlier}
          onPress={() => setWeeksAgo(weeksAgo + 1)}
        />
        <IconButton
          icon="arrow-forward"
          label="Later week"
          disabled={weeksAgo === 0}
          onPress={() => setWeeksAgo(weeksAgo - 1)}
        />
      </Inline>
      <QueryView query={report} isEmpty={isBlank} empty={blank}>
        {(data) => (
          <>
            <ReportSummary {...data} />
            <ReportDetails {...data} />
          </>
        )}
      </QueryView>
    </>
  );
}

const styles = StyleSheet.create({ dates: { paddingLeft: SPACE.xs } });
