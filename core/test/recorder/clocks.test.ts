import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { HOUR_MS } from "../../src/time";
import { placeAt } from "../support/plane";
import {
  feed,
  recorded,
  ridden,
  sample,
  saved,
  shifted,
  START,
  startedRecorder,
} from "../support/recording";

const fixes = sample(600);
const withStep = (at, ms) => [
  ...fixes.slice(0, at),
  ...shifted(fixes.slice(at), ms),
];
const undisturbed = await recorded(fixes);
const figuresOf = ({ startedAt, endedAt, points, trackChecksum, ...figures }) =>
  figures;

describe("a clock step while riding changes nothing", () => {
  const steps = [
    -365 * 24 * HOUR_MS,
    -HOUR_MS,
    -61_500,
    -20_000,
    -4000,
    8000,
    90_000,
    HOUR_MS,
    24 * HOUR_MS,
  ];

  test.each(steps)("of %i ms", async (ms) => {
    expect(await recorded(withStep(123, ms))).toEqual(undisturbed);
  });

  test.each([-HOUR_MS, -30_000, 30_000, HOUR_MS])(
    "of %i ms inside a batch",
    async (ms) => {
      expect(await recorded(withStep(123, ms), { size: 10 })).toEqual(
        undisturbed,
      );
    },
  );

  test.each(steps)(
    "of %i ms in the fixes alone, as when satellite time takes over",
    async (ms) => {
      const recorder = await startedRecorder();
      await feed(recorder, fixes.slice(0, 123));
      await feed(recorder, shifted(fixes.slice(123), ms), { skewMs: -ms });
      expect(await saved(recorder)).toEqual(undisturbed);
    },
  );

  test("forwards and then back again", async () => {
    const stepped = [
      ...withStep(100, HOUR_MS).slice(0, 200),
      ...fixes.slice(200),
    ];
    expect(await recorded(stepped)).toEqual(undisturbed);
  });

  test.each([-HOUR_MS, HOUR_MS])(
    "of %i ms, when a batch from before it comes again",
    async (ms) => {
      const recorder = await startedRecorder();
      const stepped = withStep(123, ms);
      await feed(recorder, stepped.slice(0, 140));
      await recorder.receive(stepped.slice(110, 123), stepped[139].t);
      await feed(recorder, stepped.slice(140));
      expect(await saved(recorder)).toEqual(undisturbed);
    },
  );
});

describe.each([-HOUR_MS, HOUR_MS])(
  "a clock step of %i ms changes no figure",
  (ms) => {
    test("while standing", async () => {
      expect(figuresOf(await recorded(withStep(265, ms)))).toEqual(
        figuresOf(undisturbed),
      );
    });

    test("between Start and the first fix", async () => {
      expect(figuresOf(await recorded(withStep(0, ms)))).toEqual(
        figuresOf(undisturbed),
      );
    });

    test.each([
      ["just before a pause", 90],
      ["during a pause", 130],
      ["just after Resume", 161],
    ])("%s", async (_, at) => {
      const ride = async (all) => {
        const recorder = await startedRecorder();
        await feed(recorder, all.slice(0, 101));
        await recorder.pause(all[100].t);
        await feed(recorder, all.slice(101, 161));
        await recorder.resume(all[160].t + 1);
        await feed(recorder, all.slice(161));
        return figuresOf(await saved(recorder));
      };
      expect(await ride(withStep(at, ms))).toEqual(await ride(fixes));
    });

    test("when the phone's clock is that far from the fixes' all along, pauses included", async () => {
      const ride = async (skewMs) => {
        const recorder = await startedRecorder({ at: START + skewMs });
        await feed(recorder, fixes.slice(0, 101), { skewMs });
        await recorder.pause(fixes[100].t + skewMs + 1);
        await feed(recorder, fixes.slice(101, 161), { skewMs });
        await recorder.resume(fixes[160].t + skewMs + 1);
        await feed(recorder, fixes.slice(161), { skewMs });
        return figuresOf(await saved(recorder));
      };
      expect(await ride(ms)).toEqual(await ride(0));
    });
  },
);

