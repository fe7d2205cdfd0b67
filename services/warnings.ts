import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import type { Warning } from "@/records/schemas";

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
