import { useMutation } from "@tanstack/react-query";
import { useAccount } from "@/contexts/AccountContext";
import { useDevice } from "@/contexts/DeviceContext";
import type { Units } from "@/engine";
import {
  addPool,
  deletePool,
  editPool,
  loadStockedPool,
  setArchived,
  type NewPool,
  type StockedPool,
} from "@/services/pools/changes";
import { selectPool } from "@/services/pools/currentPool";
import type { PoolDraft } from "@/services/pools/drafts";
import { useLogbookMutation, useLogbookQuery } from "./useLogbook";

export const useStockedPool = (poolId: string) =>
  useLogbookQuery(["stockedPool", poolId], (logbook) => loadStockedPool(logbook, poolId));

/** Adds a pool, and takes on the units that it was set up in. */
export function useAddPool() {
  const account = useAccount();
  return useLogbookMutation(async (logbook, { draft, units }: { draft: NewPool; units: Units }) => {
    if (units !== account.units) await account.setUnits(units);
    await addPool(logbook, account.tier, draft);
  });
}

export function useEditPool(before: StockedPool) {
  const { tier } = useAccount();
  return useLogbookMutation((logbook, changes: Partial<PoolDraft>) => editPool(logbook, tier, before, changes));
}

export function useSetArchived(poolId: string) {
  const { tier } = useAccount();
  return useLogbookMutation((logbook, archived: boolean) => setArchived(logbook, tier, poolId, archived));
}

export const useSelectPool = () => useLogbookMutation(selectPool);

export const useDeletePool = (poolId: string) => useLogbookMutation((logbook) => deletePool(logbook, poolId));

export function useLocate() {
  const { locate } = useDevice();
  return useMutation({ networkMode: "always", mutationFn: () => locate() });
}
