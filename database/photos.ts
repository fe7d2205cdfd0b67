import { and, desc, isNotNull } from "drizzle-orm";
import type { Db } from "./database";
import { isLive, liveInPool, logEntries, photoChecks } from "./schema";

export const newestPhotoChecks = (db: Db, poolId: string, limit: number) =>
  db
    .select()
    .from(photoChecks)
    .where(liveInPool(photoChecks, poolId))
    .orderBy(desc(photoChecks.takenAt), desc(photoChecks.id))
    .limit(limit);

/** The photos that a check, a note or a chore names. */
export async function photoIdsInUse(db: Db): Promise<Set<string | null>> {
  const rows = await db
    .select({ id: logEntries.photoId })
    .from(logEntries)
    .where(and(isNotNull(logEntries.photoId), isLive(logEntries)))
    .unionAll(db.select({ id: photoChecks.id }).from(photoChecks).where(isLive(photoChecks)));
  return new Set(rows.map(({ id }) => id));
}
