import { localValue, readLocal } from "@/database/localValues";
import { findRecord } from "@/database/records";
import type { Pool } from "@/records/schemas";
import { localDay } from "../dates";
import { derivedId } from "../derivedRecords";
import type { Logbook } from "../logbook";
import { checklistTasks, type ChecklistTask } from "./tasks";

export interface Tick {
  id: ChecklistTask["id"];
  ticked: boolean;
}

export interface Checklist {
  tasks: (ChecklistTask & Tick)[];
  /** When today's chore was logged. */
  loggedAt: string | null;
}

const ticksOf = (pool: Pool) => localValue(`checklist.${pool.id}`, { day: "", ticked: [] as ChecklistTask["id"][] });

/** The same on every phone, so that a day has one chore whoever finishes the list. */
const choreId = (pool: Pool, day: string) => derivedId(pool.id, `checklist ${day}`);

export async function loadChecklist({ db, units, now }: Logbook, pool: Pool): Promise<Checklist> {
  const today = localDay(now());
  const [ticks, chore] = await Promise.all([
    readLocal(db, ticksOf(pool)),
    findRecord(db, "logEntries", choreId(pool, today)),
  ]);
  // A chore without ticks was finished on another phone.
  const isTicked = ({ id }: ChecklistTask) => (ticks.day === today ? ticks.ticked.includes(id) : chore !== null);
  return {
    tasks: checklistTasks(pool, units).map((task) => ({ ...task, ticked: isTicked(task) })),
    loggedAt: chore?.at ?? null,
  };
}

export const withTick = (checklist: Checklist, tick: Tick): Checklist => ({
  ...checklist,
  tasks: checklist.tasks.map((task) => (task.id === tick.id ? { ...task, ...tick } : task)),
});

/** Ticks or unticks a task for today. True when that finished the list and logged the day's chore. */
export const saveTick = (logbook: Logbook, pool: Pool, tick: Tick) =>
  logbook.write(async (tx) => {
    const day = localDay(tx.now());
    const { tasks, loggedAt } = withTick(await loadChecklist(tx, pool), tick);
    const ticked = tasks.filter((task) => task.ticked).map(({ id }) => id);
    await tx.setLocal(ticksOf(pool), { day, ticked });
    if (loggedAt !== null || ticked.length < tasks.length) return false;

    const chore = { id: choreId(pool, day), poolId: pool.id, at: tx.now().toISOString(), text: "Daily checklist" };
    await tx.create("logEntries", { ...chore, kind: "chore" });
    return true;
  });
