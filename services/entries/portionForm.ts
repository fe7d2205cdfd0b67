import { number, object, string, type InferType } from "yup";
import {
  PRODUCTS,
  PRODUCT_TYPES,
  amountUnits,
  dosingStrength,
  strongestLabel,
  type Portion,
  type ProductType,
  type Situation,
} from "@/engine";
import { oneOf } from "@/records/fields";
import { typedNumber } from "@/records/typedNumber";
import { likelyProducts } from "../pools/presets";
import { rulesFor } from "../pools/quantity";
import { amountField, amountOf, findUnit, type TypedAmount } from "./amountForm";

/** What a form needs to know of a pool to take a product and an amount. */
export type Shelf = Pick<Situation, "pool" | "products" | "units">;

const strengthUpTo = (max: number) =>
  typedNumber(rulesFor("Strength", { min: 1, max }, "%")).required("Enter the percent on the label");

/** A product from the shelf, or else any type at the strength that the owner types. */
export const productChoiceForm = object({
  type: oneOf(PRODUCT_TYPES).required(),
  productId: string().nullable().defined(),
  strength: number()
    .required()
    .when(["type", "productId"], ([type, productId]) => strengthUpTo(productId ? 100 : strongestLabel(type))),
});

export type ProductChoice = InferType<typeof productChoiceForm>;

/** The owner's own product where they have that type, and at that strength if one is given. */
export function choiceOf({ products }: Shelf, type: ProductType, strengthPct?: number): ProductChoice {
  const isAsStrong = (pct: number) => dosingStrength(type, pct) === dosingStrength(type, strengthPct ?? pct);
  const owned = products.find((product) => product.type === type && isAsStrong(product.strengthPct));
  return {
    type,
    productId: owned?.id ?? null,
    strength: owned?.strengthPct ?? strengthPct ?? PRODUCTS[type].typicalPct,
  };
}

/** The first of `types` that the owner has, or else the first of them. */
function preferredChoice(shelf: Shelf, types: readonly [ProductType, ...ProductType[]]): ProductChoice {
  const isOwned = (type: ProductType) => shelf.products.some((product) => product.type === type);
  return choiceOf(shelf, types.find(isOwned) ?? types[0]);
}

export const ownedProduct = ({ products }: Shelf, { productId }: Pick<ProductChoice, "productId">) =>
  products.find(({ id }) => id === productId);

export const unitsFor = (shelf: Shelf, choice: Pick<ProductChoice, "type" | "productId">) =>
  amountUnits(choice.type, shelf.units, ownedProduct(shelf, choice));

export const portionForm = (shelf: Shelf) =>
  productChoiceForm.shape({
    unit: string<TypedAmount["unit"]>().required(),
    amount: number()
      .required()
      .when(["type", "productId", "unit"], ([type, productId, unit]) =>
        amountField(shelf.pool.volumeL, findUnit(unitsFor(shelf, { type, productId }), unit)),
      ),
  });

export type TypedPortion = ProductChoice & TypedAmount;

/** The product that this water gets most often, with no amount yet. */
export function emptyPortion(shelf: Shelf) {
  const choice = preferredChoice(shelf, likelyProducts(shelf.pool.kind, shelf.pool.sanitizer));
  return { ...choice, unit: unitsFor(shelf, choice)[0]?.unit, amount: undefined };
}

export const portionOf = (shelf: Shelf, typed: TypedPortion): Portion => ({
  type: typed.type,
  strengthPct: dosingStrength(typed.type, typed.strength),
  amount: amountOf(typed, unitsFor(shelf, typed)),
});
