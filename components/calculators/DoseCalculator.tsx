import { useEffect } from "react";
import { FormProvider } from "react-hook-form";
import { ProductPicker } from "@/components/entry/ProductPicker";
import { Panel } from "@/components/kit";
import { readingLabel, type DosableReading, type Situation } from "@/engine";
import { useLiveForm } from "@/hooks/useLiveForm";
import {
  dosableReadings,
  doseForm,
  doseOutcome,
  doseStart,
  productsFor,
  usualProduct,
} from "@/services/calculators/dose";
import { CalculatorResult } from "./CalculatorResult";
import { NumberFields, levelFields } from "./NumberFields";
import { ReadingChoice } from "./ReadingChoice";

const ALKALINITY = { name: "ta", label: readingLabel("ta"), unit: "ppm", placeholder: "Not known" };

function DoseForm({ situation, reading }: { situation: Situation; reading: DosableReading }) {
  const { form, values } = useLiveForm(doseForm(reading), () => doseStart(situation, reading));
  const types = productsFor(reading, values ?? { from: null, to: null });

  // Taking pH the other way calls for another product.
  useEffect(() => {
    if (values && !types.includes(values.type)) form.setValues(usualProduct(situation, reading, values));
  });

  return (
    <FormProvider {...form}>
      <Panel>
        <NumberFields fields={[...levelFields(reading), ...(reading === "ph" ? [ALKALINITY] : [])]} />
        <ProductPicker shelf={situation} types={types} />
      </Panel>
      <CalculatorResult
        situation={situation}
        outcome={values && doseOutcome(situation, reading, values)}
        needs="both levels"
      />
    </FormProvider>
  );
}

export const DoseCalculator = ({ situation }: { situation: Situation }) => (
  <ReadingChoice readings={dosableReadings(situation.pool)}>
    {(reading) => <DoseForm situation={situation} reading={reading} />}
  </ReadingChoice>
);
