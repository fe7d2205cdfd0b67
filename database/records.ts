import { and, asc, eq, getTableColumns, getTableName, inArray, sql, type Column, type SQL } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import { PUSHED_SCHEMAS, RECORD_KINDS, type RecordKind, type RecordOfKind } from "@/records/kinds";
import type { Db } from "./database";
import { TABLES, isLive, liveInPool, planSteps, plans } from "./schema";

// The queries that every kind of record shares.

/** Records in the order of their ids, without the columns that only this phone has. */
export async function selectRecords<Kind extends RecordKind>(db: Db, kind: Kind, where: SQL | undefined, limit = -1) {
  const table = TABLES[kind as RecordKind];
  const { dirty: _, ...fields } = getTableColumns(table);
  const rows = await db.select(fields).from(table).where(where).orderBy(asc(table.id)).limit(limit);
  return rows as RecordOfKind[Kind][];
}

/** The stored version of a record, deleted or not. */
export async function findVersion<Kind extends RecordKind>(db: Db, kind: Kind, id: string) {
  const [version] = await selectRecords(db, kind, eq(TABLES[kind].id, id));
  return version ?? null;
}

/** Null when there is no such record, or it is deleted. */
export async function findRecord<Kind extends RecordKind>(db: Db, kind: Kind, id: string) {
  const version = await findVersion(db, kind, id);
  return version?.deleted ? null : version;
}

export const liveRecords = <Kind extends RecordKind>(db: Db, kind: Kind) =>
  selectRecords(db, kind, isLive(TABLES[kind]));

export const livePools = (db: Db) => liveRecords(db, "pools");

const ROWS_PER_STATEMENT = 500;

/**
 * Inserts or replaces records. A clean version, which is the server's, never replaces a dirty one.
 * The SQL is written out because a first sync binds too many values for drizzle's builder.
 */
export async function putRecords<Kind extends RecordKind>(
  db: Db,
  kind: Kind,
  records: RecordOfKind[Kind][],
  { dirty }: { dirty: boolean },
): Promise<void> {
  const columns: [string, Column][] = Object.entries(getTableColumns(TABLES[kind]));
  const names = columns.map(([field]) => `"${toSnakeCase(field)}"`);
  const placeholders = `(${names.map(() => "?")})`;
  const valuesOf = (record: RecordOfKind[Kind]) =>
    columns.map(([field, column]) => {
      const value = field === "dirty" ? dirty : record[field as keyof typeof record];
      return value == null ? null : column.mapToDriverValue(value);
    });

  for (let start = 0; start < records.length; start += ROWS_PER_STATEMENT) {
    const batch = records.slice(start, start + ROWS_PER_STATEMENT);
    await db.connection.query(
      `insert into ${getTableName(TABLES[kind])} (${names}) values ${batch.map(() => placeholders)}
       on conflict (id) do update set ${names.map((name) => `${name} = excluded.${name}`)}
       where excluded.dirty or not dirty`,
      batch.flatMap(valuesOf),
    );
  }
}

async function markDeleted(db: Db, kind: RecordKind, where: SQL, now: Date): Promise<void> {
  const table = TABLES[kind];
  const justAfter = sql`strftime('%Y-%m-%dT%H:%M:%fZ', ${table.updatedAt}, '+0.001 seconds')`;
  await db
    .update(table)
    .set({ deleted: true, dirty: true, updatedAt: sql`max(${now.toISOString()}, ${justAfter})` })
    .where(and(where, isLive(table)));
}

/** The rows that go when a record does, children first. The server deletes the kinds that it alone writes. */
function doomedRows(db: Db, kind: RecordKind, id: string): [RecordKind, SQL][] {
  const itself: [RecordKind, SQL] = [kind, eq(TABLES[kind].id, id)];
  if (kind === "plans") return [["planSteps", eq(planSteps.planId, id)], itself];
  if (kind !== "pools") return [itself];

  const planIds = db.select({ id: plans.id }).from(plans).where(liveInPool(plans, id));
  const contents = RECORD_KINDS.flatMap((child): [RecordKind, SQL][] => {
    const table = TABLES[child];
    return child in PUSHED_SCHEMAS && "poolId" in table ? [[child, eq(table.poolId, id)]] : [];
  });
  return [["planSteps", inArray(planSteps.planId, planIds)], ...contents, itself];
}

/** Deletes a record and whatever is in it, and gives the kinds that it touched. */
export async function deleteRecord(db: Db, kind: RecordKind, id: string, now: Date): Promise<RecordKind[]> {
  const doomed = doomedRows(db, kind, id);
  for (const [doomedKind, where] of doomed) await markDeleted(db, doomedKind, where, now);
  return doomed.map(([doomedKind]) => doomedKind);
}
