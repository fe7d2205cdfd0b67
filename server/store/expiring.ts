import { asObject, toJson } from "./columns";
import { batched, type Sql } from "./connection";
import type { Cache, Count, Counters, EmailChallenge, EmailChallenges } from "./types";

const CHALLENGE = `${asObject(["email", "tokenHash", "codeHash", "codeTries", "expiresAt"])} AS challenge`;

export const emailChallenges = (sql: Sql): EmailChallenges => ({
  async add({ email, tokenHash, codeHash, codeTries, expiresAt }) {
    await sql(
      "INSERT INTO email_challenges (email, token_hash, code_hash, code_tries, expires_at) VALUES ($1, $2, $3, $4, $5)",
      [email, tokenHash, codeHash, codeTries, expiresAt],
    );
  },

  async countTry(email) {
    const statement = `
      UPDATE email_challenges SET code_tries = code_tries + 1
      WHERE token_hash IN (SELECT token_hash FROM email_challenges WHERE email = $1 ORDER BY 1 FOR UPDATE)
      RETURNING ${CHALLENGE}`;
    return (await sql<{ challenge: EmailChallenge }>(statement, [email])).map(({ challenge }) => challenge);
  },

  async take(tokenHash) {
    const statement = `DELETE FROM email_challenges WHERE token_hash = $1 RETURNING ${CHALLENGE}`;
    const [row] = await sql<{ challenge: EmailChallenge }>(statement, [tokenHash]);
    return row?.challenge ?? null;
  },
});

export const cache = (sql: Sql): Cache => ({
  async get<Value>(key: string, now: Date) {
    const [row] = await sql<{ value: Value }>("SELECT value FROM cache WHERE key = $1 AND expires_at > $2", [key, now]);
    return row?.value;
  },

  async set(key, value, expiresAt) {
    await sql(
      `INSERT INTO cache (key, value, expires_at) VALUES ($1, $2, $3)
       ON CONFLICT (key) DO UPDATE SET value = excluded.value, expires_at = excluded.expires_at`,
      [key, toJson(value), expiresAt],
    );
  },
});

// Rows are locked in the order of their keys, so that two batches never deadlock.
const ADD_HITS = `
  INSERT INTO counters AS counter (key, hits, expires_at)
  SELECT key, count(*), min("expiresAt") FROM json_to_recordset($1) AS hit (key text, "expiresAt" timestamptz)
  GROUP BY key ORDER BY key
  ON CONFLICT (key) DO UPDATE SET
    hits = excluded.hits + CASE WHEN counter.expires_at > $2 THEN counter.hits ELSE 0 END,
    expires_at = CASE WHEN counter.expires_at > $2 THEN counter.expires_at ELSE excluded.expires_at END
  RETURNING key, ${asObject(["hits", "expiresAt"])} AS count`;

export function counters(sql: Sql): Counters {
  const addHit = batched(async (hits: readonly { key: string; now: Date; expiresAt: Date }[]) => {
    const added = toJson(hits.map(({ key, expiresAt }) => ({ key, expiresAt })));
    const rows = await sql<{ key: string; count: Count }>(ADD_HITS, [added, hits[0]?.now]);
    const totals = new Map(rows.map(({ key, count }) => [key, count]));
    // The last hit on a key gets its total, the one before it one less, and so on.
    const countDown = (total: Count) => ({ ...total, hits: total.hits-- });
    return hits
      .toReversed()
      .map(({ key }) => countDown(totals.get(key)!))
      .reverse();
  });
  return { hit: (key, now, expiresAt) => addHit({ key, now, expiresAt }) };
}

export async function purgeExpired(sql: Sql, now: Date): Promise<void> {
  for (const table of ["email_challenges", "cache", "counters"]) {
    await sql(`DELETE FROM ${table} WHERE expires_at <= $1`, [now]);
  }
}
