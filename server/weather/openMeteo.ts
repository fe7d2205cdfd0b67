import type { Logger } from "pino";
import { array, number, object, string } from "yup";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@/engine";
import { localDate } from "@/records/localTime";
import type { Cache } from "@/server/store/types";
import { isMatch, namesToSearch } from "./placeNames";
import { COMING_DAYS, PAST_DAYS, splitAtToday, type Place, type Weather, type WeatherDay } from "./weather";

const FORECAST_KEEP_MS = 3 * HOUR_MS;
const PLACE_KEEP_MS = 30 * DAY_MS;
const TIMEOUT_MS = 2000;

interface OpenMeteoSettings {
  /** Origins, such as `https://weather.example.com`. */
  forecastUrl: string;
  /** Without it, only pools with coordinates get weather. */
  geocodingUrl?: string;
  apiKey?: string;
}

interface Area {
  latitude: string;
  longitude: string;
}

const series = () => array(number().nullable()).default([]);
const forecastReply = object({
  daily: object({
    time: array(string().required()).required(),
    precipitation_sum: series(),
    temperature_2m_max: series(),
  }),
});
// The geocoder leaves out whatever is empty or zero.
const placesReply = object({
  results: array(
    object({
      latitude: number().default(0),
      longitude: number().default(0),
      postcodes: array(string().required()).default([]),
    }),
  ).default([]),
});

/** A tenth of a degree is about 11 km: neighbors share a forecast, and no address leaves the server. */
const areaAround = (lat: number, lon: number): Area => ({ latitude: lat.toFixed(1), longitude: lon.toFixed(1) });

/** How long to leave a source alone after a reply, or after none. A 400 concerns the one request. */
function restAfter(response: Response | null): number {
  if (response?.status === 400) return 0;
  const retryAfterMs = Number(response?.headers.get("retry-after")) * 1000;
  return Math.min(retryAfterMs || MINUTE_MS, DAY_MS);
}

export function createOpenMeteo(
  { forecastUrl, geocodingUrl, apiKey }: OpenMeteoSettings,
  { cache, logger }: { cache: Cache; logger: Logger },
): Weather {
  /** A source that fails gets a rest from every process, so that nobody waits on it meanwhile. */
  async function ask(origin: string, path: string, query: Record<string, string>, now: Date): Promise<unknown> {
    const restKey = `weather:resting:${path}`;
    if (await cache.get(restKey, now)) throw new Error("The weather source is resting");

    const search = new URLSearchParams({ ...query, ...(apiKey && { apikey: apiKey }) });
    let response: Response | null = null;
    try {
      response = await fetch(`${origin.replace(/\/$/, "")}${path}?${search}`, {
        signal: AbortSignal.timeout(TIMEOUT_MS),
      });
      if (!response.ok) throw new Error(await response.text());
      return await response.json();
    } catch (error) {
      // The error's own text may quote the place, so it stays out of the log.
      logger.warn({ path, status: response?.status }, "The weather source did not answer");
      await cache.set(restKey, true, new Date(now.getTime() + restAfter(response)));
      throw error;
    }
  }

  async function cached<Value>(key: string, keepMs: number, now: Date, load: () => Promise<Value>): Promise<Value> {
    const kept = await cache.get<Value>(key, now);
    if (kept !== undefined) return kept;
    const value = await load();
    await cache.set(key, value, new Date(now.getTime() + keepMs));
    return value;
  }

  async function locate({ lat, lon, postcode, country }: Place, now: Date): Promise<Area | null> {
    if (lat !== null && lon !== null) return areaAround(lat, lon);
    if (!geocodingUrl) return null;
    for (const name of namesToSearch(postcode ?? "")) {
      const area = await cached(`weather:place:${country}:${name}`, PLACE_KEEP_MS, now, async () => {
        const query = { name, count: "100", ...(country && { countryCode: country }) };
        const { results } = await placesReply.validate(await ask(geocodingUrl, "/v1/search", query, now));
        const hit = results.find(({ postcodes }) => isMatch(name, postcodes));
        return hit ? areaAround(hit.latitude, hit.longitude) : null;
      });
      if (area) return area;
    }
    return null;
  }

  const daysIn = (area: Area, now: Date): Promise<WeatherDay[]> =>
    cached(`weather:days:${area.latitude},${area.longitude}`, FORECAST_KEEP_MS, now, async () => {
      const query = {
        ...area,
        daily: "precipitation_sum,temperature_2m_max",
        past_days: String(PAST_DAYS),
        forecast_days: String(COMING_DAYS),
        timezone: "auto",
      };
      const { daily } = await forecastReply.validate(await ask(forecastUrl, "/v1/forecast", query, now));
      return daily.time.map((date, index) => ({
        date,
        rainMm: daily.precipitation_sum[index] ?? null,
        maxTempC: daily.temperature_2m_max[index] ?? null,
      }));
    });

  return {
    async forecast(place, now, timeZone) {
      try {
        const area = await locate(place, now);
        return area && splitAtToday(await daysIn(area, now), localDate(now, timeZone));
      } catch {
        return null;
      }
    },
  };
}
