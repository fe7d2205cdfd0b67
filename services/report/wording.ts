import { format } from "date-fns/format";
import { isSameYear } from "date-fns/isSameYear";
import { formatReading, formatReadingWithUnit, type Units } from "@/engine";
import { formatDate } from "../dates";
import type { Trend } from "../history/trend";
import type { ReadingTally, Week } from "./weeklyReport";

export const timesInWords = (times: number) => ["once", "twice"][times - 1] ?? `${times} times`;

/** "Jun 8 – Jun 14". */
export const describeWeek = ({ from, to }: Week, today: Date | number) =>
  `${format(from, "MMM d")} – ${isSameYear(to, today) ? format(to, "MMM d") : formatDate(to)}`;

/** "3.5–5.0 ppm · low once". */
export function describeTally({ reading, least, most, low, high }: ReadingTally, units: Units): string {
  const [lowest, highest] = [least, most].map((value) => formatReading(reading, value, units));
  const span = `${lowest === highest ? "" : `${lowest}–`}${formatReadingWithUnit(reading, most, units)}`;
  const misses = [low > 0 && `low ${timesInWords(low)}`, high > 0 && `high ${timesInWords(high)}`].filter(Boolean);
  return `${span} · ${misses.join(", ") || "in range"}`;
}

/** Null with fewer than two tests. */
export function describeTrend({ reading, points: [first, ...later] }: Trend): string | null {
  const last = later.at(-1);
  if (!first || !last) return null;
  const end = formatReadingWithUnit(reading, last.value);
  if (first.value === last.value) return `It began and ended the week at ${end}.`;
  return `It ${last.value > first.value ? "rose" : "fell"} from ${formatReading(reading, first.value)} to ${end} over the week.`;
}
