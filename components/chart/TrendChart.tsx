import { useMemo, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Inline, Stack, Text } from "@/components/kit";
import { STATUS_TINTS } from "@/constants/colors";
import { RADIUS, SIZE, SPACE } from "@/constants/layout";
import { useTheme } from "@/contexts/ThemeContext";
import { READINGS, formatReading, formatReadingWithUnit, readingInWords, readingUnit } from "@/engine";
import { useToday } from "@/hooks/useToday";
import { formatMoment } from "@/services/dates";
import type { Trend, TrendPoint } from "@/services/history/trend";
import { CHART_HEIGHT, nearestDot, plotTrend } from "./plot";
import { TrendDrawing } from "./TrendDrawing";
import { LEVEL_WORDS, bandText } from "./words";

interface TrendChartProps {
  /** Undefined while it is being read. The chart keeps its size, so that nothing below it moves. */
  trend: Trend | undefined;
  /** A control beside the figure. */
  action?: ReactNode;
}

/** A reading over time. Its newest value stands above it, until a tap picks another. */
export function TrendChart({ trend, action }: TrendChartProps) {
  const [width, setWidth] = useState(0);
  const [tapped, setTapped] = useState<TrendPoint>();
  const picked = trend?.points.find((point) => point === tapped);
  const point = picked ?? trend?.points.at(-1);
  return (
    <Stack gap="xs" onLayout={({ nativeEvent }) => setWidth((known) => nativeEvent.layout.width || known)}>
      <Inline spread style={styles.header}>
        {trend && point ? <Readout trend={trend} point={point} /> : <Text variant="heading">Trend</Text>}
        {action}
      </Inline>
      <View style={styles.plot}>
        {trend && !point && <NoPoints trend={trend} />}
        {trend && point && width > 0 && (
          <TappablePlot trend={trend} point={point} picked={!!picked} width={width} onPick={setTapped} />
        )}
      </View>
    </Stack>
  );
}

interface PointProps {
  trend: Trend;
  point: TrendPoint;
}

function Readout({ trend: { reading, units }, point }: PointProps) {
  const unit = readingUnit(reading, units);
  return (
    <Inline wrap grow style={styles.readout}>
      <Text variant="figure" reading>
        {formatReading(reading, point.value, units)}
      </Text>
      <Text variant="hint">
        {unit && `${unit} · `}
        <Text variant="tag" tone={STATUS_TINTS[point.severity]}>
          {LEVEL_WORDS[point.level]}
        </Text>
      </Text>
    </Inline>
  );
}

function NoPoints({ trend }: { trend: Trend }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.blank, { borderColor: colors.line }]}>
      <Text variant="label" center>
        Nothing to chart
      </Text>
      <Text variant="hint" center>
        There is no {readingInWords(trend.reading)} reading in this period.
      </Text>
    </View>
  );
}

interface TappablePlotProps extends PointProps {
  picked: boolean;
  width: number;
  onPick: (point: TrendPoint | undefined) => void;
}

/** To a screen reader it is a slider, which steps from test to test. */
function TappablePlot({ trend, point, picked, width, onPick }: TappablePlotProps) {
  const { reading, units, points } = trend;
  const today = useToday();
  const plot = useMemo(() => plotTrend(trend, width), [trend, width]);
  const index = points.indexOf(point);
  const current = plot.dots[index];
  const spoken = [
    formatReadingWithUnit(reading, point.value, units),
    LEVEL_WORDS[point.level],
    formatMoment(point.at, today),
  ];
  return (
    <View
      accessible
      role="slider"
      aria-label={`${READINGS[reading].name} chart. ${bandText(trend, point.range)}`}
      aria-valuemin={1}
      aria-valuemax={points.length}
      aria-valuenow={index + 1}
      aria-valuetext={spoken.join(", ")}
      accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
      onAccessibilityAction={({ nativeEvent }) =>
        onPick(points[index + (nativeEvent.actionName === "increment" ? 1 : -1)] ?? point)
      }
      onStartShouldSetResponder={() => true}
      onResponderRelease={({ nativeEvent: { locationX, locationY } }) => {
        const nearest = nearestDot(plot.dots, locationX, locationY)?.point;
        onPick(picked && nearest === point ? undefined : nearest);
      }}
    >
      <View aria-hidden style={styles.drawing}>
        {current && <TrendDrawing trend={trend} plot={plot} current={current} picked={picked} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: SIZE.target },
  readout: { alignItems: "baseline", rowGap: 0, columnGap: 6 },
  plot: { minHeight: CHART_HEIGHT },
  drawing: { pointerEvents: "none" },
  blank: {
    flexGrow: 1,
    justifyContent: "center",
    marginTop: SPACE.sm,
    padding: SPACE.lg,
    borderRadius: RADIUS.field,
    borderWidth: SIZE.outline,
    borderStyle: "dashed",
  },
});
