import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { MAX_QUESTION_LENGTH } from "@/records/api";
import { coachedOwner } from "../support/coach";
import { describeOnBothStores } from "../support/server";

describeOnBothStores("POST /coach", (server) => {
  const freeOwner = (timeZone = "UTC") => coachedOwner(server, { login: { tier: "free", timeZone } });
  const askMany = (owner, count) => Promise.all(Array.from({ length: count }, () => owner.send("What is pH?")));
  const used = async (owner) => (await owner.get("/account")).body.coachUsed;
  const thread = async (owner) => (await owner.pull()).records.coachMessages.sort((a, b) => a.at.localeCompare(b.at));

  test("stores each question and its answer, in order, for every phone to pull", async () => {
    const owner = await coachedOwner(server);
    const { body } = await owner.send("  How much chlorine? ");
    const why = await owner.ask("why?");
    const messages = await thread(owner);
    assert.equal(body.left, null);
    assert.deepEqual(
      messages.map(({ text }) => text),
      ["How much chlorine?", body.reply.text, "why?", why.text],
    );
    assert.deepEqual(messages[1].reply.doses, body.reply.doses);
  });

  test("answers five of twelve free questions that arrive at once", async () => {
    const owner = await freeOwner();
    const replies = await askMany(owner, 12);
    const refused = replies.filter(({ status }) => status === 429);
    assert.deepEqual(replies.flatMap(({ body }) => body.left ?? []).sort(), [0, 1, 2, 3, 4]);
    assert.deepEqual(
      refused.map(({ body }) => body.error.code),
      Array(7).fill("coach_limit"),
    );
    assert.equal((await thread(owner)).length, 10);
  });

  test("a retry gets the same answer and counts once, even the last of the month", async () => {
    const owner = await freeOwner();
    await askMany(owner, 4);
    const id = randomUUID();
    const [first, ...retries] = await Promise.all([1, 2, 3].map(() => owner.send("How much acid?", id)));
    for (const retry of retries) assert.deepEqual([retry.status, retry.body], [200, first.body]);
    assert.equal(await used(owner), 5);
  });

  test("the month is the owner's own, and a change of zone gives no second helping", async () => {
    const owner = await freeOwner("America/Phoenix");
    await server.post("/dev/clock", { now: "2027-08-01T03:00:00Z" });
    await askMany(owner, 5);
    assert.equal((await owner.get("/account")).body.coachMonthKey, "2027-07");
    assert.equal((await owner.send("And now?")).status, 429);

    await server.post("/dev/clock", { now: "2027-08-01T07:30:00Z" });
    assert.ok((await askMany(owner, 5)).every(({ status }) => status === 200));
    for (const timeZone of ["Pacific/Honolulu", "America/Phoenix"]) {
      await owner.request("PATCH", "/account", { timeZone });
      assert.equal((await owner.send("And now?")).status, 429);
    }
  });

  test("first aid is never counted, and is given past the limit and for a pool that has not synced", async () => {
    const owner = await freeOwner();
    const text = "my son swallowed chlorine";
    assert.equal((await owner.send(text)).body.left, 5);
    await askMany(owner, 5);
    assert.match((await owner.ask(text)).text, /Poison Control/);
    const unsynced = await owner.post("/coach", { id: randomUUID(), poolId: randomUUID(), text });
    assert.match(unsynced.body.reply.text, /Poison Control/);
  });

  test("a refused or failed question costs nothing", async (t) => {
    const [owner, stranger] = [await freeOwner(), await freeOwner()];
    for (const text of ["  ", "a".repeat(MAX_QUESTION_LENGTH + 1), { not: "text" }]) {
      assert.equal((await owner.send(text)).status, 400);
    }
    const foreign = await owner.post("/coach", { id: randomUUID(), poolId: stranger.pool.id, text: "What is my pH?" });
    assert.equal(foreign.status, 404);

    t.mock.method(server.deps.logger, "error", () => {});
    t.mock.method(server.deps.weather, "forecast", () => Promise.reject(new Error("broken")));
    assert.equal((await owner.send("Will it rain?")).status, 500);
    assert.deepEqual([await used(owner), await thread(owner)], [0, []]);
  });
});
