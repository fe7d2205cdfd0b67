import type { Logger } from "pino";
import { account, accountWriter } from "./accountWriter";
import { inTransaction, openPool, sqlOn } from "./connection";
import { cache, counters, emailChallenges, purgeExpired } from "./expiring";
import type { Store } from "./types";
import { sessions, users } from "./users";

const DELETE_UNUSED_PHOTOS = `
  DELETE FROM photos WHERE saved_at < $1
  AND NOT EXISTS (
    SELECT FROM photo_checks WHERE user_id = photos.user_id AND id = photos.id AND (NOT deleted OR updated_at >= $1)
  )
  AND NOT EXISTS (
    SELECT FROM log_entries
    WHERE user_id = photos.user_id AND photo_id = photos.id AND (NOT deleted OR updated_at >= $1)
  )`;

export function createPostgresStore(databaseUrl: string, logger: Logger): Store {
  const pool = openPool(databaseUrl, (err) => logger.warn({ err }, "Lost a database connection"));
  const sql = sqlOn(pool);
  return {
    users: users(sql),
    sessions: sessions(sql),
    emailChallenges: emailChallenges(sql),
    cache: cache(sql),
    counters: counters(sql),
    account: (userId) => account(sql, userId),
    transact: (userId, work) => inTransaction(pool, async (locked) => work(await accountWriter(locked, userId))),
    purgeExpired: (now) => purgeExpired(sql, now),
    async purgeUnusedPhotos(since) {
      await sql(DELETE_UNUSED_PHOTOS, [since]);
    },
    async ping() {
      await sql("SELECT 1");
    },
    close: () => pool.end(),
  };
}
