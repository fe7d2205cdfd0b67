import { FormProvider } from "react-hook-form";
import { Panel } from "@/components/kit";
import type { Situation } from "@/engine";
import { useLiveForm } from "@/hooks/useLiveForm";
import {
  drainForm,
  drainOutcome,
  drainStart,
  drainedReadings,
  type DrainedReading,
} from "@/services/calculators/drain";
import { CalculatorResult } from "./CalculatorResult";
import { NumberFields, levelFields } from "./NumberFields";
import { ReadingChoice } from "./ReadingChoice";

const TAP_WATER = { name: "tapWater", label: "In your tap water", unit: "ppm", hint: "Test it with the same kit." };

function DrainForm({ situation, reading }: { situation: Situation; reading: DrainedReading }) {
  const { form, values } = useLiveForm(drainForm(reading), () => drainStart(situation, reading));
  return (
    <FormProvider {...form}>
      <Panel>
        <NumberFields fields={[...levelFields(reading), ...(reading === "cya" ? [] : [TAP_WATER])]} />
      </Panel>
      <CalculatorResult
        situation={situation}
        outcome={values && drainOutcome(situation, reading, values)}
        needs="each level"
      />
    </FormProvider>
  );
}

export const DrainCalculator = ({ situation }: { situation: Situation }) => (
  <ReadingChoice readings={drainedReadings(situation.pool)}>
    {(reading) => <DrainForm situation={situation} reading={reading} />}
  </ReadingChoice>
);
