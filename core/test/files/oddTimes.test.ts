import { expect, test } from "vitest";
import { gpx, gpxTrack, importOf, trkseg } from "../support/gpxFiles";
import { RIDE_START, rideNorth } from "../support/rides";

const points = rideNorth([{ sec: 600, kmh: 24 }], () => ({ speedMs: null }));

test("a segment for every point is one ride", async () => {
  const segments = points
    .filter((_, second) => second % 10 === 0)
    .map((point) => trkseg([point]));
  const { figures } = await importOf(gpx(`<trk>${segments.join("")}</trk>`));
  expect(figures).toMatchObject({ distanceM: 4000, movingSec: 600 });
});

test.each([1, 20, 300, 600_000, 10_000_000, 86_400_000])(
  "invented times %i ms apart give a route, or all its distance",
  async (ms) => {
    const { figures, path } = await importOf(
      gpxTrack(
        points.map((point, index) => ({
          ...point,
          t: RIDE_START + index * ms,
        })),
      ),
    );
    expect(path.length).toBeGreaterThan(500);
    expect(figures?.distanceM ?? 4000).toBeCloseTo(4000, -2);
    if (ms !== 300) expect(figures).toBeNull();
  },
);
