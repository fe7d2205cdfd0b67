import { assessWater, type Assessment, type Situation } from "@/engine";
import type { Pool } from "@/records/schemas";
import type { Logbook } from "../logbook";
import { findPlan, loadNewestTest } from "../plan/current";
import { viewPlan, type PlanView } from "../plan/view";
import { loadRescue, type Rescue } from "../rescue/state";

/** How a pool's water is now, and what is being done about it. */
export interface Water {
  situation: Situation;
  assessment: Assessment;
  plan: PlanView | null;
  rescue: Rescue | null;
}

async function readWater(logbook: Logbook, pool: Pool): Promise<Water> {
  const { test, situation } = await loadNewestTest(logbook, pool);
  const [current, rescue] = await Promise.all([
    test ? findPlan(logbook, test, situation) : null,
    situation.rescueRunning ? loadRescue(logbook, pool) : null,
  ]);
  const assessment = assessWater(situation);
  // A rescue is dosed only in two stages: not before the brushing, and never in the night that tests it.
  const doses = !rescue || rescue.stage === "raise" || rescue.stage === "hold";
  return { situation, assessment, plan: current && doses ? viewPlan(current, assessment) : null, rescue };
}

/** It takes its turn as a transaction, since a read beside a write could find a dose logged and its step still open. */
export const loadWater = (logbook: Logbook, pool: Pool) => logbook.write((tx) => readWater(tx, pool));
