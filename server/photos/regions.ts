import { GRID, quantile, redLeftIn, type Patch } from "./patches";

/** Patches that touch. */
export type Region = Patch[];

const BLOCK = [-1, 0, 1].flatMap((down) => [-1, 0, 1].map((across) => ({ down, across })));

/** A patch and the eight around it, or fewer at the frame's edge. */
const blockAround = (patches: Patch[], { column, row }: Patch) =>
  BLOCK.map(({ down, across }) => patches[(row + down) * GRID + column + across]).filter(
    (near): near is Patch => near !== undefined && Math.abs(near.column - column) <= 1,
  );

/** The regions of such patches. Thin strips (tiles, a hose) are left out, and so join nothing together. */
export function regionsOf(patches: Patch[], isSuch: (patch: Patch) => boolean): Region[] {
  const such = new Set(patches.filter(isSuch));
  const isInside = (patch: Patch) => blockAround(patches, patch).filter((near) => !such.has(near)).length <= 2;
  const unvisited = new Set([...such].filter(isInside));
  const regions: Region[] = [];
  for (const seed of unvisited) {
    unvisited.delete(seed);
    const region = [seed];
    for (const patch of region) region.push(...blockAround(patches, patch).filter((near) => unvisited.delete(near)));
    regions.push(region);
  }
  return regions;
}

/** The grain that a share of the region stays under. */
export const grainOf = (region: Region, share: number) => quantile(region, share, ({ grain }) => grain);

/** Like grain, but from one patch to the next, so that it outlasts blur. Measured on the region's calmest quarter. */
export function mottleOf(region: Region): number {
  const lightnessAt = new Map(region.map(({ row, column, lightness }) => [row * GRID + column, lightness]));
  return quantile([...lightnessAt], 0.25, ([index, lightness]) => {
    const rise = (step: number) => (lightnessAt.get(index + step) ?? Infinity) - lightness;
    const bend = (step: number) => Math.abs(rise(step) + rise(-step)) / 2;
    return (100 * Math.min(bend(1), bend(GRID))) / (lightness + 16);
  });
}

/** The red that is left where the light has crossed the most water. */
export const leastRedIn = (region: Region) => quantile(region, 0.1, redLeftIn);

/** How far down the frame a share of the region reaches, from 0 to 1. */
export const depthOf = (region: Region, share: number) => quantile(region, share, ({ row }) => (row + 1) / GRID);

/** People aim at their subject, and a pool lies a little below the middle. */
const attention = ({ column, row }: Patch) =>
  Math.exp(-8 * (((column + 0.5) / GRID - 0.5) ** 2 + ((row + 0.5) / GRID - 0.58) ** 2));

export const attentionOn = (patches: Patch[]) => patches.reduce((sum, patch) => sum + attention(patch), 0);

/** Far water mirrors the sky and runs into the garden behind it. The near part is where one sees in. */
export function nearPart(region: Region): Region {
  const fringe = quantile(region, 0.3, attention);
  const middle = region.filter((patch) => attention(patch) >= fringe);
  const farRow = quantile(middle, 0.4, ({ row }) => row);
  return middle.filter(({ row }) => row >= farRow);
}
