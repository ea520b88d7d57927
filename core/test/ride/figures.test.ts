import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { rideFiguresSchema } from "../../src/contract";
import { METERS_PER_DEGREE } from "../../src/geo";
import {
  addPoint,
  ascentOf,
  averageCadence,
  liveReadings,
  measureTrack,
  rideFigures,
  startMetrics,
} from "../../src/ride";
import { toTrackPoint } from "../../src/track";
import { RIDE_START, rideNorth, seededNoise } from "../support/rides";

const hour = (vary, kmh = 24) =>
  measureTrack(rideNorth([{ sec: 3600, kmh }], vary), 70);

describe("ascent", () => {
  const ascentWith = (altitudeAt) =>
    hour((_, second) => ({ altM: 200 + altitudeAt(second) })).ascentM;
  const wandering = (noise, sec) => {
    let offset = 0;
    return () => {
      offset += -offset / sec + 3 * Math.sqrt(6 / sec) * noise();
      return Math.max(-6, Math.min(6, offset));
    };
  };

  test.each([1, 2, 3, 4, 5])(
    "a flat hour with ±6 m of noise gains under 40 m (seed %i)",
    (seed) => {
      const noise = seededNoise(seed);
      expect(ascentWith(() => 6 * noise())).toBeLessThan(40);
      for (const sec of [10, 60, 300])
        expect(ascentWith(wandering(noise, sec))).toBeLessThan(40);
    },
  );

  test("a barometer's twelve hills of 20 m keep their height", () => {
    const hills = (second) =>
      Math.round(-50 * Math.cos((second * Math.PI) / 150)) / 5;
    expect(ascentWith(hills)).toBeGreaterThan(230);
    expect(ascentWith(hills)).toBeLessThanOrEqual(240);
  });

  test("a long climb shows through noise", () => {
    const noise = seededNoise(1);
    const ascentM = ascentWith((second) => second / 9 + 6 * noise());
    expect(Math.abs(ascentM - 400)).toBeLessThan(20);
  });

  test("a lift taken during a pause is not climbed", () => {
    const { ascentM } = hour((_, second) => ({
      altM: second < 1800 ? 200 : 900,
      afterPause: second === 1800,
    }));
    expect(ascentM).toBe(0);
  });

  test.each([
    [[0, 2.9, 0, 2.9], 0],
    [[0, 3, 4, 2, 5], 5],
    [[0, 5, 2, 4.9], 5],
    [[0, 5, null, 2, 5], 8],
    [[null], null],
  ])("%j climbs %s m", (altitudes, ascentM) => {
    expect(ascentOf(altitudes)).toBe(ascentM);
  });
});

describe("top speed", () => {
  test("keeps the peak of a sprint that the device read", () => {
    const legs = [24, 30, 36, 42, 47, 51, 46, 40, 32, 24].map((kmh) => ({
      sec: kmh === 24 ? 30 : 1,
      kmh,
    }));
    expect(measureTrack(rideNorth(legs)).maxKmh).toBeCloseTo(51, 1);
  });

  test("ignores an impossible reading", () => {
    const { maxKmh } = hour((_, second) =>
      second === 9 ? { speedMs: 90 } : {},
    );
    expect(maxKmh).toBeCloseTo(24, 1);
  });

  test("follows a sprint, but not a position that slips 20 m", () => {
    const legs = [20, 40, 20].map((kmh) => ({ sec: 20, kmh }));
    const points = rideNorth(legs, ({ lat }, second) => ({
      speedMs: null,
      lat: lat + (second >= 30 ? 20 / METERS_PER_DEGREE : 0),
    }));
    expect(measureTrack(points).maxKmh).toBeCloseTo(40, 0);
  });
});

describe("sensors and calories", () => {
  test("what was not measured is null", () => {
    expect(hour()).toMatchObject({
      ascentM: null,
      avgHr: null,
      maxHr: null,
      avgPowerW: null,
    });
  });

  test("the average heart rate leaves out stops and dropouts", () => {
    const legs = [20, 0, 20, 21].map((kmh) => ({ sec: 100, kmh }));
    const points = rideNorth(legs, (_, second) => ({
      hr: [140, 90, 160, null][Math.floor(Math.max(0, second - 1) / 100)],
    }));
    expect(measureTrack(points)).toMatchObject({ avgHr: 150, maxHr: 160 });
  });

  test.each([
    [15, 280],
    [24, 700],
    [33, 1106],
  ])("an hour at %i km/h and 70 kg burns %i kcal", (kmh, kcal) => {
    expect(hour(undefined, kmh).kcal).toBe(kcal);
  });

  test.each([
    ["all the way", () => 200, 200, 720],
    ["with coasting", (second) => (second % 2) * 200, 100, 360],
    ["for 40 min", (second) => (second <= 2400 ? 200 : null), 200, 720],
    ["for 10 min", (second) => (second <= 600 ? 200 : null), 200, 700],
    ["stuck on 0", (second) => (second <= 600 ? 200 : 0), 200, 700],
    ["only ever 0", () => 0, null, 700],
  ])("power %s", (_, wattsAt, avgPowerW, kcal) => {
    const figures = hour((_, second) => ({ powerW: wattsAt(second) }));
    expect(figures).toMatchObject({ avgPowerW, kcal });
  });
});

