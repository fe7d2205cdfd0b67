import { StyleSheet } from "react-native";
import { Row, Tappable, Tick, type IconName } from "@/components/kit";
import type { ProductType } from "@/engine";
import { PACKAGING, productName } from "@/services/pools/presets";
import { describeProduct, type TypedProduct } from "@/services/pools/productForm";

const ICONS: Record<ProductType, IconName> = {
  liquid_chlorine: "water-outline",
  trichlor_tab: "disc-outline",
  cal_hypo: "sparkles-outline",
  dichlor: "sparkles-outline",
  muriatic_acid: "flask-outline",
  dry_acid: "trending-down-outline",
  baking_soda: "cube-outline",
  soda_ash: "trending-up-outline",
  borax: "trending-up-outline",
  calcium_chloride: "diamond-outline",
  cya: "sunny-outline",
  salt: "bag-outline",
  bromine_tab: "disc-outline",
  sodium_bromide: "beaker-outline",
  mps: "flash-outline",
};

/** What every row of a product shows. */
export const productRow = (type: ProductType) => ({
  icon: ICONS[type],
  title: productName(type),
  detail: PACKAGING[type].purpose,
});

interface OwnedRowProps {
  entry: TypedProduct;
  /** Left out while its details are open. */
  onOpen?: () => void;
  onRemove: () => void;
}

/** A product on the shelf. The row opens its details, and the tick takes it off. */
export function OwnedRow({ entry, onOpen, onRemove }: OwnedRowProps) {
  const row = productRow(entry.type);
  return (
    <Row
      {...row}
      tint="link"
      detail={onOpen ? describeProduct(entry) : row.detail}
      onPress={onOpen}
      trailing={
        <Tappable role="checkbox" aria-checked label={row.title} onPress={onRemove} style={styles.tick}>
          <Tick checked />
        </Tappable>
      }
    />
  );
}

const styles = StyleSheet.create({
  tick: { alignItems: "flex-end", justifyContent: "center" },
});
