import { poolHistory } from "@/database/poolHistory";
import { findRecord } from "@/database/records";
import { freshForMs, overnightLoss, sanitizerReading } from "@/engine";
import { laterThan } from "@/records/conflict";
import type { Pool, RescueEvent } from "@/records/schemas";
import { amend, derivedId } from "../derivedRecords";
import { situationOf, type Logbook, type Transaction } from "../logbook";
import type { CurrentPlan } from "../plan/current";
import { setReminders } from "../plan/reminders";
import { settlePlans } from "../plan/replan";
import { exitCriteria, loadRescue, type Rescue, type RescueStage } from "./state";

interface Move {
  /** Null stands for no rescue. */
  from: (RescueStage | null)[];
  event: RescueEvent;
  text: string;
}

const MOVES = {
  start: { from: [null], event: "started", text: "Started an algae rescue" },
  brush: { from: ["brush"], event: "brushed", text: "Brushed the walls and floor" },
  raise: { from: ["raise"], event: "raised", text: "Reached the rescue level" },
  startNight: { from: ["hold"], event: "night_started", text: "Started the overnight test" },
  keepHolding: { from: ["night", "finish"], event: "raised", text: "Went back to holding the rescue level" },
  finish: { from: ["finish"], event: "finished", text: "Finished the algae rescue" },
  abandon: {
    from: ["brush", "raise", "hold", "night", "finish"],
    event: "abandoned",
    text: "Stopped the algae rescue",
  },
} satisfies Record<string, Move>;

export type RescueMove = keyof typeof MOVES;

async function logMove(tx: Transaction, poolId: string, { event, text }: Move) {
  const [previous] = await poolHistory(tx.db, poolId).rescueEvents(1);
  const at = previous ? laterThan(previous.at, tx.now()) : tx.now().toISOString();
  await tx.create("logEntries", { poolId, kind: "chore", at, text, rescueEvent: event });
}

/** The sanitizer has all gone in or, where the engine asked for none, nothing stands in its way. */
function hasReachedLevel({ situation, test, steps }: CurrentPlan): boolean {
  const sanitizer = sanitizerReading(situation.pool);
  if (Date.parse(situation.now) - Date.parse(test.takenAt) >= freshForMs(sanitizer)) return false;
  const raising = steps.filter(({ detail }) => detail.change?.reading === sanitizer);
  if (raising.length > 0) return raising.every(({ doneAt }) => doneAt !== null);
  return steps.every(({ action }) => action !== "test");
}

/** Logs the night's result. While that is the newest event, it follows any correction to the two tests. */
async function judgeNight(tx: Transaction, { situation }: CurrentPlan, { events: [newest], night }: Rescue) {
  if (!night) return;
  const { start, evening, morning } = night;
  const id = derivedId(start.id, "result");
  if (!evening || !morning) return newest.id === id ? tx.remove("logEntries", id) : undefined;

  const { outcome, text } = overnightLoss(situation, evening, morning);
  const lead = { passed: "passed", failed: "failed", unusable: "didn’t count" }[outcome];
  const rescueEvent: RescueEvent = outcome === "passed" ? "night_passed" : "night_failed";
  const result = { at: morning.takenAt, rescueEvent, text: `The overnight test ${lead}. ${text}` };
  if (newest.id === id) await amend(tx, "logEntries", newest, result);
  if (newest.id === start.id) await tx.create("logEntries", { id, poolId: start.poolId, kind: "chore", ...result });
}

/** After a test or a step: settles the pool's plan, and moves a rescue on if that ended its stage. */
export async function followUp(tx: Transaction, poolId: string, options?: { edited: boolean }): Promise<void> {
  const pool = await findRecord(tx.db, "pools", poolId);
  const current = pool && (await settlePlans(tx, pool, options));
  const rescue = pool && current?.situation.rescueRunning && (await loadRescue(tx, pool));
  if (!current || !rescue) return;
  if (rescue.stage !== "raise") await judgeNight(tx, current, rescue);
  else if (hasReachedLevel(current)) await logMove(tx, poolId, MOVES.raise);
  await setReminders(tx, current); // The retest depends on the stage.
}

/** A move that doesn't fit the stage, as a second tap doesn't, does nothing. To finish is to say that the water is clear. */
export const moveRescue = (logbook: Logbook, pool: Pool, name: RescueMove) =>
  logbook.write(async (tx) => {
    const move: Move = MOVES[name];
    const rescue = await loadRescue(tx, pool);
    if (!move.from.includes(rescue?.stage ?? null)) return;
    const criteria = rescue && name === "finish" ? exitCriteria(rescue, await situationOf(tx, pool), true) : [];
    if (criteria.some(({ met }) => !met)) return;
    await logMove(tx, pool.id, move);
    await followUp(tx, pool.id);
  });
