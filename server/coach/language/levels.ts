import {
  READINGS,
  limitMessage,
  readingInWords,
  toCelsius,
  type ReadingKey,
  type Readings,
  type Units,
} from "@/engine";
import { sum } from "../sums";
import { FIGURE_CUES } from "../vocabulary/figures";
import { TAP_WATER, TOTAL_CHLORINE } from "../vocabulary/impliedFigures";
import { ANY_SIZE, leadsWith, parseNumber, startsWith, type Spot } from "./numbers";
import { matches } from "./patterns";
import type { Guess, Role } from "./senses";

/** The numbers that are levels in the water. */
export interface Levels {
  readings: Readings;
  /** "Get FC to 10". */
  targets: Readings;
  /** "Raise TA by 20"; negative to lower. "How much for 5 ppm?" may mean either, so it is a target and a shift. */
  shifts: Readings;
  /** The readings that levels were taken to be of, though the question doesn't name them. */
  assumed: ReadingKey[];
  /** The level in the water that a drain is refilled with. */
  tapWater?: number;
  doubt?: string;
  unused: Spot[];
}

const NO_PART_OF_THE_SUM: Role[] = ["was", "aside", "other"];
const TO_OR_BY: Role[] = ["to", "up", "either"];
/** A number is asked about unless its meaning has at least this chance. */
const SURE = 0.7;
/** Under this share, both a target and a rise are worked out. */
const CLEARLY_TO_OR_BY = 0.6;
const MAY_BE_A_VOLUME = /^\d{2,3}\D?\d00$/;

const chanceOf = (roles: Role[], { roleChances }: Guess) => sum(roles.map((role) => roleChances.get(role) ?? 0));

/** Undefined when the number could as well mean something else. */
function roleOf(number: Guess): Role | undefined {
  const { spot, role, readingChance } = number;
  const isOftenNoNumber = matches([spot.term.name], FIGURE_CUES.oftenNoNumber);
  // A number of ppm is surely a level, so it is left out only as an earlier one or an aside.
  const idle = NO_PART_OF_THE_SUM.filter((each) => each !== "other" || !startsWith(spot.after, "ppm"));
  if (role === "other" && MAY_BE_A_VOLUME.test(spot.typed)) return undefined;
  if (chanceOf(idle, number) >= (isOftenNoNumber ? 1 - SURE : SURE)) return "other";
  if (readingChance < SURE || (spot.typed.includes("/") && spot.typed !== "1/2")) return undefined;
  const akin = chanceOf(TO_OR_BY.includes(role) ? TO_OR_BY : [role], number);
  if (akin < SURE) return undefined;
  return chanceOf([role], number) >= CLEARLY_TO_OR_BY * akin ? role : "either";
}

function doubtAbout(number: Guess): string {
  const { spot, reading, readingChance } = number;
  if (!reading || readingChance < SURE || chanceOf(["now", "to"], number) < SURE || spot.typed.includes("/"))
    return `What does the ${spot.typed} stand for?`;
  return `Is ${spot.typed} your ${readingInWords(reading)} now, or the level that you want?`;
}

function levelAt({ typed, after }: Spot, reading: ReadingKey, units: Units): number {
  const { min, max, decimals } = READINGS[reading];
  const rangeMessage = limitMessage(reading, units);
  if (reading !== "tempC") return parseNumber(typed, { min, max, rangeMessage, coarse: decimals === 0 });
  const degrees = parseNumber(typed, { min, max: 122, rangeMessage });
  const saysCelsius = units === "metric" || degrees < 32 || startsWith(after, "c|celsius, degrees c|celsius");
  return degrees <= max && saysCelsius ? degrees : toCelsius(degrees);
}

export function levelsOf(numbers: Guess[], named: ReadingKey[], units: Units): Levels {
  const levels: Levels = { readings: {}, targets: {}, shifts: {}, assumed: [], unused: [] };
  const total = numbers.find(({ spot }) => leadsWith(spot, TOTAL_CHLORINE));
  const tap = numbers.find(({ spot }) => leadsWith(spot, TAP_WATER));
  if (tap) levels.tapWater = parseNumber(tap.spot.typed, { ...ANY_SIZE, min: 0, coarse: true });
  for (const number of numbers.filter((each) => each !== total && each !== tap)) {
    const { spot, reading } = number;
    const role = roleOf(number);
    if (role === "other" || (reading === "tempC" && role !== "now")) {
      if (!matches([spot.term.name], FIGURE_CUES.oftenNoNumber)) levels.unused.push(spot);
      continue;
    }
    if (!role || !reading) {
      levels.doubt ??= doubtAbout(number);
      continue;
    }

    const keep = (kept: Readings, value: number) => {
      if ((kept[reading] ?? value) !== value)
        levels.doubt ??= `You gave ${readingInWords(reading)} as both ${kept[reading]} and ${value}. Which should I use?`;
      kept[reading] = value;
    };
    const shift = () => parseNumber(spot.typed, { ...ANY_SIZE, coarse: true });
    if (role === "now") keep(levels.readings, levelAt(spot, reading, units));
    if (role === "to" || role === "either") keep(levels.targets, levelAt(spot, reading, units));
    if (role === "up" || role === "either") keep(levels.shifts, shift());
    if (role === "down") keep(levels.shifts, -shift());
    if (![...named, ...levels.assumed].includes(reading)) levels.assumed.push(reading);
  }
  const { fc } = levels.readings;
  if (total && fc === undefined) levels.unused.push(total.spot);
  if (total && fc !== undefined) levels.readings.cc = Math.max(0, levelAt(total.spot, "fc", units) - fc);
  return levels;
}
