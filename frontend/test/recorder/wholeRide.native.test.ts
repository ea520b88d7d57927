import { parseRideFile } from "@ride-tracker/core/files";
import {
  InMemoryApi,
  InMemoryRepository,
} from "@ride-tracker/core/in-memory-api";
import { measureTrack } from "@ride-tracker/core/ride";
import { MINUTE_MS } from "@ride-tracker/core/time";
import { SyncService } from "@ride-tracker/core/sync-server";
import { rollingTrack } from "@ride-tracker/core/testing/trips";
import { decodeTrack } from "@ride-tracker/core/track";
import { randomUUID } from "node:crypto";
import { existsSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { inflateRawSync } from "node:zlib";
import { system } from "../support/locationService";
import { testSession } from "../support/sessions";
import {
  launch,
  launchSignedIn,
  savedRides,
  toLocation,
  useNewPhone,
} from "./harness";

let mockServer;
jest.mock("@ride-tracker/core/api", () => ({
  ...jest.requireActual("@ride-tracker/core/api"),
  httpTransport: () => (request) => mockServer.transport(request),
}));

useNewPhone();

const REAL_RIDE = join(
  __dirname,
  "../../../../shared/rides/wahoo-elemnt-long.fit",
);

async function loadRide() {
  if (existsSync(REAL_RIDE))
    return (await parseRideFile(new Uint8Array(readFileSync(REAL_RIDE))))
      .points;
  return rollingTrack(6000).map((point, index) => ({
    ...point,
    t: point.t + Math.floor(index / 2000) * 10 * MINUTE_MS,
    afterPause: index > 0 && index % 2000 === 0,
  }));
}

/** Rides with a locked screen, and presses Pause and Resume where the file's timer was stopped. */
async function ride(app, points, offsetMs) {
  await app.moveTo("background");
  for (const point of points) {
    if (point.afterPause) {
      await app.controls.pause();
      jest.setSystemTime(point.t + offsetMs);
      await app.controls.resume();
    }
    await app.rideAlong([point], offsetMs);
  }
  await app.moveTo("active");
}

async function start(points, offsetMs, session) {
  jest.setSystemTime(points[0].t + offsetMs);
  const app = await launchSignedIn(session);
  await app.controls.start();
  return app;
}

/** The ride as the server holds it, measured anew from its track. */
async function saveAndSync(app, { accessToken }) {
  await app.controls.stop();
  const id = await app.controls.save({ name: "Ride" });
  await require("../../src/sync/queue").syncNow("change");
  expect(await savedRides(app)).toMatchObject([{ syncState: "synced" }]);
  const { body } = await mockServer.transport({
    method: "GET",
    path: `/rides/${id}/track`,
    headers: { authorization: `Bearer ${accessToken}` },
  });
  const track = decodeTrack(body);
  return { ...measureTrack(track), points: track.length };
}

test("a long ride with a clock offset, pauses, a kill and a queued backlog reaches the server whole", async () => {
  const inflate = (packed) => inflateRawSync(packed);
  mockServer = new InMemoryApi(
    new SyncService(new InMemoryRepository(), {
      now: () => Date.now(),
      newId: randomUUID,
      inflate,
    }),
  );
  const points = await loadRide();
  const [calm, troubled] = [testSession("calm"), testSession("troubled")];
  let app = await start(points, 0, calm);
  await ride(app, points, 0);
  const undisturbed = await saveAndSync(app, calm);
  expect(undisturbed.points / points.length).toBeGreaterThan(0.99);

  const offsetMs = 45_000;
  const runsToPause = (from) =>
    points.slice(from).findIndex(({ afterPause }) => afterPause) > 1300;
  let killedAt = 1505;
  while (!runsToPause(killedAt)) killedAt += 100;
  const openedAt = points.findIndex(
    ({ t }) => t > points[killedAt].t + 20 * MINUTE_MS,
  );
  app = await start(points, offsetMs, troubled);
  await ride(app, points.slice(0, killedAt), offsetMs);
  system.queued = points
    .slice(killedAt, openedAt)
    .map((point) => [toLocation(point)]);
  jest.setSystemTime(points[openedAt - 1].t + offsetMs + 500);
  app = await launch();
  await app.deliverQueued();
  expect(app.shown()).toMatchObject({ recovered: true, ride: { waiting: [] } });
  await app.controls.resume();
  await ride(app, points.slice(openedAt), offsetMs);
  const disturbed = await saveAndSync(app, troubled);

  for (const figure of [
    "points",
    "distanceM",
    "movingSec",
    "ascentM",
    "maxKmh",
  ])
    expect([figure, disturbed[figure] / undisturbed[figure]]).toEqual([
      figure,
      expect.closeTo(1, 2),
    ]);
});
