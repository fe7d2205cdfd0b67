import { keepPreviousData, useMutation } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";
import { useAccount } from "@/contexts/AccountContext";
import { countUnsent } from "@/database/unsent";
import { useLogbookQuery } from "./useLogbook";
import { useOnline } from "./useOnline";

export function useSync() {
  const { sync } = useAccount();
  const status = useSyncExternalStore(sync.status.subscribe, sync.status.get);
  const online = useOnline();
  // A push changes nothing that other screens show, so the count follows the sync's own state.
  const unsent = useLogbookQuery(["unsent", status.running, status.syncedAt], ({ db }) => countUnsent(db), {
    placeholderData: keepPreviousData,
    staleTime: 0,
  });
  const { mutate } = useMutation({ mutationFn: sync.everything, meta: { showsOwnError: true } });
  return { ...status, problem: online ? status.problem : "offline", unsent: unsent.data ?? 0, syncNow: () => mutate() };
}

export type SyncState = ReturnType<typeof useSync>;
