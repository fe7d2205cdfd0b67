import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { it } from "node:test";
import sharp from "sharp";
import { MAX_PHOTO_BYTES } from "@/records/api";
import { WATER, draw, garden, photoForm, photoOf } from "../support/drawnPhotos";
import { describeOnBothStores } from "../support/server";

describeOnBothStores("photo routes", (server) => {
  it("tag an upload in any phone format, and the same again on a retry", async () => {
    const owner = await server.signIn({ tier: "free" });
    const id = randomUUID();
    for (const format of ["jpeg", "png", "webp"]) {
      const photo = await draw(garden(WATER.green)).ensureAlpha().toFormat(format).toBuffer();
      const { status, body } = await owner.post("/photos", photoForm(photo, { id }));
      assert.deepEqual([status, body.appearance], [200, "green"], format);
    }
  });

  it("keep a photo upright and without its location", async () => {
    const owner = await server.signIn();
    const sideways = await draw(garden(WATER.clear))
      .rotate(270)
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "33/1 26/1 54/1" } })
      .jpeg()
      .toBuffer();
    assert.ok((await sharp(sideways).metadata()).exif);

    const path = `/photos/${randomUUID()}`;
    assert.equal((await owner.request("PUT", path, sideways)).status, 204);
    const { bytes, headers } = await owner.get(path);
    const { width, height, exif } = await sharp(bytes).metadata();
    assert.deepEqual([width, height, exif, headers.get("Content-Type")], [480, 360, undefined, "image/jpeg"]);
  });

  it("let no account read or replace another's photo", async () => {
    const [owner, stranger] = [await server.signIn(), await server.signIn()];
    const path = `/photos/${randomUUID()}`;
    await owner.request("PUT", path, photoForm(await photoOf(WATER.clear)));
    const kept = await owner.get(path);

    assert.deepEqual(
      [kept.status, (await stranger.get(path)).status, (await server.get(path)).status],
      [200, 404, 401],
    );
    await stranger.request("PUT", path, await photoOf(WATER.green));
    assert.deepEqual((await owner.get(path)).bytes, kept.bytes);
  });

  it("refuse what is not a sound photo, say why, and keep nothing", async () => {
    const owner = await server.signIn();
    const whole = await photoOf(garden(WATER.clear));
    const vast = (side) => sharp({ create: { width: side, height: side, channels: 3, background: "black" } });
    const refusals = [
      [null, 400, /No photo/],
      [Buffer.alloc(0), 400, /No photo/],
      [Buffer.from("Dear diary"), 400, /not a JPEG/],
      [Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'), 400, /not a JPEG/],
      [whole.subarray(0, whole.length / 2), 400, /damaged/],
      [await vast(7300).png({ compressionLevel: 1 }).toBuffer(), 413, /52 megapixels/],
      [await vast(3700).jpeg({ progressive: true }).toBuffer(), 413, /13 megapixels/],
      [Buffer.alloc(MAX_PHOTO_BYTES + 1), 413, /10 MB/],
    ];
    const id = randomUUID();
    for (const [upload, status, message] of refusals) {
      const replies = [
        await owner.post("/photos", photoForm(upload, { id })),
        await owner.request("PUT", `/photos/${id}`, upload ?? undefined),
      ];
      for (const reply of replies) {
        assert.match(reply.body.error.message, message);
        assert.equal(reply.status, status);
      }
    }
    assert.equal((await owner.get(`/photos/${id}`)).status, 404);
  });

  it("refuse a malformed request", async () => {
    const owner = await server.signIn();
    const photo = await photoOf(WATER.green);
    const replies = [
      await owner.post("/photos", photoForm(photo, { id: "../secrets" })),
      await owner.post("/photos", photoForm(photo, { extra: new Blob([photo]) })),
      await owner.post("/photos", { id: randomUUID() }),
      await owner.request("POST", "/photos", photo, { "Content-Type": "multipart/form-data; boundary=cut" }),
      await owner.get("/photos/nonsense"),
    ];
    for (const { status, body } of replies) assert.deepEqual([status, body.error.code], [400, "invalid_request"]);
  });
});
