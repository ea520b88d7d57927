import CRC32 from "crc-32";
import { DamageError } from "./faults";

// SQLite notices a broken page, but not a changed value. So each row carries a checksum.

/** CRC-32. */
export function checksumOf(...parts: (string | Uint8Array)[]): number {
  return parts.reduce(
    (seed, part) =>
      typeof part === "string" ? CRC32.str(part, seed) : CRC32.buf(part, seed),
    0,
  );
}

/** A row that release 0.1.0 wrote has none, and passes. */
export function verify(
  checksum: unknown,
  ...parts: (string | Uint8Array)[]
): void {
  const sound = parts.every(
    (part) => typeof part === "string" || ArrayBuffer.isView(part),
  );
  if (!sound || (checksum != null && checksum !== checksumOf(...parts)))
    throw new DamageError("a checksum is wrong");
}

export function parseStored<T>(text: string): T {
  try {
    return JSON.parse(text) as T;
  } catch {
    throw new DamageError("a value cannot be read");
  }
}