describe("a phone whose clock differs from the fixes'", () => {
  // 1,800 m, a pause that is ridden through, and 1,800 m more.
  const steady = ridden([[660, 24]]);
  async function withOnePause(skewAt, options = {}) {
    const recorder = await startedRecorder({
      at: START + skewAt(0),
      ...options,
    });
    for (const [second, fix] of steady.entries()) {
      if (second === 390) await recorder.resume(fix.t + skewAt(second));
      await recorder.receive([fix], fix.t + skewAt(second));
      if (second === 270) await recorder.pause(fix.t + skewAt(second));
    }
    await recorder.stop(steady.at(-1).t + skewAt(660));
    return saved(recorder);
  }
  const WHOLE = { distanceM: 3600, movingSec: 540, pointCount: 542 };

  test.each(
    [500, 1000, 2001, 3000, 30_000, 119_000, 121_000, HOUR_MS].flatMap((ms) => [
      ms,
      -ms,
    ]),
  )("by %i ms records the whole ride", async (ms) =>
    expect(await withOnePause(() => ms)).toMatchObject(WHOLE),
  );

  test("by any amount records the whole ride", async () => {
    const offset = fc.oneof(
      fc.integer({ min: -200_000, max: 200_000 }),
      fc.integer(),
    );
    await fc.assert(
      fc.asyncProperty(offset, async (ms) => {
        expect(await withOnePause(() => ms)).toMatchObject(WHOLE);
      }),
      { seed: 12, numRuns: 60 },
    );
  });

  test.each(
    [100, 265, 300, 385, 395].flatMap((at) => [
      [at, HOUR_MS],
      [at, -HOUR_MS],
    ]),
  )("from second %i on, by %i ms, records the whole ride", async (at, ms) => {
    expect(
      await withOnePause((second) => (second < at ? 0 : ms)),
    ).toMatchObject(WHOLE);
  });

  test("keeps a pause that begins before the difference has shown", async () => {
    const skewMs = 60_000;
    const recorder = await startedRecorder({ at: START + skewMs });
    await feed(recorder, steady.slice(0, 2), { skewMs });
    await recorder.pause(steady[1].t + skewMs);
    await recorder.resume(steady[31].t + skewMs);
    await feed(recorder, steady.slice(31), { skewMs });
    expect((await saved(recorder)).movingSec).toBe(630);
  });

  test("dates the ride as the phone would", async () => {
    const twentyYears = 20 * 365 * 24 * HOUR_MS;
    expect((await withOnePause(() => twentyYears)).startedAt).toBe(
      new Date(START + twentyYears).toISOString(),
    );
  });

  test("gives each point the sensor readings of its own moment", async () => {
    const readingAt = (at) => ({ powerW: (at - START - 45_000) / 1000 });
    const { points } = await withOnePause(() => 45_000, {
      attachments: { sensors: { readingAt } },
    });
    expect(points[100].powerW).toBe(100);
  });

  test.each([-45_000, 45_000])(
    "by %i ms sorts a queued backlog into the right legs",
    async (skewMs) => {
      const recorder = await startedRecorder({ at: START + skewMs });
      await feed(recorder, steady.slice(0, 100), { skewMs });
      await recorder.pause(steady[270].t + skewMs);
      await recorder.resume(steady[390].t + skewMs);
      for (const fix of steady.slice(100))
        await recorder.receive([fix], steady.at(-1).t + skewMs);
      expect(await saved(recorder)).toMatchObject(WHOLE);
    },
  );
});

describe("real time is left alone", () => {
  test("under drifting positions, jittery times, gaps and repeated batches", async () => {
    const second = fc.record({
      east: fc.integer({ min: -8, max: 8 }),
      jitterMs: fc.nat(80),
      event: fc.nat(30),
      length: fc.integer({ min: 2, max: 40 }),
    });
    const seconds = fc.array(second, { minLength: 400, maxLength: 400 });
    await fc.assert(
      fc.asyncProperty(fc.noBias(seconds), async (plan) => {
        const recorder = await startedRecorder();
        const delivered = [];
        for (let index = 0; index < plan.length; index++) {
          const { east, jitterMs, event, length } = plan[index];
          const { t, lon } = fixes[index];
          const fix = {
            ...fixes[index],
            t: t + jitterMs,
            lon: lon + east / 74_000,
            speedMs: -1,
          };
          delivered.push(fix);
          await recorder.receive([fix], fix.t);
          if (event === 0) index += length;
          if (event > 25)
            await recorder.receive(delivered.slice(-length), fix.t);
        }
        const { points } = await saved(recorder);
        expect(points.map(({ t }) => t)).toEqual(delivered.map(({ t }) => t));
      }),
      { seed: 5, numRuns: 60, endOnFailure: true },
    );
  });

  test("drift on both sides of a rest does not pass for riding", async () => {
    const drifting = [0, 8, -8, 8, 14, 17.5, 10, 25, 15, 31.5].map(
      (east, second) => ({
        t: START + second * 1000 + (second < 5 ? 0 : HOUR_MS),
        ...placeAt([east, 0]),
      }),
    );
    const { points } = await recorded(drifting);
    expect(points.map(({ t }) => t)).toEqual(drifting.map(({ t }) => t));
  });

  test("a tunnel is bridged", async () => {
    const steady = ridden([[300, 24]]);
    expect(await recorded(steady.toSpliced(100, 90))).toMatchObject({
      movingSec: 300,
      distanceM: 2000,
      endedAt: new Date(START + 300_000).toISOString(),
    });
  });

  test("an hour indoors stays an hour", async () => {
    const ride = await recorded(
      ridden([
        [100, 24],
        [3620, 0],
        [100, 24],
      ]).toSpliced(110, 3600),
    );
    expect(ride).toMatchObject({
      movingSec: 200,
      endedAt: new Date(START + 3_820_000).toISOString(),
    });
  });

  test("the few fixes after a long gap are kept at Save", async () => {
    expect(
      (
        await recorded(
          ridden([
            [100, 24],
            [1002, 0],
          ]).toSpliced(110, 990),
        )
      ).pointCount,
    ).toBe(113);
  });

  test("a 24-hour ride over midnight and a change to summer time is exact", async () => {
    const evening = Date.UTC(2026, 2, 28, 20) - START;
    const recorder = await startedRecorder({ at: START + evening });
    await feed(recorder, shifted(ridden([[86_400, 18]]), evening), {
      size: 60,
    });
    const ride = await saved(recorder);
    expect(ride).toMatchObject({
      movingSec: 86_400,
      distanceM: 432_000,
      avgKmh: 18,
      pointCount: 86_401,
    });
    expect(ride.splits).toHaveLength(432);
  });
});
