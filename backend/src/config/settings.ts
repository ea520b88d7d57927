import type { z } from "zod";

export type Variables = Record<string, string | undefined>;

/** Reads the variables named `prefix` plus a key of `schema`. An empty one counts as unset. */
export function parseSettings<Schema extends z.ZodObject>(
  schema: Schema,
  env: Variables,
  prefix = "",
): z.infer<Schema> {
  const given = Object.keys(schema.shape).map((key) => [
    key,
    env[prefix + key]?.trim() || undefined,
  ]);
  const settings = schema.safeParse(Object.fromEntries(given));
  if (settings.success) return settings.data;
  const [{ path, message }] = settings.error.issues;
  throw new Error(`${prefix}${String(path[0])} ${message}.`);
}
