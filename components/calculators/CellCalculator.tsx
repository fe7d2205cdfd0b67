import { FormProvider, useWatch } from "react-hook-form";
import { FormChoice, Panel } from "@/components/kit";
import type { Situation } from "@/engine";
import { useLiveForm } from "@/hooks/useLiveForm";
import { cellForm, cellOutcome, cellStart } from "@/services/calculators/cell";
import { CELL_UNITS } from "@/services/pools/presets";
import { CalculatorResult } from "./CalculatorResult";
import { NumberFields } from "./NumberFields";

const RATING_UNITS = Object.values(CELL_UNITS).map((value) => ({ value, label: value }));
const DAILY_FIELDS = [
  { name: "pumpHours", label: "Pump time a day", unit: "hours" },
  { name: "needPerDay", label: "Chlorine a day", unit: "ppm" },
];

export function CellCalculator({ situation }: { situation: Situation }) {
  const { form, values } = useLiveForm(cellForm, () => cellStart(situation));
  const { control } = form;
  const unit = useWatch({ control, name: "cell.unit" });
  return (
    <FormProvider {...form}>
      <Panel>
        <NumberFields
          fields={[{ name: "cell.amount", label: "Cell’s rated output", unit, placeholder: "From its manual" }]}
        />
        <FormChoice
          control={control}
          name="cell.unit"
          label="Unit"
          hideLabel
          layout="segmented"
          options={RATING_UNITS}
        />
        <NumberFields fields={DAILY_FIELDS} />
      </Panel>
      <CalculatorResult
        situation={situation}
        outcome={values && cellOutcome(situation, values)}
        needs="all three numbers"
      />
    </FormProvider>
  );
}
