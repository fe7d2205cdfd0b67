import {
  freshForMs,
  sanitizerReading,
  waitBefore,
  type Assessment,
  type PlanSummary,
  type RunningWait,
  type Step,
} from "@/engine";
import type { CurrentPlan } from "./current";
import { retestsOf, type TimedRetest } from "./reminders";
import { isPending, productOf, type DetailedStep } from "./steps";

/** A plan as it stands at this moment. */
export interface PlanView extends CurrentPlan {
  /** Done or skipped. */
  settled: DetailedStep[];
  /** Still to do, the current step first. Empty once the plan has expired. */
  pending: DetailedStep[];
  /** What holds back the current step or, after the last one, swimming. */
  wait: RunningWait | null;
  /** Before and after, but for the readings whose steps were skipped. */
  changes: PlanSummary["changes"];
  retests: TimedRetest[];
  /** The water has moved on since the test, so the plan no longer speaks for it. */
  expired: boolean;
  stabilizerKnown: boolean;
}

/** Whether the reading behind a step has grown too old to act on. */
function hasLapsed({ situation, test }: CurrentPlan, { readings }: Assessment, step?: Step): boolean {
  const sanitizer = sanitizerReading(situation.pool);
  const reading = step?.change?.reading ?? (step?.readings.includes("cya") ? "cya" : sanitizer);
  // A sanitizer or pH dose may come from an earlier test than the plan's own.
  const dosedFrom = step?.change && (reading === sanitizer || reading === "ph") ? readings[reading] : undefined;
  return Date.parse(situation.now) - Date.parse((dosedFrom ?? test).takenAt) >= freshForMs(reading);
}

/** The doses were solved together, so they all go with the first one that lapses. */
function hasExpired(current: CurrentPlan, open: DetailedStep[], assessment: Assessment): boolean {
  const lapsed = open.filter(({ detail }) => hasLapsed(current, assessment, detail));
  if (lapsed.some(({ action }) => action === "add" || action === "feed")) return true;
  return lapsed.length === open.length && hasLapsed(current, assessment);
}

export function viewPlan(current: CurrentPlan, assessment: Assessment): PlanView {
  const open = current.steps.filter(isPending);
  const expired = hasExpired(current, open, assessment);
  const pending = expired ? [] : open;
  const moved = current.steps.filter(({ skipped }) => !skipped).map(({ detail }) => detail.change?.reading);
  return {
    ...current,
    settled: current.steps.filter((step) => !isPending(step)),
    pending,
    wait: waitBefore(current.situation, productOf(pending[0])),
    changes: (current.plan.summary?.changes ?? []).filter(({ reading }) => moved.includes(reading)),
    retests: retestsOf(current).filter(
      ({ dueAt }) => dueAt !== null || pending.some(({ action }) => action !== "test"),
    ),
    expired,
    stabilizerKnown: assessment.readings.cya !== undefined,
  };
}

/** An open step's number, counting from the ones that are settled. */
export const numberOf = ({ settled, pending }: PlanView, step: DetailedStep) =>
  settled.length + pending.indexOf(step) + 1;

/** No chlorine is dosed while stabilizer is unknown or awaits a drain, so such a step offers other ways on. */
export const holdsBackChlorine = ({ stabilizerKnown }: PlanView, { action, detail }: DetailedStep) =>
  action === "drain" ? detail.change?.reading === "cya" : !stabilizerKnown && detail.readings.includes("cya");
