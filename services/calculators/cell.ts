import { object, type InferType } from "yup";
import { TYPICAL_DAILY_LOSS, USUAL_PUMP_HOURS, cellSetting, type Situation } from "@/engine";
import { poolSchema } from "@/records/schemas";
import { typedNumber } from "@/records/typedNumber";
import { CELL_PRESETS, CELL_UNITS } from "../pools/presets";
import { limitsOf, quantityOf, rulesFor, sizeOf, typedQuantity } from "../pools/quantity";
import type { Outcome } from "./levels";

export const cellForm = object({
  cell: typedQuantity({ name: "Output", limits: limitsOf(poolSchema, "equipment.cellGramsPerHour") }),
  pumpHours: typedNumber(rulesFor("Pump time", limitsOf(poolSchema, "equipment.pumpHours"), "hours")),
  needPerDay: typedNumber(rulesFor("Daily use", { min: 0.1, max: 10 }, "ppm")),
});

type CellValues = InferType<typeof cellForm>;

export function cellStart({ pool, units }: Situation): CellValues {
  const { cellGramsPerHour, pumpHours } = pool.equipment ?? {};
  const unit = CELL_UNITS[units];
  const cell = cellGramsPerHour ? quantityOf(cellGramsPerHour, unit, CELL_PRESETS) : { amount: null, unit };
  return { cell, pumpHours: pumpHours ?? USUAL_PUMP_HOURS, needPerDay: TYPICAL_DAILY_LOSS };
}

export function cellOutcome(situation: Situation, { cell, pumpHours, needPerDay }: CellValues): Outcome | null {
  if (cell.amount === null || pumpHours === null || needPerDay === null) return null;
  return { steps: cellSetting(situation, { gramsPerHour: sizeOf(cell), pumpHours, needPerDay }) };
}
