import { skipToken, useQuery } from "@tanstack/react-query";
import { createContext, use, useMemo, type ReactNode } from "react";
import type { Pool } from "@/records/schemas";
import { canAddPool, canEditPool } from "@/records/tiers";
import { loadPools, selectPool, type PoolList } from "@/services/pools/currentPool";
import { useAccount, useAccountState } from "./AccountContext";
import { logbookQuery } from "./logbookQueries";
import { useLastPresent } from "./useLastPresent";

const PoolsContext = createContext<PoolList | undefined>(undefined);

export function PoolsProvider({ children }: { children: ReactNode }) {
  const { status, session } = useAccountState();
  const { data } = useQuery({
    ...logbookQuery(session?.user.get().id, ["poolList"]),
    // Not during the first sync, when an empty list would not yet mean that there is no pool.
    queryFn: status === "ready" ? () => loadPools(session.logbook) : skipToken,
    throwOnError: () => !session?.isClosed(),
  });
  return <PoolsContext value={data}>{children}</PoolsContext>;
}

/** Undefined until an account is ready and its pools are read. */
export const usePoolList = () => use(PoolsContext);

const NO_POOLS: PoolList = { pools: [], current: null };

export function usePools() {
  const { logbook, tier } = useAccount();
  const { pools, current } = usePoolList() ?? NO_POOLS;
  return useMemo(
    () => ({
      pools,
      current,
      select: (poolId: string) => selectPool(logbook, poolId),
      canAdd: canAddPool(tier, pools),
      canEdit: (poolId: string) => canEditPool(tier, pools, poolId),
    }),
    [logbook, tier, pools, current],
  );
}

/** The pool that the tabs show, for every screen past Setup. */
export function useCurrentPool(): { pool: Pool; editable: boolean } {
  const { current, canEdit } = usePools();
  const pool = useLastPresent(current, "useCurrentPool needs a pool");
  return { pool, editable: canEdit(pool.id) };
}
