import { localValue, readLocal } from "@/database/localValues";
import { livePools } from "@/database/records";
import type { Pool } from "@/records/schemas";
import { oldestFirst } from "@/records/tiers";
import type { Logbook } from "../logbook";

const CHOSEN_POOL = localValue<string | null>("pools.chosen", null);

export interface PoolList {
  /** Oldest first, archived ones included. */
  pools: Pool[];
  /** The chosen pool, or else the oldest. It is an archived one only when all are, and null only with no pools. */
  current: Pool | null;
}

export async function loadPools({ db }: Logbook): Promise<PoolList> {
  const [pools, chosenId] = await Promise.all([livePools(db).then(oldestFirst), readLocal(db, CHOSEN_POOL)]);
  const inUse = pools.filter((pool) => !pool.archived);
  const candidates = inUse.length > 0 ? inUse : pools;
  return { pools, current: candidates.find(({ id }) => id === chosenId) ?? candidates[0] ?? null };
}

export const selectPool = (logbook: Logbook, poolId: string) => logbook.write((tx) => tx.setLocal(CHOSEN_POOL, poolId));
