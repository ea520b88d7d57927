import { Gunzip } from "fflate";
import { concatBytes } from "../track";
import { checkFileSize, RideFileError } from "./errors";

/** Unpacks to 8 MB at most, so the limit is noticed before much is spent. */
export const PACKED_CHUNK_BYTES = 8192;

/** A gzipped file's content, within the limit on a file's size. Any other file is returned as it is. */
export function unpacked(
  bytes: Uint8Array,
  onUnpacked?: (length: number) => void,
): Uint8Array {
  if (bytes[0] !== 0x1f || bytes[1] !== 0x8b) return bytes;
  const parts: Uint8Array[] = [];
  let length = 0;
  const gunzip = new Gunzip((part) => {
    onUnpacked?.(part.length);
    checkFileSize((length += part.length));
    parts.push(part);
  });
  try {
    for (let at = 0; at < bytes.length; at += PACKED_CHUNK_BYTES)
      gunzip.push(
        bytes.subarray(at, at + PACKED_CHUNK_BYTES),
        at + PACKED_CHUNK_BYTES >= bytes.length,
      );
  } catch (error) {
    throw error instanceof RideFileError
      ? error
      : new RideFileError("badArchive");
  }
  return concatBytes(parts);
}
