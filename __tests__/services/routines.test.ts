import assert from "node:assert/strict";
import { test } from "node:test";
import { addPool, openLogbook } from "@/__tests__/support/logbook";
import { queryPlans } from "@/__tests__/support/sqlite";
import { selectRecords } from "@/database/records";
import { remindersToDo } from "@/database/reminders";
import { isLive, logEntries } from "@/database/schema";
import {
  belongsOnToday,
  rollTestReminders,
  saveReminder,
  tickReminder,
  untickReminder,
} from "@/services/reminders/routines";
import { reminderDetail } from "@/services/reminders/wording";

process.env.TZ = "America/Los_Angeles";
const local = (time) => new Date(time).toISOString();

async function withReminder(now, fields) {
  const { logbook, connection } = await openLogbook({ now });
  const pool = await addPool(logbook);
  const basics = { poolId: pool.id, kind: "chore", text: "Empty the baskets", repeatDays: null };
  const reminder = await saveReminder(logbook, { ...basics, ...fields, dueAt: local(fields.dueAt) });
  const dueTimes = async () => (await remindersToDo(logbook.db, pool.id)).map(({ dueAt }) => dueAt);
  const logged = async () =>
    (await selectRecords(logbook.db, "logEntries", isLive(logEntries))).map(({ text }) => text);
  return { logbook, connection, pool, reminder, dueTimes, logged };
}

test("a chore done late is logged once, however often it is tapped, and repeats from that day", async () => {
  const weekly = await withReminder("2027-06-10T18:30", { dueAt: "2027-06-01T09:00", repeatDays: 7 });
  await Promise.all([1, 2].map(() => tickReminder(weekly.logbook, weekly.reminder)));
  assert.deepEqual(await weekly.logged(), ["Empty the baskets"]);
  assert.deepEqual(await weekly.dueTimes(), [local("2027-06-17T09:00")]);
});

test("a repeat keeps its time of day when the clocks change", async () => {
  const weekly = await withReminder("2027-03-10T09:05", { dueAt: "2027-03-10T09:00", repeatDays: 7 });
  await tickReminder(weekly.logbook, weekly.reminder);
  assert.deepEqual(await weekly.dueTimes(), ["2027-03-17T16:00:00.000Z"]);
});

for (const repeatDays of [null, 3]) {
  test(`undo takes back the chore and its reminder (repeat: ${repeatDays})`, async () => {
    const chore = await withReminder("2027-06-01T10:00", { dueAt: "2027-06-01T09:00", repeatDays });
    await untickReminder(chore.logbook, await tickReminder(chore.logbook, chore.reminder));
    assert.deepEqual(await chore.logged(), []);
    assert.deepEqual(await chore.dueTimes(), [local("2027-06-01T09:00")]);
  });
}

test("dismissing a retest logs nothing", async () => {
  const retest = await withReminder("2027-06-01T10:00", { kind: "retest", dueAt: "2027-06-01T14:00" });
  await tickReminder(retest.logbook, retest.reminder);
  assert.deepEqual([await retest.logged(), await retest.dueTimes()], [[], []]);
});

test("a test moves a repeating test on, and a backdated one never moves it back", async () => {
  const routine = await withReminder("2027-06-02T20:00", { kind: "retest", dueAt: "2027-06-03T09:00", repeatDays: 3 });
  for (const takenAt of ["2027-06-02T20:00", "2027-05-20T08:00"]) {
    await rollTestReminders(routine.logbook, routine.pool.id, local(takenAt));
    assert.deepEqual(await routine.dueTimes(), [local("2027-06-05T09:00")]);
  }
});

test("Today lists what is due by tonight, and a single retest whenever it is due", () => {
  const now = new Date("2027-06-01T10:00");
  const listed = [
    { kind: "chore", repeatDays: 7, dueAt: "2027-05-31T09:00" },
    { kind: "chore", repeatDays: null, dueAt: "2027-06-01T23:30" },
    { kind: "chore", repeatDays: null, dueAt: "2027-06-02T00:00" },
    { kind: "retest", repeatDays: 3, dueAt: "2027-06-02T09:00" },
    { kind: "retest", repeatDays: null, dueAt: "2027-06-08T10:00" },
  ].filter((reminder) => belongsOnToday(reminder, now));
  assert.deepEqual(
    listed.map((reminder) => reminderDetail(reminder, now)),
    ["Weekly · due yesterday", "Reminder · due today, 11:30 PM", "Retest · due Tue, Jun 8, 10:00 AM"],
  );
});

test("open reminders are read from their index", async () => {
  const { connection, dueTimes } = await withReminder("2027-06-01T10:00", { dueAt: "2027-06-01T09:00" });
  assert.match((await queryPlans(connection, dueTimes)).join(), /^SEARCH reminders USING INDEX reminders_open[^,]*$/);
});
