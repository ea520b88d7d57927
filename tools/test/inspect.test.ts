import { fitFile } from "@ride-tracker/core/testing/fitFiles";
import { temporaryFile } from "@ride-tracker/core/testing/folders";
import { gpxTrack } from "@ride-tracker/core/testing/gpxFiles";
import { sensorRide } from "@ride-tracker/core/testing/rides";
import { expect, test } from "vitest";
import { runRide } from "./support/ride";

const points = sensorRide(200);
const inspect = (name, content) =>
  runRide("inspect", temporaryFile(name, content));

test("prints the ride's fields, its point count and its splits", async () => {
  const { stdout, stderr, status } = await inspect(
    "a.GPX",
    gpxTrack(points, "Loop"),
  );
  expect([status, stderr]).toEqual([0, ""]);
  expect(JSON.parse(stdout)).toMatchObject({
    name: "Loop",
    source: "gpx",
    startedAt: "2026-05-17T08:00:00.000Z",
    distanceM: 1500,
    movingSec: 200,
    points: 201,
    splits: [{ index: 1, sec: 133 }, { distanceM: 500 }],
  });
});

test("says when it printed only the readable part", async () => {
  const { stdout, stderr } = await inspect(
    "b.fit",
    fitFile(points).subarray(0, -10),
  );
  expect(JSON.parse(stdout).points).toBe(200);
  expect(stderr).toMatch(/cut off/);
});
