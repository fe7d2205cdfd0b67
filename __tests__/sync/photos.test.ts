import assert from "node:assert/strict";
import { after, before, describe, it } from "node:test";
import { findRecord } from "@/database/records";
import { DAY_MS } from "@/engine";
import { correctAppearance, deletePhotoCheck, queuePhotoCheck } from "@/services/photos/checks";
import { keepPickedPhoto } from "@/services/photos/heldPhotos";
import { photoUri } from "@/services/photos/transfer";
import { WATER, photoOf } from "../support/drawnPhotos";
import { addEntry, addPool } from "../support/logbook";
import { phonesOfOneOwner } from "../support/phone";
import { startTestServer } from "../support/server";

const LIBRARY = { green: photoOf(WATER.green), corrupt: Buffer.from("not a photo") };

function photoFilesInMemory() {
  const files = new Map();
  return {
    save: async (id, source) => void files.set(id, typeof source === "string" ? await LIBRARY[source] : source),
    uri: async (id) => (files.has(id) ? `file:///${id}.jpg` : null),
    appendToForm: async (id, form, field) => form.append(field, new Blob([files.get(id)]), "photo.jpg"),
    remove: async (id) => void files.delete(id),
  };
}

const linkOf = ({ session: { logbook, api }, device: { photoFiles } }) => ({ logbook, api, photoFiles });
const syncAll = (phone) => phone.session.sync.everything();
const checkOn = (phone, { id }) => findRecord(phone.logbook.db, "photoChecks", id);

describe("photos between phones", () => {
  let server;
  before(async () => (server = await startTestServer("memory")));
  after(() => server.close());

  async function twoPhones(context) {
    const devices = [{ photoFiles: photoFilesInMemory() }, { photoFiles: photoFilesInMemory() }];
    const [owner, phone, other] = await phonesOfOneOwner(context, server, ...devices);
    return { owner, phone, other, pool: await addPool(phone.logbook) };
  }

  it("a check queued offline outlives a restart, and its answer reaches every phone", async (context) => {
    const { phone, other, pool } = await twoPhones(context);
    phone.link.cut();
    const check = await queuePhotoCheck(linkOf(phone), pool.id, "green");
    await assert.rejects(syncAll(phone));
    await phone.restart();
    phone.link.mend();

    await phone.sync();
    await syncAll(other);
    assert.equal((await checkOn(other, check)).status, "queued", "a phone without the file leaves the check alone");

    for (const each of [phone, phone, other]) await syncAll(each);
    const { status, appearance } = await checkOn(other, check);
    assert.deepEqual([status, appearance], ["done", "green"]);
  });

  it("a refused or lost photo fails alone", async (context) => {
    const { phone, pool } = await twoPhones(context);
    const checks = [];
    for (const uri of ["green", "corrupt", "green"]) checks.push(await queuePhotoCheck(linkOf(phone), pool.id, uri));
    await phone.device.photoFiles.remove(checks[2].id);

    await syncAll(phone);
    const statuses = await Promise.all(checks.map(async (check) => (await checkOn(phone, check)).status));
    assert.deepEqual(statuses, ["done", "failed", "failed"]);
  });

  it("the owner's own tag stands against a later answer, and a deleted photo is never sent", async (context) => {
    const { owner, phone, pool } = await twoPhones(context);
    const corrected = await queuePhotoCheck(linkOf(phone), pool.id, "green");
    const deleted = await queuePhotoCheck(linkOf(phone), pool.id, "green");
    await correctAppearance(phone.logbook, corrected.id, "cloudy");
    await deletePhotoCheck(linkOf(phone), deleted.id);

    await syncAll(phone);
    const { appearance, confidence } = await checkOn(phone, corrected);
    assert.deepEqual([appearance, confidence], ["cloudy", null]);
    assert.equal((await owner.get(`/photos/${deleted.id}`)).status, 404);
  });

  it("a note's photo is downloaded once by another phone, and then shows offline", async (context) => {
    const { phone, other, pool } = await twoPhones(context);
    const photoId = await keepPickedPhoto(linkOf(phone), "green");
    await addEntry(phone.logbook, pool, { photoId });
    await syncAll(phone);

    assert.ok(await photoUri(linkOf(other), photoId));
    other.link.cut();
    assert.ok(await photoUri(linkOf(other), photoId));
  });

  it("a photo whose note was never saved stays on the phone, and is cleared away in time", async (context) => {
    const { owner, phone } = await twoPhones(context);
    const photoId = await keepPickedPhoto(linkOf(phone), "green");
    await syncAll(phone);
    assert.ok(await phone.device.photoFiles.uri(photoId));

    server.deps.clock.moveTo(new Date(Date.now() + 8 * DAY_MS));
    await syncAll(phone);
    assert.equal(await phone.device.photoFiles.uri(photoId), null);
    assert.equal((await owner.get(`/photos/${photoId}`)).status, 404);
  });
});
