import { describeVolume, type PoolKind, type Units } from "@/engine";
import type { Pool, SyncFields } from "@/records/schemas";
import { PART_FIELDS, poolForm, volumeForm, type PoolForm, type PoolPart } from "./poolForm";
import { CELL_PRESETS, CELL_UNITS } from "./presets";
import { typedProductOf, productDraftOf, type ProductDraft } from "./productForm";
import { amountIn, quantityOf, sizeOf, type Quantity, type Unit } from "./quantity";

// Between a pool as the owner words it in the form, and as it is stored.

export type PoolDraft = Omit<Pool, keyof SyncFields | "archived" | "createdAt"> & { products: ProductDraft[] };

/** The surface has no default, since a wrong one changes how much water may be drained. */
export type StartingValues = Omit<PoolForm, "surface"> & Partial<Pick<PoolForm, "surface">>;

/** Owners who count their water in UK gallons buy products by the litre and kilogram. */
export const unitsOfVolume = (unit: Unit): Units => (unit === "US gal" ? "us" : "metric");

export const volumeIn = (unit: Unit, litres: number) => Math.round(amountIn(unit, litres));

/** The typed volume as a size to hold against the real pool; null until it is valid. */
export function describeTypedVolume(typed: Quantity, kind: PoolKind): string | null {
  if (!volumeForm.isValidSync(typed)) return null;
  return describeVolume(sizeOf(volumeForm.cast(typed)), kind, unitsOfVolume(typed.unit));
}

/** The form for a stored pool or, given next to nothing, for a new one. */
export function formValuesOf(pool: Partial<PoolDraft>, units: Units): StartingValues {
  const { name = "", kind = "pool", sanitizer = "liquid", lat = null, lon = null, country = null } = pool;
  const { filter = null, pumpHours = null, heater = null, cover = null, cellGramsPerHour } = pool.equipment ?? {};
  const { fc = null, salt = null, saltMin = null, saltMax = null } = pool.targets ?? {};
  const volumeUnit = units === "us" ? "US gal" : "L";
  const cellUnit = CELL_UNITS[units];
  const cell = cellGramsPerHour
    ? quantityOf(cellGramsPerHour, cellUnit, CELL_PRESETS)
    : { amount: null, unit: cellUnit };
  return {
    ...{ name, kind, sanitizer, lat, lon, country },
    surface: pool.surface,
    postcode: pool.postcode ?? "",
    volume: { amount: pool.volumeL ? volumeIn(volumeUnit, pool.volumeL) : null, unit: volumeUnit },
    equipment: { filter, pumpHours, heater, cover, cell },
    targets: { fc, salt, saltMin, saltMax },
    products: (pool.products ?? []).map((product) => typedProductOf(product, units)),
  };
}

const unlessEmpty = <Group extends object>(group: Group) =>
  Object.values(group).some((value) => value !== null) ? group : null;

/** Only the parts that have passed their check mean anything. */
export function poolDraftOf(typed: PoolForm): PoolDraft {
  const { volume, equipment, targets, products, postcode, country, ...plain } = poolForm.cast(typed, { assert: false });
  const { cell, ...gear } = equipment;
  const cellGramsPerHour = (plain.sanitizer === "salt" && amountIn("g an hour", sizeOf(cell), 4)) || null;
  return {
    ...plain,
    volumeL: Math.round(sizeOf(volume)),
    postcode: postcode || null,
    country: postcode ? country : null,
    equipment: unlessEmpty({ ...gear, cellGramsPerHour }),
    targets: unlessEmpty(targets),
    products: products.map(productDraftOf),
  };
}

/** What saving one part changes. The rest is left as stored, so that it is never rounded or overwritten. */
export function changesOf(typed: PoolForm, part: PoolPart): Partial<PoolDraft> {
  const draft = poolDraftOf(typed);
  const keys = PART_FIELDS[part].map((field) => (field === "volume" ? "volumeL" : field));
  return Object.fromEntries(keys.map((key) => [key, draft[key]]));
}
