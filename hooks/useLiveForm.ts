import { yupResolver } from "@hookform/resolvers/yup";
import { useState } from "react";
import { useForm, useWatch, type DefaultValues, type FieldValues, type Resolver } from "react-hook-form";
import type { AnyObjectSchema, InferType } from "yup";

/** Long enough that the "0" on the way to "0.5" is not called a mistake. */
const ERROR_DELAY_MS = 700;

/** A form with no Save. `values` follows each key, and is null while any field is refused. */
export function useLiveForm<Schema extends AnyObjectSchema, Values extends FieldValues = InferType<Schema>>(
  schema: Schema,
  start: () => NoInfer<DefaultValues<Values>>,
) {
  const [defaultValues] = useState(start);
  const form = useForm<Values>({
    resolver: yupResolver(schema) as Resolver<Values>,
    defaultValues,
    mode: "onChange",
    delayError: ERROR_DELAY_MS,
  });
  const typed = useWatch({ control: form.control });
  const values: Values | null = schema.isValidSync(typed) ? schema.cast(typed) : null;
  return { form, values };
}
