import { DAY_MS } from "@/engine";
import { localDate } from "@/records/localTime";
import { COMING_DAYS, PAST_DAYS, splitAtToday, type Weather } from "@/server/weather/weather";

const MILD_DAY = { rainMm: 0, maxTempC: 26 };

/** A value for each day, from today on. */
export interface WeatherScript {
  rainMm?: (number | null | undefined)[];
  maxTempC?: (number | null | undefined)[];
}

export interface ScriptedWeather extends Weather {
  set(script: WeatherScript, now: Date): void;
}

/** The same weather everywhere: dry and mild, but for the days that `set` names. */
export function createScriptedWeather(): ScriptedWeather {
  let scripted: WeatherScript & { from: Date } = { from: new Date(0) };
  return {
    set(script, now) {
      scripted = { ...script, from: now };
    },
    async forecast(_place, now, timeZone) {
      const today = localDate(now, timeZone);
      const firstScripted = Date.parse(localDate(scripted.from, timeZone));
      const days = Array.from({ length: PAST_DAYS + COMING_DAYS }, (_, index) => {
        const day = Date.parse(today) + (index - PAST_DAYS) * DAY_MS;
        const position = (day - firstScripted) / DAY_MS;
        return {
          date: new Date(day).toISOString().slice(0, 10),
          rainMm: scripted.rainMm?.[position] ?? MILD_DAY.rainMm,
          maxTempC: scripted.maxTempC?.[position] ?? MILD_DAY.maxTempC,
        };
      });
      return splitAtToday(days, today);
    },
  };
}
