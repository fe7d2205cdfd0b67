import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { keepPickedPhoto } from "@/services/photos/heldPhotos";
import { unsentChanges } from "@/services/sync/unsent";
import { loseReply } from "../support/flakyLink";
import { addEntry, addPool } from "../support/logbook";
import { phonesOfOneOwner, serverRecords, startPhone } from "../support/phone";
import { startTestServer } from "../support/server";
import { aPool } from "../support/wireRecords";

let server;
before(async () => (server = await startTestServer("postgres")));
after(() => server.close());

/** Once whatever a 401 set off has finished. */
async function stateOf(phone) {
  await phone.accounts.restore();
  const { status, reason } = phone.accounts.state.get();
  return reason ?? status;
}

test("a returning owner's new phone is not ready until it has the whole account, restarts or not", async (t) => {
  const [owner, phone] = [await server.signIn(), await startPhone(server)];
  t.after(phone.close);
  await owner.push({ pools: [aPool()] });
  await phone.accounts.signIn(owner);
  phone.link.cut();
  await assert.rejects(phone.sync());
  await phone.restart();
  assert.equal(await stateOf(phone), "firstSync");

  phone.link.mend();
  await phone.sync();
  assert.deepEqual([await stateOf(phone), (await phone.records()).pools.length], ["ready", 1]);
  phone.link.cut();
  await phone.restart();
  assert.equal(await stateOf(phone), "ready");
});

test("a 401 signs out and keeps unsent records, which another account neither sees nor pushes", async (t) => {
  const [owner, phone] = await phonesOfOneOwner(t, server, {});
  const pool = await addPool(phone.logbook);
  phone.link.once("/sync/push", () => new Response("", { status: 401 }));
  await assert.rejects(phone.sync(), { code: "unauthorized" });
  assert.deepEqual([await stateOf(phone), phone.secrets.size], ["expired", 0]);

  const guest = await phone.signIn();
  assert.deepEqual([(await phone.records()).pools, (await serverRecords(guest)).pools], [[], []]);

  await phone.signIn({ email: owner.user.email });
  assert.deepEqual((await serverRecords(owner)).pools, [pool]);
});

test("signing out ends the session on the server and cancels notifications, and also works offline", async (t) => {
  const phone = await startPhone(server);
  t.after(phone.close);
  const session = await phone.signIn();
  phone.notifications.set("retest", { id: "retest" });
  await phone.accounts.signOut();
  assert.deepEqual([(await session.get("/account")).status, phone.notifications.size], [401, 0]);

  await phone.signIn();
  phone.link.cut();
  await phone.accounts.signOut();
  await phone.restart();
  assert.equal(await stateOf(phone), "signedOut");
});

test("a reinstalled app, whose keychain outlived its database, asks for a sign-in", async (t) => {
  const [, phone] = await phonesOfOneOwner(t, server, {});
  phone.files.clear();
  await phone.restart();
  assert.equal(await stateOf(phone), "signedOut");
});

test("units changed offline hold at once, and reach the server and other phones later", async (t) => {
  const [owner, phone, other] = await phonesOfOneOwner(t, server, {}, {});
  await phone.session.setUnits("metric");
  await phone.restart();
  assert.equal(phone.logbook.units, "metric");
  await phone.sync();
  await other.sync();
  assert.equal(other.logbook.units, "metric");

  phone.link.once("/account", (forward) => forward().finally(() => phone.session.setUnits("us")));
  await phone.sync();
  assert.equal(phone.logbook.units, "us");
  await phone.sync();
  assert.equal((await owner.get("/account")).body.units, "us");
});

test("the account follows the phone's time zone, and a zone that the server does not know stops nothing", async (t) => {
  let zone = "Europe/London";
  const [, phone] = await phonesOfOneOwner(t, server, { locale: { timeZone: () => zone } });
  zone = "Mars/Olympus";
  await phone.session.setUnits("metric");
  await phone.sync();
  const { timeZone, units } = phone.session.user.get();
  assert.deepEqual([timeZone, units], ["Europe/London", "metric"]);
});

