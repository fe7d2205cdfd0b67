import type { Pool } from "@/records/schemas";
import { deleteTest, loadTestEntry, saveTest, type TestDraft } from "@/services/waterTests/changes";
import { useLogbookMutation, useLogbookQuery } from "./useLogbook";

export const useTestEntry = (pool: Pool, testId: string | undefined) =>
  useLogbookQuery(["testEntry", pool.id, testId], (logbook) => loadTestEntry(logbook, pool, testId), { gcTime: 0 });

export const useSaveTest = (poolId: string) =>
  useLogbookMutation((logbook, draft: TestDraft) => saveTest(logbook, poolId, draft));

export const useDeleteTest = (onDeleted: () => void) => useLogbookMutation(deleteTest, { onSuccess: onDeleted });
