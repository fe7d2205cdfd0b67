import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { formatNumber, type Units } from "@/engine";

const MM_PER_INCH = 25.4;

/** An inch in a day: enough to dilute the water and wash dirt in. */
export const HEAVY_RAIN_MM = 25;
/** 90 °F. */
export const HOT_DAY_C = 32;

/** "1.8 in", "45 mm". */
export const formatRain = (rainMm: number, units: Units) =>
  units === "us" ? `${formatNumber(rainMm / MM_PER_INCH, rainMm < 2 ? 2 : 1)} in` : `${formatNumber(rainMm)} mm`;

/** "Thursday", from "2027-06-03". */
export const weekdayOf = (date: string) => format(parseISO(date), "EEEE");

/** "yesterday", "today", "tomorrow" or "on Thursday". */
export function dayInWords(date: string, today: string): string {
  const daysAhead = differenceInCalendarDays(parseISO(date), parseISO(today));
  return ["yesterday", "today", "tomorrow"][daysAhead + 1] ?? `on ${weekdayOf(date)}`;
}
