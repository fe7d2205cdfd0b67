import { useState } from "react";
import { useWatch, type FieldPathByValue } from "react-hook-form";
import { ChoiceGroup, FormChoice, FormField, Stack, Text } from "@/components/kit";
import { usePoolFields } from "@/hooks/usePoolForm";
import type { PoolForm } from "@/services/pools/poolForm";
import { quantityText, type Preset, type Quantity, type Unit } from "@/services/pools/quantity";

interface QuantityChoiceProps {
  name: FieldPathByValue<PoolForm, Quantity>;
  label: string;
  presets: Preset[];
  /** The units that "Other" may be typed in. */
  units?: Unit[];
  hint?: string;
}

const OTHER = -1;

/** Chips for the usual quantities, and "Other" for typing any. */
export function QuantityChoice({ name, label, presets, units, hint }: QuantityChoiceProps) {
  const { control, setValue } = usePoolFields();
  const { amount, unit } = useWatch({ control, name });
  const [typing, setTyping] = useState(false);
  const isChosen = (preset: Preset) => preset.amount === amount && (amount === null || preset.unit === unit);
  const chosen = typing ? OTHER : presets.findIndex(isChosen);

  function choose(index: number) {
    const preset = presets[index];
    setTyping(!preset);
    if (preset) setValue(name, { amount: preset.amount, unit: preset.unit }, { shouldDirty: true });
  }

  const options = presets.map((preset, value) => ({ value, label: preset.name ?? quantityText(preset) }));
  return (
    <Stack>
      <ChoiceGroup
        label={label}
        options={[...options, { value: OTHER, label: "Other" }]}
        columns={options.length > 4 ? 2 : undefined}
        value={chosen}
        onChange={choose}
      />
      {chosen === OTHER && (
        <FormField
          control={control}
          name={`${name}.amount`}
          label={label}
          hideLabel
          unit={unit}
          keypad="decimal"
          autoFocus={typing}
          selectTextOnFocus
        />
      )}
      {chosen === OTHER && units && (
        <FormChoice
          control={control}
          name={`${name}.unit`}
          label="Unit"
          hideLabel
          layout="segmented"
          options={units.map((value) => ({ value, label: value }))}
        />
      )}
      {hint && <Text variant="hint">{hint}</Text>}
    </Stack>
  );
}
