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

/** "today", "yesterday", "6 days ago", by the owner's calendar. */
export function dayOf(at: string, { situation, timeZone }: Inquiry): string {
  const [then, today] = [at, situation.now].map((time) => Date.parse(localDate(new Date(time), timeZone)));
  const ageMs = Math.max(0, (today ?? 0) - (then ?? 0));
  return ["today", "yesterday"][ageMs / DAY_MS] ?? formatAge(ageMs);
}

/** "9:40 AM". */
export const clockTime = (at: string, timeZone: string) => format(new TZDate(new Date(at), timeZone), "h:mm a");