describe("splits", () => {
  test("are cut where each kilometer ends, the last one partial", () => {
    const legs = [
      { sec: 200, kmh: 18 },
      { sec: 150, kmh: 36 },
    ];
    const points = rideNorth(legs, (_, second) => ({
      hr: second <= 200 ? 120 : 160,
    }));
    expect(measureTrack(points).splits).toEqual([
      { index: 1, distanceM: 1000, sec: 200, ascentM: null, avgHr: 120 },
      { index: 2, distanceM: 1000, sec: 100, ascentM: null, avgHr: 160 },
      { index: 3, distanceM: 500, sec: 50, ascentM: null, avgHr: 160 },
    ]);
  });

  test("one long step is shared among several", () => {
    const points = rideNorth([{ sec: 350, kmh: 36 }]);
    const { splits } = measureTrack([points[0], points[350]]);
    expect(splits.map(({ sec }) => sec)).toEqual([100, 100, 100, 50]);
  });
});

describe("any track", () => {
  const optional = (min, max) => fc.option(fc.integer({ min, max }));
  const steps = fc.array(
    fc.record({
      ms: fc.constantFrom(1, 500, 1000, 1000, 1000, 4000, 60_000, 700_000),
      kmh: fc.constantFrom(0, 1, 3, -20, 20, 50, 500),
      altM: optional(-50, 50),
      speedMs: optional(0, 3),
      hr: optional(60, 200),
      powerW: optional(0, 400),
      afterPause: fc.integer({ min: 0, max: 20 }).map((die) => die === 0),
    }),
    { maxLength: 150, size: "max" },
  );
  const tracks = steps.map((list) => {
    let [t, meters] = [RIDE_START, 0];
    return list.map(({ ms, kmh, ...readings }) => {
      t += ms;
      meters += (kmh * ms) / 3600;
      const lat = meters / METERS_PER_DEGREE;
      return toTrackPoint({ t, lat, lon: 9, ...readings });
    });
  });
  const check = (property) =>
    fc.assert(fc.property(tracks, property), { seed: 1, numRuns: 150 });

  test("gives valid figures whose splits add up", () => {
    check((points) => {
      const figures = rideFiguresSchema.parse(measureTrack(points));
      const sum = (field) =>
        figures.splits.reduce((total, split) => total + split[field], 0);
      expect([sum("distanceM"), sum("sec"), sum("ascentM")]).toEqual([
        figures.distanceM,
        figures.movingSec,
        figures.ascentM ?? 0,
      ]);
    });
  });

  test("gives the same figures if the state is stored after every point, and none runs backwards", () => {
    check((points) => {
      let state = startMetrics();
      const splits = points.flatMap((point) => {
        const before = liveReadings(state);
        const finished = addPoint(state, point);
        state = JSON.parse(JSON.stringify(state));
        const after = liveReadings(state);
        for (const field of ["movingSec", "distanceM", "ascentM"])
          if (after[field] < before[field]) throw new Error(`${field} fell`);
        return finished;
      });
      expect(rideFigures(state, splits)).toEqual(measureTrack(points));
    });
  });

  test("keeps a small state, even at a thousand points a second", () => {
    const state = startMetrics();
    for (const [index, point] of rideNorth([
      { sec: 20_000, kmh: 0.02 },
    ]).entries())
      addPoint(state, { ...point, t: RIDE_START + index });
    expect(JSON.stringify(state).length).toBeLessThan(6000);
  });
});

test("the average cadence leaves out coasting and stops", () => {
  const legs = [20, 0, 20].map((kmh) => ({ sec: 100, kmh }));
  const points = rideNorth(legs, ({ speedMs }, second) => ({
    cadence: speedMs ? (second % 2) * 80 : 10,
  }));
  expect([averageCadence(points), averageCadence(rideNorth(legs))]).toEqual([
    80,
    null,
  ]);
});
