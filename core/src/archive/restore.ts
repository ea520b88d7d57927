import { strFromU8 } from "fflate";
import { KINDS, rideSchema, type Ride } from "../contract";
import { checkFileSize, findOverlappingRide, RideFileError } from "../files";
import { getRecord, type Store } from "../store";
import { isTrackOf } from "../track";
import {
  LISTED_KINDS,
  manifestSchema,
  MAX_MANIFEST_BYTES,
  type Manifest,
} from "./manifest";
import type { Outcome } from "./outcome";
import type { ZipEntry } from "./zipReader";

const readAll = async (entry: ZipEntry): Promise<Uint8Array> =>
  (await entry.open()).read(0, entry.size);
const keyOf = ({ startedAt, endedAt, distanceM }: Partial<Ride>): string =>
  `${startedAt} ${endedAt} ${distanceM}`;

export async function readManifest(entry: ZipEntry): Promise<Manifest> {
  if (entry.size > MAX_MANIFEST_BYTES) throw new RideFileError("tooLarge");
  const text = strFromU8(await readAll(entry));
  try {
    return manifestSchema.parse(JSON.parse(text));
  } catch {
    throw new RideFileError("badArchive");
  }
}

/** Takes the app's own export back in. Running it again adds only what is missing. */
export class Restore {
  private readonly keys: Set<string>;
  /** How many rides with each key it has met, since a rider may have added one ride twice. */
  private readonly met = new Map<string, number>();
  private readonly entries: Map<string, ZipEntry>;

  constructor(
    private readonly store: Store,
    private readonly manifest: Manifest,
    entries: ZipEntry[],
    private readonly folder: string,
  ) {
    this.keys = new Set(
      manifest.rides.map((ride) => keyOf(ride as Partial<Ride>)),
    );
    this.entries = new Map(entries.map((entry) => [entry.path, entry]));
  }

  /** They keep their ids, which rides and each other refer to. Returns whether all could be read. */
  async addGarageAndRoutes(): Promise<boolean> {
    let allRead = true;
    await this.store.write(async (writer) => {
      for (const [key, kind] of Object.entries(LISTED_KINDS)) {
        for (const record of this.manifest[key as keyof typeof LISTED_KINDS]) {
          const fields = KINDS[kind].schema.safeParse(record).data;
          if (fields && KINDS[kind].id.safeParse(record.id).success)
            await writer.create(kind, record.id, fields);
          else allRead = false;
        }
      }
    });
    return allRead;
  }

  /** It gets a new id, since a public link belongs to the first account that used one. */
  async addRide(
    listed: Manifest["rides"][number],
    file: string,
  ): Promise<Outcome> {
    const { store } = this;
    const ride = rideSchema.safeParse({ ...listed, isPublic: false }).data;
    if (!ride) throw new RideFileError("damaged");
    if (await this.isSaved(ride))
      return { file, result: "skipped", reason: "duplicate" };
    const track = await this.read(listed.files.track);
    const original = await this.read(listed.files.original);
    if (track && !isTrackOf(ride, track)) throw new RideFileError("damaged");
    const id = store.environment.newId();
    await store.write(async (writer) => {
      const bikeId =
        ride.bikeId && (await getRecord(writer.sql, "bike", ride.bikeId))
          ? ride.bikeId
          : null;
      if (track)
        await writer.createRide(id, { ...ride, bikeId }, track, original);
      else await writer.create("ride", id, { ...ride, bikeId });
    });
    return { file, result: "imported", id, warnings: track ? [] : ["noTrack"] };
  }

  private async isSaved(ride: Ride): Promise<boolean> {
    const key = keyOf(ride);
    const nth = (this.met.get(key) ?? 0) + 1;
    this.met.set(key, nth);
    const [{ count }] = await this.store.query((sql) =>
      sql.all<{ count: number }>(
        "SELECT count(*) AS count FROM ride_index WHERE started_at = ? AND ended_at = ? AND distance_m = ?",
        [Date.parse(ride.startedAt), Date.parse(ride.endedAt), ride.distanceM],
      ),
    );
    if (count >= nth) return true;
    const overlapping = await this.store.query(findOverlappingRide, ride);
    return overlapping !== null && !this.keys.has(keyOf(overlapping));
  }

  private async read(
    path: string | undefined,
  ): Promise<Uint8Array | undefined> {
    const entry = path ? this.entries.get(this.folder + path) : undefined;
    if (!entry) return undefined;
    checkFileSize(entry.size);
    return readAll(entry);
  }
}
