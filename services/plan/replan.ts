import { activePlans, entriesOfSteps, openPlanReminders } from "@/database/plans";
import { findRecord, findVersion, livePools } from "@/database/records";
import { describePortion, formatNumber, type Situation } from "@/engine";
import type { LogEntry, Pool, Test } from "@/records/schemas";
import { amend, canonical, derivedId } from "../derivedRecords";
import type { Edits, Logbook, Transaction } from "../logbook";
import { isOutdated } from "./basis";
import { calculate } from "./calculate";
import { findPlan, loadNewestTest, planKindFor, type CurrentPlan } from "./current";
import { setReminders } from "./reminders";
import { entryIdOf, isPending, reopened, type DetailedStep } from "./steps";

function amountLogged({ detail }: DetailedStep, entry: LogEntry, { products, units }: Situation): string {
  const { productType: type, strengthPct, amount, drainShare } = entry;
  if (canonical([amount, drainShare]) === canonical([detail.dose?.amount, detail.drainShare])) return detail.amountText;
  if (drainShare) return `${formatNumber(drainShare * 100)}% of the water`;
  return type && strengthPct && amount
    ? describePortion({ type, strengthPct, amount }, products, units).amountText
    : "";
}

/** The history is the truth: a step is done while its entry exists, with that entry's time and amount. */
async function followEntries(tx: Transaction, current: CurrentPlan): Promise<CurrentPlan> {
  const entries = await entriesOfSteps(
    tx.db,
    current.steps.map(({ id }) => id),
  );

  async function editsTo(step: DetailedStep): Promise<Edits<"planSteps">> {
    const entry = entries.find(({ stepId }) => stepId === step.id);
    if (entry) {
      const amountText = amountLogged(step, entry, current.situation);
      return { doneAt: entry.at, skipped: false, amount: entry.amount ?? step.amount, amountText };
    }
    const wasDeleted = step.doneAt !== null && (await findVersion(tx.db, "logEntries", entryIdOf(step.id)))?.deleted;
    return wasDeleted ? reopened(step) : {};
  }

  const steps: DetailedStep[] = [];
  for (const step of current.steps) {
    steps.push({ ...(await amend(tx, "planSteps", step, await editsTo(step))), detail: step.detail });
  }
  return { ...current, steps };
}

async function startPlan(tx: Transaction, test: Test, situation: Situation): Promise<CurrentPlan> {
  const kind = planKindFor(situation);
  const id = derivedId(test.id, kind);
  const plan = await tx.create("plans", { id, poolId: test.poolId, testId: test.id, kind, status: "active" });
  return { situation, test, plan, steps: [] };
}

async function updatePlan(tx: Transaction, test: Test, situation: Situation, edited: boolean): Promise<CurrentPlan> {
  const found = await findPlan(tx, test, situation);
  const current = found ? await followEntries(tx, found) : await startPlan(tx, test, situation);
  const outdated = !found || (isOutdated(current) ?? edited);
  const { steps, summary } = outdated ? await calculate(tx, current) : { ...current, summary: current.plan.summary };
  const plan = await amend(tx, "plans", current.plan, { summary, status: steps.some(isPending) ? "active" : "done" });
  return { ...current, plan, steps };
}

/**
 * Gives the newest test its plan, supersedes any other, and sets the reminders. It writes only what changed, and
 * what it changes never depends on the clock, so phones that run it after each other's changes come to rest.
 * A plan that came without its basis is worked out again only when `edited`.
 */
export async function settlePlans(tx: Transaction, pool: Pool, { edited = false } = {}): Promise<CurrentPlan | null> {
  const { test, situation } = await loadNewestTest(tx, pool);
  const current = test ? await updatePlan(tx, test, situation, edited) : null;
  for (const { id } of await activePlans(tx.db, pool.id)) {
    if (id !== current?.plan.id) await tx.update("plans", id, { status: "superseded" });
  }
  if (current) await setReminders(tx, current);
  else for (const { id } of await openPlanReminders(tx.db, pool.id)) await tx.remove("reminders", id);
  return current;
}

/** Call it after any change to a pool, its products or its history. */
export const replan = (logbook: Logbook, poolId: string) =>
  logbook.write(async (tx) => {
    const pool = await findRecord(tx.db, "pools", poolId);
    return pool && settlePlans(tx, pool, { edited: true });
  });

/** Call it after a pull, or a change of units. */
export const reconcilePlans = (logbook: Logbook) =>
  logbook.write(async (tx) => {
    for (const pool of await livePools(tx.db)) await settlePlans(tx, pool);
  });
