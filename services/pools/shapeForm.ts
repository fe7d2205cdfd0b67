import { object, type InferType } from "yup";
import { METRES_PER_FOOT, SHAPES, poolVolume, type Limits } from "@/engine";
import { oneOf } from "@/records/fields";
import { typedNumber } from "@/records/typedNumber";
import { rulesFor } from "./quantity";

const distance = (name: string, feet: Limits, metres: Limits) =>
  typedNumber(rulesFor(name, feet, "ft")).when("unit", ([unit], inFeet) =>
    unit === "m" ? typedNumber(rulesFor(name, metres, "m")) : inFeet,
  );

const side = distance("Size", { min: 1, max: 200 }, { min: 0.3, max: 60 });
const depth = distance("Depth", { min: 0.5, max: 16 }, { min: 0.1, max: 5 });

export const shapeForm = object({
  shape: oneOf(SHAPES).required(),
  unit: oneOf(["ft", "m"] as const).required(),
  length: side,
  width: side,
  shallow: depth,
  deep: depth,
});

export type ShapeForm = InferType<typeof shapeForm>;

/** Litres; null until every measurement that the shape needs is valid. */
export function volumeOfShape(typed: Partial<ShapeForm>): number | null {
  const needed = typed.shape === "round" ? { ...typed, width: typed.length } : typed;
  if (!shapeForm.isValidSync(needed)) return null;

  const { shape, unit, length, width, shallow, deep } = shapeForm.cast(needed);
  if (length === null || width === null || shallow === null) return null;
  const metres = unit === "ft" ? METRES_PER_FOOT : 1;
  return poolVolume({
    shape,
    lengthM: length * metres,
    widthM: width * metres,
    shallowM: shallow * metres,
    deepM: (deep ?? shallow) * metres,
  });
}
