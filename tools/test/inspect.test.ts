import { fitFile } from "@ride-tracker/core/testing/fitFiles";
import { gpx, gpxTrack } from "@ride-tracker/core/testing/gpxFiles";
import { sensorRide } from "@ride-tracker/core/testing/rides";
import { spawnSync } from "node:child_process";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll, expect, test } from "vitest";
import { bundleProgram } from "../../scripts/bundle.js";

const program = await bundleProgram("ride");
const folder = mkdtempSync(join(tmpdir(), "inspect-"));
const points = sensorRide(200);
afterAll(() => rmSync(folder, { recursive: true }));

function inspect(name, content) {
  if (content) writeFileSync(join(folder, name), content);
  return spawnSync(process.execPath, [program, "inspect", name], {
    cwd: folder,
    encoding: "utf8",
  });
}

test("prints the ride's fields, its point count and its splits", () => {
  const { stdout, stderr, status } = inspect("a.GPX", gpxTrack(points, "Loop"));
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

test("says when it printed only the readable part", () => {
  const { stdout, stderr } = inspect("b.fit", fitFile(points).subarray(0, -10));
  expect(JSON.parse(stdout).points).toBe(200);
  expect(stderr).toMatch(/cut off/);
});

test.each([
  ["c.gpx", gpx(""), "File has no track.\n"],
  ["missing.gpx", null, "There is no file at missing.gpx.\n"],
])("%s fails with one sentence", (name, content, stderr) => {
  expect(inspect(name, content)).toMatchObject({
    status: 1,
    stdout: "",
    stderr,
  });
});
