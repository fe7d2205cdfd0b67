import { useQueryClient, type QueryClient, type QueryFilters, type QueryKey } from "@tanstack/react-query";
import { useEffect } from "react";
import type { Session } from "@/services/account/session";

const LOGBOOK_KEY = ["logbook"];

/** The options of a query on the phone's database: it runs offline, and stays fresh until something changes. */
export const logbookQuery = (userId: string | undefined, key: QueryKey) =>
  ({ queryKey: [...LOGBOOK_KEY, userId, ...key], networkMode: "always", staleTime: Infinity, retry: false }) as const;

export function refreshLogbookQueries(queryClient: QueryClient): void {
  // A closed screen must not open on old doses, and a read that is under way may have missed the change.
  queryClient.removeQueries({ queryKey: LOGBOOK_KEY, predicate: (query) => query.getObserversCount() === 0 });
  void queryClient.cancelQueries({ queryKey: LOGBOOK_KEY });
  void queryClient.invalidateQueries({ queryKey: LOGBOOK_KEY });
}

/** Resolves once no open screen is still reading. */
export async function logbookQueriesSettled(queryClient: QueryClient): Promise<void> {
  const reading: QueryFilters = {
    queryKey: LOGBOOK_KEY,
    type: "active",
    fetchStatus: "fetching",
    predicate: (query) => !query.isStatic(),
  };
  while (queryClient.isFetching(reading)) await queryClient.refetchQueries(reading, { cancelRefetch: false });
}

/** Reruns those queries after any write or pull, so that no mutation has to list what it affects. */
export function useLogbookRefresh(session: Session | undefined) {
  const queryClient = useQueryClient();
  useEffect(() => {
    if (!session) return;
    const unsubscribe = session.changes.subscribe(() => refreshLogbookQueries(queryClient));
    return () => {
      unsubscribe();
      if (session.isClosed()) queryClient.removeQueries({ queryKey: [...LOGBOOK_KEY, session.user.get().id] });
    };
  }, [session, queryClient]);
}
