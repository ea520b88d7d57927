import { Refusal } from "../contract";

export interface ByteRange {
  offset: number;
  length: number;
}

/** Some of a file's bytes. */
export interface Slice {
  bytes: Uint8Array;
  /** The length of the whole file. */
  total: number;
}

/** A `Range` header of any other form than ours is ignored, as HTTP allows. */
export function rangeOf(header: unknown): ByteRange | undefined {
  const [, first, last] =
    /^bytes=(\d{1,9})-(\d{1,9})$/.exec(String(header)) ?? [];
  const range = {
    offset: Number(first),
    length: Number(last) - Number(first) + 1,
  };
  return range.length > 0 ? range : undefined;
}

export function sliceOf(bytes: Uint8Array, range?: ByteRange): Slice {
  return {
    bytes: range
      ? bytes.subarray(range.offset, range.offset + range.length)
      : bytes,
    total: bytes.length,
  };
}

export function replyWith(
  { bytes, total }: Slice,
  range?: ByteRange,
): { status: number; contentRange?: string; body: Uint8Array } {
  if (!range) return { status: 200, body: bytes };
  if (bytes.length === 0)
    throw new Refusal(416, "invalid_range", "The file ends before that range.");
  const contentRange = `bytes ${range.offset}-${range.offset + bytes.length - 1}/${total}`;
  return { status: 206, contentRange, body: bytes };
}
