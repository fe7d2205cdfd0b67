import assert from "node:assert/strict";
import { test } from "node:test";
import * as fc from "fast-check";
import { HOUR_MS, LITRES_PER, MINUTE_MS, PRODUCT_TYPES, PRODUCTS } from "@/engine";
import { deleteEntry, openEntry, saveEntry } from "@/services/entries/changes";
import { entryDraftOf, entryForm, startingValues } from "@/services/entries/entryForm";
import { loadHistoryPage } from "@/services/history/pages";
import { findPlan, loadNewestTest } from "@/services/plan/current";
import { finishStep } from "@/services/plan/progress";
import { replan } from "@/services/plan/replan";
import { saveTest } from "@/services/waterTests/changes";
import { addPool, openLogbook } from "../support/logbook";

async function openPool(readings = undefined) {
  const { logbook, clock, changes } = await openLogbook();
  const pool = await addPool(logbook);
  if (readings) await saveTest(logbook, pool.id, { readings: { ph: 7.5, ta: 80, ch: 300, ...readings } });
  clock.advance(MINUTE_MS);

  /** Opens the form, types into it, and saves. */
  async function submit(typed, entryId = undefined) {
    const { entry, shelf } = await openEntry(logbook, pool, entryId);
    const values = { ...startingValues(shelf, entry ?? {}), ...typed };
    const checked = await entryForm(shelf, values.kind, clock.now()).validate(values);
    return saveEntry(logbook, pool.id, entryDraftOf(shelf, entry ?? {}, checked));
  }

  /** The plan as it is stored, with nothing worked out again. */
  async function steps() {
    const { test: newest, situation } = await loadNewestTest(logbook, pool);
    const current = await findPlan(logbook, newest, situation);
    return current.steps.map(({ action, amountText, doneAt }) => `${doneAt ? "done" : action} ${amountText}`.trim());
  }
  return { logbook, clock, changes, pool, submit, steps };
}

test("a note is saved at the present time, and takes nothing that was typed for another kind", async () => {
  const { clock, submit } = await openPool();
  const { kind, text, at, amount, drainShare } = await submit({
    text: "  Frog in the skimmer ",
    amount: "2",
    percent: "x",
  });
  assert.deepEqual(
    [kind, text, at, amount, drainShare],
    ["note", "Frog in the skimmer", clock.now().toISOString(), null, null],
  );
});

test("an amount is stored in litres or kilograms, however it was typed", async () => {
  const { submit } = await openPool();
  const stored = async (typed) => {
    const { productType, strengthPct, amount } = await submit({ kind: "chemical", ...typed });
    return [productType, strengthPct, Number(amount.toFixed(3))];
  };
  assert.deepEqual(await stored({ amount: " 0,5 " }), ["liquid_chlorine", 10, 1.893]);
  assert.deepEqual(await stored({ amount: "64", unit: "flOz" }), ["liquid_chlorine", 10, 1.893]);
  const tablets = { type: "trichlor_tab", productId: null, strength: "99", amount: "2", unit: "tablet" };
  assert.deepEqual(await stored(tablets), ["trichlor_tab", 90, 0.454]);
});

test("a refusal names what is wrong", async () => {
  const { logbook, clock, submit } = await openPool();
  const refusals = [
    [{ text: " " }, "Write a note or add a photo"],
    [{ text: "x".repeat(10_001) }, "Keep it to 10,000 characters"],
    [{ text: "Soon", at: new Date(clock.now().getTime() + HOUR_MS) }, "The time can’t be in the future"],
    [{ text: "Long ago", at: new Date("0027-06-01") }, "The year must be 2000 or later"],
    [{ kind: "chemical" }, "Enter an amount"],
    [{ kind: "chemical", amount: "0" }, "Amount must be 0.01–150 jugs"],
    [{ kind: "chemical", amount: "1,500", unit: "cup" }, /could mark decimals or thousands/],
    [{ kind: "chemical", amount: "1", productId: null, strength: "65" }, "Strength must be 1–20%"],
    [{ kind: "drain", percent: "101" }, "The share must be 1–100%"],
  ];
  for (const [typed, message] of refusals) await assert.rejects(submit(typed), { message });
  assert.equal((await submit({ photoId: logbook.newId() })).text, "");
});

