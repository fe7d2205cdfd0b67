import { useFormContext, useWatch } from "react-hook-form";
import { ChoiceGroup, FormField, Text } from "@/components/kit";
import { formatVolume, type PoolKind } from "@/engine";
import { isWordedByPlan, type EntryStart, type EntryValues } from "@/services/entries/entryForm";
import type { Shelf } from "@/services/entries/portionForm";
import { PortionFields } from "./PortionFields";

const COMMON_CHORES: Record<PoolKind, string[]> = {
  pool: ["Brushed", "Vacuumed", "Cleaned the filter", "Topped up"],
  hottub: ["Rinsed the filter", "Wiped the shell", "Cleaned the cover", "Topped up"],
};

const COMMON_SHARES = [
  { value: 25, label: "¼" },
  { value: 33, label: "⅓" },
  { value: 50, label: "½" },
  { value: 100, label: "Fresh fill" },
];

const AS_IF_TYPED = { shouldDirty: true, shouldValidate: true };

function ChoreFields({ shelf }: { shelf: Shelf }) {
  const { control, setValue } = useFormContext<EntryValues>();
  const text = useWatch({ control, name: "text" });
  const chores = COMMON_CHORES[shelf.pool.kind];
  return (
    <>
      <FormField control={control} name="text" label="What did you do?" multiline />
      {/* The shortcuts go once the owner types, so that a stray tap can't replace their words. */}
      {["", ...chores].includes(text) && (
        <ChoiceGroup
          label="Common chores"
          hideLabel
          layout="wrap"
          options={chores.map((chore) => ({ value: chore, label: chore }))}
          value={text}
          onChange={(chore) => setValue("text", chore, AS_IF_TYPED)}
        />
      )}
    </>
  );
}

function DrainFields({ shelf: { pool, units } }: { shelf: Shelf }) {
  const { control, setValue } = useFormContext<EntryValues>();
  const percent = useWatch({ control, name: "percent" });
  const unit = `% of ${formatVolume(pool.volumeL, units)}`;
  return (
    <>
      <FormField
        control={control}
        name="percent"
        label="Water replaced"
        unit={unit}
        keypad="decimal"
        selectTextOnFocus
      />
      <ChoiceGroup
        label="Common shares"
        hideLabel
        options={COMMON_SHARES}
        value={Number(percent)}
        onChange={(share) => setValue("percent", share, AS_IF_TYPED)}
      />
      <Text variant="hint">Count water that drained or overflowed. Topping up after evaporation dilutes nothing.</Text>
    </>
  );
}

/** The fields that differ from one kind of entry to another. */
export function KindFields({ shelf, start }: { shelf: Shelf; start: EntryStart }) {
  const { control } = useFormContext<EntryValues>();
  const kind = useWatch({ control, name: "kind" });
  if (kind === "note") return <FormField control={control} name="text" label="Note" multiline />;
  if (kind === "chore") return <ChoreFields shelf={shelf} />;

  const stepProduct = start.stepId && start.productType ? [start.productType] : undefined;
  return (
    <>
      {kind === "drain" ? <DrainFields shelf={shelf} /> : <PortionFields shelf={shelf} types={stepProduct} />}
      {!isWordedByPlan(start) && <FormField control={control} name="text" label="Note (optional)" />}
    </>
  );
}
