import assert from "node:assert/strict";
import { beforeEach, it } from "node:test";
import { checkWarnings, refreshWarnings } from "@/server/warnings/job";
import { noWeather } from "@/server/weather/weather";
import { describeOnBothStores } from "../support/server";
import { aPool, aTest, anEntry, minutesAfter } from "../support/wireRecords";

/** Tuesday evening in Phoenix, and already Wednesday in UTC. */
const NOW = "2027-06-02T03:00:00.000Z";
const inDays = (days) => minutesAfter(NOW, days * 24 * 60);

describeOnBothStores("warnings", (server) => {
  const forecast = (script) => server.post("/dev/weather", script);
  const goToDay = (days) => server.post("/dev/clock", { now: inDays(days) });
  beforeEach(() => goToDay(0).then(() => forecast({})));

  async function ownerOf(fields = {}, { tier = "trial", chlorine = [] } = {}) {
    const owner = await server.signIn({ tier, timeZone: "America/Phoenix" });
    const pool = aPool(fields);
    const tests = chlorine.map((fc, day) => aTest(pool, { fc, cya: 40, takenAt: inDays(day + 1 - chlorine.length) }));
    await owner.push({ pools: [pool], tests });
    await checkWarnings(server.deps);
    const all = async () => (await owner.pull()).records.warnings;
    return { ...owner, pool, live: async () => (await all()).filter(({ deleted }) => !deleted) };
  }

  it("say what is coming and what to do, in the owner's units and days", async () => {
    const owner = await ownerOf({ sanitizer: "salt" });
    const messages = async () => (await owner.live()).map(({ message }) => message).sort();
    await forecast({ rainMm: [0, 45], maxTempC: [25, 25, 36, 39, 35] });
    assert.deepEqual(await messages(), [
      "About 1.8 in of rain on Wednesday. Top up chlorine first, and test after it stops.",
      "Heat up to 102 °F from Thursday to Saturday. Test daily and turn the salt cell up.",
    ]);
    assert.equal((await owner.live()).find(({ kind }) => kind === "rain").forAt, "2027-06-02T19:00:00.000Z");

    await owner.request("PATCH", "/account", { units: "metric" });
    await checkWarnings(server.deps);
    assert.match((await messages()).join(), /45 mm.*39 °C/);
  });

  it("ignore showers, one hot day, and a storm that is still far off", async () => {
    const owner = await ownerOf();
    await forecast({ rainMm: [8, 12, 0, 0, 0, 60], maxTempC: [25, 37, 25] });
    assert.deepEqual(await owner.live(), []);
  });

  it("come once for an event, however many runs overlap and however its forecast shifts", async () => {
    const owner = await ownerOf();
    server.deps.weather.set({ rainMm: [0, 30, 30] }, new Date(NOW));
    await Promise.all([1, 2, 3].map(() => checkWarnings(server.deps)));
    const { records, cursor } = await owner.pull();
    assert.equal(records.warnings.length, 1);

    await checkWarnings(server.deps);
    assert.equal((await owner.pull(cursor)).cursor, cursor, "an unchanged warning is not sent again");

    await forecast({ rainMm: [0, 0, 50, 30] });
    for (const day of [0, 1, 2, 3]) {
      await goToDay(day);
      const ids = (await owner.live()).map(({ id }) => id);
      assert.deepEqual(ids, [records.warnings[0].id]);
    }
    await goToDay(4);
    assert.deepEqual(await owner.live(), []);
  });

  it("are withdrawn when the forecast clears, but not when the source is silent", async () => {
    await forecast({ rainMm: [0, 45] });
    const owner = await ownerOf();
    const { cursor } = await owner.pull();
    await refreshWarnings({ ...server.deps, weather: noWeather }, owner.user);
    assert.equal((await owner.live()).length, 1);

    await forecast({ rainMm: [0, 3] });
    const [withdrawn] = (await owner.pull(cursor)).records.warnings;
    assert.equal(withdrawn.deleted, true);
  });

  it("treat heat that has lasted a week as the local summer", async () => {
    const owner = await ownerOf();
    await forecast({ maxTempC: Array(20).fill(41) });
    assert.equal((await owner.live()).length, 1);
    await goToDay(7);
    assert.deepEqual(await owner.live(), []);
  });

  it("skip free owners, archived pools and covered tubs, and end with a subscription", async () => {
    await forecast({ rainMm: [0, 45], maxTempC: [38, 38, 38] });
    const lapsing = await ownerOf({}, { tier: "paid" });
    assert.equal((await lapsing.live()).length, 2);
    await lapsing.post("/dev/subscription", { activeUntil: null });

    const free = await ownerOf({}, { tier: "free", chlorine: [8, 6, 4] });
    const unaffected = [
      await ownerOf({ archived: true }),
      await ownerOf({ kind: "hottub", equipment: { cover: true } }),
    ];
    for (const owner of [lapsing, free, ...unaffected]) assert.deepEqual(await owner.live(), []);
  });

  it("foresee low chlorine, until enough is poured", async () => {
    const owner = await ownerOf({}, { chlorine: [9, 7, 5] });
    const [{ kind, message }] = await owner.live();
    assert.deepEqual(
      [kind, message],
      ["fc_drop", "Chlorine is likely to be under 3 ppm on Wednesday. Test it and top up."],
    );

    const jug = { kind: "chemical", productType: "liquid_chlorine", strengthPct: 10, amount: 2.8 };
    await goToDay(0.01);
    await owner.push({ logEntries: [anEntry(owner.pool, { ...jug, at: inDays(0.01) })] });
    assert.deepEqual(await owner.live(), []);
  });

  it("leave chlorine alone when it is ample, already tested low, or long untested", async () => {
    const forgotten = await ownerOf({}, { chlorine: [6, 4] });
    for (const chlorine of [[], [9, 8.5, 8], [3, 1]])
      assert.deepEqual(await (await ownerOf({}, { chlorine })).live(), []);
    await goToDay(8);
    assert.deepEqual(await forgotten.live(), []);
  });
});
