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
