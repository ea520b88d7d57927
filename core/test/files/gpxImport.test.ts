import { afterEach, describe, expect, test, vi } from "vitest";
import { importedRide, importedRoute } from "../../src/files";
import { measureTrack } from "../../src/ride";
import { HOUR_MS } from "../../src/time";
import { gpx, gpxTrack, importOf, trkseg } from "../support/gpxFiles";
import { RIDE_START, sensorRide } from "../support/rides";

const points = sensorRide(300);
const figures = measureTrack(points);
const NAME = "Tour à Zürich";
const plain = gpxTrack(points, NAME);
const changed = (change) =>
  importOf(
    gpxTrack(
      points.map((point, index) => ({ ...point, ...change(point, index) })),
    ),
  );
const utf16 = (text) => Buffer.from(text, "utf16le");

afterEach(() => vi.unstubAllEnvs());

test.each([
  ["as it is", plain],
  ["with a BOM", `\ufeff${plain}`],
  ["with CRLF", plain.replaceAll("\n", "\r\n")],
  ["with CR", plain.replaceAll("\n", "\r")],
  ["after blank lines", `\n\n${plain}`],
  ["without a declaration", plain.slice(plain.indexOf("<gpx"))],
  ["in UTF-16LE", utf16(`\ufeff${gpxTrack(points, NAME, "UTF-16")}`)],
  ["in UTF-16BE", utf16(`\ufeff${gpxTrack(points, NAME, "UTF-16")}`).swap16()],
  ["in UTF-16 without a BOM", utf16(gpxTrack(points, NAME, "UTF-16"))],
  ["in UTF-8 that claims to be UTF-16", gpxTrack(points, NAME, "utf-16")],
  ["in Latin-1", Buffer.from(gpxTrack(points, NAME, "ISO-8859-1"), "latin1")],
  ["with other prefixes", plain.replaceAll("ns3", "gpxtpx")],
  ["with a prefix on every tag", plain.replace(/<(\/?)(\w+[ >])/g, "<$1g:$2")],
  ["with single quotes", plain.replaceAll('"', "'")],
  ["with decimal commas", plain.replace(/(lat="\d+|<ele>\d+)\./g, "$1,")],
  ["with a CDATA name", gpxTrack(points, `<![CDATA[${NAME}]]>`)],
  ["with escaped letters", gpxTrack(points, "Tour &#224; Z&#xFC;rich")],
  ["with a plain DOCTYPE", plain.replace("<gpx", "<!DOCTYPE gpx><gpx")],
  [
    "with points in a comment",
    plain.replace("<trkseg>", `<!-- ${trkseg(points)} --><trkseg>`),
  ],
  [
    "after an empty segment",
    plain.replace("<trkseg>", "<trkseg/><trkseg></trkseg><trkseg>"),
  ],
  [
    "after waypoints and a route",
    plain.replace(
      "<trk>",
      '<wpt lat="1" lon="1"><name>Cafe</name></wpt><rte><name>Plan</name><rtept lat="1" lon="1"/></rte><trk>',
    ),
  ],
])("the same ride comes from a GPX %s", async (_, content) => {
  expect(await importOf(content)).toMatchObject({
    format: "gpx",
    name: NAME,
    cutOff: false,
    figures,
    points,
  });
});

test("a nameless file is named after itself, whatever its extension's case", async () => {
  const fileName = "Evening loop.GPX";
  const { name } = await importOf(gpxTrack(points, " "), { fileName });
  expect(name).toBe("Evening loop");
});

describe("times", () => {
  const inZone = (hours, zone) =>
    changed(({ t }) => ({
      t: new Date(t + hours * HOUR_MS).toISOString().replace(".000Z", zone),
    }));

  test.each([
    [2, "+02:00"],
    [-9.5, "-0930"],
    [0, ".0000000Z"],
    [0, ""],
  ])(
    "%d hours from UTC, written %j, are the same instant",
    async (hours, zone) => {
      vi.stubEnv("TZ", "Asia/Tokyo");
      expect((await inZone(hours, zone)).figures).toEqual(figures);
    },
  );

  test("points without a time or a height still count", async () => {
    const ride = await changed((_, index) => ({
      ...(index % 7 === 3 || (index > 100 && index < 140) ? { t: null } : {}),
      ...(index % 5 === 0 ? { altM: index % 2 ? null : "" } : {}),
    }));
    expect(ride.points).toHaveLength(points.length);
    expect(ride.figures).toMatchObject({ distanceM: 2250, movingSec: 300 });
    expect(Math.abs(ride.figures.ascentM - figures.ascentM)).toBeLessThan(3);
  });

  test.each([
    ["one point is dated tomorrow", (index) => (index === 99 ? 24 : 0)],
    ["the first points are decades old", (index) => (index < 3 ? -3e5 : 0)],
    ["the clock steps back an hour", (index) => (index > 99 ? -1 : 0)],
  ])("the ride is whole when %s", async (_, hoursOff) => {
    const ride = await changed(({ t }, index) => ({
      t: t + hoursOff(index) * HOUR_MS,
    }));
    expect(ride.figures.endedAt).toBe(figures.endedAt);
    expect(ride.points[0].t - RIDE_START).toBeOneOf([0, 3000]);
    expect(ride.figures.movingSec).toBeGreaterThanOrEqual(297);
  });

  test("repeated points count once", async () => {
    const repeated = [...points.slice(0, 200), ...points.slice(100)];
    expect((await importOf(gpxTrack(repeated))).figures).toEqual(figures);
  });

  test("segments are put in order, and the step between them is not ridden", async () => {
    const segments = trkseg(points.slice(200)) + trkseg(points.slice(0, 101));
    const ride = await importOf(gpx(`<trk>${segments}</trk>`));
    expect(ride.figures).toMatchObject({ distanceM: 1500, movingSec: 200 });
  });

  test.each([
    ["no times", () => ({ t: null })],
    ["one time throughout", () => ({ t: RIDE_START })],
    ["times on a few points", (_, index) => (index > 9 ? { t: null } : {})],
  ])("a file with %s can only be a route", async (_, change) => {
    const prepared = await changed(change);
    expect(() => importedRide(prepared)).toThrow(/only be imported as a route/);
    expect(importedRoute(prepared)).toMatchObject({
      distanceM: 2250,
      ascentM: 40,
    });
  });

  test("a plan whose invented times nobody could ride is a whole route", async () => {
    const plan = points
      .filter((_, index) => index % 10 === 0)
      .map((point, index) => ({ ...point, t: RIDE_START + index * 1000 }));
    const prepared = await importOf(gpxTrack(plan));
    expect(prepared.figures).toBeNull();
    expect(importedRoute(prepared).distanceM).toBe(2250);
  });
});

test("a planned route imports under its own name", async () => {
  const rte = `<rte><name>Plan</name><rtept lat="1" lon="1"><name>A</name></rtept><rtept lat="1.1" lon="1"/></rte>`;
  expect(importedRoute(await importOf(gpx(rte)))).toMatchObject({
    name: "Plan",
    distanceM: 11_120,
    ascentM: null,
  });
});

test.each([3, 30])(
  "%i first positions thousands of kilometers away are dropped",
  async (count) => {
    const ride = await changed((_, index) =>
      index < count ? { lon: -90 } : {},
    );
    expect(ride.points).toEqual(points.slice(count));
    expect(importedRoute(ride).distanceM).toBeLessThan(2250);
  },
);

test("impossible positions and readings are left out", async () => {
  const faults = [{ lat: 0, lon: 0 }, { lat: 91 }, { lon: "" }, { hr: "high" }];
  const ride = await changed((_, index) => faults[index - 50]);
  expect(ride.points).toHaveLength(points.length - 3);
  expect(ride.points[50].hr).toBeNull();
});

test("a file cut off anywhere gives the points before the cut, and says so", async () => {
  const cutAt = plain.lastIndexOf("<trkpt");
  for (let end = cutAt; end < plain.lastIndexOf("</trkpt>") + 8; end += 7) {
    const ride = await importOf(plain.slice(0, end));
    expect([ride.cutOff, ride.points.length]).toEqual([true, 300]);
  }
});

test("a large file reports its progress, and waits for the listener", async () => {
  const reports = [];
  let waiting = false;
  await importOf(gpxTrack(sensorRide(5000)), {
    onProgress: async (done) => {
      expect(waiting).toBe(false);
      waiting = true;
      await new Promise((resolve) => setTimeout(resolve));
      waiting = false;
      reports.push(done);
    },
  });
  expect(reports.length).toBeGreaterThan(10);
  expect(reports).toEqual(reports.toSorted((a, b) => a - b));
  expect(reports.at(-1)).toBe(1);
});

test("separate routes in one file are counted, and a track's segments are not", async () => {
  const route = (lat) =>
    `<rte><rtept lat="${lat}" lon="1"/><rtept lat="${lat}" lon="1.1"/></rte>`;
  const countOf = async (body) => (await importOf(gpx(body))).lineCount;
  expect(await countOf(`${route(1)}<rte/>${route(2)}`)).toBe(2);
  const points = sensorRide(20);
  expect(
    await countOf(
      `<trk>${trkseg(points.slice(0, 9))}${trkseg(points.slice(9))}</trk>`,
    ),
  ).toBe(1);
});
