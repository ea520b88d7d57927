import { strFromU8 } from "fflate";
import { RideFileError } from "../files";
import { viewOf } from "../track";
import { inflated, partOf, type FileSource } from "./source";

// fflate reads a zip either whole, or by searching for headers, which a zip inside a zip misleads.

const LOCAL_HEADER = 0x04034b50;
const DIRECTORY_ENTRY = 0x02014b50;
const END = 0x06054b50;
const END_64 = 0x06064b50;
/** The end records, and the longest comment after them. */
const TAIL_BYTES = 66_000;
const MAX_DIRECTORY_BYTES = 32 * 1024 * 1024;
const IN_EXTRA_FIELD = 0xffffffff;
const [STORED, DEFLATED] = [0, 8];

export interface ZipEntry {
  path: string;
  /** As the zip declares it. No more is ever unpacked. */
  size: number;
  open(): Promise<FileSource>;
}

const badArchive = (): RideFileError => new RideFileError("badArchive");
const uint64At = (view: DataView, at: number): number =>
  view.getUint32(at, true) + view.getUint32(at + 4, true) * 2 ** 32;

export async function isZip(source: FileSource): Promise<boolean> {
  const start = await source.read(0, 4);
  return (
    start.length === 4 &&
    [LOCAL_HEADER, END].includes(viewOf(start).getUint32(0, true))
  );
}

async function readDirectory(zip: FileSource): Promise<Uint8Array> {
  const tail = viewOf(
    await zip.read(Math.max(0, zip.size - TAIL_BYTES), TAIL_BYTES),
  );
  let end = tail.byteLength - 22;
  while (tail.getUint32(end, true) !== END) end--;
  const end64 = end - 20 - 56;
  const [length, offset] =
    end64 >= 0 && tail.getUint32(end64, true) === END_64
      ? [uint64At(tail, end64 + 40), uint64At(tail, end64 + 48)]
      : [tail.getUint32(end + 12, true), tail.getUint32(end + 16, true)];
  if (length > MAX_DIRECTORY_BYTES) throw new RideFileError("bomb");
  return zip.read(offset, length);
}

/** The size, packed size and offset. One that is too large for its field is in the zip64 extra field. */
function placeOf(view: DataView, at: number, extraAt: number): number[] {
  const short = [24, 20, 42].map((field) => view.getUint32(at + field, true));
  if (!short.includes(IN_EXTRA_FIELD)) return short;
  while (view.getUint16(extraAt, true) !== 1)
    extraAt += 4 + view.getUint16(extraAt + 2, true);
  let next = extraAt - 4;
  return short.map((value) =>
    value === IN_EXTRA_FIELD ? uint64At(view, (next += 8)) : value,
  );
}

function entriesIn(
  zip: FileSource,
  directory: Uint8Array,
): (ZipEntry & { offset: number })[] {
  const view = viewOf(directory);
  const entries: (ZipEntry & { offset: number })[] = [];
  for (let at = 0; at < directory.length;) {
    if (view.getUint32(at, true) !== DIRECTORY_ENTRY) throw badArchive();
    const [flags, method, nameLength, extraLength, commentLength] = [
      8, 10, 28, 30, 32,
    ].map((field) => view.getUint16(at + field, true));
    const extraAt = at + 46 + nameLength;
    const path = strFromU8(directory.subarray(at + 46, extraAt));
    const [size, packedSize, offset] = placeOf(view, at, extraAt);
    const open = async (): Promise<FileSource> => {
      const header = await zip.read(offset, 30);
      const isEncrypted = flags & 1;
      if (
        header.length < 30 ||
        isEncrypted ||
        ![STORED, DEFLATED].includes(method)
      )
        throw badArchive();
      const start =
        offset +
        30 +
        viewOf(header).getUint16(26, true) +
        viewOf(header).getUint16(28, true);
      return method === STORED
        ? partOf(zip, path, start, size)
        : inflated(partOf(zip, path, start, packedSize), size);
    };
    if (!path.endsWith("/")) entries.push({ path, size, offset, open });
    at = extraAt + extraLength + commentLength;
  }
  return entries;
}

/** Its files, in the order in which they lie. */
export async function listZip(zip: FileSource): Promise<ZipEntry[]> {
  try {
    const entries = entriesIn(zip, await readDirectory(zip)).sort(
      (a, b) => a.offset - b.offset,
    );
    if (
      entries.some(({ offset }, index) => offset === entries[index - 1]?.offset)
    )
      throw new RideFileError("bomb");
    return entries;
  } catch (error) {
    // A read outside its buffer.
    throw error instanceof RangeError ? badArchive() : error;
  }
}
