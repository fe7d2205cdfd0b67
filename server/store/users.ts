import { NIL } from "uuid";
import { asObject, sqlName, toJson } from "./columns";
import { batched, type Sql } from "./connection";
import { MissingAccountError, type Sessions, type StoredUser, type UserChanges, type Users } from "./types";

const CHANGEABLE: (keyof UserChanges)[] = [
  "trialEndsAt",
  "subscribedUntil",
  "units",
  "timeZone",
  "coachMonthKey",
  "coachUsed",
];
const USER = `${asObject(["id", "email", "createdAt", "revision", ...CHANGEABLE])} AS "user"`;

const toRow = (fields: Partial<StoredUser>) =>
  toJson(Object.fromEntries(Object.entries(fields).map(([field, value]) => [sqlName(field), value])));

async function firstUser(sql: Sql, statement: string, values: unknown[]): Promise<StoredUser | null> {
  const [row] = await sql<{ user: StoredUser }>(statement, values);
  return row?.user ?? null;
}

async function requiredUser(sql: Sql, statement: string, values: unknown[]): Promise<StoredUser> {
  const user = await firstUser(sql, statement, values);
  if (user === null) throw new MissingAccountError();
  return user;
}

export const lockUser = (sql: Sql, id: string) =>
  requiredUser(sql, `SELECT ${USER} FROM users WHERE id = $1 FOR NO KEY UPDATE`, [id]);

export function updateUser(sql: Sql, id: string, changes: UserChanges) {
  const columns = CHANGEABLE.map(sqlName);
  const statement = `
    UPDATE users SET (${columns}) = (SELECT ${columns} FROM json_populate_record(users, $2))
    WHERE id = $1 RETURNING ${USER}`;
  return requiredUser(sql, statement, [id, toRow(changes)]);
}

export const users = (sql: Sql): Users => ({
  findOrAdd(user) {
    const statement = `
      INSERT INTO users SELECT * FROM json_populate_record(NULL::users, $1)
      ON CONFLICT (email) DO UPDATE SET email = excluded.email RETURNING ${USER}`;
    return requiredUser(sql, statement, [toRow(user)]);
  },

  byIdentity({ provider, subject }) {
    const statement = `
      SELECT ${USER} FROM users WHERE id = (SELECT user_id FROM identities WHERE provider = $1 AND subject = $2)`;
    return firstUser(sql, statement, [provider, subject]);
  },

  async addIdentity({ provider, subject }, userId) {
    const statement = `
      INSERT INTO identities (provider, subject, user_id) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING RETURNING 1`;
    return (await sql(statement, [provider, subject, userId])).length > 0;
  },

  async page(afterId, limit) {
    const statement = `SELECT ${USER} FROM users WHERE id > $1 ORDER BY id LIMIT $2`;
    return (await sql<{ user: StoredUser }>(statement, [afterId ?? NIL, limit])).map(({ user }) => user);
  },

  async remove(userId) {
    await sql(
      `WITH removed AS (DELETE FROM users WHERE id = $1 RETURNING email)
       DELETE FROM email_challenges WHERE email = (SELECT email FROM removed)`,
      [userId],
    );
  },
});

const SELECT_BY_SESSION = `
  SELECT (SELECT ${USER} FROM users WHERE id = (SELECT user_id FROM sessions WHERE token_hash = asked.hash))
  FROM unnest($1::text[]) WITH ORDINALITY AS asked (hash, place) ORDER BY place`;

export const sessions = (sql: Sql): Sessions => ({
  user: batched(async (tokenHashes) => {
    const rows = await sql<{ user: StoredUser | null }>(SELECT_BY_SESSION, [tokenHashes]);
    return rows.map(({ user }) => user);
  }),

  async add(tokenHash, userId, createdAt) {
    await sql("INSERT INTO sessions (token_hash, user_id, created_at) VALUES ($1, $2, $3)", [
      tokenHash,
      userId,
      createdAt,
    ]);
  },

  async tokenHashesOf(userId) {
    const rows = await sql<{ hash: string }>("SELECT token_hash AS hash FROM sessions WHERE user_id = $1", [userId]);
    return rows.map(({ hash }) => hash);
  },

  async remove(tokenHash) {
    await sql("DELETE FROM sessions WHERE token_hash = $1", [tokenHash]);
  },
});
