import { ValidationError, array, object } from "yup";
import {
  MINUTE_MS,
  PLAN_KINDS,
  UNIT_SYSTEMS,
  makePlan,
  waitBefore,
  whyText,
  type Situation,
  type Step,
} from "@/engine";
import { between, instant, oneOf } from "@/records/fields";
import { MAX_AMOUNT, poolSchema, productSchema, testSchema } from "@/records/schemas";

const product = productSchema.pick(["type", "strengthPct", "containerSize", "containerUnit", "tabletGrams"]);
const addition = product
  .pick(["type", "strengthPct"])
  .shape({ at: instant().required(), amount: between(0, MAX_AMOUNT).required() });

const NOT_AN_OBJECT = "A request must be a JSON object";
const requestSchema = object({
  now: instant().required(),
  units: oneOf(UNIT_SYSTEMS).default("us"),
  kind: oneOf(PLAN_KINDS).default("routine"),
  pool: poolSchema.pick(["kind", "volumeL", "sanitizer", "surface", "equipment", "targets"]).required(),
  products: array(product).default([]),
  tests: array(testSchema.omit(["id", "poolId", "updatedAt", "deleted", "source"])).default([]),
  additions: array(addition).default([]),
  drains: array(object({ at: instant().required(), share: between(0, 1).required() })).default([]),
})
  .typeError(NOT_AN_OBJECT)
  .required(NOT_AN_OBJECT);

const stepReply = (step: Step) => ({
  action: step.action,
  title: step.title,
  product: step.dose?.product,
  strengthPct: step.dose?.strengthPct,
  mustBuy: step.dose?.mustBuy,
  exact: step.dose?.exact,
  amount: step.dose?.amount,
  share: step.drainShare ?? undefined,
  amountText: step.amountText || step.title,
  howTo: step.howTo.map(({ text }) => text),
  safety: step.safety,
  waitMin: step.waitMin,
  waitReason: step.waitReason,
  whyText: whyText(step),
});

function planReply({ kind, ...request }: ReturnType<typeof requestSchema.validateSync>) {
  const situation: Situation = { ...request, rescueRunning: false };
  const { assessment, predicted, steps, summary } = makePlan(situation, kind);
  const wait = waitBefore(situation, steps[0]?.dose?.product ?? null);
  return {
    engineVersion: summary.engineVersion,
    status: assessment.status,
    canSwim: assessment.swim === "yes",
    verdict: `${assessment.verdict}. ${assessment.reason}`,
    predicted,
    waitFirstMin: wait ? Math.ceil((Date.parse(wait.until) - Date.parse(request.now)) / MINUTE_MS) : 0,
    steps: steps.map(stepReply),
    advice: summary.advice,
    retests: summary.retests,
  };
}

/** One line of JSON in; the plan, or what is wrong with the request, out. */
export function answerPlanRequest(line: string) {
  try {
    return planReply(requestSchema.validateSync(JSON.parse(line.trim()), { stripUnknown: true }));
  } catch (error) {
    if (error instanceof SyntaxError) return { error: `The line is not JSON: ${error.message}` };
    if (error instanceof ValidationError) return { error: error.message };
    throw error;
  }
}
