import { ridden } from "@ride-tracker/core/testing/recording";
import { system } from "../support/locationService";
import { phone } from "../support/phone";
import { testSession } from "../support/sessions";
import {
  launch,
  launchHeadless,
  launchSignedIn,
  locations,
  savedRides,
  setClock,
  settle,
  useNewPhone,
} from "./harness";

useNewPhone();

async function rideUntil(second, session) {
  const app = await launchSignedIn(session);
  await app.controls.start();
  await app.ride(1, second + 1);
  return app;
}

test("a launch without a ride offers none", async () => {
  await launchSignedIn();
  expect((await launch()).shown()).toEqual({
    ready: true,
    ride: null,
    outline: [],
    recovered: false,
    signedOutRide: null,
    warnings: [],
  });
});

describe("after a kill", () => {
  test.each([
    ["recording", 55, null, { status: "recording", pointCount: 51 }],
    ["paused", 55, "pause", { status: "paused", pointCount: 55 }],
    [
      "auto-paused",
      261,
      null,
      { status: "recording", pointCount: 261, live: { autoPaused: true } },
    ],
    ["on Finish", 55, "stop", { status: "finished", pointCount: 55 }],
  ])(
    "%s, the ride is offered with its points and outline, and saved once",
    async (_, second, command, ride) => {
      const before = await rideUntil(second);
      if (command) await before.controls[command]();
      expect(before.shown().recovered).toBe(false);

      phone.keychainLocked = true;
      const app = await launch();
      expect(app.shown()).toMatchObject({ ready: true, recovered: true, ride });
      expect(app.shown().outline).toHaveLength(ride.pointCount);
      await app.controls.resume();
      expect(app.shown()).toMatchObject({
        recovered: false,
        ride: { status: "recording" },
      });
      await app.ride(second + 1, second + 11);
      await app.controls.stop();
      await app.controls.save({ name: "Recovered" });

      const next = await launch();
      expect(next.shown().ride).toBeNull();
      expect(await savedRides(next)).toMatchObject([
        { name: "Recovered", pointCount: ride.pointCount + 10 },
      ]);
    },
  );

  test.each(["save", "discard"])(
    "at any statement of %s, the ride is either offered or dealt with",
    async (command) => {
      await (await rideUntil(30)).controls.stop();
      let app = await launch();
      let statements = 0;
      for (; app.shown().ride; statements++) {
        expect(app.shown().ride.pointCount).toBe(30);
        expect(await savedRides(app)).toEqual([]);
        let left = statements;
        // A statement that never returns is the process dying there.
        phone.beforeSql = () =>
          left-- > 0 ? undefined : new Promise(() => {});
        void app.controls[command]({ name: "Ride" });
        await settle();
        phone.beforeSql = null;
        app = await launch();
      }
      expect(statements).toBeGreaterThan(3);
      expect(await savedRides(app)).toMatchObject(
        command === "save" ? [{ pointCount: 30 }] : [],
      );
    },
  );

  test("a year later the ride is still offered, and counts no fixes until the rider resumes", async () => {
    await rideUntil(51);
    const year = 365 * 86_400;
    setClock(year);
    const app = await launch();
    await app.ride(year, year + 20);
    expect(app.shown()).toMatchObject({
      recovered: true,
      ride: { pointCount: 51 },
    });
    await app.controls.resume();
    expect(app.shown().ride.pointCount).toBe(71);
  });

  test("8 min later and far away, the pill stands still, and Save saves only what came before", async () => {
    const points = ridden([
      [300, 24],
      [480, 52.5],
      [120, 24],
    ]);
    const before = await launchSignedIn();
    await before.controls.start();
    await before.rideAlong(points.slice(0, 301));
    setClock(780);
    const app = await launch();
    await app.rideAlong(points.slice(780));
    expect(app.shown().ride.live).toMatchObject({
      distanceM: 2000,
      movingSec: 300,
    });
    await app.controls.save({ name: "Ride" });
    expect(await savedRides(app)).toMatchObject([{ distanceM: 2000 }]);
  });

  test.each(["before", "after"])(
    "an hour of fixes that iOS queued all count, when they come %s the screens",
    async (when) => {
      await (await rideUntil(600)).moveTo("background");
      system.queued = locations(601, 4201).map((location) => [location]);
      setClock(4201);
      const app = launchHeadless();
      await app.moveTo("active");
      if (when === "before") await app.deliverQueued();
      require("../../src/recorder/lifecycle").attachUi();
      await settle();
      await app.deliverQueued();
      expect(app.shown()).toMatchObject({
        warnings: [],
        ride: { status: "recording", pointCount: 4200, waiting: [] },
      });
    },
  );
});

