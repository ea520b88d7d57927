import { toTrackPoint, type TrackPoint } from "../track";
import { checkFileSize, RideFileError } from "./errors";
import { readFit } from "./fitReader";
import { startsFit } from "./fitSlices";
import { readGpx } from "./gpxReader";
import { keepPoints, type OnProgress } from "./reading";
import { withTimes } from "./timeline";

export interface RideFile {
  format: "gpx" | "fit";
  name: string | null;
  /** The points whose time is known, in the file's order and unfiltered. */
  points: TrackPoint[];
  /** Every point, with `t` as `NO_TIME` where the file gives no time. */
  path: TrackPoint[];
  /** The file ends early or turns unreadable; the points are those before that. */
  cutOff: boolean;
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
  const { name, points, cutOff } = await read(bytes, onProgress);
  // A receiver without a fix writes 0, 0.
  const path = keepPoints(points, (point) =>
    point.lat === 0 && point.lon === 0 ? null : toTrackPoint(point),
  );
  if (path.length < 2) throw new RideFileError(cutOff ? "damaged" : "noTrack");
  return { format, name, points: withTimes(path), path, cutOff };
}
