import { describe, expect, test } from "vitest";
import {
  heartRateZones,
  maxHeartRate,
  rideSeries,
  timeInZones,
} from "../../src/ride";
import { rideNorth, sensorRide } from "../support/rides";

describe("heart rate zones", () => {
  const newYear = new Date(2026, 0, 1);

  test("at age 40, zone 5 starts at 162", () => {
    const maxHr = maxHeartRate(
      { birthYear: 1986, maxHrOverride: null },
      newYear,
    );
    expect(heartRateZones(maxHr)).toEqual([
      { zone: 1, fromBpm: 90, toBpm: 107 },
      { zone: 2, fromBpm: 108, toBpm: 125 },
      { zone: 3, fromBpm: 126, toBpm: 143 },
      { zone: 4, fromBpm: 144, toBpm: 161 },
      { zone: 5, fromBpm: 162, toBpm: 180 },
    ]);
  });

  test("the rider's own maximum wins", () => {
    expect(maxHeartRate({ birthYear: 1986, maxHrOverride: 195 }, newYear)).toBe(
      195,
    );
  });

  test("count moving time that has a heart rate of at least half the maximum", () => {
    const legs = [20, 20, 20, 20, 20, 0].map((kmh) => ({ sec: 60, kmh }));
    const points = rideNorth(legs, (_, second) => ({
      hr: [89, 161, 162, 200, null, 130][Math.ceil(second / 60) - 1],
    }));
    const seconds = timeInZones(points, 180).map(({ sec }) => sec);
    expect(seconds).toEqual([0, 0, 0, 60, 120]);
  });
});

describe("a ride's series", () => {
  test("give each stretch its moving speed, mean altitude and points", () => {
    const legs = [
      { sec: 200, kmh: 18 },
      { sec: 60, kmh: 0 },
      { sec: 100, kmh: 36 },
    ];
    const points = rideNorth(legs, (_, second) => ({ altM: second }));
    const series = rideSeries(points, 2000, 4);
    const rounded = (field) => series.map((part) => Math.round(part[field]));
    expect(rounded("distanceM")).toEqual([250, 750, 1250, 1750]);
    expect(rounded("speedKmh")).toEqual([18, 18, 36, 36]);
    expect(rounded("altM")).toEqual([50, 150, 285, 335]);
    expect([series[0].fromIndex, series[3].toIndex]).toEqual([0, 360]);
  });

  test.each([2, 36_000])("are as long as asked for a ride of %i s", (sec) => {
    const series = rideSeries(sensorRide(sec), sec * 7.5, 80);
    expect(series).toHaveLength(80);
    for (const { speedKmh } of series) expect(speedKmh).toBeCloseTo(27, 0);
  });

  test("fill holes in the altitude, and invent none", () => {
    const legs = [{ sec: 400, kmh: 18 }];
    const patchy = rideNorth(legs, (_, second) => ({
      altM: second > 150 && second < 250 ? 70 : null,
    }));
    const altitudes = (points) =>
      rideSeries(points, 2000, 4).map(({ altM }) => altM && Math.round(altM));
    expect(altitudes(patchy)).toEqual([70, 70, 70, 70]);
    expect(altitudes(rideNorth(legs))).toEqual([null, null, null, null]);
    expect(rideSeries([], 0, 4)).toEqual([]);
  });
});
