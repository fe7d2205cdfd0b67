import { array, boolean, object, type InferType } from "yup";
import { FILTERS, POOL_KINDS, SANITIZERS, SURFACES, VOLUME_LIMITS_L } from "@/engine";
import { oneOf, text } from "@/records/fields";
import { MAX_NAME_LENGTH, poolSchema } from "@/records/schemas";
import { typedNumber } from "@/records/typedNumber";
import { productForm } from "./productForm";
import { limitsOf, rulesFor, typedQuantity } from "./quantity";

const shortText = () => text(MAX_NAME_LENGTH).trim().max(MAX_NAME_LENGTH, "Use ${max} characters at most");

const poolNumber = (path: string, name: string, unit: string) =>
  typedNumber(rulesFor(name, limitsOf(poolSchema, path), unit));

export const volumeForm = typedQuantity({
  name: "Volume",
  limits: VOLUME_LIMITS_L,
  coarse: true,
  missing: "Enter the volume, or work it out from the shape",
});

const equipmentForm = object({
  filter: oneOf(FILTERS).nullable().defined(),
  pumpHours: poolNumber("equipment.pumpHours", "Pump time", "hours"),
  heater: boolean().nullable().defined(),
  cover: boolean().nullable().defined(),
  cell: typedQuantity({ name: "Output", limits: limitsOf(poolSchema, "equipment.cellGramsPerHour") }),
});

const targetsForm = object({
  fc: poolNumber("targets.fc", "The target", "ppm"),
  saltMin: poolNumber("targets.saltMin", "Salt", "ppm"),
  saltMax: poolNumber("targets.saltMax", "Salt", "ppm").test(
    "above-lowest",
    "The highest must be above the lowest",
    (highest, { parent }) => highest === null || highest > (parent.saltMin ?? 0),
  ),
  salt: poolNumber("targets.salt", "Salt", "ppm").test(
    "within-range",
    "The target must be between the lowest and the highest",
    (salt, { parent }) => salt === null || (salt >= (parent.saltMin ?? salt) && salt <= (parent.saltMax ?? salt)),
  ),
});

/** Everything that Setup asks, and that an edit can change. */
export const poolForm = poolSchema.pick(["lat", "lon"]).shape({
  name: shortText().required("Give it a name, like Backyard"),
  kind: oneOf(POOL_KINDS).required(),
  surface: oneOf(SURFACES).required("Choose the closest surface"),
  volume: volumeForm,
  sanitizer: oneOf(SANITIZERS).required(),
  equipment: equipmentForm.when("sanitizer", ([sanitizer], all) => (sanitizer === "salt" ? all : all.omit(["cell"]))),
  postcode: shortText().defined(),
  country: text(2)
    .nullable()
    .defined()
    .when("postcode", ([postcode], country) => (postcode ? country.required("Choose the country") : country)),
  products: array(productForm).required(),
  targets: targetsForm,
});

export type PoolForm = InferType<typeof poolForm>;

/** The form is filled in, checked and saved a part at a time. */
export const PART_FIELDS = {
  basics: ["name", "kind", "surface"],
  size: ["volume"],
  care: ["sanitizer", "equipment"],
  place: ["lat", "lon", "postcode", "country"],
  products: ["products"],
  targets: ["targets"],
} satisfies Record<string, (keyof PoolForm)[]>;

export type PoolPart = keyof typeof PART_FIELDS;
