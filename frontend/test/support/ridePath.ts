import { path, placeAt, walk } from "@ride-tracker/core/testing/plane";
import { deliver } from "./locationService";

/** Delivers a fix a second at 18 km/h along a `path` such as "0,0 500,0". Needs a mocked `Date.now`. */
export async function ridePath(way) {
  for (const { lat, lon } of walk(path(way), 5).map((spot) => placeAt(spot))) {
    const timestamp = Date.now() + 1000;
    Date.now.mockReturnValue(timestamp);
    const coords = { latitude: lat, longitude: lon, speed: 5, accuracy: 5 };
    await deliver([{ timestamp, coords }]);
  }
}
