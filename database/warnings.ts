import { and, gte } from "drizzle-orm";
import type { Db } from "./database";
import { selectRecords } from "./records";
import { liveInPool, warnings } from "./schema";

export const warningsSince = (db: Db, poolId: string, since: string) =>
  selectRecords(db, "warnings", and(liveInPool(warnings, poolId), gte(warnings.forAt, since)));
