import { toInstant } from "../../src/contract";
import { encodeTrack, toTrackPoint } from "../../src/track";

export const ROAD_BIKE = { name: "Road bike", type: "road", startKm: 100 };
export const CHAIN = {
  kind: "chain",
  label: "Chain",
  kmAtInstall: 0,
  serviceIntervalKm: 3000,
};

/** Saves a ride of which only the bike, distance and start matter. */
export async function saveBikeRide(
  store,
  bikeId,
  km,
  startedAt = store.environment.now(),
) {
  const id = store.environment.newId();
  const ride = {
    name: "Ride",
    notes: "",
    favorite: false,
    isPublic: false,
    bikeId,
    routeId: null,
    source: "recorded",
    startedAt: toInstant(startedAt),
    endedAt: toInstant(startedAt + 60_000),
    movingSec: 60,
    distanceM: km * 1000,
    ascentM: null,
    avgKmh: 20,
    maxKmh: 30,
    avgHr: null,
    maxHr: null,
    avgPowerW: null,
    kcal: 10,
    splits: [],
  };
  const track = encodeTrack([toTrackPoint({ t: startedAt, lat: 47, lon: 9 })]);
  await store.write((writer) => writer.createRide(id, ride, track));
  return id;
}
