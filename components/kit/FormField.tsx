import { useController, type Control, type FieldPath, type FieldValues } from "react-hook-form";
import { TextField, type TextFieldProps } from "./TextField";

export interface FormBinding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A TextField that keeps its text in a form, and shows the form's error for it. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  ...rest
}: FormBinding<Values, Output> & Omit<TextFieldProps, "value" | "onChangeText" | "onBlur" | "error">) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={String(value ?? "")}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error?.message}
      {...rest}
    />
  );
}
