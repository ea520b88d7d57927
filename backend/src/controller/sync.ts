import {
  MAX_PUSH_BYTES,
  MAX_UPLOAD_BYTES,
  uuid,
  type PullReply,
} from "@ride-tracker/core/contract";
import {
  SYNC_ENDPOINTS,
  type EndpointInput,
} from "@ride-tracker/core/sync-server";
import { z } from "zod";
import type { Context } from "../context";
import { bodyBudget } from "../http/bodyBudget";
import type { RateLimit } from "../security/rateLimit";
import { DERIVED_FIELDS } from "../service/derivedFields";
import { createSyncService } from "../service/sync";
import type { App } from "./types";

export const SYNC_RATE_LIMIT: RateLimit = {
  name: "sync",
  max: 1200,
  windowSec: 60,
};
const BYTES = "application/octet-stream";

export function syncController(app: App, context: Context): void {
  const service = createSyncService(context.syncRepository, context.now);
  app.addContentTypeParser(
    BYTES,
    { parseAs: "buffer" },
    (_request, body, done) => done(null, body),
  );
  app.addHook("onRequest", bodyBudget());

  for (const {
    method,
    path,
    summary,
    description,
    lists,
    query,
    body,
    reply,
    handle,
  } of SYNC_ENDPOINTS) {
    app.route({
      method,
      url: path,
      config: { rateLimit: SYNC_RATE_LIMIT },
      bodyLimit: method === "POST" ? MAX_UPLOAD_BYTES : MAX_PUSH_BYTES,
      schema: {
        summary,
        description,
        ...(path.includes(":id") && { params: z.object({ id: uuid }) }),
        ...(query && { querystring: query }),
        ...(body && { body }),
        ...(reply && { response: { 200: reply } }),
      },
      // Records were validated on the way in; checking them again would also strip derived fields.
      serializerCompiler: () => JSON.stringify,
      async handler({ userId, params, query, body }) {
        const answer = await handle(service, {
          userId,
          ...(params as object),
          query,
          body,
        } as EndpointInput);
        const derive = lists && DERIVED_FIELDS[lists];
        if (!derive) return answer;
        return {
          ...answer,
          records: await derive(context, userId, (answer as PullReply).records),
        };
      },
    });
  }
}
