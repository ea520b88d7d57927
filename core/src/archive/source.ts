import { Inflate } from "fflate";
import { PACKED_CHUNK_BYTES, RideFileError } from "../files";

/** A file that is read in pieces, since an export can be gigabytes. */
export interface FileSource {
  name: string;
  size: number;
  /** Fewer bytes only at the end. */
  read(offset: number, length: number): Promise<Uint8Array>;
}

const READ_BYTES = 256 * 1024;

export function partOf(
  whole: FileSource,
  name: string,
  start: number,
  size: number,
): FileSource {
  return {
    name,
    size,
    read: (offset, length) =>
      whole.read(start + offset, Math.max(0, Math.min(length, size - offset))),
  };
}

async function* inflateAll(packed: FileSource): AsyncGenerator<Uint8Array> {
  const parts: Uint8Array[] = [];
  const inflate = new Inflate((part) => parts.push(part));
  for (let at = 0; at < packed.size; at += READ_BYTES) {
    const bytes = await packed.read(at, READ_BYTES);
    for (let from = 0; from < bytes.length; from += PACKED_CHUNK_BYTES) {
      try {
        inflate.push(
          bytes.subarray(from, from + PACKED_CHUNK_BYTES),
          at + from + PACKED_CHUNK_BYTES >= packed.size,
        );
      } catch {
        throw new RideFileError("badArchive");
      }
      yield* parts.splice(0);
    }
  }
}

/** Deflated bytes as a file of `size`. Nothing is kept, so reading backwards starts from the beginning again. */
export function inflated(packed: FileSource, size: number): FileSource {
  let parts = inflateAll(packed);
  let part: Uint8Array = new Uint8Array();
  let partAt = 0;
  return {
    name: packed.name,
    size,
    async read(offset, length) {
      if (offset < partAt)
        [parts, part, partAt] = [inflateAll(packed), new Uint8Array(), 0];
      const bytes = new Uint8Array(
        Math.max(0, Math.min(length, size - offset)),
      );
      for (let filled = 0; ;) {
        const some = part.subarray(
          offset + filled - partAt,
          offset + bytes.length - partAt,
        );
        bytes.set(some, filled);
        if ((filled += some.length) === bytes.length) return bytes;
        const next = await parts.next();
        if (next.done) throw new RideFileError("badArchive");
        [part, partAt] = [next.value, partAt + part.length];
      }
    },
  };
}
