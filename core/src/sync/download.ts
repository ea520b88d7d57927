import { ApiFailure, badReply, type ApiClient } from "../api";
import type { Ride } from "../contract";
import {
  getRecord,
  listTracksToCome,
  readRideFile,
  setTracksGone,
  writeRideFile,
  type RideFileType,
  type Store,
} from "../store";
import { decodeTrack, isTrackOf, type TrackPoint } from "../track";
import type { JobList } from "./jobs";
import { Link } from "./link";
import { downloadInParts } from "./parts";
import type { PassContext } from "./passContext";

const FIT_SIGNATURE_AT = 8;

const BELONGS_TO: Record<
  RideFileType,
  (ride: Ride, bytes: Uint8Array) => boolean
> = {
  track: isTrackOf,
  original: (_ride, bytes) =>
    String.fromCharCode(
      ...bytes.subarray(FIT_SIGNATURE_AT, FIT_SIGNATURE_AT + 4),
    ) === ".FIT",
};

/** The ride is deleted, or its file is on neither this phone nor the server. */
export const isGone = (error: unknown): boolean =>
  error instanceof ApiFailure && error.code === "not_found";

async function loadRideFile(
  store: Store,
  link: Link,
  rideId: string,
  type: RideFileType,
): Promise<Uint8Array> {
  const ride = await store.get("ride", rideId);
  if (!ride)
    throw new ApiFailure("refused", "not_found", "There is no such ride.");
  const held = await store.query(readRideFile, rideId, type);
  if (held && BELONGS_TO[type](ride, held)) return held;

  const bytes = await downloadInParts(store, link, rideId, {
    path: `/rides/${rideId}/${type}`,
  }).catch(async (error) => {
    if (type === "track" && isGone(error))
      await store.writeFromServer(["track"], (sql) =>
        setTracksGone(sql, [rideId], true),
      );
    throw error;
  });
  if (!BELONGS_TO[type](ride, bytes)) throw badReply();
  await store.writeFromServer(["track"], async (sql) => {
    if (await getRecord(sql, "ride", rideId))
      await writeRideFile(sql, rideId, type, bytes);
  });
  return bytes;
}

const linkOf = (store: Store, api: ApiClient): Link =>
  new Link(api, () => store.environment.now());

/** From the store, or else from the server, after which the store has it too. */
export async function loadRideTrack(
  store: Store,
  api: ApiClient,
  rideId: string,
): Promise<TrackPoint[]> {
  return decodeTrack(
    await loadRideFile(store, linkOf(store, api), rideId, "track"),
  );
}

/** The bytes of the FIT file that the ride was imported from. */
export function loadRideOriginal(
  store: Store,
  api: ApiClient,
  rideId: string,
): Promise<Uint8Array> {
  return loadRideFile(store, linkOf(store, api), rideId, "original");
}

export async function tracksToFetch({
  store,
  link,
}: PassContext): Promise<JobList> {
  const fetch = (id: string): Promise<unknown> =>
    loadRideFile(store, link, id, "track").catch((error) => {
      if (!isGone(error)) throw error;
    });
  return new Map(
    (await store.query(listTracksToCome)).map((id) => [
      `fetch ${id}`,
      () => fetch(id),
    ]),
  );
}
