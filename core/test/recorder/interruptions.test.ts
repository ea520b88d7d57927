import { describe, expect, test } from "vitest";
import {
  afterKill,
  breaksAtSec,
  feed,
  recorded,
  ridden,
  saved,
  startedRecorder,
} from "../support/recording";

async function killedAfter(fixes, attachments?) {
  const recorder = await startedRecorder();
  await feed(recorder, fixes);
  await recorder.commit();
  return afterKill(recorder, attachments);
}

/** Each fix in a call of its own, all at one moment. */
async function flood(recorder, fixes, at) {
  for (const fix of fixes) await recorder.receive([fix], at);
}

describe("a backlog that comes when the ride is already on offer", () => {
  const fixes = ridden([[4199, 24]]);

  test.each([0, 100])(
    "counts whole, though it begins %i s after the last point",
    async (gap) => {
      const recorder = await killedAfter(fixes.slice(0, 600));
      const now = fixes.at(-1).t;
      recorder.offer(now);
      await flood(recorder, fixes.slice(600 + gap), now);
      expect(recorder.ride(now)).toMatchObject({
        status: "recording",
        pointCount: 4200 - gap,
        waiting: [],
      });
      expect((await saved(recorder)).distanceM).toBe(
        (await recorded(fixes)).distanceM,
      );
    },
  );

  test("tells the observer which points are long past", async () => {
    const observer = {
      observe: (late = 0, _, live) => late + Number(live.late),
    };
    const recorder = await killedAfter(fixes.slice(0, 600), { observer });
    await flood(recorder, fixes.slice(600, 700), fixes[699].t);
    expect(recorder.ride().observed).toBe(97);
  });
});

describe("2 km, a kill, and the app opened 8 min later", () => {
  async function openedLater(gapKmh) {
    const fixes = ridden([
      [300, 24],
      [480, gapKmh],
      [150, 24],
    ]);
    const recorder = await killedAfter(fixes.slice(0, 301));
    recorder.offer(fixes[780].t);
    await feed(recorder, fixes.slice(780, 856));
    return { recorder, fixes, now: fixes[855].t };
  }

  test.each([52.5, 20])(
    "shows 2 km until the rider chooses, after a gap at %d km/h",
    async (kmh) => {
      const { recorder, now } = await openedLater(kmh);
      expect(recorder.ride(now)).toMatchObject({
        live: { distanceM: 2000, movingSec: 300 },
        waiting: [{ cause: "interruption", distanceM: 500 }],
      });
      expect(await saved(recorder)).toMatchObject({
        distanceM: 2000,
        pointCount: 301,
      });
    },
  );

  test.each([
    [52.5, 3000],
    [21, 5800],
  ])(
    "counts the rest on Resume, and the gap at %d km/h if it could be ridden",
    async (kmh, distanceM) => {
      const { recorder, fixes, now } = await openedLater(kmh);
      await recorder.resume(now);
      await feed(recorder, fixes.slice(856));
      expect(recorder.ride()).toMatchObject({
        waiting: [],
        live: { distanceM },
      });
      expect(await saved(recorder)).toMatchObject({
        distanceM,
        pointCount: 452,
      });
    },
  );

  test("keeps the waiting fixes through another kill, and adds to them with nobody looking", async () => {
    const { recorder, fixes } = await openedLater(21);
    await recorder.commit();
    const headless = await afterKill(recorder);
    await feed(headless, fixes.slice(856));
    await headless.commit();
    const opened = await afterKill(recorder);
    expect(opened.ride().live.distanceM).toBe(2000);
    await opened.resume(fixes.at(-1).t);
    expect(await saved(opened)).toEqual(
      await recorded(fixes.toSpliced(301, 479)),
    );
  });

  test("is not misled by a cached fix from along the way", async () => {
    const fixes = ridden([[900, 24]]);
    const recorder = await killedAfter(fixes.slice(0, 301));
    recorder.offer(fixes[780].t);
    await recorder.receive([fixes[600]], fixes[780].t);
    await feed(recorder, fixes.slice(780));
    expect(recorder.ride().live.distanceM).toBe(2000);
  });
});

test("fixes that continue an offered ride count without an answer", async () => {
  const fixes = ridden([[600, 24]]);
  const recorder = await killedAfter(fixes.slice(0, 301));
  recorder.offer(fixes[315].t);
  await feed(recorder, fixes.slice(315));
  expect(recorder.isOnOffer).toBe(true);
  expect(recorder.ride()).toMatchObject({
    waiting: [],
    live: { distanceM: 4000 },
  });
});

describe("a gap in the fixes", () => {
  async function across(sec, kmh) {
    const recorder = await startedRecorder();
    await feed(
      recorder,
      ridden([
        [400, 18],
        [sec, kmh],
        [200, 18],
      ]).toSpliced(401, sec - 1),
    );
    return recorder;
  }

  test("of 3.3 km in 11 min is bridged, and drawn unbroken", async () => {
    const recorder = await across(660, 18);
    expect(recorder.ride()).toMatchObject({ skipped: { count: 0 }, stops: [] });
    expect(breaksAtSec(recorder.outline())).toEqual([]);
    expect((await saved(recorder)).distanceM).toBe(6300);
  });

  test("that was not ridden is drawn as a break, and measured for Finish", async () => {
    const recorder = await across(600, 60);
    expect(recorder.ride().skipped).toEqual({
      count: 1,
      distanceM: expect.closeTo(10_000, 0),
    });
    expect(breaksAtSec(recorder.outline())).toEqual([1000]);
    expect((await saved(recorder)).distanceM).toBe(3000);
  });
});
