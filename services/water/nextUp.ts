import { everydayName, listInWords, type Measure } from "@/engine";
import { productOf, stepInWords } from "../plan/steps";
import { numberOf, type PlanView } from "../plan/view";
import { formatWhen, outcomeOf, progressOf } from "../plan/wording";
import { RESCUE_STAGES } from "../rescue/state";
import { stageNames, stageNumber, stageStep } from "../rescue/wording";
import type { Water } from "./current";

/** The plan or the rescue in three lines. */
export interface NextUp {
  kind: "step" | "wait" | "rescue" | "settled";
  kicker: string;
  title: string;
  detail?: string;
  measure?: Measure;
  /** What invites a tap, when there is something to do right now. */
  call?: string;
}

const lowerFirst = (words: string) => words.charAt(0).toLowerCase() + words.slice(1);

function openStepOrWait({ pending, settled, wait, situation }: PlanView): Omit<NextUp, "kicker"> | null {
  const [step, later] = pending.map(({ detail }) => detail);
  if (wait) {
    const then = step ? `, then ${lowerFirst(stepInWords(step))}` : "";
    return { kind: "wait", title: wait.title, detail: `Until ${formatWhen(wait.until, situation.now)}${then}` };
  }
  if (!step) return null;
  const detail = later && `Then ${lowerFirst(stepInWords(later))}`;
  return {
    kind: "step",
    title: stepInWords(step),
    detail,
    measure: step.dose?.measure,
    call: settled.length > 0 ? "Go on" : "Start",
  };
}

function inPlan(plan: PlanView): NextUp {
  const [step] = plan.pending;
  const progress = step ? `step ${numberOf(plan, step)} of ${plan.steps.length}` : progressOf(plan);
  const kicker = plan.steps.length > 0 ? `Your plan · ${progress}` : "Your plan";
  const added = new Set(plan.steps.flatMap((done) => (done.doneAt && productOf(done)) || []));
  const detail =
    added.size > 0 ? `You added ${listInWords([...added].map(everydayName))}` : plan.plan.summary?.advice[0]?.title;
  return { kicker, ...(openStepOrWait(plan) ?? { kind: "settled", title: outcomeOf(plan), detail }) };
}

/** Null when all that the water needs is a new test, which its status already says. */
export function nextUp(water: Water): NextUp | null {
  const { plan, rescue } = water;
  if (!rescue) return plan && (!plan.expired || plan.wait) ? inPlan(plan) : null;

  const { stage } = rescue;
  const kicker = `Algae rescue · stage ${stageNumber(stage)} of ${RESCUE_STAGES.length}`;
  const open = plan && openStepOrWait(plan);
  return {
    kicker,
    ...(open ?? { kind: "rescue", title: stageStep(stage, water).title, detail: stageNames(water)[stage].detail }),
  };
}
