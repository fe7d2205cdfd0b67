import {
  READINGS,
  limitMessage,
  readingInWords,
  toCelsius,
  type ReadingKey,
  type Readings,
  type Units,
} from "@/engine";
import { FIGURE_CUES } from "../vocabulary/figures";
import { askedFor, readingOf, readingsIn } from "./chemicals";
import { nameBeside, readingAssumed, readingImplied } from "./naming";
import { ANY_SIZE, leadsWith, parseNumber, startsWith, textsOf, type Spot } from "./numbers";
import { matches } from "./patterns";
import type { Term } from "./terms";

/** The numbers that are levels in the water. */
export interface Levels {
  readings: Readings;
  /** "Get FC to 10". */
  targets: Readings;
  /** "Raise TA by 20"; negative to lower. "How much for 5 ppm?" may mean either, so it is a target and a shift. */
  shifts: Readings;
  /** The reading that the levels were taken to be of, when the question names none. */
  assumed?: ReadingKey;
  doubt?: string;
  unused: Spot[];
}

/** A `former` reading yields to any other, and a `newer` one replaces it. An `aside` is no part of the sum. */
type Role = "reading" | "former" | "newer" | "target" | "shift" | "targetOrShift" | "aside";

const GOOD_PH = /^7[.,][2-6]$/;
const CHANGES_DAILY: ReadingKey[] = ["fc", "cc", "br", "ph"];

/** The role of a number that says where the owner wants a reading to go. */
function aimAt(spot: Spot, reading: ReadingKey): Role | undefined {
  const lead = (phrases: string) => leadsWith(spot, phrases);
  const soFar = (phrases: string) => matches(textsOf(spot.earlier), phrases);
  if (startsWith(spot.after, FIGURE_CUES.shiftAfter)) return "shift";
  if (lead(FIGURE_CUES.target) || lead(FIGURE_CUES.ideal) || startsWith(spot.after, FIGURE_CUES.targetAfter))
    return "target";
  if (lead(FIGURE_CUES.shift)) return "shift";
  if (lead(FIGURE_CUES.needed)) return reading !== "ph" && startsWith(spot.after, "ppm") ? "targetOrShift" : "target";
  if (startsWith(spot.after, "to #")) return "former";
  // Nobody asks for acid for a pH that is already good, so that one is the aim.
  if (soFar(FIGURE_CUES.doseFor))
    return reading !== "ph" ? "targetOrShift" : GOOD_PH.test(spot.typed) ? "target" : undefined;
  return soFar(FIGURE_CUES.purpose) && lead("at|on $") && !lead(FIGURE_CUES.given) ? "target" : undefined;
}

function roleAt(spot: Spot, reading: ReadingKey, question: string[]): Role {
  const lead = (phrases: string) => leadsWith(spot, phrases);
  const soFar = (phrases: string) => matches(textsOf(spot.earlier), phrases);
  if (lead(FIGURE_CUES.past)) {
    const isDated = lead(FIGURE_CUES.pastTime) || matches(textsOf(spot.after.slice(0, 4)), FIGURE_CUES.pastTime);
    return isDated && CHANGES_DAILY.includes(reading) ? "aside" : "former";
  }
  if (lead(FIGURE_CUES.start) || startsWith(spot.after, FIGURE_CUES.movesOn)) return "former";
  if (soFar(FIGURE_CUES.moved) && !soFar(FIGURE_CUES.toBeMoved)) return lead("to $") ? "newer" : "aside";
  if (lead("down to $") && !soFar(FIGURE_CUES.lowering)) return "newer";
  const aim = matches(question, FIGURE_CUES.wish) && aimAt(spot, reading);
  if (aim) return aim;
  if (lead(FIGURE_CUES.ideal)) return "aside";
  return lead(FIGURE_CUES.present) ? "newer" : "reading";
}

function levelAt({ typed, after }: Spot, reading: ReadingKey, units: Units): number {
  const { min, max, decimals } = READINGS[reading];
  const rangeMessage = limitMessage(reading, units);
  if (reading !== "tempC") return parseNumber(typed, { min, max, rangeMessage, coarse: decimals === 0 });
  const degrees = parseNumber(typed, { min, max: 122, rangeMessage });
  const saysCelsius = units === "metric" || degrees < 32 || startsWith(after, "c|celsius, degrees c|celsius");
  return degrees <= max && saysCelsius ? degrees : toCelsius(degrees);
}

/** A shift goes the way of the nearest word that has one. */
function shiftAt({ typed, earlier, after }: Spot): number {
  const near = textsOf([...earlier, ...(startsWith(after, FIGURE_CUES.shiftAfter) ? after.slice(0, 2) : [])]);
  const way = near.findLast((text) => matches([text], FIGURE_CUES.up) || matches([text], FIGURE_CUES.down)) ?? "";
  return parseNumber(typed, { ...ANY_SIZE, coarse: true }) * (matches([way], FIGURE_CUES.down) ? -1 : 1);
}

export function levelsOf(spots: Spot[], terms: Term[], named: ReadingKey[], units: Units): Levels {
  const assumed = named.length === 0 ? readingAssumed(spots) : undefined;
  const levels: Levels = { readings: {}, targets: {}, shifts: {}, assumed, unused: [] };
  const former: Readings = {};
  const [asked] = readingsIn(askedFor(terms));
  let name: Term | undefined;
  let last: ReadingKey | undefined;

  for (const spot of spots) {
    name = nameBeside(spot, name);
    const reading: ReadingKey | undefined = name
      ? readingOf(name.name)[0]
      : (assumed ?? readingImplied(spot, named, last));

    let role = reading && roleAt(spot, reading, textsOf(terms));
    const isStated = leadsWith(spot, FIGURE_CUES.sameReading) || startsWith(spot.after, FIGURE_CUES.readingAfter);
    const isUnexplained = !name && reading !== "ph" && role === "reading" && !isStated;
    if (!reading || isUnexplained || (spot.typed.includes("/") && spot.typed !== "1/2")) {
      levels.doubt ??= `What does the ${spot.typed} stand for?`;
      continue;
    }
    last = reading;

    // "How much chlorine for 60 CYA?" asks for no stabilizer.
    if (role === "targetOrShift" && asked && asked !== reading) role = "reading";
    // Beside "calcium is 180", "for 300" is where it should end up.
    if (role === "targetOrShift" && reading in levels.readings && !CHANGES_DAILY.includes(reading))
      role = levelAt(spot, reading, units) > (levels.readings[reading] ?? 0) ? "target" : role;
    if (role === "aside" || (reading === "tempC" && role !== "reading" && role !== "newer")) {
      levels.unused.push(spot);
      continue;
    }
    if (role === "shift" || role === "targetOrShift") levels.shifts[reading] = shiftAt(spot);
    if (role === "shift") continue;

    const level = levelAt(spot, reading, units);
    const kept = role === "former" ? former : role === "reading" || role === "newer" ? levels.readings : levels.targets;
    if (role !== "former" && role !== "newer" && (kept[reading] ?? level) !== level)
      levels.doubt ??= `You gave ${readingInWords(reading)} as both ${kept[reading]} and ${level}. Which should I use?`;
    kept[reading] = level;
  }
  // A lone "it reads 8" could as well be pH, and the two call for opposite things.
  if (assumed === "fc" && spots.length === 1 && matches([String(levels.readings.fc)], "7, 8"))
    levels.doubt ??= `Is the ${levels.readings.fc} your chlorine or your pH?`;
  return { ...levels, readings: { ...former, ...levels.readings } };
}
