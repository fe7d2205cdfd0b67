import { findRecord } from "@/database/records";
import { judgeReading, makePlan, whyText, type DosingPlan, type PlanSummary, type Step } from "@/engine";
import { amend, derivedId } from "../derivedRecords";
import type { Transaction } from "../logbook";
import { basisOf, type StoredSummary } from "./basis";
import type { CurrentPlan } from "./current";
import { entryIdOf, isPending, productOf, type DetailedStep } from "./steps";

/** What a step is about, whatever its amount. */
const subjectOf = ({ dose, action, title }: Step) => dose?.product ?? (action === "drain" ? action : title);

/** These never come back, whereas a dose or a drain that fell short leaves a remainder. */
const closesSubject = ({ skipped, action }: DetailedStep) => skipped || action === "task";

async function unusedStepId(tx: Transaction, planId: string, step: Step, taken: DetailedStep[]): Promise<string> {
  for (let count = 1; ; count++) {
    const id = derivedId(planId, `${subjectOf(step)} ${count}`);
    if (taken.every((other) => other.id !== id) && !(await findRecord(tx.db, "logEntries", entryIdOf(id)))) return id;
  }
}

async function replacePendingSteps(tx: Transaction, { plan, steps: stored }: CurrentPlan, wanted: Step[]) {
  const steps = stored.filter((step) => !isPending(step));
  for (const detail of wanted) {
    const { action, dose, amountText, waitMin } = detail;
    const id = await unusedStepId(tx, plan.id, detail, steps);
    const fields = {
      planId: plan.id,
      order: (steps.at(-1)?.order ?? 0) + 1,
      action,
      productId: dose?.productId ?? null,
      amount: dose?.amount ?? null,
      amountText,
      waitMin,
      whyText: whyText(detail),
      detail,
    };
    const earlier = stored.find((step) => step.id === id);
    const saved = await (earlier ? amend(tx, "planSteps", earlier, fields) : tx.create("planSteps", { id, ...fields }));
    steps.push({ ...saved, detail });
  }
  for (const { id } of stored) if (steps.every((step) => step.id !== id)) await tx.remove("planSteps", id);
  return steps;
}

/** The engine describes what is left. The steps already done keep their before and after, and their retests. */
function summaryWithDoneSteps({ situation, plan, steps }: CurrentPlan, left: DosingPlan): PlanSummary {
  const { summary, assessment, predicted } = left;
  const done = steps.filter(({ doneAt }) => doneAt !== null);
  if (done.length === 0 || !plan.summary) return summary;

  const changes = plan.summary.changes.flatMap(({ reading }) => {
    const from = assessment.readings[reading]?.measured;
    const to = summary.changes.find((change) => change.reading === reading)?.to ?? predicted[reading];
    const wasMoved = done.some(({ detail }) => detail.change?.reading === reading);
    if (!wasMoved || from === undefined || to === undefined) return [];
    const judge = (value: number) =>
      judgeReading(situation.pool, reading, value, assessment.readings.cya?.value).severity;
    return { reading, from, to, fromSeverity: judge(from), toSeverity: judge(to) };
  });
  const retests = plan.summary.retests.filter(
    ({ product }) => !product || done.some((step) => productOf(step) === product),
  );
  return {
    ...summary,
    changes: [
      ...changes,
      ...summary.changes.filter(({ reading }) => changes.every((kept) => kept.reading !== reading)),
    ],
    retests: [
      ...retests,
      ...summary.retests.filter(({ product }) => retests.every((kept) => kept.product !== product)),
    ],
  };
}

/** Keeps the steps that are done or skipped, and has the engine work out the rest again. */
export async function calculate(tx: Transaction, current: CurrentPlan) {
  const declined = current.steps.flatMap((step) => (step.skipped && productOf(step)) || []);
  const left = makePlan({ ...current.situation, declined }, current.plan.kind);
  const closed = current.steps.filter((step) => !isPending(step) && closesSubject(step));
  const wanted = left.steps.filter((step) => closed.every(({ detail }) => subjectOf(detail) !== subjectOf(step)));
  const steps = await replacePendingSteps(tx, current, wanted);
  const summary: StoredSummary = { ...summaryWithDoneSteps(current, left), basis: basisOf({ ...current, steps }) };
  return { steps, summary };
}
