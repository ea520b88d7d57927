import { describe, expect, test } from "vitest";
import { EmptyRideError } from "../../src/recorder";
import { phoneGps } from "../support/phoneGps";
import { placeAt } from "../support/plane";
import {
  afterKill,
  feed,
  recorded,
  ridden,
  saved,
  START,
  startedRecorder,
} from "../support/recording";

/** A recorder, and its reminders with the second of the ride at which each came. */
async function reminding() {
  const reminders = [];
  const onReminder = (kind) =>
    reminders.push([kind, recorder.ride().fixCount - 1]);
  const recorder = await startedRecorder({ attachments: { onReminder } });
  return { recorder, reminders };
}

const storedText = ({ store }) =>
  store.database.read(async (sql) =>
    JSON.stringify([
      await sql.all("SELECT * FROM waiting_batches"),
      await sql.all("SELECT * FROM point_batches"),
      await sql.all("SELECT * FROM unfinished_ride"),
    ]),
  );

describe("a forgotten Resume", () => {
  // 2 km, ten minutes at a café, 4 km that nobody resumed, and 1 km more.
  const fixes = ridden([
    [300, 24],
    [600, 0],
    [600, 24],
    [150, 24],
  ]);
  const ONWARD = 1501;
  async function paused(all = fixes, until = ONWARD) {
    const { recorder, reminders } = await reminding();
    await feed(recorder, all.slice(0, 301));
    await recorder.pause(all[300].t);
    await feed(recorder, all.slice(301, until));
    return { recorder, reminders };
  }
  const from = fixes[900].t;

  test("is pointed out once, within 200 m, and counts nothing yet", async () => {
    const { recorder, reminders } = await paused();
    expect(reminders).toEqual([["ridingWhilePaused", 923]]);
    expect(recorder.ride()).toMatchObject({
      status: "paused",
      live: { distanceM: 2000 },
      waiting: [{ cause: "pause", from, distanceM: 4000 }],
    });
  });

  async function asIfResumedInTime() {
    const { recorder } = await paused(fixes, 900);
    await recorder.resume(from);
    await feed(recorder, fixes.slice(900));
    return saved(recorder);
  }

  test("can be made up for, also after a kill", async () => {
    const recorder = await afterKill((await paused()).recorder);
    recorder.offer(fixes[ONWARD - 1].t);
    await recorder.addWaiting(from, fixes[ONWARD - 1].t);
    expect(recorder.isOnOffer).toBe(false);
    expect(recorder.ride()).toMatchObject({ status: "recording", waiting: [] });
    await feed(recorder, fixes.slice(ONWARD));
    expect(recorder.ride().live.distanceM).toBe(7000);
    expect(await saved(recorder)).toEqual(await asIfResumedInTime());
  });

  test("is still on offer at Finish after a plain Resume", async () => {
    const { recorder } = await paused();
    await recorder.resume(fixes[ONWARD].t);
    await feed(recorder, fixes.slice(ONWARD));
    await recorder.stop(fixes.at(-1).t);
    expect(recorder.ride()).toMatchObject({
      live: { distanceM: 2993 },
      waiting: [{ distanceM: 4000 }],
    });
    await recorder.addWaiting(from);
    const reopened = await afterKill(recorder);
    await reopened.loadOutline();
    expect(reopened.outline()).toEqual(recorder.outline());
    expect(reopened.ride()).toMatchObject({
      status: "finished",
      figures: { distanceM: 7000 },
    });
    expect(await saved(reopened)).toEqual(await asIfResumedInTime());
  });

  test("that is added on Finish does not join what follows a later Resume", async () => {
    const { recorder } = await paused();
    await recorder.stop(fixes[ONWARD - 1].t);
    await recorder.addWaiting(from);
    expect(recorder.ride().status).toBe("finished");
    await feed(recorder, fixes.slice(ONWARD, 1575));
    await recorder.resume(fixes[1575].t);
    await feed(recorder, fixes.slice(1575));
    expect((await saved(recorder)).distanceM).toBe(6500);
  });

  test("leaves no trace unless it is accepted", async () => {
    const { recorder } = await paused();
    expect(await saved(recorder)).toEqual(await recorded(fixes.slice(0, 301)));
    expect(await storedText(recorder)).toBe("[[],[],[]]");
  });

  test("that is declined is deleted at once, and not asked about again", async () => {
    const { recorder, reminders } = await paused(fixes, 1200);
    const midway = String(fixes[1000].t);
    expect(await storedText(recorder)).toContain(midway);
    await recorder.dropWaiting(from);
    await feed(recorder, fixes.slice(1200));
    expect(await storedText(recorder)).not.toContain(midway);
    expect(recorder.ride().waiting).toEqual([]);
    expect(reminders).toHaveLength(1);
  });

  test.each([1, 2, 3])(
    "is not suspected of a brisk walk under a phone's errors (seed %i)",
    async (seed) => {
      const receiver = phoneGps({ driftM: 4, jitterM: 2, speed: "zero" }, seed);
      const walk = ridden([
        [300, 24],
        [840, 6.5],
      ]).map((fix) => ({ ...fix, ...receiver(fix) }));
      const { recorder, reminders } = await paused(walk);
      expect([recorder.ride().waiting, reminders]).toEqual([[], []]);
    },
  );

  test("is not suspected of a position that hops", async () => {
    const hopping = fixes.map((fix, second) =>
      second > 300 && second % 100 > 50
        ? { ...fix, ...placeAt([2000, 300]) }
        : fix,
    );
    expect((await paused(hopping, 900)).reminders).toEqual([]);
  });
});

