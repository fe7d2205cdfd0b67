import assert from "node:assert/strict";
import { after, before, it } from "node:test";
import { startDevServer } from "@/dev/server/devServer";
import { RATE_LIMITS } from "@/server/http/rateLimits";
import { createPostgresStore } from "@/server/store/postgresStore";
import { apiClient } from "../support/apiClient";
import { describeOnBothStores } from "../support/server";

const rateLimits = { ...RATE_LIMITS, account: { limit: 40, windowMs: 60_000 } };

describeOnBothStores(
  "Rate limits",
  (server) => {
    let second;
    before(async () => {
      const { logger, clock } = server.deps;
      const store = server.database ? createPostgresStore(server.database.url, logger) : server.deps.store;
      second = await startDevServer({ store, logger, clock, rateLimits });
    });
    after(() => second.close());

    /** Sends more calls than the limit allows, all at once, half to each server. */
    async function assertLimited({ limit }, sessionToken, call) {
      const clients = [server, second].map(({ url }) => apiClient(url, sessionToken));
      const replies = await Promise.all(
        Array.from({ length: limit + 3 }, (_, index) => call(clients[index % 2], index)),
      );
      const refused = replies.filter(({ status }) => status === 429);
      assert.deepEqual(
        refused.map(({ body }) => body.error.code),
        Array(3).fill("rate_limited"),
      );
      assert.ok(Number(refused[0].headers.get("Retry-After")) > 0);
    }

    it("hold for an account across servers, spare other accounts, and lift in time", async () => {
      const [phone, neighbor] = [await server.signIn(), await server.signIn()];
      await assertLimited(rateLimits.account, phone.sessionToken, (client) => client.get("/sync/pull"));
      assert.equal((await neighbor.get("/sync/pull")).status, 200);

      server.deps.clock.moveTo(new Date(Date.now() + rateLimits.account.windowMs + 1000));
      await assertLimited(rateLimits.account, phone.sessionToken, (client) => client.get("/sync/pull"));
    });

    it("stop a flood of questions with a code that is not the monthly limit's", async () => {
      const { sessionToken } = await server.signIn({ tier: "paid" });
      await assertLimited(rateLimits.coach, sessionToken, (client) => client.post("/coach", {}));
    });

    it("stop a flood of mail to one address, however it is typed", async () => {
      const typed = (index) => ({ email: " ".repeat(index) + (index % 3 ? "sam@example.com" : "SAM@example.com") });
      await assertLimited(rateLimits.mail, undefined, (client, index) => client.post("/auth/email", typed(index)));
      assert.equal(server.mail.length + second.mail.length, rateLimits.mail.limit);
    });

    it("stop a flood of sign-in attempts from one network address", async () => {
      server.deps.clock.moveTo(new Date(Date.now() + 2 * rateLimits.signIn.windowMs));
      await assertLimited(rateLimits.signIn, undefined, (client) => client.post("/auth/verify", { token: "guess" }));
    });
  },
  { rateLimits },
);
