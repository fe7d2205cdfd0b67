import { and, desc, eq, gte, isNotNull, sql, type Column, type SQL } from "drizzle-orm";
import type { AdditionSpan } from "@/records/additionSpans";
import type { PoolHistory } from "@/records/situation";
import type { Db } from "./database";
import { selectRecords } from "./records";
import { liveInPool, logEntries, products, tests } from "./schema";

/** One index range for each span and product type. Null stands for the entries that name no type. */
function additionTotals(db: Db, poolId: string, spans: AdditionSpan[]) {
  const { id, kind, at, productId, productType, strengthPct, amount } = logEntries;
  const json = JSON.stringify(spans.map((span) => ({ ...span, types: [...span.types, null] })));
  return db
    .select({
      productId,
      productType,
      strengthPct,
      amount: sql<number | null>`sum(${amount})`,
      firstAt: sql<string>`min(${at})`,
      at: sql<string>`max(${at})`,
    })
    .from(sql`json_each(${json}) as span cross join json_each(span.value, '$.types') as wanted`)
    .crossJoin(logEntries)
    .where(
      and(
        liveInPool(logEntries, poolId),
        eq(kind, "chemical"),
        sql`${productType} is wanted.value and ${at} >= span.value ->> 'since' and ${at} < span.value ->> 'until'`,
        sql`(${productType} is not null or instr(span.value ->> 'productIds', ${productId}))`,
      ),
    )
    .groupBy(sql`iif(span.value ->> 'itemized', ${id}, span.key)`, productId, productType, strengthPct);
}

export function poolHistory(db: Db, poolId: string): PoolHistory {
  const entries = (...conditions: SQL[]) =>
    db
      .select()
      .from(logEntries)
      .where(and(liveInPool(logEntries, poolId), ...conditions));
  const newestWith = (column: Column, limit: number) =>
    entries(isNotNull(column)).orderBy(desc(logEntries.at), desc(logEntries.id)).limit(limit);

  return {
    products: () => selectRecords(db, "products", liveInPool(products, poolId)),

    tests: ({ having, limit }) =>
      db
        .select()
        .from(tests)
        .where(and(liveInPool(tests, poolId), having && isNotNull(tests[having])))
        .orderBy(desc(tests.takenAt), desc(tests[having ?? "id"]))
        .limit(limit),

    additions: ({ since }) =>
      entries(eq(logEntries.kind, "chemical"), gte(logEntries.at, since)).orderBy(
        desc(logEntries.at),
        desc(logEntries.id),
      ),

    additionTotals: (spans) => additionTotals(db, poolId, spans),
    drains: (limit) => newestWith(logEntries.drainShare, limit),
    rescueEvents: (limit) => newestWith(logEntries.rescueEvent, limit),
  };
}
