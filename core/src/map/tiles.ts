import type { Bounds } from "../contract";
import {
  metersBetween,
  METERS_PER_DEGREE,
  partWay,
  RADIANS_PER_DEGREE,
  type Position,
} from "../geo";

export const MIN_ZOOM = 7;
/** Closer views enlarge these tiles. */
export const MAX_ZOOM = 13;
export const ZOOMS = Array.from(
  { length: MAX_ZOOM - MIN_ZOOM + 1 },
  (_, index) => MIN_ZOOM + index,
);
const MERCATOR_LIMIT_DEGREES = 85;

export interface TileAddress {
  z: number;
  x: number;
  y: number;
}

export function tileAt({ lat, lon }: Position, z: number): TileAddress {
  const north = Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / Math.PI;
  const index = (share: number): number =>
    Math.max(0, Math.min(Math.floor(share * 2 ** z), 2 ** z - 1));
  return { z, x: index(lon / 360 + 0.5), y: index((1 - north) / 2) };
}

/** Its north-west corner. `x` and `y` may be fractions. */
export function cornerOf({ z, x, y }: TileAddress): Position {
  return {
    lat:
      Math.atan(Math.sinh(Math.PI * (1 - (2 * y) / 2 ** z))) /
      RADIANS_PER_DEGREE,
    lon: (x / 2 ** z - 0.5) * 360,
  };
}

export function* tilesIn(
  [west, south, east, north]: Bounds,
  z: number,
): Generator<TileAddress> {
  const first = tileAt({ lat: north, lon: west }, z);
  const last = tileAt({ lat: south, lon: east }, z);
  for (let x = first.x; x <= last.x; x++)
    for (let y = first.y; y <= last.y; y++) yield { z, x, y };
}

const BOX_LENGTH_M = 10_000;
const STEP_M = 2000;
/** A rider who strays this far still has a map. */
const MARGIN_M = 1000;

function* stepsAlong(line: readonly Position[]): Generator<Position> {
  yield line[0];
  for (let index = 1; index < line.length; index++) {
    const [from, to] = [line[index - 1], line[index]];
    const steps = Math.ceil(metersBetween(from, to) / STEP_M);
    for (let step = 1; step <= steps; step++)
      yield partWay(from, to, step / steps);
  }
}

function boxAround(points: Position[]): Bounds {
  const lats = points.map(({ lat }) => lat);
  const lons = points.map(({ lon }) => lon);
  const height = MARGIN_M / METERS_PER_DEGREE;
  const lat = Math.min(Math.abs(lats[0]), MERCATOR_LIMIT_DEGREES);
  const width = height / Math.cos(lat * RADIANS_PER_DEGREE);
  return [
    Math.min(...lons) - width,
    Math.min(...lats) - height,
    Math.max(...lons) + width,
    Math.max(...lats) + height,
  ];
}

/** Boxes that cover a line with a margin, one for each 10 km. It is cut short after `maxCount`. */
export function boxesAlong(
  line: readonly Position[],
  maxCount: number,
): Bounds[] {
  const boxes: Bounds[] = [];
  let points: Position[] = [];
  let meters = 0;
  for (const point of stepsAlong(line)) {
    meters += metersBetween(points.at(-1) ?? point, point);
    points.push(point);
    if (meters < BOX_LENGTH_M) continue;
    if (boxes.push(boxAround(points)) === maxCount) return boxes;
    [points, meters] = [[point], 0];
  }
  return [...boxes, boxAround(points)];
}
