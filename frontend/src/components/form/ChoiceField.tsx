import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { ChipChoice, OptionCards, Segments, type Option } from "../Choices";
import { Field, type FieldProps } from "./Field";
import { fieldMessage } from "./fieldMessage";
import { useField } from "./useField";

const CONTROLS = { chips: ChipChoice, cards: OptionCards, segments: Segments };

interface ChoiceOptions {
  options: readonly Option<unknown>[];
  variant?: keyof typeof CONTROLS;
}

export function ChoiceField<Values extends FieldValues>({
  form,
  name,
  options,
  variant = "chips",
  ...texts
}: FieldProps<Values> & ChoiceOptions): ReactNode {
  const { field, fieldState } = useField(form, name);
  const Control = CONTROLS[variant];
  return (
    <Field {...texts} error={fieldMessage(form, name, fieldState.error)}>
      <Control<unknown>
        label={texts.label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}
