import assert from "node:assert/strict";
import { it } from "node:test";
import { assessWater } from "@/engine";
import { oldestFirst } from "@/records/tiers";
import { loadSituation } from "@/records/situation";
import { describeOnBothStores } from "../support/server";

describeOnBothStores("the demo season", (server) => {
  it("is seeded once, with each sanitizer and each status", async () => {
    const login = { email: "season@example.com", tier: "paid", demo: true };
    const [{ user }] = await Promise.all([server.signIn(login), server.signIn(login)]);
    const account = server.deps.store.account(user.id);
    const statuses = [];
    for (const pool of oldestFirst(await account.pools())) {
      const situation = await loadSituation(account.history(pool.id), pool, "us", server.deps.clock.now());
      statuses.push(`${pool.sanitizer}: ${assessWater(situation).status}`);
    }
    assert.deepEqual(statuses, ["liquid: good", "bromine: attention", "tablet: act_now", "salt: attention"]);
  });
});
