import { stringify } from "txml/txml";
import { toInstant } from "../contract";
import type { TrackPoint } from "../track";
import { splitBefore } from "./timeline";

const OPENING = `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Bike Ride Tracker"
 xmlns="http://www.topografix.com/GPX/1/1"
 xmlns:gpxtpx="http://www.garmin.com/xmlschemas/TrackPointExtension/v2"
 xmlns:pwr="http://www.garmin.com/xmlschemas/PowerExtension/v1">`;

/** XML cannot hold these, even escaped. */
const NOT_IN_XML = /[\p{Cc}\p{Cs}\ufffe\uffff]/gu;
/** The schema's longitudes stop short of it. */
const ANTIMERIDIAN = 180;

function element(name: string, content: string | number | null): string {
  return content === null || content === ""
    ? ""
    : `<${name}>${content}</${name}>`;
}

function pointXml(point: TrackPoint): string {
  const lon = point.lon === ANTIMERIDIAN ? -ANTIMERIDIAN : point.lon;
  const readings =
    element("gpxtpx:hr", point.hr) +
    element("gpxtpx:cad", point.cadence) +
    element("gpxtpx:speed", point.speedMs);
  const extensions =
    element("gpxtpx:TrackPointExtension", readings) +
    element("pwr:PowerInWatts", point.powerW);
  return (
    `<trkpt lat="${point.lat}" lon="${lon}">` +
    element("ele", point.altM) +
    element("time", toInstant(point.t).replace(".000", "")) +
    element("extensions", extensions) +
    "</trkpt>\n"
  );
}

/** GPX 1.1, with a segment for each stretch between pauses. */
export function writeGpx(name: string, points: readonly TrackPoint[]): string {
  const nameXml = element(
    "name",
    stringify([name.replace(NOT_IN_XML, " ")], { encodeEntities: true }),
  );
  const segments = splitBefore(points, (point) => point.afterPause).map(
    (segment) => `<trkseg>\n${segment.map(pointXml).join("")}</trkseg>\n`,
  );
  return `${OPENING}
<trk>${nameXml}<type>cycling</type>
${segments.join("")}</trk>
</gpx>
`;
}
