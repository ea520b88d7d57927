import { strFromU8 } from "fflate";
import type { SqlValue } from "../store";
import { viewOf } from "../track";
import type { Pages } from "./sqlitePages";

const FILE_HEADER_BYTES = 100;
const TABLE_LEAF = 0x0d;
// A table without a rowid is stored as an index, whose inner pages hold rows too.
const INDEX_LEAF = 0x0a;
const INDEX_INTERIOR = 0x02;
/** By serial type. Types 8 and 9 are the numbers 0 and 1. */
const INTEGER_BYTES = [0, 1, 2, 3, 4, 6, 8];
const FLOAT = 7;
const FIRST_VARIABLE_TYPE = 12;

/** A row as a page holds it, of a table that only its shape can tell. */
export interface RawRow {
  /** `null` in a table without one. */
  rowid: number | null;
  /** One for each column, with `null` for a text or blob that is long or not on this page. */
  preview: SqlValue[];
  /** Rejects if the row cannot be read to its end. */
  load(): Promise<SqlValue[]>;
}

/** Longer than an id. */
const PREVIEW_BYTES = 64;

function varintAt(
  bytes: Uint8Array,
  from: number,
): [value: number, end: number] {
  let value = 0;
  for (let at = from; at < from + 9 && at < bytes.length; at++) {
    value = value * 128 + (bytes[at] & 0x7f);
    if (bytes[at] < 0x80) return [value, at + 1];
  }
  throw new RangeError("A number does not end.");
}

function valueOf(type: number, bytes: Uint8Array): SqlValue {
  if (type >= FIRST_VARIABLE_TYPE)
    return type % 2 ? strFromU8(bytes) : new Uint8Array(bytes);
  if (type === FLOAT) return viewOf(bytes).getFloat64(0);
  if (type > FLOAT) return type - 8;
  if (type === 0) return null;
  return bytes.reduce(
    (value, byte) => value * 256 + byte,
    bytes[0] > 127 ? -1 : 0,
  );
}

function valuesOf(payload: Uint8Array, longest = Infinity): SqlValue[] {
  const [headerEnd, firstType] = varintAt(payload, 0);
  const values: SqlValue[] = [];
  for (let [at, from] = [firstType, headerEnd]; at < headerEnd;) {
    const [type, next] = varintAt(payload, at);
    const length =
      type >= FIRST_VARIABLE_TYPE
        ? Math.floor((type - FIRST_VARIABLE_TYPE) / 2)
        : type === FLOAT
          ? 8
          : (INTEGER_BYTES[type] ?? 0);
    const isHere = length <= longest && from + length <= payload.length;
    values.push(
      isHere ? valueOf(type, payload.subarray(from, from + length)) : null,
    );
    [at, from] = [next, from + length];
  }
  return values;
}

/** How much of a row its own page holds. The rest lies in a chain of overflow pages. */
function localBytes(total: number, pageSize: number, type: number): number {
  const share = (in255: number): number =>
    Math.floor(((pageSize - 12) * in255) / 255) - 23;
  const most = type === TABLE_LEAF ? pageSize - 35 : share(64);
  if (total <= most) return total;
  const local = share(32) + ((total - share(32)) % (pageSize - 4));
  return local <= most ? local : share(32);
}

interface Place {
  page: number;
  from: number;
  local: number;
  total: number;
}

async function loadRow(
  pages: Pages,
  { page, from, local, total }: Place,
): Promise<SqlValue[]> {
  let bytes = await pages.read(page);
  if (total > pages.count * pages.size)
    throw new RangeError("A row is larger than its file.");
  const payload = new Uint8Array(total);
  payload.set(bytes.subarray(from, from + local));
  for (
    let [at, linkAt] = [local, from + local];
    at < total;
    at += pages.size - 4
  ) {
    const next = viewOf(bytes).getUint32(linkAt);
    if (!pages.has(next)) throw new RangeError("A row is cut off.");
    [bytes, linkAt] = [await pages.read(next), 0];
    payload.set(bytes.subarray(4, 4 + total - at), at);
  }
  return valuesOf(payload);
}

/** Apart from `rowAt`, so that a row keeps no page in memory. */
const loaderOf = (pages: Pages, place: Place) => (): Promise<SqlValue[]> =>
  loadRow(pages, place);

function rowAt(
  pages: Pages,
  page: number,
  bytes: Uint8Array,
  type: number,
  cellAt: number,
): RawRow {
  const [total, afterSize] = varintAt(
    bytes,
    type === INDEX_INTERIOR ? cellAt + 4 : cellAt,
  );
  const [rowid, from] =
    type === TABLE_LEAF ? varintAt(bytes, afterSize) : [null, afterSize];
  const local = localBytes(total, pages.size, type);
  return {
    rowid,
    preview: valuesOf(bytes.subarray(from, from + local), PREVIEW_BYTES),
    load: loaderOf(pages, { page, from, local, total }),
  };
}

/** Tells of each row on each page in use. It follows no tree, so one bad page hides no other. */
export async function scanRows(
  pages: Pages,
  free: Set<number>,
  onRow: (row: RawRow) => void,
): Promise<void> {
  for (let page = 1; page <= pages.count; page++) {
    if (free.has(page)) continue;
    const bytes = await pages.read(page);
    const start = page === 1 ? FILE_HEADER_BYTES : 0;
    const type = bytes[start];
    if (![TABLE_LEAF, INDEX_LEAF, INDEX_INTERIOR].includes(type)) continue;
    const view = viewOf(bytes);
    const pointersAt = start + (type === INDEX_INTERIOR ? 12 : 8);
    const cells = Math.min(
      view.getUint16(start + 3),
      (pages.size - pointersAt) >> 1,
    );
    for (let cell = 0; cell < cells; cell++) {
      try {
        onRow(
          rowAt(
            pages,
            page,
            bytes,
            type,
            view.getUint16(pointersAt + 2 * cell),
          ),
        );
      } catch (error) {
        if (!(error instanceof RangeError)) throw error;
      }
    }
  }
}
