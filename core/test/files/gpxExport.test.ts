import { expect, test } from "vitest";
import { rideFileName, writeGpx } from "../../src/files";
import { measureTrack } from "../../src/ride";
import { encodeTrack } from "../../src/track";
import { importOf } from "../support/gpxFiles";
import { rideNorth, seededNoise, sensorRide } from "../support/rides";

test("a point is written in the schema's order, with extensions in their own namespaces", () => {
  const [point] = sensorRide(1);
  expect(writeGpx("Ride", [{ ...point, lon: 180 }])).toBe(
    `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Bike Ride Tracker"
 xmlns="http://www.topografix.com/GPX/1/1"
 xmlns:gpxtpx="http://www.garmin.com/xmlschemas/TrackPointExtension/v2"
 xmlns:pwr="http://www.garmin.com/xmlschemas/PowerExtension/v1">
<trk><name>Ride</name><type>cycling</type>
<trkseg>
<trkpt lat="25" lon="-180"><ele>280</ele><time>2026-05-17T08:00:00Z</time><extensions><gpxtpx:TrackPointExtension><gpxtpx:hr>130</gpxtpx:hr><gpxtpx:cad>80</gpxtpx:cad><gpxtpx:speed>7.5</gpxtpx:speed></gpxtpx:TrackPointExtension><pwr:PowerInWatts>180</pwr:PowerInWatts></extensions></trkpt>
</trkseg>
</trk>
</gpx>
`,
  );
});

test("a ride with stops, pauses and dropouts imports back the same", async () => {
  const noise = seededNoise(3);
  const sometimes = (value) => (noise() > -0.8 ? value : null);
  const legs = [25, 0, 40, 3, 18].map((kmh) => ({ sec: 120, kmh }));
  const points = rideNorth(legs, ({ t, speedMs }, second) => ({
    t: t + 200 * noise(),
    speedMs: sometimes(speedMs),
    altM: sometimes(second / 10 - 20 + noise()),
    hr: sometimes(140),
    cadence: sometimes(0),
    powerW: sometimes(100 + 100 * noise()),
    afterPause: second === 300 || second === 301,
  }));
  const back = await importOf(writeGpx("Ride", points));
  expect(back.points).toEqual(points);
  expect(back.figures).toEqual(measureTrack(points));
});

test("a 24-hour ride with every sensor stays small enough to import back", async () => {
  const points = sensorRide(24 * 3600);
  const back = await importOf(writeGpx("Ride", points));
  expect(encodeTrack(back.points)).toEqual(encodeTrack(points));
});

test.each([
  `Tom & Jerry's "<b>ride</b>"`,
  "</name><trkpt lat='1' lon='1'/> ]]> &amp;",
  "Łódź – Москва 🚲",
])("the name %j stays text", async (name) => {
  const back = await importOf(writeGpx(name, sensorRide(9)));
  expect([back.name, back.points.length]).toEqual([name, 10]);
});

test("characters that XML cannot hold are left out of the name", () => {
  expect(writeGpx("a\u0001b\ud800c", [])).toContain("<name>a b c</name>");
});

test.each([
  ["Morning ride", "2026-05-17-Morning-ride.gpx"],
  ['../../a\\b: "c"?#%\n', "2026-05-17-a-b-c.gpx"],
  ["Łódź Москва", "2026-05-17-Łódź-Москва.gpx"],
  ["🚲", "2026-05-17.gpx"],
  ["я".repeat(120), `2026-05-17-${"я".repeat(50)}.gpx`],
])("the ride %j gets a safe file name", (name, fileName) => {
  const startedAt = new Date(2026, 4, 17, 0, 30).toISOString();
  expect(rideFileName({ name, startedAt }, "gpx")).toBe(fileName);
});
