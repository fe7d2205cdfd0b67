import { VOLUME_LIMITS_L } from "@/engine";
import { FIGURE_CUES, LITRES_IN, type AmountUnit } from "../vocabulary/figures";
import { isChemical } from "./chemicals";
import { FigureError, countAt, leadsWith, parseNumber, startsWith, textsOf, unitAt, type Spot } from "./numbers";
import { matches } from "./patterns";
import type { Guess } from "./senses";

/** `of` is the name of the chemical nearest to it. */
export interface Amount {
  count: number;
  unit: AmountUnit;
  of?: string;
  /** "My jugs are 2.5 gal", "40 lb bags". */
  isContainer: boolean;
  /** "I already added a quart", with no reading after it. */
  isPoured: boolean;
}

/** The numbers that measure a product or the water. */
export interface Quantities {
  amounts: Amount[];
  strengths: { pct: number; of?: string }[];
  volumeL?: number;
  doubt?: string;
  unused: Spot[];
}

const STRENGTH = { min: 1, max: 100, rangeMessage: "Strength must be 1–100%" };
const HOLDS_WATER: AmountUnit[] = ["gal", "ukGal", "L", "cubicMetre"];
const STRONGEST_USUAL_CHLORINE_PCT = 13;
/** A number with a unit is a quantity unless it is all but surely a level. */
const CHANCE_WITH_A_UNIT = 0.05;
/** How many terms may stand between a number and the chemical after it. */
const REACH = 4;

const unitOf = ({ term, after }: Spot) => (term.endsClause ? undefined : unitAt(after));

const isOtherShare = (spot: Spot) =>
  leadsWith(spot, FIGURE_CUES.otherShare) || startsWith(spot.after.slice(1), FIGURE_CUES.shareOf);

/** "2 lb", "12.5%" or "the 12.5 stuff". The unit of "hardness to 400 pounds?" is that of the answer. */
export function isQuantity({ spot, role, roleChances }: Guess): boolean {
  if (role === "strength" || startsWith(spot.after, "%, percent")) return true;
  return unitOf(spot) !== undefined && (roleChances.get("other") ?? 0) >= CHANCE_WITH_A_UNIT;
}

/** The chemical just after a number, or else the last before it, or else any later one. */
function chemicalAt(spot: Spot): string | undefined {
  const { earlier, after } = spot;
  const next = after.findIndex(isChemical);
  const beyond = after.slice(next + 1);
  const hasOwnNumber = startsWith(beyond, `#, ${FIGURE_CUES.ownNumber}`) && !startsWith(beyond, "# %|percent");
  const isNextClause =
    matches(textsOf(after.slice(0, next)), FIGURE_CUES.newClause) ||
    (leadsWith(spot, FIGURE_CUES.describes) && !unitAt(after) && (next > 1 || hasOwnNumber));
  const isJustAfter = next >= 0 && next <= REACH && !isNextClause;
  return (isJustAfter ? after[next] : (earlier.findLast(isChemical) ?? after[next]))?.name;
}

/** A number with a unit is the water's volume if it is that large, or is called so. */
function volumeAt(spot: Spot, unit: AmountUnit): number | undefined {
  const { after } = spot;
  if (!HOLDS_WATER.includes(unit) || startsWith(after.slice(1), "of {product}")) return;
  const volumeL = countAt(spot, unit) * (LITRES_IN[unit] ?? 0);
  if (volumeL < VOLUME_LIMITS_L.min && !startsWith(after.slice(1), "{water}")) return;
  if (volumeL >= VOLUME_LIMITS_L.min && volumeL <= VOLUME_LIMITS_L.max) return volumeL;
  throw new FigureError("Volume must be 100–500,000 L");
}

function amountAt(spot: Spot, unit: AmountUnit): Amount {
  const { earlier, after } = spot;
  const isLongAgo = matches(textsOf([...earlier, ...after]), FIGURE_CUES.pastTime);
  return {
    count: countAt(spot, unit),
    unit,
    of: chemicalAt(spot),
    isContainer: leadsWith(spot, FIGURE_CUES.holds) || startsWith(after.slice(1), FIGURE_CUES.container),
    isPoured: leadsWith(spot, FIGURE_CUES.poured) && !isLongAgo && !matches(textsOf(after), FIGURE_CUES.retested),
  };
}

export function quantitiesOf(spots: Spot[]): Quantities {
  const found: Quantities = { amounts: [], strengths: [], unused: [] };
  for (const spot of spots.filter((each) => !leadsWith(each, FIGURE_CUES.denied))) {
    const unit = unitOf(spot);
    const volumeL = unit && volumeAt(spot, unit);
    // A label's "1 lb per 10,000 gal" is not the owner's water.
    const isRate = volumeL && found.amounts.length > 0 && leadsWith(spot, FIGURE_CUES.rate);
    if (isRate || (!unit && isOtherShare(spot))) {
      found.unused.push(spot);
    } else if (volumeL) {
      if (found.volumeL && found.volumeL !== volumeL) found.doubt = "You gave two volumes. Which one should I use?";
      found.volumeL = volumeL;
    } else if (unit) {
      found.amounts.push(amountAt(spot, unit));
    } else {
      const strength = { pct: parseNumber(spot.typed, STRENGTH), of: chemicalAt(spot) };
      if (found.strengths.some(({ pct, of }) => of === strength.of && pct !== strength.pct))
        found.doubt = "You gave two strengths. Which one will you pour?";
      if (!strength.of && strength.pct > STRONGEST_USUAL_CHLORINE_PCT) found.doubt = `Which product is ${spot.typed}%?`;
      found.strengths.push(strength);
    }
  }
  return found;
}
