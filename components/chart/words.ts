import { formatReading, type Level, type Range } from "@/engine";
import type { Trend, TrendPoint } from "@/services/history/trend";

export const LEVEL_WORDS: Record<Level, string> = { low: "Low", ok: "OK", high: "High" };

/** "Low 1.0" and, for a tight spot, "Low". */
export const flagTexts = ({ reading, units }: Trend, { level, value }: TrendPoint) => [
  `${LEVEL_WORDS[level]} ${formatReading(reading, value, units)}`,
  LEVEL_WORDS[level],
];

/** Temperature is a matter of taste, and some readings are simply best at none. */
export const hasTarget = ({ reading }: Trend, range: Range) => reading !== "tempC" && range.target > 0;

/** "In range 3–10 · target 4.6". */
export function bandText(trend: Trend, range: Range): string {
  const brief = (value: number) => formatReading(trend.reading, value, trend.units).replace(/\.0$/, "");
  const target = hasTarget(trend, range) ? ` · target ${brief(range.target)}` : "";
  return `In range ${brief(range.min)}–${brief(range.max)}${target}`;
}
