import { and, desc, eq, gte, inArray, isNotNull, isNull, type Column, type SQL } from "drizzle-orm";
import type { PoolHistory } from "@/records/situation";
import type { Db } from "./database";
import { selectRecords } from "./records";
import { liveInPool, logEntries, products, tests } from "./schema";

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

    async additions({ since, types }) {
      const added = [eq(logEntries.kind, "chemical"), gte(logEntries.at, since)];
      // Asked for in two halves and sorted here, since an OR or an ORDER BY would have SQLite walk every addition.
      const found = await (types
        ? entries(...added, inArray(logEntries.productType, types)).unionAll(
            entries(...added, isNull(logEntries.productType)),
          )
        : entries(...added));
      return found.sort((a, b) => (a.at + a.id < b.at + b.id ? 1 : -1));
    },

    drains: (limit) => newestWith(logEntries.drainShare, limit),
    rescueEvents: (limit) => newestWith(logEntries.rescueEvent, limit),
  };
}
