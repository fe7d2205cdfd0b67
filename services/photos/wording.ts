import { CYA_LIMIT, assessWater, formatNumber, rescueLevel, type Situation } from "@/engine";
import type { Appearance, PhotoCheck } from "@/records/schemas";
import { isWaiting } from "./checks";

/** Under this, the tag is wrong often enough that the owner should look for themselves. */
const SURE_CONFIDENCE = 0.75;

export const APPEARANCE_NAMES: Record<Appearance, string> = {
  clear: "Clear",
  cloudy: "Cloudy",
  green: "Green",
  dark_green: "Dark green",
};

// None of these may call the water safe: it can look perfect with no sanitizer in it.
const MEANINGS: Record<Appearance, string> = {
  clear: "Clear water can still be out of balance. Test before you swim.",
  cloudy: "Low sanitizer, high pH or a dirty filter can do that. Don’t swim unless you can see the floor.",
  green: "That is most likely algae. Don’t swim until it’s gone.",
  dark_green: "That is most likely thick algae. Keep everyone out, since it hides anyone under the surface.",
};

export const isDoubtful = ({ confidence }: PhotoCheck) => confidence !== null && confidence < SURE_CONFIDENCE;

export function describeCheck(check: PhotoCheck, reachable: boolean): { title: string; meaning: string } {
  const { appearance, status } = check;
  if (appearance)
    return { title: `Looks ${APPEARANCE_NAMES[appearance].toLowerCase()}`, meaning: MEANINGS[appearance] };
  if (status === "failed") return { title: "Couldn’t read this photo", meaning: "Take or choose another one." };
  if (!isWaiting(check)) return { title: "No pool water found", meaning: "Try again, and fill the frame with water." };
  return reachable
    ? { title: "Checking the water…", meaning: "This takes a few seconds." }
    : { title: "Saved on this phone", meaning: "Halfjug will check when online. You can leave this screen." };
}

/** "86% sure", or "Your call" once corrected. */
export function describeConfidence({ appearance, confidence }: PhotoCheck): string | null {
  if (!appearance) return null;
  return confidence === null ? "Your call" : `${Math.round(100 * confidence)}% sure`;
}

export function describeRescueTarget(situation: Situation): { title: string; basis: string } {
  const cya = assessWater(situation).readings.cya?.value;
  const target = `${formatNumber(rescueLevel(situation.pool, cya) ?? 0, 1)} ppm`;
  if (situation.pool.sanitizer === "bromine") {
    return { title: `Raise bromine to ${target}`, basis: "Then hold it there until the water is clear." };
  }
  if (cya === undefined) {
    return { title: "Test CYA first", basis: "Your stabilizer (CYA) sets how much chlorine it takes to kill algae." };
  }
  const stabilizer = `your stabilizer (CYA) of ${formatNumber(cya)}`;
  return cya > CYA_LIMIT
    ? { title: "Replace some water first", basis: `Chlorine can’t kill algae at ${stabilizer}.` }
    : { title: `Raise chlorine to ${target}`, basis: `That’s the level for ${stabilizer}.` };
}
