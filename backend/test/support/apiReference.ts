import {
  KIND_NAMES,
  publicRideSchema,
  pushRequestSchema,
  RECORD_SCHEMAS,
  userSchema,
} from "@ride-tracker/core/contract";
import { format } from "prettier";
import { z } from "zod";

const INTRODUCTION = `# API reference

Generated from the routes' schemas by \`npm run docs -w backend\`; a test fails when it is out of date.

Bodies are JSON unless a route says otherwise, and at most 1 MiB unless it names another size. Routes need
\`Authorization: Bearer ACCESS_TOKEN\` unless marked public. Rates count per account, or per network on a public route;
routes that name the same limit share it. Instants are written as \`2025-06-14T07:00:00.000Z\`.

Every failure has the body \`{ "error": { "code": "…", "message": "…" } }\`. Apps translate \`code\`; \`message\` is English.

| Status | Code on any route | Meaning |
| --- | --- | --- |
| 400 | \`invalid_request\` | The request does not fit its schema. |
| 401 | \`unauthorized\` | Refresh the access token, once. A 401 from the refresh ends the session. |
| 404 | \`not_found\` | Unknown, deleted, or not this account's. |
| 413 | \`too_large\` | Over a size limit. |
| 415 | \`unsupported_type\` | The route does not take this \`Content-Type\`. |
| 429 | \`rate_limited\` | Wait for \`Retry-After\` seconds. |
| 500 | \`server_error\` | Try again later. |
`;

const NAMED_TYPES = new Map<z.ZodType, string>([
  [userSchema, "User"],
  [publicRideSchema, "PublicRide"],
  [pushRequestSchema, "Push"],
  ...KIND_NAMES.map((kind) => [
    RECORD_SCHEMAS[kind],
    `${kind[0].toUpperCase()}${kind.slice(1)}Record`,
  ]),
]);
const FORMATS = {
  uuid: "Uuid",
  "date-time": "Instant",
  date: "Day",
  email: "Email",
};

function typeOf(schema) {
  if (schema.title) return schema.title;
  const choices = schema.anyOf ?? schema.oneOf;
  if (choices) return `(${choices.map(typeOf).join(" | ")})`;
  if ("const" in schema) return JSON.stringify(schema.const);
  if (schema.enum)
    return `(${schema.enum.map((value) => JSON.stringify(value)).join(" | ")})`;
  if (schema.prefixItems) return `[${schema.prefixItems.map(typeOf)}]`;
  if (schema.items) return `${typeOf(schema.items)}[]`;
  if (schema.properties) {
    const fields = Object.entries(schema.properties).map(
      ([name, field]) =>
        `${name}${schema.required?.includes(name) ? "" : "?"}: ${typeOf(field)}`,
    );
    if (schema.additionalProperties) fields.push("[field: string]: unknown");
    return `{ ${fields.join("; ")} }`;
  }
  if (schema.additionalProperties)
    return `Record<string, ${typeOf(schema.additionalProperties)}>`;
  return (
    FORMATS[schema.format] ?? [schema.type ?? "unknown"].flat().join(" | ")
  );
}

function declare(name, schema, io) {
  const override = ({ zodSchema, jsonSchema }) => {
    const title = NAMED_TYPES.get(zodSchema);
    if (title && title !== name) jsonSchema.title = title;
  };
  return `type ${name} = ${typeOf(z.toJSONSchema(schema, { io, override, unrepresentable: "any" }))};`;
}

const codeBlock = (lines) =>
  lines.length > 0 ? ["```ts", ...lines, "```"].join("\n") : "";
const sizeOf = (bytes) =>
  bytes < 2 ** 20
    ? `${bytes / 1024} KiB`
    : `${Math.floor(bytes / 2 ** 20)} MiB`;

function sectionOf({ method, url, schema, config, bodyLimit }) {
  const { summary, description, querystring, body, response } = schema;
  const limit = config?.rate;
  const terms = [
    config?.public && "Public.",
    limit && `Limit \`${limit.name}\`: ${limit.max} in ${limit.windowSec} s.`,
    bodyLimit && method !== "GET" && `At most ${sizeOf(bodyLimit)}.`,
  ];
  const types = [
    querystring && declare("Query", querystring, "input"),
    body && declare("Body", body, "input"),
    response?.[200] && declare("Reply", response[200], "output"),
  ];
  return [
    `### \`${method} ${url}\``,
    [summary.replace(/\.?$/, "."), description, ...terms]
      .filter(Boolean)
      .join(" "),
    codeBlock(types.filter(Boolean)),
  ].join("\n\n");
}

/** The text of docs/api.md. */
export function apiReference(routes) {
  const types = [...NAMED_TYPES].map(([schema, name]) =>
    declare(name, schema, "output"),
  );
  const parts = [
    INTRODUCTION,
    "## Routes",
    ...routes.map(sectionOf),
    "## Types",
    codeBlock(types),
  ];
  return format(parts.join("\n\n"), { parser: "markdown" });
}
