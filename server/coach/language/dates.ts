import { NUMBER_WORDS } from "../vocabulary/figures";
import { PERIODS, WEEKDAYS } from "../vocabulary/history";
import { matches } from "./patterns";

export const LONGEST_DAYS = 365;

/** How far back a question looks: "this week", "the last ten days". */
export function daysSpanned(words: string[]): number | undefined {
  const period = PERIODS.find(({ phrases }) => matches(words, phrases));
  if (!period) return undefined;
  const count = words[words.indexOf(period.unit) - 1] ?? "";
  return Math.min(LONGEST_DAYS, period.days * (Number.parseInt(count) || Number(NUMBER_WORDS[count]) || 1));
}

/** How many days ago the one day is that a question names: "yesterday", "six days back", "on Saturday". */
export function daysAgoNamed(words: string[], todaysWeekday: number): number | undefined {
  if (matches(words, "day before yesterday")) return 2;
  if (matches(words, "yesterday, yesterdays")) return 1;
  const weekday = WEEKDAYS.findIndex((names) => matches(words, names));
  if (weekday >= 0) return (todaysWeekday - weekday + 7) % 7 || 7;
  return matches(words, "days|week|weeks|month|months ago|back|earlier") ? daysSpanned(words) : undefined;
}
