import assert from "node:assert";
import { accountReader } from "./accountReader";
import { FIELDS, sqlName, toJson } from "./columns";
import type { Sql } from "./connection";
import { byKind, toTagged, type AnyRecord } from "./recordSets";
import type { Account, AccountWriter } from "./types";
import { lockUser, updateUser } from "./users";

const COLUMNS = byKind((kind) => FIELDS[kind].map((field) => ({ field, column: sqlName(field) })));

// The parts of one statement. Each later part joins `account`, so it writes nothing when the revision has moved on.
const RAISE_REVISION =
  "account AS (UPDATE users SET revision = $3 WHERE id = $1 AND revision = $2 RETURNING id AS owner)";

const UPSERT = byKind((kind) => {
  const table = sqlName(kind);
  const columns = ["revision", ...COLUMNS[kind].map(({ column }) => `"${column}"`)];
  return `saved_${table} AS (
    INSERT INTO ${table} (user_id, ${columns})
    SELECT owner, ${columns} FROM account, jsonb_populate_recordset(NULL::${table}, $4::jsonb -> '${kind}')
    ON CONFLICT (user_id, id) DO UPDATE SET (${columns}) = (${columns.map((column) => `excluded.${column}`)})
  )`;
});

const ADD_CLAIMS = `added_claims AS (
  INSERT INTO claims (user_id, id, digest)
  SELECT * FROM account, jsonb_to_recordset($4::jsonb -> 'claims') AS claim (id uuid, digest text)
  ON CONFLICT DO NOTHING
)`;

const DELETE_PHOTOS = `deleted_photos AS (
  DELETE FROM photos USING account, jsonb_array_elements_text($4::jsonb -> 'deletedPhotoIds') AS photo_id
  WHERE user_id = owner AND id = photo_id::uuid
)`;

export const account = (sql: Sql, userId: string): Account => ({
  ...accountReader(sql, userId),

  async saveIfAt(revision, { records, claims, deletedPhotoIds }) {
    const parts = new Set([RAISE_REVISION]);
    const rows: Record<string, unknown[]> = { claims, deletedPhotoIds };
    let lastRevision = revision;
    for (const { kind, record } of toTagged(records)) {
      const row: Record<string, unknown> = { revision: ++lastRevision };
      for (const { field, column } of COLUMNS[kind]) row[column] = record[field as keyof AnyRecord] ?? undefined;
      (rows[kind] ??= []).push(row);
      parts.add(UPSERT[kind]);
    }
    if (claims.length > 0) parts.add(ADD_CLAIMS);
    if (deletedPhotoIds.length > 0) parts.add(DELETE_PHOTOS);
    if (parts.size === 1) return true;

    const raised = await sql(`WITH ${[...parts]} SELECT FROM account`, [userId, revision, lastRevision, toJson(rows)]);
    return raised.length > 0;
  },
});

/** Takes the account's lock, which the transaction behind `sql` holds until it ends. */
export async function accountWriter(sql: Sql, userId: string): Promise<AccountWriter> {
  const user = await lockUser(sql, userId);
  const locked = account(sql, userId);
  let savedRecords = 0;

  return {
    ...locked,
    user,
    updateUser: (changes) => updateUser(sql, userId, changes),

    async save(records) {
      const revision = user.revision + savedRecords;
      savedRecords += toTagged(records).length;
      assert(await locked.saveIfAt(revision, { records, claims: [], deletedPhotoIds: [] }));
    },

    async savePhoto({ id, bytes, savedAt }) {
      await sql(
        `INSERT INTO photos (user_id, id, bytes, saved_at) VALUES ($1, $2, $3, $4)
         ON CONFLICT (user_id, id) DO UPDATE SET bytes = excluded.bytes, saved_at = excluded.saved_at`,
        [userId, id, bytes, savedAt],
      );
    },
  };
}
