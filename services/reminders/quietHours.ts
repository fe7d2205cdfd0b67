import { addDays } from "date-fns/addDays";
import { max } from "date-fns/max";
import { set } from "date-fns/set";

/** Minutes after midnight, in the phone's zone. They may span midnight. */
export interface QuietHours {
  on: boolean;
  from: number;
  until: number;
}

export const minuteOfDay = (at: Date) => at.getHours() * 60 + at.getMinutes();

export const atMinute = (day: Date, minute: number) =>
  set(day, { hours: Math.floor(minute / 60), minutes: minute % 60, seconds: 0, milliseconds: 0 });

/** The moment itself or, when it falls in quiet hours, their end. */
export function afterQuietHours(at: Date, { on, from, until }: QuietHours): Date {
  const minute = minuteOfDay(at);
  const isQuiet = from <= until ? minute >= from && minute < until : minute >= from || minute < until;
  const end = atMinute(addDays(at, minute < until ? 0 : 1), until);
  // In the hour that repeats when the clocks go back, the end may have passed once already.
  return on && isQuiet ? max([at, end]) : at;
}
