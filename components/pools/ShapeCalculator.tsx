import { yupResolver } from "@hookform/resolvers/yup";
import { useEffect } from "react";
import { useForm, useWatch } from "react-hook-form";
import { FormChoice, FormField, Hero, Inline, Panel, Text } from "@/components/kit";
import { formatNumber, formatVolume, type Shape, type Units } from "@/engine";
import { useIsCramped } from "@/hooks/useIsCramped";
import { volumeIn } from "@/services/pools/drafts";
import { shapeForm, volumeOfShape, type ShapeForm } from "@/services/pools/shapeForm";
import { optionsOf } from "./optionsOf";

interface ShapeCalculatorProps {
  units: Units;
  /** Litres, or null while the measurements are incomplete. */
  onVolume?: (litres: number | null) => void;
}

const resolver = yupResolver(shapeForm);

const SHAPE_NAMES: Record<Shape, string> = { rectangle: "Rectangle", round: "Round", oval: "Oval", kidney: "Kidney" };

/** Works out a volume from a shape and its measurements. */
export function ShapeCalculator({ units, onVolume }: ShapeCalculatorProps) {
  const { control } = useForm<ShapeForm>({
    resolver,
    mode: "onTouched",
    defaultValues: { shape: "rectangle", unit: units === "us" ? "ft" : "m" },
  });
  const typed = useWatch({ control });
  const litres = volumeOfShape(typed);
  useEffect(() => void onVolume?.(litres), [onVolume, litres]);

  const isCramped = useIsCramped();
  const isRound = typed.shape === "round";
  const distance = { control, unit: typed.unit, keypad: "decimal", grow: true } as const;
  return (
    <>
      <Panel>
        <FormChoice
          control={control}
          name="shape"
          label="Shape"
          columns={isCramped ? 2 : 4}
          options={optionsOf(SHAPE_NAMES)}
        />
        <FormChoice
          control={control}
          name="unit"
          label="Measured in"
          layout="segmented"
          options={optionsOf({ ft: "Feet", m: "Meters" })}
        />
        <Inline>
          <FormField {...distance} name="length" label={isRound ? "Diameter" : "Length"} />
          {!isRound && <FormField {...distance} name="width" label="Width" />}
        </Inline>
        <Inline>
          <FormField {...distance} name="shallow" label="Shallow end" />
          <FormField {...distance} name="deep" label="Deep end" placeholder="Same" />
        </Inline>
        <Text variant="hint">Measure the water’s depth, not the wall. For a flat floor, leave the deep end empty.</Text>
      </Panel>
      {litres !== null && (
        <Hero role="status">
          <Text variant="caps">It holds about</Text>
          <Text variant="figure">{formatVolume(litres, units)}</Text>
          <Text variant="kicker">
            {formatVolume(litres, units === "us" ? "metric" : "us")} · {formatNumber(volumeIn("UK gal", litres))} UK gal
          </Text>
        </Hero>
      )}
    </>
  );
}
