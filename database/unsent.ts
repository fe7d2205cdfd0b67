import { and, sql } from "drizzle-orm";
import { PUSHED_KINDS, type PushedKind } from "@/records/kinds";
import type { SyncFields } from "@/records/schemas";
import type { Db } from "./database";
import { selectRecords } from "./records";
import { TABLES } from "./schema";

const isDirty = (kind: PushedKind) => sql`${TABLES[kind].dirty} = 1`;

export function unsentRecords<Kind extends PushedKind>(db: Db, kind: Kind, exceptIds: string[], limit: number) {
  const isWanted = sql`${TABLES[kind].id} not in (select value from json_each(${JSON.stringify(exceptIds)}))`;
  return selectRecords(db, kind, and(isDirty(kind), isWanted), limit);
}

export async function countUnsent(db: Db): Promise<number> {
  const counts = PUSHED_KINDS.map((kind) => db.$count(TABLES[kind], isDirty(kind)));
  const [total] = await db.get<[number]>(sql`select ${sql.join(counts, sql` + `)}`);
  return total;
}

/** Only these very versions: a record that was edited since stays dirty. Gives the ids that it marked. */
export async function markSent(db: Db, kind: PushedKind, versions: SyncFields[]): Promise<Set<string>> {
  const table = TABLES[kind];
  const sent = JSON.stringify(versions.map(({ id, updatedAt }) => [id, updatedAt]));
  const marked = await db
    .update(table)
    .set({ dirty: false })
    .where(sql`(${table.id}, ${table.updatedAt}) in (select value ->> 0, value ->> 1 from json_each(${sent}))`)
    .returning({ id: table.id });
  return new Set(marked.map(({ id }) => id));
}
