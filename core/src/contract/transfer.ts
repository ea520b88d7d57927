import CRC32 from "crc-32";
import { z } from "zod";
import { KIND_NAMES } from "./kinds";
import {
  checkpointQuerySchema,
  digest,
  history,
  MAX_UPLOAD_BYTES,
  recordId,
  type SyncRecord,
} from "./sync";

// What a poor link or a restored server needs beside the plain push and pull.

/** Names bytes by their length and CRC-32. */
export function digestOf(bytes: Uint8Array): string {
  return `${bytes.length}-${(CRC32.buf(bytes) >>> 0).toString(16)}`;
}

export const lengthNamedBy = (named: string): number => parseInt(named);

/** Under the 1 MB that proxies allow by default. */
export const MAX_PART_BYTES = 512 * 1024;

export const uploadQuerySchema = z.object({
  digest: digest.refine(
    (named) => lengthNamedBy(named) <= MAX_UPLOAD_BYTES,
    "tooLarge",
  ),
});
export const partQuerySchema = uploadQuerySchema.extend({
  /** The record that the bytes belong to; they go when it is deleted. */
  recordId,
  offset: z.coerce.number().int().min(0),
});
export const uploadReplySchema = z.object({ received: z.int().min(0) });

/** Names the finished uploads that stand in for an empty `changes` or track. */
export const pushQuerySchema = z.object({
  changes: digest.optional(),
  track: digest.optional(),
});

export const originalRequestSchema = checkpointQuerySchema.extend({ digest });
export const originalReplySchema = z.object({ ...history, digest });

const kind = z.enum(KIND_NAMES);
export const recordQuerySchema = z.object({ kind, id: recordId });

export const INDEX_PAGE_SIZE = 500;
export const indexQuerySchema = checkpointQuerySchema.extend({
  kind,
  after: recordId.default(""),
  limit: z.coerce
    .number()
    .int()
    .min(1)
    .max(INDEX_PAGE_SIZE)
    .default(INDEX_PAGE_SIZE),
});
export const indexReplySchema = z.object({
  ...history,
  /** In the order of their ids. */
  entries: z.array(
    z.object({
      id: recordId,
      seq: z.int(),
      fingerprint: z.int(),
      files: z.array(z.string()),
    }),
  ),
  /** The newest cursor of this kind, read before the entries. */
  head: z.int(),
  more: z.boolean(),
});
export type IndexReply = z.infer<typeof indexReplySchema>;

const sortedEntries = (object: object): [string, unknown][] =>
  Object.entries(object).sort(([a], [b]) => (a < b ? -1 : 1));

/** The same for equal records, in whatever order their keys are stored. Lists never change, so they are left out. */
export function fingerprintOf({
  stamps,
  authors = {},
  ...fields
}: SyncRecord): number {
  const plain = sortedEntries(fields).filter(
    ([, value]) => value === null || typeof value !== "object",
  );
  return CRC32.str(
    JSON.stringify([plain, sortedEntries(stamps), sortedEntries(authors)]),
  );
}
