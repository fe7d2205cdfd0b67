import { READING_KEYS, type ReadingKey } from "@/engine";
import type { Classifier } from "../learning/classifier";
import { readingClues, roleClues, type Sense } from "../learning/numberClues";
import { softmax } from "../sums";
import { FIGURE_CUES } from "../vocabulary/figures";
import { isOnlyReadings, readingsIn } from "./chemicals";
import { leadsWith, startsWith, textsOf, unitAt, type Spot } from "./numbers";
import { matches } from "./patterns";

/** The present level, an earlier one, a target, a rise, a fall, a target or a rise, and a level that is only mentioned. */
const LEVEL_ROLES = ["now", "was", "to", "up", "down", "either", "aside"] as const;
export const ROLES = [...LEVEL_ROLES, "strength", "other"] as const;
export type Role = (typeof ROLES)[number];

export interface NumberReader {
  readings: Classifier;
  roles: Classifier;
}

/** What a number most likely stands for. */
export interface Guess extends Sense {
  role: Role;
  readingChance: number;
  roleChances: Map<string, number>;
}

function likeliest<Choice>(choices: readonly Choice[], chances: number[]): [Choice, number] {
  const best = Math.max(...chances);
  return [choices[chances.indexOf(best)]!, best];
}

/** The reading that a number is a level of, if it is a level at all. */
export function readingMeant(spot: Spot, senses: Sense[], readings: Classifier): [ReadingKey, number] {
  const scores = READING_KEYS.map((reading) => {
    const chances = readings(readingClues(spot, reading, senses));
    return Math.log((chances.get("yes") ?? 0) / (chances.get("no") ?? 1));
  });
  return likeliest(READING_KEYS, softmax(scores));
}

/** The role that the wording leaves no doubt of. */
function roleByRule(spot: Spot): Role | undefined {
  const clause = spot.before.slice(spot.before.findLastIndex(({ endsClause }) => endsClause) + 1);
  const countsThings =
    !spot.term.endsClause && !leadsWith(spot, "{reading} $") && startsWith(spot.after, FIGURE_CUES.counted);
  if (countsThings || leadsWith(spot, FIGURE_CUES.neverLevel)) return "other";
  const isWanted = matches(textsOf(clause), FIGURE_CUES.wanted) && !unitAt(spot.after);
  return isWanted ? "to" : undefined;
}

/** Reads the numbers from left to right, each in the light of those before it. */
export function sensesOf(spots: Spot[], { readings, roles }: NumberReader): Guess[] {
  const senses: Guess[] = [];
  for (const spot of spots) {
    const isPlain = isOnlyReadings([...spot.earlier, spot.term, ...spot.after]);
    const [named] = isPlain ? readingsIn(spot.before) : [];
    const [reading, readingChance] = named ? [named, 1] : readingMeant(spot, senses, readings);
    const ruled = isPlain ? "now" : roleByRule(spot);
    const roleChances = ruled ? new Map([[ruled, 1]]) : roles(roleClues(spot, reading, senses));
    const [role] = likeliest(
      ROLES,
      ROLES.map((each) => roleChances.get(each) ?? 0),
    );
    const isLevel = role !== "strength" && role !== "other";
    senses.push({ spot, role, reading: isLevel ? reading : undefined, readingChance, roleChances });
  }
  return senses;
}
