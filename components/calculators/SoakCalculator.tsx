import { FormProvider } from "react-hook-form";
import { Panel } from "@/components/kit";
import type { Situation } from "@/engine";
import { useLiveForm } from "@/hooks/useLiveForm";
import { USUAL_SOAK, soakForm, soakOutcome } from "@/services/calculators/soak";
import { CalculatorResult } from "./CalculatorResult";
import { NumberFields } from "./NumberFields";

const FIELDS = [
  { name: "people", label: "People" },
  { name: "minutes", label: "Time in the tub", unit: "min" },
];

export function SoakCalculator({ situation }: { situation: Situation }) {
  const { form, values } = useLiveForm(soakForm, () => USUAL_SOAK);
  return (
    <FormProvider {...form}>
      <Panel>
        <NumberFields fields={FIELDS} />
      </Panel>
      <CalculatorResult situation={situation} outcome={values && soakOutcome(situation, values)} needs="both numbers" />
    </FormProvider>
  );
}
