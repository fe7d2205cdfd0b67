import { Fragment, memo, useId } from "react";
import Svg, { ClipPath, Defs, G, Line, Path, Rect, Text as SvgText } from "react-native-svg";
import { STATUS_TINTS } from "@/constants/colors";
import { TYPE } from "@/constants/typography";
import { useTheme } from "@/contexts/ThemeContext";
import { useToday } from "@/hooks/useToday";
import { formatMoment } from "@/services/dates";
import type { Trend } from "@/services/history/trend";
import { FLAG_HEIGHT, placeFlags } from "./flags";
import { Markers } from "./Markers";
import { CHART_HEIGHT, DIGIT_WIDTH, PLOT_BOTTOM, PLOT_TOP, axisDates, type Dot, type Plot } from "./plot";
import { bandText, flagTexts, hasTarget } from "./words";

interface DrawingProps {
  trend: Trend;
  plot: Plot;
  /** The dot that is being read. */
  current: Dot;
  /** True when the owner chose it, so that its time replaces the dates. */
  picked: boolean;
}

const AXIS_FONT = { fontFamily: TYPE.axis.fontFamily, fontSize: TYPE.axis.fontSize };
const TAG_FONT = { fontFamily: TYPE.tag.fontFamily, fontSize: TYPE.tag.fontSize };
const DATES_BASELINE = CHART_HEIGHT - 3;

export const TrendDrawing = memo(function TrendDrawing(props: DrawingProps) {
  const { trend, plot, current, picked } = props;
  const { colors } = useTheme();
  const rounded = useId();
  const { range } = current.point;
  const legend = bandText(trend, range);
  const legendLeft = plot.left + legend.length * DIGIT_WIDTH > plot.right ? 0 : plot.left + 2;
  return (
    <Svg width={plot.right} height={CHART_HEIGHT}>
      <Defs>
        <ClipPath id={rounded}>
          <Rect {...plot.bandBox} rx={8} />
        </ClipPath>
      </Defs>
      <Path d={plot.paths.band} fill={colors.goodWash} clipPath={`url(#${rounded})`} />
      <Line x1={plot.left} x2={plot.right} y1={PLOT_BOTTOM} y2={PLOT_BOTTOM} stroke={colors.line} />
      {hasTarget(trend, range) && <Path d={plot.paths.target} fill="none" stroke={colors.good} strokeDasharray="3 4" />}
      <SvgText {...TAG_FONT} x={legendLeft} y={PLOT_TOP - 10} fill={colors.good}>
        {legend}
      </SvgText>
      <G {...AXIS_FONT} fill={colors.muted}>
        {plot.ticks.map(({ text, y }) => (
          <SvgText key={y} y={y + 4}>
            {text}
          </SvgText>
        ))}
        {picked ? <PickedTime {...props} /> : <Dates {...props} />}
      </G>
      <Path
        d={plot.paths.line}
        fill="none"
        stroke={colors.link}
        strokeWidth={plot.crowded ? 1.5 : 2.5}
        strokeLinejoin="round"
      />
      <Flags {...props} />
      <Markers plot={plot} current={current} />
    </Svg>
  );
});

function Dates({ trend, plot: { left, right } }: DrawingProps) {
  const dates = axisDates(trend, useToday());
  return (["start", "middle", "end"] as const).map((anchor, index) => (
    <SvgText key={anchor} x={left + ((right - left) * index) / 2} y={DATES_BASELINE} textAnchor={anchor}>
      {dates[index]}
    </SvgText>
  ));
}

function PickedTime({ plot, current: { x, point } }: DrawingProps) {
  const { colors } = useTheme();
  const text = formatMoment(point.at, useToday());
  const half = (text.length * DIGIT_WIDTH) / 2;
  const center = Math.min(Math.max(x, plot.left + half), plot.right - half);
  return (
    <>
      <Line x1={x} x2={x} y1={PLOT_TOP} y2={PLOT_BOTTOM + 5} stroke={colors.edge} />
      <SvgText x={center} y={DATES_BASELINE} textAnchor="middle" fill={colors.ink}>
        {text}
      </SvgText>
    </>
  );
}

function Flags({ trend, plot }: DrawingProps) {
  const { colors } = useTheme();
  return placeFlags(plot, (point) => flagTexts(trend, point)).map(
    ({ point, text, left, top, width, overLine }, index) => (
      <Fragment key={index}>
        {overLine && <Rect x={left} y={top} width={width} height={FLAG_HEIGHT} rx={8} fill={colors.card} />}
        <SvgText
          {...TAG_FONT}
          x={left + width / 2}
          y={top + 12.5}
          textAnchor="middle"
          fill={colors[STATUS_TINTS[point.severity]]}
        >
          {text}
        </SvgText>
      </Fragment>
    ),
  );
}
