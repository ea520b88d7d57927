import type { z } from "zod";
import {
  KINDS,
  KIND_NAMES,
  PULL_REPLY_SCHEMAS,
  PUSH_REPLY_SCHEMAS,
  checkpointQuerySchema,
  headsReplySchema,
  pullQuerySchema,
  pushRequestSchema,
  type KindName,
  type PushRequest,
} from "../contract";
import type { SyncService } from "./service";

export interface EndpointInput {
  userId: string;
  /** The `:id` in the path. */
  id: string;
  query: Partial<z.infer<typeof pullQuerySchema>>;
  body: unknown;
}

export interface SyncEndpoint {
  method: "GET" | "PUT" | "POST";
  path: string;
  summary: string;
  description?: string;
  /** The kind whose records a `GET` lists. */
  lists?: KindName;
  query?: z.ZodType;
  /** A `POST` takes bytes and has none. */
  body?: z.ZodType;
  /** An endpoint that answers with bytes has none. */
  reply?: z.ZodType;
  /** Takes input that has passed `query` and `body`. */
  handle(service: SyncService, input: EndpointInput): Promise<object>;
}

/** Served alike by the backend and by the in-memory API. */
export const SYNC_ENDPOINTS: SyncEndpoint[] = [
  {
    method: "GET",
    path: "/sync",
    summary: "The newest cursor of each kind of record",
    query: checkpointQuerySchema,
    reply: headsReplySchema,
    handle: (service, { userId, query }) =>
      service.heads(userId, query.checkpoint),
  },
  {
    method: "POST",
    path: "/rides/sync",
    summary: "Store a ride with its track",
    description:
      "The body is `application/octet-stream`: two big-endian 32-bit lengths; the body of a `PUT /rides` with one change, deflated; the encoded track; and the FIT file, if the ride came from one.",
    reply: PUSH_REPLY_SCHEMAS.ride,
    handle: (service, { userId, body }) => service.upload(userId, body),
  },
  ...(["track", "original"] as const).map((type): SyncEndpoint => ({
    method: "GET",
    path: `/rides/:id/${type}`,
    summary:
      type === "track"
        ? "A ride's encoded track"
        : "The FIT file that a ride came from",
    handle: (service, { userId, id }) => service.file(userId, id, type),
  })),
  ...KIND_NAMES.flatMap((kind): SyncEndpoint[] => [
    {
      method: "GET",
      path: KINDS[kind].path,
      summary: `The ${kind} records that changed after a cursor`,
      lists: kind,
      query: pullQuerySchema,
      reply: PULL_REPLY_SCHEMAS[kind],
      handle: (service, { userId, query }) =>
        service.pull(userId, kind, query.cursor ?? 0, query.checkpoint),
    },
    {
      method: "PUT",
      path: KINDS[kind].path,
      summary: `Create, edit or delete ${kind} records`,
      body: pushRequestSchema,
      reply: PUSH_REPLY_SCHEMAS[kind],
      handle: (service, { userId, body }) =>
        service.push(userId, kind, body as PushRequest),
    },
  ]),
];
