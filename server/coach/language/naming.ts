import type { ReadingKey } from "@/engine";
import { FIGURE_CUES, USUAL_LEVELS } from "../vocabulary/figures";
import { askedFor, isChemical, isReading, readingsIn } from "./chemicals";
import { leadsWith, startsWith, textsOf, unitAt, type Spot } from "./numbers";
import { matches } from "./patterns";
import { topicsOf, type Term } from "./terms";
import { entriesOf } from "./words";

/** How many terms back a chemical's name still casts doubt on a number. */
const REACH = 4;
/** No reading but the sanitizer is spoken of in fewer ppm. */
const FEW_PPM = 20;
const LOOKS_LIKE_PH = /^(6[.,][89]|7[.,]\d|8[.,][0-4])$/;
const PLURAL = /^[a-z]{3,}s$/;
const links = new Set(entriesOf(FIGURE_CUES.links).flatMap(topicsOf));

const subjectBefore = ({ before }: Spot) => before.findLast(({ name, topical }) => topical && !links.has(name));

/** The name on either side of a number. In "7.8 pH, 2 FC", the pH is `taken` by the time that the 2 is read. */
export function nameBeside(spot: Spot, taken: Term | undefined): Term | undefined {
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

/** The 4 of "party at 4" and the 12 of "12 guests" are part of the story. Any other number may matter. */
function isSmallTalk(spot: Spot): boolean {
  const [next] = spot.after;
  if (startsWith(spot.after, `${FIGURE_CUES.levelUnit}, ${FIGURE_CUES.movesOn}, more ppm|points`)) return false;
  const countsSomething = next !== undefined && next.topical && !isChemical(next) && !links.has(next.name);
  if (countsSomething && PLURAL.test(next.text) && !spot.earlier.some(isChemical) && !unitAt(spot.after)) return true;
  if (leadsWith(spot, FIGURE_CUES.surelyLevel) || LOOKS_LIKE_PH.test(spot.typed)) return false;
  if (matches(textsOf(spot.earlier), FIGURE_CUES.purpose) && leadsWith(spot, "to|at|on|get $")) return false;
  const subject = subjectBefore(spot);
  if (leadsWith(spot, FIGURE_CUES.warmth) || (subject && !spot.before.slice(-REACH).some(isChemical))) return true;
  return countsSomething && !leadsWith(spot, "from|to|by|its $");
}

/** Whether a number may be a level in the water, and is no time, count or other part of the story. */
export function isLevel(spot: Spot): boolean {
  if (startsWith(spot.after, FIGURE_CUES.otherUnit) || leadsWith(spot, FIGURE_CUES.otherLevel)) return false;
  const name = nameBeside(spot, undefined);
  if (startsWith(spot.after, FIGURE_CUES.degrees)) return name?.name === "tempC";
  return name !== undefined || !isSmallTalk(spot);
}

const sizeOf = ({ typed }: Spot) => Number(typed.replace(/[, ](?=\d{3})/, "").replace(",", "."));

function couldBe(spot: Spot, reading: ReadingKey): boolean {
  const [least = 0, most = 0] = USUAL_LEVELS[reading] ?? [];
  return sizeOf(spot) >= least && sizeOf(spot) <= most && !(reading === "ph" && startsWith(spot.after, "ppm"));
}

const looksLikePh = (spot: Spot) => couldBe(spot, "ph") && LOOKS_LIKE_PH.test(spot.typed);

/** What the levels are of when a question names nothing: the sanitizer, unless another reading fits as well. */
export function readingAssumed(levels: Spot[]): ReadingKey | undefined {
  if (levels.every((spot) => couldBe(spot, "ph"))) {
    if (levels.some(looksLikePh)) return "ph";
    if (levels.length !== 1) return undefined;
  }
  if (levels.every((spot) => couldBe(spot, "salt") && !couldBe(spot, "ch"))) return "salt";
  const isLowered = levels.some((spot) => leadsWith(spot, FIGURE_CUES.lowered));
  return !isLowered && levels.every((spot) => sizeOf(spot) < FEW_PPM) ? "fc" : undefined;
}

/** Which of the `named` readings a number with no name beside it is: the 7.4 of "how much acid to reach 7.4?". */
export function readingImplied(spot: Spot, named: ReadingKey[], last: ReadingKey | undefined): ReadingKey | undefined {
  // A rescue or a jug hints at chlorine, but not enough to claim a 7.2.
  if (looksLikePh(spot) && ![...spot.earlier, ...spot.after].some(isChemical)) return undefined;

  const fitting = named.filter((reading) => couldBe(spot, reading) || leadsWith(spot, FIGURE_CUES.shift));
  if (fitting.length === 1) return fitting[0];
  const [nearest] = readingsIn(spot.before.slice(-2 * REACH).reverse());
  const [only, another] = spot.earlier.some(isChemical) ? readingsIn(spot.earlier) : named;
  const carriedOn = leadsWith(spot, FIGURE_CUES.runsOn) ? last : undefined;
  const likeliest = nearest ?? carriedOn ?? (another ? readingsIn(askedFor(spot.earlier))[0] : only);
  return likeliest && sizeOf(spot) <= (USUAL_LEVELS[likeliest]?.[1] ?? Infinity) ? likeliest : undefined;
}
