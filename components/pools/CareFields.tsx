import { useController, useWatch } from "react-hook-form";
import { FormChoice, FormField, Notice, Panel, Row, RowGroup, SectionLabel, type IconName } from "@/components/kit";
import { SANITIZERS, type Sanitizer, type Units } from "@/engine";
import { useIsCramped } from "@/hooks/useIsCramped";
import { usePoolFields } from "@/hooks/usePoolForm";
import { CELL_PRESETS, CELL_UNITS } from "@/services/pools/presets";
import { FILTER_NAMES, SANITIZER_NAMES } from "@/services/pools/wording";
import { optionsOf } from "./optionsOf";
import { QuantityChoice } from "./QuantityChoice";

const SANITIZER_ROWS: Record<Sanitizer, { icon: IconName; detail: string; inTub?: string }> = {
  liquid: { icon: "water-outline", detail: "Poured from a jug, or as granules" },
  tablet: {
    icon: "disc-outline",
    detail: "Chlorine pucks in a floater or feeder",
    inTub: "Too strong for a tub, so plans leave them out",
  },
  salt: { icon: "flash-outline", detail: "A salt cell makes the chlorine" },
  bromine: { icon: "thermometer-outline", detail: "Common in hot tubs" },
};

export function CareFields({ units }: { units: Units }) {
  const { control, formState } = usePoolFields();
  const isTub = useWatch({ control, name: "kind" }) === "hottub";
  const { value: chosen, onChange } = useController({ control, name: "sanitizer" }).field;
  const isCramped = useIsCramped();

  return (
    <>
      <RowGroup role="radiogroup" aria-label="Sanitizer">
        {SANITIZERS.map((sanitizer) => {
          const { icon, detail, inTub = detail } = SANITIZER_ROWS[sanitizer];
          return (
            <Row
              key={sanitizer}
              role="radio"
              icon={icon}
              tint={sanitizer === chosen ? "link" : "neutral"}
              title={SANITIZER_NAMES[sanitizer]}
              detail={isTub ? inTub : detail}
              checked={sanitizer === chosen}
              onPress={() => onChange(sanitizer)}
            />
          );
        })}
      </RowGroup>
      {formState.defaultValues?.sanitizer === "bromine" && chosen !== "bromine" && (
        <Notice tint="attention" title="Drain and refill first" detail="This water turns any chlorine into bromine." />
      )}

      <SectionLabel>Equipment · optional</SectionLabel>
      <Panel>
        {chosen === "salt" && (
          <QuantityChoice
            name="equipment.cell"
            label="Salt cell"
            presets={[...CELL_PRESETS, { name: "Not sure", amount: null, unit: CELL_UNITS[units] }]}
            units={Object.values(CELL_UNITS)}
            hint="Its chlorine output is in the manual. With it, plans give the cell’s setting."
          />
        )}
        <FormChoice
          control={control}
          name="equipment.filter"
          label="Filter"
          columns={isCramped ? 2 : 4}
          options={[...optionsOf(FILTER_NAMES), { value: null, label: "Not sure" }]}
        />
        <FormField control={control} name="equipment.pumpHours" label="Pump time" unit="hours a day" keypad="decimal" />
      </Panel>
      <RowGroup>
        <EquipmentTick name="equipment.heater" icon="flame-outline" title="Heater" />
        <EquipmentTick name="equipment.cover" icon="layers-outline" title="Cover" />
      </RowGroup>
    </>
  );
}

function EquipmentTick({
  name,
  ...row
}: {
  name: "equipment.heater" | "equipment.cover";
  icon: IconName;
  title: string;
}) {
  const { value, onChange } = useController({ control: usePoolFields().control, name }).field;
  return <Row {...row} checked={!!value} onPress={() => onChange(!value)} />;
}
