import assert from "node:assert/strict";
import { test } from "node:test";
import * as fc from "fast-check";
import { MAX_SAMPLES } from "@/database/trend";
import { DAY_MS, HOUR_MS } from "@/engine";
import { lastDays, loadTrend } from "@/services/history/trend";
import { addPool, addTest, openLogbook } from "../support/logbook";

process.env.TZ = "America/Los_Angeles";

async function openPool() {
  const { logbook, clock } = await openLogbook({ now: "2027-07-31T20:00:00-07:00" });
  const pool = await addPool(logbook);
  const trend = (reading, days = 30) => loadTrend(logbook, pool, reading, lastDays(days, clock.now()));
  const values = async (reading, days) => (await trend(reading, days)).points.map(({ value }) => value);
  return { logbook, clock, pool, trend, values };
}

test("zero is charted, as a reading to act on", async () => {
  const { logbook, clock, pool, trend } = await openPool();
  await addTest(logbook, pool, { fc: 5, cya: 40 });
  clock.advance(DAY_MS);
  await addTest(logbook, pool, { fc: 0 });
  const words = (await trend("fc")).points.map(({ value, level, severity }) => `${value} ${level} ${severity}`);
  assert.deepEqual(words, ["5 ok good", "0 low act_now"]);
});

test("a reading left out of a test gets no point", async () => {
  const { logbook, clock, pool, values } = await openPool();
  await addTest(logbook, pool, { fc: 5, ph: 7.5, ta: 80, ch: 300, cya: 40 });
  clock.advance(DAY_MS);
  await addTest(logbook, pool, { fc: 4, ph: 7.6 });
  assert.deepEqual(await values("cya"), [40]);
  assert.deepEqual(await values("salt"), []);
});

test("deleted tests and other pools stay out", async () => {
  const { logbook, pool, values } = await openPool();
  const mistake = await addTest(logbook, pool, { fc: 50 });
  await logbook.write((tx) => tx.remove("tests", mistake.id));
  await addTest(logbook, await addPool(logbook), { fc: 9 });
  assert.deepEqual(await values("fc", null), []);
});

test("a period is whole local days, and all time starts on the day of the first test", async () => {
  const { logbook, pool, trend, values } = await openPool();
  await addTest(logbook, pool, { fc: 1, takenAt: "2019-05-04T22:00:00-07:00" });
  await addTest(logbook, pool, { fc: 2, takenAt: "2027-07-24T23:59:00-07:00" });
  await addTest(logbook, pool, { fc: 3, takenAt: "2027-07-25T00:00:00-07:00" });
  await addTest(logbook, pool, { fc: 4, ph: 7.5 });
  assert.deepEqual(await values("fc", 7), [3, 4]);
  assert.deepEqual(await values("fc", 90), [2, 3, 4]);
  assert.equal((await trend("fc", null)).from, "2019-05-04T07:00:00.000Z");
  assert.equal((await trend("ph", null)).from, "2027-07-25T07:00:00.000Z", "a lone test still gets a week of axis");
});

test("chlorine is judged by the stabilizer of its own time", async () => {
  const { logbook, clock, pool, trend } = await openPool();
  for (const readings of [{ cya: 40 }, {}, { cya: 80 }, {}]) {
    await addTest(logbook, pool, { fc: 4, ...readings });
    clock.advance(DAY_MS);
  }
  const words = (await trend("fc")).points.map(({ range, level }) => `${range.min} ${level}`);
  assert.deepEqual(words, ["3 ok", "3 ok", "6 low", "6 low"]);
});

test("with stabilizer untested, thin chlorine is not called good", async () => {
  const { logbook, clock, pool, trend } = await openPool();
  for (const level of [0.5, 2, 4]) {
    await addTest(logbook, pool, { fc: level });
    clock.advance(DAY_MS);
  }
  assert.deepEqual(
    (await trend("fc")).points.map(({ severity }) => severity),
    ["act_now", "attention", "good"],
  );
});

test("thinning keeps real tests only, in order, with the lowest, the highest and the newest", async () => {
  const sample = fc.record({ hoursAgo: fc.nat(80_000), step: fc.nat(500) });
  const samples = fc.uniqueArray(sample, { selector: ({ hoursAgo }) => hoursAgo, minLength: 60, maxLength: 160 });
  const property = fc.asyncProperty(samples, async (drawn) => {
    const { logbook, clock, pool, trend } = await openPool();
    const timeOf = (hoursAgo) => new Date(clock.now().getTime() - hoursAgo * HOUR_MS).toISOString();
    const taken = new Map(drawn.map(({ hoursAgo, step }) => [timeOf(hoursAgo), step / 11]));
    for (const [takenAt, level] of taken) await addTest(logbook, pool, { takenAt, fc: level, cya: 40 });

    const { points } = await trend("fc", null);
    const [times, values] = [points.map(({ at }) => at), points.map(({ value }) => value)];
    assert.ok(taken.size > MAX_SAMPLES ? points.length <= MAX_SAMPLES : points.length === taken.size);
    assert.ok(points.every(({ at, value, range }) => taken.get(at) === value && range.min === 3));
    assert.deepEqual(times, [...new Set(times)].sort());
    assert.equal(times.at(-1), [...taken.keys()].sort().at(-1));
    assert.equal(Math.min(...values), Math.min(...taken.values()));
    assert.equal(Math.max(...values), Math.max(...taken.values()));
  });
  await fc.assert(property, { seed: 4, numRuns: 8 });
});
