import { number, object, reach, string, type Schema } from "yup";
import { KILOGRAMS_PER, LITRES_PER, formatNumber, type Limits } from "@/engine";
import { typedNumber, type NumberRules } from "@/records/typedNumber";

/** Each unit by its name on screen, with its size in the unit that is stored: litres, kilograms or grams an hour. */
const UNIT_SIZES = {
  "US gal": LITRES_PER.gal,
  "UK gal": LITRES_PER.ukGal,
  gal: LITRES_PER.gal,
  "fl oz": LITRES_PER.flOz,
  L: 1,
  ...KILOGRAMS_PER,
  "lb a day": KILOGRAMS_PER.lb / KILOGRAMS_PER.g / 24,
  "g an hour": 1,
  "%": 1,
};

export type Unit = keyof typeof UNIT_SIZES;

/** A number in a unit that the owner chooses. */
export interface Quantity {
  amount: number | null;
  unit: Unit;
}

/** A common quantity, offered as a chip. */
export interface Preset extends Quantity {
  name?: string;
}

export const quantityText = ({ amount, unit }: { amount: number | string | null; unit: string }) =>
  `${amount ?? ""}${unit === "%" ? "" : " "}${unit}`;

/** An empty quantity is 0. */
export const sizeOf = ({ amount, unit }: Quantity) => (amount ?? 0) * UNIT_SIZES[unit];

/** By default, only floating-point dust is rounded off. */
export const amountIn = (unit: Unit, size: number, digits = 12) =>
  Number((size / UNIT_SIZES[unit]).toPrecision(digits));

/** A stored size as the owner would say it: the preset that it came from, or else a number of `unit`. */
export function quantityOf(size: number, unit: Unit, presets: Preset[]): Quantity {
  const preset = presets.find((candidate) => Math.abs(sizeOf(candidate) / size - 1) < 0.005);
  return preset ? { amount: preset.amount, unit: preset.unit } : { amount: amountIn(unit, size, 4), unit };
}

/** The limits that a record's schema sets on one of its numbers, so that a form need not repeat them. */
export function limitsOf(recordSchema: Schema, path: string): Limits {
  const { tests } = (reach(recordSchema, path) as Schema).describe();
  const bound = (name: keyof Limits) => Number(tests.find((test) => test.name === name)?.params?.[name]);
  return { min: bound("min"), max: bound("max") };
}

/** "Pump time must be 1–24 hours". */
export function rulesFor(name: string, { min, max }: Limits, unit: string, coarse = false): NumberRules {
  const range = `${formatNumber(min, 2)}–${formatNumber(max, 2)}`;
  return { min, max, coarse, rangeMessage: `${name} must be ${quantityText({ amount: range, unit })}` };
}

interface QuantityRules {
  name: string;
  /** In the stored unit. */
  limits: Limits;
  /** What to say when it is left empty. Without this it may be. */
  missing?: string;
  /** Measured in whole units. */
  coarse?: boolean;
}

/** A form field for a quantity, which states its limits in the chosen unit. */
export function typedQuantity({ name, limits, missing, coarse }: QuantityRules) {
  const steps = coarse ? 1 : 100;
  const amountField = (unit: Unit) => {
    const min = Math.ceil(amountIn(unit, limits.min * steps)) / steps;
    const max = Math.floor(amountIn(unit, limits.max));
    const field = typedNumber(rulesFor(name, { min, max }, unit, coarse));
    return missing ? field.required(missing) : field;
  };
  return object({
    unit: string<Unit>().required(),
    amount: number()
      .nullable()
      .defined()
      .when("unit", ([unit]: Unit[], unchanged) => (unit ? amountField(unit) : unchanged)),
  });
}
