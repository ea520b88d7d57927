import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { METERS_PER_DEGREE } from "../../src/geo";
import {
  addPoint,
  filterJumps,
  flushJumpFilter,
  liveReadings,
  measureTrack,
  startJumpFilter,
  startMetrics,
} from "../../src/ride";
import { rankSplits } from "../../src/trips";
import { phoneGps } from "../support/phoneGps";
import { errorsOf, phoneRide } from "../support/phoneRides";
import { rideNorth, seededNoise } from "../support/rides";

const DEGREES_EAST_PER_M =
  1 / METERS_PER_DEGREE / Math.cos((25 * Math.PI) / 180);

/** As an import or a recording measures it. */
function measure(points) {
  const jumps = startJumpFilter();
  return measureTrack([
    ...points.flatMap((point) => filterJumps(jumps, point)),
    ...flushJumpFilter(jumps),
  ]);
}

const expectNear = (value, truth, share) =>
  expect(Math.abs(value / truth - 1)).toBeLessThanOrEqual(share);
const steady = (vary) => measure(rideNorth([{ sec: 600, kmh: 24 }], vary));

describe.each([1, 2, 3])(
  "20 minutes of standing with speed 0 add nothing (seed %i)",
  (seed) => {
    const noise = seededNoise(seed);
    const scatter =
      (meters) =>
      ({ lat, lon }) => ({
        lat: lat + (meters * (noise() + noise() + noise())) / METERS_PER_DEGREE,
        lon: lon + meters * (noise() + noise() + noise()) * DEGREES_EAST_PER_M,
      });
    const hops = (point, second) => ({
      ...scatter(1)({
        ...point,
        lon:
          point.lon + (second % 200 < 20 * seed ? 100 * DEGREES_EAST_PER_M : 0),
      }),
    });

    test.each([
      ["8 m of scatter every 6 s", 6, scatter(8)],
      ["4 m every 5 s", 5, scatter(4)],
      [
        "a slow 8 m drift",
        1,
        phoneGps({ driftM: 8, jitterM: 0, speed: "zero" }, seed),
      ],
      ["hops of 100 m", 1, hops],
      ["hops of 100 m every 6 s", 6, hops],
    ])("with %s", (_name, everySec, err) => {
      const legs = [
        { sec: 150, kmh: 24 },
        { sec: 1200, kmh: 0 },
        { sec: 150, kmh: 24 },
      ];
      const points = rideNorth(legs, (point, second) =>
        point.speedMs ? {} : err(point, second),
      );
      const { distanceM, movingSec, maxKmh } = measure(
        points.filter(
          ({ speedMs }, second) => speedMs || second % everySec === 0,
        ),
      );
      expectNear(distanceM, 2000, 0.02);
      expectNear(movingSec, 300, 0.04);
      expectNear(maxKmh, 24, 0.05);
    });
  },
);

describe.each([
  ["the device's speed", {}],
  ["positions alone", { speedMs: null }],
])("pushing up 15 %% at 3 km/h, by %s,", (_name, change) => {
  const push = (stopSec) =>
    rideNorth(
      [
        { sec: 60, kmh: 24 },
        { sec: stopSec, kmh: 0 },
        { sec: 600, kmh: 3 },
        { sec: 60, kmh: 24 },
      ],
      (_, second) => ({
        ...change,
        altM: 100 + Math.max(0, Math.min(second - 60 - stopSec, 600)) / 8,
      }),
    );

  test("after a stop adds its ground and height, but no time and no speed", () => {
    const { distanceM, ascentM, movingSec, avgKmh, splits } = measure(push(15));
    expectNear(distanceM, 1300, 0.01);
    expectNear(ascentM, 75, 0.05);
    expectNear(movingSec, 120, 0.02);
    expectNear(avgKmh, 24, 0.02);
    for (const { kmh } of rankSplits(splits)) expectNear(kmh, 24, 0.03);
  });

  test("without a stop keeps the timer running, also with points 5 s apart", () => {
    const { distanceM, ascentM, movingSec } = measure(
      push(0).filter((_, second) => second % 5 === 0),
    );
    expect([distanceM, movingSec]).toEqual([1300, 720]);
    expectNear(ascentM, 75, 0.05);
  });
});

test.each([
  ["one bad reading", (_, second) => (second === 300 ? { speedMs: 26 } : {})],
  [
    "three bad readings",
    (_, second) => (Math.abs(second - 300) < 2 ? { speedMs: 26 } : {}),
  ],
  [
    "first fixes that settle",
    ({ lon }, second) => ({
      speedMs: null,
      lon:
        lon + Math.max(0, Math.min(90, 200 - 25 * second)) * DEGREES_EAST_PER_M,
    }),
  ],
  [
    "positions that lag and catch up",
    ({ lat }, second) => ({
      speedMs: null,
      lat:
        lat -
        Math.max(0, Math.min(3 * (second - 285), 15 * (303 - second))) /
          METERS_PER_DEGREE,
    }),
  ],
])("top speed ignores %s", (_name, vary) => {
  expectNear(steady(vary).maxKmh, 24, 0.05);
});

test.each([
  ["of 0 at the start", (second) => (second < 10 ? 0 : 400)],
  ["of 0 on the way", (second) => (Math.abs(second - 300) < 3 ? 0 : 400)],
  ["on another datum", (second) => (second < 20 ? 358 : 400)],
])("heights %s are no climb", (_name, heightAt) => {
  expect(steady((_, second) => ({ altM: heightAt(second) })).ascentM).toBe(0);
});

describe("a position that is only repeated", () => {
  const stuck = (points, source) =>
    points.map(({ t }, second) => ({
      ...points[source(second)],
      t,
      speedMs: source(second) === second ? points[second].speedMs : 0,
    }));

  test.each([3, 6, 16])(
    "for %i s at a time loses neither time nor ground",
    (every) => {
      const points = rideNorth([{ sec: 581, kmh: 12 }], () => ({
        speedMs: null,
      }));
      const { distanceM, movingSec, maxKmh } = measure(
        points.map(({ t }, second) => ({
          ...points[second - (second % every)],
          t,
        })),
      );
      expectNear(distanceM, 1925, 0.01);
      expectNear(movingSec, 576, 0.03);
      expectNear(maxKmh, 12, 0.05);
    },
  );

  test("through a tunnel is auto-paused, and then bridged", () => {
    const points = stuck(rideNorth([{ sec: 600, kmh: 24 }]), (second) =>
      second > 200 && second < 320 ? 200 : second,
    );
    const state = startMetrics();
    for (const point of points.slice(0, 300)) addPoint(state, point);
    expect(liveReadings(state)).toMatchObject({
      autoPaused: true,
      movingSec: 200,
    });
    expect(measure(points)).toMatchObject({ distanceM: 4000, movingSec: 600 });
  });
});

test("made-up routes under a phone's errors keep their distance, time and top speed", () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 1_000_000 }), (seed) => {
      const { fixes, truth } = phoneRide(seed);
      const { distance, time, topSpeed } = errorsOf(measure(fixes), truth);
      expect(Math.abs(distance)).toBeLessThan(0.03);
      expect(Math.abs(time)).toBeLessThan(0.05);
      expect(Math.abs(topSpeed)).toBeLessThan(0.15);
    }),
    { seed: 1, numRuns: Number(process.env.PHONE_RIDES ?? 100) },
  );
});
