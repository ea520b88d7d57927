import { toInstant } from "@ride-tracker/core/contract";
import { parseISO } from "date-fns/parseISO";
import { useState, type ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { useFormat } from "../../i18n";
import { Button } from "../Button";
import { DayCalendar, dayOf } from "../DayCalendar";
import { Field, type FieldProps } from "./Field";
import { useField } from "./useField";

/** The form holds an instant: noon of an earlier day, and for today the present. Without one it means now. */
export function PastDayField<Values extends FieldValues>({
  form,
  name,
  label,
  notBefore,
}: FieldProps<Values> & { notBefore?: string }): ReactNode {
  const format = useFormat();
  const { field } = useField(form, name);
  const [isOpen, setOpen] = useState(false);
  const [today] = useState(() => dayOf(Date.now()));
  const day = field.value ? dayOf(field.value as string) : today;
  const shown = format.date(parseISO(day));
  function pick(picked: string): void {
    if (picked !== day)
      field.onChange(
        toInstant(
          picked === today ? Date.now() : parseISO(`${picked}T12:00`).getTime(),
        ),
      );
    setOpen(false);
  }
  return (
    <Field label={label}>
      <Button
        variant="plain"
        size="small"
        icon="calendar"
        label={shown}
        aria-label={`${label}: ${shown}`}
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
      />
      {isOpen && (
        <DayCalendar
          chosen={{ firstDay: day, lastDay: day }}
          allowed={{ firstDay: notBefore && dayOf(notBefore), lastDay: today }}
          onPick={pick}
        />
      )}
    </Field>
  );
}
