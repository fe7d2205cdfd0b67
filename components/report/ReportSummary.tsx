import { Hero, ProgressBar, Text } from "@/components/kit";
import { plural } from "@/engine";
import type { WeeklyReport } from "@/services/report/weeklyReport";

export function ReportSummary({ readings, additions, testCount, choreCount }: WeeklyReport) {
  const inRange = readings.reduce((sum, { ok }) => sum + ok, 0);
  const taken = readings.reduce((sum, { low, ok, high }) => sum + low + ok + high, 0);
  const additionCount = additions.reduce((sum, { times }) => sum + times, 0);
  return (
    <Hero ripples="top">
      {taken > 0 ? (
        <>
          <Text variant="caps">Readings in range</Text>
          <Text variant="figure">{`${inRange} of ${taken}`}</Text>
          <ProgressBar share={inRange / taken} label="Share of readings in range" />
        </>
      ) : (
        <Text variant="title">No readings</Text>
      )}
      <Text variant="hint">
        {[plural(testCount, "test"), plural(additionCount, "addition"), plural(choreCount, "chore")].join(" · ")}
      </Text>
    </Hero>
  );
}
