import { z } from "zod";

const isObject = (value: unknown): value is Record<string, unknown> =>
  typeof value === "object" && value !== null && !Array.isArray(value);

const isValid = (schema: z.core.$ZodType, value: unknown): boolean =>
  z.validate(schema, upToFirstFault(schema, value));

/** `value`, with each list and map in it ending at its first invalid entry. */
function upToFirstFault(schema: z.core.$ZodType, value: unknown): unknown {
  if (typeof value !== "object") return value;
  if (schema instanceof z.ZodOptional)
    return upToFirstFault(schema.unwrap(), value);
  if (schema instanceof z.ZodUnion)
    return schema.options.reduce(
      (cut, option) => upToFirstFault(option, cut),
      value as unknown,
    );
  if (schema instanceof z.ZodArray && Array.isArray(value)) {
    const at = value.findIndex((item) => !isValid(schema.element, item));
    return at < 0
      ? value
      : [...value.slice(0, at), upToFirstFault(schema.element, value[at])];
  }
  if (!isObject(value)) return value;
  if (schema instanceof z.ZodRecord) {
    const key = Object.keys(value).find(
      (key) =>
        !isValid(schema.keyType, key) || !isValid(schema.valueType, value[key]),
    );
    return key === undefined ? value : { [key]: value[key] };
  }
  let cut = value;
  for (const field in schema instanceof z.ZodObject ? schema.shape : {}) {
    const part = upToFirstFault(
      (schema as z.ZodObject).shape[field],
      value[field],
    );
    if (part !== value[field]) cut = { ...cut, [field]: part };
  }
  return cut;
}

/** Like `safeParse`, which would describe every fault of a million-item list, and take a minute. */
export function parseToFirstFault<T>(
  schema: z.ZodType<T>,
  value: unknown,
): z.ZodSafeParseResult<T> {
  return schema.safeParse(upToFirstFault(schema, value));
}
