export const POOL_KINDS = ["pool", "hottub"] as const;
export const SANITIZERS = ["liquid", "tablet", "salt", "bromine"] as const;
export const SURFACES = ["plaster", "vinyl", "fiberglass", "other"] as const;
export const FILTERS = ["sand", "cartridge", "de"] as const;

export type PoolKind = (typeof POOL_KINDS)[number];
export type Sanitizer = (typeof SANITIZERS)[number];
export type Surface = (typeof SURFACES)[number];
export type Filter = (typeof FILTERS)[number];

export interface Equipment {
  filter?: Filter | null;
  pumpHours?: number | null;
  heater?: boolean | null;
  cover?: boolean | null;
  /** The salt cell's rated chlorine output. 1 lb a day is 18.9 g an hour. */
  cellGramsPerHour?: number | null;
}

/** The owner's own aims in ppm, and the salt range that the cell's manual gives. */
export interface OwnTargets {
  fc?: number | null;
  salt?: number | null;
  saltMin?: number | null;
  saltMax?: number | null;
}

export interface PoolProfile {
  kind: PoolKind;
  volumeL: number;
  sanitizer: Sanitizer;
  surface: Surface;
  equipment?: Equipment | null;
  targets?: OwnTargets | null;
}

/** The reading that shows whether this water is sanitized. */
export const sanitizerReading = (pool: Pick<PoolProfile, "sanitizer">) => (pool.sanitizer === "bromine" ? "br" : "fc");
