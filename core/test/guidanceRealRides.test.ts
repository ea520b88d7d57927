import { readFileSync } from "node:fs";
import { expect, test } from "vitest";
import { parseRideFile } from "../src/files";
import { lengthOf, metersBetween } from "../src/geo";
import {
  guide,
  prepareCourse,
  readGuidance,
  startGuidance,
} from "../src/guidance";
import { addPoint, liveReadings, startMetrics } from "../src/ride";
import { routeFromPoints } from "../src/routes";
import { hasSharedData, sharedPath } from "./support/sharedData";

test
  .skipIf(!hasSharedData)
  .each([
    "garmin-edge-mtb-road-power.fit",
    "garmin-edge500-stops.fit",
    "garmin-edge530-power-stops.fit",
    "garmin-edge810-power.fit",
    "garmin-connect-hr-cadence.gpx",
    "etrex10-sparse-cadence.gpx",
    "suunto-vertical2-watch.fit",
    "wahoo-bolt-short.fit",
    "wahoo-elemnt-long.fit",
    "strava-large-power.gpx",
  ])(
  "%s, saved as a route and ridden again, is followed to its end",
  async (file) => {
    const { points } = await parseRideFile(
      readFileSync(sharedPath(`rides/${file}`)),
    );
    const course = prepareCourse(
      routeFromPoints(points, { name: file, ascentM: null }),
    );
    const scale = course.lengthM / lengthOf(points);
    const metrics = startMetrics();
    let [state, riddenM, worstErrorM] = [startGuidance(), 0, 0];
    const statuses = new Set();
    for (const [index, point] of points.entries()) {
      if (point.t <= points[index - 1]?.t) continue;
      riddenM += metersBetween(points[index - 1] ?? point, point) * scale;
      addPoint(metrics, point);
      state = guide(course, state, { ...point, ...liveReadings(metrics) });
      const { status, remainingM } = readGuidance(course, state);
      statuses.add(status);
      worstErrorM = Math.max(
        worstErrorM,
        Math.abs(course.lengthM - remainingM - riddenM),
      );
    }
    expect(statuses).not.toContain("offCourse");
    expect(state.arrived).toBe(true);
    expect(worstErrorM).toBeLessThan(200);
  },
);
