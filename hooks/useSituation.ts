import { MINUTE_MS } from "@/engine";
import type { Pool } from "@/records/schemas";
import { situationOf } from "@/services/logbook";
import { useLogbookQuery } from "./useLogbook";
import { useNow } from "./useNow";

/** The engine's input for a pool: read again on each change, each minute, and when the app comes to the front. */
export function useSituation(pool: Pool) {
  const minute = Math.floor(useNow(MINUTE_MS).getTime() / MINUTE_MS);
  return useLogbookQuery(["situation", pool.id, pool.updatedAt, minute], (logbook) => situationOf(logbook, pool), {
    placeholderData: (previous, query) => (query?.queryKey.includes(pool.id) ? previous : undefined),
  });
}
