import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import * as fc from "fast-check";
import { addPool, openLogbook } from "@/__tests__/support/logbook";
import { putRecords } from "@/database/records";
import { DAY_MS, HOUR_MS } from "@/engine";
import { NOTIFICATIONS_ON } from "@/services/reminders/preferences";
import { afterQuietHours } from "@/services/reminders/quietHours";
import { reconcileNotifications } from "@/services/reminders/reconcileNotifications";
import { tickReminder } from "@/services/reminders/routines";

process.env.TZ = "America/Los_Angeles";
const local = (time) => new Date(time).toISOString();

async function openPhone(now = "2027-06-01T10:00", { permission = "granted", answer = "granted" } = {}) {
  const { logbook, clock } = await openLogbook({ now });
  const pool = await addPool(logbook);
  const pending = new Map();
  const calls = [];
  const push = {
    permission: async () => permission,
    async requestPermission() {
      calls.push("ask");
      return (permission = answer);
    },
    async schedule(reminder) {
      calls.push(reminder.title);
      if (new Date(reminder.at) > clock.now()) pending.set(reminder.id, reminder);
    },
    cancel: async (id) => pending.delete(id),
    scheduled: async () => [...pending.values()],
  };
  const rain = { id: randomUUID(), poolId: pool.id, kind: "rain", forAt: local("2027-06-02T12:00"), message: "45 mm" };
  return {
    ...{ logbook, clock, pool, pending, calls },
    /** Gives the times that are scheduled afterward. */
    async reconcile(given = {}) {
      await reconcileNotifications({ logbook, push, tier: "trial", mayAsk: true, ...given });
      return [...pending.values()].map(({ at }) => at).sort();
    },
    remind: (dueAt, fields = {}) =>
      logbook.write((tx) =>
        tx.create("reminders", { poolId: pool.id, kind: "retest", dueAt: local(dueAt), ...fields }),
      ),
    pullWarning: (fields = {}) =>
      putRecords(logbook.db, "warnings", [{ ...rain, updatedAt: local(now), deleted: false, ...fields }], {
        dirty: false,
      }),
  };
}

test("a reminder is scheduled once, restored if the phone loses it, and canceled when done", async () => {
  const phone = await openPhone();
  const retest = await phone.remind("2027-06-01T14:00");
  await phone.reconcile();
  await phone.reconcile();
  assert.deepEqual(phone.calls, ["Test the water"]);

  phone.pending.clear();
  assert.deepEqual(await phone.reconcile(), [retest.dueAt]);

  await tickReminder(phone.logbook, retest);
  assert.deepEqual(await phone.reconcile(), []);
});

test("one that is overdue is not sent again, nor canceled while the phone is still to deliver it", async () => {
  const phone = await openPhone();
  const { dueAt } = await phone.remind("2027-06-01T14:00");
  await phone.reconcile();
  phone.clock.set("2027-06-01T14:05");
  assert.deepEqual(await phone.reconcile(), [dueAt]);

  phone.pending.clear();
  await phone.reconcile();
  assert.equal(phone.calls.length, 1);
});

const SILENCERS = {
  "the pool is archived": (tx, pool) => tx.update("pools", pool.id, { archived: true }),
  "the pool is deleted": (tx, pool) => tx.remove("pools", pool.id),
  "the pool becomes read-only": (tx) => addPool(tx, { createdAt: "2020-01-01T00:00:00Z" }),
  "notifications are turned off": (tx) => tx.setLocal(NOTIFICATIONS_ON, false),
};
for (const [event, silence] of Object.entries(SILENCERS)) {
  test(`nothing stays scheduled once ${event}`, async () => {
    const phone = await openPhone();
    await phone.remind("2027-06-01T14:00");
    assert.equal((await phone.reconcile({ tier: "free" })).length, 1);
    await phone.logbook.write((tx) => silence(tx, phone.pool));
    assert.deepEqual(await phone.reconcile({ tier: "free" }), []);
  });
}

test("only the soonest 60 are scheduled, across pools", async () => {
  const phone = await openPhone();
  const pools = [phone.pool, await addPool(phone.logbook)];
  const times = Array.from({ length: 70 }, (_, day) => local(phone.clock.now().getTime() + (day + 1) * DAY_MS));
  for (const [day, time] of times.entries()) await phone.remind(time, { poolId: pools[day % 2].id });
  assert.deepEqual(await phone.reconcile(), times.slice(0, 60));
});

test("a repeating reminder keeps coming, even after months of being ignored", async () => {
  const phone = await openPhone();
  await phone.remind("2027-01-02T09:00", { repeatDays: 7 });
  assert.deepEqual((await phone.reconcile()).slice(0, 2), [local("2027-06-05T09:00"), local("2027-06-12T09:00")]);
});

test("quiet hours hold a retest and a long wait until morning, but not a short wait", async () => {
  const phone = await openPhone("2027-06-01T21:45");
  await phone.remind("2027-06-01T22:15", { kind: "wait" });
  await phone.remind("2027-06-01T23:45", { kind: "wait" });
  await phone.remind("2027-06-02T01:45");
  assert.deepEqual(await phone.reconcile(), ["2027-06-01T22:15", "2027-06-02T07:00", "2027-06-02T07:00"].map(local));
});

test("quiet hours never bring a notification forward, or hold it past the next day", () => {
  const minute = fc.integer({ min: 0, max: 1439 });
  const aroundClockChange = fc
    .tuple(fc.constantFrom("2027-03-14T10:00Z", "2027-11-07T09:00Z"), fc.integer({ min: -1500, max: 1500 }))
    .map(([change, minutes]) => new Date(Date.parse(change) + minutes * 60_000));
  const holdsFairly = fc.property(aroundClockChange, minute, minute, (at, from, until) => {
    const heldMs = afterQuietHours(at, { on: true, from, until }).getTime() - at.getTime();
    return heldMs >= 0 && heldMs <= DAY_MS + HOUR_MS;
  });
  fc.assert(holdsFairly, { seed: 1, numRuns: 1000, examples: [[new Date("2027-11-07T09:10Z"), 0, 90]] });
});

test("permission is asked once, with the app in front and something to tell", async () => {
  const phone = await openPhone(undefined, { permission: "askable", answer: "askable" });
  await phone.reconcile();
  await phone.remind("2027-06-01T14:00");
  await phone.reconcile({ mayAsk: false });
  assert.deepEqual(phone.calls, []);

  await phone.reconcile();
  await phone.reconcile();
  assert.deepEqual(phone.calls, ["ask"]);
});

test("a warning notifies once, though it is reworded, withdrawn and raised again", async () => {
  const phone = await openPhone();
  for (const version of [{}, { message: "50 mm" }, { deleted: true }, {}]) {
    await phone.pullWarning(version);
    await phone.reconcile();
    phone.clock.advance(HOUR_MS);
  }
  assert.deepEqual(phone.calls, ["Backyard: Heavy rain tomorrow"]);
});

test("a warning held overnight is worded for the morning, and dropped if it is withdrawn", async () => {
  const phone = await openPhone("2027-06-01T23:00");
  await phone.pullWarning();
  assert.deepEqual(await phone.reconcile(), [local("2027-06-02T07:00")]);
  assert.deepEqual(phone.calls, ["Backyard: Heavy rain today"]);

  await phone.pullWarning({ deleted: true });
  assert.deepEqual(await phone.reconcile(), []);
});

test("the free tier gets no warning", async () => {
  const phone = await openPhone();
  await phone.pullWarning();
  await phone.reconcile({ tier: "free" });
  assert.deepEqual(phone.calls, []);
});
