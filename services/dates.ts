import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { isSameYear } from "date-fns/isSameYear";

// Times in words, in the phone's own zone.

type Moment = Date | string | number;

/** "9:02 AM". */
export const formatClock = (at: Moment) => format(at, "h:mm a");

/** "2027-07-31". */
export const localDay = (at: Moment) => format(at, "yyyy-MM-dd");

/** "Jul 31, 2025". */
export const formatDate = (at: Moment) => format(at, "MMM d, yyyy");

const NEAR_DAYS: Record<number, string> = { [-1]: "Yesterday", 0: "Today", 1: "Tomorrow" };

/** "Today", "Sat, Jul 31", "Jul 31, 2025". */
export const formatDay = (at: Moment, now: Moment) =>
  NEAR_DAYS[differenceInCalendarDays(at, now)] ?? (isSameYear(at, now) ? format(at, "EEE, MMM d") : formatDate(at));

/** "Today, 9:02 AM". */
export const formatMoment = (at: Moment, now: Moment) => `${formatDay(at, now)}, ${formatClock(at)}`;

/** A day or a moment inside a sentence: "tomorrow, 9:02 AM", but "Sat, Jul 31". */
export const midSentence = (when: string) => when.replace(/^(Yesterday|Today|Tomorrow)/, (day) => day.toLowerCase());
