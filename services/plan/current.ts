import { plansOfTest, stepsOfPlan } from "@/database/plans";
import { poolHistory } from "@/database/poolHistory";
import type { PlanKind, Situation } from "@/engine";
import type { Plan, Pool, Test } from "@/records/schemas";
import { loadSituation } from "@/records/situation";
import type { Logbook } from "../logbook";
import { withDetail, type DetailedStep } from "./steps";

/** The plan of a pool's newest test, with what it rests on. */
export interface CurrentPlan {
  situation: Situation;
  test: Test;
  plan: Plan;
  steps: DetailedStep[];
}

export const planKindFor = ({ rescueRunning }: Situation): PlanKind => (rescueRunning ? "algae" : "routine");

/** History is counted back from the newest test, not from now, so that phones read the same whatever their clocks say. */
export async function loadNewestTest({ db, units, now }: Logbook, pool: Pool) {
  const history = poolHistory(db, pool.id);
  const [test] = await history.tests({ limit: 1 });
  const atTest = await loadSituation(history, pool, units, test ? new Date(test.takenAt) : now());
  return { test, situation: { ...atTest, now: now().toISOString() } };
}

export async function findPlan({ db }: Logbook, test: Test, situation: Situation): Promise<CurrentPlan | null> {
  const plans = (await plansOfTest(db, test.id)).sort((a, b) => b.createdAt.localeCompare(a.createdAt));
  const plan = plans.find(({ kind }) => kind === planKindFor(situation));
  if (!plan) return null;
  const steps = await stepsOfPlan(db, plan.id);
  return { situation, test, plan, steps: steps.map((step) => withDetail(step, situation)) };
}
