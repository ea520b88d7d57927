import {
  MAX_SPLITS,
  name as nameSchema,
  NAME_MAX_LENGTH,
  type RideFigures,
  type Route,
  type Split,
} from "../contract";
import { lengthOf, metersBetween } from "../geo";
import {
  addPoint,
  ascentOf,
  filterJumps,
  flushJumpFilter,
  rideFigures,
  startJumpFilter,
  startMetrics,
  withoutFalseStart,
} from "../ride";
import { routeFromPoints } from "../routes";
import { newRide, type NewRide } from "../store";
import type { TrackPoint } from "../track";
import { RideFileError } from "./errors";
import { parseRideFile, type RideFile } from "./parse";
import type { OnProgress } from "./reading";
import { inTimeOrder } from "./timeline";

const POINTS_PER_TURN = 2000;
/** Parsing's share of the work. */
const PARSING = 0.85;
const SCATTER_M = 50;
const LEAST_RIDDEN_SHARE = 0.1;

/** A file that was read and measured, and is not stored yet. */
export interface PreparedImport extends Pick<RideFile, "format" | "cutOff"> {
  name: string;
  /** `null` if the file has no usable times, and so can only be a route. */
  figures: RideFigures | null;
  points: TrackPoint[];
  /** The line to follow, which also has the points without a time. */
  path: TrackPoint[];
  /** Kept with a FIT import, for sharing. */
  original?: Uint8Array;
}

export interface ImportOptions {
  fileName: string;
  weightKg?: number;
  onProgress?: OnProgress;
}

async function inTurns(
  points: TrackPoint[],
  onProgress: OnProgress,
  take: (point: TrackPoint) => void,
): Promise<void> {
  for (let start = 0; start < points.length; start += POINTS_PER_TURN) {
    points.slice(start, start + POINTS_PER_TURN).forEach(take);
    await onProgress(Math.min(1, (start + POINTS_PER_TURN) / points.length));
  }
}

/** Whether a track goes somewhere, and next to none of that could be ridden at its times. */
function fallsShortOf(
  { distanceM, movingSec }: RideFigures,
  track: TrackPoint[],
): boolean {
  const riddenM = movingSec > 0 ? distanceM : 0;
  let [from] = track;
  let trackM = 0;
  for (const point of track) {
    const meters = point.afterPause ? 0 : metersBetween(from, point);
    if (meters < SCATTER_M && !point.afterPause) continue;
    trackM += meters;
    from = point;
  }
  return riddenM < LEAST_RIDDEN_SHARE * trackM;
}

/** `null` if the file has no usable times. */
export async function measureFile(
  { points: timed, path }: RideFile,
  weightKg?: number,
  onProgress: OnProgress = () => {},
): Promise<Pick<PreparedImport, "figures" | "points"> | null> {
  if (timed.length < path.length / 2) return null;
  const candidates = withoutFalseStart(inTimeOrder(timed));
  const jumps = startJumpFilter();
  const metrics = startMetrics();
  const points: TrackPoint[] = [];
  const splits: Split[] = [];
  const count = (point: TrackPoint): void => {
    points.push(point);
    splits.push(...addPoint(metrics, point));
    if (splits.length >= MAX_SPLITS) throw new RideFileError("tooLong");
  };
  await inTurns(candidates, onProgress, (point) =>
    filterJumps(jumps, point).forEach(count),
  );
  flushJumpFilter(jumps).forEach(count);
  const figures = rideFigures(metrics, splits, weightKg);
  // Route planners invent times, often ones at which nobody could ride.
  const isRidden =
    points.length >= Math.max(2, candidates.length / 2) &&
    !fallsShortOf(figures, candidates);
  return isRidden ? { figures, points } : null;
}

/** The name in the file, or else the file's own. */
export function nameOfImport(
  { name, format }: Pick<RideFile, "name" | "format">,
  fileName: string,
): string {
  return (
    [name, fileName.replace(/\.(gpx|fit)$/i, "")]
      .map((text) => text?.replace(/\s+/g, " ").slice(0, NAME_MAX_LENGTH))
      .map((text) => nameSchema.safeParse(text).data)
      .find(Boolean) ?? format.toUpperCase()
  );
}

/** Throws a `RideFileError` if the file can be neither a ride nor a route. */
export async function prepareImport(
  bytes: Uint8Array,
  { fileName, weightKg, onProgress }: ImportOptions,
): Promise<PreparedImport> {
  const file = await parseRideFile(bytes, (done) =>
    onProgress?.(done * PARSING),
  );
  const { format, name, points, path, cutOff } = file;
  const ride = await measureFile(file, weightKg, (done) =>
    onProgress?.(PARSING + done * (1 - PARSING)),
  );
  return {
    format,
    cutOff,
    name: nameOfImport({ name, format }, fileName),
    original: format === "fit" ? bytes : undefined,
    figures: ride?.figures ?? null,
    points: ride?.points ?? [],
    path: ride && points.length === path.length ? ride.points : path,
  };
}

export function importedRide(
  { name, format, figures }: PreparedImport,
  bikeId: string | null = null,
): NewRide {
  if (!figures) throw new RideFileError("noTimes");
  return newRide(figures, { name, source: format, bikeId });
}

export function lengthAndAscent({
  figures,
  path,
}: PreparedImport): Pick<RideFigures, "distanceM" | "ascentM"> {
  return (
    figures ?? {
      distanceM: lengthOf(path),
      ascentM: ascentOf(path.map(({ altM }) => altM)),
    }
  );
}

export function importedRoute(prepared: PreparedImport): Route {
  const { name, path } = prepared;
  const { ascentM } = lengthAndAscent(prepared);
  const route = routeFromPoints(path, { name, ascentM });
  if (!route) throw new RideFileError("noTrack");
  return route;
}
