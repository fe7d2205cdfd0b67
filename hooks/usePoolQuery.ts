import type { QueryKey, UseQueryOptions } from "@tanstack/react-query";
import { MINUTE_MS } from "@/engine";
import type { Pool } from "@/records/schemas";
import type { Logbook } from "@/services/logbook";
import { useLogbookQuery } from "./useLogbook";
import { useNow } from "./useNow";

/** Keeps what is shown while another view of the same pool is read, so that nothing jumps. */
export const keepShownFor =
  (pool: Pool) =>
  <Data>(shown: Data | undefined, query?: { queryKey: QueryKey }) =>
    query?.queryKey.includes(pool.id) ? shown : undefined;

/** Something about a pool that ages: read again on each change, each minute, and when the app comes to the front. */
export function usePoolQuery<Data>(
  name: string,
  pool: Pool,
  read: (logbook: Logbook, pool: Pool) => Promise<Data>,
  options: Pick<UseQueryOptions<Data>, "refetchInterval"> = {},
) {
  const minute = Math.floor(useNow(MINUTE_MS).getTime() / MINUTE_MS);
  return useLogbookQuery([name, pool.id, pool.updatedAt, minute], (logbook) => read(logbook, pool), {
    placeholderData: keepShownFor(pool),
    ...options,
  });
}
