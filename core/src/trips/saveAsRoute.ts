import { routeFromPoints } from "../routes";
import type { Store, Stored } from "../store";
import type { TrackPoint } from "../track";

/** The new route's id, or `null` if the ride goes nowhere. */
export async function saveRideAsRoute(
  store: Store,
  { name, ascentM, bikeId }: Stored<"ride">,
  track: readonly TrackPoint[],
): Promise<string | null> {
  const bike = bikeId ? await store.get("bike", bikeId) : null;
  const route = routeFromPoints(track, { name, ascentM, bikeType: bike?.type });
  if (!route) return null;
  const id = store.environment.newId();
  await store.write((writer) => writer.create("route", id, route));
  return id;
}
