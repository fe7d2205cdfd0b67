import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { it } from "node:test";
import * as fc from "fast-check";
import { describeOnBothStores } from "../support/server";
import { LONG_AGO, aPool, aStep, aTest, anEntry, minutesAfter, oneOfEachKind } from "../support/wireRecords";

const edited = (record, minutesLater, fields = {}) => ({
  ...record,
  ...fields,
  updatedAt: minutesAfter(record.updatedAt, minutesLater),
});

describeOnBothStores("Conflicts", (server) => {
  async function phoneWithPool() {
    const phone = await server.signIn();
    const pool = aPool();
    await phone.push({ pools: [pool] });
    const stored = async ({ id }, since?) => (await phone.pull(since)).records.tests.find((test) => test.id === id);
    return { phone, pool, stored };
  }

  it("keeps the later edit, and sends it again to the phone that lost", async () => {
    const { phone, pool, stored } = await phoneWithPool();
    const test = aTest(pool);
    await phone.push({ tests: [edited(test, 2, { fc: 5 })] });
    const { cursor } = await phone.pull();

    assert.deepEqual(await phone.push({ tests: [edited(test, 1, { fc: 1, deleted: true })] }), { rejected: [] });
    const { fc, deleted } = await stored(test, cursor);
    assert.deepEqual([fc, deleted], [5, false]);
  });

  it("ends the same however the edits are ordered, grouped or repeated, ties included", async () => {
    const { phone, pool, stored } = await phoneWithPool();
    const edit = fc.record({ minutes: fc.nat(2), fc: fc.nat(9), deleted: fc.boolean() });
    const property = fc.asyncProperty(fc.array(edit, { minLength: 2, maxLength: 4 }), async (edits) => {
      const versionsOf = (test) => edits.map(({ minutes, ...fields }) => edited(test, minutes, fields));
      const [together, oneByOne] = [aTest(pool), aTest(pool)];
      await phone.push({ tests: [...versionsOf(together), ...versionsOf(together)] });
      for (const version of versionsOf(oneByOne).reverse()) await phone.push({ tests: [version] });

      const winner = await stored(together);
      assert.deepEqual(await stored(oneByOne), { ...winner, id: oneByOne.id });
      assert.equal(winner.updatedAt, minutesAfter(LONG_AGO, Math.max(...edits.map(({ minutes }) => minutes))));
    });
    await fc.assert(property, { seed: 3, numRuns: 25 });
  });

  it("lets the latest of many parallel pushes win", async () => {
    const { phone, pool, stored } = await phoneWithPool();
    const test = aTest(pool);
    const levels = Array.from({ length: 30 }, (_, index) => (index * 7) % 30);
    await Promise.all(levels.map((level) => phone.push({ tests: [edited(test, level, { fc: level })] })));
    assert.equal((await stored(test)).fc, 29);
  });

  it("caps a time in the future, so that a later edit wins, even over a resend", async (t) => {
    t.after(() => server.deps.clock.moveTo(null));
    const { phone, pool, stored } = await phoneWithPool();
    const fromFastClock = aTest(pool, { fc: 1, updatedAt: minutesAfter(new Date(), 10) });
    await phone.push({ tests: [fromFastClock] });
    const capped = await stored(fromFastClock);
    assert.ok(new Date(capped.updatedAt) <= new Date());

    await phone.push({ tests: [edited(capped, 0.01, { fc: 5 })] });
    const { cursor } = await phone.pull();
    await phone.push({ tests: [fromFastClock] });
    assert.equal((await stored(fromFastClock, cursor)).fc, 5);

    // A new edit is no resend, even if the fast clock stood still.
    await phone.push({ tests: [{ ...fromFastClock, fc: 2 }] });
    assert.equal((await stored(fromFastClock)).fc, 2);

    server.deps.clock.moveTo(new Date(minutesAfter(new Date(), 60)));
    await phone.push({ tests: [fromFastClock] });
    assert.equal((await stored(fromFastClock)).fc, 2);
  });

  it("deletes all that is in a deleted pool, and nothing in another", async () => {
    const phone = await server.signIn({ tier: "free" });
    const [doomed, spared] = [oneOfEachKind(), oneOfEachKind()];
    const [pool] = doomed.pools;
    const photoIds = [doomed.photoChecks[0].id, randomUUID(), spared.photoChecks[0].id];
    await phone.push({ ...doomed, logEntries: [anEntry(pool, { photoId: photoIds[1] })] });
    await phone.push(spared);
    await server.deps.store.transact(phone.user.id, async (account) => {
      for (const id of photoIds) await account.savePhoto({ id, bytes: Buffer.from("jpeg"), savedAt: new Date() });
      await account.save({
        coachMessages: [anEntry(pool, { role: "user", reply: null })],
        warnings: [anEntry(pool, { kind: "rain", forAt: LONG_AGO, message: "Rain" })],
      });
    });
    const { cursor } = await phone.pull();

    await phone.push({ pools: [edited(pool, 1, { deleted: true })] });
    for (const [kind, changed] of Object.entries((await phone.pull(cursor)).records)) {
      assert.deepEqual(
        changed.map(({ deleted, updatedAt }) => deleted && updatedAt > LONG_AGO),
        [true],
        kind,
      );
    }
    const photos = await Promise.all(photoIds.map((id) => server.deps.store.account(phone.user.id).photo(id)));
    assert.deepEqual(photos, [null, null, Buffer.from("jpeg")]);
  });

  it("takes what an offline phone logged in a deleted pool as deleted too", async () => {
    const phone = await server.signIn();
    const { pools, plans } = oneOfEachKind();
    await phone.push({ pools, plans });
    await phone.push({ pools: [edited(pools[0], 1, { deleted: true })] });
    const { cursor } = await phone.pull();

    const late = { tests: [edited(aTest(pools[0]), 9)], planSteps: [edited(aStep(plans[0]), 9)] };
    assert.deepEqual(await phone.push(late), { rejected: [] });
    const { tests, planSteps } = (await phone.pull(cursor)).records;
    assert.deepEqual([tests[0].deleted, planSteps[0].deleted], [true, true]);
    assert.ok(tests[0].updatedAt > late.tests[0].updatedAt);
  });
});
