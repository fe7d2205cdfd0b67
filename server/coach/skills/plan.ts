import {
  doseToLevel,
  formatWait,
  listInWords,
  makePlan,
  sanitizerReading,
  type DosingPlan,
  type ReadingKey,
  type Step,
} from "@/engine";
import { sentences, type Inquiry, type Passage } from "../inquiry";
import { ADDED_FOR } from "../language/chemicals";
import { isForRescue } from "../question";
import { isDosable, likeliestOf, moversOf } from "../shelf";
import { describeReading } from "./readings";
import { describeSteps } from "./steps";
import { productOf } from "./wording";

/** The plan that the app would make, or the rescue's when the question is about shocking. */
export function planFor({ situation, question }: Inquiry): DosingPlan {
  const { pool } = situation;
  const onTablets = question.products.includes("trichlor_tab") && pool.sanitizer !== "bromine";
  const sanitizer = onTablets ? "tablet" : pool.sanitizer;
  return makePlan({ ...situation, pool: { ...pool, sanitizer } }, isForRescue(question) ? "algae" : "routine");
}

export function answerPlan(inquiry: Inquiry): Passage {
  const { steps, assessment, summary } = planFor(inquiry);
  if (steps.length > 0) return describeSteps(steps, inquiry);
  return { text: sentences("There is nothing to add right now.", assessment.reason, summary.advice[0]?.text) };
}

function concerns({ dose, change, readings }: Step, reading: ReadingKey): boolean {
  if (dose) return (change?.reading ?? ADDED_FOR[dose.product]) === reading;
  return change?.reading === reading || readings.includes(reading);
}

export function stepsFor(readings: ReadingKey[], { steps }: DosingPlan): Step[] {
  // Chlorine is held back by a stabilizer that is unknown or past its limit, so those steps answer for it.
  const isHeldBack = readings.includes("fc") && !steps.some((step) => step.dose && concerns(step, "fc"));
  const isCause = (step: Step) => isHeldBack && !step.dose && concerns(step, "cya");
  return steps.filter((step) => isCause(step) || readings.some((reading) => concerns(step, reading)));
}

/** The same move with the product that the question names, where the plan has another. */
function withNamedProduct(steps: Step[], reading: ReadingKey, inquiry: Inquiry): Step[] {
  const poured = steps.filter(({ action, change }) => action === "add" && change);
  const [from, to] = [poured[0]?.change?.from, poured.at(-1)?.change?.to];
  if (from === undefined || to === undefined || !isDosable(reading)) return steps;
  const type = likeliestOf(moversOf(reading, to > from), inquiry);
  const isOther = type && inquiry.question.products.includes(type) && type !== poured[0]?.dose?.product;
  return isOther ? doseToLevel(inquiry.situation, { reading, from, to, product: type }) : steps;
}

/** "In your plan, muriatic acid comes first, with a wait of 30 min." */
function whatComesFirst(planned: Step[], plan: DosingPlan): string | undefined {
  const last = planned.findLast(({ dose }) => dose);
  const earlier = plan.steps.slice(0, last ? plan.steps.indexOf(last) : 0).filter((step) => !planned.includes(step));
  const names = [...new Set(earlier.map(({ dose, action }) => (dose ? productOf(dose.product) : `a ${action}`)))];
  const waitMin = earlier.at(-1)?.waitMin;
  if (names.length === 0) return undefined;
  return `Your plan puts ${listInWords(names)} first${waitMin ? `, then a wait of ${formatWait(waitMin)}` : ""}.`;
}

/** The plan's own steps for some readings, so that the coach and the plan never disagree. */
export function answerFromPlan(readings: ReadingKey[], inquiry: Inquiry): Passage {
  const { question, water, situation } = inquiry;
  const plan = planFor(inquiry);
  const planned = stepsFor(readings, plan);
  const [only] = readings;
  const steps = only && readings.length === 1 ? withNamedProduct(planned, only, inquiry) : planned;

  const idle = readings.filter((reading) => !planned.some((step) => step.dose && concerns(step, reading)));
  const standings = idle.map((reading) => describeReading(reading, inquiry));
  if (steps.length === 0) {
    const isOff = idle.some((reading) => (water.readings[reading]?.level ?? "ok") !== "ok");
    const isUntested = idle.some((reading) => !water.readings[reading]);
    const lead = sentences(isUntested ? "Test before you add any." : "Add none for now.", ...standings);
    const rest = isOff && plan.steps.length > 0 ? describeSteps(plan.steps, inquiry) : null;
    return rest
      ? { ...rest, text: `${lead} Your plan is:\n${rest.text}` }
      : { text: sentences(lead, isOff && plan.summary.advice[0]?.text) };
  }

  const unused = question.products.filter(
    (type) => readings.includes(ADDED_FOR[type]) && !steps.some(({ dose }) => dose?.product === type),
  );
  const isShock = plan.kind === "algae" && readings.includes(sanitizerReading(situation.pool));
  const lines = [
    sentences(
      unused.length > 0 && `You need no ${listInWords(unused.map((type) => productOf(type)))} for now.`,
      ...standings,
    ),
    describeSteps(steps, inquiry).text,
    sentences(
      isShock && "That is the shock level. Hold it there until the water is clear, and stay out until it has fallen.",
      whatComesFirst(planned, plan),
    ),
  ];
  return { text: lines.filter(Boolean).join("\n"), steps };
}
