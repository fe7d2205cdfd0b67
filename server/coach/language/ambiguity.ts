import { readingInWords } from "@/engine";
import { ABOUT_CHLORINE } from "../vocabulary/chemistry";
import { NOT_A_REQUEST } from "../vocabulary/impliedFigures";
import { askedFor, readingsIn } from "./chemicals";
import type { Levels } from "./levels";
import { leadsWith, textsOf } from "./numbers";
import { fits, matches } from "./patterns";
import type { Guess } from "./senses";
import type { Term } from "./terms";

// Each of these gives what to ask back, however sure the classifier is of one meaning.

/** Their levels are of a size, so a bare number doesn't tell them apart. */
const ALIKE = ["ta", "cya", "ch"] as const;
/** Less salt than this was likely read off a display that counts in thousands. */
const LEAST_SALT = 10;
/** A rise of this much is as likely to be of alkalinity or stabilizer as of chlorine. */
const MOST_UNNAMED_RISE = 15;

/** "2 or 3", "2-3", "between 1 and 3", or a pH that has lost its point: "7 4". */
export function rangeIn(numbers: Guess[]): string | undefined {
  const [first, second] =
    numbers
      .map((_, at) => numbers.slice(at, at + 2))
      .find(([one, next]) => {
        if (!one || !next || !(one.reading ?? next.reading)) return false;
        const isSplit =
          one.reading === "ph" && /^\d \d$/.test(textsOf([one.spot.term, ...one.spot.after.slice(0, 1)]).join(" "));
        return (
          (isSplit && !one.spot.term.endsClause) || leadsWith(next.spot, "^ or $") || leadsWith(one.spot, "between $")
        );
      }) ?? [];
  return (
    first && second && `You gave both ${first.spot.typed} and ${second.spot.typed}. Which one number should I use?`
  );
}

function chlorineOrPh(levels: Guess[], terms: Term[]): string | false {
  const [first] = levels;
  const isBare = readingsIn(terms).length === 0 && !matches(textsOf(terms), ABOUT_CHLORINE);
  const fitsBoth = isBare && levels.every(({ spot }) => /^[78]$/.test(spot.typed));
  return fitsBoth && first?.role === "now" && `Is the ${first.spot.typed} your chlorine or your pH?`;
}

/** "TA 60, CYA 30, how much to get to 70?", or an aim that seems to be of something that wasn't asked for. */
function aimOfWhich(aim: Guess, { readings, assumed }: Levels, terms: Term[]): string | false {
  const { typed, before, after } = aim.spot;
  const asked = readingsIn(askedFor(terms));
  if (asked.length > 0) return assumed.some((each) => each === aim.reading) && `What does the ${typed} stand for?`;
  const rivals = ALIKE.filter((reading) => reading in readings);
  const isAmongRivals = rivals.length > 1 && rivals.some((each) => each === aim.reading);
  const isUnnamed = readingsIn([...before, ...after]).length === 0;
  return isAmongRivals && isUnnamed && `Is ${typed} for ${rivals.map(readingInWords).join(" or ")}?`;
}

export function ambiguityIn(found: Levels, numbers: Guess[], terms: Term[]): string | undefined {
  const levels = numbers.filter(({ reading, spot }) => reading && !found.unused.includes(spot));
  const aims = levels.filter(({ role }) => role !== "now");
  const rise = found.shifts.fc ?? 0;
  const salt = found.readings.salt || found.targets.salt || LEAST_SALT;
  return [
    chlorineOrPh(levels, terms),
    ...aims.map((aim) => aimOfWhich(aim, found, terms)),
    found.assumed.includes("fc") && rise >= MOST_UNNAMED_RISE && `Which reading should rise by ${rise}?`,
    salt < LEAST_SALT && `Is that salt level of ${salt} in thousands?`,
    aims.length > 0 &&
      fits(textsOf(terms), NOT_A_REQUEST) &&
      "Do you want an amount to add, and what does the water read now?",
  ].find((doubt) => doubt !== false);
}
