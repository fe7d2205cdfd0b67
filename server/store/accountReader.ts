import { RECORD_KINDS, type RecordKind, type RecordOfKind } from "@/records/kinds";
import type { AdditionTotal, PoolHistory } from "@/records/situation";
import { FIELDS, asObject, sqlName } from "./columns";
import type { Sql } from "./connection";
import { byKind, parentKindOf, toRecordSet, type TaggedRecord } from "./recordSets";
import type { AccountReader, Claim } from "./types";

const SELECT = byKind(
  (kind) => `
    SELECT '${kind}' AS kind, revision, ${asObject(FIELDS[kind])} AS record
    FROM ${sqlName(kind)} WHERE user_id = $1`,
);

const inEveryKind = (query: (kind: RecordKind) => string) => RECORD_KINDS.map(query).join(" UNION ALL ");

// The indexes alone say where the page ends, so that only its own rows are read. One statement sees one snapshot.
const SELECT_CHANGES = `
  WITH page AS (
    ${inEveryKind(
      (kind) => `(SELECT revision FROM ${sqlName(kind)} WHERE user_id = $1 AND revision > $2 ORDER BY 1 LIMIT $3)`,
    )}
    ORDER BY revision LIMIT $3
  )
  ${inEveryKind((kind) => `${SELECT[kind]} AND revision > $2 AND revision <= (SELECT max(revision) FROM page)`)}
  ORDER BY revision`;

/** One index lookup for each id. Given `id = ANY(...)`, the planner reads all of an account when most are small. */
const selectByIds = (kind: RecordKind, ids: string) =>
  `SELECT found.* FROM unnest(${ids}::uuid[]) AS wanted, LATERAL (${SELECT[kind]} AND id = wanted LIMIT 1) AS found`;

const SELECT_ADDITION_TOTALS = `
  SELECT ${asObject(["productId", "productType", "strengthPct", "amount", "firstAt", "at"])} AS total
  FROM jsonb_to_recordset($3)
    AS span (since timestamptz, until timestamptz, types text[], "productIds" uuid[], itemized boolean),
  LATERAL (
    SELECT product_id, product_type, strength_pct, sum(amount) AS amount, min(at) AS first_at, max(at) AS at
    FROM log_entries
    WHERE user_id = $1 AND pool_id = $2 AND kind = 'chemical' AND NOT deleted AND at >= since AND at < until
      AND coalesce(product_type = ANY(types), product_id = ANY("productIds"))
    GROUP BY product_id, product_type, strength_pct, CASE WHEN itemized THEN id END
  ) AS totals`;

export function accountReader(sql: Sql, userId: string): AccountReader {
  async function live<Kind extends RecordKind>(kind: Kind, clauses: string, ...values: unknown[]) {
    const statement = `${SELECT[kind]} AND NOT deleted ${clauses}`;
    return (await sql<{ record: RecordOfKind[Kind] }>(statement, [userId, ...values])).map((row) => row.record);
  }

  const newestEntries = (column: string, poolId: string, limit: number) =>
    live("logEntries", `AND pool_id = $2 AND ${column} IS NOT NULL ORDER BY at DESC, id DESC LIMIT $3`, poolId, limit);

  const history = (poolId: string): PoolHistory => ({
    products: () => live("products", "AND pool_id = $2 ORDER BY id", poolId),
    tests({ having, limit }) {
      const hasReading = having ? `AND ${sqlName(having)} IS NOT NULL` : "";
      return live("tests", `AND pool_id = $2 ${hasReading} ORDER BY taken_at DESC, id DESC LIMIT $3`, poolId, limit);
    },
    additions: ({ since }) =>
      live(
        "logEntries",
        "AND pool_id = $2 AND kind = 'chemical' AND at >= $3 ORDER BY at DESC, id DESC",
        poolId,
        since,
      ),
    async additionTotals(spans) {
      const rows = await sql<{ total: AdditionTotal }>(SELECT_ADDITION_TOTALS, [userId, poolId, JSON.stringify(spans)]);
      return rows.map(({ total }) => total);
    },
    drains: (limit) => newestEntries("drain_share", poolId, limit),
    rescueEvents: (limit) => newestEntries("rescue_event", poolId, limit),
  });

  return {
    history,
    record: async (kind, id) => (await live(kind, "AND id = $2", id))[0] ?? null,
    pools: () => live("pools", "ORDER BY id"),
    coachMessages: (poolId, limit) =>
      live("coachMessages", "AND pool_id = $2 ORDER BY revision DESC LIMIT $3", poolId, limit),
    warnings: (poolId) => live("warnings", "AND pool_id = $2 ORDER BY id", poolId),
    children: (kind, parentIds) =>
      live(kind, `AND ${parentKindOf(kind) === "plans" ? "plan_id" : "pool_id"} = ANY($2)`, parentIds),
    page: (kind, afterId, limit) =>
      afterId === null
        ? live(kind, "ORDER BY id LIMIT $2", limit)
        : live(kind, "AND id > $3 ORDER BY id LIMIT $2", limit, afterId),

    async photo(id) {
      const [row] = await sql<{ bytes: Buffer }>("SELECT bytes FROM photos WHERE user_id = $1 AND id = $2", [
        userId,
        id,
      ]);
      return row?.bytes ?? null;
    },

    async versionsAndWarnings(ids) {
      const kinds = RECORD_KINDS.filter((kind) => ids[kind]);
      const versions = kinds.map((kind, index) => selectByIds(kind, `$${index + 2}`));
      const statement = [...versions, `${SELECT.warnings} AND NOT deleted`].join(" UNION ALL ");
      return toRecordSet(await sql<TaggedRecord>(statement, [userId, ...kinds.map((kind) => [...(ids[kind] ?? [])])]));
    },

    claims: (ids) => sql<Claim>("SELECT id, digest FROM claims WHERE user_id = $1 AND id = ANY($2)", [userId, ids]),

    async changes(afterRevision, limit) {
      const rows = await sql<TaggedRecord & { revision: string }>(SELECT_CHANGES, [userId, afterRevision, limit + 1]);
      const page = rows.slice(0, limit);
      const revision = Number(page.at(-1)?.revision ?? afterRevision);
      return { records: toRecordSet(page), revision, more: rows.length > limit };
    },
  };
}
