import type { ReadingKey } from "@/engine";
import { FIGURE_CUES, USUAL_LEVELS } from "../vocabulary/figures";
import { askedFor, isChemical, isReading, readingsIn } from "./chemicals";
import { leadsWith, startsWith, textsOf, type Spot } from "./numbers";
import { matches } from "./patterns";
import { topicsOf, type Term } from "./terms";
import { entriesOf } from "./words";

/** How many terms back a chemical's name still casts doubt on a number. */
const REACH = 4;
/** No reading but the sanitizer is spoken of in so few ppm. */
const FEW_PPM = 9;
const LOOKS_LIKE_PH = /^(6[.,][89]|7[.,]\d|8[.,][0-4])$/;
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
export function isSmallTalk(spot: Spot): boolean {
  const [next] = spot.after;
  if (startsWith(spot.after, `${FIGURE_CUES.levelUnit}, ${FIGURE_CUES.movesOn}`)) return false;
  if (leadsWith(spot, FIGURE_CUES.surelyLevel) || LOOKS_LIKE_PH.test(spot.typed)) return false;
  if (matches(textsOf(spot.earlier), FIGURE_CUES.purpose) && leadsWith(spot, "to|at|on|get $")) return false;
  const subject = subjectBefore(spot);
  if (leadsWith(spot, FIGURE_CUES.warmth) || (subject && !spot.before.slice(-REACH).some(isChemical))) return true;
  const countsSomething = next !== undefined && next.topical && !isChemical(next) && !links.has(next.name);
  return countsSomething && !leadsWith(spot, "from|to|by|its $");
}

/** What a number with no name beside it is about: the 7.4 of "how much acid to reach 7.4?". */
export function readingImplied(spot: Spot, named: ReadingKey[], last: ReadingKey | undefined): ReadingKey | undefined {
  const level = Number(spot.typed.replace(/[, ](?=\d{3})/, "").replace(",", "."));
  const isPpm = startsWith(spot.after, "ppm");
  const isPh = !isPpm && LOOKS_LIKE_PH.test(spot.typed);
  if (named.length === 0) return isPh ? "ph" : isPpm && level <= FEW_PPM ? "fc" : last;

  // A rescue or a jug hints at chlorine, but not enough to claim a 7.2.
  if (isPh && ![...spot.earlier, ...spot.after].some(isChemical)) return undefined;

  const fitting = named.filter((reading) => {
    const [least = 0, most = 0] = USUAL_LEVELS[reading] ?? [];
    return (level >= least && level <= most && !(isPpm && reading === "ph")) || leadsWith(spot, FIGURE_CUES.shift);
  });
  if (fitting.length === 1) return fitting[0];
  const [nearest] = readingsIn(spot.before.slice(-2 * REACH).reverse());
  const [only, another] = spot.earlier.some(isChemical) ? readingsIn(spot.earlier) : named;
  const carriedOn = leadsWith(spot, FIGURE_CUES.runsOn) ? last : undefined;
  const likeliest = nearest ?? carriedOn ?? (another ? readingsIn(askedFor(spot.earlier))[0] : only);
  return likeliest && level <= (USUAL_LEVELS[likeliest]?.[1] ?? Infinity) ? likeliest : undefined;
}
