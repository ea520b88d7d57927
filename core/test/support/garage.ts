import { toInstant } from "../../src/contract";
import { saveRide } from "./syncing";

export const ROAD_BIKE = { name: "Road bike", type: "road", startKm: 100 };
export const CHAIN = {
  kind: "chain",
  label: "Chain",
  kmAtInstall: 0,
  serviceIntervalKm: 3000,
};

/** Saves a ride of which only the bike, distance and start matter. */
export function saveBikeRide(
  store,
  bikeId,
  km,
  start = store.environment.now(),
) {
  return saveRide(store, {
    bikeId,
    distanceM: km * 1000,
    startedAt: toInstant(start),
    endedAt: toInstant(start + 60_000),
  });
}
