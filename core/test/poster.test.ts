import { expect, test } from "vitest";
import {
  availableMetrics,
  defaultMetrics,
  keepPoster,
  readKeptPoster,
  releasePoster,
  toggleMetric,
  trackPath,
} from "../src/poster";
import { openTestStore } from "./support/stores";
import { saveRide } from "./support/syncing";

const RIDE = {
  distanceM: 1,
  movingSec: 1,
  avgKmh: 1,
  ascentM: null,
  maxKmh: 1,
  kcal: 1,
  avgHr: 140,
  avgPowerW: null,
};

test("only measured metrics are offered, and none about the body is on at first", () => {
  expect(availableMetrics(RIDE)).toEqual([
    "distanceM",
    "movingSec",
    "avgKmh",
    "maxKmh",
    "kcal",
    "avgHr",
  ]);
  expect(defaultMetrics(RIDE)).toEqual([
    "distanceM",
    "movingSec",
    "avgKmh",
    "maxKmh",
  ]);
});

test("a fourth metric is added, and a fifth is not", () => {
  const four = toggleMetric(["movingSec", "kcal", "avgHr"], "distanceM");
  expect(four).toEqual(["distanceM", "movingSec", "kcal", "avgHr"]);
  expect(toggleMetric(four, "maxKmh")).toEqual(four);
  expect(toggleMetric(four, "kcal")).toHaveLength(3);
});

test.each([
  ["nothing", [], ""],
  [
    "a line due north",
    [
      [
        [0, 5],
        [0.01, 5],
      ],
    ],
    "M50 200L50 0",
  ],
  [
    "two lines far north, in their true proportions",
    [
      [
        [60, 0],
        [60, 0.02],
      ],
      [
        [60.01, 0.02],
        [60.01, 0],
      ],
    ],
    "M0 150L100 150M100 50L0 50",
  ],
  [
    "a line across the date line",
    [
      [
        [0, 179.99],
        [0, -179.99],
      ],
    ],
    "M0 100L100 100",
  ],
])("the track drawing of %s", (_, lines, path) => {
  expect(
    trackPath(
      lines.map((line) => line.map(([lat, lon]) => ({ lat, lon }))),
      100,
      200,
    ),
  ).toBe(path);
});

test("a kept poster outlasts an older one's upload, and goes with its ride", async () => {
  const store = await openTestStore();
  const rideId = await saveRide(store);
  const [older, newer] = [Uint8Array.of(1), Uint8Array.of(2)];
  await keepPoster(store, rideId, older);
  await keepPoster(store, rideId, newer);
  await releasePoster(store, rideId, older);
  expect([...(await readKeptPoster(store, rideId))]).toEqual([2]);

  await store.write((writer) => writer.remove("ride", rideId));
  expect(await readKeptPoster(store, rideId)).toBeNull();
  await keepPoster(store, rideId, newer);
  expect(await readKeptPoster(store, rideId)).toBeNull();
});
