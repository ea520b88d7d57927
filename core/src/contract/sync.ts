import { z } from "zod";
import { errorReplySchema } from "./errors";
import { KINDS, KIND_NAMES, type KindName } from "./kinds";
import { trackSummarySchema } from "./ride";
import { instant, uuid } from "./values";

/** Milliseconds since 1970, by editable field. */
export type Stamps = Record<string, number>;

/** A record with its fields beside the sync marks. A deleted one has no fields. */
export interface SyncRecord {
  id: string;
  updatedAt: string;
  deleted: boolean;
  /** With `authors`, each field's merge data: read it with `versionOfField`. */
  stamps: Stamps;
  authors?: Record<string, string | undefined>;
  [field: string]: unknown;
}

/** A record as a phone holds it, with the edits that the server has not confirmed. */
export interface Change {
  record: SyncRecord;
  edits: Stamps;
}

const LAST_STAMP = Date.UTC(9999, 0);
const stamp = z.int().min(0).max(LAST_STAMP);
const fieldName = z.string().max(40);
export const recordId = z.string().regex(/^[\w-]{0,64}$/);
export const digest = z.string().regex(/^[1-9]\d{0,9}-[0-9a-f]{1,8}$/);
const stamps = z.record(fieldName, stamp);
const authors = z.record(fieldName, uuid).optional();

function byKind<T>(make: (kind: KindName) => T): Record<KindName, T> {
  const entries = KIND_NAMES.map((kind) => [kind, make(kind)]);
  return Object.fromEntries(entries) as Record<KindName, T>;
}

export const RECORD_SCHEMAS = byKind((kind): z.ZodType<SyncRecord> => {
  const marks = { id: KINDS[kind].id, updatedAt: instant, stamps, authors };
  return z.discriminatedUnion("deleted", [
    z.object({
      ...marks,
      ...KINDS[kind].schema.shape,
      deleted: z.literal(false),
    }),
    z.object({ ...marks, deleted: z.literal(true) }),
  ]);
});

/** Names the latest write that a phone has seen, so that a restored server is noticed. */
const checkpoint = z.string().regex(/^\d{1,15}-[0-9a-f-]{1,36}$/);
export const checkpointQuerySchema = z.object({
  checkpoint: checkpoint.optional(),
});

export const history = {
  checkpoint: checkpoint.nullable(),
  /** The server does not know the checkpoint that was sent: it has lost writes. */
  rewound: z.boolean(),
};
export interface History {
  checkpoint: string | null;
  rewound: boolean;
}

export const pushRequestSchema = z.object({
  phoneId: uuid,
  /** The phone's clock, which shows how far ahead it runs. */
  sentAt: stamp,
  checkpoint: checkpoint.optional(),
  // Records are validated one by one, so that a bad one blocks no other.
  changes: z
    .array(
      z.object({
        record: z.looseObject({ id: z.string().max(64) }),
        edits: stamps,
      }),
    )
    .max(200),
});
export type PushRequest = z.infer<typeof pushRequestSchema>;

/** A record in a reply, which a later release may have written. Its fields are checked one record at a time. */
const anyRecord: z.ZodType<SyncRecord> = z.looseObject({
  id: z.string(),
  updatedAt: instant,
  deleted: z.boolean(),
  stamps: z.record(z.string(), z.number()),
});

const pushReplyOf = (record: z.ZodType<SyncRecord>) =>
  z.object({
    ...history,
    stored: z.array(
      z.object({
        id: z.string(),
        /** The `updatedAt` that was sent. */
        version: instant,
        record,
        /** From protocol 2: the long fields that `record` leaves out, since they are as they were sent. */
        asSent: z.array(z.string()).optional(),
        /** The track that the server holds for this record. */
        track: trackSummarySchema.nullable(),
        hasOriginal: z.boolean(),
      }),
    ),
    refused: z.array(errorReplySchema.extend({ id: z.string() })),
  });
export const pushReplySchema = pushReplyOf(anyRecord);
export const PUSH_REPLY_SCHEMAS = byKind((kind) =>
  pushReplyOf(RECORD_SCHEMAS[kind]),
);
export type PushReply = z.infer<typeof pushReplySchema>;
export type Receipt = PushReply["stored"][number];

/** Of a page's records as JSON. A page has at least one, unless the pull names `maxBytes`. */
export const MAX_PAGE_BYTES = 2 * 1024 * 1024;

export const pullQuerySchema = checkpointQuerySchema.extend({
  cursor: z.coerce.number().int().min(0).default(0),
  maxBytes: z.coerce.number().int().min(1).max(MAX_PAGE_BYTES).optional(),
});

const pullReplyOf = (record: z.ZodType<SyncRecord>) =>
  z.object({
    ...history,
    records: z.array(record),
    /** In place of `records`: one that is larger than `maxBytes`, to be read from `GET /sync/record`. */
    large: z.object({ id: z.string(), digest }).optional(),
    cursor: z.int(),
    more: z.boolean(),
  });
export const pullReplySchema = pullReplyOf(anyRecord);
export const PULL_REPLY_SCHEMAS = byKind((kind) =>
  pullReplyOf(RECORD_SCHEMAS[kind]),
);
export type PullReply = z.infer<typeof pullReplySchema>;

/** The newest cursor of each kind that has records. */
export const headsReplySchema = z.object({
  ...history,
  cursors: z.record(z.string(), z.int()),
});
export type HeadsReply = z.infer<typeof headsReplySchema>;

/** Limits of `POST /rides/sync`. A 72-hour ride takes about 1.5 MB. */
export const MAX_UPLOAD_BYTES = 32 * 1024 * 1024;
/** Of a `PUT` body, and of an upload's summary once unpacked. */
export const MAX_PUSH_BYTES = 4 * 1024 * 1024;
