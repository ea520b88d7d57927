import type { LngLat, LngLatBounds } from "@maplibre/maplibre-react-native";
import type { Position } from "@ride-tracker/core/geo";

export const FOLLOW_ZOOM = 14.5;
export const FOLLOW_GLIDE_MS = 400;
export const WHOLE_WORLD: LngLatBounds = [-160, -55, 160, 70];

/** About 200 m, so that a single point is shown with its surroundings. */
const SMALLEST_HALF_SPAN_DEGREES = 0.002;
const MERCATOR_LIMIT_DEGREES = 85;

export function toLngLat({ lat, lon }: Position): LngLat {
  return [lon, lat];
}

function widened(low: number, high: number, limit: number): [number, number] {
  const half = Math.max((high - low) / 2, SMALLEST_HALF_SPAN_DEGREES);
  const middle = Math.max(
    Math.min((low + high) / 2, limit - half),
    half - limit,
  );
  return [Math.max(middle - half, -limit), Math.min(middle + half, limit)];
}

export function boundsAround(
  groups: readonly (readonly Position[])[],
): LngLatBounds | null {
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const group of groups) {
    for (const { lat, lon } of group) {
      west = Math.min(west, lon);
      east = Math.max(east, lon);
      south = Math.min(south, lat);
      north = Math.max(north, lat);
    }
  }
  if (west === Infinity) return null;
  [west, east] = widened(west, east, 180);
  [south, north] = widened(south, north, MERCATOR_LIMIT_DEGREES);
  return [west, south, east, north];
}
