import { ApiFailure, type ApiClient } from "../api";
import { KINDS, type KindName } from "../contract";
import {
  fileNameOf,
  gpxPieces,
  rideFileName,
  writeRouteGpx,
  type OnProgress,
} from "../files";
import { readRideFile, type Store, type Stored } from "../store";
import { loadRideOriginal } from "../sync";
import { decodeTrack } from "../track";
import { LISTED_KINDS, MANIFEST_NAME, type Manifest } from "./manifest";
import { ZipWriter } from "./zipWriter";

export interface ExportOptions {
  /** Takes the zip, piece by piece. */
  write(bytes: Uint8Array): void;
  /** For the FIT originals that only the server has. */
  api?: ApiClient;
  onProgress?: OnProgress;
}

export interface ExportReport {
  rides: number;
  routes: number;
  /** Rides whose track, or whose FIT original, is not on this phone and so not in the zip. */
  withoutTrack: number;
  withoutOriginal: number;
}

const fieldsOf = <K extends KindName>(
  kind: K,
  record: Stored<K>,
): { id: string } => ({
  id: record.id,
  ...KINDS[kind].schema.parse(record),
});

/** One zip with every ride, route, bike, part and maintenance entry. `importAll` reads it back. */
export async function exportAll(
  store: Store,
  { write, api, onProgress }: ExportOptions,
): Promise<ExportReport> {
  const zip = new ZipWriter(write);
  const manifest: Manifest = {
    format: 1,
    rides: [],
    bikes: [],
    components: [],
    maintenance: [],
    routes: [],
  };
  const [rides, routes] = [await store.list("ride"), await store.list("route")];
  const report = {
    rides: rides.length,
    routes: routes.length,
    withoutTrack: 0,
    withoutOriginal: 0,
  };
  let server = api;
  const originalOf = async (id: string): Promise<Uint8Array | null> => {
    if (!server) return store.query(readRideFile, id, "original");
    return loadRideOriginal(store, server, id).catch((error) => {
      if (!(error instanceof ApiFailure)) throw error;
      if (error.kind !== "refused") server = undefined;
      return null;
    });
  };

  for (const [index, ride] of rides
    .sort((a, b) => a.startedAt.localeCompare(b.startedAt))
    .entries()) {
    const track = await store.query(readRideFile, ride.id, "track");
    const original =
      ride.source === "fit" ? await originalOf(ride.id) : undefined;
    if (!track) report.withoutTrack++;
    if (original === null) report.withoutOriginal++;
    const files = {
      gpx: track
        ? zip.add(
            `rides/${rideFileName(ride, "gpx")}`,
            gpxPieces(ride.name, decodeTrack(track)),
          )
        : undefined,
      track: track
        ? zip.add(`tracks/${ride.id}.track`, [track], true)
        : undefined,
      original: original
        ? zip.add(`originals/${rideFileName(ride, "fit")}`, [original])
        : undefined,
    };
    manifest.rides.push({ ...fieldsOf("ride", ride), files });
    await onProgress?.((index + 1) / rides.length);
  }
  for (const route of routes)
    zip.add(`routes/${fileNameOf(route.name, "gpx")}`, [writeRouteGpx(route)]);
  for (const [key, kind] of Object.entries(LISTED_KINDS))
    manifest[key as keyof typeof LISTED_KINDS] = (await store.list(kind)).map(
      (record) => fieldsOf(kind, record),
    );
  zip.add(MANIFEST_NAME, [JSON.stringify(manifest)]);
  zip.end();
  return report;
}
