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
import { askedFor, isChemical, isReading, readingOf, readingsIn } from "./chemicals";
import { ANY_SIZE, leadsWith, parseNumber, startsWith, textsOf, type Spot } from "./numbers";
import { matches } from "./patterns";
import { topicsOf, type Term } from "./terms";
import { entriesOf } from "./words";

/** The numbers that are levels in the water. */
export interface Levels {
  readings: Readings;
  /** "Get FC to 10". */
  targets: Readings;
  /** "Raise TA by 20"; negative to lower. "How much for 5 ppm?" may mean either, so it is a target and a shift. */
  shifts: Readings;
  doubt?: string;
}

/** A `former` reading yields to any other, and a `newer` one replaces it. An `aside` is no part of the sum. */
type Role = "reading" | "former" | "newer" | "target" | "shift" | "targetOrShift" | "aside";

/** How many terms back a reading's name still casts doubt on a number. */
const REACH = 4;
const HIGHEST_PH = 14;
const CHANGES_DAILY: ReadingKey[] = ["fc", "cc", "br", "ph"];
const links = new Set(entriesOf(FIGURE_CUES.links).flatMap(topicsOf));

const subjectBefore = ({ before }: Spot) => before.findLast(({ name, topical }) => topical && !links.has(name));

/** The name on either side of a number. In "7.8 pH, 2 FC", the pH is `taken` by the time that the 2 is read. */
function nameBeside(spot: Spot, taken: Term | undefined): Term | undefined {
  const at = spot.after.findIndex(({ text }) => !matches([text], "ppm, of, more, on, the"));
  const beyond = spot.after.slice(at + 1);
  const isNextClause =
    startsWith(beyond, FIGURE_CUES.ownNumber) ||
    (startsWith(beyond, "#") && leadsWith(spot, FIGURE_CUES.target) && at === 0);
  const next = isNextClause ? undefined : spot.after[at];
  const [before, after] = [subjectBefore(spot), next].map((term) =>
    term && term !== taken && isReading(term.name) ? term : undefined,
  );
  return after && leadsWith(spot, FIGURE_CUES.nameFollows) ? after : (before ?? after);
}

/** What a number with no name beside it is about: the 7.4 of "how much acid to reach 7.4?". */
function readingImplied(spot: Spot, terms: Term[], last: ReadingKey | undefined): ReadingKey | undefined {
  const subject = subjectBefore(spot);
  const isLevel =
    startsWith(spot.after, `${FIGURE_CUES.levelUnit}, ${FIGURE_CUES.movesOn}`) ||
    leadsWith(spot, FIGURE_CUES.surelyLevel);
  if (!isLevel && ((subject && !isChemical(subject)) || !leadsWith(spot, FIGURE_CUES.sameReading))) return;

  const chemical = spot.before.findLast(isChemical);
  if (chemical?.name === "acid" && Number(spot.typed) > HIGHEST_PH && readingsIn(terms).includes("ta")) return "ta";
  if (chemical) return readingOf(chemical.name)[0];
  if (last && leadsWith(spot, FIGURE_CUES.runsOn)) return last;
  const [only, another] = readingsIn(spot.earlier.some(isChemical) ? spot.earlier : terms);
  return another ? readingsIn(askedFor(spot.earlier))[0] : only;
}

/** The 4 of "party at 4" and the 12 of "12 guests" are part of the story. Any other unread number may matter. */
function isSmallTalk(spot: Spot): boolean {
  const [next] = spot.after;
  const subject = subjectBefore(spot);
  if (startsWith(spot.after, FIGURE_CUES.levelUnit)) return false;
  if (leadsWith(spot, FIGURE_CUES.warmth) || (next?.topical && !isChemical(next) && !links.has(next.name))) return true;
  return subject !== undefined && !spot.before.slice(-REACH).some(isChemical);
}

function roleAt(spot: Spot, reading: ReadingKey, question: string[]): Role {
  const lead = (phrases: string) => leadsWith(spot, phrases);
  const soFar = (phrases: string) => matches(textsOf(spot.earlier), phrases);
  if (lead(FIGURE_CUES.past)) {
    const isDated = lead(FIGURE_CUES.pastTime) || matches(textsOf(spot.after.slice(0, REACH)), FIGURE_CUES.pastTime);
    return isDated && CHANGES_DAILY.includes(reading) ? "aside" : "former";
  }
  if (lead("from $, from about|around|like $") || startsWith(spot.after, FIGURE_CUES.movesOn)) return "former";
  if (soFar(FIGURE_CUES.moved) && !soFar(FIGURE_CUES.toBeMoved)) return lead("to $") ? "newer" : "aside";
  if (matches(question, FIGURE_CUES.wish)) {
    if (startsWith(spot.after, FIGURE_CUES.shiftAfter)) return "shift";
    if (lead(FIGURE_CUES.target) || lead(FIGURE_CUES.ideal)) return "target";
    if (lead(FIGURE_CUES.shift)) return "shift";
    if (lead(FIGURE_CUES.needed)) return reading === "ph" || soFar("# .. need|needs $") ? "target" : "targetOrShift";
    if (soFar(FIGURE_CUES.doseFor) && reading !== "ph") return "targetOrShift";
  }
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

export function levelsOf(spots: Spot[], terms: Term[], units: Units): Levels {
  const levels: Levels = { readings: {}, targets: {}, shifts: {} };
  const former: Readings = {};
  const [asked] = readingsIn(askedFor(terms));
  let name: Term | undefined;
  let last: ReadingKey | undefined;

  for (const spot of spots) {
    if (startsWith(spot.after, FIGURE_CUES.otherUnit) || leadsWith(spot, FIGURE_CUES.otherLevel)) continue;
    name = nameBeside(spot, name);
    const reading: ReadingKey | undefined = name ? readingOf(name.name)[0] : readingImplied(spot, terms, last);
    if (reading !== "tempC" && startsWith(spot.after, FIGURE_CUES.degrees)) continue;
    if (reading === undefined || (spot.typed.includes("/") && spot.typed !== "1/2")) {
      if (reading || !isSmallTalk(spot)) levels.doubt ??= `What does the ${spot.typed} stand for?`;
      continue;
    }
    last = reading;

    let role = roleAt(spot, reading, textsOf(terms));
    // "How much chlorine for 60 CYA?" asks for no stabilizer.
    if (role === "targetOrShift" && asked && asked !== reading) role = "reading";
    if (role === "aside" || (reading === "tempC" && role !== "reading" && role !== "newer")) continue;
    if (role === "shift" || role === "targetOrShift") levels.shifts[reading] = shiftAt(spot);
    if (role === "shift") continue;

    const level = levelAt(spot, reading, units);
    const kept = role === "former" ? former : role === "reading" || role === "newer" ? levels.readings : levels.targets;
    if (role !== "former" && role !== "newer" && (kept[reading] ?? level) !== level)
      levels.doubt ??= `You gave ${readingInWords(reading)} as both ${kept[reading]} and ${level}. Which should I use?`;
    kept[reading] = level;
  }
  return { ...levels, readings: { ...former, ...levels.readings } };
}