describe("the account", () => {
  test("signing out pauses the ride and keeps it for that account alone", async () => {
    const session = testSession();
    const app = await rideUntil(35, session);
    await app.accounts.signOut();
    await settle();
    expect(app.shown().ride).toBeNull();
    expect(system.registered.size).toBe(0);

    await app.accounts.signIn(testSession("other"));
    await settle();
    expect(app.shown()).toMatchObject({ ready: true, ride: null });
    await app.controls.start();
    await app.ride(36, 46);
    await app.accounts.signOut();

    const later = await launchSignedIn(session);
    expect(later.shown()).toMatchObject({
      recovered: true,
      ride: { status: "paused", pointCount: 35 },
    });
    await later.controls.resume();
    await later.ride(46, 51);
    expect(later.shown().ride.pointCount).toBe(40);
  });

  test("an expired session keeps recording, across launches", async () => {
    const session = testSession();
    const app = await rideUntil(20, session);
    phone.secrets.clear();
    const { api } = await app.accounts.currentAccount();
    await expect(api.send({ method: "GET", path: "/rides" })).rejects.toThrow();
    await settle();
    expect(app.accounts.sessionState()).toMatchObject({
      account: null,
      expired: true,
    });

    await app.ride(21, 32);
    await launchHeadless().ride(32, 41);
    setClock(4000);
    const welcome = await launch();
    await welcome.ride(4000, 4010);
    expect(welcome.shown()).toMatchObject({
      ride: null,
      signedOutRide: "recording",
    });
    await welcome.accounts.signIn(session);
    await settle();
    expect(welcome.shown().ride).toMatchObject({
      status: "recording",
      pointCount: 50,
    });
  });
});

describe("a simulated ride", () => {
  test("covers kilometers and a stop in half a minute, without location updates", async () => {
    const app = await launchSignedIn();
    await app.controls.start({ simulated: true });
    await settle(13_000);
    expect(app.shown().ride.live.autoPaused).toBe(true);
    await settle(17_000);
    expect(app.shown()).toMatchObject({
      warnings: [],
      ride: { pointCount: 600, live: { autoPaused: false } },
    });
    expect(app.shown().ride.live.distanceM).toBeGreaterThan(3000);
    expect(system.starts).toBe(0);
  });

  test("pauses, waits for Resume after a kill, starts now and stays within an hour of the clock", async () => {
    const before = await launchSignedIn();
    const pressedAt = Date.now();
    await before.controls.start({ simulated: true });
    await settle(1000);
    await before.controls.pause();
    await settle(1000);
    expect(before.shown().ride.pointCount).toBe(20);
    await before.controls.resume();

    const app = await launch();
    await settle(1000);
    expect(app.shown().ride.pointCount).toBe(20);
    await app.controls.resume();
    await settle(240_000);
    await app.controls.save({ name: "Simulated" });
    const [{ startedAt, endedAt }] = await savedRides(app);
    expect(Date.parse(startedAt)).toBeGreaterThanOrEqual(pressedAt);
    expect((Date.parse(endedAt) - Date.now()) / 60_000).toBeCloseTo(60, 1);
  });

  test("cannot be started in a store build", async () => {
    globalThis.__DEV__ = false;
    const app = await launchSignedIn().finally(
      () => (globalThis.__DEV__ = true),
    );
    await app.controls.start({ simulated: true });
    expect(app.shown().ride.simulated).toBe(false);
  });
});
