import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { HOUR_MS } from "../../src/time";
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

describe("deliveries", () => {
  test("fixes every 500 ms are thinned to one a second", async () => {
    const fixes = ridden([[600, 12]], (half) => ({
      t: START + half * 500,
      speedMs: 24 / 3.6,
    }));
    expect(await recorded(fixes, { size: 7 })).toEqual(await recorded(steady));
  });

  test("jitter does not thin fixes that come once a second", async () => {
    const fixes = ridden([[300, 24]], (second) => ({
      t: START + second * 998 + (second % 2) * 40,
    }));
    expect((await recorded(fixes)).pointCount).toBe(301);
  });

  test("any batching, shuffling within a batch and repeating of old batches gives the same ride", async () => {
    // Out and back, so that old fixes lie right beside new ones.
    const fixes = ridden(
      [
        [40, 24],
        [20, 0],
        [40, -24],
        [60, 24],
      ],
      () => ({ speedMs: -1 }),
    );
    const expected = await recorded(fixes);
    const delivery = fc.record({
      order: fc
        .integer({ min: 1, max: 25 })
        .chain((length) =>
          fc.shuffledSubarray([...Array(length).keys()], { minLength: length }),
        ),
      delayMs: fc.nat(900),
      repeats: fc.array(fc.nat(), { maxLength: 4 }),
    });
    await fc.assert(
      fc.asyncProperty(fc.infiniteStream(delivery), async (deliveries) => {
        const recorder = await startedRecorder();
        const delivered = [];
        for (let next = 0; next < fixes.length;) {
          const { order, delayMs, repeats } = deliveries.next().value;
          delivered.push(order.flatMap((offset) => fixes[next + offset] ?? []));
          next += order.length;
          const at = START + next * 1000 + delayMs;
          await recorder.receive(delivered.at(-1), at);
          for (const pick of repeats)
            await recorder.receive(delivered[pick % delivered.length], at);
        }
        expect(await saved(recorder)).toEqual(expected);
      }),
      { seed: 3, numRuns: 150 },
    );
  });

  test("overlapping calls are sorted together", async () => {
    const recorder = await startedRecorder();
    await Promise.all(
      [steady.slice(200), steady.slice(0, 100), steady.slice(100, 200)].map(
        (batch) => recorder.receive(batch, START + 300_000),
      ),
    );
    expect(await saved(recorder)).toEqual(await recorded(steady));
  });

  test("a batch that comes after a later one is dropped, and its gap bridged", async () => {
    const recorder = await startedRecorder();
    await feed(recorder, [...steady.slice(0, 100), ...steady.slice(120, 130)]);
    await recorder.receive(steady.slice(100, 120), steady[129].t);
    await feed(recorder, steady.slice(130));
    expect(await saved(recorder)).toMatchObject({
      pointCount: 281,
      distanceM: 2000,
      movingSec: 300,
    });
  });

  test("a batch left over from the last ride is ignored", async () => {
    const recorder = await startedRecorder();
    for (const ago of [90_000, 70_000, 50_000])
      await recorder.receive(shifted(steady.slice(0, 20), -ago), START + 100);
    await feed(recorder, steady.slice(1));
    expect(await saved(recorder)).toEqual(await recorded(steady.slice(1)));
  });
});

describe("pauses", () => {
  test("late batches count up to Pause, not during it, and again from Resume", async () => {
    const recorder = await startedRecorder();
    await feed(recorder, steady.slice(0, 90));
    await recorder.pause(steady[100].t + 1);
    await recorder.resume(steady[130].t - 1);
    await feed(recorder, steady.slice(90), { size: 10, skewMs: 45_000 });
    const ride = await saved(recorder);
    expect(ride).toMatchObject({
      movingSec: 270,
      distanceM: 1800,
      pointCount: 272,
    });
    expect(
      ride.points.filter((point) => point.afterPause).map(({ t }) => t),
    ).toEqual([steady[130].t]);
  });

  test.each([0, HOUR_MS])(
    "a batch that arrives after Stop, %i ms late, counts up to Stop",
    async (lateMs) => {
      const recorder = await startedRecorder();
      await feed(recorder, steady.slice(0, 280));
      await recorder.stop(steady[290].t);
      await recorder.receive(steady.slice(280), steady[300].t + lateMs);
      expect(await saved(recorder)).toMatchObject({
        movingSec: 290,
        pointCount: 291,
      });
    },
  );

  test("a cached fix from the pause, delivered after Resume, bridges nothing", async () => {
    const fixes = ridden([[900, 24]]);
    const recorder = await startedRecorder();
    await feed(recorder, fixes.slice(0, 101));
    await recorder.pause(fixes[100].t);
    await recorder.resume(fixes[800].t);
    await recorder.receive([fixes[400]], fixes[800].t);
    await feed(recorder, fixes.slice(800));
    expect((await saved(recorder)).movingSec).toBe(200);
  });

  test("Resume after Stop carries on the same ride", async () => {
    const recorder = await startedRecorder();
    await feed(recorder, steady.slice(0, 101));
    await recorder.stop(steady[100].t);
    await recorder.pause(steady[101].t);
    expect(recorder.ride().status).toBe("finished");
    await recorder.resume(steady[200].t);
    await feed(recorder, steady.slice(200));
    expect((await saved(recorder)).movingSec).toBe(200);
  });
});
