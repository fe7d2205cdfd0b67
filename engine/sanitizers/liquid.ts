import type { Survey } from "../knowledge/survey";
import { portionsPoured } from "../planner/dosing";
import type { Note } from "../reasons";
import { totalRise } from "../water/water";
import type { Care } from "./care";
import { canSanitize, quickDose } from "./quickDose";

export function careForLiquid(survey: Survey): Care {
  const { pool, outlook, sanitizer, ceiling } = survey;
  const doses = quickDose(survey, { topsUp: true });
  const notes: Note[] = [];

  if (outlook && outlook.lossPerDay > 0 && sanitizer?.fresh && sanitizer.value <= ceiling && canSanitize(survey)) {
    const { lossPerDay, learned, minimum, estimateNow } = outlook;
    const after = estimateNow + totalRise(portionsPoured(doses), "fc", pool.volumeL);
    notes.push({ kind: "outlook", lossPerDay, learned, minimum, days: (after - minimum) / lossPerDay });
  }
  return { doses, upkeep: [], notes };
}
