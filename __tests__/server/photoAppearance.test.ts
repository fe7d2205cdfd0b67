import assert from "node:assert/strict";
import { describe, it } from "node:test";
import * as fc from "fast-check";
import { checkPhoto } from "@/server/photos/appearance";
import {
  LAWN,
  PAVING,
  SKY,
  WATER,
  blotchy,
  dappled,
  draw,
  garden,
  photoOf,
  rough,
  still,
} from "../support/drawnPhotos";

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
    "plants out of focus": blotchy([85, 140, 45]),
    "a patio": PAVING,
    "an empty pool of cream plaster": garden(still([222, 218, 188])),
    "a patio in a garden": garden(PAVING),
    "a frame that is mostly sky": under(SKY, 0.8, PAVING),
    "dark slate": garden(still([70, 72, 78])),
    "concrete in blue shade": rough([135, 148, 168], 0.08),
    "a navy pool cover": garden(still([75, 85, 140])),
    "a slate blue pool cover": garden(still([85, 108, 150])),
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

  it("tells still, clear water over plain plaster from a haze, which keeps more of its red", async () => {
    const [plaster, haze] = [rough([40, 170, 185], 0.012), rough([115, 170, 175], 0.012)];
    assert.deepEqual([await tagOf(garden(plaster)), await tagOf(garden(haze))], ["clear", "cloudy"]);
  });

  it("finds clear water over gray pebbles, but doubts it, since a green cover looks the same", async () => {
    const { appearance, confidence } = await check(garden(rough([96, 122, 119], 0.3)));
    assert.equal(appearance, "clear");
    assert.ok(confidence < 0.75, `${confidence}`);
  });

  it("finds a green pool from far off", async () => {
    assert.equal(await tagOf(garden(WATER.green, 0.6)), "green");
  });

  it("finds a green pool behind plants that touch it", async () => {
    assert.equal(await tagOf(under(PAVING, 0.25, under(WATER.green, 0.55, rough([85, 140, 45], 0.6)))), "green");
  });

  it("tags brown water as a thick bloom", async () => {
    assert.equal(await tagOf(garden(still([88, 78, 30]))), "dark_green");
  });

  it("sees algae when half of the near water mirrors blue sky", async () => {
    const halfMirrored = (x) => [30, 155 - 55 * x, 40 + 160 * x];
    assert.equal(await tagOf(garden(halfMirrored)), "green");
  });

  it("does not take a shadow, or a vivid lime color, for a thick bloom", async () => {
    assert.equal(await tagOf(garden(under(WATER.green, 0.68, still([42, 80, 42])))), "green");
    assert.equal(await tagOf(garden(still([98, 124, 5]))), "green");
  });

  it("is less confident of water that lies between two tags", async () => {
    const [plain, between] = [await check(WATER.green), await check(still([58, 115, 60]))];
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
