import { useFormContext, useWatch } from "react-hook-form";
import { ChoiceGroup, FormField, Stack } from "@/components/kit";
import type { AmountUnit } from "@/engine";
import { findUnit, type TypedAmount } from "@/services/entries/amountForm";

/** The `amount` and `unit` of the form that a FormProvider hands down. */
export function AmountFields({ offered }: { offered: AmountUnit[] }) {
  const { control, setValue, getValues, trigger } = useFormContext<TypedAmount>();
  const unit = useWatch({ control, name: "unit" });

  function choose(chosen: TypedAmount["unit"]) {
    setValue("unit", chosen, { shouldDirty: true });
    // The amount's limits are in its unit.
    if (getValues("amount")) void trigger("amount");
  }

  return (
    <Stack>
      <FormField
        control={control}
        name="amount"
        label="Amount"
        unit={findUnit(offered, unit)?.label}
        keypad="decimal"
        selectTextOnFocus
      />
      <ChoiceGroup
        label="Unit"
        hideLabel
        options={offered.map(({ unit: value, label }) => ({ value, label }))}
        value={unit}
        onChange={choose}
      />
    </Stack>
  );
}
