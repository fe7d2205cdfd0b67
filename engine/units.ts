export const UNIT_SYSTEMS = ["us", "metric"] as const;
export type Units = (typeof UNIT_SYSTEMS)[number];

const US_GALLON = 3.785411784;
const POUND = 0.45359237;

export const LITRES_PER = {
  gal: US_GALLON,
  ukGal: 4.54609,
  cup: US_GALLON / 16,
  flOz: US_GALLON / 128,
  tbsp: US_GALLON / 256,
  tsp: US_GALLON / 768,
  L: 1,
  mL: 0.001,
} as const;

export const KILOGRAMS_PER = { lb: POUND, oz: POUND / 16, kg: 1, g: 0.001 } as const;

export const METRES_PER_FOOT = 0.3048;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const toFahrenheit = (celsius: number) => (celsius * 9) / 5 + 32;
export const toCelsius = (fahrenheit: number) => ((fahrenheit - 32) * 5) / 9;
