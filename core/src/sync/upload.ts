import { deflateSync, strFromU8, strToU8 } from "fflate";
import { MAX_PUSH_BYTES, type PushRequest } from "../contract";
import { concatBytes, viewOf, type BoundedInflate } from "../track";

export interface RideFiles {
  track: Uint8Array;
  original?: Uint8Array | null;
}

// Two lengths (4 bytes each), the deflated JSON push, the track, then the FIT file if any.
const HEADER_BYTES = 8;

export function packJson(value: unknown): Uint8Array {
  return deflateSync(strToU8(JSON.stringify(value)));
}

export function unpackJson(
  packed: Uint8Array,
  inflate: BoundedInflate,
): unknown {
  return JSON.parse(strFromU8(inflate(packed, MAX_PUSH_BYTES)));
}

/** The body of `POST /rides/sync`. */
export function packUpload(
  push: PushRequest,
  { track, original }: RideFiles,
): Uint8Array {
  const summary = packJson(push);
  const header = new Uint8Array(HEADER_BYTES);
  viewOf(header).setUint32(0, summary.length);
  viewOf(header).setUint32(4, track.length);
  return concatBytes([header, summary, track, ...(original ? [original] : [])]);
}

/** Throws if `body` is not an upload. */
export function unpackUpload(
  body: Uint8Array,
  inflate: BoundedInflate,
): { push: unknown; files: RideFiles } {
  const trackAt = HEADER_BYTES + viewOf(body).getUint32(0);
  const originalAt = trackAt + viewOf(body).getUint32(4);
  if (originalAt > body.length) throw new Error("It is cut short.");
  return {
    push: unpackJson(body.subarray(HEADER_BYTES, trackAt), inflate),
    files: {
      track: body.subarray(trackAt, originalAt),
      original: originalAt < body.length ? body.subarray(originalAt) : null,
    },
  };
}
