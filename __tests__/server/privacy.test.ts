import assert from "node:assert/strict";
import { after, before, describe, it } from "node:test";
import { createLogger } from "@/server/logger";
import { apiClient } from "../support/apiClient";
import { startTestServer } from "../support/server";
import { aPool, oneOfEachKind } from "../support/wireRecords";

describe("What the server keeps", () => {
  let server;
  let log = "";
  before(async () => {
    server = await startTestServer("postgres", { logger: createLogger("info", { write: (line) => (log += line) }) });
  });
  after(() => server.close());

  async function wholeDatabase() {
    const tables = await server.database.query("SELECT tablename FROM pg_tables WHERE schemaname = 'public'");
    const selects = tables.map(({ tablename }) => `SELECT stored::text FROM ${tablename} stored`);
    return JSON.stringify(await server.database.query(selects.join(" UNION ALL ")));
  }

  it("holds no link, code or session token in the clear", async () => {
    const { sessionToken, user } = await server.signIn();
    await server.post("/auth/email", { email: user.email });
    const { token, code } = server.mail.at(-1);

    const stored = await wholeDatabase();
    assert.ok(stored.includes(user.email));
    assert.doesNotMatch(stored, new RegExp(`${sessionToken}|${token}|,${code},`));
  });

  it("holds nothing of a deleted account once its rate counters have expired", async () => {
    const identity = { provider: "apple", nonce: "once" };
    const { idToken } = (await server.post("/dev/identity-token", identity)).body;
    const { sessionToken, user } = (await server.post("/auth/verify", { ...identity, idToken })).body;
    const phone = apiClient(server.url, sessionToken);
    const pool = aPool({ updatedAt: "2999-01-01T00:00:00Z" });
    await phone.push(oneOfEachKind(pool));
    const photo = { id: pool.id, bytes: Buffer.from("jpeg"), savedAt: new Date() };
    await server.deps.store.transact(user.id, (account) => account.savePhoto(photo));
    await server.post("/auth/email", { email: user.email });

    await phone.request("DELETE", "/account");
    assert.doesNotMatch(await wholeDatabase(), new RegExp(`apple-owner|${pool.id}`));
    await server.deps.store.purgeExpired(new Date(Date.now() + 3_600_000));
    assert.doesNotMatch(await wholeDatabase(), new RegExp(user.id));
  });

  it("logs a failure without the data or the token that came with it", async () => {
    // PostgreSQL quotes the name in the error that this check raises.
    await server.database.query("ALTER TABLE pools ADD CHECK (name::integer > 0) NOT VALID");
    const phone = await server.signIn();
    const { status, body } = await phone.post("/sync/push", {
      records: { pools: [aPool({ name: "Secret\n    at lagoon" })] },
    });

    assert.deepEqual([status, body.error.code], [500, "server_error"]);
    assert.match(log, /"code":"22P02".*"route":"\/sync\/push"/);
    assert.doesNotMatch(
      log + body.error.message,
      new RegExp(`Secret|lagoon|${phone.sessionToken}|${phone.user.email}`),
    );
  });
});
