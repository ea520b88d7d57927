import fc from "fast-check";
import { afterAll, beforeEach, describe, expect, test, vi } from "vitest";
import { PROFILE_ID, toInstant, typedProfileSchema } from "../src/contract";
import {
  BADGES,
  adaptiveGoalKm,
  keepProgressRecorded,
  loadBadges,
  loadProgress,
  recordProgress,
} from "../src/progress";
import { HOUR_MS } from "../src/time";
import { openTestStore } from "./support/stores";
import { saveTrips } from "./support/trips";

const PROFILE = {
  displayName: "Rider",
  birthYear: 1990,
  weightKg: 70,
  maxHrOverride: null,
  goalOverrideKm: null,
  units: "metric",
  language: "en",
  isPublic: false,
};
const METER = 0.001;
const WEDNESDAY = "2026-06-17T12:00";

beforeEach(() => void vi.stubEnv("TZ", "Europe/Berlin"));
afterAll(() => vi.unstubAllEnvs());

/** `rides` are `[local start, km]`. */
async function riderOn(localNow, rides = []) {
  const now = new Date(localNow).getTime();
  const store = await openTestStore({ now: () => now });
  const ride = (more) =>
    saveTrips(
      store,
      more.map(([start, km]) => ({
        startedAt: new Date(start).toISOString(),
        endedAt: toInstant(new Date(start).getTime() + HOUR_MS),
        distanceM: km * 1000,
      })),
    );
  const ids = await ride(rides);
  const progress = () => store.database.read((sql) => loadProgress(sql, now));
  const earned = async () => {
    const { total } = await progress();
    const badges = await store.database.read((sql) =>
      loadBadges(sql, total.km),
    );
    return badges.filter((badge) => badge.earnedAt);
  };
  return { store, ids, ride, progress, earned };
}

const progressOn = async (now, rides) => (await riderOn(now, rides)).progress();

describe("the weekly goal", () => {
  test.each([
    [[], 30],
    [[100, 100, 100, 100], 110],
    [[25 - METER], 25],
    [[25], 30],
    [[0], 10],
    [[11.3], 10],
    [[11.4], 15],
    [[452], 495],
    [[453], 500],
    [[2000], 500],
  ])("after weeks of %j km is %i km", (weeks, km) => {
    expect(adaptiveGoalKm(weeks)).toBe(km);
  });

  test("is 30 km with no rides, and through the week of the first", async () => {
    expect(await progressOn(WEDNESDAY, [])).toMatchObject({
      total: { rides: 0, km: 0 },
      goal: { targetKm: 30, doneKm: 0 },
      streakWeeks: 0,
    });
    const rides = [["2026-06-15T08:00", 200]];
    expect((await progressOn("2026-06-21T23:59", rides)).goal).toMatchObject({
      targetKm: 30,
      doneKm: 200,
    });
    expect((await progressOn("2026-06-22T00:00", rides)).goal).toMatchObject({
      targetKm: 220,
      doneKm: 0,
    });
  });

  test("counts an empty week since the first, and none before it", async () => {
    expect(
      (await progressOn(WEDNESDAY, [["2026-06-03T08:00", 100]])).goal.targetKm,
    ).toBe(55);
  });

  test("looks back four finished weeks and no further", async () => {
    const goalAfter = async (start) =>
      (await progressOn(WEDNESDAY, [[start, 400]])).goal.targetKm;
    expect(await goalAfter("2026-05-18T00:00")).toBe(110);
    expect(await goalAfter("2026-05-17T23:59")).toBe(10);
  });

  test("follows the rider's override until it is cleared", async () => {
    const { store, progress } = await riderOn(WEDNESDAY);
    await store.write((writer) =>
      writer.create("profile", PROFILE_ID, { ...PROFILE, goalOverrideKm: 72 }),
    );
    expect((await progress()).goal.targetKm).toBe(72);
    await store.write((writer) =>
      writer.update("profile", PROFILE_ID, { goalOverrideKm: null }),
    );
    expect((await progress()).goal.targetKm).toBe(30);
  });
});

describe.each([
  "Europe/Berlin",
  "America/Los_Angeles",
  "Pacific/Auckland",
  "Asia/Kolkata",
])("local time in %s", (zone) => {
  beforeEach(() => void vi.stubEnv("TZ", zone));

  test("a ride at 00:10 on Monday is in the new week", async () => {
    const { goal, recentWeeks } = await progressOn(WEDNESDAY, [
      ["2026-06-14T23:50", 7],
      ["2026-06-15T00:10", 11],
    ]);
    expect([goal.doneKm, recentWeeks[1].km]).toEqual([11, 7]);
  });

  test("a ride at 00:10 on 1 January is in the new month and year", async () => {
    const rides = [
      ["2025-12-31T23:50", 7],
      ["2026-01-01T00:10", 11],
    ];
    expect(await progressOn("2026-01-01T09:00", rides)).toMatchObject({
      month: { km: 11 },
      year: { km: 11 },
      goal: { doneKm: 18 },
    });
    expect(await progressOn("2025-12-31T23:59", rides)).toMatchObject({
      month: { km: 7 },
      year: { km: 7 },
    });
  });

  test.each(["00:10", "23:50"])(
    "clock changes break no streak of rides at %s",
    async (time) => {
      const [hour, minute] = time.split(":").map(Number);
      const lastRideDay = hour === 0 ? 15 : 14;
      const rides = Array.from({ length: 120 }, (_, week) => [
        new Date(2026, 5, lastRideDay - 7 * week, hour, minute),
        1,
      ]);
      expect((await progressOn(WEDNESDAY, rides)).streakWeeks).toBe(120);
    },
  );
});

