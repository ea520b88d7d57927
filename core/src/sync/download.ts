import { ApiFailure, badReply, type ApiClient } from "../api";
import { MAX_UPLOAD_BYTES, type Ride } from "../contract";
import {
  getRecord,
  readRideFile,
  writeRideFile,
  type RideFileType,
  type Store,
} from "../store";
import {
  decodeTrack,
  sameTrack,
  summarizeTrack,
  type TrackPoint,
} from "../track";

function isTrackOf(ride: Ride, bytes: Uint8Array): boolean {
  try {
    return sameTrack(summarizeTrack(bytes), ride);
  } catch {
    return false;
  }
}

const FIT_SIGNATURE_AT = 8;

const FILE_RULES: Record<
  RideFileType,
  { bytesPerPoint: number; belongsTo(ride: Ride, bytes: Uint8Array): boolean }
> = {
  track: { bytesPerPoint: 10, belongsTo: isTrackOf },
  original: {
    bytesPerPoint: 100,
    belongsTo: (_ride, bytes) =>
      String.fromCharCode(
        ...bytes.subarray(FIT_SIGNATURE_AT, FIT_SIGNATURE_AT + 4),
      ) === ".FIT",
  },
};

async function loadRideFile(
  store: Store,
  api: ApiClient,
  rideId: string,
  type: RideFileType,
): Promise<Uint8Array> {
  const { bytesPerPoint, belongsTo } = FILE_RULES[type];
  const ride = await store.get("ride", rideId);
  if (!ride)
    throw new ApiFailure("refused", "not_found", "There is no such ride.");
  const held = await store.database.read((sql) =>
    readRideFile(sql, rideId, type),
  );
  if (held && belongsTo(ride, held)) return held;

  const expectedBytes = Math.min(
    ride.pointCount * bytesPerPoint,
    MAX_UPLOAD_BYTES,
  );
  const { body } = await api.send({
    method: "GET",
    path: `/rides/${rideId}/${type}`,
    expectedBytes,
  });
  if (!belongsTo(ride, body)) throw badReply();
  await store.database.transaction(async (sql) => {
    if (await getRecord(sql, "ride", rideId))
      await writeRideFile(sql, rideId, type, body);
  });
  return body;
}

/** From the store, or else from the server, after which the store has it too. */
export async function loadRideTrack(
  store: Store,
  api: ApiClient,
  rideId: string,
): Promise<TrackPoint[]> {
  return decodeTrack(await loadRideFile(store, api, rideId, "track"));
}

/** The bytes of the FIT file that the ride was imported from. */
export function loadRideOriginal(
  store: Store,
  api: ApiClient,
  rideId: string,
): Promise<Uint8Array> {
  return loadRideFile(store, api, rideId, "original");
}
