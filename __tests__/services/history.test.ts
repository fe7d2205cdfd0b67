import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY_MS, HOUR_MS, LITRES_PER, assessWater } from "@/engine";
import { formatDay } from "@/services/dates";
import { newestChlorine } from "@/services/history/judgeSample";
import { PAGE_SIZE, linesByDay, loadHistoryPage } from "@/services/history/pages";
import { describeRecord } from "@/services/history/wording";
import { situationOf } from "@/services/logbook";
import { addEntry, addPool, addTest, openLogbook } from "../support/logbook";

process.env.TZ = "America/Los_Angeles";

async function openPool() {
  const { logbook, clock } = await openLogbook({ now: "2027-07-31T20:00:00-07:00" });
  const pool = await addPool(logbook);

  async function pages(filter = "all") {
    const loaded = [await loadHistoryPage(logbook, pool.id, filter)];
    while (loaded.at(-1).next) loaded.push(await loadHistoryPage(logbook, pool.id, filter, loaded.at(-1).next));
    return loaded;
  }
  const records = async (filter) => (await pages(filter)).flatMap((page) => page.records);

  async function words() {
    const situation = await situationOf(logbook, pool);
    const setting = { ...situation, newest: newestChlorine(assessWater(situation)) };
    const described = (await records("all")).map((record) => describeRecord(record, setting));
    return described.map(({ title, detail }) => `${title} / ${detail}`.replaceAll("\u00a0", " "));
  }
  return { logbook, clock, pool, pages, records, words };
}

test("pages hold every record once, newest first, even when many share a moment", async () => {
  const { logbook, clock, pool, records } = await openPool();
  const written = [];
  for (let index = 0; index < 5 * PAGE_SIZE; index++) {
    if (index % 70 === 0) clock.advance(HOUR_MS);
    const kind = ["test", "note", "test", "chore", "chemical"][index % 5];
    const { id } = await (kind === "test" ? addTest(logbook, pool, { fc: 4 }) : addEntry(logbook, pool, { kind }));
    written.push({ kind, key: clock.now().toISOString() + id });
  }
  await addTest(logbook, await addPool(logbook), { fc: 1 });

  for (const filter of ["all", "test", "chemical", "chore", "note"]) {
    const expected = written.filter(({ kind }) => filter === "all" || kind === filter).map(({ key }) => key);
    const listed = (await records(filter)).map(({ at, id }) => at + id);
    assert.deepEqual(listed, expected.sort().reverse(), filter);
  }
});

test("a test at 20:00 on 31 July at UTC-7 is listed under 31 July", async () => {
  const { logbook, clock, pool, pages } = await openPool();
  await addEntry(logbook, pool, { at: "2027-07-31T08:00:00-07:00" });
  await addTest(logbook, pool, { fc: 4 });
  await addEntry(logbook, pool, { at: "2027-08-01T00:00:00-07:00" });
  clock.advance(5 * DAY_MS);
  const lines = linesByDay(await pages()).map(({ record, opensDay, closesDay }) => [
    record.kind,
    opensDay && formatDay(record.at, clock.now()),
    closesDay,
  ]);
  assert.deepEqual(lines, [
    ["note", "Sun, Aug 1", true],
    ["test", "Sat, Jul 31", false],
    ["note", false, true],
  ]);
});

test("each kind of record is put in the owner's words", async () => {
  const { logbook, clock, pool, words } = await openPool();
  await addTest(logbook, pool, { fc: 0, ph: 7.5, cya: 40, tempC: 28 });
  const entries = [
    { kind: "chemical", productType: "liquid_chlorine", strengthPct: 10, amount: LITRES_PER.gal / 2 },
    { kind: "chemical", productType: "trichlor_tab", strengthPct: 90, amount: 0.454, text: "Going away" },
    { kind: "chore", drainShare: 0.25 },
    { kind: "chore", drainShare: 1 },
    { kind: "chore", text: " Brushed\nthe steps ", photoId: logbook.newId() },
    { kind: "note", text: "🦆".repeat(500) },
    { kind: "chemical", text: "Some clarifier" },
  ];
  for (const entry of entries) {
    clock.advance(-HOUR_MS);
    await addEntry(logbook, pool, entry);
  }
  assert.deepEqual(await words(), [
    "Test · act now / Chlorine 0.0 · pH 7.5 · Stabilizer 40 · 82 °F",
    "½ jug liquid chlorine / 1.89 L · 64 fl oz",
    "2 chlorine tablets / 454 g · 1 lb · Going away",
    "Drained and refilled / 25% of the water",
    "Fresh fill / All the water",
    "Brushed the steps / Chore · with photo",
    `${"🦆".repeat(70)}… / Note`,
    "Some clarifier / Chemical",
  ]);
});

test("the newest test is judged as Today judges it, after a drain has lowered the stabilizer", async () => {
  const { logbook, clock, pool, words } = await openPool();
  await addTest(logbook, pool, { fc: 5, ph: 7.5, cya: 100 });
  clock.advance(HOUR_MS);
  await addEntry(logbook, pool, { kind: "chore", drainShare: 0.5 });
  clock.advance(DAY_MS);
  await addTest(logbook, pool, { fc: 5, ph: 7.5 });
  const titles = (await words()).map((line) => line.split(" / ")[0]);
  assert.deepEqual(titles, ["Test · good", "Drained and refilled", "Test · act now"]);
});
