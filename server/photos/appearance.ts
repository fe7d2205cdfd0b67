import type { PhotoReply } from "@/records/api";
import { APPEARANCES, type Appearance } from "@/records/schemas";
import { above, below, either } from "./belief";
import { findWater } from "./findWater";
import { chromaOf, hueOf, medianColor, quantile, readPatches } from "./patches";
import { grainOf, leastRedIn, nearPart, type Region } from "./regions";

/** Light, liners and cameras vary too much for any photo to settle it. */
const MOST_CONFIDENCE = 0.95;

/** What the near part of a pool shows of the water itself. */
function viewInto(pool: Region) {
  const near = nearPart(pool);
  const color = medianColor(near);
  // Mirrored sky only makes water bluer, so the greener patches have its own hue.
  const hue = quantile(near, 0.25, hueOf);
  return { lightness: color.lightness, chroma: chromaOf(color), hue, grain: grainOf(near, 0.25) };
}
type View = ReturnType<typeof viewInto>;

/** Particles hide the floor's pattern, and scatter light back before the water has taken the red out of it. */
function isMilky(pool: Region, { lightness, hue, grain }: View): number {
  // Dying algae leave a haze that is greener than a pale liner.
  const haze = Math.min(leastRedIn(pool), 0.5) - 0.6 * grain + 0.003 * (200 - hue);
  // Deep shade, overexposed water and a plain blue liner are blank anyway.
  return above(haze, 0.23, 0.06) * above(lightness, 44, 4) * below(lightness, 82, 3) * below(hue, 240, 4);
}

function appearanceBeliefs(pool: Region): Record<Appearance, number> {
  const view = viewInto(pool);
  const { lightness, chroma, hue, grain } = view;
  // Clear water shows its floor, with tiles or a net of sunlight on it. Water that hides the floor has blank areas.
  const hidesFloor = below(grain, 0.4, 0.1);

  // Algae absorb light, so dim, blank water counts as green at a hue that would be turquoise in a bright pool.
  const tintedGreen = below(hue, 167 + (hidesFloor * (82 - lightness)) / 2, 4);
  const nearlyBlack = below(lightness, 45, 3) * below(chroma, 12, 1.5);
  const algae = either(tintedGreen, nearlyBlack);
  // A thick bloom is dark, or dim and a dull olive. The whole pool counts, since a shadow can darken the near end.
  const olive = below(hue, 128, 4) * below(chroma, 47, 4);
  const thick = either(below(medianColor(pool).lightness, 43 + 13 * olive, 3), nearlyBlack);
  const milky = isMilky(pool, view);
  return {
    clear: (1 - algae) * (1 - milky),
    cloudy: (1 - algae) * milky,
    green: algae * (1 - thick),
    dark_green: algae * thick,
  };
}

/** How the water in a photo looks. The confidence falls as the photo nears a boundary between two answers. */
export async function checkPhoto(jpeg: Buffer): Promise<PhotoReply> {
  const water = findWater(await readPatches(jpeg));
  const reply = (appearance: Appearance | null, belief: number) => ({
    appearance,
    confidence: Number((MOST_CONFIDENCE * belief).toFixed(2)),
  });
  if (!water || water.belief < 0.5) return reply(null, 1 - (water?.belief ?? 0));
  const beliefs = appearanceBeliefs(water.region);
  const likeliest = APPEARANCES.reduce((best, next) => (beliefs[next] > beliefs[best] ? next : best));
  return reply(likeliest, water.belief * beliefs[likeliest]);
}
