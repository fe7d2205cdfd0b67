import { poolHistory } from "@/database/poolHistory";
import { findRecord } from "@/database/records";
import type { LogEntry, Pool } from "@/records/schemas";
import type { Logbook } from "../logbook";
import { replan } from "../plan/replan";
import type { EntryDraft } from "./entryForm";

export const bearsOnPlan = ({ kind, drainShare, stepId, rescueEvent }: LogEntry) =>
  kind === "chemical" || [drainShare, stepId, rescueEvent].some((field) => field !== null);

/** An entry, null if it is new or deleted, with what its form needs to know. */
export async function openEntry({ db, units }: Logbook, pool: Pool, entryId?: string) {
  const [entry, products] = await Promise.all([
    entryId ? findRecord(db, "logEntries", entryId) : null,
    poolHistory(db, pool.id).products(),
  ]);
  return { entry, shelf: { pool, products, units } };
}

/** Saves a new or edited entry, and the plan follows in the same transaction. */
export const saveEntry = (logbook: Logbook, poolId: string, { id, ...fields }: EntryDraft) =>
  logbook.write(async (tx) => {
    const entry = await (id
      ? tx.update("logEntries", id, fields)
      : tx.create("logEntries", { ...fields, poolId, at: fields.at ?? tx.now().toISOString() }));
    if (bearsOnPlan(entry)) await replan(tx, entry.poolId);
    return entry;
  });

export const deleteEntry = (logbook: Logbook, entry: LogEntry) =>
  logbook.write(async (tx) => {
    await tx.remove("logEntries", entry.id);
    if (bearsOnPlan(entry)) await replan(tx, entry.poolId);
  });
