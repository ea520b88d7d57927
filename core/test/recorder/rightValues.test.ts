import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { Recorder } from "../../src/recorder";
import { HOUR_MS } from "../../src/time";
import { placeAt } from "../support/plane";
import {
  feed,
  recorded,
  ridden,
  saved,
  shifted,
  START,
  startedRecorder,
} from "../support/recording";

const steady = ridden([[300, 24]]);

describe("right values", () => {
  test("a first fix an hour old and 3 km away is ignored", async () => {
    const recorder = await startedRecorder();
    await recorder.receive(
      [{ ...steady[0], ...placeAt([0, 3000]), t: START - HOUR_MS }],
      START,
    );
    expect(recorder.ride(START).lastFixAt).toBeNull();
    await feed(recorder, steady);
    expect(await saved(recorder)).toEqual(await recorded(steady));
  });

  test.each([0, 2, 150, 300])(
    "fix %i being 5 km off, claiming 10 m, changes neither distance nor top speed",
    async (index) => {
      const ride = await recorded(
        steady.with(index, {
          ...steady[index],
          ...placeAt([0, 5000]),
          accuracyM: 10,
        }),
      );
      expect(ride.distanceM).toBe(index % 300 === 0 ? 1993 : 2000);
      expect(ride.maxKmh).toBeCloseTo(24, 1);
      expect(ride.pointCount).toBe(300);
    },
  );

  test.each([0, -1])(
    "6 km/h with speed reported as %i does not auto-pause",
    async (speedMs) => {
      const recorder = await startedRecorder();
      for (const fix of ridden([[120, 6]], () => ({ speedMs }))) {
        await recorder.receive([fix], fix.t);
        expect(recorder.ride(fix.t).live.autoPaused).toBe(false);
      }
      expect(await saved(recorder)).toMatchObject({
        movingSec: 120,
        distanceM: 200,
      });
    },
  );

  test("standing while a heart rate strap keeps sending auto-pauses within 10 s", async () => {
    const recorder = await startedRecorder({
      attachments: { sensors: { readingAt: () => ({ hr: 150 }) } },
    });
    await feed(
      recorder,
      ridden([
        [60, 20],
        [10, 0],
      ]),
    );
    expect(recorder.ride(START + 70_000)).toMatchObject({
      live: { autoPaused: true, movingSec: 60 },
      lastPoint: { hr: 150 },
    });
  });

  test("riding 30 min, resting 5 and riding 1 is 31 min moving, live and after reopening", async () => {
    const recorder = await startedRecorder();
    await feed(
      recorder,
      ridden([
        [1800, 22],
        [300, 0],
        [60, 22],
      ]),
    );
    expect(recorder.ride().live.movingSec).toBe(31 * 60);
    const reopened = await Recorder.open(recorder.store);
    expect(reopened.ride().live.movingSec).toBe(31 * 60);
    expect((await saved(reopened)).movingSec).toBe(31 * 60);
  });

  test.each([1, 2, 3])(
    "a flat hour with ±6 m of altitude noise gains under 40 m (seed %i)",
    async (seed) => {
      const noise = fc.sample(fc.noBias(fc.integer({ min: -60, max: 60 })), {
        seed,
        numRuns: 3601,
      });
      const ride = await recorded(
        ridden([[3600, 22]], (second) => ({ altM: 500 + noise[second] / 10 })),
      );
      expect(ride.ascentM).toBeLessThan(40);
    },
  );

  test.each([0, 1, 150, 300])(
    "after fix %i is dated tomorrow, the rest is recorded",
    async (index) => {
      const recorder = await startedRecorder();
      for (const [at, fix] of steady.entries())
        await recorder.receive(
          at === index ? shifted([fix], 24 * HOUR_MS) : [fix],
          fix.t,
        );
      expect(await saved(recorder)).toEqual(
        await recorded(steady.toSpliced(index, 1)),
      );
    },
  );

  test("after the clock steps back an hour, the rest is recorded", async () => {
    const fixes = [
      ...steady.slice(0, 100),
      ...shifted(steady.slice(100), -HOUR_MS),
    ];
    expect(await recorded(fixes)).toEqual(await recorded(steady));
  });
});

describe("single fixes", () => {
  test.each([
    [30, true],
    [null, true],
    [30.1, false],
    [0, false],
    [-1, false],
    [NaN, false],
  ])("with accuracy %s is kept: %s", async (accuracyM, kept) => {
    const ride = await recorded(steady.with(50, { ...steady[50], accuracyM }));
    expect(ride.pointCount).toBe(kept ? 301 : 300);
  });

  test.each([
    { lat: 91 },
    { lon: NaN },
    { t: NaN },
    { t: -5 },
    { t: Infinity },
  ])("with %o is dropped", async (fault) => {
    const recorder = await startedRecorder();
    for (const [index, fix] of steady.entries())
      await recorder.receive(
        [index === 50 ? { ...fix, ...fault } : fix],
        fix.t,
      );
    expect(await saved(recorder)).toMatchObject({
      pointCount: 300,
      distanceM: 2000,
    });
  });

  test("is rounded once, and loses an altitude marked invalid", async () => {
    const odd = {
      t: START + 50_000.4,
      lat: 50.00000049,
      altM: 0,
      altitudeAccuracyM: -1,
      speedMs: 6.666,
    };
    const { points } = await recorded(
      steady.with(50, { ...steady[50], ...odd }),
    );
    expect(points[50]).toMatchObject({
      t: START + 50_000,
      lat: 50,
      altM: null,
      speedMs: 6.67,
    });
  });
});
