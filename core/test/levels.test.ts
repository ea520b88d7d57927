import { describe, expect, test } from "vitest";
import { levelOf, statusOf } from "../src/progress";

const METER = 0.001;

describe("levels", () => {
  test.each([
    [2, 100],
    [3, 500],
    [4, 1000],
    [5, 2500],
    [6, 5000],
    [7, 10_000],
  ])("level %i starts at %i km", (level, km) => {
    expect(levelOf(km - METER)).toMatchObject({ level: level - 1, nextKm: km });
    expect(levelOf(km)).toMatchObject({ level, fromKm: km });
  });

  test("start at 1 and end at 7", () => {
    expect(levelOf(0).level).toBe(1);
    expect(levelOf(1e6)).toMatchObject({ level: 7, nextKm: null });
  });
});

test.each([
  ["month", 50, null, "bronze"],
  ["month", 200, "bronze", "silver"],
  ["month", 500, "silver", "gold"],
  ["year", 500, null, "bronze"],
  ["year", 2000, "bronze", "silver"],
  ["year", 5000, "silver", "gold"],
])("a %s of %i km goes from %s to %s", (period, km, below, tier) => {
  expect(statusOf(period, km - METER)).toMatchObject({
    tier: below,
    next: { tier, km },
  });
  expect(statusOf(period, km).tier).toBe(tier);
  expect(statusOf(period, km).next === null).toBe(tier === "gold");
});
