import {
  READINGS,
  doseToLevel,
  formatExact,
  formatReadingWithUnit,
  formatSpan,
  sanitizerReading,
  type ChlorineOutlook,
} from "@/engine";
import { WEATHER_CREDIT } from "@/records/weatherCredit";
import { sentences, type Inquiry, type Passage } from "../inquiry";
import { ADDED_FOR } from "../language/chemicals";
import { fits, positionOf } from "../language/patterns";
import { A_DAILY_LOSS, DAILY_UPKEEP } from "../vocabulary/doses";
import { totalOf } from "./steps";
import { describeTrend } from "./trend";
import { describePast } from "./weather";
import { dayOf, productOf } from "./wording";

/** The most that sun and swimmers usually take in a day. */
const NORMAL_DAILY_LOSS = 4;

const ppm = (value: number) => formatReadingWithUnit("fc", value);

function describeCause(outlook: ChlorineOutlook | null): string {
  if (!outlook?.learned) return "Sunlight, heat and swimmers use sanitizer up every day.";
  const pace = `about ${ppm(outlook.lossPerDay)} a day`;
  if (outlook.lossPerDay <= NORMAL_DAILY_LOSS)
    return `Sunlight, heat and swimmers use chlorine up: yours drops ${pace}, which is normal.`;
  return `You lose ${pace}, more than sunlight and swimmers explain, so run an overnight loss test for algae.`;
}

function describeOutlook({ minimum, underMinimumAt, estimateNow, lossPerDay }: ChlorineOutlook, now: string): string {
  if (underMinimumAt === null) return "It is holding steady now.";
  const leftMs = Date.parse(underMinimumAt) - Date.parse(now);
  if (leftMs > 0) return `It will reach your minimum of ${ppm(minimum)} in about ${formatSpan(leftMs)}.`;
  const isNearlyGone = estimateNow > 0 && estimateNow <= 1.5 * lossPerDay;
  return `It is already under your minimum of ${ppm(minimum)}${isNearlyGone ? " and will be near zero by tomorrow" : ""}, so top it up now.`;
}

/** The product that makes up for a daily loss that the question states. */
function describeUpkeep({ question: { words }, situation }: Inquiry): string | undefined {
  const loss = fits(words, DAILY_UPKEEP) && Number(words[positionOf(words, A_DAILY_LOSS)]?.replace(",", "."));
  if (!loss || loss > READINGS.fc.max) return undefined;
  const total = totalOf(doseToLevel(situation, { reading: "fc", from: 0, to: loss }));
  if (!total) return undefined;
  const { product, strengthPct, exact } = total;
  const [daily, weekly] = [1, 7].map((days) => formatExact(product, days * exact, situation.units));
  return `Replacing ${ppm(loss)} a day takes ${daily} of ${productOf(product, strengthPct)} each day, or ${weekly} over a week. Add it day by day, going by your tests.`;
}

/** "Why did my chlorine drop?", "When will it run out?" */
export async function answerChlorineLoss(inquiry: Inquiry): Promise<Passage> {
  const upkeep = describeUpkeep(inquiry);
  if (upkeep) return { text: upkeep };

  const { situation, water } = inquiry;
  const { outlook, readings } = water;
  const sanitizer = sanitizerReading(situation.pool);
  const doses = situation.additions.filter(({ type }) => ADDED_FOR[type] === "fc" || ADDED_FOR[type] === sanitizer);
  const lastDoseAt = doses
    .map(({ at }) => at)
    .sort()
    .at(-1);
  const supply = lastDoseAt
    ? `You last added some ${dayOf(lastDoseAt, inquiry)}.`
    : "You have logged none added lately.";

  const causes = sentences(
    describeCause(outlook),
    await describeTrend(sanitizer, inquiry),
    situation.pool.sanitizer === "salt" ? "When it falls, the cell is making less than that." : supply,
    readings.cya?.level === "low" && "Your stabilizer is low, which lets the sun burn it off faster.",
    readings.cc?.level === "high" && "Your combined chlorine is high, so it is also busy with waste in the water.",
    outlook && describeOutlook(outlook, situation.now),
  );
  const weather = await describePast(inquiry);
  return {
    text: weather ? `${causes}\n\n${weather} ${WEATHER_CREDIT}.` : causes,
    suggestions: ["How much should I add?"],
  };
}
