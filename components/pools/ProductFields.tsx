import { useState } from "react";
import { useFieldArray, useFormState, useWatch } from "react-hook-form";
import { Row, RowGroup, Sheet, Stack } from "@/components/kit";
import { PRODUCT_TYPES, type ProductType, type Units } from "@/engine";
import { usePoolFields } from "@/hooks/usePoolForm";
import { likelyProducts } from "@/services/pools/presets";
import { typicalProduct } from "@/services/pools/productForm";
import { ProductDetails } from "./ProductDetails";
import { OwnedRow, productRow } from "./ProductRow";

/** The shelf: a tick for each likely product, with one product's details open at a time. */
export function ProductFields({ units }: { units: Units }) {
  const { control } = usePoolFields();
  const { append, remove } = useFieldArray({ control, name: "products" });
  const [kind, sanitizer, entries] = useWatch({ control, name: ["kind", "sanitizer", "products"] });
  const { errors } = useFormState({ control, name: "products" });
  const owned = entries.map(({ type }) => type);

  // A product stays in its place after it is unticked, so that nothing moves under the thumb.
  const [listed, setListed] = useState(() => [...new Set([...likelyProducts(kind, sanitizer), ...owned])]);
  const [open, setOpen] = useState(owned.length === 1 ? owned[0] : undefined);
  const [browsing, setBrowsing] = useState(false);
  const refused = owned.find((_, index) => errors.products?.[index]);
  if (refused && refused !== open) setOpen(refused);

  function add(type: ProductType) {
    append(typicalProduct(type, units), { shouldFocus: false });
    setListed([...new Set([...listed, type])]);
    setOpen(type);
    setBrowsing(false);
  }

  const rows = listed.map((type) => {
    const index = owned.indexOf(type);
    const entry = entries[index];
    if (!entry) return <Row key={type} {...productRow(type)} checked={false} onPress={() => add(type)} />;
    return (
      <Stack key={type} gap="none">
        <OwnedRow
          entry={entry}
          onOpen={type === open ? undefined : () => setOpen(type)}
          onRemove={() => remove(index)}
        />
        {type === open && <ProductDetails key={index} index={index} entry={entry} units={units} />}
      </Stack>
    );
  });
  const openAt = listed.findIndex((type) => type === open && owned.includes(type));
  const unlisted = PRODUCT_TYPES.filter((type) => !listed.includes(type));

  return (
    <>
      <RowGroup>{rows.slice(0, Math.max(0, openAt))}</RowGroup>
      <RowGroup selected>{rows[openAt]}</RowGroup>
      <RowGroup>
        {rows.slice(openAt + 1)}
        {unlisted.length > 0 && <Row icon="add" title="Add another product" onPress={() => setBrowsing(true)} />}
      </RowGroup>
      <Sheet visible={browsing} title="Add a product" onClose={() => setBrowsing(false)}>
        <RowGroup>
          {unlisted.map((type) => (
            <Row key={type} {...productRow(type)} onPress={() => add(type)} />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}