test("chlorine added outside the plan is not ordered again, until its entry is deleted", async () => {
  const { logbook, changes, submit, steps } = await openPool({ fc: 1, cya: 40 });
  assert.deepEqual(await steps(), ["add ½ jug"]);
  changes.length = 0;
  const entry = await submit({ kind: "chemical", amount: "0.55" });
  assert.deepEqual(await steps(), []);
  assert.equal(changes.length, 1, "the entry and the plan are one transaction");

  await deleteEntry(logbook, entry);
  assert.deepEqual(await steps(), ["add ½ jug"]);
});

test("an addition moved to before the test no longer counts against it", async () => {
  const { clock, submit, steps } = await openPool({ fc: 1, cya: 40 });
  const { id } = await submit({ kind: "chemical", amount: "0.55" });
  await submit({ at: new Date(clock.now().getTime() - 20 * HOUR_MS) }, id);
  assert.deepEqual(await steps(), ["add ½ jug"]);
});

test("a drain lowers the stabilizer that the plan goes by, and a fresh fill is a share of 1", async () => {
  const { submit, steps } = await openPool({ fc: 5, cya: 110 });
  assert.match((await steps())[0], /^drain/);
  const { id, kind, drainShare } = await submit({ kind: "drain", percent: "50" });
  assert.deepEqual([kind, drainShare], ["chore", 0.5]);
  assert.doesNotMatch((await steps()).join(), /drain/);
  assert.equal((await submit({ percent: 100 }, id)).drainShare, 1);
});

test("a step follows its entry: an edit changes what was poured, and a delete reopens it", async () => {
  const { logbook, pool, submit, steps } = await openPool({ fc: 1, cya: 40 });
  const current = await replan(logbook, pool.id);
  await finishStep(logbook, current, current.steps[0]);
  const [{ id }] = (await loadHistoryPage(logbook, pool.id, "chemical")).records;

  const edited = await submit({ amount: "0.75" }, id);
  assert.deepEqual([edited.text, edited.amount], ["¾ jug liquid chlorine", 0.75 * LITRES_PER.gal]);
  assert.deepEqual(await steps(), ["done ¾ jug"]);
  await deleteEntry(logbook, edited);
  assert.deepEqual(await steps(), ["add ½ jug"]);
});

test("any stored addition opens as a valid form, and saving it untouched rewrites nothing", async () => {
  const { logbook, clock, pool } = await openPool();
  const opened = await openEntry(logbook, pool);
  const amounts = fc.double({ min: 0.0005, max: 400, noNaN: true });
  const property = fc.property(
    fc.constantFrom(...PRODUCT_TYPES),
    amounts,
    fc.constantFrom("us", "metric"),
    (productType, amount, units) => {
      const shelf = { ...opened.shelf, units };
      const entry = {
        id: pool.id,
        kind: "chemical",
        productType,
        strengthPct: PRODUCTS[productType].typicalPct,
        amount,
      };
      const checked = entryForm(shelf, "chemical", clock.now()).validateSync(startingValues(shelf, entry));
      assert.deepEqual(Object.keys(entryDraftOf(shelf, entry, checked)), ["id", "kind", "at", "photoId", "text"]);

      const copy = entryDraftOf(shelf, { ...entry, id: undefined }, checked);
      assert.ok(Math.abs(copy.amount - amount) <= Math.max(0.0002, amount / 20), `${copy.amount} for ${amount}`);
    },
  );
  fc.assert(property, { seed: 4, numRuns: 200 });
});
