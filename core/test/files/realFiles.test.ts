import { readFileSync } from "node:fs";
import { describe, expect, test } from "vitest";
import { importedRoute, writeGpx } from "../../src/files";
import { mean } from "../../src/numbers";
import { importOf } from "../support/gpxFiles";
import {
  deviceAscentOf,
  expectDeviceFigures,
  REAL_RIDES,
} from "../support/realRides";
import { hasSharedData, sharedPath } from "../support/sharedData";

const importShared = (name) =>
  importOf(readFileSync(sharedPath(`rides/${name}`)));

describe.skipIf(!hasSharedData)("real files", () => {
  test.each(REAL_RIDES)(
    "%s agrees with its device, also after an export",
    async (name) => {
      const { figures, points, cutOff } = await importShared(name);
      expect(cutOff).toBe(false);
      expectDeviceFigures(name, figures);
      expect((await importOf(writeGpx(name, points))).figures).toEqual(figures);
    },
  );

  test("ascent is within 10 % of the barometers' on average", async () => {
    const errors = [];
    for (const name of REAL_RIDES.filter(deviceAscentOf))
      errors.push(
        Math.abs(
          (await importShared(name)).figures.ascentM / deviceAscentOf(name) - 1,
        ),
      );
    expect(mean(errors)).toBeLessThan(0.1);
  });

  test.each(["garmin-edge800-indoor.fit", "waypoints-only.gpx"])(
    "%s has no track",
    (name) => expect(importShared(name)).rejects.toThrow("File has no track."),
  );

  test("route-only.gpx is a route", async () => {
    const prepared = await importShared("route-only.gpx");
    expect(prepared.figures).toBeNull();
    expect(importedRoute(prepared).distanceM / 2223).toBeCloseTo(1, 1);
  });
});
