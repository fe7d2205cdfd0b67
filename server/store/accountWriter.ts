import { RECORD_KINDS, type RecordKind } from "@/records/kinds";
import { accountReader } from "./accountReader";
import { FIELDS, asObject, sqlName, toJson } from "./columns";
import type { Sql } from "./connection";
import { byKind, type AnyRecord } from "./recordSets";
import type { AccountWriter, Claim } from "./types";
import { lockUser, updateUser } from "./users";

const COLUMNS = byKind((kind) => FIELDS[kind].map((field) => ({ field, column: sqlName(field) })));

const UPSERT = byKind((kind) => {
  const table = sqlName(kind);
  const columns = ["revision", ...COLUMNS[kind].map(({ column }) => `"${column}"`)];
  return `saved_${table} AS (
    INSERT INTO ${table} (user_id, ${columns})
    SELECT $1, ${columns} FROM jsonb_populate_recordset(NULL::${table}, $3::jsonb -> '${kind}')
    ON CONFLICT (user_id, id) DO UPDATE SET (${columns}) = (${columns.map((column) => `excluded.${column}`)})
  )`;
});

function toRow(kind: RecordKind, record: AnyRecord, revision: number) {
  const row: Record<string, unknown> = { revision };
  for (const { field, column } of COLUMNS[kind]) row[column] = record[field as keyof AnyRecord];
  return row;
}

/** Takes the account's lock, which the transaction behind `sql` holds until it ends. */
export async function accountWriter(sql: Sql, userId: string): Promise<AccountWriter> {
  const user = await lockUser(sql, userId);
  let { revision } = user;

  return {
    ...accountReader(sql, userId),
    user,
    updateUser: (changes) => updateUser(sql, userId, changes),

    async save(records) {
      const kinds = RECORD_KINDS.filter((kind) => records[kind]?.length);
      if (kinds.length === 0) return;
      const rows = kinds.map((kind) => [kind, records[kind]?.map((record) => toRow(kind, record, ++revision))]);
      const statement = `WITH ${kinds.map((kind) => UPSERT[kind])} UPDATE users SET revision = $2 WHERE id = $1`;
      await sql(statement, [userId, revision, toJson(Object.fromEntries(rows))]);
    },

    async savePhoto({ id, bytes, savedAt }) {
      await sql(
        `INSERT INTO photos (user_id, id, bytes, saved_at) VALUES ($1, $2, $3, $4)
         ON CONFLICT (user_id, id) DO UPDATE SET bytes = excluded.bytes, saved_at = excluded.saved_at`,
        [userId, id, bytes, savedAt],
      );
    },

    async deletePhotos(ids) {
      await sql("DELETE FROM photos WHERE user_id = $1 AND id = ANY($2)", [userId, ids]);
    },

    async addClaims(claims) {
      const added = await sql<{ claim: Claim }>(
        `INSERT INTO claims (user_id, id, updated_at) SELECT $1, * FROM unnest($2::uuid[], $3::timestamptz[])
         ON CONFLICT DO NOTHING RETURNING ${asObject(["id", "updatedAt"])} AS claim`,
        [userId, claims.map(({ id }) => id), claims.map(({ updatedAt }) => updatedAt)],
      );
      return added.map(({ claim }) => claim);
    },
  };
}
