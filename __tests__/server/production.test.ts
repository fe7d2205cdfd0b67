import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { describe, it } from "node:test";
import { createIfMissing } from "@/dev/server/database";
import { startMailCatcher } from "@/dev/server/mailCatcher";
import { listen } from "@/server/http/listen";
import { readSettings } from "@/server/settings";
import { apiClient } from "../support/apiClient";
import { throwawayDatabase } from "../support/postgres";
import { spawnServer } from "../support/serverProcess";

describe("The production server", () => {
  it("names every setting that is missing or wrong, and quotes none", () => {
    const env = {
      DATABASE_URL: "mysql://owner:hunter2@db/halfjug",
      SMTP_URL: " ",
      MAIL_FROM: "a@example.com",
      PORT: "http",
    };
    assert.throws(() => readSettings(env), {
      message: [
        "Check these settings:",
        "DATABASE_URL must be an address that starts with postgres:// or postgresql://",
        "PUBLIC_URL is missing",
        "SMTP_URL is missing",
        "PORT must be a whole number from 0 to 65535",
      ].join("\n  "),
    });
  });

  it("finishes the requests under way before it stops", async () => {
    let stopped;
    const answerSlowly = (_request, response) => {
      stopped = server.close();
      setTimeout(() => response.end("whole"), 200);
    };
    const server = await listen(answerSlowly, 0, "127.0.0.1");
    assert.equal((await apiClient(`http://127.0.0.1:${server.port}`).get("/")).body, "whole");
    await stopped;
  });

  it("builds, starts as several processes at once, signs in by mail and has no test logins", async (t) => {
    execFileSync(process.execPath, ["--import", "tsx", "scripts/buildServer.ts"]);
    const database = throwawayDatabase();
    await createIfMissing(database.url);
    const mail = await startMailCatcher();
    const env = {
      DATABASE_URL: database.url,
      PUBLIC_URL: "https://halfjug.example.com/",
      SMTP_URL: mail.smtpUrl,
      MAIL_FROM: "Halfjug <hello@example.com>",
      HOST: "127.0.0.1",
    };
    const starting = [1, 2, 3].map(() => spawnServer(env, ["dist/server/main.js"]));
    t.after(async () => {
      await Promise.allSettled(starting.map(async (server) => (await server).stop("SIGKILL")));
      await Promise.all([mail.close(), database.drop()]);
    });
    const servers = await Promise.all(starting);
    const [first, second] = servers.map(({ url }) => apiClient(url));

    await first.post("/auth/email", { email: "sam@example.com" });
    const [{ link, token }] = mail.caught;
    assert.equal(link, `https://halfjug.example.com/sign-in#token=${token}`);
    const phone = apiClient(servers[2].url, (await second.post("/auth/verify", { token })).body.sessionToken);
    assert.equal((await phone.get("/account")).body.tier, "trial");
    assert.equal((await first.post("/dev/login", { email: "sam@example.com", tier: "paid" })).status, 404);

    const schedule = await database.query("SELECT name FROM pgboss.schedule ORDER BY name");
    assert.deepEqual(schedule, [{ name: "purge" }, { name: "warnings" }]);
    assert.deepEqual(await Promise.all(servers.map((server) => server.stop())), [0, 0, 0]);
  });
});
