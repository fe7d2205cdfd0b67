import { ValidationError, object, type ObjectShape } from "yup";
import { ApiError } from "./errors";

const NOT_AN_OBJECT = "The request body must be a JSON object.";

/** Makes a function that checks a request's body and drops the fields that it does not name. */
export function bodyReader<Shape extends ObjectShape>(fields: Shape) {
  const schema = object(fields).typeError(NOT_AN_OBJECT).required(NOT_AN_OBJECT);
  return (body: unknown) => {
    try {
      return schema.validateSync(body, { stripUnknown: true });
    } catch (error) {
      // yup throws a TypeError when it trims or lowercases what is not text.
      throw new ApiError(
        "invalid_request",
        error instanceof ValidationError ? error.message : "A field has the wrong type.",
      );
    }
  };
}
