import { poolHistory } from "@/database/poolHistory";
import { useLogbookQuery } from "./useLogbook";

/** The products that a pool's owner has. */
export const useShelf = (poolId: string) =>
  useLogbookQuery(["shelf", poolId], ({ db }) => poolHistory(db, poolId).products());
