import { concatBytes, viewOf } from "../track";

// fit-file-parser decodes only a whole, sound file, and in one go. Finding where
// messages end lets us hand it a long, chained or cut-off file as small sound ones.

const SLICE_BYTES = 32 * 1024;
const SHORT_HEADER = 12;
const DATA_SIZE_AT = 4;
const SIGNATURE_AT = 8;
const SIGNATURE = [...".FIT"].map((letter) => letter.charCodeAt(0));
const CRC_BYTES = 2;

const COMPRESSED_TIME = 0x80;
const DEFINITION = 0x40;
const DEVELOPER_FIELDS = 0x20;
const FIELD_COUNT_AT = 5;
const FIELD_BYTES = 3;
const TIMESTAMP_FIELD = 253;

interface Definition {
  bytes: Uint8Array;
  dataBytes: number;
  /** A message with a compressed time leaves this many bytes out. */
  leadingTimeBytes: number;
  hasTime: boolean;
}

export type FitSlice =
  { type: "file"; bytes: Uint8Array; done: number } | { type: "cutOff" };

export function startsFit(bytes: Uint8Array, at = 0): boolean {
  return (
    bytes[at] >= SHORT_HEADER &&
    SIGNATURE.every((code, index) => bytes[at + SIGNATURE_AT + index] === code)
  );
}

function readDefinition(bytes: Uint8Array, start: number): Definition {
  const definition = { dataBytes: 0, leadingTimeBytes: 0, hasTime: false };
  let at = start + FIELD_COUNT_AT;
  const lists = bytes[start] & DEVELOPER_FIELDS ? 2 : 1;
  for (let list = 0; list < lists; list++) {
    const count = bytes[at++];
    for (let index = 0; index < count; index++, at += FIELD_BYTES) {
      definition.dataBytes += bytes[at + 1];
      if (list > 0 || bytes[at] !== TIMESTAMP_FIELD) continue;
      definition.hasTime = true;
      if (index === 0) definition.leadingTimeBytes = bytes[at + 1];
    }
  }
  return { ...definition, bytes: bytes.subarray(start, at) };
}

function asFile(messages: Uint8Array[]): Uint8Array {
  const file = concatBytes([new Uint8Array(SHORT_HEADER), ...messages]);
  file[0] = SHORT_HEADER;
  viewOf(file).setUint32(DATA_SIZE_AT, file.length - SHORT_HEADER, true);
  file.set(SIGNATURE, SIGNATURE_AT);
  return file;
}

/** Slices the messages from `start` to `end`, and returns where the last whole one ends. */
function* sliceMessages(
  bytes: Uint8Array,
  start: number,
  end: number,
): Generator<FitSlice, number> {
  const definitions = new Map<number, Definition>();
  let inherited: Uint8Array[] = [];
  let sliceStart = start;
  let at = start;
  const slice = (): FitSlice => ({
    type: "file",
    bytes: asFile([...inherited, bytes.subarray(sliceStart, at)]),
    done: at / bytes.length,
  });
  while (at < end) {
    const header = bytes[at];
    const compressed = (header & COMPRESSED_TIME) !== 0;
    const id = compressed ? (header >> 5) & 3 : header & 15;
    if (!compressed && header & DEFINITION) {
      const definition = readDefinition(bytes, at);
      if (at + definition.bytes.length >= end) break;
      definitions.set(id, definition);
      at += definition.bytes.length;
      continue;
    }
    const definition = definitions.get(id);
    if (!definition || (!compressed && header & DEVELOPER_FIELDS)) break;
    const { dataBytes, leadingTimeBytes, hasTime } = definition;
    const next = at + 1 + dataBytes - (compressed ? leadingTimeBytes : 0);
    if (next > end) break;
    // Compressed times count on from a full one, so a slice starts with that.
    if (at - sliceStart >= SLICE_BYTES && hasTime && !compressed) {
      yield slice();
      inherited = [...definitions.values()].map((known) => known.bytes);
      sliceStart = at;
    }
    at = next;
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
    const closed = size > 0 || bytes.length === start + CRC_BYTES;
    const end = closed ? start + size : Infinity;
    const read = yield* sliceMessages(
      bytes,
      start,
      Math.min(end, bytes.length),
    );
    if (read < end) return yield { type: "cutOff" };
    at = end + CRC_BYTES;
  }
}
