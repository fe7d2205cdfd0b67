import { suspicionAboutSalt } from "../knowledge/doubts";
import { TYPICAL_DAILY_LOSS } from "../knowledge/outlook";
import type { Survey } from "../knowledge/survey";
import { shareDissolved } from "../knowledge/timeline";
import { dosesToLevel } from "../planner/dosing";
import { stockOf } from "../planner/shelf";
import type { CellSetting, Move, Note } from "../reasons";
import type { Care } from "./care";
import { canSanitize, quickDose } from "./quickDose";

/** Cells slow down or stop below this. */
export const COLD_WATER_C = 15;
export const USUAL_PUMP_HOURS = 8;
/** A shortfall is made up over this many days. */
const CATCH_UP_DAYS = 4;

/** The cell percent that makes `needPerDay` ppm, with longer pump hours only where 100% would fall short. */
export function settingFor(volumeL: number, gramsPerHour: number, pumpHours: number, needPerDay: number): CellSetting {
  const hoursAtFull = (needPerDay * volumeL) / (gramsPerHour * 1000);
  const hours = Math.min(24, Math.max(pumpHours, Math.ceil(hoursAtFull)));
  const exactPercent = (100 * hoursAtFull) / hours;
  const percent = Math.min(100, Math.ceil(exactPercent / 5 - 1e-9) * 5);
  return { needPerDay, gramsPerHour, hours, exactPercent, percent, enough: exactPercent <= 100 };
}

function runTheCell({ pool, ranges, sanitizer }: Survey, saltDissolving: boolean): Pick<Care, "upkeep" | "notes"> {
  const shortfall = Math.max(0, ranges.fc.target - (sanitizer?.value ?? Infinity));
  const fallsShort = shortfall >= 0.5;
  const { cellGramsPerHour, pumpHours } = pool.equipment ?? {};
  if (!cellGramsPerHour)
    return { upkeep: fallsShort ? [{ kind: "task", task: "cell_up", saltDissolving }] : [], notes: [] };

  const need = TYPICAL_DAILY_LOSS + (fallsShort ? Math.round((shortfall / CATCH_UP_DAYS) * 10) / 10 : 0);
  const setting = settingFor(pool.volumeL, cellGramsPerHour, pumpHours ?? USUAL_PUMP_HOURS, need);
  if (fallsShort) return { upkeep: [{ kind: "task", task: "set_cell", setting, saltDissolving }], notes: [] };
  return { upkeep: [], notes: [{ kind: "cell", setting }] };
}

export function careForSalt(survey: Survey): Care {
  const { situation, timeline, known, ranges, sanitizer, ceiling } = survey;
  const salt = known.salt?.fresh ? known.salt : undefined;
  const isLow = salt !== undefined && salt.value < ranges.salt.min;
  const isHigh = salt !== undefined && salt.value > ranges.salt.max;
  const suspicion = isLow || isHigh ? suspicionAboutSalt(timeline) : undefined;
  const retest: Move[] = suspicion ? [{ kind: "test", cause: "suspect", suspicion, readings: ["salt"] }] : [];
  const bags =
    isLow && !suspicion
      ? dosesToLevel(
          situation,
          stockOf(situation, "salt"),
          {
            kind: "level",
            reading: "salt",
            from: salt.value,
            to: ranges.salt.target,
            basis: { kind: "cell" },
            source: salt,
          },
          { safe: ranges.salt },
        )
      : [];

  const isCold = !!known.tempC?.fresh && known.tempC.value < COLD_WATER_C;
  const dissolving =
    bags.length > 0 ||
    timeline.additions.some((added) => added.type === "salt" && shareDissolved(added, timeline.now) < 1);
  // While the cell is off, the jug does all its work.
  const boost = quickDose(survey, { topsUp: isCold || dissolving });
  const cellMatters = !isCold && !!sanitizer?.fresh && sanitizer.value <= ceiling && canSanitize(survey);
  const cell = cellMatters ? runTheCell(survey, dissolving) : { upkeep: [], notes: [] };
  const cold: Note[] = isCold ? [{ kind: "cold_cell" }] : [];

  return { doses: [...boost, ...bags], upkeep: [...cell.upkeep, ...retest], notes: [...cold, ...cell.notes] };
}
