import { TZDate } from "@date-fns/tz";
import { format } from "date-fns/format";
import { DAY_MS, PRODUCTS, READINGS, formatAge, formatNumber, type ProductType, type ReadingKey } from "@/engine";
import { localDate } from "@/records/localTime";
import { sentences, type Inquiry } from "../inquiry";

/** "10% liquid chlorine", "baking soda". */
export const productOf = (type: ProductType, strengthPct = 100) =>
  sentences(strengthPct < 100 && `${formatNumber(strengthPct, 2)}%`, PRODUCTS[type].name.toLowerCase());

/** "free chlorine (FC)", "pH". */
export function nameOf(reading: ReadingKey): string {
  const { name, abbreviation } = READINGS[reading];
  return reading === "ph" ? name : sentences(name.toLowerCase(), abbreviation && `(${abbreviation})`);
}

/** Whole days, by the owner's calendar. */
export function daysSince(at: string, { situation, timeZone }: Inquiry): number {
  const [then = 0, today = 0] = [at, situation.now].map((time) => Date.parse(localDate(new Date(time), timeZone)));
  return Math.max(0, today - then) / DAY_MS;
}

/** "today", "yesterday", "6 days ago". */
export function dayOf(at: string, inquiry: Inquiry): string {
  const days = daysSince(at, inquiry);
  return ["today", "yesterday"][days] ?? formatAge(days * DAY_MS);
}

/** "9:40 AM". */
export const clockTime = (at: string, timeZone: string) => format(new TZDate(new Date(at), timeZone), "h:mm a");

export const daysBefore = (days: number, { situation }: Inquiry) =>
  new Date(Date.parse(situation.now) - days * DAY_MS).toISOString();
