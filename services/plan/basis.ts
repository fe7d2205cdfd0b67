import { READING_KEYS, type PlanSummary } from "@/engine";
import { canonical, digest } from "../derivedRecords";
import type { CurrentPlan } from "./current";
import { isPending } from "./steps";

/** What a plan's open steps were worked out from. */
interface Basis {
  digest: string;
  /** The steps that were already done or skipped. */
  settled: string[];
}

export type StoredSummary = PlanSummary & { basis?: Basis };

/** Steps done just as planned are left out: the plan was solved as a whole, and already allows for them. */
function inputsOf({ situation, test, steps }: CurrentPlan) {
  const { units, pool, products, tests, additions, drains } = situation;
  const planned = steps.flatMap(({ doneAt: at, detail: { dose, drainShare: share } }) => {
    if (at === null || at < test.takenAt) return [];
    return canonical(
      dose ? { at, type: dose.product, strengthPct: dose.strengthPct, amount: dose.amount } : { at, share },
    );
  });
  return [
    units,
    [pool.kind, pool.volumeL, pool.sanitizer, pool.surface, { ...pool.equipment, ...pool.targets }],
    products.map((own) => [own.id, own.type, own.strengthPct, own.containerSize, own.containerUnit, own.tabletGrams]),
    tests.map((taken) => [taken.takenAt, ...READING_KEYS.map((reading) => taken[reading])]),
    [...additions, ...drains].filter((event) => !planned.includes(canonical(event))),
    // Two phones' versions of the steps, merged by a sync, match neither digest.
    steps.map(({ id, skipped, detail }) => [id, skipped, detail.amountText]),
  ];
}

export const basisOf = (current: CurrentPlan): Basis => ({
  digest: digest(inputsOf(current)),
  settled: current.steps.filter((step) => !isPending(step)).map(({ id }) => id),
});

/** Whether anything that the open steps rest on has changed; null for a plan that came without its basis. */
export function isOutdated(current: CurrentPlan): boolean | null {
  const summary: StoredSummary | null = current.plan.summary;
  const basis = summary?.basis;
  if (!basis) return null;
  const reopened = current.steps.some((step) => isPending(step) && basis.settled.includes(step.id));
  return reopened || basis.digest !== basisOf(current).digest;
}