test("a streak is the run of ridden weeks, which the running week does not break", async () => {
  const runs = fc.tuple(fc.boolean(), fc.nat(60), fc.nat(3));
  await fc.assert(
    fc.asyncProperty(runs, async ([thisWeek, run, beyondGap]) => {
      const ridden = [
        thisWeek,
        ...Array(run).fill(true),
        false,
        ...Array(beyondGap).fill(true),
      ];
      const rides = ridden.flatMap((rode, week) =>
        rode ? [[new Date(2026, 5, 16 - 7 * week, 9), 5]] : [],
      );
      expect((await progressOn(WEDNESDAY, rides)).streakWeeks).toBe(
        run + Number(thisWeek),
      );
    }),
    {
      seed: 1,
      numRuns: 40,
      examples: [15, 16, 17, 48].map((run) => [[false, run, 1]]),
    },
  );
});

describe("badges and records", () => {
  test.each(BADGES.slice(1))(
    "$code is earned by the ride that reaches it",
    async ({ code, km }) => {
      const { ride, earned } = await riderOn(WEDNESDAY, [
        ["2026-06-01T08:00", km - METER],
      ]);
      expect((await earned()).map((badge) => badge.code)).not.toContain(code);
      await ride([
        ["2026-06-02T08:00", METER],
        ["2026-06-03T08:00", 1],
      ]);
      expect((await earned()).at(-1)).toEqual({
        code,
        km,
        earnedAt: "2026-06-02T07:00:00.000Z",
      });
    },
  );

  test("the first badge needs a ride", async () => {
    const { ride, earned } = await riderOn(WEDNESDAY);
    expect(await earned()).toEqual([]);
    await ride([["2026-06-02T08:00", 0]]);
    expect(await earned()).toMatchObject([{ code: "first_ride" }]);
  });

  test("take their ids from the week and the code, and are written once", async () => {
    const { store } = await riderOn("2026-06-15T00:10", [
      ["2026-06-10T08:00", 60],
    ]);
    await recordProgress(store);
    const records = async () => [
      ...(await store.list("goal")),
      ...(await store.list("achievement")),
    ];
    const first = await records();
    expect(first).toMatchObject([
      { id: "2026-06-15", targetKm: 65 },
      { id: "first_ride" },
      { id: "total_50_km" },
    ]);
    await recordProgress(store);
    expect(await records()).toEqual(first);
  });

  test("are dated by the ride that reached them, in whatever order rides arrive", async () => {
    const { store, ride, earned } = await riderOn(WEDNESDAY, [
      ["2026-06-10T08:00", 40],
    ]);
    await recordProgress(store);
    await ride([["2011-06-10T08:00", 20]]);
    expect((await earned()).map(({ earnedAt }) => earnedAt)).toEqual([
      "2011-06-10T07:00:00.000Z",
      "2026-06-10T07:00:00.000Z",
    ]);
  });

  test("go with a deleted ride, as the level and goal do, and can be earned again", async () => {
    const { store, ids, ride, progress, earned } = await riderOn(WEDNESDAY, [
      ["2026-06-10T08:00", 100],
    ]);
    await recordProgress(store);
    await store.write((writer) => writer.remove("ride", ids[0]));
    await recordProgress(store);
    expect((await progress()).level.level).toBe(1);
    expect(await store.list("goal")).toMatchObject([{ targetKm: 30 }]);
    expect(await earned()).toEqual([]);
    await ride([["2026-06-11T08:00", 1]]);
    expect(await earned()).toMatchObject([
      { earnedAt: "2026-06-11T07:00:00.000Z" },
    ]);
  });

  test("are written after the rider's changes, and not after a pull", async () => {
    const { store, ride } = await riderOn(WEDNESDAY, [["2026-06-10T08:00", 1]]);
    keepProgressRecorded(store, expect.unreachable);
    store.announce({ kinds: ["ride"], origin: "sync" });
    await new Promise(setImmediate);
    expect(await store.list("goal")).toEqual([]);
    await ride([["2026-06-16T08:00", 1]]);
    await expect.poll(() => store.list("achievement")).toHaveLength(1);
  });
});

test.each([
  [1905, false],
  [1906, true],
  [2023, true],
  [2024, false],
])("in 2026, birth year %i is accepted: %s", (birthYear, accepted) => {
  const schema = typedProfileSchema(new Date(WEDNESDAY).getTime());
  expect(schema.safeParse({ ...PROFILE, birthYear }).success).toBe(accepted);
});
