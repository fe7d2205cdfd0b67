import { boolean, mixed, number, string } from "yup";

const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const ZONED_TIME = /^\d{4}-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:\d\d)$/;
const STORED_TIME = /^(19|2\d)\d\d-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/;

export const id = () => string().lowercase().matches(UUID, "${path} must be a UUID");

/** Stored as UTC with milliseconds, so that times sort as text. */
export const instant = () =>
  string()
    .transform((value: unknown) => {
      if (typeof value !== "string") return value;
      return ZONED_TIME.test(value) ? (new Date(value).toJSON() ?? "invalid") : "invalid";
    })
    .matches(STORED_TIME, "${path} must be an ISO 8601 time with a zone");

/** PostgreSQL cannot store a NUL, and nobody means to type one. */
export const text = (maxLength: number) =>
  string()
    .transform((value: unknown) => (typeof value === "string" ? value.replaceAll("\0", "") : value))
    .max(maxLength);

export const between = (min: number, max: number, message = `\${path} must be ${min}–${max}`) =>
  number().typeError(message).min(min, message).max(max, message);

export const oneOf = <Choice extends string>(choices: readonly Choice[]) => string<Choice>().oneOf(choices);

export const flag = () => boolean().default(false);

/** Structured data that the engine or the coach wrote, kept as it is. */
export const document = <Shape extends object>() =>
  mixed((value): value is Shape => typeof value === "object")
    .nullable()
    .default(null);
