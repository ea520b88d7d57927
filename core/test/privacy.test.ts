import fc from "fast-check";
import { expect, test } from "vitest";
import { lengthOf, metersBetween, partWay } from "../src/geo";
import {
  HIDDEN_RADIUS_M,
  hiddenCenter,
  publicDay,
  publicFigures,
  visibleLines,
} from "../src/privacy";
import { toTrackPoint } from "../src/track";
import { placeAt, walk, type Spot } from "./support/plane";

const trackOf = (spots: Spot[], origin?) =>
  spots.map((spot, second) =>
    toTrackPoint({
      t: second * 1000,
      ...placeAt(spot, origin),
      hr: 140,
      altM: 300,
    }),
  );

/** The least distance from `place` to anywhere on the lines, found by sampling. */
function nearestM(lines, place) {
  let nearest = Infinity;
  for (const line of lines)
    for (let index = 1; index < line.length; index++)
      for (let step = 0; step <= 40; step++)
        nearest = Math.min(
          nearest,
          metersBetween(
            place,
            partWay(line[index - 1], line[index], step / 40),
          ),
        );
  return nearest;
}

test("no line comes near the start or the end, wherever and however sparsely the ride goes", () => {
  const meters = fc.integer({ min: -2500, max: 2500 });
  fc.assert(
    fc.property(
      fc.array(fc.tuple(meters, meters), { minLength: 2, maxLength: 8 }),
      fc.constantFrom(8, 150, 1200),
      fc.record({
        lat: fc.integer({ min: -80, max: 80 }),
        lon: fc.constantFrom(-180, -73.5, 0, 179.999),
      }),
      fc.string({ minLength: 1 }),
      (corners, stepM, origin, secret) => {
        const track = trackOf(walk(corners, stepM), origin);
        const lines = visibleLines(track, secret);
        for (const end of [track[0], track.at(-1)]) {
          expect(nearestM(lines, end)).toBeGreaterThan(200);
          expect(nearestM(lines, hiddenCenter(end, secret))).toBeGreaterThan(
            HIDDEN_RADIUS_M - 1,
          );
        }
      },
    ),
    { seed: 8, numRuns: 300 },
  );
});

test("the rest of the ride shows, as bare coordinates, broken where it passes home again", () => {
  const lines = visibleLines(
    trackOf(
      walk(
        [
          [0, 0],
          [3000, 0],
          [0, 10],
          [-3000, 0],
          [0, -10],
        ],
        7,
      ),
    ),
    "secret",
  );
  expect(lines).toHaveLength(2);
  expect(lengthOf(lines[0]) + lengthOf(lines[1])).toBeGreaterThan(
    12_000 - 4 * 480,
  );
  expect(Object.keys(lines[0][0])).toEqual(["lat", "lon"]);
});

test("a stray first fix does not leave the real start in view", () => {
  const track = trackOf([
    [-9000, 0],
    ...walk(
      [
        [0, 0],
        [3000, 0],
      ],
      7,
    ),
  ]);
  track[1].afterPause = true;
  const lines = visibleLines(track, "secret");
  expect(lines).toHaveLength(1);
  expect(nearestM(lines, track[1])).toBeGreaterThan(200);
});

test("a ride that never leaves its circles shows nothing", () => {
  expect(
    visibleLines(
      trackOf(
        walk(
          [
            [0, 0],
            [190, 0],
            [0, 0],
          ],
          5,
        ),
      ),
      "secret",
    ),
  ).toEqual([]);
  expect(visibleLines([], "secret")).toEqual([]);
});

test("a very long ride stays small, and its cut corners stay out of the circles", () => {
  const laps = Array.from({ length: 100_000 }, (_, step): Spot => [
    800 * Math.cos(step / 16),
    800 * Math.sin(step / 16),
  ]);
  const track = trackOf([[0, 0], ...laps, [0, 0]]);
  const lines = visibleLines(track, "secret");
  expect(lines.flat().length).toBeLessThan(2500);
  expect(nearestM(lines, hiddenCenter(track[0], "secret"))).toBeGreaterThan(
    HIDDEN_RADIUS_M - 1,
  );
});

test("a circle stays put for one door, and is shifted differently for other accounts and places", () => {
  const shiftOf = (spot: Spot, secret) => {
    const [place, center] = [
      placeAt(spot),
      hiddenCenter(placeAt(spot), secret),
    ];
    expect(metersBetween(place, center)).toBeGreaterThan(49);
    return { lat: center.lat - place.lat + 50, lon: center.lon - place.lon };
  };
  const meanChange = (change) =>
    Array.from({ length: 50 }, (_, n) => change(`secret ${n}`)).reduce(
      (a, b) => a + b,
    ) / 50;
  const changeTo = (spot: Spot, suffix = "") =>
    meanChange((secret) =>
      metersBetween(shiftOf([-5, -5], secret), shiftOf(spot, secret + suffix)),
    );
  expect(changeTo([5, 5])).toBeLessThan(5);
  expect(changeTo([-5, -5], "!")).toBeGreaterThan(150);
  expect(changeTo([12_000, 0])).toBeGreaterThan(150);
});

test("figures are rounded, the distance at a point that differs by account", () => {
  const ride = { distanceM: 42_150, movingSec: 5432, ascentM: 317 };
  expect(publicFigures(ride, "secret")).toEqual({
    distanceM: 42_000,
    movingSec: 5460,
    ascentM: 320,
  });
  const shown = Array.from(
    { length: 30 },
    (_, n) => publicFigures({ ...ride, distanceM: 42_450 }, `${n}`).distanceM,
  );
  expect(new Set(shown)).toEqual(new Set([42_000, 43_000]));
});

test("the day is the rider's own", () => {
  expect(publicDay("2025-06-15T01:30:00.000Z", "America/Los_Angeles")).toBe(
    "2025-06-14",
  );
  expect(publicDay("2025-06-14T20:30:00.000Z", "Australia/Sydney")).toBe(
    "2025-06-15",
  );
});
