import { zodResolver } from "@hookform/resolvers/zod";
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type UseFormReturn,
} from "react-hook-form";
import type { z } from "zod";

/** A react-hook-form form that knows its schema, so that a field's message can name the limit. */
export type SchemaForm<Values extends FieldValues> = UseFormReturn<Values> & {
  schema: z.ZodType<Values, Values>;
};

export function useSchemaForm<Values extends FieldValues>(
  schema: z.ZodType<Values, Values>,
  defaultValues: NoInfer<DefaultValues<Values>>,
): SchemaForm<Values> {
  const form = useForm<Values>({
    resolver: zodResolver(schema),
    defaultValues,
  });
  return Object.assign(form, { schema });
}

/** Only what the rider has changed, so that saving undoes nothing that another phone has changed meanwhile. */
export function changedValues<Values extends FieldValues>(
  form: SchemaForm<Values>,
  values: Values,
): Partial<Values> {
  const opened: FieldValues = form.formState.defaultValues ?? {};
  const changed = Object.entries(values).filter(
    ([field, value]) => value !== opened[field],
  );
  return Object.fromEntries(changed) as Partial<Values>;
}
