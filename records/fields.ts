import { boolean, mixed, number, string } from "yup";
import { parseTypedNumber } from "./typedNumber";

const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const ZONED_TIME = /^\d{4}-\d\d-\d\d[T ]\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:?\d\d)$/i;
const STORED_TIME = /^(19|2\d)\d\d-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/;

export const id = () => string().lowercase().matches(UUID, "${path} must be a UUID");

/** Stored as UTC with milliseconds, so that times sort as text. */
export const instant = () =>
  string()
    .transform((value: unknown) => {
      if (typeof value !== "string") return value;
      return ZONED_TIME.test(value.trim()) ? (new Date(value.trim()).toJSON() ?? "invalid") : "invalid";
    })
    .matches(STORED_TIME, "${path} must be an ISO 8601 time with a zone");

/** PostgreSQL cannot store a NUL, and nobody means to type one. */
export const text = (maxLength: number) =>
  string()
    .transform((value: unknown) => (typeof value === "string" ? value.replaceAll("\0", "") : value))
    .max(maxLength);

/** A number that comes as text is read as a form would read it. */
export function between(
  min: number,
  max: number,
  rangeMessage = `\${path} must be ${min}–${max}`,
  { coarse = false } = {},
) {
  const read = (typed: string) => parseTypedNumber(typed, { min, max, rangeMessage, coarse });
  return number()
    .transform((parsed: number, sent: unknown) => (typeof sent === "string" ? (read(sent).value ?? NaN) : parsed))
    .typeError(({ originalValue, path }) =>
      (read(String(originalValue)).problem ?? rangeMessage).replace("${path}", path),
    )
    .min(min, rangeMessage)
    .max(max, rangeMessage);
}

/** In any case, and with any spaces around it. */
export const oneOf = <Choice extends string>(choices: readonly Choice[]) =>
  string<Choice>()
    .transform(
      (sent: unknown) => choices.find((choice) => choice.toLowerCase() === String(sent).trim().toLowerCase()) ?? sent,
    )
    .oneOf(choices);

export const flag = () => boolean().default(false);

/** Structured data that the engine or the coach wrote, kept as it is. */
export const document = <Shape extends object>() =>
  mixed((value): value is Shape => typeof value === "object")
    .nullable()
    .default(null);
