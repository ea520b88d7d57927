import fc from "fast-check";
import { inflateRawSync } from "node:zlib";
import { expect, test } from "vitest";
import {
  DamagedTrackError,
  decodeTrack,
  encodeTrack,
  toTrackPoint,
  validateTrack,
} from "../src/track";

const inflate = (packed, maxOutputLength) =>
  inflateRawSync(packed, { maxOutputLength });
const reading = (min, max) => fc.option(fc.double({ min, max, noNaN: true }));
const points = fc.array(
  fc
    .record({
      t: fc.integer({ min: 0, max: Date.UTC(9999, 0) }),
      lat: fc.double({ min: -90, max: 90, noNaN: true }),
      lon: fc.double({ min: -180, max: 180, noNaN: true }),
      altM: reading(-2000, 30_000),
      speedMs: reading(-1, 500),
      hr: reading(0, 400),
      cadence: reading(0, 500),
      powerW: reading(-10, 6000),
      afterPause: fc.boolean(),
    })
    .map(toTrackPoint),
  { maxLength: 60 },
);

test("a track decodes to exactly the points that were encoded", () => {
  fc.assert(
    fc.property(points, (original) => {
      const track = encodeTrack(original);
      expect(decodeTrack(track)).toEqual(original);
      expect(validateTrack(track, inflate).pointCount).toBe(original.length);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test("any flipped bit or cut is noticed", () => {
  fc.assert(
    fc.property(points, fc.nat(), (original, where) => {
      const track = encodeTrack(original);
      const cut = track.slice(0, where % track.length);
      track[where % track.length] ^= 1 << (where % 8);
      expect(() => decodeTrack(track)).toThrow(DamagedTrackError);
      expect(() => decodeTrack(cut)).toThrow(DamagedTrackError);
    }),
    { seed: 2, numRuns: 300 },
  );
});

test("an impossible reading is unmeasured, and an impossible place is no point", () => {
  expect(
    toTrackPoint({
      t: 1.4,
      lat: 1.23456789,
      lon: 2,
      speedMs: -1,
      hr: 0,
      altM: NaN,
    }),
  ).toMatchObject({
    t: 1,
    lat: 1.234568,
    speedMs: null,
    hr: null,
    altM: null,
  });
  expect(toTrackPoint({ t: 1, lat: 91, lon: 2 })).toBeNull();
  expect(toTrackPoint({ t: NaN, lat: 1, lon: 2 })).toBeNull();
});
