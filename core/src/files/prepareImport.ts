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
  partOfDay,
  withoutFalseStart,
} from "../ride";
import { routeFromPoints } from "../routes";
import { newRide, type NewRide } from "../store";
import type { TrackPoint } from "../track";
import { checkFileSize, RideFileError } from "./errors";
import { unpacked } from "./gzip";
import { parseRideFile, type RideFile } from "./parse";
import type { OnProgress } from "./reading";
import { inTimeOrder } from "./timeline";

const POINTS_PER_TURN = 2000;
/** Parsing's share of the work. */
const PARSING = 0.85;
const SCATTER_M = 50;
const LEAST_RIDDEN_SHARE = 0.1;

/** A file that was read and measured, and is not stored yet. */
export interface PreparedImport extends Pick<
  RideFile,
  "format" | "lineCount" | "isOtherSport" | "cutOff"
> {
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
  /** The name that a ride recorded at this time would get. */
  nameFor?(startedAt: number): string;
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

/** As Strava's and Garmin's exports name their files. */
const ONLY_A_NUMBER = /^[\d\s_.-]+(activity)?$/i;

const englishName = (startedAt: number): string =>
  `${partOfDay(startedAt)} ride`.replace(/^./, (first) => first.toUpperCase());

/** The name in the file, or else the file's own unless that is only a number. */
export function nameOfImport(
  { name, format, points }: Pick<RideFile, "name" | "format" | "points">,
  fileName: string,
  nameFor = englishName,
): string {
  const stem = fileName.replace(/\.(gpx|fit)(\.gz)?$/i, "");
  const fallback =
    points.length > 0 && ONLY_A_NUMBER.test(stem) ? nameFor(points[0].t) : stem;
  return (
    [name, fallback]
      .map((text) => text?.replace(/\s+/g, " ").slice(0, NAME_MAX_LENGTH))
      .map((text) => nameSchema.safeParse(text).data)
      .find(Boolean) ?? format.toUpperCase()
  );
}

/** Such a ride was recorded with a wrong clock. */
export const isInFuture = (
  { startedAt }: Pick<RideFigures, "startedAt">,
  now: number,
): boolean => Date.parse(startedAt) > now;

/** Throws a `RideFileError` if the file can be neither a ride nor a route. */
export async function prepareImport(
  content: Uint8Array,
  { fileName, weightKg, nameFor, onProgress }: ImportOptions,
): Promise<PreparedImport> {
  checkFileSize(content.length);
  const bytes = unpacked(content);
  const file = await parseRideFile(bytes, (done) =>
    onProgress?.(done * PARSING),
  );
  const { format, points, path, lineCount, isOtherSport, cutOff } = file;
  const ride = await measureFile(file, weightKg, (done) =>
    onProgress?.(PARSING + done * (1 - PARSING)),
  );
  return {
    format,
    cutOff,
    lineCount,
    isOtherSport,
    name: nameOfImport(file, fileName, nameFor),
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
