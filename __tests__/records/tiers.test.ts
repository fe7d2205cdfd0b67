import assert from "node:assert/strict";
import { test } from "node:test";
import { localTime } from "@/records/localTime";
import { canAddPool, canEditPool, coachMessagesLeft, tierAt } from "@/records/tiers";

const owner = {
  trialEndsAt: "2027-02-01T00:00:00.000Z",
  subscribedUntil: null,
  timeZone: "America/Los_Angeles",
  coachMonthKey: "2027-07",
  coachUsed: 5,
};

test("an owner is paid while subscribed, on trial until it ends, and free otherwise", () => {
  assert.equal(tierAt(owner, new Date("2027-01-31T23:59:59Z")), "trial");
  assert.equal(tierAt(owner, new Date(owner.trialEndsAt)), "free");
  assert.equal(tierAt({ ...owner, subscribedUntil: "2027-03-01T00:00:00Z" }, new Date("2027-02-15")), "paid");
});

test("the coach's month turns at local midnight, and never back", () => {
  const leftAt = (time, changes) => coachMessagesLeft({ ...owner, ...changes }, new Date(time));
  assert.deepEqual([leftAt("2027-08-01T06:59:59Z"), leftAt("2027-08-01T07:00:00Z")], [0, 5]);
  assert.equal(leftAt("2027-08-01T03:00:00Z", { coachMonthKey: "2027-08" }), 0);
  assert.equal(localTime(new Date("2027-08-01T07:00:00Z"), owner.timeZone), "2027-08-01 00:00:00");
});

test("on the free tier only the oldest pool in use can be edited, and no other added", () => {
  const pool = (id, createdAt, archived = false) => ({ id, createdAt, updatedAt: createdAt, archived, deleted: false });
  const pools = [pool("third", "2027-03"), pool("first", "2027-01", true), pool("second", "2027-02")];
  assert.deepEqual(
    pools.filter(({ id }) => canEditPool("free", pools, id)),
    [pools[2]],
  );
  assert.deepEqual(
    [canAddPool("free", pools), canAddPool("free", [pools[1]]), canAddPool("trial", pools)],
    [false, true, true],
  );
});
