import { TZDate } from "@date-fns/tz";
import {
  DAY_MS,
  formatNumber,
  formatReadingWithUnit,
  readingInWords,
  sanitizerReading,
  type Assessment,
  type Sanitizer,
} from "@/engine";
import { localDate } from "@/records/localTime";
import type { Pool, Warning } from "@/records/schemas";
import type { User } from "@/records/tiers";
import { PAST_DAYS, type Forecast, type WeatherDay } from "@/server/weather/weather";
import { HEAVY_RAIN_MM, HOT_DAY_C, formatRain, weekdayOf } from "@/server/weather/wording";

/** Further ahead than this, forecasts change too often to act on. */
const WEATHER_NOTICE_DAYS = 3;
const CHLORINE_NOTICE_MS = 1.5 * DAY_MS;
const OLDEST_TEST_MS = 7 * DAY_MS;
const HEAT_WAVE_DAYS = 2;

const HEAT_ADVICE: Record<Sanitizer, string> = {
  liquid: "Test daily and top up in the evening.",
  tablet: "Test daily and keep the feeder full.",
  salt: "Test daily and turn the salt cell up.",
  bromine: "Test daily and keep the floater full.",
};

/** Its message names weekdays, never "tomorrow", since it may be read days later. */
export type Threat = Pick<Warning, "kind" | "forAt" | "message">;
type Reader = Pick<User, "units" | "timeZone">;

/** The next unbroken run of such days: those still to come, and how many have already passed. */
function nextSpell({ past, coming }: Forecast, isSuch: (day: WeatherDay) => boolean, leastDays: number) {
  const leading = (days: WeatherDay[]) => days.slice(0, [...days.map(isSuch), false].indexOf(false));
  for (const [daysAhead, first] of coming.slice(0, WEATHER_NOTICE_DAYS + 1).entries()) {
    const days = leading(coming.slice(daysAhead));
    const daysPassed = daysAhead === 0 ? leading(past.toReversed()).length : 0;
    if (days.length > 0 && days.length + daysPassed >= leastDays) return { first, days, daysPassed };
  }
  return null;
}

function noonOn(date: string, timeZone: string): string {
  const day = new Date(date);
  const noon = new TZDate(day.getUTCFullYear(), day.getUTCMonth(), day.getUTCDate(), 12, timeZone);
  return new Date(noon.getTime()).toISOString();
}

/** "on Thursday and Friday", "from Thursday to Saturday". */
function spellInWords(days: WeatherDay[]): string {
  const names = days.map(({ date }) => weekdayOf(date));
  return names.length <= 2 ? `on ${names.join(" and ")}` : `from ${names[0]} to ${names.at(-1)}`;
}

export function rainThreat(pool: Pool, forecast: Forecast, { units, timeZone }: Reader): Threat | null {
  const spell = nextSpell(forecast, ({ rainMm }) => (rainMm ?? 0) >= HEAVY_RAIN_MM, 1);
  if (!spell || (pool.kind === "hottub" && pool.equipment?.cover)) return null;
  const totalMm = spell.days.reduce((sum, { rainMm }) => sum + (rainMm ?? 0), 0);
  const sanitizer = readingInWords(sanitizerReading(pool));
  return {
    kind: "rain",
    forAt: noonOn(spell.first.date, timeZone),
    message: `About ${formatRain(totalMm, units)} of rain ${spellInWords(spell.days)}. Top up ${sanitizer} first, and test after it stops.`,
  };
}

export function heatThreat(pool: Pool, forecast: Forecast, { units, timeZone }: Reader): Threat | null {
  const spell = nextSpell(forecast, ({ maxTempC }) => (maxTempC ?? 0) >= HOT_DAY_C, HEAT_WAVE_DAYS);
  // A tub is hotter than the air already, and heat that has lasted all week is the local summer.
  if (!spell || pool.kind === "hottub" || spell.daysPassed >= PAST_DAYS) return null;
  const peak = formatReadingWithUnit("tempC", Math.max(...spell.days.map(({ maxTempC }) => maxTempC ?? 0)), units);
  return {
    kind: "heat",
    forAt: noonOn(spell.first.date, timeZone),
    message: `Heat up to ${peak} ${spellInWords(spell.days)}. ${HEAT_ADVICE[pool.sanitizer]}`,
  };
}

/** Chlorine that tested low, or long ago, needs no forecast: the pool's status already says what to do. */
export function chlorineThreat(
  { outlook, readings: { fc } }: Assessment,
  now: Date,
  { timeZone }: Reader,
): Threat | null {
  if (!fc || !outlook?.underMinimumAt || fc.measured < outlook.minimum) return null;
  const lowAt = new Date(outlook.underMinimumAt);
  const isSoon = lowAt.getTime() - now.getTime() <= CHLORINE_NOTICE_MS;
  if (!isSoon || now.getTime() - Date.parse(fc.takenAt) > OLDEST_TEST_MS) return null;
  const day = weekdayOf(localDate(lowAt, timeZone));
  return {
    kind: "fc_drop",
    forAt: outlook.underMinimumAt,
    message: `Chlorine is likely to be under ${formatNumber(outlook.minimum, 1)} ppm on ${day}. Test it and top up.`,
  };
}
