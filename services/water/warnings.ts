import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { startOfDay } from "date-fns/startOfDay";
import { warningsSince } from "@/database/warnings";
import type { Warning } from "@/records/schemas";
import type { Logbook } from "../logbook";

const SUBJECTS: Record<Warning["kind"], string> = {
  rain: "Heavy rain",
  heat: "Heat wave",
  fc_drop: "Chlorine runs low",
};

/** "Heavy rain tomorrow". It is worded on the phone, so that it stays true between syncs. */
export function warningTitle({ kind, forAt }: Pick<Warning, "kind" | "forAt">, now: Date): string {
  const daysAhead = Math.max(0, differenceInCalendarDays(forAt, now));
  return `${SUBJECTS[kind]} ${["today", "tomorrow"][daysAhead] ?? `on ${format(forAt, "EEEE")}`}`;
}

/** Soonest first. A warning whose day is over goes, even if the phone has not synced since. */
export async function currentWarnings({ db, now }: Logbook, poolId: string): Promise<Warning[]> {
  const warnings = await warningsSince(db, poolId, startOfDay(now()).toISOString());
  return warnings.sort((one, other) => Date.parse(one.forAt) - Date.parse(other.forAt));
}

export const isAboutWeather = ({ kind }: Warning) => kind !== "fc_drop";
