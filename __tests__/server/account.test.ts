import assert from "node:assert/strict";
import { it } from "node:test";
import { parse } from "papaparse";
import { apiClient } from "../support/apiClient";
import { describeOnBothStores } from "../support/server";
import { aPool, aTest, oneOfEachKind } from "../support/wireRecords";

const PRIVATE_ROUTES = [
  "GET /account",
  "PATCH /account",
  "DELETE /account",
  "POST /sync/push",
  "GET /sync/pull",
  "GET /export",
  "POST /coach",
  "POST /photos",
  "GET /photos/1",
  "PUT /photos/1",
];

describeOnBothStores("The account", (server) => {
  it("is closed to a request without a session", async () => {
    for (const client of [server, apiClient(server.url, "made-up")]) {
      for (const route of PRIVATE_ROUTES) {
        const { status, body } = await client.request(...route.split(" "));
        assert.deepEqual([status, body.error.code], [401, "unauthorized"], route);
      }
    }
  });

  it("ends one phone's session at sign-out, and no other's", async () => {
    const phone = await server.signIn();
    const tablet = await server.signIn({ email: phone.user.email });
    assert.equal((await phone.post("/auth/sign-out")).status, 204);
    assert.deepEqual([(await phone.get("/account")).status, (await tablet.get("/account")).status], [401, 200]);
  });

  it("takes units and a time zone from a phone, but never a tier or a coach count", async () => {
    const phone = await server.signIn({ tier: "free" });
    const farOff = "2999-01-01T00:00:00.000Z";
    const forged = {
      tier: "paid",
      subscribedUntil: farOff,
      trialEndsAt: farOff,
      coachUsed: -5,
      email: "x@example.com",
    };
    await phone.request("PATCH", "/account", { units: "metric", ...forged });
    const { body } = await phone.request("PATCH", "/account", { timeZone: "Africa/Accra" });

    assert.deepEqual(body, { ...phone.user, units: "metric", timeZone: "Africa/Accra" });
    assert.deepEqual((await phone.get("/account")).body, body);
  });

  it("refuses unknown units or zones, and changes nothing", async () => {
    const phone = await server.signIn();
    for (const changes of [{ units: "imperial" }, { units: null }, { units: "metric", timeZone: "Mars/Olympus" }, []]) {
      assert.equal((await phone.request("PATCH", "/account", changes)).status, 400);
    }
    assert.deepEqual((await phone.get("/account")).body, phone.user);
  });

  it("is exported whole, without what was deleted or is another's", async () => {
    const [phone, neighbor] = [await server.signIn(), await server.signIn()];
    const pool = aPool({ name: "Piscine d'été" });
    const tests = Array.from({ length: 900 }, () => aTest(pool));
    await phone.push({ pools: [pool, aPool()], tests: [...tests, aTest(pool, { deleted: true })] });
    await neighbor.push(oneOfEachKind(pool));

    const { user, records } = (await phone.get("/export?format=json")).body;
    assert.deepEqual(user, phone.user);
    assert.deepEqual(records.tests.map(({ id }) => id).sort(), tests.map(({ id }) => id).sort());

    const csv = await phone.get("/export?format=csv");
    assert.equal(csv.headers.get("Content-Type"), "text/csv; charset=utf-8");
    assert.match(csv.headers.get("Content-Disposition"), /^attachment; filename="?halfjug-[\d-]+\.csv/);
    const rows = parse(csv.body, { header: true }).data.filter((row) => row.Pool === pool.name);
    assert.equal(rows.length, 1 + tests.length);
    assert.equal((await phone.get("/export?format=pdf")).body.error.message, "format must be csv or json");
  });

  it("is deleted with its sessions and records, and leaves other accounts alone", async () => {
    const [phone, neighbor] = [await server.signIn(), await server.signIn()];
    const tablet = await server.signIn({ email: phone.user.email });
    const records = oneOfEachKind();
    await Promise.all([phone.push(records), neighbor.push(records)]);

    assert.equal((await phone.request("DELETE", "/account")).status, 204);
    assert.equal((await tablet.get("/sync/pull")).status, 401);
    const returned = await server.signIn({ email: phone.user.email });
    assert.deepEqual(Object.values((await returned.pull()).records).flat(), []);
    assert.equal((await neighbor.pull()).records.tests.length, 1);
  });

  it("stays deleted when pushes are under way", async () => {
    const phone = await server.signIn();
    const pushes = () => Array.from({ length: 8 }, () => phone.post("/sync/push", { records: { pools: [aPool()] } }));
    const replies = await Promise.all([...pushes(), phone.request("DELETE", "/account"), ...pushes()]);

    assert.deepEqual(
      replies.filter(({ status }) => ![200, 204, 401].includes(status)),
      [],
    );
    assert.deepEqual(await server.deps.store.account(phone.user.id).pools(), []);
  });
});
