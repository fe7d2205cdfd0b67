import assert from "node:assert/strict";
import { test } from "node:test";
import * as fc from "fast-check";
import { parse } from "papaparse";
import { liveRecords } from "@/database/records";
import { DAY_MS, LITRES_PER } from "@/engine";
import { exportFile } from "@/records/export";
import { exportData } from "@/services/account/exportData";
import { addEntry, addPool, addTest, openLogbook } from "../support/logbook";

const OWNER = { email: "owner@example.com", units: "us", timeZone: "America/Los_Angeles" };

async function csvRows(logbook, record, user = OWNER) {
  const { data, errors } = parse((await exportData(logbook, user, "csv")).text, { header: true, skipEmptyLines: true });
  assert.deepEqual(errors, []);
  return data.filter((row) => row.Record === record);
}

const cells = (rows, ...headings) => rows.map((row) => headings.map((heading) => row[heading]));

test("each test is a row at its local time, where zero is a reading and an untested one is empty", async () => {
  const { logbook, clock } = await openLogbook({ now: "2027-07-30T03:00:00Z" });
  const pool = await addPool(logbook, { name: "Piscine d’été" });
  for (const readings of [{ fc: 5, ph: 7.5, tempC: 27.5 }, { fc: 2.25 }, { fc: 0 }]) {
    await addTest(logbook, pool, readings);
    clock.advance(DAY_MS);
  }
  const mistake = await addTest(logbook, pool, { fc: 40 });
  await logbook.write((tx) => tx.remove("tests", mistake.id));

  const headings = ["Pool", "Time (America/Los_Angeles)", "Free chlorine FC (ppm)", "pH", "Temperature (°F)"];
  assert.deepEqual(cells(await csvRows(logbook, "test"), ...headings), [
    ["Piscine d’été", "2027-07-29 20:00:00", "5", "7.5", "81.5"],
    ["Piscine d’été", "2027-07-30 20:00:00", "2.25", "", ""],
    ["Piscine d’été", "2027-07-31 20:00:00", "0", "", ""],
  ]);
  const file = await exportData(logbook, OWNER, "csv");
  assert.deepEqual([file.name, file.mimeType, file.text[0]], ["halfjug-2027-08-01.csv", "text/csv", "\uFEFF"]);
});

test("amounts are in the owner's units, which the headings name", async () => {
  const { logbook, clock } = await openLogbook();
  const pool = await addPool(logbook);
  const [jug] = await liveRecords(logbook.db, "products");
  await addEntry(logbook, pool, { kind: "chemical", productId: jug.id, amount: LITRES_PER.gal / 2 });
  clock.advance(DAY_MS);
  await addEntry(logbook, pool, { kind: "chemical", productType: "dichlor", strengthPct: 56, amount: 0.0028 });

  assert.deepEqual(cells(await csvRows(logbook, "chemical"), "Product", "Liquid added (gal)", "Solid added (lb)"), [
    ["Liquid chlorine", "0.5", ""],
    ["Dichlor", "", "0.00617294"],
  ]);
  const metric = await csvRows(logbook, "chemical", { ...OWNER, units: "metric" });
  assert.deepEqual(cells(metric, "Strength (%)", "Liquid added (L)", "Solid added (kg)"), [
    ["10", "1.89271", ""],
    ["56", "", "0.0028"],
  ]);
});

test("a note or a name that looks like a formula stays text", async () => {
  for (const text of ["=1+1", "+1", "-2 ppm", "@SUM(A1)", '=HYPERLINK("x")\nsecond line', "\t=1", "＝1"]) {
    const { logbook } = await openLogbook();
    await addEntry(logbook, await addPool(logbook, { name: text }), { text });
    assert.deepEqual(cells(await csvRows(logbook, "note"), "Pool", "Text"), [[`'${text.trim()}`, `'${text}`]]);
  }
});

test("any other note comes back from the CSV as it was typed", async () => {
  const { logbook } = await openLogbook();
  const { id } = await addEntry(logbook, await addPool(logbook), {});
  const notes = fc.string({ unit: fc.constantFrom(...`a",;\n\r'é水=`, "🦆") }).map((rest) => `x${rest}`);
  const property = fc.asyncProperty(notes, async (text) => {
    await logbook.write((tx) => tx.update("logEntries", id, { text }));
    assert.deepEqual(cells(await csvRows(logbook, "note"), "Text"), [[text]]);
  });
  await fc.assert(property, { seed: 1, numRuns: 40 });
});

test("a pool with no tests is exported, and a plan's steps carry their pool's name", async () => {
  const { logbook, clock } = await openLogbook();
  const pool = await addPool(logbook);
  clock.advance(DAY_MS);
  await addPool(logbook, { name: "Tub", kind: "hottub", volumeL: 400 * LITRES_PER.gal, equipment: { cover: true } });
  await logbook.write(async (tx) => {
    const plan = await tx.create("plans", { poolId: pool.id, kind: "routine", status: "active" });
    await tx.create("planSteps", { planId: plan.id, order: 0, amountText: "½ jug" });
  });

  const [, tub] = cells(await csvRows(logbook, "pool"), "Pool", "Volume (gal)", "Details");
  assert.deepEqual(tub, ["Tub", "400", "kind: hottub; sanitizer: liquid; surface: plaster; cover"]);
  assert.deepEqual(cells(await csvRows(logbook, "plan step"), "Pool", "Text"), [["Backyard", "½ jug"]]);
});

test("the JSON names its version and holds every record whole, however it is paged", async () => {
  const { logbook, clock } = await openLogbook();
  const pool = await addPool(logbook);
  const tests = [];
  for (const chlorine of [3, 1, 0]) {
    tests.push(await addTest(logbook, pool, { fc: chlorine }));
    clock.advance(DAY_MS);
  }
  const whole = JSON.parse((await exportData(logbook, OWNER, "json")).text);
  assert.deepEqual([whole.format, whole.version, whole.user], ["halfjug", 1, OWNER]);
  assert.deepEqual([whole.records.pools, whole.records.tests, whole.records.warnings], [[pool], tests, []]);

  const page = async (kind, afterId) => {
    const start = whole.records[kind].findIndex(({ id }) => id === afterId) + 1;
    return whole.records[kind].slice(start, start + 2);
  };
  let paged = "";
  for await (const chunk of exportFile("json", { user: OWNER, exportedAt: clock.now(), page }).chunks) paged += chunk;
  assert.deepEqual(JSON.parse(paged), whole);
});
