import { PRODUCTS, activeGrams, type Effects, type Portion } from "../products";
import type { ReadingKey } from "../readings";

type Component = keyof Effects;

/** What is dissolved, in ppm. These totals add up exactly; pH follows from them. */
export type Water = Record<Component | "tempC", number>;

export const BROMINE_PER_CHLORINE = 2.2538;
const BROMIDE_PER_CHLORINE = 1.1269;
const ALKALINITY_PER_CHLORINE = 0.7058;
const SALT_PER_CHLORINE = 0.8242;

/** Sanitizer that gets used up leaves acid behind, and chlorine also leaves salt. */
function settle({ fc = 0, br = 0, oxidizer = 0, ta = 0, salt = 0, ...lasting }: Effects): Effects {
  const used = fc + oxidizer + br / BROMINE_PER_CHLORINE;
  return { ...lasting, ta: ta - used * ALKALINITY_PER_CHLORINE, salt: salt + fc * SALT_PER_CHLORINE };
}

const SETTLED = new Map(Object.entries(PRODUCTS).map(([type, { effects }]) => [type, settle(effects)]));

const activePpm = ({ type, strengthPct, amount }: Portion, volumeL: number) =>
  (amount * activeGrams(type, strengthPct) * 1000) / volumeL;

function withEffects(water: Water, effects: Effects = {}, ppm: number): Water {
  const next = { ...water };
  for (const [component, effect] of Object.entries(effects)) next[component as Component] += effect * ppm;
  return next;
}

/** The water once the portions have dissolved and the sanitizer that they brought is used up. */
export const addSettled = (water: Water, portions: Portion[], volumeL: number): Water =>
  portions.reduce((sum, portion) => withEffects(sum, SETTLED.get(portion.type), activePpm(portion, volumeL)), water);

/** The water right after a portion has mixed in. A bromide bank turns chlorine, then shock, into bromine. */
export function addMixed(water: Water, portion: Portion, volumeL: number): Water {
  const next = withEffects(water, PRODUCTS[portion.type].effects, activePpm(portion, volumeL));
  for (const source of ["fc", "oxidizer"] as const) {
    const converted = Math.min(next[source], next.bromide / BROMIDE_PER_CHLORINE);
    next[source] -= converted;
    next.bromide -= converted * BROMIDE_PER_CHLORINE;
    next.br += converted * BROMINE_PER_CHLORINE;
  }
  return next;
}

/** The ppm by which a portion moves a level: the sanitizer right after mixing (with a bank), the rest settled. */
export function riseFrom(portion: Portion, level: ReadingKey | "bromide", volumeL: number): number {
  const { fc = 0, br = 0, oxidizer = 0 } = PRODUCTS[portion.type].effects;
  const ppm = activePpm(portion, volumeL);
  if (level === "fc") return ppm * fc;
  if (level === "br") return ppm * (br + (fc + oxidizer) * BROMINE_PER_CHLORINE);
  return ppm * (SETTLED.get(portion.type)?.[level as Component] ?? 0);
}

export const totalRise = (portions: Portion[], reading: ReadingKey, volumeL: number) =>
  portions.reduce((sum, portion) => sum + riseFrom(portion, reading, volumeL), 0);
