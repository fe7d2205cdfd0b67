import { READING_KEYS, type ReadingKey } from "@/engine";
import type { Classifier } from "../learning/classifier";
import { readingClues, roleClues, type Sense } from "../learning/numberClues";
import { softmax } from "../sums";
import { isOnlyReadings, readingsIn } from "./chemicals";
import type { Spot } from "./numbers";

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

/** Reads the numbers from left to right, each in the light of those before it. */
export function sensesOf(spots: Spot[], { readings, roles }: NumberReader): Guess[] {
  const senses: Guess[] = [];
  for (const spot of spots) {
    if (isOnlyReadings([...spot.earlier, spot.term, ...spot.after])) {
      const [reading] = readingsIn(spot.before);
      senses.push({ spot, role: "now", reading, readingChance: 1, roleChances: new Map([["now", 1]]) });
      continue;
    }
    const [reading, readingChance] = readingMeant(spot, senses, readings);
    const roleChances = roles(roleClues(spot, reading, senses));
    const [role] = likeliest(
      ROLES,
      ROLES.map((each) => roleChances.get(each) ?? 0),
    );
    const isLevel = role !== "strength" && role !== "other";
    senses.push({ spot, role, reading: isLevel ? reading : undefined, readingChance, roleChances });
  }
  return senses;
}
