import { toTrackPoint, type TrackPoint } from "../track";
import { checkFileSize, RideFileError } from "./errors";
import { readFit } from "./fitReader";
import { startsFit } from "./fitSlices";
import { readGpx } from "./gpxReader";
import { partOf, type FilePoint, type OnProgress } from "./reading";

export interface RideFile {
  format: "gpx" | "fit";
  name: string | null;
  /** The points that have a time, rounded, in the file's order and unfiltered. */
  points: TrackPoint[];
  /** Every point, with `t` 0 where the file gives no time. */
  path: TrackPoint[];
  /** The file ends early or turns unreadable; the points are those before that. */
  cutOff: boolean;
}

/** Keeps the points that `convert` accepts; a dropped point's pause passes to the next. */
export function keepPoints<Point extends FilePoint>(
  points: readonly Point[],
  convert: (point: Point, index: number) => TrackPoint | null,
): TrackPoint[] {
  const kept: TrackPoint[] = [];
  let pauseOwed = false;
  for (let index = 0; index < points.length; index++) {
    pauseOwed ||= points[index].afterPause;
    const point = convert(points[index], index);
    if (!point) continue;
    const afterPause = pauseOwed && kept.length > 0;
    kept.push(
      point.afterPause === afterPause ? point : { ...point, afterPause },
    );
    pauseOwed = false;
  }
  return kept;
}

/** Reads a GPX or FIT file, told apart by content. Throws a `RideFileError`. */
export async function parseRideFile(
  bytes: Uint8Array,
  onProgress?: OnProgress,
): Promise<RideFile> {
  checkFileSize(bytes.length);
  if (bytes.length === 0) throw new RideFileError("empty");
  const format = startsFit(bytes) ? "fit" : "gpx";
  const read = format === "fit" ? readFit : readGpx;
  const { name, points, cutOff } = await read(bytes, partOf(onProgress, 0, 1));
  const path = keepPoints(points, (point) => {
    point.t ??= 0;
    // A receiver without a fix writes 0, 0.
    return point.lat === 0 && point.lon === 0
      ? null
      : toTrackPoint(point as TrackPoint);
  });
  if (path.length === 0)
    throw new RideFileError(cutOff ? "damaged" : "noTrack");
  const timed = keepPoints(path, (point) => (point.t > 0 ? point : null));
  return { format, name, points: timed, path, cutOff };
}
