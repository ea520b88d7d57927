import { parseToFirstFault, Refusal } from "@ride-tracker/core/contract";
import type { FastifySchemaCompiler } from "fastify";
import type { z } from "zod";

/** Some of a schema's messages are keys for the app's translations, like `notAnEmail`. */
function inWords(message: string): string {
  return /^\w+$/.test(message)
    ? message.replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`)
    : message;
}

function parsePart<T>(
  schema: z.ZodType<T>,
  value: unknown,
  part = "body",
): { value: T } | { error: Refusal } {
  const { data, error } = parseToFirstFault(schema, value);
  if (!error) return { value: data };
  const [{ path, message }] = error.issues;
  const field = [part, ...path.map(String)].join("/").slice(0, 200);
  return {
    error: new Refusal(
      400,
      "invalid_request",
      `The request's ${field} is not valid: ${inWords(message)}.`,
    ),
  };
}

export const validatorCompiler: FastifySchemaCompiler<z.ZodType> =
  ({ schema, httpPart }) =>
  (value) =>
    parsePart(schema, value, httpPart);

export function parseJsonBody<T>(schema: z.ZodType<T>, bytes: Buffer): T {
  let json: unknown;
  try {
    json = JSON.parse(bytes.toString());
  } catch {
    throw new Refusal(
      400,
      "invalid_request",
      "The request's body is not valid JSON.",
    );
  }
  const parsed = parsePart(schema, json);
  if ("error" in parsed) throw parsed.error;
  return parsed.value;
}
