import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { afterEach, it } from "node:test";
import { DAY_MS } from "@/engine";
import { MAX_CODE_TRIES } from "@/server/auth/emailSignIn";
import { CHALLENGE_MINUTES } from "@/server/auth/signInMail";
import { apiClient } from "../support/apiClient";
import { describeOnBothStores } from "../support/server";
import { minutesAfter } from "../support/wireRecords";

const otherThan = (code) => (code === "000000" ? "000001" : "000000");

describeOnBothStores("Email sign-in", (server) => {
  afterEach(() => server.deps.clock.moveTo(null));

  async function askForMail(email = `${randomUUID()}@example.com`) {
    assert.equal((await server.post("/auth/email", { email })).status, 202);
    return server.mail.at(-1);
  }
  const verify = (proof) => server.post("/auth/verify", proof);
  async function assertRefused(proof) {
    const { status, body } = await verify(proof);
    assert.deepEqual([status, body.error?.code], [401, "invalid_sign_in"]);
  }

  it("starts a 30-day trial from the link in a mail", async () => {
    const { to, token } = await askForMail();
    const { sessionToken, user } = (await verify({ token, timeZone: "America/Phoenix" })).body;

    assert.deepEqual(user, {
      ...user,
      email: to,
      tier: "trial",
      units: "us",
      timeZone: "America/Phoenix",
      coachUsed: 0,
    });
    assert.equal(Date.parse(user.trialEndsAt) - Date.parse(user.createdAt), 30 * DAY_MS);
    assert.deepEqual((await apiClient(server.url, sessionToken).get("/account")).body, user);
  });

  it("is not spent by a scanner that opens the link", async () => {
    const { link, token } = await askForMail();
    assert.equal(link, `${server.url}/sign-in#token=${token}`);
    assert.match(await (await fetch(link)).text(), /<a href="halfjug:\/\/sign-in">/);
    assert.equal((await verify({ token })).status, 200);
  });

  it("works once, by link or by code, however many try at the same time", async () => {
    const { to: email, token, code } = await askForMail();
    const replies = await Promise.all([{ token }, { email, code }, { token }, { email, code }].map(verify));
    assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 401, 401, 401]);
  });

  it("expires", async () => {
    const [first, second] = [await askForMail(), await askForMail()];
    server.deps.clock.moveTo(new Date(minutesAfter(new Date(), CHALLENGE_MINUTES + 1)));
    await assertRefused({ token: first.token });
    await assertRefused({ email: second.to, code: second.code });
  });

  it("finds the same account whatever the case and spaces, and gives it no second trial", async () => {
    const first = await verify({ token: (await askForMail("sam@example.com")).token });
    server.deps.clock.moveTo(new Date(Date.now() + 31 * DAY_MS));

    const { code } = await askForMail("  Sam@Example.COM ");
    const second = await verify({ email: "SAM@example.com\n", code: ` ${code.slice(0, 3)} ${code.slice(3)} ` });
    assert.deepEqual([second.body.user.id, second.body.user.tier], [first.body.user.id, "free"]);
  });

  it("takes the right code on the last try", async () => {
    const { to: email, code } = await askForMail();
    for (let tries = 1; tries < MAX_CODE_TRIES; tries++) await assertRefused({ email, code: otherThan(code) });
    assert.equal((await verify({ email, code })).status, 200);
  });

  it("closes a code after too many wrong tries, but not its link", async () => {
    const { to: email, code, token } = await askForMail();
    await Promise.all(Array.from({ length: MAX_CODE_TRIES }, () => assertRefused({ email, code: otherThan(code) })));
    await assertRefused({ email, code });
    assert.equal((await verify({ token })).status, 200);
  });

  it("takes the code of an earlier mail, but only for its own address", async () => {
    const { to: email, code } = await askForMail();
    await askForMail(email);
    await assertRefused({ email: "someone-else@example.com", code });
    assert.equal((await verify({ email, code })).status, 200);
  });

  it("signs in a phone whose time zone the server does not know", async () => {
    const { body } = await verify({ token: (await askForMail()).token, timeZone: "Mars/Olympus" });
    assert.equal(body.user.timeZone, "UTC");
  });

  it("sends nothing to what is not one address", async () => {
    const sent = server.mail.length;
    for (const email of [
      "",
      "sam",
      "a@example.com, b@example.com",
      "a@example.com\r\nBcc: b@example.com",
      {},
      ["a@example.com"],
      null,
    ]) {
      const { status, body } = await server.post("/auth/email", { email });
      assert.deepEqual([status, body.error.code], [400, "invalid_request"]);
    }
    assert.equal(server.mail.length, sent);
  });

  it("says so when the mail can't be sent", async ({ mock }) => {
    mock.method(server.deps.mailer, "send", () => Promise.reject(new Error("421 Try later")));
    mock.method(server.deps.logger, "error", () => {});
    assert.equal((await server.post("/auth/email", { email: "sam@example.com" })).body.error.code, "unavailable");
  });
});
