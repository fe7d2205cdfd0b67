import { object, type ObjectShape } from "yup";

const NOT_AN_OBJECT = "The request body must be a JSON object.";

/** Makes a function that checks a request's body and drops the fields that it does not name. */
export function bodyReader<Shape extends ObjectShape>(fields: Shape) {
  const schema = object(fields).typeError(NOT_AN_OBJECT).required(NOT_AN_OBJECT);
  return (body: unknown) => schema.validateSync(body, { stripUnknown: true });
}
