import { useEffect, useState } from "react";
import { useWatch } from "react-hook-form";
import { FormChoice, FormField, Panel, Row, RowGroup, Text } from "@/components/kit";
import { usePoolFields } from "@/hooks/usePoolForm";
import { describeTypedVolume, unitsOfVolume, volumeIn } from "@/services/pools/drafts";
import { sizeOf } from "@/services/pools/quantity";
import { optionsOf } from "./optionsOf";
import { ShapeCalculator } from "./ShapeCalculator";

const VOLUME_UNITS = optionsOf({ "US gal": "US gal", "UK gal": "UK gal", L: "Liters" });

export function SizeFields() {
  const { control, setValue, getFieldState } = usePoolFields();
  const [kind, volume] = useWatch({ control, name: ["kind", "volume"] });
  const [measuring, setMeasuring] = useState(false);
  const [knownLitres, setKnownLitres] = useState(() => (getFieldState("volume").isDirty ? null : sizeOf(volume)));
  const description = describeTypedVolume(volume, kind);

  // A stored or measured volume is converted to the chosen unit, while a typed one keeps its digits.
  useEffect(() => {
    if (knownLitres) setValue("volume.amount", volumeIn(volume.unit, knownLitres), { shouldDirty: true });
  }, [knownLitres, volume.unit, setValue]);

  return (
    <>
      <Panel>
        <FormChoice control={control} name="volume.unit" label="Unit" layout="segmented" options={VOLUME_UNITS} />
        <FormField
          control={control}
          name="volume.amount"
          label="Volume"
          unit={volume.unit}
          keypad="decimal"
          large
          onChange={() => setKnownLitres(null)}
        />
        {description && (
          <Text variant="kicker" tone="link" aria-live="polite">
            {description} Sound right?
          </Text>
        )}
      </Panel>
      {measuring ? (
        <ShapeCalculator units={unitsOfVolume(volume.unit)} onVolume={setKnownLitres} />
      ) : (
        <RowGroup>
          <Row
            icon="calculator-outline"
            title="Work it out from the shape"
            detail="If you don’t know the volume"
            onPress={() => setMeasuring(true)}
          />
        </RowGroup>
      )}
    </>
  );
}
