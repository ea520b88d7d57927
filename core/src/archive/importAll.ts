import {
  checkFileSize,
  isInFuture,
  prepareImport,
  RideFileError,
  saveImportAsRide,
  unpacked,
  type ImportOptions,
  type OnProgress,
} from "../files";
import type { Store } from "../store";
import { MANIFEST_NAME } from "./manifest";
import type { Outcome } from "./outcome";
import { readManifest, Restore } from "./restore";
import type { FileSource } from "./source";
import { isZip, listZip, type ZipEntry } from "./zipReader";

/** Garmin's export has zips in a zip. */
const MAX_NESTING = 3;
/** Rides shrink to a twentieth at most. A zip may unpack to this many times its size, and one large file more. */
const MAX_UNPACKING = 100;
const SPARE_BYTES = 40 * 1024 * 1024;
const MAY_HOLD_RIDES = /\.(fit|gpx)(\.gz)?$|\.zip$/i;

export interface BatchOptions extends Pick<
  ImportOptions,
  "weightKg" | "nameFor"
> {
  bikeId?: string | null;
  /** It may throw to cancel. What was imported until then stays. */
  onProgress?: OnProgress;
  onOutcome(outcome: Outcome): void;
}

/** The whole of one file's progress, as a part of the batch's. */
const within =
  (progress: OnProgress, index: number, count: number): OnProgress =>
  (done) =>
    progress((index + done) / count);

/** One picked file, with whatever is packed in it. */
class Import {
  private bytesLeft: number;

  constructor(
    private readonly store: Store,
    private readonly options: BatchOptions,
    size: number,
  ) {
    this.bytesLeft = MAX_UNPACKING * size + SPARE_BYTES;
  }

  /** A fault of this file stops no other. A bomb stops the picked file that holds it. */
  async attempt(
    file: string,
    depth: number,
    work: () => Promise<Outcome | void>,
  ): Promise<void> {
    const outcome = await work().catch((error): Outcome => {
      if (
        !(error instanceof RideFileError) ||
        (error.code === "bomb" && depth > 0)
      )
        throw error;
      return { file, result: "skipped", reason: error.code };
    });
    if (outcome) this.options.onOutcome(outcome);
  }

  async take(
    source: FileSource,
    file: string,
    depth: number,
    progress: OnProgress,
  ): Promise<Outcome | void> {
    if (!(await isZip(source))) return this.takeRide(source, file, progress);
    if (depth === MAX_NESTING) throw new RideFileError("bomb");
    const entries = await listZip(source);
    if (entries.length === 0) throw new RideFileError("empty");
    const manifest = entries.find(
      ({ path }) => path.split("/").pop() === MANIFEST_NAME,
    );
    for (const { path, size } of entries)
      if (manifest || MAY_HOLD_RIDES.test(path)) this.spend(size);
    if (manifest)
      return this.restore(manifest, entries, file, depth + 1, progress);
    for (const [index, { path, open }] of entries.entries()) {
      await this.attempt(`${file}/${path}`, depth + 1, async () => {
        if (!MAY_HOLD_RIDES.test(path))
          throw new RideFileError("unknownFormat");
        return this.take(
          await open(),
          `${file}/${path}`,
          depth + 1,
          within(progress, index, entries.length),
        );
      });
    }
  }

  private spend(bytes: number): void {
    if ((this.bytesLeft -= bytes) < 0) throw new RideFileError("bomb");
  }

  private async restore(
    entry: ZipEntry,
    entries: ZipEntry[],
    file: string,
    depth: number,
    progress: OnProgress,
  ): Promise<void> {
    const manifest = await readManifest(entry);
    const restore = new Restore(
      this.store,
      manifest,
      entries,
      entry.path.slice(0, -MANIFEST_NAME.length),
    );
    if (!(await restore.addGarageAndRoutes()))
      this.options.onOutcome({
        file: `${file}/${entry.path}`,
        result: "skipped",
        reason: "damaged",
      });
    for (const [index, ride] of manifest.rides.entries()) {
      await progress(index / manifest.rides.length);
      const name = `${file}/${ride.files.gpx ?? String(ride.name)}`;
      await this.attempt(name, depth, () => restore.addRide(ride, name));
    }
  }

  private async takeRide(
    source: FileSource,
    file: string,
    onProgress: OnProgress,
  ): Promise<Outcome> {
    const { store, options } = this;
    await onProgress(0);
    checkFileSize(source.size);
    const packed = await source.read(0, source.size);
    const bytes = unpacked(packed, (length) => this.spend(length));
    const fileName = source.name.replace(/.*[/\\]/, "");
    const prepared = await prepareImport(bytes, {
      ...options,
      fileName,
      onProgress,
    });
    if (prepared.isOtherSport)
      return { file, result: "skipped", reason: "otherSport" };
    const id = await saveImportAsRide(store, prepared, {
      bikeId: options.bikeId,
      insists: async () => false,
    });
    if (!id) return { file, result: "skipped", reason: "duplicate" };
    const inFuture =
      prepared.figures && isInFuture(prepared.figures, store.environment.now());
    const warnings = [
      ...(prepared.cutOff ? (["cutOff"] as const) : []),
      ...(inFuture ? (["inFuture"] as const) : []),
    ];
    return { file, result: "imported", id, warnings };
  }
}

/** Imports files, gzips and zips as rides, each in a transaction of its own and one in memory at a time. */
export function importAll(
  store: Store,
  sources: FileSource[],
  options: BatchOptions,
): Promise<void> {
  return store.inBulk(() => importEach(store, sources, options));
}

async function importEach(
  store: Store,
  sources: FileSource[],
  options: BatchOptions,
): Promise<void> {
  for (const [index, source] of sources.entries()) {
    const readable: FileSource = {
      ...source,
      read: (offset, length) =>
        source
          .read(offset, length)
          .catch(() => Promise.reject(new RideFileError("unreadable"))),
    };
    const picked = new Import(store, options, source.size);
    const progress = within(
      options.onProgress ?? (() => undefined),
      index,
      sources.length,
    );
    await picked.attempt(source.name, 0, () =>
      picked.take(readable, source.name, 0, progress),
    );
  }
}
