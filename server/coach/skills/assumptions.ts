import { formatNumber, listInWords, readingInWords, sanitizerReading } from "@/engine";
import { sentences, type Inquiry } from "../inquiry";
import type { Spot } from "../language/numbers";
import { strengthsTyped } from "../shelf";
import type { Intent } from "../intents";

/** A number with the word that it counts: “8 guests”. */
function quote({ typed, after: [next] }: Spot): string {
  if (next?.text === "%") return `“${typed}%”`;
  return `“${sentences(typed, /s$|^ppm$/.test(next?.text ?? "") && next?.topical && next.text)}”`;
}

/** What was read into a question that didn't say it, and each of its numbers that the amounts take no account of. */
export function describeAssumptions(intent: Intent, inquiry: Inquiry): string {
  const { assumed, absent, unused, amounts, tapWater } = inquiry.question.figures;
  const guessed = assumed.map((reading) => (reading === "fc" ? sanitizerReading(inquiry.situation.pool) : reading));
  const strengths = strengthsTyped(inquiry);
  const hasIdleAmount = intent !== "whatIf" && amounts.some(({ isContainer }) => !isContainer);
  const leftOut = [
    ...unused.map(quote),
    ...strengths.flatMap(({ type, pct }) => (type ? [] : `“${pct}%”`)),
    ...(tapWater && intent !== "drain" ? ["the tap water"] : []),
    ...(hasIdleAmount ? ["the amount that you named"] : []),
  ];
  return sentences(
    guessed.length > 0 && `I took you to mean ${listInWords(guessed.map(readingInWords))}.`,
    absent.length > 0 && `I took ${listInWords(absent.map(readingInWords))} to be at zero.`,
    ...strengths.map(
      ({ labelPct, pct }) =>
        pct !== labelPct && `I took ${labelPct}% for laundry bleach, which doses as ${formatNumber(pct, 2)}%.`,
    ),
    leftOut.length > 0 && `I made no allowance for ${listInWords(leftOut)}.`,
  );
}
