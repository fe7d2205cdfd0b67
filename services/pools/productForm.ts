import { boolean, object, string, type InferType } from "yup";
import {
  LABEL_VARIANTS,
  PRODUCTS,
  PRODUCT_TYPES,
  strengthFromLabel,
  strongestLabel,
  type ContainerUnit,
  type ProductType,
  type Units,
} from "@/engine";
import { oneOf } from "@/records/fields";
import type { Product } from "@/records/schemas";
import { dotted } from "../wording";
import { containerPresets, tabletPresets, usualStrength } from "./presets";
import { amountIn, quantityOf, quantityText, sizeOf, typedQuantity, type Quantity, type Unit } from "./quantity";

/** A product as it will be stored. One that is not on the shelf yet has no id. */
export type ProductDraft = Omit<Product, "id" | "poolId" | "updatedAt" | "deleted"> & { id?: string };

const NO_WEIGHT: Quantity = { amount: null, unit: "g" };

/** A container is stored in gallons, litres, pounds or kilograms. */
const STORED_UNITS: Partial<Record<Unit, ContainerUnit>> = { gal: "gal", "fl oz": "gal", L: "L", lb: "lb", oz: "lb" };

const variantOf = (type: ProductType, variant: boolean) => (variant ? LABEL_VARIANTS[type] : undefined);

// From 2%, so that no conversion takes it under the 1% that can be stored.
const strengthUpTo = (max: number) =>
  typedQuantity({ name: "Strength", limits: { min: 2, max }, missing: "Enter the percent on the label" });

/** A product as its label words it. */
export const productForm = object({
  productId: string(),
  type: oneOf(PRODUCT_TYPES).required(),
  label: string().defined(),
  /** Whether the label is of the product's second kind, such as laundry bleach. */
  variant: boolean().required(),
  strength: strengthUpTo(100).when(["type", "variant"], ([type, variant]) =>
    strengthUpTo(strongestLabel(type, variantOf(type, variant))),
  ),
  container: typedQuantity({ name: "Size", limits: { min: 0.05, max: 250 }, missing: "Enter the size on the label" }),
  tablet: typedQuantity({ name: "A tablet", limits: { min: 0.001, max: 1 } }),
});

export type TypedProduct = InferType<typeof productForm>;

/** The product as shops most often sell it. */
export const typicalProduct = (type: ProductType, units: Units): TypedProduct => ({
  type,
  label: "",
  variant: false,
  strength: usualStrength(type, false),
  container: containerPresets(type, units)[0] ?? NO_WEIGHT,
  tablet: tabletPresets(type, units)[0] ?? NO_WEIGHT,
});

export function typedProductOf(product: ProductDraft, units: Units): TypedProduct {
  const { id, type, label, strengthPct, tabletGrams } = product;
  const variant = variantOf(type, label === LABEL_VARIANTS[type]?.name);
  const tablets = tabletPresets(type, units);
  return {
    productId: id,
    type,
    label: variant ? "" : label,
    variant: variant !== undefined,
    strength: { amount: variant?.toLabel(strengthPct) ?? strengthPct, unit: "%" },
    container: { amount: product.containerSize, unit: product.containerUnit },
    tablet: tabletGrams ? quantityOf(tabletGrams / 1000, (tablets[0] ?? NO_WEIGHT).unit, tablets) : NO_WEIGHT,
  };
}

/** Takes what `productForm` has read. */
export function productDraftOf({
  productId,
  type,
  label,
  strength,
  container,
  tablet,
  ...typed
}: TypedProduct): ProductDraft {
  const variant = variantOf(type, typed.variant);
  const containerUnit = STORED_UNITS[container.unit] ?? "kg";
  return {
    id: productId,
    type,
    label: variant?.name ?? label,
    strengthPct: strengthFromLabel(type, sizeOf(strength), variant),
    containerSize: amountIn(containerUnit, sizeOf(container), 5),
    containerUnit,
    tabletGrams: amountIn("g", sizeOf(tablet), 3) || null,
  };
}

/** "Laundry bleach · 6% · 121 fl oz". */
export function describeProduct({ type, variant, strength, container }: TypedProduct): string {
  const amounts = [strength, container].filter(({ amount }) => amount).map(quantityText);
  return dotted(variantOf(type, variant)?.name, ...amounts);
}

/** Says so when plans will show another percent than the label does. */
export function strengthNote(typed: TypedProduct): string | undefined {
  if (!productForm.isValidSync(typed)) return undefined;
  const read = productForm.cast(typed);
  const { strengthPct } = productDraftOf(read);
  if (strengthPct === read.strength.amount) return undefined;
  return `Plans count this as ${strengthPct}% ${PRODUCTS[read.type].effects.fc ? "available chlorine" : "active ingredient"}.`;
}
