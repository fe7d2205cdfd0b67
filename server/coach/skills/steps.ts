import {
  everydayName,
  formatReading,
  formatReadingWithUnit,
  formatVolume,
  formatWait,
  readingInWords,
  waitBefore,
  type Step,
} from "@/engine";
import { sentences, type Inquiry, type Passage } from "../inquiry";
import { clockTime, productOf } from "./wording";

function purposeOf({ change }: Step): string {
  if (!change) return "";
  const { reading, from, to } = change;
  const span = `from ${formatReading(reading, from)} to ${formatReadingWithUnit(reading, to)}`;
  return ` to ${to < from ? "lower" : "raise"} ${readingInWords(reading)} ${span}`;
}

function describeStep(step: Step): string {
  const { dose, amountText, title, action, howTo, why, safety } = step;
  if (!dose) {
    const task = `${title}${amountText && `: ${amountText}`}${purposeOf(step)}.`;
    return sentences(task, action === "test" ? why.lead : action === "task" && !amountText && howTo[0]?.text, safety);
  }
  const exact = dose.exactText.startsWith(amountText) ? "" : ` (${dose.exactText})`;
  return sentences(
    action === "feed"
      ? `Load the floater or feeder with ${amountText}, ${dose.exactText}.`
      : `Add ${amountText} of ${productOf(dose.product, dose.strengthPct)}${exact}${purposeOf(step)}.`,
    dose.mustBuy && "It isn’t among your products, so this is for a typical one.",
    safety,
  );
}

/** The engine's steps in words, after any wait that is still running. */
export function describeSteps(steps: Step[], { situation, timeZone, question }: Inquiry): Passage {
  const firstProduct = steps.find(({ dose }) => dose)?.dose?.product;
  const wait = firstProduct && waitBefore(situation, firstProduct);
  const { volumeL } = question.figures;
  const lead = sentences(
    wait && `Your ${everydayName(wait.after)} is still mixing in. Wait until ${clockTime(wait.until, timeZone)} first.`,
    volumeL !== undefined && `This is for ${formatVolume(volumeL, situation.units)}.`,
  );
  const lines = steps.map((step, at) => {
    const pause = at < steps.length - 1 && step.waitMin > 0 && `Then wait ${formatWait(step.waitMin)}.`;
    return sentences(steps.length > 1 && `${at + 1}.`, describeStep(step), pause);
  });
  return { text: [lead, ...lines].filter(Boolean).join("\n"), steps };
}
