export const READING_KEYS = ["fc", "cc", "br", "ph", "ta", "ch", "cya", "salt", "borate", "tempC"] as const;
export type ReadingKey = (typeof READING_KEYS)[number];

/** Parts per million, but for pH and `tempC`. Zero is a reading; an untested one is left out. */
export type Readings = Partial<Record<ReadingKey, number>>;

export interface Limits {
  min: number;
  max: number;
}

export interface ReadingFacts extends Limits {
  name: string;
  shortName: string;
  /** What test kits print, where that differs from the name. */
  abbreviation: string | null;
  decimals: number;
}

/** `min` and `max` are what an owner may enter, not what is healthy. */
export const READINGS: Record<ReadingKey, ReadingFacts> = {
  fc: { name: "Free chlorine", shortName: "Chlorine", abbreviation: "FC", min: 0, max: 50, decimals: 1 },
  cc: { name: "Combined chlorine", shortName: "Combined chlorine", abbreviation: "CC", min: 0, max: 20, decimals: 1 },
  br: { name: "Bromine", shortName: "Bromine", abbreviation: null, min: 0, max: 50, decimals: 1 },
  ph: { name: "pH", shortName: "pH", abbreviation: null, min: 6, max: 9, decimals: 1 },
  ta: { name: "Alkalinity", shortName: "Alkalinity", abbreviation: "TA", min: 0, max: 600, decimals: 0 },
  ch: { name: "Calcium", shortName: "Calcium", abbreviation: "CH", min: 0, max: 2500, decimals: 0 },
  cya: { name: "Stabilizer", shortName: "Stabilizer", abbreviation: "CYA", min: 0, max: 300, decimals: 0 },
  salt: { name: "Salt", shortName: "Salt", abbreviation: null, min: 0, max: 10_000, decimals: 0 },
  borate: { name: "Borate", shortName: "Borate", abbreviation: null, min: 0, max: 150, decimals: 0 },
  tempC: { name: "Temperature", shortName: "Temperature", abbreviation: null, min: 0, max: 50, decimals: 0 },
};

export const VOLUME_LIMITS_L: Limits = { min: 100, max: 500_000 };
