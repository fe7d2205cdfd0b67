import { asObject, toJson } from "./columns";
import type { Sql } from "./connection";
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

const ADD_HIT = `
  INSERT INTO counters AS counter (key, hits, expires_at) VALUES ($1, 1, $3)
  ON CONFLICT (key) DO UPDATE SET
    hits = CASE WHEN counter.expires_at > $2 THEN counter.hits + 1 ELSE 1 END,
    expires_at = CASE WHEN counter.expires_at > $2 THEN counter.expires_at ELSE excluded.expires_at END
  RETURNING ${asObject(["hits", "expiresAt"])} AS count`;

export const counters = (sql: Sql): Counters => ({
  async hit(key, now, expiresAt) {
    const [row] = await sql<{ count: Count }>(ADD_HIT, [key, now, expiresAt]);
    return row!.count;
  },
});

export async function purgeExpired(sql: Sql, now: Date): Promise<void> {
  for (const table of ["email_challenges", "cache", "counters"]) {
    await sql(`DELETE FROM ${table} WHERE expires_at <= $1`, [now]);
  }
}
