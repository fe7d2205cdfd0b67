import { useEffect, useState } from "react";
import { useWatch } from "react-hook-form";
import { FormChoice, FormField, Notice, Panel, Row, RowGroup } from "@/components/kit";
import { usePoolFields } from "@/hooks/usePoolForm";
import { describeTypedVolume, unitsOfVolume, volumeIn } from "@/services/pools/drafts";
import { optionsOf } from "./optionsOf";
import { ShapeCalculator } from "./ShapeCalculator";

const VOLUME_UNITS = optionsOf({ "US gal": "US gal", "UK gal": "UK gal", L: "Liters" });

export function SizeFields() {
  const { control, setValue } = usePoolFields();
  const [kind, volume] = useWatch({ control, name: ["kind", "volume"] });
  const [measuring, setMeasuring] = useState(false);
  const [measuredLitres, setMeasuredLitres] = useState<number | null>(null);
  const description = describeTypedVolume(volume, kind);

  // A measured volume follows the unit, while a typed one keeps its digits.
  useEffect(() => {
    if (measuredLitres) setValue("volume.amount", volumeIn(volume.unit, measuredLitres), { shouldDirty: true });
  }, [measuredLitres, volume.unit, setValue]);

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
          onChange={() => setMeasuredLitres(null)}
        />
      </Panel>
      {description && !measuredLitres && <Notice icon="resize" title="Does this sound right?" detail={description} />}
      {measuring ? (
        <ShapeCalculator units={unitsOfVolume(volume.unit)} onVolume={setMeasuredLitres} />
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
