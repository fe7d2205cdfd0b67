import { assess } from "./assessment";
import { surveyOf, type Survey } from "./knowledge/survey";
import { portionsPoured } from "./planner/dosing";
import { draftPlan, type Draft } from "./planner/draft";
import { routineNotes } from "./planner/notes";
import { judgeReading } from "./ranges";
import { READING_KEYS, type Readings } from "./readings";
import type { DosingPlan, PlanKind, PlanSummary, ReadingChange, Step } from "./results";
import type { Situation } from "./situation";
import { totalRise } from "./water/water";
import { describeNote } from "./wording/advice";
import { describeRetests } from "./wording/retests";
import { describeMoves } from "./wording/steps";

/** Raised whenever the same input can give another plan. */
export const ENGINE_VERSION = "1.0.1";

function predict({ pool, known }: Survey, { moves, finalPh }: Draft): Readings {
  const poured = portionsPoured(moves);
  const unused = pool.sanitizer === "bromine" ? "fc" : "br";
  const predicted: Readings = finalPh === undefined ? {} : { ph: finalPh };
  for (const reading of READING_KEYS) {
    const level = known[reading];
    const isSanitizer = reading === "fc" || reading === "br" || reading === "cc";
    if (!level || reading === "ph" || reading === unused || (isSanitizer && !level.fresh)) continue;
    const after = level.value + totalRise(poured, reading, pool.volumeL);
    predicted[reading] = Math.max(0, after);
  }
  return predicted;
}

function changesOf({ pool, known }: Survey, steps: Step[], predicted: Readings): PlanSummary["changes"] {
  const lastAims = new Map(steps.flatMap(({ change }) => (change ? [[change.reading, change] as const] : [])));
  return [...lastAims.values()].map(({ reading, ...aim }: ReadingChange) => {
    const from = known[reading]?.value ?? aim.from;
    const to = reading === "ph" ? (predicted.ph ?? aim.to) : aim.to;
    const severityAt = (value: number) => judgeReading(pool, reading, value, known.cya?.value).severity;
    return { reading, from, to, fromSeverity: severityAt(from), toSeverity: severityAt(to) };
  });
}

/** What to add and do, in order. It counts all that is logged, so asking again mid-plan gives what is left. */
export function makePlan(situation: Situation, kind: PlanKind = "routine"): DosingPlan {
  const rescueRunning = situation.rescueRunning || kind === "algae";
  const survey = surveyOf({ ...situation, rescueRunning });
  const draft = draftPlan(survey);
  const predicted = predict(survey, draft);
  const steps = describeMoves(survey, draft.moves);
  const notes = rescueRunning ? draft.notes : [...draft.notes, ...routineNotes(survey, predicted)];

  return {
    kind: rescueRunning ? "algae" : "routine",
    assessment: assess(survey),
    steps,
    predicted,
    summary: {
      engineVersion: ENGINE_VERSION,
      changes: changesOf(survey, steps, predicted),
      advice: notes.map((note) => describeNote(note, situation)),
      retests: describeRetests(survey.situation, draft.moves),
    },
  };
}
