import { METERS_PER_DEGREE, RADIANS_PER_DEGREE } from "../../src/geo";
import { measureTrack } from "../../src/ride";
import { newRide, type NewRide, type Store } from "../../src/store";
import { encodeTrack, toTrackPoint, type TrackPoint } from "../../src/track";

/** A point a second on a wide bend, about 25 km/h, over rolling hills, with every sensor. `noise` gives -1 to 1. */
export function rollingTrack(
  seconds: number,
  startedAt = Date.UTC(2025, 5, 14, 7),
  noise = () => 0,
): TrackPoint[] {
  let [lat, lon] = [47.1, 9.5];
  return Array.from({ length: seconds }, (_, second) => {
    const effort = Math.cos(second / 150);
    const speedMs = 7 - 3 * effort + noise() / 6;
    const heading =
      (5 * second) / seconds + Math.sin(second / 90) + noise() / 10;
    const degrees = speedMs / METERS_PER_DEGREE;
    lat += degrees * Math.cos(heading);
    lon += (degrees * Math.sin(heading)) / Math.cos(lat * RADIANS_PER_DEGREE);
    return toTrackPoint({
      t: startedAt + second * 1000,
      lat,
      lon,
      speedMs,
      altM:
        480 +
        30 * Math.sin(second / 150) +
        20 * Math.sin(second / 700) +
        noise() / 4,
      hr: 135 + 35 * effort + noise(),
      cadence: 85 + 3 * noise(),
      powerW: 180 + 60 * effort + 25 * noise(),
    })!;
  });
}

/** Saves one ride for each item, all along `track`, and gives their ids. */
export function saveTrips(
  store: Store,
  trips: Partial<NewRide>[],
  track = rollingTrack(30),
): Promise<string[]> {
  const bytes = encodeTrack(track);
  const plain = newRide(measureTrack(track), { name: "Ride" });
  return store.write(async (writer) => {
    const ids = trips.map(() => store.environment.newId());
    for (const [index, trip] of trips.entries())
      await writer.createRide(ids[index], { ...plain, ...trip }, bytes);
    return ids;
  });
}