test("a second pool's entries, logged offline before a downgrade, still sync", async (t) => {
  const [owner, phone] = await phonesOfOneOwner(t, server, {});
  await addPool(phone.logbook);
  const entry = await addEntry(phone.logbook, await addPool(phone.logbook, { name: "Tub" }), { text: "Refilled" });
  await server.signIn({ email: owner.user.email, tier: "free" });
  await phone.sync();
  assert.equal(phone.session.user.get().tier, "free");
  assert.deepEqual((await serverRecords(owner)).logEntries, [entry]);
});

async function usedPhone(t) {
  const [owner, phone] = await phonesOfOneOwner(t, server, {});
  const photoId = await keepPickedPhoto({ ...phone.device, logbook: phone.logbook }, "file:photo.jpg");
  await addEntry(phone.logbook, await addPool(phone.logbook), { photoId });
  phone.notifications.set("retest", { id: "retest" });
  const leftovers = () => [phone.files, phone.secrets, phone.photos, phone.notifications].map(({ size }) => size);
  return { owner, phone, leftovers };
}

test("a photo that has yet to go out counts as an unsent change", async (t) => {
  const { phone } = await usedPhone(t);
  await phone.sync();
  assert.equal(await unsentChanges(phone.logbook), 1);
});

test("deleting the account leaves nothing on the phone or the server", async (t) => {
  const { owner, phone, leftovers } = await usedPhone(t);
  await phone.sync();
  await phone.accounts.deleteAccount();
  assert.deepEqual([await stateOf(phone), ...leftovers()], ["deleted", 0, 0, 0, 0]);
  assert.deepEqual((await serverRecords(await server.signIn({ email: owner.user.email }))).pools, []);
});

test("a deletion whose reply is lost is finished by the next sync", async (t) => {
  const { phone, leftovers } = await usedPhone(t);
  phone.link.once("/account", loseReply);
  await assert.rejects(phone.accounts.deleteAccount(), { code: "offline" });
  await assert.rejects(phone.sync());
  assert.deepEqual([await stateOf(phone), ...leftovers()], ["deleted", 0, 0, 0, 0]);
});

test("a deletion that is tried again after a lost reply succeeds", async (t) => {
  const { phone, leftovers } = await usedPhone(t);
  phone.link.once("/account", loseReply);
  await assert.rejects(phone.accounts.deleteAccount());
  await phone.accounts.deleteAccount();
  assert.deepEqual([await stateOf(phone), ...leftovers()], ["deleted", 0, 0, 0, 0]);
});

test("a deletion made on another phone erases this one at its next sync, even after a refused photo", async (t) => {
  const { owner, phone, leftovers } = await usedPhone(t);
  await owner.request("DELETE", "/account");
  await assert.rejects(phone.session.api.get(`/photos/${owner.user.id}`, { responseType: "arraybuffer" }));
  await assert.rejects(phone.sync(), { code: "account_deleted", status: 401 });
  assert.deepEqual([await stateOf(phone), ...leftovers()], ["deleted", 0, 0, 0, 0]);
});

test("an account that the server has merely lost keeps its database and photos on the phone", async (t) => {
  const { owner, phone } = await usedPhone(t);
  await server.deps.store.users.remove(owner.user.id);
  await assert.rejects(phone.sync(), { code: "unauthorized" });
  assert.deepEqual([await stateOf(phone), phone.files.size, phone.photos.size], ["expired", 1, 1]);
});

test("a deletion that the server turns away deletes nothing on the phone", async (t) => {
  const { owner, phone } = await usedPhone(t);
  phone.link.once("/account", () => new Response("", { status: 401 }));
  await assert.rejects(phone.accounts.deleteAccount());
  assert.equal(await stateOf(phone), "expired");
  await phone.signIn({ email: owner.user.email });
  assert.equal((await serverRecords(owner)).logEntries.length, 1);
});
