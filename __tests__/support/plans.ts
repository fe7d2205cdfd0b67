import { findRecord, liveRecords } from "@/database/records";
import { MINUTE_MS } from "@/engine";
import { finishStep, skipStep, undoStep } from "@/services/plan/progress";
import { moveRescue } from "@/services/rescue/stages";
import { loadWater } from "@/services/water/current";
import { saveTest } from "@/services/waterTests/changes";
import { addPool, openLogbook } from "./logbook";

export const BALANCED = { fc: 5, ph: 7.5, ta: 80, ch: 300, cya: 40 };

/** What an owner can do and see at one pool, on one phone. */
export function tending(logbook, pool) {
  const water = async () => loadWater(logbook, await findRecord(logbook.db, "pools", pool.id));
  const plan = async () => (await water()).plan;
  const onStep = (act, pick) => async (instead?) => {
    const shown = await plan();
    await act(logbook, shown, pick(shown), instead);
  };
  return {
    water,
    plan,
    test: (readings, draft = {}) => saveTest(logbook, pool.id, { readings, ...draft }),
    done: onStep(finishStep, ({ pending }) => pending[0]),
    skip: onStep(skipStep, ({ pending }) => pending[0]),
    undo: onStep(undoStep, ({ settled }) => settled.at(-1)),
    rescue: (move) => moveRescue(logbook, pool, move),
    /** The open steps, each as its product or else its action. */
    toDo: async () => (await plan()).pending.map(({ action, detail }) => detail.dose?.product ?? action),
    entries: () => liveRecords(logbook.db, "logEntries"),
    plans: () => liveRecords(logbook.db, "plans"),
    /** The open reminders, soonest first, each as its kind and the minutes until it is due. */
    reminders: async () =>
      (await liveRecords(logbook.db, "reminders"))
        .filter(({ doneAt }) => doneAt === null)
        .sort((a, b) => a.dueAt.localeCompare(b.dueAt))
        .map(({ kind, dueAt }) => `${kind} ${Math.round((Date.parse(dueAt) - logbook.now().getTime()) / MINUTE_MS)}`),
  };
}

/** A pool on a phone of its own, tested a minute ago if `readings` are given. */
export async function tendedPool(readings?, fields = {}) {
  const phone = await openLogbook();
  const pool = await addPool(phone.logbook, fields);
  const owner = tending(phone.logbook, pool);
  const pass = (minutes) => phone.clock.advance(minutes * MINUTE_MS);
  const firstTest = readings && (await owner.test(readings));
  pass(1);
  return { ...phone, ...owner, pool, pass, firstTest };
}
