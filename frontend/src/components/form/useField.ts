import {
  useController,
  type FieldPath,
  type FieldValues,
  type UseControllerReturn,
} from "react-hook-form";
import type { SchemaForm } from "./useSchemaForm";

/** A controller whose error clears as soon as it is put right, also in a form that checks one field at a time. */
export function useField<Values extends FieldValues>(
  form: SchemaForm<Values>,
  name: FieldPath<Values>,
): UseControllerReturn<Values> {
  const controller = useController({ control: form.control, name });
  const { field, fieldState } = controller;
  function onChange(value: unknown): void {
    field.onChange(value);
    if (fieldState.invalid) void form.trigger(name);
  }
  return { ...controller, field: { ...field, onChange } };
}
