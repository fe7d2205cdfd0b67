import type { Pool } from "@/records/schemas";

export const PAST_DAYS = 7;
export const COMING_DAYS = 7;

/** Coordinates are used where a pool has them, else its postcode or town. */
export type Place = Pick<Pool, "lat" | "lon" | "postcode" | "country">;

/** A value that the source lacks is null. */
export interface WeatherDay {
  /** "2027-06-01". */
  date: string;
  rainMm: number | null;
  maxTempC: number | null;
}

/** Both lists run from the oldest day; `coming[0]` is today. */
export interface Forecast {
  past: WeatherDay[];
  coming: WeatherDay[];
}

export interface Weather {
  /** Never rejects: null means that the place is unknown or that the source did not answer. */
  forecast(place: Place, now: Date, timeZone: string): Promise<Forecast | null>;
}

/** For a server whose operator has set no weather source. */
export const noWeather: Weather = { forecast: async () => null };

export function splitAtToday(days: WeatherDay[], today: string): Forecast | null {
  const todayIndex = days.findIndex(({ date }) => date === today);
  return todayIndex < 0 ? null : { past: days.slice(0, todayIndex), coming: days.slice(todayIndex) };
}
