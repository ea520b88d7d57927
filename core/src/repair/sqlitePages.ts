import { viewOf } from "../track";
import { logOf, type Disk, type RawFile } from "./disk";

// The formats of the file and its log: https://www.sqlite.org/fileformat.html

const DEFAULT_PAGE_SIZE = 4096;
const PAGE_SIZE_AT = 16;
const FIRST_TRUNK_AT = 32;
const FREE_COUNT_AT = 36;
const LOG_HEADER_BYTES = 32;
const FRAME_HEADER_BYTES = 24;
const LOG_MAGIC = 0x377f0682;
const PAGES_PER_READ = 64;

function pageSizeOr(stated: number): number {
  const size = stated === 1 ? 65_536 : stated;
  return size >= 512 && size <= 65_536 && (size & (size - 1)) === 0
    ? size
    : DEFAULT_PAGE_SIZE;
}

interface Commits {
  /** Where the log holds the last version of each page. */
  frames: Map<number, number>;
  pageSize: number;
  /** Of the whole database, or 0 if nothing is committed. */
  pageCount: number;
}

/** What a log has committed, up to its first bad frame. */
async function commitsIn(log: RawFile | null): Promise<Commits> {
  const frames = new Map<number, number>();
  let pageCount = 0;
  if (!log || log.size < LOG_HEADER_BYTES)
    return { frames, pageSize: DEFAULT_PAGE_SIZE, pageCount };
  const header = viewOf(await log.read(0, LOG_HEADER_BYTES));
  const littleEndian = header.getUint32(0) === LOG_MAGIC;
  const pageSize = pageSizeOr(header.getUint32(8));
  const frameBytes = FRAME_HEADER_BYTES + pageSize;
  let [first, second] = [header.getUint32(24), header.getUint32(28)];
  const addToSums = (view: DataView, from: number, to: number): void => {
    for (let at = from; at < to; at += 8) {
      first = (first + view.getUint32(at, littleEndian) + second) >>> 0;
      second = (second + view.getUint32(at + 4, littleEndian) + first) >>> 0;
    }
  };
  const pending: [page: number, offset: number][] = [];
  for (
    let at = LOG_HEADER_BYTES;
    at + frameBytes <= log.size;
    at += frameBytes
  ) {
    const frame = viewOf(await log.read(at, frameBytes));
    addToSums(frame, 0, 8);
    addToSums(frame, FRAME_HEADER_BYTES, frameBytes);
    if (frame.getUint32(16) !== first || frame.getUint32(20) !== second) break;
    pending.push([frame.getUint32(0), at + FRAME_HEADER_BYTES]);
    // Only a frame that commits tells the database's size.
    if (frame.getUint32(4) === 0) continue;
    pageCount = frame.getUint32(4);
    for (const [page, offset] of pending.splice(0)) frames.set(page, offset);
  }
  return { frames, pageSize, pageCount };
}

/** Whether a database has a page that neither its file nor its log holds whole. It may be open. */
export async function isCutShort(disk: Disk, name: string): Promise<boolean> {
  // The log comes first, since its pages may move to the file meanwhile.
  const log = await disk.openFile(logOf(name));
  const { frames, pageSize, pageCount } = await commitsIn(log).finally(() =>
    log?.close(),
  );
  const inFile = ((await disk.list()).get(name) ?? 0) / pageSize;
  for (let page = pageCount || Math.ceil(inFile); page > inFile; page--)
    if (!frames.has(page)) return true;
  return false;
}

/** The pages of a SQLite file, read without SQLite, which gives up at the first bad one. */
export class Pages {
  /** The last run of pages that was read. */
  private run = { first: 0, bytes: new Uint8Array(0) as Uint8Array };

  private constructor(
    private readonly file: RawFile,
    private readonly log: RawFile | null,
    private readonly frames: Map<number, number>,
    readonly size: number,
    readonly count: number,
  ) {}

  /** `null` if there is no such file. */
  static async open(disk: Disk, name: string): Promise<Pages | null> {
    const file = await disk.openFile(name);
    if (!file) return null;
    const log = await disk.openFile(logOf(name));
    const { frames } = await commitsIn(log);
    const [high = 0, low = 0] = await file.read(PAGE_SIZE_AT, 2);
    const size = pageSizeOr(256 * high + low);
    const count = [...frames.keys()].reduce(
      (a, b) => Math.max(a, b),
      Math.ceil(file.size / size),
    );
    return new Pages(file, log, frames, size, count);
  }

  /** Numbered from 1. What the file lacks reads as zeros. */
  async read(number: number): Promise<Uint8Array> {
    const offset = this.frames.get(number);
    if (this.log && offset !== undefined)
      return this.log.read(offset, this.size);
    const first = number - ((number - 1) % PAGES_PER_READ);
    if (this.run.first !== first) {
      const bytes = new Uint8Array(PAGES_PER_READ * this.size);
      const from = (first - 1) * this.size;
      if (from < this.file.size)
        bytes.set(await this.file.read(from, bytes.length));
      this.run = { first, bytes };
    }
    const at = (number - first) * this.size;
    return this.run.bytes.subarray(at, at + this.size);
  }

  has(number: number): boolean {
    return number >= 1 && number <= this.count;
  }

  /**
   * The pages that hold only what was deleted, and whether that list is sure to be whole.
   * If the header does not lead to all of them, any page that looks like a part of the list counts.
   */
  async findFree(): Promise<{ free: Set<number>; sure: boolean }> {
    const first = await this.read(1);
    const header = viewOf(first);
    const free = new Set<number>();
    let trunk = header.getUint32(FIRST_TRUNK_AT);
    while (this.has(trunk) && !free.has(trunk))
      trunk = await this.addTrunk(trunk, free);
    if (first[0] !== 0 && free.size === header.getUint32(FREE_COUNT_AT))
      return { free, sure: true };
    free.clear();
    for (let number = 2; number <= this.count; number++)
      await this.addTrunk(number, free);
    return { free, sure: false };
  }

  close(): void {
    this.file.close();
    this.log?.close();
  }

  /** A trunk page lists free pages. Returns the next trunk, or 0. */
  private async addTrunk(number: number, free: Set<number>): Promise<number> {
    const view = viewOf(await this.read(number));
    const [next, length] = [view.getUint32(0), view.getUint32(4)];
    // The page of any tree begins with a byte that no page number does.
    if (view.getUint8(0) !== 0 || length > this.size / 4 - 2) return 0;
    const listed = Array.from({ length }, (_, index) =>
      view.getUint32(8 + 4 * index),
    );
    if (listed.some((page) => page < 2 || page >= 2 ** 24)) return 0;
    for (const page of [number, ...listed]) free.add(page);
    return next;
  }
}
