import CRC32 from "crc-32";
import { Deflate, inflateSync } from "fflate";
import type { TrackSummary } from "../contract";
import { sum } from "../numbers";
import {
  DamagedTrackError,
  MAX_BYTES_PER_POINT,
  readColumns,
  writeColumns,
} from "./columns";
import { blankPoint, type TrackPoint } from "./point";

const TRACK_FORMAT_VERSION = 1;
/** Over eleven days at one point a second. */
export const MAX_TRACK_POINTS = 1_000_000;

// Version (1 byte), CRC-32 of all that follows it (4), point count (4), deflated columns.
const CHECKSUM_AT = 1;
const COUNT_AT = 5;
const COLUMNS_AT = 9;

/** Inflates raw deflate data, and throws rather than exceed `maxBytes`. */
export type BoundedInflate = (
  packed: Uint8Array,
  maxBytes: number,
) => Uint8Array;

export function viewOf(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

export function concatBytes(parts: readonly Uint8Array[]): Uint8Array {
  const whole = new Uint8Array(sum(parts.map((part) => part.length)));
  let offset = 0;
  for (const part of parts) {
    whole.set(part, offset);
    offset += part.length;
  }
  return whole;
}

const checksumOf = (track: Uint8Array): number =>
  CRC32.buf(track.subarray(COUNT_AT)) >>> 0;

/** Encodes points that came from `toTrackPoint`; decoding returns them exactly. */
export function encodeTrack(points: readonly TrackPoint[]): Uint8Array {
  const parts: Uint8Array[] = [new Uint8Array(COLUMNS_AT)];
  const deflate = new Deflate({ level: 1 }, (chunk) => parts.push(chunk));
  for (const column of writeColumns(points)) {
    deflate.push(column);
    // A block per column gives each its own Huffman table.
    deflate.flush();
  }
  deflate.push(new Uint8Array(0), true);
  const track = concatBytes(parts);
  track[0] = TRACK_FORMAT_VERSION;
  viewOf(track).setUint32(COUNT_AT, points.length);
  viewOf(track).setUint32(CHECKSUM_AT, checksumOf(track));
  return track;
}

/** Reads the header, after checking the version and the checksum. */
export function summarizeTrack(track: Uint8Array): TrackSummary {
  if (track.length < COLUMNS_AT || track[0] !== TRACK_FORMAT_VERSION) {
    throw new DamagedTrackError("its format is unknown");
  }
  const checksum = viewOf(track).getUint32(CHECKSUM_AT);
  if (checksum !== checksumOf(track))
    throw new DamagedTrackError("its checksum is wrong");
  return {
    pointCount: viewOf(track).getUint32(COUNT_AT),
    trackChecksum: checksum.toString(16).padStart(8, "0"),
  };
}

export function sameTrack(a: TrackSummary | null, b: TrackSummary): boolean {
  return a?.pointCount === b.pointCount && a.trackChecksum === b.trackChecksum;
}

export function isTrackOf(ride: TrackSummary, bytes: Uint8Array): boolean {
  try {
    return sameTrack(summarizeTrack(bytes), ride);
  } catch {
    return false;
  }
}

/** Checks every point of an untrusted track without building any. */
export function validateTrack(
  track: Uint8Array,
  inflate: BoundedInflate,
): TrackSummary {
  const summary = summarizeTrack(track);
  const { pointCount } = summary;
  if (pointCount > MAX_TRACK_POINTS) {
    throw new DamagedTrackError(`it has more than ${MAX_TRACK_POINTS} points`);
  }
  const maxBytes = (pointCount + 1) * MAX_BYTES_PER_POINT;
  readColumns(inflate(track.subarray(COLUMNS_AT), maxBytes), pointCount);
  return summary;
}

export function decodeTrack(track: Uint8Array): TrackPoint[] {
  const { pointCount } = summarizeTrack(track);
  const points = Array.from({ length: pointCount }, () => blankPoint(0, 0, 0));
  readColumns(inflateSync(track.subarray(COLUMNS_AT)), pointCount, points);
  return points;
}
