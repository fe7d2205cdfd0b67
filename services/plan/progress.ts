import { findRecord } from "@/database/records";
import { formatNumber, type Situation, type Step } from "@/engine";
import { laterThan } from "@/records/conflict";
import { additionInWords } from "../history/wording";
import type { Logbook } from "../logbook";
import { followUp } from "../rescue/stages";
import type { CurrentPlan } from "./current";
import { entryIdOf, reopened, type DetailedStep } from "./steps";

function entryFor({ title, amountText, dose, drainShare }: Step, { products, units }: Situation, instead?: number) {
  if (drainShare !== null) {
    const share = instead ?? drainShare;
    return { kind: "chore", text: `Replaced ${formatNumber(share * 100)}% of the water`, drainShare: share } as const;
  }
  if (!dose) return { kind: "chore", text: amountText ? `${title}: ${amountText}` : title } as const;

  const { product: type, productId, strengthPct } = dose;
  const amount = instead ?? dose.amount;
  const text = additionInWords({ type, strengthPct, amount }, products, units);
  return { kind: "chemical", text, productId, productType: type, strengthPct, amount } as const;
}

/**
 * Logs a step as the owner saw it, once. `instead` is what really went in, in litres or kilograms, or the share of the
 * water that was really replaced.
 */
export const finishStep = (logbook: Logbook, { situation, test }: CurrentPlan, step: DetailedStep, instead?: number) =>
  logbook.write(async (tx) => {
    const { poolId, takenAt } = test;
    const id = entryIdOf(step.id);
    if (!(await findRecord(tx.db, "logEntries", id))) {
      // Logged before its test, by a clock that runs behind another phone's, it would be ordered again.
      const at = laterThan(takenAt, tx.now());
      await tx.create("logEntries", { id, poolId, at, stepId: step.id, ...entryFor(step.detail, situation, instead) });
    }
    await followUp(tx, poolId);
  });

export const skipStep = (logbook: Logbook, { plan }: CurrentPlan, step: DetailedStep) =>
  logbook.write(async (tx) => {
    await tx.update("planSteps", step.id, { skipped: true });
    await followUp(tx, plan.poolId);
  });

/** Takes back a Done, with its entry, or a skip. */
export const undoStep = (logbook: Logbook, { plan }: CurrentPlan, step: DetailedStep) =>
  logbook.write(async (tx) => {
    await tx.remove("logEntries", entryIdOf(step.id));
    await tx.update("planSteps", step.id, reopened(step));
    await followUp(tx, plan.poolId);
  });
