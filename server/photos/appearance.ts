import type { PhotoReply } from "@/records/api";
import { APPEARANCES, type Appearance } from "@/records/schemas";
import { above, below, either } from "./belief";
import { findWater } from "./findWater";
import { chromaOf, hueOf, medianColor, readPatches } from "./patches";
import { grainOf, nearPart, type Region } from "./regions";

/** Light, liners and cameras vary too much for any photo to settle it. */
const MOST_CONFIDENCE = 0.95;

function appearanceBeliefs(water: Region): Record<Appearance, number> {
  // Reflected sky only adds light, so the darker half shows the water's own color.
  const { lightness } = medianColor(water);
  const body = medianColor(water.filter((patch) => patch.lightness <= lightness));
  const hue = hueOf(body);
  const chroma = chromaOf(body);
  // Clear water shows its floor, with tiles or a net of sunlight on it. Water that hides the floor has blank areas.
  const hidesFloor = below(grainOf(water, 0.25), 0.4, 0.1);

  // Algae absorb light, so dim, blank water counts as green at a hue that would be turquoise in a bright pool.
  const tintedGreen = below(hue, 170 + (hidesFloor * (82 - lightness)) / 2, 4);
  const nearlyBlack = below(lightness, 45, 3) * below(chroma, 12, 1.5);
  const algae = either(tintedGreen, nearlyBlack);
  // A thick bloom is dark, or dim and olive.
  const thick = either(below(body.lightness, 37 + 13 * below(hue, 126, 4), 3), nearlyBlack);
  // Particles scatter light back before the water has made it deep blue. Overexposed water is blank anyway.
  const washedOut = hidesFloor * below(chroma, 35, 2.5) * below(hue, 240, 4) * below(lightness, 82, 3);
  const milky = above(lightness, 52, 4) * either(washedOut, hidesFloor * below(chroma, 17, 2), below(chroma, 10, 1));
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
  const beliefs = appearanceBeliefs(nearPart(water.region));
  const likeliest = APPEARANCES.reduce((best, next) => (beliefs[next] > beliefs[best] ? next : best));
  return reply(likeliest, water.belief * beliefs[likeliest]);
}
