import { toCelsius, toFahrenheit, type ReadingKey, type Units } from "@/engine";

// Temperature is the one reading that an owner may see in another unit than it is stored in.

const isInFahrenheit = (reading: ReadingKey, units: Units) => reading === "tempC" && units === "us";

export const inOwnersUnit = (reading: ReadingKey, stored: number, units: Units) =>
  isInFahrenheit(reading, units) ? toFahrenheit(stored) : stored;

export const inStoredUnit = (reading: ReadingKey, typed: number | null, units: Units) =>
  typed !== null && isInFahrenheit(reading, units) ? toCelsius(typed) : typed;
