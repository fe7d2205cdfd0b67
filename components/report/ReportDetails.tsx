import { TrendChart } from "@/components/chart/TrendChart";
import { Panel, Row, RowGroup, SectionLabel, Text } from "@/components/kit";
import { STATUS_TINTS } from "@/constants/colors";
import { PRODUCTS, READINGS } from "@/engine";
import type { WeeklyReport } from "@/services/report/weeklyReport";
import { describeTally, describeTrend, timesInWords } from "@/services/report/wording";

export function ReportDetails({ readings, additions, trend, units }: WeeklyReport) {
  const trendInWords = describeTrend(trend);
  return (
    <>
      <SectionLabel>{READINGS[trend.reading].shortName} trend</SectionLabel>
      <Panel>
        <TrendChart trend={trend} />
        {trendInWords && <Text>{trendInWords}</Text>}
      </Panel>

      {readings.length > 0 && (
        <>
          <SectionLabel>Readings</SectionLabel>
          <RowGroup>
            {readings.map((tally) => (
              <Row
                key={tally.reading}
                icon={tally.worst === "good" ? "checkmark" : tally.low > tally.high ? "arrow-down" : "arrow-up"}
                tint={STATUS_TINTS[tally.worst]}
                title={READINGS[tally.reading].name}
                detail={describeTally(tally, units)}
                value={`${tally.ok} of ${tally.low + tally.ok + tally.high}`}
              />
            ))}
          </RowGroup>
        </>
      )}

      <SectionLabel>Added</SectionLabel>
      <RowGroup>
        {additions.length === 0 && <Row icon="water-outline" title="Nothing was added" />}
        {additions.map(({ type, strengthPct, times, amountText }) => (
          <Row
            key={`${type} ${strengthPct}`}
            icon="water-outline"
            tint="link"
            title={PRODUCTS[type].name}
            detail={`Added ${timesInWords(times)} · ${strengthPct}%`}
            trailing={<Text variant="label">{amountText}</Text>}
          />
        ))}
      </RowGroup>
    </>
  );
}
