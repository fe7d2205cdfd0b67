import { useFormContext, useWatch } from "react-hook-form";
import type { ProductType } from "@/engine";
import { findUnit } from "@/services/entries/amountForm";
import { unitsFor, type ProductChoice, type Shelf, type TypedPortion } from "@/services/entries/portionForm";
import { AmountFields } from "./AmountFields";
import { ProductPicker } from "./ProductPicker";

/** A product and an amount of it, in the form that a FormProvider hands down. */
export function PortionFields({ shelf, types }: { shelf: Shelf; types?: ProductType[] }) {
  const { control, setValue } = useFormContext<TypedPortion>();
  const [type, productId, unit] = useWatch({ control, name: ["type", "productId", "unit"] });

  function keepUnitFitting(choice: ProductChoice) {
    const offered = unitsFor(shelf, choice);
    const fitting = findUnit(offered, unit) ?? offered[0];
    if (fitting) setValue("unit", fitting.unit);
  }

  return (
    <>
      <ProductPicker shelf={shelf} types={types} onChoose={keepUnitFitting} />
      <AmountFields offered={unitsFor(shelf, { type, productId })} />
    </>
  );
}
