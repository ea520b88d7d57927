import {
  parseTypedNumber,
  toShown,
  toStored,
  type MetricUnit,
} from "@ride-tracker/core/units";
import { useState, type ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../i18n";
import { Input, type InputProps } from "../Input";
import { Text } from "../Text";
import { Field, type FieldProps } from "./Field";
import { fieldMessage } from "./fieldMessage";
import { useField } from "./useField";

interface NumberOptions {
  /** The unit that the form stores. An imperial rider sees and types their own. */
  unit?: MetricUnit;
  /** Shown after a number that needs no conversion, such as "bpm". */
  suffix?: string;
  /** The schema wants a whole number; miles are rounded to whole kilometers. */
  whole?: boolean;
}

/** The form holds a metric number, `null` when empty, or the typed text while it is no number. */
export function NumberField<Values extends FieldValues>(
  props: FieldProps<Values> & NumberOptions & InputProps,
): ReactNode {
  const { form, name, label, hideLabel, hint, unit, suffix, whole, ...input } =
    props;
  const { t } = useTranslation();
  const format = useFormat();
  const { units } = format;
  const { field, fieldState } = useField(form, name);
  const value: unknown = field.value;
  const [typed, setTyped] = useState<{
    text: string;
    value: unknown;
    units: string;
  }>();

  const isConverted = unit !== undefined && units === "imperial";
  const decimals = whole && !(isConverted && unit === "mm") ? 0 : 2;
  const unitName = unit ? format.unitName(unit) : suffix;
  const shown = (stored: number): number =>
    unit ? toShown(stored, unit, units) : stored;
  const written =
    typeof value === "number"
      ? format.plainNumber(shown(value), decimals)
      : String(value ?? "");
  const text =
    typed && typed.value === value && typed.units === units
      ? typed.text
      : written;

  function onChangeText(next: string): void {
    const { value: number, problem } = parseTypedNumber(next);
    let stored = problem ? next : number;
    if (isConverted && typeof stored === "number") {
      stored = toStored(stored, unit, units);
      if (whole) stored = Math.round(stored);
    }
    setTyped({ text: next, value: stored, units });
    field.onChange(stored);
  }

  // Rounded inwards, so that typing the limit as shown is accepted.
  function showLimit(limit: number, isMinimum: boolean): string {
    const inwards = (isMinimum ? Math.ceil : Math.floor)(shown(limit));
    return [format.plainNumber(inwards), unitName].filter(Boolean).join(" ");
  }

  const { problem } = parseTypedNumber(text);
  const error =
    fieldState.error && problem
      ? t(`validation.${problem}`)
      : fieldMessage(form, name, fieldState.error, showLimit);
  return (
    <Field label={label} hideLabel={hideLabel} hint={hint} error={error}>
      <Input
        aria-label={label}
        inputMode={decimals === 0 ? "numeric" : "decimal"}
        maxLength={20}
        right={unitName ? <Text color="secondary">{unitName}</Text> : null}
        {...input}
        ref={field.ref}
        value={text}
        invalid={fieldState.invalid}
        onChangeText={onChangeText}
        onBlur={field.onBlur}
      />
    </Field>
  );
}
