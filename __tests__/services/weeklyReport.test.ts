import assert from "node:assert/strict";
import { describe, it } from "node:test";
import { LITRES_PER } from "@/engine";
import { loadWeeklyReport, weekOf } from "@/services/report/weeklyReport";
import { describeTally, describeTrend } from "@/services/report/wording";
import { addEntry, addPool, addTest, openLogbook } from "../support/logbook";

process.env.TZ = "America/Los_Angeles";
const june = (day, time = "12:00") => `2027-06-${day}T${time}:00-07:00`;

async function openPool(fields = {}) {
  const { logbook } = await openLogbook({ now: june(20, "18:00") });
  const pool = await addPool(logbook, fields);
  return { logbook, pool, report: (weeksAgo = 0) => loadWeeklyReport(logbook, pool, weekOf(logbook.now(), weeksAgo)) };
}

describe("the weekly report", () => {
  it("counts readings in and out of range, judging chlorine by a stabilizer test from before the week", async () => {
    const { logbook, pool, report } = await openPool();
    await addTest(logbook, pool, { takenAt: june(10), cya: 60 });
    await addTest(logbook, pool, { takenAt: june(15), fc: 0, ph: 8 });
    await addTest(logbook, pool, { takenAt: june(17), fc: 4 });
    await addTest(logbook, pool, { takenAt: june(19), fc: 7, ph: 7.5 });

    const { readings, trend, testCount } = await report();
    const lines = readings.map((tally) => `${tally.reading} ${tally.ok}: ${describeTally(tally, "us")}`);
    assert.deepEqual(lines, ["fc 1: 0.0–7.0 ppm · low twice", "ph 1: 7.5–8.0 · high once"]);
    assert.equal(describeTrend(trend), "It rose from 0.0 to 7.0 ppm over the week.");
    assert.equal(testCount, 3);
  });

  it("totals additions by product and strength, without deleted ones", async () => {
    const { logbook, pool, report } = await openPool();
    const pour = (strengthPct, gallons) =>
      addEntry(logbook, pool, {
        kind: "chemical",
        productType: "liquid_chlorine",
        strengthPct,
        amount: gallons * LITRES_PER.gal,
      });
    await pour(10, 0.5);
    await pour(10, 0.75);
    await pour(12.5, 1);
    const mistake = await pour(10, 9);
    await logbook.write((tx) => tx.remove("logEntries", mistake.id));

    const lines = (await report()).additions.map(
      (total) => `${total.times} × ${total.strengthPct}%: ${total.amountText}`,
    );
    assert.deepEqual(lines, ["2 × 10%: 1¼ jugs", "1 × 12.5%: 1 jug"]);
  });

  it("parts the weeks at local midnight, and goes back as far as the first record", async () => {
    const { logbook, pool, report } = await openPool();
    await addTest(logbook, pool, { takenAt: june(13, "23:59"), ph: 7.4 });
    await addTest(logbook, pool, { takenAt: june(14, "00:00"), ph: 7.6 });

    const weeks = [await report(0), await report(1)];
    assert.deepEqual(
      weeks.map(({ testCount, readings, hasEarlier }) => [testCount, readings[0].least, hasEarlier]),
      [
        [1, 7.6, true],
        [1, 7.4, false],
      ],
    );
  });

  it("is empty for a tub with no tests, and charts its bromine", async () => {
    const { readings, additions, trend, hasEarlier } = await (
      await openPool({ kind: "hottub", sanitizer: "bromine" })
    ).report();
    assert.deepEqual([readings, additions, trend.points, hasEarlier], [[], [], [], false]);
    assert.deepEqual([trend.reading, describeTrend(trend)], ["br", null]);
  });
});
