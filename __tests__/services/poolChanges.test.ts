import assert from "node:assert/strict";
import { test } from "node:test";
import { findPlan, loadNewestTest } from "@/services/plan/current";
import { replan } from "@/services/plan/replan";
import { addPool, editPool, loadStockedPool, setArchived } from "@/services/pools/changes";
import { loadPools } from "@/services/pools/currentPool";
import { productDraftOf, typicalProduct } from "@/services/pools/productForm";
import { addEntry, addTest, openLogbook } from "../support/logbook";

const usual = (type) => productDraftOf(typicalProduct(type, "us"));

/** A logbook with a pool for each name, oldest first. */
async function withPools(...names) {
  const { logbook, clock } = await openLogbook();
  const water = { kind: "pool", volumeL: 56_780, sanitizer: "liquid", surface: "vinyl" };
  const draft = (name) => ({ ...water, id: logbook.newId(), name, products: [usual("liquid_chlorine")] });
  const pools = [];
  for (const pool of names.map(draft)) {
    clock.advance(1000);
    await addPool(logbook, "paid", pool);
    pools.push(await loadStockedPool(logbook, pool.id));
  }
  return { logbook, draft, pools };
}

async function storedPlan(logbook, poolId) {
  const { test: newest, situation } = await loadNewestTest(logbook, await loadStockedPool(logbook, poolId));
  return findPlan(logbook, newest, situation);
}

test("a new pool becomes the current one, and finishing Setup twice adds it once", async () => {
  const { logbook, draft } = await withPools("Backyard");
  const tub = draft("Tub");
  await Promise.all([addPool(logbook, "trial", tub), addPool(logbook, "trial", tub)]);

  const { pools, current } = await loadPools(logbook);
  assert.deepEqual([pools.length, current.name], [2, "Tub"]);
  assert.equal((await loadStockedPool(logbook, tub.id)).products.length, 1);
});

test("the free tier keeps one pool in use, whether by adding or unarchiving", async () => {
  const { logbook, draft, pools } = await withPools("Backyard");
  await assert.rejects(addPool(logbook, "free", draft("Tub")), /needs Plus/);
  assert.equal((await loadPools(logbook)).pools.length, 1);

  await setArchived(logbook, "free", pools[0].id, true);
  await addPool(logbook, "free", draft("Tub"));
  await assert.rejects(setArchived(logbook, "free", pools[0].id, false), /needs Plus/);
});

test("after a downgrade, the second pool can be edited only once the first is archived", async () => {
  const { logbook, pools } = await withPools("Backyard", "Tub");
  await assert.rejects(editPool(logbook, "free", pools[1], { name: "Spa" }), /Upgrade to edit/);

  await setArchived(logbook, "free", pools[0].id, true);
  await editPool(logbook, "free", pools[1], { name: "Spa" });
  assert.equal((await loadPools(logbook)).current.name, "Spa");
});

test("a new volume or strength changes the dose still to pour, and not what was poured", async () => {
  const { logbook, pools } = await withPools("Backyard");
  const [pool] = pools;
  const [jug] = pool.products;
  const lastHour = new Date(logbook.now() - 3_600_000).toISOString();
  const poured = { productId: jug.id, productType: jug.type, strengthPct: 10, amount: 1 };
  await addEntry(logbook, pool, { kind: "chemical", at: lastHour, ...poured });
  await addTest(logbook, pool, { fc: 1, cya: 40 });
  await replan(logbook, pool.id);
  const litresToPour = async () => (await storedPlan(logbook, pool.id)).steps[0].detail.dose.exact.toFixed(2);
  assert.equal(await litresToPour(), "2.04");

  await editPool(logbook, "free", pool, { volumeL: 2 * pool.volumeL });
  assert.equal(await litresToPour(), "4.09");
  await editPool(logbook, "free", pool, { products: [{ ...jug, strengthPct: 12.5 }] });
  assert.equal(await litresToPour(), "3.27");
  assert.equal((await storedPlan(logbook, pool.id)).situation.additions[0].strengthPct, 10);
});

test("saving the shelf keeps what another phone changed while the form was open", async () => {
  const { logbook, pools } = await withPools("Backyard");
  const [opened] = pools;
  await logbook.write(async (tx) => {
    await tx.update("products", opened.products[0].id, { strengthPct: 12.5 });
    await tx.create("products", { ...usual("muriatic_acid"), poolId: opened.id });
  });

  await editPool(logbook, "free", opened, { products: [...opened.products, usual("cal_hypo")] });
  const { products } = await loadStockedPool(logbook, opened.id);
  assert.deepEqual(products.map(({ strengthPct }) => strengthPct).sort(), [12.5, 31.45, 65]);
});
