import type { TNode } from "txml/txml";
import { blankPoint, type TrackPoint } from "../track";
import { RideFileError } from "./errors";
import { readGpxTime } from "./gpxTime";
import { NO_TIME, type FileContents, type OnProgress } from "./reading";
import { splitBefore } from "./timeline";
import { decodeXml, localName, textOf, walkXml } from "./xml";

const CONTAINERS = new Set(["metadata", "trk", "trkseg", "rte"]);
const ELEMENTS_PER_TURN = 500;
const STRETCH_POINTS = 3;
/** The type is free text, so only what is plainly no ride counts. The numbers are Strava's. */
const OTHER_SPORT =
  /run|walk|hik|swim|ski|snow|skat|rowing|paddl|kayak|canoe|sail|surf|driv|motor|^(4|9|10)$/i;

/** By local name, in the point itself or in any maker's extension. */
const READINGS = new Map<
  string,
  "altM" | "speedMs" | "hr" | "cadence" | "powerW"
>([
  ["ele", "altM"],
  ["speed", "speedMs"],
  ["hr", "hr"],
  ["heartrate", "hr"],
  ["cad", "cadence"],
  ["cadence", "cadence"],
  ["power", "powerW"],
  ["powerinwatts", "powerW"],
  ["watts", "powerW"],
]);

function toNumber(text: string | null | undefined): number {
  return text?.trim() ? Number(text.replace(",", ".")) : NaN;
}

function readChildren(node: TNode, point: TrackPoint): void {
  for (const child of node.children) {
    if (typeof child === "string") continue;
    const name = localName(child.tagName);
    const field = READINGS.get(name);
    if (field) point[field] ??= toNumber(textOf(child));
    else if (name === "time") point.t ||= readGpxTime(textOf(child));
    else readChildren(child, point);
  }
}

function readPoint(node: TNode, afterPause: boolean): TrackPoint {
  const { lat, lon } = node.attributes;
  const point = blankPoint(NO_TIME, toNumber(lat), toNumber(lon));
  point.afterPause = afterPause;
  readChildren(node, point);
  return point;
}

/** Some apps give every point a segment of its own, so a pause needs a real stretch of track beside it. */
function joinTinySegments(points: TrackPoint[]): TrackPoint[] {
  splitBefore(points, ({ afterPause }) => afterPause).forEach(
    (segment, index, segments) => {
      if (
        Math.max(segment.length, segments[index - 1]?.length ?? 0) <
        STRETCH_POINTS
      )
        segment[0].afterPause = false;
    },
  );
  return points;
}

/** Gives the file's tracks, or its planned routes if it has no track. */
export async function readGpx(
  bytes: Uint8Array,
  onProgress: OnProgress,
): Promise<FileContents> {
  const trackPoints: TrackPoint[] = [];
  const routePoints: TrackPoint[] = [];
  const names: Partial<Record<string, string>> = {};
  let isGpx = false;
  let isOtherSport = false;
  let cutOff = false;
  let afterPause = false;
  let elements = 0;
  let startsLine = false;
  const lineCounts = { trkpt: 0, rtept: 0 };
  for (const event of walkXml(decodeXml(bytes), CONTAINERS)) {
    if (event.type === "cutOff") {
      cutOff = true;
    } else if (event.type === "open") {
      isGpx ||= event.name === "gpx";
      if (!isGpx) break;
      afterPause = true;
      startsLine ||= event.name === "trk" || event.name === "rte";
    } else {
      const { name, node, parent, done } = event;
      if (name === "trkpt" || name === "rtept") {
        const points = name === "trkpt" ? trackPoints : routePoints;
        points.push(readPoint(node, afterPause));
        if (startsLine) lineCounts[name]++;
        afterPause = startsLine = false;
      } else if (name === "type" && parent === "trk") {
        isOtherSport ||= OTHER_SPORT.test(textOf(node).trim());
      } else if (name === "name") {
        names[parent] ||= textOf(node).trim();
      }
      if (++elements % ELEMENTS_PER_TURN === 0) await onProgress(done);
    }
  }
  if (!isGpx) throw new RideFileError("unknownFormat");
  const hasTrack = trackPoints.length > 0;
  return {
    name:
      (hasTrack ? names.trk : names.rte) || names.metadata || names.gpx || null,
    points: joinTinySegments(hasTrack ? trackPoints : routePoints),
    lineCount: lineCounts[hasTrack ? "trkpt" : "rtept"],
    isOtherSport,
    cutOff,
  };
}
