import { ChoiceGroup, Stack } from "@/components/kit";
import { SPACE } from "@/constants/layout";
import { LABEL_VARIANTS, isLiquid, type Units } from "@/engine";
import { usePoolFields } from "@/hooks/usePoolForm";
import {
  PACKAGING,
  VARIANT_PACKAGING,
  containerPresets,
  containerUnits,
  strengthPresets,
  tabletPresets,
  usualStrength,
} from "@/services/pools/presets";
import { strengthNote, type TypedProduct } from "@/services/pools/productForm";
import { QuantityChoice } from "./QuantityChoice";

interface ProductDetailsProps {
  index: number;
  entry: TypedProduct;
  units: Units;
}

/** Asks what a product's label says, in the label's own terms. */
export function ProductDetails({ index, entry, units }: ProductDetailsProps) {
  const { setValue } = usePoolFields();
  const { type, variant } = entry;
  const [usualName, variantName] = [VARIANT_PACKAGING[type]?.usualName, LABEL_VARIANTS[type]?.name];
  const tablets = tabletPresets(type, units);

  function sellAs(next: boolean) {
    if (next === variant) return;
    setValue(`products.${index}.variant`, next, { shouldDirty: true });
    setValue(`products.${index}.strength`, usualStrength(type, next), { shouldDirty: true });
  }

  return (
    <Stack gap="md" style={{ paddingBottom: SPACE.lg }}>
      {usualName && variantName && (
        <ChoiceGroup
          value={variant}
          onChange={sellAs}
          label="Sold as"
          hideLabel
          layout="segmented"
          options={[
            { value: false, label: usualName },
            { value: true, label: variantName },
          ]}
        />
      )}
      <QuantityChoice
        name={`products.${index}.strength`}
        label="Strength, from the label"
        presets={strengthPresets(type, variant)}
        hint={strengthNote(entry) ?? `Look for ${PACKAGING[type].ingredient}.`}
      />
      <QuantityChoice
        name={`products.${index}.container`}
        label={isLiquid(type) ? "Jug size" : "Package size"}
        presets={containerPresets(type, units)}
        units={containerUnits(type)}
      />
      {tablets.length > 0 && (
        <QuantityChoice
          name={`products.${index}.tablet`}
          label="One tablet weighs"
          presets={tablets}
          units={["oz", "g"]}
        />
      )}
    </Stack>
  );
}
