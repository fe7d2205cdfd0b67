import sharp from "sharp";

export const GRID = 40;
/** Small enough to average sensor noise away, and large enough to keep blades of grass. */
const LONG_SIDE = 480;
const STEPS = [-3, -2, -1, 0, 1, 2, 3];
const SAMPLE = STEPS.flatMap((dy) => STEPS.map((dx) => ({ dx, dy })));

/** A color in CIELAB: `a` runs from green to red, and `b` from blue to yellow. */
export interface Color {
  lightness: number;
  a: number;
  b: number;
}

/** One square of a grid laid over the photo. */
export interface Patch extends Color {
  column: number;
  row: number;
  /** Fine contrast, in percent, along the smoother of the two axes. Grass has it; an edge or a wave does not. */
  grain: number;
}

export const chromaOf = ({ a, b }: Color) => Math.hypot(a, b);

/** In degrees: yellow is near 100, leaf green 130, turquoise 190, sky blue 260 and navy 290. */
export const hueOf = ({ a, b }: Color) => ((Math.atan2(b, a) * 180) / Math.PI + 360) % 360;

/** Roughly a color's red as a share of its brightness: 1 for gray, and less the more water the light has crossed. */
export function redLeftIn({ lightness, a, b }: Color): number {
  const brightness = (lightness + 16) / 116;
  // CIE X and Z as shares of Y, mixed into sRGB's red.
  const [x, z] = [(1 + a / 500 / brightness) ** 3, (1 - b / 200 / brightness) ** 3];
  return Math.sqrt(Math.max(0, 3.08 * x - 1.537 - 0.543 * z));
}

export const quantile = <Item>(items: Item[], share: number, measure: (item: Item) => number) =>
  new Float64Array(items.map(measure)).sort()[Math.floor(share * (items.length - 1))] ?? 0;

export const medianColor = (colors: Color[]): Color => ({
  lightness: quantile(colors, 0.5, ({ lightness }) => lightness),
  a: quantile(colors, 0.5, ({ a }) => a),
  b: quantile(colors, 0.5, ({ b }) => b),
});

/** The photo's patches, row by row. */
export async function readPatches(jpeg: Buffer): Promise<Patch[]> {
  const { data, info } = await sharp(jpeg)
    .resize(LONG_SIDE, LONG_SIDE, { fit: "inside", withoutEnlargement: true })
    .toColourspace("lab")
    .raw({ depth: "float" })
    .toBuffer({ resolveWithObject: true });
  const lab = new Float32Array(data.buffer, data.byteOffset, data.length / 4);
  const within = (position: number, size: number) => Math.min(Math.max(position, 0), size - 1);
  const at = (x: number, y: number, channel = 0) =>
    lab[(within(y, info.height) * info.width + within(x, info.width)) * info.channels + channel] ?? 0;

  function pixelAt(x: number, y: number) {
    const lightness = at(x, y);
    const across = Math.abs(lightness - (at(x - 1, y) + at(x + 1, y)) / 2);
    const down = Math.abs(lightness - (at(x, y - 1) + at(x, y + 1)) / 2);
    return { lightness, a: at(x, y, 1), b: at(x, y, 2), across, down };
  }

  return Array.from({ length: GRID * GRID }, (_, index) => {
    const column = index % GRID;
    const row = Math.floor(index / GRID);
    const x = Math.floor(((column + 0.5) / GRID) * info.width);
    const y = Math.floor(((row + 0.5) / GRID) * info.height);
    const pixels = SAMPLE.map(({ dx, dy }) => pixelAt(x + dx, y + dy));
    const color = medianColor(pixels);
    const contrast = Math.min(
      quantile(pixels, 0.5, ({ across }) => across),
      quantile(pixels, 0.5, ({ down }) => down),
    );
    // Exposure scales lightness plus 16, so a surface has the same grain in sun and in shade.
    return { ...color, column, row, grain: (100 * contrast) / (color.lightness + 16) };
  });
}
