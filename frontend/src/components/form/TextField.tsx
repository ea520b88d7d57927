import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { Input, type InputProps } from "../Input";
import { Field, type FieldProps } from "./Field";
import { fieldMessage } from "./fieldMessage";
import { useField } from "./useField";

export function TextField<Values extends FieldValues>({
  form,
  name,
  label,
  hideLabel,
  hint,
  ...input
}: FieldProps<Values> & InputProps): ReactNode {
  const { field, fieldState } = useField(form, name);
  return (
    <Field
      label={label}
      hideLabel={hideLabel}
      hint={hint}
      error={fieldMessage(form, name, fieldState.error)}
    >
      <Input
        aria-label={label}
        {...input}
        ref={field.ref}
        value={String(field.value ?? "")}
        invalid={fieldState.invalid}
        onChangeText={field.onChange}
        onBlur={(event) => {
          field.onBlur();
          input.onBlur?.(event);
        }}
      />
    </Field>
  );
}
