import { Deflate, strToU8, Zip, ZipPassThrough } from "fflate";

const DEFLATED = 8;

/** A zip keeps its files until its end, so fflate's own would keep each compressor's buffers too. */
class DeflatedFile extends ZipPassThrough {
  override compression = DEFLATED;
  private deflate?: Deflate;

  protected override process(
    bytes: Uint8Array<ArrayBuffer>,
    isLast: boolean,
  ): void {
    this.deflate ??= new Deflate({ level: 1 }, (packed, isEnd) =>
      this.ondata(null, packed, isEnd),
    );
    this.deflate.push(bytes, isLast);
    if (isLast) this.deflate = undefined;
  }
}

/** Hands a zip to `write`, piece by piece. */
export class ZipWriter {
  private readonly zip: Zip;
  private readonly paths = new Set<string>();

  constructor(write: (bytes: Uint8Array) => void) {
    this.zip = new Zip((error, bytes) => {
      if (error) throw error;
      write(bytes);
    });
  }

  /** Returns its path, which is numbered if that name is taken. */
  add(
    wanted: string,
    pieces: Iterable<string | Uint8Array>,
    isPacked = false,
  ): string {
    let path = wanted;
    for (let count = 2; this.paths.has(path.toLowerCase()); count++)
      path = wanted.replace(/\.\w+$/, `-${count}$&`);
    this.paths.add(path.toLowerCase());
    const file = isPacked ? new ZipPassThrough(path) : new DeflatedFile(path);
    this.zip.add(file);
    for (const piece of pieces)
      file.push(typeof piece === "string" ? strToU8(piece) : piece);
    file.push(new Uint8Array(), true);
    return path;
  }

  end(): void {
    this.zip.end();
  }
}
