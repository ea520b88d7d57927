import fc from "fast-check";
import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import { toInstant } from "../src/contract";
import { measureTrack } from "../src/ride";
import { DAY_MS, HOUR_MS } from "../src/time";
import {
  countTrips,
  isFiltering,
  listTrips,
  orderedRange,
  pickDay,
  rankSplits,
  saveRideAsRoute,
  sketchRide,
} from "../src/trips";
import { openTestStore } from "./support/stores";
import { rollingTrack, saveTrips } from "./support/trips";

const local = (time) => new Date(time).toISOString();

async function allTrips(store, filter) {
  const rides = [];
  let after;
  do {
    const page = await store.database.read((sql) =>
      listTrips(sql, filter, after),
    );
    rides.push(...page.rides);
    after = page.next;
  } while (after);
  expect(await store.database.read((sql) => countTrips(sql, filter))).toBe(
    rides.length,
  );
  return rides;
}

async function namesFound(trips, filter) {
  const store = await openTestStore();
  await saveTrips(store, trips);
  return (await allTrips(store, filter)).map(({ name }) => name).sort();
}

describe("the list", () => {
  test("pages hold each matching ride once, newest first, even with equal start times", async () => {
    const bikeId = randomUUID();
    const trip = fc.record({
      startedAt: fc.nat(8).map((day) => toInstant(day * DAY_MS)),
      distanceM: fc.nat(10).map((half) => half * 500),
      favorite: fc.boolean(),
      bikeId: fc.constantFrom(null, bikeId),
    });
    const filter = fc.record(
      {
        favoritesOnly: fc.boolean(),
        bikeId: fc.constant(bikeId),
        minKm: fc.nat(2),
        maxKm: fc.nat(5),
      },
      { requiredKeys: [] },
    );
    const trips = fc.array(trip, { maxLength: 120, size: "max" });
    await fc.assert(
      fc.asyncProperty(trips, filter, async (saved, wanted) => {
        const store = await openTestStore();
        await saveTrips(store, saved);
        const key = ({ startedAt, id }) => startedAt + id;
        const expected = (await store.list("ride")).filter(
          (ride) =>
            (ride.favorite || !wanted.favoritesOnly) &&
            (!wanted.bikeId || ride.bikeId === bikeId) &&
            ride.distanceM / 1000 >= (wanted.minKm ?? 0) &&
            ride.distanceM / 1000 <= (wanted.maxKm ?? 5),
        );
        expect((await allTrips(store, wanted)).map(key)).toEqual(
          expected.map(key).sort().reverse(),
        );
      }),
      { seed: 5, numRuns: 40 },
    );
  });

  test("a date range takes in the whole of its first and last local days", async () => {
    const trips = [
      { name: "before", startedAt: local("2025-03-28T23:59:59") },
      { name: "first", startedAt: local("2025-03-29T00:00:00") },
      { name: "last", startedAt: local("2025-03-30T23:59:59") },
      { name: "after", startedAt: local("2025-03-31T00:00:00") },
    ];
    const range = { firstDay: "2025-03-29", lastDay: "2025-03-30" };
    expect(await namesFound(trips, range)).toEqual(["first", "last"]);
  });

  test.each([
    ["CAFE", ["Café run"]],
    ["lodz", ["Łódź"]],
    ["ВЕЧЕР", ["Вечерний заезд"]],
    ["  puncture  café ", ["Café run"]],
    ["%", ["100% gravel"]],
    ["_", []],
    ["' OR 1=1 --", []],
  ])("searching for %j finds %j", async (search, names) => {
    const trips = [
      { name: "Café run", notes: "A puncture" },
      { name: "Łódź", notes: "Another puncture" },
      { name: "Вечерний заезд" },
      { name: "100% gravel" },
    ];
    expect(await namesFound(trips, { search })).toEqual(names);
  });

  test("follows edits and deletions", async () => {
    const store = await openTestStore();
    const [kept, deleted] = await saveTrips(store, [{}, { notes: "windy" }]);
    await store.write(async (writer) => {
      await writer.update("ride", kept, { notes: "Windy" });
      await writer.remove("ride", deleted);
    });
    expect(await allTrips(store, { search: "wind" })).toMatchObject([
      { id: kept },
    ]);
  });

  test.each([
    ["metric", 1],
    ["imperial", 1.609344],
  ])("a distance filter goes by the %s figure shown", async (units, size) => {
    const trips = [4.649, 4.651, 4.749, 4.751].map((shown) => ({
      name: String(shown),
      distanceM: shown * size * 1000,
    }));
    const filter = { minKm: 4.7 * size, maxKm: 4.7 * size, units };
    expect(await namesFound(trips, filter)).toEqual(["4.651", "4.749"]);
  });

  test("no filter or search reads a track", async () => {
    const store = await openTestStore();
    await saveTrips(store, [{ favorite: true }]);
    await store.database.read((sql) => sql.exec("DROP TABLE ride_files"));
    const filter = {
      search: "ride",
      favoritesOnly: true,
      firstDay: "2020-01-01",
      minKm: 0.1,
    };
    expect(await allTrips(store, filter)).toHaveLength(1);
  });

  test("blank text and switched-off filters are no filter", () => {
    expect(isFiltering({ search: "  ", favoritesOnly: false })).toBe(false);
    expect(isFiltering({ minKm: 0 })).toBe(true);
  });
});

