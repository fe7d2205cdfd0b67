import type { Survey } from "../knowledge/survey";
import type { Note } from "../reasons";
import { buildBank } from "./bromine";
import type { Care } from "./care";
import { canSanitize, quickDose } from "./quickDose";

/** Above this, replacing some water first costs less than the extra chlorine. */
const COSTLY_CYA = 80;

/** Tablets and cells are too slow for algae, so every kind of pool is rescued from the jug. */
export function careInRescue(survey: Survey): Care {
  const { pool, known, sanitizer } = survey;
  const isBromine = pool.sanitizer === "bromine";
  const bank = isBromine && sanitizer?.fresh ? buildBank(survey) : [];
  const cya = known.cya?.value ?? 0;
  const notes: Note[] = canSanitize(survey) ? [{ kind: "rescue_routine" }] : [];
  if (!isBromine && canSanitize(survey) && cya > COSTLY_CYA) notes.push({ kind: "costly_rescue", cya });
  return { doses: [...bank, ...quickDose(survey, { topsUp: true })], upkeep: [], notes };
}
