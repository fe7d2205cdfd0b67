import type { Survey } from "../knowledge/survey";
import { scheduleWaits } from "../planner/waits";
import { PRODUCTS } from "../products";
import type { Dosing, Move } from "../reasons";
import { BLANK_STEP, type ReadingChange, type Step } from "../results";
import type { Situation } from "../situation";
import { describeStock, formatExact, formatPourable, measureOf } from "./amounts";
import { drainInWords } from "./drainSteps";
import { handlingOf } from "./handling";
import type { StepWords } from "./stepWords";
import { taskInWords } from "./taskSteps";
import { testInWords } from "./testSteps";
import { waitReason } from "./waits";
import { explainDose } from "./why";

/** Each part of a split dose takes its even share of the way. */
function changeOf({ working, part }: Dosing): ReadingChange | null {
  if (working.kind !== "ph" && (working.kind !== "level" || working.basis.kind === "soak")) return null;
  const after = (parts: number) => working.from + ((working.to - working.from) * parts) / part.of;
  const reading = working.kind === "ph" ? "ph" : working.reading;
  return { reading, from: after(part.number - 1), to: part.number === part.of ? working.to : after(part.number) };
}

function doseInWords(dose: Dosing, situation: Situation): StepWords {
  const { stock, exact, pourable, part, working } = dose;
  const { name } = PRODUCTS[stock.type];
  return {
    action: working.kind === "feed" ? "feed" : "add",
    title: part.of > 1 ? `${name}, part ${part.number} of ${part.of}` : name,
    amountText: formatPourable(pourable),
    dose: {
      product: stock.type,
      productId: stock.id ?? null,
      strengthPct: stock.strengthPct,
      mustBuy: stock.mustBuy,
      productText: describeStock(stock),
      exact,
      exactText: working.kind === "feed" ? `for ${working.days} days` : formatExact(stock.type, exact, situation.units),
      amount: pourable.amount,
      measure: measureOf(pourable),
    },
    change: changeOf(dose),
    ...handlingOf(stock.type, situation.pool),
    why: explainDose(dose, situation),
  };
}

function moveInWords(move: Move, situation: Situation): StepWords {
  switch (move.kind) {
    case "dose":
      return doseInWords(move, situation);
    case "drain":
      return { action: "drain", ...drainInWords(move, situation) };
    case "test":
      return { action: "test", ...testInWords(move) };
    case "task":
      return taskInWords(move, situation);
  }
}

/** Moves as the steps that an owner reads, each with the wait that follows it. */
export function describeMoves({ situation, timeline }: Survey, moves: Move[]): Step[] {
  const products = moves.map((move) => (move.kind === "dose" ? move.stock.type : null));
  const waits = scheduleWaits(products, timeline.additions, timeline.now);
  return moves.map((move, index) => {
    const wait = waits[index];
    return {
      ...BLANK_STEP,
      ...(wait && { waitMin: wait.minutes, waitReason: waitReason(wait) }),
      ...moveInWords(move, situation),
    };
  });
}
