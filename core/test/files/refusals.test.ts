import fc from "fast-check";
import { expect, test } from "vitest";
import { rideFiguresSchema } from "../../src/contract";
import { checkFileSize, RideFileError } from "../../src/files";
import { decodeTrack, encodeTrack } from "../../src/track";
import { fitFile } from "../support/fitFiles";
import { gpx, gpxTrack, importOf } from "../support/gpxFiles";
import { rideNorth, sensorRide } from "../support/rides";

const LIMIT = 20 * 1024 * 1024;
const points = sensorRide(20);
const indoors = points.map((point) => ({ ...point, lat: NaN, lon: NaN }));
const nested = (name, depth) =>
  `<${name}>`.repeat(depth) + `</${name}>`.repeat(depth);
const withDoctype = (entities) =>
  gpxTrack(points, "&b;").replace("<gpx", `<!DOCTYPE gpx [${entities}]><gpx`);

test("a file over 20 MB is refused by its size alone, naming the limit", async () => {
  expect(() => checkFileSize(LIMIT)).not.toThrow();
  expect(() => checkFileSize(LIMIT + 1)).toThrow("20 MB");
  await expect(importOf(Buffer.alloc(LIMIT + 1))).rejects.toThrow("20 MB");
});

test.each([
  ["waypoints only", gpx('<wpt lat="1" lon="1"/><wpt lat="2" lon="2"/>')],
  ["empty segments only", gpx("<trk><trkseg/><trkseg></trkseg></trk>")],
  ["an empty root", "<gpx/>"],
  ["a single point", gpxTrack(points.slice(0, 1))],
  ["an indoor FIT", fitFile(indoors)],
])("%s has no track", async (_, content) => {
  await expect(importOf(content)).rejects.toThrow(/^File has no track\.$/);
});

test.each([
  ["nothing", "", "empty"],
  ["text", "lat,lon\n48,9\n", "unknownFormat"],
  [
    "a picture",
    Buffer.from("89504e470d0a1a0a003c003e", "hex"),
    "unknownFormat",
  ],
  ["a web page", "<!DOCTYPE html><html><script>1</html>", "unknownFormat"],
  [
    "a TCX file",
    "<TrainingCenterDatabase><gpx/></TrainingCenterDatabase>",
    "unknownFormat",
  ],
  [
    "entities that multiply",
    withDoctype('<!ENTITY a "aa"><!ENTITY b "&a;&a;">'),
    "entities",
  ],
  [
    "an external entity",
    withDoctype('<!ENTITY b SYSTEM "other.txt">'),
    "entities",
  ],
  ["33 levels", gpx(nested("extensions", 32)), "tooDeep"],
  ["a million levels", gpx(nested("a", 1_000_000)), "tooDeep"],
  ["tracks within tracks", gpx(nested("trk", 100_000)), "tooDeep"],
  [
    "a script that never ends",
    gpx('<trk><trkpt lat="1" lon="1"><script>'),
    "damaged",
  ],
  [
    "tags that do not match",
    gpx("<trk><trkpt><ele>1</time></trkpt></trk>"),
    "damaged",
  ],
  ["a FIT header alone", fitFile(points).subarray(0, 20), "damaged"],
])("%s is refused with its cause", async (_, content, code) => {
  await expect(importOf(content)).rejects.toMatchObject({ code });
});

test("a FIT of millions of empty records is refused after the first million", async () => {
  const emptyRecord = Buffer.from([0x40, 0, 0, 20, 0, 0]);
  const header = fitFile([]).subarray(0, 14);
  const file = Buffer.concat([header, emptyRecord], LIMIT);
  await expect(importOf(file)).rejects.toMatchObject({ code: "tooLong" });
});

test("a time of 200,000 colons is no time", async () => {
  const odd = points.with(9, { ...points[9], t: ":".repeat(200_000) });
  expect((await importOf(gpxTrack(odd))).points).toHaveLength(points.length);
});

test.each([
  ["children", `<extensions>${"<a/>".repeat(4_500_000)}</extensions>`],
  ["its own kind", `<a>${"<a>1</a>".repeat(200_000)}</a>`],
  ["text", `<desc>${"a".repeat(18_000_000)}</desc>`],
  ["an attribute", `<link href="${"a".repeat(18_000_000)}"/>`],
])("a giant element of %s is skipped without being built", async (_, giant) => {
  const file = Buffer.from(gpxTrack(points).replace("<trk>", `${giant}<trk>`));
  const before = process.memoryUsage().heapUsed;
  expect(await importOf(file)).toMatchObject({ points, cutOff: false });
  expect(process.memoryUsage().heapUsed - before).toBeLessThan(10 * LIMIT);
});

test("32 levels are allowed", async () => {
  const file = gpxTrack(points).replace("<trk>", `${nested("a", 31)}<trk>`);
  expect((await importOf(file)).points).toEqual(points);
});

test("more kilometers than a ride can hold are refused", async () => {
  const [start, end] = rideNorth([{ sec: 300, kmh: 75 }]).filter(
    (_, second) => second % 300 === 0,
  );
  const shuttle = Array.from({ length: 8200 }, (_, index) => ({
    ...(index % 2 ? end : start),
    t: start.t + index * 300_000,
  }));
  await expect(importOf(fitFile(shuttle))).rejects.toMatchObject({
    code: "tooLong",
  });
});

test.each([
  ["GPX", Buffer.from(gpxTrack(points))],
  ["FIT", Buffer.from(fitFile(points, { developerField: true }))],
])(
  "a %s with random damage gives a storable ride or a named cause",
  async (_, file) => {
    const bytes = fc.oneof(
      fc.nat(255),
      fc.constantFrom(...Buffer.from('<>/!?"&')),
    );
    const damage = fc.array(fc.tuple(fc.nat(file.length - 1), bytes));
    await fc.assert(
      fc.asyncProperty(damage, async (changes) => {
        const damaged = Buffer.from(file);
        for (const [at, byte] of changes) damaged[at] = byte;
        const result = await importOf(damaged).catch((error) => error);
        if (result instanceof Error) {
          expect(result).toBeInstanceOf(RideFileError);
        } else if (result.figures) {
          rideFiguresSchema.parse(result.figures);
          expect(decodeTrack(encodeTrack(result.points))).toEqual(
            result.points,
          );
        }
      }),
      { seed: 5, numRuns: Number(process.env.RUNS ?? 400) },
    );
  },
);
