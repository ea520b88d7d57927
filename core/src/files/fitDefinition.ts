import { viewOf } from "../track";

export const DEVELOPER_FIELDS = 0x20;
const ARCHITECTURE_AT = 2;
const MESSAGE_NUMBER_AT = 3;
const FIELD_COUNT_AT = 5;
const FIELD_BYTES = 3;
const WIDEST_FIELD = 8;

const TIMESTAMP = 253;
/** Besides timestamps: a record's position, altitude, speed and sensors, an event's type, and the sport. */
const FIELDS_READ: Partial<Record<number, number[]>> = {
  12: [0],
  18: [5],
  20: [0, 1, 2, 78, 6, 73, 3, 4, 7],
  21: [0, 1],
};

interface Layout {
  /** Of a data message, with its header. */
  length: number;
  /** Where the header and the bytes of the fields that we read lie in it. */
  kept: number[];
}

/** The layout of the data messages that follow a FIT definition message. */
export interface Definition {
  length: number;
  isRead: boolean;
  hasTime: boolean;
  full: Layout;
  /** Of a message with a compressed time, which leaves a leading timestamp out. */
  compressed: Layout;
  /**
   * The definition of only the fields that we read. The parser's cost is by the
   * field, and a developer field cannot pass for a standard one.
   */
  narrowed: number[];
}

type Field = [number: number, size: number, type: number];

function fieldsAt(bytes: Uint8Array, countAt: number): Field[] {
  return Array.from({ length: bytes[countAt] }, (_, index): Field => {
    const at = countAt + 1 + index * FIELD_BYTES;
    return [bytes[at], bytes[at + 1], bytes[at + 2]];
  });
}

function layoutOf(fields: Field[], read: Field[]): Layout {
  const wanted = new Set(read);
  const kept = [0];
  let length = 1;
  for (const field of fields) {
    const end = length + field[1];
    if (wanted.has(field)) while (length < end) kept.push(length++);
    length = end;
  }
  return { length, kept };
}

const withoutLeadingTime = (fields: Field[]): Field[] =>
  fields[0]?.[0] === TIMESTAMP ? fields.slice(1) : fields;

/** Reads the definition that `bytes` start with; `null` if it is cut off. */
export function readDefinition(bytes: Uint8Array): Definition | null {
  const standard = fieldsAt(bytes, FIELD_COUNT_AT);
  let length = FIELD_COUNT_AT + 1 + standard.length * FIELD_BYTES;
  let added: Field[] = [];
  if (bytes[0] & DEVELOPER_FIELDS) {
    added = fieldsAt(bytes, length);
    length += 1 + added.length * FIELD_BYTES;
  }
  if (length > bytes.length) return null;

  const littleEndian = bytes[ARCHITECTURE_AT] === 0;
  const message = viewOf(bytes).getUint16(MESSAGE_NUMBER_AT, littleEndian);
  const unread = new Set([TIMESTAMP, ...(FIELDS_READ[message] ?? [])]);
  // Each once, and none of an odd size: a small file must not cost any amount of work.
  const read = standard.filter(
    ([number, size]) =>
      size > 0 && size <= WIDEST_FIELD && unread.delete(number),
  );
  const fields = [...standard, ...added];
  return {
    length,
    isRead: message in FIELDS_READ,
    hasTime: !unread.has(TIMESTAMP),
    full: layoutOf(fields, read),
    compressed: layoutOf(withoutLeadingTime(fields), withoutLeadingTime(read)),
    narrowed: [
      bytes[0] & ~DEVELOPER_FIELDS,
      ...bytes.subarray(1, FIELD_COUNT_AT),
      read.length,
      ...read.flat(),
    ],
  };
}
