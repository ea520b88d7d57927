import { describe, expect, test } from "vitest";
import { METERS_PER_DEGREE } from "../../src/geo";
import {
  addPoint,
  breaksIn,
  liveReadings,
  measureTrack,
  startMetrics,
} from "../../src/ride";
import { phoneGps } from "../support/phoneGps";
import { rideNorth, seededNoise } from "../support/rides";

function liveAfterEach(points) {
  const state = startMetrics();
  return points.map((point) => {
    addPoint(state, point);
    return liveReadings(state);
  });
}

const stopFor = (sec) => [
  { sec: 60, kmh: 18 },
  { sec, kmh: 0 },
  { sec: 60, kmh: 18 },
];

describe("auto-pause", () => {
  test.each([0, -1])(
    "6 km/h with the speed reported as %i is riding",
    (speedMs) => {
      const live = liveAfterEach(
        rideNorth([{ sec: 600, kmh: 6 }], () => ({ speedMs })),
      );
      expect(live.filter(({ autoPaused }) => autoPaused)).toEqual([]);
      expect(live.at(-1)).toMatchObject({ movingSec: 600, distanceM: 1000 });
      expect(live.at(-1).speedKmh).toBeCloseTo(6, 0);
    },
  );

  test("the timer holds at once, and a stop under 5 s counts when the rider moves on", () => {
    const live = liveAfterEach(rideNorth(stopFor(4)));
    expect(live[64]).toMatchObject({ movingSec: 60, autoPaused: false });
    expect(live.at(-1).movingSec).toBe(124);
  });

  test("it starts after 5 s, which then do not count", () => {
    const live = liveAfterEach(rideNorth(stopFor(5)));
    expect(live[65]).toMatchObject({ autoPaused: true, speedKmh: 0 });
    expect(live.at(-1)).toMatchObject({ movingSec: 120, distanceM: 600 });
  });

  test("it ends only above 4 km/h", () => {
    const live = liveAfterEach(
      rideNorth([
        { sec: 20, kmh: 3 },
        { sec: 10, kmh: 0 },
        { sec: 20, kmh: 3.5 },
        { sec: 1, kmh: 4.2 },
      ]),
    );
    expect(live[50]).toMatchObject({ autoPaused: true, movingSec: 20 });
    expect(live[51]).toMatchObject({ autoPaused: false, movingSec: 21 });
  });

  test.each([
    ["the device's speed", {}],
    ["positions alone", { speedMs: null }],
  ])("ride 30 min, rest 5, ride 1 is 31 min, by %s", (_, change) => {
    const legs = [
      { sec: 1800, kmh: 18 },
      { sec: 300, kmh: 0 },
      { sec: 60, kmh: 18 },
    ];
    expect(measureTrack(rideNorth(legs, () => change))).toMatchObject({
      movingSec: 31 * 60,
      distanceM: 9300,
      avgKmh: 18,
    });
  });

  test.each([1, 2, 3, 4, 5, 6])(
    "standing with drift and a heart rate adds nothing (seed %i)",
    (seed) => {
      const noise = seededNoise(seed);
      const drift = () => (1.5 * noise()) / METERS_PER_DEGREE;
      const live = liveAfterEach(
        rideNorth(stopFor(600), ({ lat, lon, speedMs }, second) => ({
          speedMs: seed % 2 ? null : 0,
          hr: 120,
          altM: 100 + (speedMs ? 0 : 6 * noise() + second / 50),
          ...(speedMs ? {} : { lat: lat + drift(), lon: lon + drift() }),
        })),
      );
      expect(live[70].autoPaused).toBe(true);
      expect(live[660]).toEqual(live[70]);
      expect(live[660].distanceM).toBeLessThan(310);
      expect(live.at(-1).ascentM).toBe(0);
      expect(Math.abs(live.at(-1).movingSec - 120)).toBeLessThanOrEqual(5);
    },
  );

  test("turning round is not a stop", () => {
    const out = rideNorth([{ sec: 60, kmh: 18 }], () => ({ speedMs: null }));
    const back = out.slice(1).map((point, index) => ({
      ...out[59 - index],
      t: point.t + 60_000,
    }));
    const live = liveAfterEach([...out, ...back]);
    expect(live.filter(({ autoPaused }) => autoPaused)).toEqual([]);
    expect(live.at(-1)).toMatchObject({ movingSec: 120, distanceM: 600 });
  });
});

