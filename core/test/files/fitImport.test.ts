import { expect, test } from "vitest";
import { measureTrack, rideSeries } from "../../src/ride";
import { fitFile } from "../support/fitFiles";
import { importOf } from "../support/gpxFiles";
import { sensorRide } from "../support/rides";

// Long enough to be decoded in several slices.
const points = sensorRide(4000);
const figures = measureTrack(points);
const whole = fitFile(points);
const RECORD_BYTES = 21;

test.each([
  ["is plain", whole],
  ["is big-endian", fitFile(points, { bigEndian: true })],
  ["has a developer field", fitFile(points, { developerField: true })],
  ["has only enhanced fields", fitFile(points, { enhanced: true })],
  ["has compressed times", fitFile(points, { compressedTimes: true })],
  [
    "is chained",
    Buffer.concat([
      fitFile(points.slice(0, 900)),
      fitFile([]),
      fitFile(points.slice(900), { bigEndian: true }),
    ]),
  ],
  ["is padded", Buffer.concat([whole, Buffer.alloc(100)])],
])("a FIT that %s imports with its chart", async (_, bytes) => {
  const ride = await importOf(bytes, { fileName: "misnamed.gpx" });
  expect(ride).toMatchObject({ format: "fit", cutOff: false, figures });
  expect(ride.points).toEqual(points);
  const [first] = rideSeries(ride.points, figures.distanceM, 400);
  expect(first.altM).toBeCloseTo(280, 0);
});

test("messages and fields that we do not read change nothing", async () => {
  // Heart rate variability, which has no time, and a device's report with its time last.
  const others = [
    [0x44, 0, 0, 78, 0, 1, 0, 2, 0x84, 4, 1, 2],
    [0x45, 0, 0, 23, 0, 2, 0, 1, 2, 253, 4, 0x86, 5, 7, 0, 0, 0, 0x40],
  ].flat();
  const at = whole.length - 2 - 500 * RECORD_BYTES;
  const bytes = Buffer.from([...whole].toSpliced(at, 0, ...others));
  bytes.writeUInt32LE(bytes.length - 16, 4);
  expect(await importOf(bytes)).toMatchObject({ cutOff: false, points });
});

test("a timer stop is a pause, though the device went on recording", async () => {
  const paused = points
    .filter((_, index) => index <= 100 || index >= 200)
    .map((point, index) => ({ ...point, afterPause: index === 101 }));
  const during = fitFile(points.slice(101, 200)).subarray(14, -2);
  const EVENT_BYTES = 15 + 7;
  const ride = await importOf(fitFile(paused));
  expect(ride.figures).toMatchObject({ movingSec: 3900, distanceM: 29_250 });

  const bytes = Buffer.concat([
    fitFile(paused).subarray(0, -2),
    during.subarray(EVENT_BYTES),
    Buffer.alloc(2),
  ]);
  bytes.writeUInt32LE(bytes.length - 16, 4);
  expect((await importOf(bytes)).points).toEqual(paused);
});

test("readings spread over several records of one second make one point", async () => {
  const noSensors = { hr: null, cadence: null, powerW: null };
  const spread = points.flatMap((point) => [
    { ...point, lat: NaN, lon: NaN },
    { ...point, ...noSensors },
  ]);
  expect((await importOf(fitFile(spread))).points).toEqual(points);
});

test.each([
  ["in the middle of a record", (bytes) => bytes],
  ["before its size was written", (bytes) => bytes.fill(0, 4, 8)],
])(
  "a FIT cut off %s gives what is readable, and says so",
  async (_, damage) => {
    const end = whole.length - 2 - 500 * RECORD_BYTES + 9;
    const ride = await importOf(damage(whole.slice(0, end)));
    expect(ride.cutOff).toBe(true);
    expect(ride.points).toEqual(points.slice(0, -500));
  },
);

test("a FIT that turns to garbage gives the part before", async () => {
  const from = whole.length - 2 - 500 * RECORD_BYTES;
  const ride = await importOf(whole.slice().fill(0x0f, from));
  expect([ride.cutOff, ride.points.length]).toEqual([true, 3501]);
});

test("a whole ride followed by stray bytes keeps every record, with the warning", async () => {
  const badDefinition = [0x4b, 0, 0xe5, 20, 0, 1, 1, 1, 2];
  const bytes = Buffer.concat([
    whole.subarray(0, -2),
    Buffer.from([...badDefinition, 0x0b, 1, 0x2f, 0x2f, 0, 0]),
  ]);
  bytes.writeUInt32LE(bytes.length - bytes[0] - 2, 4);
  expect(await importOf(bytes)).toMatchObject({ cutOff: true, figures });
});
