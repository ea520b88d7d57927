import { METERS_PER_DEGREE, RADIANS_PER_DEGREE } from "../../src/geo";

/** Meters east and north of an origin. */
export type Spot = [east: number, north: number];

/** "0,0 500,0" is a line from the origin to 500 m east of it. */
export function path(text: string): Spot[] {
  return text.split(" ").map((at) => at.split(",").map(Number) as Spot);
}

export function placeAt([east, north]: Spot, origin = { lat: 50, lon: 11.5 }) {
  const lat = origin.lat + north / METERS_PER_DEGREE;
  const scale = METERS_PER_DEGREE * Math.cos(origin.lat * RADIANS_PER_DEGREE);
  return { lat, lon: ((origin.lon + east / scale + 540) % 360) - 180 };
}

/** A spot every `stepM` along the straight lines between `corners`. */
export function walk(corners: Spot[], stepM: number): Spot[] {
  const spots = [corners[0]];
  for (let index = 1; index < corners.length; index++) {
    const [[x0, y0], [x1, y1]] = [corners[index - 1], corners[index]];
    const steps = Math.round(Math.hypot(x1 - x0, y1 - y0) / stepM);
    for (let step = 1; step <= steps; step++)
      spots.push([
        x0 + ((x1 - x0) * step) / steps,
        y0 + ((y1 - y0) * step) / steps,
      ]);
  }
  return spots;
}