describe("a ride's sketch", () => {
  const sketch = (track) => sketchRide(track, measureTrack(track).distanceM);

  test("stays small for a 10-hour ride and keeps its ends and hills", () => {
    const track = rollingTrack(36_000);
    const { pieces, profile } = sketch(track);
    const [{ points, kmh }] = pieces;
    expect(points.length).toBeLessThanOrEqual(2001);
    expect(kmh).toHaveLength(points.length - 1);
    expect(track[0]).toMatchObject(points[0]);
    expect(track.at(-1)).toMatchObject(points.at(-1));
    const heights = profile.map(({ altM }) => altM);
    expect(heights.length).toBeLessThanOrEqual(200);
    expect(Math.max(...heights)).toBeGreaterThan(520);
    expect(Math.min(...heights)).toBeLessThan(440);
  });

  test("gives each step the speed ridden there", () => {
    const track = rollingTrack(1000);
    const { pieces, speedScale } = sketch(track);
    pieces[0].kmh.forEach((kmh, index) =>
      expect(Math.abs(kmh - track[index].speedMs * 3.6)).toBeLessThan(1),
    );
    expect(speedScale.slowKmh).toBeCloseTo(15, 0);
    expect(speedScale.fastKmh).toBeCloseTo(36, 0);
  });

  test("draws no line across a pause or a long gap", () => {
    const track = rollingTrack(300).map((point, index) => ({
      ...point,
      t: point.t + (index >= 200 ? HOUR_MS : 0),
      afterPause: index === 100,
    }));
    const starts = sketch(track).pieces.map(({ points }) => points[0].lat);
    expect(starts).toEqual([0, 100, 200].map((index) => track[index].lat));
  });

  test("has no profile without heights", () => {
    const track = rollingTrack(300).map((point) => ({ ...point, altM: null }));
    expect(sketch(track).profile).toEqual([]);
  });

  test.each([0, 1])("of %i points has no scale and no profile", (count) => {
    expect(sketch(rollingTrack(count))).toMatchObject({
      speedScale: null,
      profile: [],
    });
  });
});

test("taps on the calendar pick a day, then a range in either direction, then start over", () => {
  const oneDay = pickDay({}, "2025-06-10");
  expect(oneDay).toEqual({ firstDay: "2025-06-10", lastDay: "2025-06-10" });
  expect(pickDay(oneDay, "2025-06-12").lastDay).toBe("2025-06-12");
  const range = pickDay(oneDay, "2025-06-01");
  expect(range).toEqual({ firstDay: "2025-06-01", lastDay: "2025-06-10" });
  expect(pickDay(range, "2025-06-10")).toEqual(oneDay);
});

test("distance bounds are put in order, and an open end stays open", () => {
  expect(orderedRange({ minKm: 9, maxKm: 2 })).toEqual({ minKm: 2, maxKm: 9 });
  expect(orderedRange({ minKm: 9, maxKm: null }).minKm).toBe(9);
});

test("the fastest split is a whole kilometer, and a split without time has no speed", () => {
  const splits = [
    { distanceM: 1000, sec: 150 },
    { distanceM: 1000, sec: 120 },
    { distanceM: 3, sec: 0 },
  ];
  expect(rankSplits(splits)).toMatchObject([
    { kmh: 24, isFastest: false },
    { kmh: expect.closeTo(30), isFastest: true },
    { kmh: null, isFastest: false, isPartial: true },
  ]);
});

test("a ride becomes a route, unless it goes nowhere", async () => {
  const store = await openTestStore();
  const track = rollingTrack(600);
  const [id] = await saveTrips(store, [{ name: "Loop" }], track);
  const ride = await store.get("ride", id);
  expect(await saveRideAsRoute(store, ride, track.slice(0, 1))).toBeNull();
  const routeId = await saveRideAsRoute(store, ride, track);
  const [route, ...others] = await store.list("route");
  expect([route.id, route.name, others]).toEqual([routeId, "Loop", []]);
  expect(route.distanceM / ride.distanceM).toBeCloseTo(1, 1);
});
