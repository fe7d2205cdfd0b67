import { isSameDay } from "date-fns/isSameDay";
import {
  MINUTE_MS,
  everydayName,
  formatNumber,
  formatReading,
  formatSpan,
  isLiquid,
  readingUnit,
  type Step,
} from "@/engine";
import { formatClock, formatMoment, midSentence } from "../dates";
import { dotted } from "../wording";
import type { TimedRetest } from "./reminders";
import type { DetailedStep } from "./steps";
import { numberOf, type PlanView } from "./view";

/** "9:02 AM" today, and else "tomorrow, 9:02 AM", to sit inside a sentence. */
export const formatWhen = (at: string, now: string) =>
  isSameDay(at, now) ? formatClock(at) : midSentence(formatMoment(at, now));

/** "18:42", "3:05:00". */
export const formatCountdown = (ms: number) =>
  new Date(Math.ceil(ms / 1000) * 1000)
    .toISOString()
    .slice(11, 19)
    .replace(/^(00:)?0?/, "");

export function callToAction({ action, dose }: Step): string {
  if (action === "add") return dose && isLiquid(dose.product) ? "pour now" : "add now";
  return { feed: "slow feed", drain: "fresh water", test: "test", task: "to do" }[action];
}

export const NO_SWIMMING = "No swimming until the rescue ends.";

/** A rescue has no before-and-after strip, so its doses say where they lead. */
export function asRescueStep({ dose, safety, ...step }: Step): Step {
  const { change } = step;
  const aim = change && `From ${formatReading(change.reading, change.from)} to ${formatNumber(change.to, 1)}`;
  const unit = change && (readingUnit(change.reading, "metric") || "pH");
  return {
    ...step,
    dose: dose && aim ? { ...dose, productText: `${dose.productText}\n${aim} ${unit}` } : dose,
    safety: safety ? `${safety}\n${NO_SWIMMING}` : NO_SWIMMING,
  };
}

export const progressOf = ({ settled, steps }: PlanView) => `${settled.length} of ${steps.length} done`;

/** The headline of a plan with no step left. */
export function outcomeOf({ expired, steps }: PlanView): string {
  if (expired) return "Time for a new test";
  if (steps.length === 0) return "Nothing to add";
  return steps.some(({ skipped }) => skipped) ? "No steps left" : "All done";
}

/** When a later step's turn comes. */
export function stepTiming(plan: PlanView, step: DetailedStep): string {
  const { pending, wait, situation } = plan;
  const { dose, amountText } = step.detail;
  const before = pending[pending.indexOf(step) - 1];
  const turn = before && (before.waitMin ? "After the wait" : `After step ${numberOf(plan, before)}`);
  const when = turn ?? (wait ? `Ready at ${formatWhen(wait.until, situation.now)}` : "Next");
  return dotted(when, dose?.mustBuy && "must be bought", !dose && amountText);
}

export function retestTiming({ afterMin, product, dueAt }: TimedRetest, now: string): string {
  if (dueAt) return dueAt <= now ? "Due now" : `Due ${formatWhen(dueAt, now)}. We’ll remind you.`;
  const after = product ? `the ${everydayName(product)}` : "the last step";
  return `${formatSpan(afterMin * MINUTE_MS)} after ${after}. We’ll remind you.`;
}
