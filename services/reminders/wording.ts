import type { Reminder } from "@/records/schemas";
import { formatDay, formatMoment, midSentence } from "../dates";

const USUAL_TITLES: Record<Reminder["kind"], string> = {
  retest: "Test the water",
  chore: "Pool chore",
  wait: "The wait is over",
  warning: "Check on your water",
};

export const reminderTitle = ({ kind, text }: Pick<Reminder, "kind" | "text">) => text || USUAL_TITLES[kind];

export function repeatInWords(days: number | null): string {
  if (days === null) return "Once";
  if (days === 1) return "Daily";
  if (days === 7) return "Weekly";
  return days % 7 === 0 ? `Every ${days / 7} weeks` : `Every ${days} days`;
}

/** "Retest · due today, 1:42 PM". Once it is due, the time of day no longer matters. */
export function reminderDetail({ kind, dueAt, repeatDays }: Reminder, now: Date): string {
  const sort = repeatDays ? repeatInWords(repeatDays) : kind === "retest" ? "Retest" : "Reminder";
  const when = new Date(dueAt) <= now ? formatDay(dueAt, now) : formatMoment(dueAt, now);
  return `${sort} · due ${midSentence(when)}`;
}
