import {
  MAX_PUSH_BYTES,
  Refusal,
  uuid,
  type PullReply,
} from "@ride-tracker/core/contract";
import {
  rangeOf,
  replyWith,
  SYNC_ENDPOINTS,
  type Slice,
  type SyncEndpoint,
  type SyncService,
} from "@ride-tracker/core/sync-server";
import type { FastifyReply, FastifyRequest } from "fastify";
import { z } from "zod";
import type { Context } from "../context";
import { BYTES_TYPE, JSON_TYPE, readBytes } from "../http/byteBodies";
import { BINARY_DISCOUNT, noteWork } from "../http/fairShare";
import { parseJsonBody, validatorCompiler } from "../http/validation";
import type { RateLimit } from "../security/rateLimit";
import { DERIVED_FIELDS } from "../service/derivedFields";
import { createSyncService } from "../service/sync";
import type { App } from "./types";

export const SYNC_RATE_LIMIT: RateLimit = {
  name: "sync",
  max: 1200,
  windowSec: 60,
};
/** Counted apart, so that a new phone's downloads never make a ride wait. */
const DOWNLOAD_RATE_LIMIT: RateLimit = {
  name: "download",
  max: 6000,
  windowSec: 60,
};

/** JSON is read as bytes too, so that it is parsed only in its sender's turn. */
function bodyFor(
  { body, maxBytes }: SyncEndpoint,
  { body: bytes, headers }: FastifyRequest,
): unknown {
  if (!body && !maxBytes) return undefined;
  const type = body ? JSON_TYPE : BYTES_TYPE;
  if (
    !(bytes instanceof Buffer) ||
    !headers["content-type"]?.toLowerCase().startsWith(type)
  )
    throw new Refusal(415, "unsupported_type", `The body must be ${type}.`);
  noteWork(body ? bytes.length : bytes.length / BINARY_DISCOUNT);
  return body ? parseJsonBody(body, bytes) : bytes;
}

async function answer(
  context: Context,
  service: SyncService,
  endpoint: SyncEndpoint,
  reply: FastifyReply,
): Promise<string | Uint8Array> {
  const { userId, protocolVersion, params, query, headers } = reply.request;
  const range = rangeOf(headers.range);
  const input = {
    id: (params as { id: string }).id,
    query,
    body: bodyFor(endpoint, reply.request),
    range,
  };
  const result = await endpoint.handle(
    service.accountOf(userId, protocolVersion),
    input,
  );
  if (!endpoint.reply) {
    const { status, contentRange, body } = replyWith(result as Slice, range);
    if (contentRange) reply.header("content-range", contentRange);
    reply.status(status);
    return body;
  }
  // The app derives these figures itself, and keeps every field that it is sent.
  const derive =
    protocolVersion === 1 && endpoint.lists && DERIVED_FIELDS[endpoint.lists];
  const derived = derive && {
    records: await derive(context, userId, (result as PullReply).records),
  };
  reply.type(JSON_TYPE);
  // Records were validated on the way in; checking them again would also strip derived fields.
  return JSON.stringify({ ...result, ...derived });
}

export function syncController(app: App, context: Context): void {
  const service = createSyncService(context);
  app.addContentTypeParser([BYTES_TYPE, JSON_TYPE], readBytes);
  app.addHook(
    "onRequest",
    async (_request, reply) =>
      void reply.header("x-content-type-options", "nosniff"),
  );

  for (const endpoint of SYNC_ENDPOINTS) {
    const {
      method,
      path,
      summary,
      description,
      query,
      body,
      maxBytes,
      keepsCutBody,
    } = endpoint;
    app.route({
      method,
      url: path,
      config: {
        rate: path.endsWith("/track") ? DOWNLOAD_RATE_LIMIT : SYNC_RATE_LIMIT,
        keepsCutBody,
      },
      // A page's security headers would be a tenth of a small part, and no browser shows these replies.
      helmet: false,
      bodyLimit: maxBytes ?? MAX_PUSH_BYTES,
      schema: {
        summary,
        description,
        ...(path.includes(":id") && { params: z.object({ id: uuid }) }),
        ...(query && { querystring: query }),
        ...(body && { body }),
        ...(endpoint.reply && { response: { 200: endpoint.reply } }),
      },
      validatorCompiler: (route) =>
        route.httpPart === "body"
          ? () => true
          : validatorCompiler(route as never),
      handler: ({ userId }, reply) =>
        context.fairShare.serve(userId, "sync", () =>
          answer(context, service, endpoint, reply),
        ),
    });
  }
}
