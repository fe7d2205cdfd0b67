import {
  POOL_KINDS,
  READINGS,
  formatAge,
  formatNumber,
  formatReading,
  formatVolume,
  plural,
  sanitizerReading,
  type Assessment,
  type Filter,
  type PoolKind,
  type Sanitizer,
  type Surface,
  type Units,
} from "@/engine";
import type { Pool } from "@/records/schemas";
import { dotted } from "../wording";
import { countryName } from "./countries";
import type { PoolDraft } from "./drafts";
import type { PoolPart } from "./poolForm";
import { productName } from "./presets";

export const KIND_NAMES: Record<PoolKind, string> = { pool: "Pool", hottub: "Hot tub" };

export const SANITIZER_NAMES: Record<Sanitizer, string> = {
  liquid: "Liquid chlorine",
  tablet: "Tablets",
  salt: "Salt",
  bromine: "Bromine",
};

export const SURFACE_NAMES: Record<Surface, string> = {
  plaster: "Plaster",
  vinyl: "Vinyl",
  fiberglass: "Fiberglass",
  other: "Other",
};

export const FILTER_NAMES: Record<Filter, string> = { sand: "Sand", cartridge: "Cartridge", de: "DE" };

/** "2 pools · 1 hot tub". */
export function countPools(pools: Pool[]): string {
  const counts = POOL_KINDS.map((kind) => {
    const count = pools.filter((pool) => pool.kind === kind).length;
    return count > 0 && plural(count, KIND_NAMES[kind].toLowerCase());
  });
  return dotted(...counts) || "None in use";
}

/** "15,000 gal · liquid chlorine". */
export const describePool = ({ volumeL, sanitizer }: Pool, units: Units) =>
  dotted(formatVolume(volumeL, units), SANITIZER_NAMES[sanitizer].toLowerCase());

/** "Chlorine 4.4 · pH 7.5 · 2 hours ago". The age is the older reading's, so that neither looks fresher than it is. */
export function describeLastTest(pool: Pool, { readings, lastTestAt }: Assessment, now: Date): string {
  if (lastTestAt === null) return "Enter a test to wake Bob up";
  const shown = [readings[sanitizerReading(pool)], readings.ph].filter((judged) => judged !== undefined);
  const [oldest = lastTestAt] = shown.map(({ takenAt }) => takenAt).sort();
  const age = formatAge(now.getTime() - Date.parse(oldest));
  const values = shown.map(
    ({ reading, measured }) => `${READINGS[reading].shortName} ${formatReading(reading, measured)}`,
  );
  return values.length > 0 ? dotted(...values, age) : `Tested ${age}`;
}

function describeCare({ sanitizer, equipment }: PoolDraft): string {
  const { filter, pumpHours, heater, cover } = equipment ?? {};
  return dotted(
    SANITIZER_NAMES[sanitizer],
    filter && `${FILTER_NAMES[filter]} filter`,
    pumpHours && `Pump ${plural(pumpHours, "hour")}`,
    heater && "Heater",
    cover && "Cover",
  );
}

function describeTargets({ sanitizer, targets }: PoolDraft): string {
  const { salt, saltMin, saltMax } = (sanitizer === "salt" && targets) || {};
  const own = dotted(
    targets?.fc && `Chlorine ${formatNumber(targets.fc, 1)} ppm`,
    salt && `Salt ${formatNumber(salt)} ppm`,
    (saltMin || saltMax) && "Your cell’s range",
  );
  return own || "Recommended levels";
}

/** What each part of the form holds, in a line. */
export const describeParts = (pool: PoolDraft, units: Units): Record<PoolPart, string> => ({
  basics: dotted(KIND_NAMES[pool.kind], `${SURFACE_NAMES[pool.surface]} surface`),
  size: formatVolume(pool.volumeL, units),
  care: describeCare(pool),
  place: pool.lat === null ? dotted(pool.postcode, countryName(pool.country)) || "Not set" : "Set by location",
  products: dotted(...pool.products.map(({ type }) => productName(type)).sort()) || "None yet",
  targets: describeTargets(pool),
});
