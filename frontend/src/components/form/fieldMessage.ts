import type { FieldError, FieldValues } from "react-hook-form";
import { t } from "../../i18n";
import { validation } from "../../i18n/texts/en.json";
import type { SchemaForm } from "./useSchemaForm";

const isKnownKey = (key: string): key is keyof typeof validation =>
  Object.hasOwn(validation, key);

/** Translates a schema's message. `showLimit` writes the bound that was crossed. */
export function fieldMessage<Values extends FieldValues>(
  form: SchemaForm<Values>,
  name: string,
  error: FieldError | undefined,
  showLimit: (limit: number, isMinimum: boolean) => string = String,
): string | undefined {
  if (!error) return undefined;
  const key = error.message ?? "";
  const issue = form.schema
    .safeParse(form.getValues())
    .error?.issues.find(({ path }) => path.join(".") === name);
  let limit = "";
  if (issue?.code === "too_small")
    limit = showLimit(Number(issue.minimum), true);
  if (issue?.code === "too_big")
    limit = showLimit(Number(issue.maximum), false);
  return t(`validation.${isKnownKey(key) ? key : "invalid"}`, { limit });
}
