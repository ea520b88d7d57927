import type { z } from "zod";
import {
  KINDS,
  KIND_NAMES,
  MAX_PART_BYTES,
  MAX_UPLOAD_BYTES,
  PULL_REPLY_SCHEMAS,
  PUSH_REPLY_SCHEMAS,
  checkpointQuerySchema,
  headsReplySchema,
  indexQuerySchema,
  indexReplySchema,
  originalRequestSchema,
  originalReplySchema,
  partQuerySchema,
  pullQuerySchema,
  pushQuerySchema,
  pushRequestSchema,
  recordQuerySchema,
  uploadQuerySchema,
  uploadReplySchema,
  type KindName,
} from "../contract";
import type { ByteRange } from "./range";
import type { SyncAccount } from "./service";

export interface SyncEndpoint<Query = unknown, Body = unknown> {
  method: "GET" | "PUT" | "POST";
  path: string;
  summary: string;
  description?: string;
  /** The kind whose records a `GET` lists. */
  lists?: KindName;
  query?: z.ZodType<Query>;
  body?: z.ZodType<Body>;
  /** In place of `body`, it takes up to so many bytes. */
  maxBytes?: number;
  /** It also takes the beginning of a body whose connection broke. */
  keepsCutBody?: boolean;
  /** An endpoint without one answers with a `Slice`. */
  reply?: z.ZodType;
  /** Takes input that has passed the schemas. `id` is the one in the path. */
  handle(
    account: SyncAccount,
    input: { id: string; query: Query; body: Body; range?: ByteRange },
  ): Promise<object>;
}

const endpoint = <Query, Body = Uint8Array>(
  declared: SyncEndpoint<Query, Body>,
): SyncEndpoint => declared;

const TAKES_RANGE =
  "The reply is bytes. `Range: bytes=FIRST-LAST` asks for a part.";

/** Served alike by the backend and by the in-memory API. */
export const SYNC_ENDPOINTS: SyncEndpoint[] = [
  endpoint({
    method: "GET",
    path: "/sync",
    summary: "The newest cursor of each kind of record",
    query: checkpointQuerySchema,
    reply: headsReplySchema,
    handle: ({ reads }, { query }) => reads.heads(query.checkpoint),
  }),
  endpoint({
    method: "GET",
    path: "/sync/index",
    summary: "A fingerprint of each record, to compare after a restore",
    query: indexQuerySchema,
    reply: indexReplySchema,
    handle: ({ reads }, { query }) =>
      reads.index(query.kind, query.after, query.limit, query.checkpoint),
  }),
  endpoint({
    method: "GET",
    path: "/sync/record",
    summary: "One record, as deflated JSON",
    description: TAKES_RANGE,
    query: recordQuerySchema,
    handle: ({ reads }, { query, range }) =>
      reads.record(query.kind, query.id, range),
  }),
  endpoint({
    method: "GET",
    path: "/sync/upload",
    summary: "How much of an upload has arrived",
    query: uploadQuerySchema,
    reply: uploadReplySchema,
    handle: async ({ writes }, { query }) => ({
      received: await writes.uploads((uploads) =>
        uploads.received(query.digest),
      ),
    }),
  }),
  endpoint({
    method: "PUT",
    path: "/sync/upload",
    summary: "Add a part to an upload",
    description:
      "The body is `application/octet-stream`. `digest` is the length of the whole, a dash, and its CRC-32 in hexadecimal.",
    query: partQuerySchema,
    maxBytes: MAX_PART_BYTES,
    keepsCutBody: true,
    reply: uploadReplySchema,
    handle: async ({ writes }, { query, body }) => ({
      received: await writes.uploads((uploads) =>
        uploads.add(query.digest, query.recordId, query.offset, body),
      ),
    }),
  }),
  endpoint({
    method: "POST",
    path: "/rides/sync",
    summary: "Store a ride with its track",
    description:
      "The body is `application/octet-stream`: two big-endian 32-bit lengths; the body of a `PUT /rides` with one change, deflated; the encoded track; and optionally the FIT file that the ride came from. `track` names an upload that stands in for the track, and `changes` one that holds the changes as deflated JSON.",
    query: pushQuerySchema,
    maxBytes: MAX_UPLOAD_BYTES,
    reply: PUSH_REPLY_SCHEMAS.ride,
    handle: ({ writes }, { query, body }) => writes.pushRide(body, query),
  }),
  endpoint({
    method: "PUT",
    path: "/rides/:id/original",
    summary: "Keep an upload as the FIT file that a ride came from",
    body: originalRequestSchema,
    reply: originalReplySchema,
    handle: ({ writes }, { id, body }) =>
      writes.addOriginal(id, body.digest, body.checkpoint),
  }),
  ...(["track", "original"] as const).map((type) =>
    endpoint({
      method: "GET",
      path: `/rides/:id/${type}`,
      summary:
        type === "track"
          ? "A ride's encoded track"
          : "The FIT file that a ride came from",
      description: TAKES_RANGE,
      handle: ({ reads }, { id, range }) => reads.file(id, type, range),
    }),
  ),
  ...KIND_NAMES.flatMap((kind) => [
    endpoint({
      method: "GET",
      path: KINDS[kind].path,
      summary: `The ${kind} records that changed after a cursor`,
      lists: kind,
      query: pullQuerySchema,
      reply: PULL_REPLY_SCHEMAS[kind],
      handle: ({ reads }, { query }) => reads.pull(kind, query),
    }),
    endpoint({
      method: "PUT",
      path: KINDS[kind].path,
      summary: `Create, edit or delete ${kind} records`,
      query: pushQuerySchema.pick({ changes: true }),
      body: pushRequestSchema,
      reply: PUSH_REPLY_SCHEMAS[kind],
      handle: ({ writes }, { query, body }) => writes.push(kind, body, query),
    }),
  ]),
];
