import { scaleLinear, scaleTime } from "d3-scale";
import { area, curveStepAfter, line } from "d3-shape";
import { format } from "date-fns/format";
import { isSameDay } from "date-fns/isSameDay";
import { DAY_MS, READINGS, formatNumber, toFahrenheit, type ReadingKey } from "@/engine";
import type { Trend, TrendPoint } from "@/services/history/trend";

export const CHART_HEIGHT = 152;
/** The band's label sits above the plot, and the dates below it. */
export const PLOT_TOP = 24;
export const PLOT_BOTTOM = 130;
/** The width of a character in the axis font. */
export const DIGIT_WIDTH = 7.2;
const TICK_HEIGHT = 14;
/** Keeps a dot at either end whole. */
const DOT_ROOM = 7;
const MOST_DOTS = 32;

/** How near these are to running out matters, so their axis starts at zero. */
const FROM_ZERO: ReadingKey[] = ["fc", "cc", "br"];

export interface Dot {
  point: TrendPoint;
  x: number;
  y: number;
}

export interface Plot {
  left: number;
  right: number;
  dots: Dot[];
  /** Too many dots to draw or name each one. */
  crowded: boolean;
  ticks: { text: string; y: number }[];
  /** The box around the whole band. */
  bandBox: { x: number; y: number; width: number; height: number };
  paths: { band: string; target: string; line: string };
}

/** The dates at the start, the middle and the end of the time axis. */
export function axisDates({ from, to }: Trend, now: number): string[] {
  const [start, end] = [Date.parse(from), Date.parse(to)];
  const pattern = end - start > 300 * DAY_MS ? "MMM yyyy" : "MMM d";
  return [start, (start + end) / 2, end].map((at) => (isSameDay(at, now) ? "Today" : format(at, pattern)));
}

/** Every point and band, with room for a word beyond a point that is out of range. */
function levelsSpanned(reading: ReadingKey, points: TrendPoint[]): number[] {
  const levels = points.flatMap(({ value, range }) => [value, range.min, range.max]);
  const [lowest, highest] = [FROM_ZERO.includes(reading) ? 0 : Math.min(...levels), Math.max(...levels)];
  const room = (highest - lowest) / 8;
  return [Math.max(0, lowest - room), points.some(({ level }) => level === "high") ? highest + room : highest];
}

/** Where everything in a trend is drawn. */
export function plotTrend({ reading, units, from, to, points }: Trend, width: number): Plot {
  const shown = (value: number) => (reading === "tempC" && units === "us" ? toFahrenheit(value) : value);
  const levelScale = scaleLinear(levelsSpanned(reading, points).map(shown), [PLOT_BOTTOM, PLOT_TOP]).nice();
  const yOf = (value: number) => levelScale(shown(value));

  const newestRange = points.slice(-1).map(({ range }) => range);
  const ticks: Plot["ticks"] = [];
  for (const level of [...newestRange.flatMap(({ min, max }) => [min, max]).map(shown), ...levelScale.domain()]) {
    const tick = { text: formatNumber(level, READINGS[reading].decimals), y: levelScale(level) };
    if (ticks.every(({ y }) => Math.abs(y - tick.y) >= TICK_HEIGHT)) ticks.push(tick);
  }

  const left = (Math.max(...ticks.map(({ text }) => text.length)) + 1.5) * DIGIT_WIDTH;
  const timeScale = scaleTime([new Date(from), new Date(to)], [left + DOT_ROOM, width - DOT_ROOM]);
  const dots = points.map((point) => ({ point, x: timeScale(new Date(point.at)), y: yOf(point.value) }));

  // A new range starts a little before its test, so that the dot sits within the band that judged it.
  const bands = [
    ...dots.map(({ x, point }, index) => ({ x: index === 0 ? left : x - DOT_ROOM / 2, ...point.range })),
    ...newestRange.map((range) => ({ x: width, ...range })),
  ];
  type Band = (typeof bands)[number];
  const across = ({ x }: { x: number }) => x;
  const paths = {
    band:
      area<Band>(
        across,
        ({ min }) => yOf(min),
        ({ max }) => yOf(max),
      ).curve(curveStepAfter)(bands) ?? "",
    target: line<Band>(across, ({ target }) => yOf(target)).curve(curveStepAfter)(bands) ?? "",
    line: line<Dot>(across, ({ y }) => y)(dots) ?? "",
  };
  const top = yOf(Math.max(...bands.map(({ max }) => max)));
  const bandBox = { x: left, y: top, width: width - left, height: yOf(Math.min(...bands.map(({ min }) => min))) - top };
  return { left, right: width, dots, crowded: dots.length > MOST_DOTS, ticks, bandBox, paths };
}

/** The dot that a tap meant. A miss above or below counts for less than a miss to the side. */
export function nearestDot(dots: Dot[], x: number, y: number): Dot | undefined {
  const distance = (dot: Dot) => Math.hypot(dot.x - x, (dot.y - y) / 4);
  return [...dots].sort((a, b) => distance(a) - distance(b))[0];
}