describe("a gap between fixes", () => {
  const withGap = (gap, kmh = 18) =>
    rideNorth([{ sec: 60, kmh }, gap, { sec: 60, kmh }]).toSpliced(
      61,
      gap.sec - 1,
    );
  const across = (gap, change = {}) => {
    const points = withGap(gap);
    Object.assign(points[61], change);
    return measureTrack(points);
  };

  test.each([
    [{ sec: 120, kmh: 30 }, 240, 1600],
    [{ sec: 30, kmh: 70 }, 150, 1183],
    [{ sec: 660, kmh: 18 }, 780, 3900],
    [{ sec: 3600, kmh: 24 }, 3720, 24_600],
    [{ sec: 60, kmh: 6 }, 180, 700],
  ])("%o is bridged at 18 km/h", (gap, movingSec, distanceM) => {
    expect(across(gap)).toMatchObject({ movingSec, distanceM });
    expect(breaksIn(withGap(gap)).size).toBe(0);
  });

  test.each([
    [{ sec: 600, kmh: 6 }, 520, 1600],
    [{ sec: 2400, kmh: 1.5 }, 520, 1600],
  ])(
    "%o held a rest, and adds only part of its time",
    (gap, movingSec, distanceM) => {
      expect(across(gap)).toMatchObject({ movingSec, distanceM });
    },
  );

  test.each([
    { sec: 20, kmh: 81 },
    { sec: 480, kmh: 52 },
    { sec: 3601, kmh: 18 },
  ])("%o was not ridden, and breaks the line", (gap) => {
    const points = withGap(gap);
    expect(across(gap)).toMatchObject({ movingSec: 120, distanceM: 600 });
    expect([...breaksIn(points)]).toEqual([points[61]]);
  });

  test("that a faster rider could have ridden is bridged for that rider", () => {
    const gap = { sec: 1200, kmh: 40 };
    expect(measureTrack(withGap(gap, 18)).distanceM).toBe(600);
    expect(measureTrack(withGap(gap, 36)).distanceM).toBe(14_533);
  });

  test("that leads nowhere is standing", () => {
    expect(across({ sec: 600, kmh: 0.3 })).toMatchObject({
      movingSec: 120,
      distanceM: 600,
    });
  });

  test.each([2, 120])("a manual pause of %i s is never bridged", (sec) => {
    expect(across({ sec, kmh: 20 }, { afterPause: true })).toMatchObject({
      movingSec: 120,
      distanceM: 600,
    });
  });
});

describe.each([
  { driftM: 0, jitterM: 1, speed: "none" },
  { driftM: 3, jitterM: 0.5, speed: "measured" },
  { driftM: 3, jitterM: 0.5, speed: "zero" },
] as const)("a phone's errors, %o,", (receiver) => {
  test.each([6, 15, 25])("add under 2 %% at %i km/h", (kmh) => {
    const { distanceM } = measureTrack(
      rideNorth([{ sec: 3600, kmh }], phoneGps(receiver, kmh)),
    );
    expect(Math.abs(distanceM / (kmh * 1000) - 1)).toBeLessThan(0.02);
  });
});

test("a device that knows its speed pauses at every light within 10 s, whatever the jitter", () => {
  const blocks = Array(50).fill([
    { sec: 60, kmh: 20 },
    { sec: 40, kmh: 0 },
  ]);
  const receiver = { driftM: 0, jitterM: 3, speed: "measured" } as const;
  const live = liveAfterEach(rideNorth(blocks.flat(), phoneGps(receiver, 1)));
  const late = blocks.filter((_, block) => !live[block * 100 + 70].autoPaused);
  expect(late).toEqual([]);
});

test("slowing to 6 km/h is no stop, though the device then reports 0", () => {
  const legs = [
    { sec: 60, kmh: 18 },
    { sec: 60, kmh: 6 },
  ];
  const points = rideNorth(legs, (_, second) =>
    second > 60 ? { speedMs: 0 } : {},
  );
  expect(measureTrack(points)).toMatchObject({
    movingSec: 120,
    distanceM: 400,
  });
});
