import { keepPreviousData, useMutation } from "@tanstack/react-query";
import { useEffect, useSyncExternalStore } from "react";
import { useAccount } from "@/contexts/AccountContext";
import { useToast } from "@/contexts/FeedbackContext";
import { findVersion } from "@/database/records";
import type { Refusal } from "@/services/sync/push";
import { unsentChanges } from "@/services/sync/unsent";
import { useLogbookQuery } from "./useLogbook";
import { useOnline } from "./useOnline";

export function useSync() {
  const { sync } = useAccount();
  const status = useSyncExternalStore(sync.status.subscribe, sync.status.get);
  const online = useOnline();
  // A push changes nothing that other screens show, so the count follows the sync's own state.
  const unsent = useLogbookQuery(["unsent", status.running, status.syncedAt], unsentChanges, {
    placeholderData: keepPreviousData,
    staleTime: 0,
  });
  const { mutate } = useMutation({ mutationFn: sync.everything, meta: { showsOwnError: true } });
  return { ...status, problem: online ? status.problem : "offline", unsent: unsent.data ?? 0, syncNow: () => mutate() };
}

export type SyncState = ReturnType<typeof useSync>;

export const useRefusedRecord = ({ kind, id }: Refusal) =>
  useLogbookQuery(["version", kind, id], ({ db }) => findVersion(db, kind, id)).data;

/** Tells the owner once of each record that the server refuses. Settings goes on listing it. */
export function useRefusalToasts() {
  const { status } = useAccount().sync;
  const toast = useToast();
  useEffect(() => {
    const told = new Set(status.get().refusals.map(({ id }) => id));
    return status.subscribe(({ refusals }) => {
      if (refusals.every(({ id }) => told.has(id))) return;
      refusals.forEach(({ id }) => told.add(id));
      toast({ message: "A change couldn’t sync, and stays on this phone. See Sync in Settings.", failed: true });
    });
  }, [status, toast]);
}
