import { ValidationError } from "yup";
import { poolHistory } from "@/database/poolHistory";
import { findRecord, livePools } from "@/database/records";
import type { Pool, Product } from "@/records/schemas";
import { canAddPool, canEditPool, type Tier } from "@/records/tiers";
import type { Logbook, Transaction } from "../logbook";
import { replan } from "../plan/replan";
import { selectPool } from "./currentPool";
import type { PoolDraft } from "./drafts";
import type { ProductDraft } from "./productForm";

export type StockedPool = Pool & { products: Product[] };

export async function loadStockedPool({ db }: Logbook, poolId: string): Promise<StockedPool | null> {
  const [pool, products] = await Promise.all([findRecord(db, "pools", poolId), poolHistory(db, poolId).products()]);
  return pool && { ...pool, products };
}

// The screens ask first. These checks catch a trial that ends, or a pool that syncs in, while a form is open.
async function requireRoom(tx: Transaction, tier: Tier) {
  if (!canAddPool(tier, await livePools(tx.db))) throw new ValidationError("A second pool needs Plus.");
}

export type NewPool = PoolDraft & { id: string };

/** The new pool becomes the current one. Adding it again changes nothing. */
export const addPool = (logbook: Logbook, tier: Tier, { products, ...fields }: NewPool) =>
  logbook.write(async (tx) => {
    if (await findRecord(tx.db, "pools", fields.id)) return;
    await requireRoom(tx, tier);
    const pool = await tx.create("pools", fields);
    await restock(tx, { ...pool, products: [] }, products);
    await selectPool(tx, pool.id);
  });

/** Writes only what the owner changed, so that products edited on another phone meanwhile are left alone. */
async function restock(tx: Transaction, before: StockedPool, products: ProductDraft[]) {
  for (const { id } of before.products) {
    if (!products.some((product) => product.id === id)) await tx.remove("products", id);
  }
  for (const product of products) {
    const stored = before.products.find(({ id }) => id === product.id);
    const isChanged = JSON.stringify({ ...stored, ...product }) !== JSON.stringify(stored);
    if (isChanged) await tx.create("products", { ...product, poolId: before.id });
  }
}

/** `before` is the pool as the form opened on it. The steps not yet done are worked out again. */
export const editPool = (logbook: Logbook, tier: Tier, before: StockedPool, changes: Partial<PoolDraft>) =>
  logbook.write(async (tx) => {
    if (!canEditPool(tier, await livePools(tx.db), before.id)) throw new ValidationError("Upgrade to edit this pool.");
    const { products, ...edits } = changes;
    if (Object.keys(edits).length > 0) await tx.update("pools", before.id, edits);
    if (products) await restock(tx, before, products);
    await replan(tx, before.id);
  });

export const setArchived = (logbook: Logbook, tier: Tier, poolId: string, archived: boolean) =>
  logbook.write(async (tx) => {
    if (!archived) await requireRoom(tx, tier);
    await tx.update("pools", poolId, { archived });
  });

export const deletePool = (logbook: Logbook, poolId: string) => logbook.write((tx) => tx.remove("pools", poolId));
