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
} from "@ride-tracker/core/sync-server";
import { z } from "zod";
import type { Context } from "../context";
import { bodyBudget } from "../http/bodyBudget";
import { BYTES_TYPE, readBytes } from "../http/byteBodies";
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

export function syncController(app: App, context: Context): void {
  const service = createSyncService(context.syncRepository, context.now);
  app.addContentTypeParser(BYTES_TYPE, readBytes);
  app.addHook("onRequest", bodyBudget());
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
      lists,
      query,
      body,
      maxBytes,
      keepsCutBody,
    } = endpoint;
    app.route({
      method,
      url: path,
      config: {
        rateLimit: path.endsWith("/track")
          ? DOWNLOAD_RATE_LIMIT
          : SYNC_RATE_LIMIT,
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
      // Records were validated on the way in; checking them again would also strip derived fields.
      serializerCompiler: () => JSON.stringify,
      async handler(
        { userId, protocolVersion, params, query, body, headers },
        reply,
      ) {
        if (maxBytes && !(body instanceof Uint8Array))
          throw new Refusal(
            415,
            "unsupported_type",
            `An upload must be ${BYTES_TYPE}.`,
          );
        const range = rangeOf(headers.range);
        const { id } = params as { id: string };
        const answer = await endpoint.handle(
          service.accountOf(userId, protocolVersion),
          { id, query, body, range },
        );
        if (!endpoint.reply) {
          const {
            status,
            contentRange,
            body: bytes,
          } = replyWith(answer as Slice, range);
          if (contentRange) reply.header("content-range", contentRange);
          reply.status(status);
          return bytes;
        }
        // The app derives these figures itself, and keeps every field that it is sent.
        const derive = protocolVersion === 1 && lists && DERIVED_FIELDS[lists];
        if (!derive) return answer;
        return {
          ...answer,
          records: await derive(context, userId, (answer as PullReply).records),
        };
      },
    });
  }
}
