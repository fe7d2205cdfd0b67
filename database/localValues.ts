import { eq } from "drizzle-orm";
import type { Db } from "./database";
import { localValues } from "./schema";

/** Something that one account keeps on this phone alone, as JSON. Each feature declares its own. */
export interface LocalValue<Value> {
  key: string;
  /** What it reads as until it is set, and after it is set to null. */
  fallback: Value;
}

export const localValue = <Value>(key: string, fallback: Value): LocalValue<Value> => ({ key, fallback });

export async function readLocal<Value>(db: Db, { key, fallback }: LocalValue<Value>): Promise<Value> {
  const [row] = await db.select().from(localValues).where(eq(localValues.key, key));
  return (row?.value as Value | undefined) ?? fallback;
}

export async function storeLocal<Value>(db: Db, { key }: LocalValue<Value>, value: NoInfer<Value>): Promise<void> {
  await db.insert(localValues).values({ key, value }).onConflictDoUpdate({ target: localValues.key, set: { value } });
}
