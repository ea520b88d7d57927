import { strToU8 } from "fflate";
import { stringify } from "txml/txml";
import { toInstant, type Route } from "../contract";
import type { Position } from "../geo";
import type { TrackPoint } from "../track";
import { MAX_FILE_BYTES } from "./errors";
import { splitBefore } from "./timeline";

const OPENING = `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Bike Ride Tracker"
 xmlns="http://www.topografix.com/GPX/1/1"`;

/** XML cannot hold these, even escaped. */
const NOT_IN_XML = /[\p{Cc}\p{Cs}\ufffe\uffff]/gu;
/** The schema's longitudes stop short of it. */
const ANTIMERIDIAN = 180;
const POINTS_PER_PIECE = 2000;

function element(name: string, content: string | number | null): string {
  return content === null || content === ""
    ? ""
    : `<${name}>${content}</${name}>`;
}

interface Extensions {
  namespaces: string;
  of(point: TrackPoint): string;
}

/** What other apps expect. */
const GARMIN: Extensions = {
  namespaces: `
 xmlns:gpxtpx="http://www.garmin.com/xmlschemas/TrackPointExtension/v2"
 xmlns:pwr="http://www.garmin.com/xmlschemas/PowerExtension/v1"`,
  of: ({ hr, cadence, speedMs, powerW }) =>
    element(
      "gpxtpx:TrackPointExtension",
      element("gpxtpx:hr", hr) +
        element("gpxtpx:cad", cadence) +
        element("gpxtpx:speed", speedMs),
    ) + element("pwr:PowerInWatts", powerW),
};

/** The same readings in half the bytes. */
const COMPACT: Extensions = {
  namespaces: ` xmlns:r="urn:bike-ride-tracker:readings:1"`,
  of: ({ hr, cadence, speedMs, powerW }) =>
    element("r:hr", hr) +
    element("r:cad", cadence) +
    element("r:speed", speedMs) +
    element("r:power", powerW),
};

const placeXml = ({ lat, lon }: Position): string =>
  `lat="${lat}" lon="${lon === ANTIMERIDIAN ? -ANTIMERIDIAN : lon}"`;

function pointXml(point: TrackPoint, extensions: Extensions): string {
  return (
    `<trkpt ${placeXml(point)}>` +
    element("ele", point.altM) +
    element("time", toInstant(point.t).replace(".000", "")) +
    element("extensions", extensions.of(point)) +
    "</trkpt>\n"
  );
}

const nameXml = (name: string): string =>
  element(
    "name",
    stringify([name.replace(NOT_IN_XML, " ")], { encodeEntities: true }),
  );

/** A ride's GPX in pieces, for one that is too long to hold as one text. */
export function* gpxPieces(
  name: string,
  points: readonly TrackPoint[],
  extensions = GARMIN,
): Generator<string> {
  yield `${OPENING}${extensions.namespaces}>\n<trk>${nameXml(name)}<type>cycling</type>\n`;
  for (const segment of splitBefore(points, (point) => point.afterPause)) {
    yield "<trkseg>\n";
    for (let at = 0; at < segment.length; at += POINTS_PER_PIECE)
      yield segment
        .slice(at, at + POINTS_PER_PIECE)
        .map((point) => pointXml(point, extensions))
        .join("");
    yield "</trkseg>\n";
  }
  yield "</trk>\n</gpx>\n";
}

/** GPX 1.1, with a segment for each stretch between pauses. Compact if it would be too large to import. */
export function writeGpx(name: string, points: readonly TrackPoint[]): string {
  const usual = [...gpxPieces(name, points)].join("");
  // Only the name has characters of more than one byte.
  const bytes = usual.length - name.length + strToU8(name).length;
  return bytes <= MAX_FILE_BYTES
    ? usual
    : [...gpxPieces(name, points, COMPACT)].join("");
}

/** As a track without times, which bike computers follow more readily than a GPX route. */
export function writeRouteGpx({
  name,
  geometry,
}: Pick<Route, "name" | "geometry">): string {
  const points = geometry.map(
    ([lat, lon, altM]) =>
      `<trkpt ${placeXml({ lat, lon })}>${element("ele", altM)}</trkpt>\n`,
  );
  return `${OPENING}>\n<trk>${nameXml(name)}<type>cycling</type>\n<trkseg>\n${points.join("")}</trkseg>\n</trk>\n</gpx>\n`;
}
