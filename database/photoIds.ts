import { isNotNull } from "drizzle-orm";
import type { Db } from "./database";
import { logEntries, photoChecks } from "./schema";

/** Every photo that a record names, deleted records included. */
export async function allPhotoIds(db: Db): Promise<string[]> {
  const rows = await db
    .select({ id: logEntries.photoId })
    .from(logEntries)
    .where(isNotNull(logEntries.photoId))
    .union(db.select({ id: photoChecks.id }).from(photoChecks));
  return rows.flatMap(({ id }) => id ?? []);
}
