import { Fragment, memo, useId } from "react";
import Svg, { Circle, ClipPath, Defs, G, Line, Path, Rect, Text as SvgText } from "react-native-svg";
import { STATUS_TINTS } from "@/constants/colors";
import { TYPE } from "@/constants/typography";
import { useTheme } from "@/contexts/ThemeContext";
import { useToday } from "@/hooks/useToday";
import { formatMoment } from "@/services/dates";
import type { Trend } from "@/services/trend";
import { FLAG_HEIGHT, placeFlags } from "./flags";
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
/** With more dots than this, those in range would only blot out the line. */
const MOST_DOTS = 32;

export const TrendDrawing = memo(function TrendDrawing(props: DrawingProps) {
  const { trend, plot, current, picked } = props;
  const { colors } = useTheme();
  const rounded = useId();
  const { range } = current.point;
  const legend = bandText(trend, range);
  const legendLeft = plot.left + legend.length * DIGIT_WIDTH > plot.right ? 0 : plot.left + 2;
  const crowded = plot.dots.length > MOST_DOTS;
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
        strokeWidth={crowded ? 1.5 : 2.5}
        strokeLinejoin="round"
      />
      <Flags {...props} />
      {plot.dots.map(
        (dot, index) =>
          (!crowded || dot.point.level !== "ok") && <Marker key={index} dot={dot} size={crowded ? "small" : "usual"} />,
      )}
      <Marker dot={current} size="large" />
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

const RADII = { small: 3.5, usual: 5.5, large: 6.5 };

function Marker({ dot: { point, x, y }, size }: { dot: Dot; size: keyof typeof RADII }) {
  const { colors } = useTheme();
  if (point.level === "ok" && size !== "large") {
    return <Circle cx={x} cy={y} r={3.25} fill={colors.card} stroke={colors.link} strokeWidth={1.75} />;
  }
  const fill = colors[point.level === "ok" ? "link" : STATUS_TINTS[point.severity]];
  return <Circle cx={x} cy={y} r={RADII[size]} fill={fill} stroke={colors.card} strokeWidth={1.5} />;
}
