import { useState } from "react";
import { TrendChart } from "@/components/chart/TrendChart";
import { Button, ChoiceGroup, ErrorState, Panel, Row, RowGroup, Sheet } from "@/components/kit";
import { READINGS, readingLabel, readingsFor, sanitizerReading, type ReadingKey } from "@/engine";
import { useTrend } from "@/hooks/useHistory";
import { useIsCramped } from "@/hooks/useIsCramped";
import { useToday } from "@/hooks/useToday";
import type { HistorySetting } from "@/services/history/wording";

const periodsIn = (unit: string) =>
  [7, 30, 90, null].map((value) => ({ value, label: value ? `${value} ${unit}` : "All" }));

export function TrendCard({ pool, newest }: Pick<HistorySetting, "pool" | "newest">) {
  const [days, setDays] = useState<number | null>(30);
  const [chosen, setChosen] = useState<ReadingKey>();
  const [choosing, setChoosing] = useState(false);
  const cramped = useIsCramped();
  const periods = periodsIn(cramped ? "d" : "days");
  const readings = readingsFor(pool);
  const reading = chosen && readings.includes(chosen) ? chosen : sanitizerReading(pool);
  const trend = useTrend(pool, { reading, days, today: useToday(), newest });

  const { name, abbreviation } = READINGS[reading];
  const picker = (
    <Button
      small
      variant="well"
      label={(cramped && abbreviation) || name}
      aria-label={name}
      iconAfter="chevron-down"
      accessibilityHint="Charts another reading"
      onPress={() => setChoosing(true)}
    />
  );
  return (
    <Panel>
      {trend.isError ? <ErrorState onRetry={trend.refetch} /> : <TrendChart trend={trend.data} action={picker} />}
      <ChoiceGroup label="Period" hideLabel options={periods} value={days} onChange={setDays} />
      <Sheet visible={choosing} title="Chart a reading" onClose={() => setChoosing(false)}>
        <RowGroup role="radiogroup" aria-label="Reading">
          {readings.map((value) => (
            <Row
              key={value}
              compact
              role="radio"
              title={readingLabel(value)}
              checked={value === reading}
              onPress={() => {
                setChosen(value);
                setChoosing(false);
              }}
            />
          ))}
        </RowGroup>
      </Sheet>
    </Panel>
  );
}
