import {
  BLANK_STEP,
  PRODUCTS,
  describePortion,
  everydayName,
  type Dose,
  type Situation,
  type Step,
  type StepAction,
} from "@/engine";
import type { PlanStep } from "@/records/schemas";
import { derivedId } from "../derivedRecords";

type Shelf = Pick<Situation, "products" | "units">;

/** A stored step, with the engine's words for it. */
export type DetailedStep = PlanStep & { detail: Step };

export const isPending = (step: PlanStep) => step.doneAt === null && !step.skipped;

export const productOf = (step: DetailedStep | undefined) => step?.detail.dose?.product ?? null;

/** "½ jug of chlorine", "2 tablets", or else the step's title. */
export function stepInWords({ action, title, amountText, dose }: Step): string {
  if (!dose) return title;
  return action === "feed" ? amountText : `${amountText} of ${everydayName(dose.product)}`;
}

/** A step logs one entry, however often and on however many phones it is marked done. */
export const entryIdOf = (stepId: string) => derivedId(stepId, "entry");

/** The edits that put a step back as it was planned. */
export const reopened = ({ detail, amount }: DetailedStep) => ({
  doneAt: null,
  skipped: false,
  amount: detail.dose?.amount ?? amount,
  amountText: detail.amountText,
});

/** A step that is only words. */
export const plainStep = (words: Pick<Step, "title"> & Partial<Step>, why: string, ...notes: string[]): Step => ({
  ...BLANK_STEP,
  why: { title: "Why?", lead: why, inputs: [], formula: null, notes },
  ...words,
});

const PLAIN_TITLES: Record<StepAction, string> = {
  add: "Add the product",
  feed: "Fill the feeder",
  drain: "Drain and refill",
  test: "Test the water",
  task: "Task",
};

function doseFromShelf({ productId, amount }: PlanStep, { products, units }: Shelf): Dose | null {
  const product = products.find(({ id }) => id === productId);
  if (!product || !amount) return null;
  const { type, strengthPct } = product;
  const { exactText, measure } = describePortion({ type, strengthPct, amount }, products, units);
  const productText = `${strengthPct}% strength`;
  return {
    product: type,
    productId,
    strengthPct,
    mustBuy: false,
    productText,
    exact: amount,
    exactText,
    amount,
    measure,
  };
}

/** `detail` is optional on the wire, so a step without it is described from its other fields. */
export function withDetail(step: PlanStep, shelf: Shelf): DetailedStep {
  const { action, amountText, waitMin, whyText, detail } = step;
  if (detail) return { ...step, detail };
  const dose = doseFromShelf(step, shelf);
  const title = dose ? PRODUCTS[dose.product].name : PLAIN_TITLES[action];
  const safety = dose && "Follow the label, and never mix products.";
  return { ...step, detail: plainStep({ action, title, amountText, dose, waitMin, safety }, whyText) };
}
