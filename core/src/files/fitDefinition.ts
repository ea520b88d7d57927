import { viewOf } from "../track";

export const DEVELOPER_FIELDS = 0x20;
const ARCHITECTURE_AT = 2;
const MESSAGE_NUMBER_AT = 3;
const FIELD_COUNT_AT = 5;
const FIELD_BYTES = 3;
const MAX_BYTE = 255;

const TIMESTAMP = 253;
const UNKNOWN_FIELD = 255;
const BYTE_TYPE = 13;
/** Besides timestamps: a record's position, altitude, speed and sensors, and an event's type. */
const FIELDS_READ: Partial<Record<number, number[]>> = {
  20: [0, 1, 2, 78, 6, 73, 3, 4, 7],
  21: [0, 1],
};

/** The layout of the data messages that follow a FIT definition message. */
export interface Definition {
  length: number;
  dataBytes: number;
  hasTime: boolean;
  /** A message with a compressed time leaves this many bytes out. */
  leadingTimeBytes: number;
  /**
   * The same layout with the fields that we do not read as plain bytes. The parser
   * then skips them, and a developer field cannot pass for a standard one.
   */
  narrowed: Uint8Array;
}

type Field = [number: number, size: number, type: number];

function fieldsAt(bytes: Uint8Array, countAt: number): Field[] {
  return Array.from({ length: bytes[countAt] }, (_, index) => {
    const at = countAt + 1 + index * FIELD_BYTES;
    return [bytes[at], bytes[at + 1], bytes[at + 2]];
  });
}

function narrow(fields: Field[], numbersRead: number[]): Field[] {
  const narrowed: Field[] = [];
  for (const field of fields) {
    const [number, size] = field;
    // Fields without a size would let a small file cost any amount of work.
    if (size === 0) continue;
    const last = narrowed[narrowed.length - 1];
    if (number === TIMESTAMP || numbersRead.includes(number))
      narrowed.push(field);
    else if (last?.[0] === UNKNOWN_FIELD && last[1] + size <= MAX_BYTE)
      last[1] += size;
    else narrowed.push([UNKNOWN_FIELD, size, BYTE_TYPE]);
  }
  return narrowed;
}

/** Reads the definition that `bytes` start with; `null` if it is cut off or absurd. */
export function readDefinition(bytes: Uint8Array): Definition | null {
  const fields = fieldsAt(bytes, FIELD_COUNT_AT);
  let length = FIELD_COUNT_AT + 1 + fields.length * FIELD_BYTES;
  if (bytes[0] & DEVELOPER_FIELDS) {
    const added = fieldsAt(bytes, length);
    length += 1 + added.length * FIELD_BYTES;
    for (const [, size] of added) fields.push([UNKNOWN_FIELD, size, BYTE_TYPE]);
  }
  if (length > bytes.length) return null;

  const littleEndian = bytes[ARCHITECTURE_AT] === 0;
  const message = viewOf(bytes).getUint16(MESSAGE_NUMBER_AT, littleEndian);
  const narrowed = narrow(fields, FIELDS_READ[message] ?? []);
  if (narrowed.length > MAX_BYTE) return null;
  return {
    length,
    dataBytes: fields.reduce((sum, [, size]) => sum + size, 0),
    hasTime: fields.some(([number]) => number === TIMESTAMP),
    leadingTimeBytes: narrowed[0]?.[0] === TIMESTAMP ? narrowed[0][1] : 0,
    narrowed: Uint8Array.from([
      bytes[0] & ~DEVELOPER_FIELDS,
      ...bytes.subarray(1, FIELD_COUNT_AT),
      narrowed.length,
      ...narrowed.flat(),
    ]),
  };
}
