import { readFileSync } from "node:fs";
import { Platform } from "react-native";
import { system } from "../support/locationService";
import { phone } from "../support/phone";
import {
  launch,
  launchHeadless,
  launchSignedIn,
  locations,
  savedRides,
  setClock,
  settle,
  START,
  useNewPhone,
} from "./harness";

useNewPhone();

async function startedRide() {
  const app = await launchSignedIn();
  await app.controls.start();
  return app;
}

async function saveAndRead(app) {
  const id = await app.controls.save({ name: "Ride" });
  const {
    id: _,
    updatedAt,
    ...ride
  } = (await savedRides(app)).find((saved) => saved.id === id);
  return ride;
}

test("the entry file defines the task before anything else", () => {
  const entry = readFileSync(require.resolve("../../index.ts"), "utf8");
  expect(entry.match(/^import .*/m)[0]).toBe(
    'import "./src/recorder/locationTask";',
  );
});

test("updates are asked for unfiltered, undeferred and never paused by the system", async () => {
  await startedRide();
  expect(system.registered.get("ride-location")).toMatchObject({
    accuracy: 6,
    timeInterval: 1000,
    distanceInterval: 0,
    deferredUpdatesInterval:
      Platform.OS === "ios" ? -Number.MAX_SAFE_INTEGER : 0,
    deferredUpdatesDistance: 0,
    pausesUpdatesAutomatically: false,
    activityType: 3,
    foregroundService: {
      notificationTitle: "Ride in progress",
      killServiceOnDestroy: false,
    },
  });
});

test("Start asks to notify, and on iOS does not wait for the answer", async () => {
  const app = await launchSignedIn();
  const { requestPermissionsAsync } = require("expo-notifications");
  if (Platform.OS === "ios")
    requestPermissionsAsync.mockReturnValue(new Promise(() => {}));
  await app.controls.start();
  expect(requestPermissionsAsync).toHaveBeenCalledTimes(1);
  expect(system.registered.size).toBe(1);
});

test.each([-1, 0])(
  "with no UI, a locked keychain and speed %i, a misbehaving service gives the same ride as a perfect one",
  async (speed) => {
    const perfect = await startedRide();
    await perfect.ride(1, 321, { speed });
    const expected = await saveAndRead(perfect);
    expect(expected).toMatchObject({ pointCount: 320, movingSec: 269 });

    setClock(0);
    await perfect.controls.start();
    phone.keychainLocked = true;
    const [stale] = locations(-3600, -3599);
    await launchHeadless().deliver([stale]);
    for (let from = 1; from < 321; from += 40) {
      const { deliver } = launchHeadless();
      const [first, second] = [
        locations(from, from + 15, { speed }),
        locations(from + 15, from + 37, { speed }),
      ];
      setClock(from + 55);
      await Promise.all([deliver([...second].reverse()), deliver(first)]);
      await deliver(first);
      await deliver(null, { code: 0, message: "Location unknown" });
      await deliver(locations(from + 30, from + 40, { speed }));
      await deliver([stale]);
    }
    phone.keychainLocked = false;
    expect(await saveAndRead(await launch())).toEqual(expected);
  },
);

test("fixes wait in memory while the store will not open", async () => {
  await startedRide();
  const app = launchHeadless();
  phone.beforeSql = () => {
    throw new Error("unable to open database file");
  };
  await app.ride(1, 21);
  phone.beforeSql = null;
  await app.ride(21, 22);
  expect((await launch()).shown().ride.pointCount).toBe(21);
});

test("a task that outlives its ride switches itself off", async () => {
  const app = await startedRide();
  const options = system.registered.get("ride-location");
  await app.controls.discard();
  expect(system.registered.size).toBe(0);
  system.registered.set("ride-location", options);
  await launchHeadless().ride(1, 2);
  expect(system.registered.size).toBe(0);
});

test("updates run through a pause and end at Finish", async () => {
  const app = await startedRide();
  await app.ride(1, 21);
  await app.controls.pause();
  expect(system.registered.size).toBe(1);
  await app.ride(21, 41);
  await app.controls.resume();
  await app.ride(41, 61);
  await app.controls.stop();
  expect(system.registered.size).toBe(0);
  expect(app.shown().ride).toMatchObject({
    status: "finished",
    pointCount: 40,
    figures: { movingSec: 38 },
  });
});

test.each([
  ["going to the background", (app) => app.moveTo("background")],
  ["the UI being destroyed", (app) => app.detach()],
  ["the signal being lost", () => settle(25_000)],
])("%s commits at once", async (_, event) => {
  const app = await startedRide();
  await app.ride(1, 18);
  await event(app);
  await settle();
  expect((await launch()).shown().ride.pointCount).toBe(17);
});

test("a long rest with no UI does not stop the recording", async () => {
  await (await startedRide()).ride(1, 22);
  setClock(4000);
  await launchHeadless().ride(4000, 4030);
  expect((await launch()).shown().ride).toMatchObject({
    status: "recording",
    pointCount: 51,
    startedAt: START,
  });
});

test("a locked screen records without drawing, and catches up on return", async () => {
  const app = await startedRide();
  await app.moveTo("background");
  const before = app.shown();
  await app.ride(1, 31);
  expect(app.shown()).toBe(before);
  await app.moveTo("active");
  expect(app.shown().outline).toHaveLength(30);
});
