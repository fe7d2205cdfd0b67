import { randomUUID } from "node:crypto";
import sharp from "sharp";

type Rgb = number[];
/** The color at a point, with both coordinates from 0 to 1. */
export type Paint = (x: number, y: number) => Rgb;

const [WIDTH, HEIGHT] = [480, 360];

/** From -1 to 1, and unrelated from one point to the next. */
const speckle = (x: number, y: number) => (Math.sin(x * 12_989.8 + y * 78_233) * 43_758.5453) % 1;
const lit = (color: Rgb, light: number) => color.map((channel) => channel * light);

export const still =
  (color: Rgb): Paint =>
  (_x, y) =>
    lit(color, 1.04 - 0.08 * y);

/** Finely patterned, like a floor under the net of light that ripples throw. */
export const dappled =
  (color: Rgb, contrast = 0.12): Paint =>
  (x, y) =>
    lit(color, 1 + contrast * Math.sin(400 * x + 3 * Math.sin(70 * y)) * Math.sin(330 * y + 3 * Math.sin(60 * x)));

export const rough =
  (color: Rgb, roughness: number): Paint =>
  (x, y) =>
    lit(color, 1 + roughness * speckle(x, y));

/** Clumps of light and shade with no fine detail, like plants out of focus. */
export const blotchy =
  (color: Rgb): Paint =>
  (x, y) =>
    lit(color, 1 + 0.3 * Math.sin(80 * x + 2 * Math.sin(23 * y)) * Math.sin(75 * y + 2 * Math.sin(19 * x)));

export const WATER = {
  clear: dappled([60, 175, 205]),
  cloudy: still([140, 185, 190]),
  green: still([85, 160, 85]),
  dark_green: still([35, 62, 28]),
};
export const LAWN = rough([85, 140, 45], 0.3);
export const PAVING = rough([200, 185, 165], 0.08);
export const SKY = still([130, 180, 235]);

/** A garden under the sky: `middle` inside a paved rim, with lawn all round. A `scale` under 1 is from farther off. */
export const garden =
  (middle: Paint, scale = 1): Paint =>
  (x, y) => {
    const fromMiddle = Math.hypot((x - 0.5) / 0.32, (y - 0.62) / 0.2) / scale;
    const paint = y < 0.25 ? SKY : fromMiddle < 1 ? middle : fromMiddle < 1.3 ? PAVING : LAWN;
    return paint(x, y);
  };

export function draw(paint: Paint) {
  const pixels = new Uint8ClampedArray(WIDTH * HEIGHT * 3);
  for (let index = 0; index < WIDTH * HEIGHT; index++) {
    pixels.set(paint((index % WIDTH) / WIDTH, Math.floor(index / WIDTH) / HEIGHT), index * 3);
  }
  return sharp(pixels, { raw: { width: WIDTH, height: HEIGHT, channels: 3 } });
}

export const photoOf = (paint: Paint) => draw(paint).jpeg().toBuffer();

/** As the app uploads one. */
export function photoForm(photo?: Buffer | string, fields: Record<string, string> = {}) {
  const form = new FormData();
  for (const field of Object.entries({ id: randomUUID(), poolId: randomUUID(), ...fields })) form.append(...field);
  if (photo) form.append("photo", new Blob([photo as BlobPart], { type: "image/jpeg" }), "pool.jpg");
  return form;
}