describe("a forgotten Stop", () => {
  // 17 km, 20 min by the car, 23 km in it, and three hours at home.
  const fixes = ridden([
    [2550, 24],
    [1200, 0],
    [1380, 60],
    [10_800, 0],
  ]);

  test("brings one reminder for each standstill, and Finish can end the ride at either", async () => {
    const { recorder, reminders } = await reminding();
    await feed(recorder, fixes);
    await recorder.stop(fixes.at(-1).t);
    expect(reminders).toEqual([
      ["standstill", 3455],
      ["standstill", 6035],
    ]);

    const reopened = await afterKill(recorder);
    const { stops, figures } = reopened.ride();
    expect(figures.distanceM).toBe(40_000);
    expect(
      stops.map(({ figures, stoodMs }) => [
        figures.distanceM,
        Math.round(stoodMs / 60_000),
      ]),
    ).toEqual([
      [17_000, 20],
      [40_000, 180],
    ]);
    const id = await reopened.save({ name: "Ride", endAt: stops[0].t });
    expect(await reopened.store.get("ride", id)).toMatchObject({
      ...stops[0].figures,
      maxKmh: 24.01,
      pointCount: 2556,
    });
  });

  test("cuts nothing unasked", async () => {
    expect((await recorded(fixes, { size: 60 })).pointCount).toBe(fixes.length);
  });

  test("is noticed indoors too, where no fix is usable", async () => {
    const { recorder, reminders } = await reminding();
    const indoors = fixes.map((fix, second) =>
      second > 2550 && second < 3750 ? { ...fix, accuracyM: 80 } : fix,
    );
    await feed(recorder, indoors.slice(0, 4000));
    expect(reminders).toEqual([["standstill", 3450]]);
    expect(recorder.ride().stops).toMatchObject([
      { t: fixes[2550].t, figures: { distanceM: 17_000 } },
    ]);
  });

  test("is not pointed out for a stop that a backlog shows to be over", async () => {
    const { recorder, reminders } = await reminding();
    await feed(recorder, fixes.slice(0, 100));
    for (const fix of fixes.slice(100, 4000))
      await recorder.receive([fix], fixes[3999].t);
    expect(reminders).toEqual([]);
    expect(recorder.ride().stops).toHaveLength(1);
  });

  test("ends where the rider arrived, not at the lights just before, and short stops are not offered", async () => {
    const recorder = await startedRecorder();
    await feed(
      recorder,
      ridden([
        [300, 24],
        [200, 0],
        [300, 24],
        [30, 0],
        [15, 24],
        [600, 0],
        [300, 24],
      ]),
    );
    expect(recorder.ride().stops).toMatchObject([
      { figures: { distanceM: 4100 } },
    ]);
  });
});

test.each([1, 60])(
  "a ride that stood for %i s is nothing to save",
  async (seconds) => {
    const recorder = await startedRecorder();
    await feed(recorder, ridden([[seconds, 0]]));
    await recorder.stop(START + seconds * 1000);
    expect(recorder.ride()).toMatchObject({
      pointCount: seconds + 1,
      canSave: false,
    });
    await expect(recorder.save({ name: "Ride" })).rejects.toThrow(
      EmptyRideError,
    );
    expect(await recorder.store.list("ride")).toEqual([]);
  },
);
