import { and, asc, gte, isNotNull } from "drizzle-orm";
import type { ReadingKey } from "@/engine";
import type { Db } from "./database";
import { liveInPool, tests } from "./schema";

/** The first tests of a reading from a moment on, oldest first. */
export const firstTestsSince = (db: Db, poolId: string, reading: ReadingKey, since: string, limit: number) =>
  db
    .select()
    .from(tests)
    .where(and(liveInPool(tests, poolId), isNotNull(tests[reading]), gte(tests.takenAt, since)))
    .orderBy(asc(tests.takenAt))
    .limit(limit);
