import { useState } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { FormField, Row, RowGroup, SectionLabel, Sheet } from "@/components/kit";
import { PRODUCTS, PRODUCT_TYPES, formatNumber, isLiquid, type ProductType, type ShelfProduct } from "@/engine";
import { useIsCramped } from "@/hooks/useIsCramped";
import { ownedProduct, type ProductChoice, type Shelf } from "@/services/entries/portionForm";
import { PACKAGING, productName } from "@/services/pools/presets";

interface ProductPickerProps {
  shelf: Shelf;
  /** The types to choose from. */
  types?: readonly ProductType[];
  onChoose?: (choice: ProductChoice) => void;
}

const packaging = ({ strengthPct, containerSize, containerUnit }: ShelfProduct) =>
  `${formatNumber(strengthPct, 2)}% · ${formatNumber(containerSize, 2)} ${containerUnit}`;

/** The product of the form that a FormProvider hands down, and its strength unless it is on the shelf. */
export function ProductPicker({ shelf, types = PRODUCT_TYPES, onChoose }: ProductPickerProps) {
  const { control, setValues } = useFormContext<ProductChoice>();
  const [type, productId] = useWatch({ control, name: ["type", "productId"] });
  const [open, setOpen] = useState(false);
  const cramped = useIsCramped();
  const icon = isLiquid(type) ? "water-outline" : "cube-outline";
  const owned = ownedProduct(shelf, { productId });
  const onShelf = types.flatMap((offered) => shelf.products.filter((product) => product.type === offered));

  const option = (choice: ProductChoice, detail: string) => (
    <Row
      key={choice.productId ?? choice.type}
      title={productName(choice.type)}
      detail={detail}
      role="radio"
      checked={choice.type === type && choice.productId === productId}
      onPress={() => {
        setValues(choice, { shouldDirty: true, shouldValidate: true });
        onChoose?.(choice);
        setOpen(false);
      }}
    />
  );
  return (
    <>
      <RowGroup>
        <Row
          icon={cramped ? undefined : icon}
          tint="link"
          title={productName(type)}
          detail={owned ? packaging(owned) : "Not on your shelf"}
          value="Change"
          onPress={() => setOpen(true)}
        />
      </RowGroup>
      {!owned && (
        <FormField
          control={control}
          name="strength"
          label="Strength on the label"
          unit="%"
          keypad="decimal"
          selectTextOnFocus
        />
      )}
      <Sheet visible={open} title="Which product?" onClose={() => setOpen(false)}>
        {onShelf.length > 0 && (
          <>
            <SectionLabel>On your shelf</SectionLabel>
            <RowGroup>
              {onShelf.map((product) =>
                option(
                  { type: product.type, productId: product.id ?? null, strength: product.strengthPct },
                  packaging(product),
                ),
              )}
            </RowGroup>
            <SectionLabel>Something else</SectionLabel>
          </>
        )}
        <RowGroup>
          {types.map((other) =>
            option({ type: other, productId: null, strength: PRODUCTS[other].typicalPct }, PACKAGING[other].purpose),
          )}
        </RowGroup>
      </Sheet>
    </>
  );
}
