import { prepareImport } from "../../src/files";

const tag = (name, value) =>
  value == null ? "" : `<${name}>${value}</${name}>`;

/** As other apps write a point, which is not quite as ours does. */
function trkpt({ t, lat, lon, altM, speedMs, hr, cadence, powerW }) {
  const time = typeof t === "number" ? new Date(t).toISOString() : t;
  const readings =
    tag("ns3:hr", hr) + tag("ns3:cad", cadence) + tag("ns3:speed", speedMs);
  return `
    <trkpt lon="${lon}" lat="${lat}">
      ${tag("ele", altM)}${tag("time", time)}
      <extensions>${tag("power", powerW)}${tag("ns3:TrackPointExtension", readings)}</extensions>
    </trkpt>`;
}

export const trkseg = (points) => tag("trkseg", points.map(trkpt).join(""));

export function gpx(body, encoding = "UTF-8") {
  return `<?xml version="1.0" encoding="${encoding}"?>
<gpx version="1.1" creator="Test" xmlns="http://www.topografix.com/GPX/1/1"
  xmlns:ns3="http://www.garmin.com/xmlschemas/TrackPointExtension/v2">
  <metadata><link href="https://example.com"><text>Maker</text></link></metadata>
  ${body}
</gpx>
`;
}

export function gpxTrack(points, name = "Ride", encoding = undefined) {
  return gpx(`<trk>${tag("name", name)}${trkseg(points)}</trk>`, encoding);
}

export function importOf(content, options = {}) {
  return prepareImport(Buffer.from(content), { fileName: "ride", ...options });
}
