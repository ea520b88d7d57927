import { strToU8 } from "fflate";
import { stringify } from "txml/txml";
import { toInstant } from "../contract";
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

function pointXml(point: TrackPoint, extensions: Extensions): string {
  const lon = point.lon === ANTIMERIDIAN ? -ANTIMERIDIAN : point.lon;
  return (
    `<trkpt lat="${point.lat}" lon="${lon}">` +
    element("ele", point.altM) +
    element("time", toInstant(point.t).replace(".000", "")) +
    element("extensions", extensions.of(point)) +
    "</trkpt>\n"
  );
}

function documentXml(
  name: string,
  points: readonly TrackPoint[],
  extensions: Extensions,
): string {
  const segments = splitBefore(points, (point) => point.afterPause).map(
    (segment) =>
      `<trkseg>\n${segment.map((point) => pointXml(point, extensions)).join("")}</trkseg>\n`,
  );
  return `${OPENING}${extensions.namespaces}>
<trk>${element("name", name)}<type>cycling</type>
${segments.join("")}</trk>
</gpx>
`;
}

/** GPX 1.1, with a segment for each stretch between pauses. Compact if it would be too large to import. */
export function writeGpx(name: string, points: readonly TrackPoint[]): string {
  const nameXml = stringify([name.replace(NOT_IN_XML, " ")], {
    encodeEntities: true,
  });
  const usual = documentXml(nameXml, points, GARMIN);
  // Only the name has characters of more than one byte.
  const bytes = usual.length - nameXml.length + strToU8(nameXml).length;
  return bytes <= MAX_FILE_BYTES
    ? usual
    : documentXml(nameXml, points, COMPACT);
}
