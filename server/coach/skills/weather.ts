import { formatReadingWithUnit, listInWords, plural, sanitizerReading } from "@/engine";
import { WEATHER_CREDIT } from "@/records/weatherCredit";
import type { WeatherDay } from "@/server/weather/weather";
import { HEAVY_RAIN_MM, HOT_DAY_C, dayInWords, formatRain } from "@/server/weather/wording";
import { sentences, type Inquiry, type Passage } from "../inquiry";
import { sum } from "../sums";
import { matches } from "../language/patterns";
import { mentions } from "../question";
import { ASKS_FOR_PAST_WEATHER } from "../vocabulary/history";
import { describeReading, knownOf, nextQuestions } from "./readings";

/** Less than this barely wets the deck. */
const NOTABLE_RAIN_MM = 2;

const NO_WEATHER =
  "I have no weather for this pool right now. It needs a location or postcode, and a forecast that I can reach.";
const RAIN_ADVICE =
  "Heavy rain dilutes the water only a little, but washes in debris that uses up chlorine. Top the sanitizer up and correct pH before it, and keep the pump running unless there is lightning or flooding. Take a solar cover off if it will be windy, and add no water. Wait for dry ground before any big drain, as groundwater can lift the shell. Afterward, skim, drain any water above the skimmer and retest.";
const HEAT_ADVICE = "Heat and sun use chlorine faster, so test daily and keep it toward the top of its range.";

const isWet = ({ rainMm }: WeatherDay) => (rainMm ?? 0) >= HEAVY_RAIN_MM;
const isHot = ({ maxTempC }: WeatherDay) => (maxTempC ?? -Infinity) >= HOT_DAY_C;

function describeComing(days: WeatherDay[], { situation: { units } }: Inquiry): string {
  const today = days[0]?.date ?? "";
  const showers = days
    .filter(({ rainMm }) => (rainMm ?? 0) >= NOTABLE_RAIN_MM)
    .map(({ date, rainMm }) => `${formatRain(rainMm ?? 0, units)} ${dayInWords(date, today)}`);
  const highs = days.flatMap(({ maxTempC }) => maxTempC ?? []);
  const dry = days.some(({ rainMm }) => rainMm !== null) ? "No rain is forecast this week." : "I have no rain figures.";
  return sentences(
    showers.length > 0 ? `${days.some(isWet) ? "Heavy rain" : "Rain"} is forecast: ${listInWords(showers)}.` : dry,
    highs.length > 0 && `Highs reach ${formatReadingWithUnit("tempC", Math.max(...highs), units)}.`,
  );
}

export async function describeForecast(inquiry: Inquiry): Promise<string | null> {
  const forecast = await inquiry.forecast();
  return forecast && `${describeComing(forecast.coming, inquiry)} ${WEATHER_CREDIT}.`;
}

/** "In the last 7 days you had 1.2 in of rain and 3 hot days." */
export async function describePast(inquiry: Inquiry): Promise<string | null> {
  const past = (await inquiry.forecast())?.past ?? [];
  if (past.length === 0) return null;
  const rainMm = sum(past.map((day) => day.rainMm ?? 0));
  const rain = rainMm < NOTABLE_RAIN_MM ? "no rain" : `${formatRain(rainMm, inquiry.situation.units)} of rain`;
  const heat = past.some(isHot) ? plural(past.filter(isHot).length, "hot day") : "no unusual heat";
  return `In the last ${plural(past.length, "day")} you had ${rain} and ${heat}.`;
}

export async function answerWeather(inquiry: Inquiry): Promise<Passage> {
  const past = matches(inquiry.question.words, ASKS_FOR_PAST_WEATHER) && (await describePast(inquiry));
  const days = (await inquiry.forecast())?.coming;
  if (!days) return { text: `${NO_WEATHER}\n\n${sentences(RAIN_ADVICE, HEAT_ADVICE)}` };

  const advice = sentences(
    days.some(isWet) && RAIN_ADVICE,
    (days.some(isHot) || mentions(inquiry.question, "sun", "heatwave")) && HEAT_ADVICE,
  );
  const sanitizer = knownOf([sanitizerReading(inquiry.situation.pool)], inquiry);
  const text = sentences(
    past,
    describeComing(days, inquiry),
    advice || "That is nothing that your usual testing won’t handle.",
    ...sanitizer.map((reading) => describeReading(reading, inquiry)),
  );
  return { text: `${text}\n\n${WEATHER_CREDIT}.`, suggestions: nextQuestions(sanitizer, inquiry) };
}
