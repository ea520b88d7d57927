import { viewOf } from "../track";
import {
  DEVELOPER_FIELDS,
  readDefinition,
  type Definition,
} from "./fitDefinition";

// fit-file-parser decodes only a whole, sound file, and in one go. Finding where
// messages end lets us hand it a long, chained or cut-off file as small sound ones.

const SLICE_BYTES = 32 * 1024;
const MAX_SLICE_BYTES = 1024 * 1024;
const SHORT_HEADER = 12;
const DATA_SIZE_AT = 4;
const SIGNATURE_AT = 8;
const SIGNATURE = [...".FIT"].map((letter) => letter.charCodeAt(0));
const CRC_BYTES = 2;

const COMPRESSED_TIME = 0x80;
const DEFINITION = 0x40;

/** Some messages as a file. It is valid until the next slice is asked for. */
export interface FitMessages {
  type: "file";
  count: number;
  /** A file of only the first so many. */
  upTo(count: number): ArrayBuffer;
  done: number;
}

export type FitSlice = FitMessages | { type: "cutOff" };

export function startsFit(bytes: Uint8Array, at = 0): boolean {
  return (
    bytes[at] >= SHORT_HEADER &&
    SIGNATURE.every((code, index) => bytes[at + SIGNATURE_AT + index] === code)
  );
}

function asFile(messages: Uint8Array): ArrayBuffer {
  const file = new Uint8Array(SHORT_HEADER + messages.length);
  file[0] = SHORT_HEADER;
  viewOf(file).setUint32(DATA_SIZE_AT, messages.length, true);
  file.set(SIGNATURE, SIGNATURE_AT);
  file.set(messages, SHORT_HEADER);
  return file.buffer;
}

/** Slices the messages from `start` to `end`, and returns where the last whole one ends. */
function* sliceMessages(
  bytes: Uint8Array,
  start: number,
  end: number,
): Generator<FitSlice, number> {
  const definitions = new Map<number, Definition>();
  // Narrowing never lengthens a message, and a slice ends soon after its limit.
  const messages = new Uint8Array(
    Math.min(Math.max(0, end - start), 2 * MAX_SLICE_BYTES),
  );
  let size = 0;
  let ends: number[] = [];
  const define = ({ narrowed }: Definition): void => {
    messages.set(narrowed, size);
    size += narrowed.length;
  };
  let sliceStart = start;
  let at = start;
  const slice = (): FitSlice => ({
    type: "file",
    count: ends.length,
    upTo: (count) => asFile(messages.subarray(0, ends[count - 1] ?? 0)),
    done: at / bytes.length,
  });
  while (at < end) {
    const header = bytes[at];
    const compressed = (header & COMPRESSED_TIME) !== 0;
    const id = compressed ? (header >> 5) & 3 : header & 15;
    const defines = !compressed && (header & DEFINITION) !== 0;
    const definition = definitions.get(id);
    // Compressed times count on from a full one, so a slice should start with that.
    const hasFullTime = !compressed && !defines && definition?.hasTime;
    if (at - sliceStart >= (hasFullTime ? SLICE_BYTES : MAX_SLICE_BYTES)) {
      yield slice();
      size = 0;
      ends = [];
      definitions.forEach(define);
      sliceStart = at;
    }
    if (defines) {
      const next = readDefinition(bytes.subarray(at, end));
      if (!next) break;
      definitions.set(id, next);
      define(next);
      at += next.length;
      continue;
    }
    if (!definition || (!compressed && header & DEVELOPER_FIELDS)) break;
    const { length, kept } = compressed
      ? definition.compressed
      : definition.full;
    if (at + length > end) break;
    if (definition.isRead || definition.hasTime || compressed) {
      for (let index = 0, count = kept.length; index < count; index++)
        messages[size++] = bytes[at + kept[index]];
      ends.push(size);
    }
    at += length;
  }
  yield slice();
  return at;
}

export function* sliceFit(bytes: Uint8Array): Generator<FitSlice> {
  let at = 0;
  while (startsFit(bytes, at)) {
    const start = at + bytes[at];
    const size = viewOf(bytes).getUint32(at + DATA_SIZE_AT, true);
    // A device writes the size when it closes the file, which a flat battery prevents.
    const afterCrc = start + CRC_BYTES;
    const empty = afterCrc === bytes.length || startsFit(bytes, afterCrc);
    const end = size > 0 || empty ? start + size : Infinity;
    const read = yield* sliceMessages(
      bytes,
      start,
      Math.min(end, bytes.length),
    );
    if (read < end) return yield { type: "cutOff" };
    at = end + CRC_BYTES;
  }
}
