import { roundPoint, type TrackPoint } from "../track";
import { checkFileSize, MAX_FILE_BYTES, RideFileError } from "./errors";
import { readFit } from "./fitReader";
import { startsFit } from "./fitSlices";
import { readGpx } from "./gpxReader";
import { keepPoints, type FileContents, type OnProgress } from "./reading";
import { withTimes } from "./timeline";

export interface RideFile extends Omit<FileContents, "points"> {
  format: "gpx" | "fit";
  /** The points whose time is known, in the file's order and unfiltered. */
  points: TrackPoint[];
  /** Every point, with `t` as `NO_TIME` where the file gives no time. */
  path: TrackPoint[];
}

/** A receiver without a fix writes 0, 0. */
const withPosition = (point: TrackPoint): TrackPoint | null =>
  point.lat === 0 && point.lon === 0 ? null : roundPoint(point);

/** The engine boxes each fraction. One box for equal heights or speeds saves a fifth of a long track's memory. */
function internReadings(points: TrackPoint[]): void {
  const known = new Map<number, number>();
  const intern = (value: number): number => {
    const same = known.get(value);
    if (same === undefined) known.set(value, value);
    return same ?? value;
  };
  for (const point of points) {
    point.altM &&= intern(point.altM);
    point.speedMs &&= intern(point.speedMs);
  }
}

/** Whether `parseRideFile` would take this as FIT. It reads only as far as the second position. */
export async function isFitRide(
  bytes: Uint8Array,
  onProgress: OnProgress,
): Promise<boolean> {
  let positions = 0;
  const hasEnough = (points: TrackPoint[]): boolean =>
    (positions += points.splice(0).filter(withPosition).length) >= 2;
  if (bytes.length > MAX_FILE_BYTES || !startsFit(bytes)) return false;
  const { points } = await readFit(bytes, onProgress, hasEnough);
  return hasEnough(points);
}

/** Reads a GPX or FIT file, told apart by content. Throws a `RideFileError`. */
export async function parseRideFile(
  bytes: Uint8Array,
  onProgress: OnProgress = () => {},
): Promise<RideFile> {
  checkFileSize(bytes.length);
  if (bytes.length === 0) throw new RideFileError("empty");
  const format = startsFit(bytes) ? "fit" : "gpx";
  const read = format === "fit" ? readFit : readGpx;
  const { points, ...facts } = await read(bytes, onProgress);
  const path = keepPoints(points, withPosition);
  if (path.length < 2)
    throw new RideFileError(facts.cutOff ? "damaged" : "noTrack");
  internReadings(path);
  return { ...facts, format, points: withTimes(path), path };
}
