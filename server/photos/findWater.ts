import { above, below, either } from "./belief";
import { GRID, chromaOf, hueOf, medianColor, quantile, type Color, type Patch } from "./patches";
import { attentionOn, depthOf, grainOf, leastRedIn, mottleOf, nearPart, regionsOf, type Region } from "./regions";

interface Water {
  region: Region;
  /** That it is pool water at all, from 0 to 1. */
  belief: number;
}

/** One way that water can look, and how to tell it from other things of that color. */
interface Look {
  hasColor(patch: Patch): boolean;
  isWater(region: Region): number;
  /** The share of the frame's attention that it needs. Few things but a pool are turquoise; many are green or gray. */
  leastProminence: number;
}

const hasTint = (color: Color, fromHue: number, toHue: number, leastChroma: number) =>
  chromaOf(color) >= leastChroma && hueOf(color) >= fromHue && hueOf(color) <= toHue;

const touchesTop = (region: Region) => below(depthOf(region, 0), 0.12, 0.015);

/** Sky is high in the frame, and lacks the green that water adds to blue. */
function isSky(region: Region): number {
  const color = medianColor(region);
  const staysHigh = below(depthOf(region, 0.5), 0.3, 0.03);
  const blankAboveGround = below(grainOf(region, 0.5), 0.3, 0.05) * below(depthOf(region, 1), 0.94, 0.01);
  const paleAmongClouds = below(depthOf(region, 0.9), 0.5, 0.02) * below(chromaOf(color), 35, 3);
  return (
    above(hueOf(color), 238, 3) * either(touchesTop(region) * either(staysHigh, blankAboveGround), paleAmongClouds)
  );
}

/** Leaf green with no sky mirrored in it, and running from the photographer's feet to a horizon. */
function liesLikeField(region: Region): number {
  const spans = (edge: number) => above(region.filter(({ row }) => row === edge).length / GRID, 0.45, 0.06);
  return below(quantile(nearPart(region), 0.9, hueOf), 141, 2) * spans(GRID - 1) * (1 - spans(0));
}

const BLUE: Look = {
  // Skylight alone gives gray things in the shade a faint blue, so the bluer a hue, the stronger it has to be.
  hasColor: (patch) => hasTint(patch, 170, 230, 10) || hasTint(patch, 230, 245, 12) || hasTint(patch, 245, 300, 19),
  isWater(region) {
    const color = medianColor(region);
    // Water absorbs red, so even a navy liner shows through it as azure or as a vivid blue. A cover keeps its red.
    const lostRed = either(
      below(hueOf(color), 256, 5),
      below(leastRedIn(region), 0.62, 0.04),
      above(chromaOf(color), 45, 3),
    );
    // A grayish teal may be water over dark plaster, or a green cover.
    return (1 - isSky(region)) * lostRed * above(chromaOf(color), 10, 3.5);
  },
  leastProminence: 0.055,
};

const GREEN: Look = {
  // Dark water can be brown, but a bright yellow is stone. Grainy patches would join the pool to the plants beside it.
  hasColor: (patch) => hasTint(patch, 75 + patch.lightness / 2, 195, 6) && patch.grain < 4,
  isWater(region) {
    // Plants are grainy all over, while water is smooth between its reflections. A far field has only a little grain.
    const grain = grainOf(nearPart(region), 0.25);
    const smooth = below(grain, 1.55, 0.2) * below(mottleOf(region), 1.4, 0.12);
    return smooth * (1 - liesLikeField(region) * above(grain, 0.55, 0.08));
  },
  leastProminence: 0.11,
};

const BLACK: Look = {
  hasColor: (patch) => patch.lightness < 50 && chromaOf(patch) < 19 && patch.grain < 2.5,
  isWater(region) {
    // Unlike slate or a shadow, a swamp mirrors more of the blue sky the farther off it is. Close up, doubt remains.
    const middleRow = quantile(region, 0.5, ({ row }) => row);
    const far = medianColor(region.filter(({ row }) => row <= middleRow));
    const near = medianColor(region.filter(({ row }) => row >= middleRow));
    return Math.max(0.3, (1 - touchesTop(region)) * above(near.b - far.b, 4, 1));
  },
  leastProminence: 0.25,
};

const MILKY: Look = {
  hasColor: (patch) => hasTint(patch, 150, 255, 4) && patch.lightness > 55,
  // It keeps a trace of turquoise, and has no texture. Shaded concrete is bluer and rougher.
  isWater: (region) => (1 - isSky(region)) * below(grainOf(region, 0.5), 0.9, 0.15),
  leastProminence: 0.35,
};

/** The region most likely to be the pool, or null when nothing has water's colors. */
export function findWater(patches: Patch[]): Water | null {
  const wholeFrame = attentionOn(patches);
  const candidates = [BLUE, GREEN, BLACK, MILKY].flatMap(({ hasColor, isWater, leastProminence }) =>
    regionsOf(patches, hasColor).map((region) => {
      const prominence = attentionOn(region) / wholeFrame;
      const belief = isWater(region) * above(prominence, leastProminence, leastProminence / 5);
      // A small, sure pool outranks a large, doubtful lawn.
      return { region, belief, rank: (belief ** 3 * prominence) / Math.sqrt(leastProminence) };
    }),
  );
  const [best] = candidates.sort((one, other) => other.rank - one.rank);
  if (!best) return null;
  // One pool can have two looks, as when green water mirrors a blue sky.
  const inBest = new Set(best.region);
  const parts = candidates.filter(({ region, belief }) => belief > 0.5 && region.some((patch) => inBest.has(patch)));
  return { region: [...new Set([best, ...parts].flatMap(({ region }) => region))], belief: best.belief };
}
