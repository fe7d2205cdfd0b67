import {
  freshForMs,
  sanitizerReading,
  waitBefore,
  type Assessment,
  type PlanSummary,
  type RunningWait,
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

/** The steps were solved together, so they all lapse with the first sanitizer or pH dose that is too old to pour. */
function hasExpired({ situation, test }: CurrentPlan, open: DetailedStep[], { readings }: Assessment): boolean {
  const sanitizer = sanitizerReading(situation.pool);
  const isStale = (takenAt: string) => Date.parse(situation.now) - Date.parse(takenAt) >= freshForMs(sanitizer);
  if (open.every(({ action }) => action === "task")) return isStale(test.takenAt);

  return open.some(({ action, detail: { change } }) => {
    if (action !== "add" && action !== "feed") return false;
    if (!change) return isStale(test.takenAt);
    return [sanitizer, "ph"].includes(change.reading) && isStale(readings[change.reading]?.takenAt ?? test.takenAt);
  });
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
    retests: retestsOf(current).filter(({ dueAt }) => dueAt !== null || pending.length > 0),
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
