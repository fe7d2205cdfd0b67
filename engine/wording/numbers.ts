import { READINGS, type ReadingKey } from "../readings";
import { DAY_MS, HOUR_MS, LITRES_PER, MINUTE_MS, toFahrenheit, type Units } from "../units";

// Building a formatter costs far more than using one.
const formatters = new Map<number, Intl.NumberFormat>();

/** "56,780", "4.6": at most `decimals` places, and at least `minDecimals`. */
export function formatNumber(value: number, decimals = 0, minDecimals = 0): string {
  const key = decimals * 100 + minDecimals;
  let formatter = formatters.get(key);
  if (!formatter) {
    formatter = new Intl.NumberFormat("en-US", { maximumFractionDigits: decimals, minimumFractionDigits: minDecimals });
    formatters.set(key, formatter);
  }
  return formatter.format(Math.abs(value) < 0.5 / 10 ** decimals ? 0 : value);
}

/** Keeps `digits` significant digits, and every digit before the point. */
export function formatSignificant(value: number, digits: number): string {
  const magnitude = value === 0 ? 0 : Math.floor(Math.log10(Math.abs(value)));
  return formatNumber(value, Math.min(10, Math.max(0, digits - 1 - magnitude)));
}

export const plural = (count: number, noun: string) => `${formatNumber(count, 1)} ${noun}${count === 1 ? "" : "s"}`;

/** "a", "a and b", "a, b and c". */
export const listInWords = (items: string[]) =>
  items.length > 1 ? `${items.slice(0, -1).join(", ")} and ${items.at(-1)}` : items.join("");

export function readingUnit(reading: ReadingKey, units: Units): string {
  if (reading === "tempC") return units === "us" ? "°F" : "°C";
  return reading === "ph" ? "" : "ppm";
}

/** A reading's bare number, with the temperature in the owner's units. */
export function formatReading(reading: ReadingKey, value: number, units: Units = "metric"): string {
  const { decimals } = READINGS[reading];
  return formatNumber(reading === "tempC" && units === "us" ? toFahrenheit(value) : value, decimals, decimals);
}

export const formatReadingWithUnit = (reading: ReadingKey, value: number, units: Units = "metric") =>
  `${formatReading(reading, value, units)} ${readingUnit(reading, units)}`.trim();

/** "Alkalinity (TA)", "pH". */
export function readingLabel(reading: ReadingKey): string {
  const { name, abbreviation } = READINGS[reading];
  return abbreviation ? `${name} (${abbreviation})` : name;
}

/** "pH must be 6.0–9.0". */
export function limitMessage(reading: ReadingKey, units: Units = "metric"): string {
  const { name, abbreviation, min, max } = READINGS[reading];
  const show = (limit: number) =>
    reading === "ph" || reading === "tempC" ? formatReading(reading, limit, units) : formatNumber(limit);
  const unit = reading === "tempC" ? ` ${readingUnit(reading, units)}` : "";
  return `${abbreviation ?? name} must be ${show(min)}–${show(max)}${unit}`;
}

/** A body of water: "15,000 gal", "56,780 L". */
export const formatVolume = (litres: number, units: Units) =>
  units === "us" ? `${formatNumber(litres / LITRES_PER.gal)} gal` : `${formatNumber(litres)} L`;

/** "30 min", "4 hours", "3 days", counting whole units only. */
export function formatSpan(ms: number): string {
  if (ms < HOUR_MS) return `${Math.max(0, Math.floor(ms / MINUTE_MS))} min`;
  return ms < DAY_MS ? plural(Math.floor(ms / HOUR_MS), "hour") : plural(Math.floor(ms / DAY_MS), "day");
}

/** A wait, to the minute: "30 min", "3 hours 30 min". */
export function formatWait(minutes: number): string {
  const hours = Math.floor(minutes / 60);
  const rest = minutes % 60;
  if (hours === 0) return `${rest} min`;
  return rest === 0 ? plural(hours, "hour") : `${plural(hours, "hour")} ${rest} min`;
}

/** "just now", "3 days ago". */
export const formatAge = (ms: number) => (ms < MINUTE_MS ? "just now" : `${formatSpan(ms)} ago`);

/** A reading's name inside a sentence: "chlorine", "pH". */
export const readingInWords = (reading: ReadingKey) =>
  reading === "ph" ? "pH" : READINGS[reading].shortName.toLowerCase();

const dayFormat = new Intl.DateTimeFormat("en-US", { month: "long", day: "numeric", timeZone: "UTC" });

/** "June 20", for estimates that a time zone cannot make wrong. */
export const formatRoughDate = (ms: number) => dayFormat.format(ms);
