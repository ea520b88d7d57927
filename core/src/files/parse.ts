import { toTrackPoint, type TrackPoint } from "../track";
import { checkFileSize, MAX_FILE_BYTES, RideFileError } from "./errors";
import { readFit } from "./fitReader";
import { startsFit } from "./fitSlices";
import { readGpx } from "./gpxReader";
import { keepPoints, type OnProgress } from "./reading";
import { withTimes } from "./timeline";

export interface RideFile {
  format: "gpx" | "fit";
  name: string | null;
  isOtherSport: boolean;
  /** The points whose time is known, in the file's order and unfiltered. */
  points: TrackPoint[];
  /** Every point, with `t` as `NO_TIME` where the file gives no time. */
  path: TrackPoint[];
  /** The file ends early or turns unreadable; the points are those before that. */
  cutOff: boolean;
}

/** A receiver without a fix writes 0, 0. */
const withPosition = (point: TrackPoint): TrackPoint | null =>
  point.lat === 0 && point.lon === 0 ? null : toTrackPoint(point);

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
  const { name, points, isOtherSport, cutOff } = await read(bytes, onProgress);
  const path = keepPoints(points, (point) => {
    // In place, since two copies of a million points would not fit a phone's memory.
    const rounded = withPosition(point);
    return rounded && Object.assign(point, rounded);
  });
  if (path.length < 2) throw new RideFileError(cutOff ? "damaged" : "noTrack");
  return { format, name, isOtherSport, points: withTimes(path), path, cutOff };
}
