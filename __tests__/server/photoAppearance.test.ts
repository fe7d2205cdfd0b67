import assert from "node:assert/strict";
import { describe, it } from "node:test";
import * as fc from "fast-check";
import { checkPhoto } from "@/server/photos/appearance";
import { LAWN, PAVING, SKY, WATER, dappled, draw, garden, photoOf, rough, still } from "../support/drawnPhotos";

const check = async (paint) => checkPhoto(await photoOf(paint));
const tagOf = async (paint) => (await check(paint)).appearance;
const under = (top, horizon, ground) => (x, y) => (y < horizon ? top : ground)(x, y);

describe("the photo check", () => {
  for (const [tag, water] of Object.entries(WATER)) {
    it(`tags ${tag} water, close up or amid a lawn, in dim or bright light`, async () => {
      assert.equal(await tagOf(water), tag);
      for (const exposure of [0.85, 1, 1.1]) {
        const photo = await draw(garden(water)).linear(exposure).jpeg().toBuffer();
        assert.equal((await checkPhoto(photo)).appearance, tag, `at ${exposure} times the light`);
      }
    });
  }

  const DRY_SCENES = {
    "a lawn": LAWN,
    "a far field, whose grain is faint": under(SKY, 0.4, dappled([110, 150, 60], 0.11)),
    "a patio": PAVING,
    "a patio in a garden": garden(PAVING),
    "a frame that is mostly sky": under(SKY, 0.8, PAVING),
    "dark slate": garden(still([70, 72, 78])),
    "concrete in blue shade": rough([135, 148, 168], 0.08),
    "a navy pool cover": garden(still([75, 85, 140])),
    "a covered lens": still([4, 4, 4]),
  };
  for (const [name, scene] of Object.entries(DRY_SCENES)) {
    it(`sees no pool water in ${name}`, async () => assert.equal(await tagOf(scene), null));
  }

  it("tells a sandy floor under clear water from algae of the same hue", async () => {
    const teal = [55, 135, 112];
    assert.deepEqual([await tagOf(dappled(teal)), await tagOf(still(teal))], ["clear", "green"]);
  });

  it("is not fooled by blue sky mirrored in a swamp", async () => {
    const swamp = (_x, y) => [40, 44, 32].map((own, channel) => own + [60, 90, 170][channel] * (0.85 - y));
    assert.equal(await tagOf(garden(swamp)), "dark_green");
  });

  it("is less confident of water that lies between two tags", async () => {
    const [plain, between] = [await check(WATER.green), await check(still([50, 100, 52]))];
    assert.ok(plain.confidence > 0.85 && between.confidence < 0.7, `${plain.confidence} and ${between.confidence}`);
  });

  it("answers for a picture of any size, shape and color, and is never certain", async () => {
    const [side, channel] = [fc.integer({ min: 1, max: 700 }), fc.nat(255)];
    const answers = fc.asyncProperty(side, side, fc.tuple(channel, channel, channel), async (width, height, color) => {
      const photo = draw(rough(color, 0.1)).resize(width, height, { fit: "fill" });
      const { confidence } = await checkPhoto(await photo.jpeg().toBuffer());
      return confidence > 0 && confidence < 1;
    });
    await fc.assert(answers, { seed: 1, numRuns: 10, examples: [[1, 1, [0, 0, 0]]] });
  });
});
