import type { Pool } from "@/records/schemas";
import { deleteEntry, openEntry, saveEntry } from "@/services/entries/changes";
import type { EntryDraft } from "@/services/entries/entryForm";
import { useLogbookMutation, useLogbookQuery } from "./useLogbook";

/** Read once, so that a sync never takes the form from under what is being typed. */
export const useOpenedEntry = (pool: Pool, entryId: string | undefined) =>
  useLogbookQuery(["entry", entryId], (logbook) => openEntry(logbook, pool, entryId), {
    enabled: ({ state }) => state.data === undefined,
    gcTime: 0,
  });

export const useSaveEntry = (poolId: string) =>
  useLogbookMutation((logbook, draft: EntryDraft) => saveEntry(logbook, poolId, draft));

export const useDeleteEntry = () => useLogbookMutation(deleteEntry);
