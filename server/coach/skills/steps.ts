import {
  everydayName,
  formatNumber,
  formatReading,
  formatReadingWithUnit,
  formatVolume,
  formatWait,
  readingInWords,
  waitBefore,
  type Step,
} from "@/engine";
import { sentences, type Inquiry, type Passage } from "../inquiry";
import { matches } from "../language/patterns";
import { sizeOf } from "../shelf";
import { sum } from "../sums";
import { MEASURES } from "../vocabulary/doses";
import { clockTime, productOf } from "./wording";

function purposeOf({ change }: Step): string {
  if (!change) return "";
  const { reading, from, to } = change;
  const span = `from ${formatReading(reading, from)} to ${formatReadingWithUnit(reading, to)}`;
  return ` to ${to < from ? "lower" : "raise"} ${readingInWords(reading)} ${span}`;
}

/** The exact amount in the measure that the question asks for, where the step has it in none. */
function inMeasureAsked({ dose, amountText }: Step, inquiry: Inquiry): string | undefined {
  const measure = MEASURES.find(({ phrases }) => matches(inquiry.question.words, phrases));
  const size = dose && measure && sizeOf(measure.unit, dose.product, inquiry);
  if (!size || amountText.includes(measure.name)) return undefined;
  const count = dose.exact / size;
  return `The exact amount is ${formatNumber(count, count < 2 ? 2 : 1, 1)} ${measure.name}s.`;
}

function describeStep(step: Step, inquiry: Inquiry): string {
  const { dose, amountText, title, action, howTo, why, safety } = step;
  if (!dose) {
    const { pool, units } = inquiry.situation;
    const drained = step.drainShare ? ` (about ${formatVolume(step.drainShare * pool.volumeL, units)})` : "";
    const task = `${title}${amountText && `: ${amountText}`}${drained}${purposeOf(step)}.`;
    return sentences(task, action === "test" ? why.lead : action === "task" && !amountText && howTo[0]?.text, safety);
  }
  const exact = dose.exactText.startsWith(amountText) ? "" : ` (${dose.exactText})`;
  return sentences(
    action === "feed"
      ? `Load the floater or feeder with ${amountText}, ${dose.exactText}.`
      : `Add ${amountText} of ${productOf(dose.product, dose.strengthPct)}${exact}${purposeOf(step)}.`,
    action === "add" && inMeasureAsked(step, inquiry),
    dose.mustBuy && "It isn’t among your products, so this is for a typical one.",
    safety,
  );
}

/** The engine's steps in words, after any wait that is still running. */
export function describeSteps(steps: Step[], inquiry: Inquiry): Passage {
  const { situation, timeZone, question } = inquiry;
  const firstProduct = steps.find(({ dose }) => dose)?.dose?.product;
  const wait = firstProduct && waitBefore(situation, firstProduct);
  const { volumeL } = question.figures;
  const lead = sentences(
    wait && `Your ${everydayName(wait.after)} is still mixing in. Wait until ${clockTime(wait.until, timeZone)} first.`,
    volumeL !== undefined && `This is for ${formatVolume(volumeL, situation.units)}.`,
  );
  const lines = steps.map((step, at) => {
    const pause = at < steps.length - 1 && step.waitMin > 0 && `Then wait ${formatWait(step.waitMin)}.`;
    return sentences(steps.length > 1 && `${at + 1}.`, describeStep(step, inquiry), pause);
  });
  return { text: [lead, ...lines].filter(Boolean).join("\n"), steps };
}

/** All that the steps pour of their one product, over any rounds. */
export function totalOf(steps: Step[]) {
  const doses = steps.flatMap(({ dose }) => dose ?? []);
  const [first] = doses;
  return (
    first && { product: first.product, strengthPct: first.strengthPct, exact: sum(doses.map(({ exact }) => exact)) }
  );
}
