import assert from "node:assert/strict";
import { afterEach, it } from "node:test";
import { createIfMissing } from "@/dev/server/database";
import { DAY_MS } from "@/engine";
import { listen } from "@/server/http/listen";
import { describeOnBothStores } from "../support/server";

const inDays = (days) => new Date(Date.now() + days * DAY_MS).toISOString();

describeOnBothStores("The dev routes", (server) => {
  afterEach(() => Promise.all([server.post("/dev/faults", {}), server.post("/dev/clock", { now: null })]));
  const tierOf = async (phone) => (await phone.get("/account")).body.tier;

  it("sign in to one account at any tier", async () => {
    const users = [];
    for (const tier of ["paid", "free", "trial"])
      users.push((await server.signIn({ email: "a@example.com", tier })).user);
    assert.deepEqual(
      users.map(({ tier }) => tier),
      ["paid", "free", "trial"],
    );
    assert.equal(new Set(users.map(({ id }) => id)).size, 1);
  });

  it("let a subscription and a trial lapse as the clock moves", async () => {
    const [buyer, newcomer] = [await server.signIn({ tier: "free" }), await server.signIn({ tier: "trial" })];
    await buyer.post("/dev/subscription", { activeUntil: inDays(10) });
    for (const [days, tiers] of [
      [9, ["paid", "trial"]],
      [29, ["free", "trial"]],
      [31, ["free", "free"]],
    ]) {
      await server.post("/dev/clock", { now: inDays(days) });
      assert.deepEqual([await tierOf(buyer), await tierOf(newcomer)], tiers);
    }
  });

  it("switch the API to slow, failing or offline, and back", async () => {
    const phone = await server.signIn();
    await server.post("/dev/faults", { delayMs: 100, status: 429 });
    const started = performance.now();
    assert.equal((await phone.get("/sync/pull")).body.error.code, "rate_limited");
    assert.ok(performance.now() - started >= 95);
    assert.equal((await phone.post("/coach", {})).body.error.code, "coach_limit");

    await server.post("/dev/faults", { offline: true });
    await assert.rejects(phone.get("/health"), /fetch failed/);
    await server.post("/dev/faults", { delayMs: 0, offline: false, status: null });
    assert.equal((await phone.get("/health")).status, 200);
  });

  it("let a browser on another origin read a refusal", async () => {
    const { status, headers } = await server.request("GET", "/account", undefined, { Origin: "http://localhost:8081" });
    assert.deepEqual([status, headers.get("Access-Control-Allow-Origin")], [401, "*"]);
  });
});

it("says what to do when the dev database can't be reached", async () => {
  const notPostgres = await listen(() => {}, 0, "127.0.0.1");
  const opening = createIfMissing(`postgres://127.0.0.1:${notPostgres.port}/halfjug`).finally(notPostgres.close);
  await assert.rejects(opening, /set DATABASE_URL.*npm run dev:memory/s);
});
