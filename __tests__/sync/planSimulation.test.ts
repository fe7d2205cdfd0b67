import assert from "node:assert/strict";
import { test } from "node:test";
import { liveRecords } from "@/database/records";
import { finishStep, skipStep, undoStep } from "@/services/plan/progress";
import { replan } from "@/services/plan/replan";
import { isPending } from "@/services/plan/steps";
import { deleteTest, saveTest } from "@/services/waterTests/changes";
import { addPool } from "../support/logbook";
import { simulate } from "../support/simulation";

const POOL_ID = "00000000-0000-4000-8000-900000000000";

async function act(tx, what, choose) {
  const [pool] = await liveRecords(tx.db, "pools");
  if (!pool) return addPool(tx, { id: POOL_ID });

  const current = await replan(tx, pool.id);
  const readings = { fc: choose([0, 1, 5]), ph: choose([8, 8.2, 7.5]), ta: 80, cya: 40 };
  if (!current || what === "test") return saveTest(tx, pool.id, { readings });
  if (what === "editTest") return saveTest(tx, pool.id, { ...current.test, readings });
  if (what === "deleteTest") return deleteTest(tx, current.test);

  const step = what === "undo" ? current.steps.findLast((one) => !isPending(one)) : current.steps.find(isPending);
  return step && { done: finishStep, skip: skipStep, undo: undoStep }[what](tx, current, step);
}

function check(records) {
  const live = (kind) => records[kind].filter(({ deleted }) => !deleted);
  const newest = live("tests").sort((a, b) => (a.takenAt + a.id < b.takenAt + b.id ? 1 : -1))[0];
  const active = live("plans").filter(({ status }) => status === "active");
  assert.ok(active.length <= 1 && active.every(({ testId }) => testId === newest.id), "an older plan is active");

  const loggedSteps = live("logEntries").map(({ stepId }) => stepId);
  assert.equal(new Set(loggedSteps).size, loggedSteps.length, "a dose is logged twice");
  const toPour = live("planSteps").filter((step) => step.planId === active[0]?.id && isPending(step));
  assert.ok(!toPour.some(({ id }) => loggedSteps.includes(id)), "a dose that was poured is asked for again");
}

test("three phones that follow the same pool's plans come to rest on one, and no dose is doubled", () =>
  simulate({ test: 3, done: 8, skip: 1, undo: 2, editTest: 2, deleteTest: 1 }, () => ({ act, check })));
