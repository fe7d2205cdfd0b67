import { useController, type FieldValues } from "react-hook-form";
import { ChoiceGroup, type ChoiceGroupProps } from "./ChoiceGroup";
import type { FormBinding } from "./FormField";

/** A ChoiceGroup that keeps its choice in a form. */
export function FormChoice<Values extends FieldValues, Output>({
  control,
  name,
  ...rest
}: FormBinding<Values, Output> & Omit<ChoiceGroupProps<unknown>, "value" | "onChange" | "error">) {
  const { field, fieldState } = useController({ control, name });
  return <ChoiceGroup value={field.value} onChange={field.onChange} error={fieldState.error?.message} {...rest} />;
}
