import type { Survey } from "../knowledge/survey";
import { CYA_LIMIT, readingsFor } from "../ranges";
import type { Readings } from "../readings";
import type { Note } from "../reasons";
import { canSanitize, soakDose } from "../sanitizers/quickDose";
import { DAY_MS } from "../units";
import { saturationOf, waterFrom } from "../water/equilibrium";

/** Past this either way, water scales or etches fast enough to act on. */
export const SATURATION_LIMIT = 0.6;
const TWO_PEOPLE_FOR_15_MINUTES = 0.5;
const TUB_WATER_LASTS_MS = 90 * DAY_MS;

function highReadings({ pool, known, ranges, ceiling }: Survey): Note[] {
  const adviceEndsAt = { cya: CYA_LIMIT, br: ceiling, borate: Infinity };
  return (["cya", "br", "borate"] as const).flatMap((reading) => {
    const level = readingsFor(pool).includes(reading) ? known[reading] : undefined;
    const isHigh = level?.fresh && level.value > ranges[reading].max && level.value <= adviceEndsAt[reading];
    return isHigh ? [{ kind: "high", reading, value: level.value }] : [];
  });
}

function saturation({ pool, known }: Survey, { ph, ta, ...others }: Readings): Note[] {
  if (ph === undefined || ta === undefined || !known.ta?.fresh || !others.ch) return [];
  const index = saturationOf(waterFrom({ ...others, ph, ta }));
  const harmful = index > SATURATION_LIMIT || (index < -SATURATION_LIMIT && pool.surface === "plaster");
  return harmful ? [{ kind: "saturation", index }] : [];
}

function tubRoutine(survey: Survey): Note[] {
  const { filledAt, now } = survey.timeline;
  const dose = canSanitize(survey) ? soakDose(survey, TWO_PEOPLE_FOR_15_MINUTES) : undefined;
  const dueAt = filledAt === null ? null : filledAt + TUB_WATER_LASTS_MS;
  const change: Note = { kind: "water_change", dueAt, overdue: dueAt !== null && dueAt <= now };
  return dose ? [{ kind: "after_soak", dose }, change] : [change];
}

/** Advice on the water as a routine plan will leave it. */
export function routineNotes(survey: Survey, predicted: Readings): Note[] {
  const { pool, known, sanitizer } = survey;
  const untested = (["ph", "ta", "ch", "salt"] as const).filter(
    (reading) => readingsFor(pool).includes(reading) && !known[reading]?.fresh,
  );
  return [
    ...highReadings(survey),
    ...saturation(survey, predicted),
    ...(pool.kind === "hottub" ? tubRoutine(survey) : []),
    ...(sanitizer?.fresh && untested.length > 0 ? [{ kind: "untested" as const, readings: untested }] : []),
  ];
}
