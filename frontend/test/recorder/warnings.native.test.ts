import { system } from "../support/locationService";
import { phone } from "../support/phone";
import {
  launch,
  launchSignedIn,
  locations,
  savedRides,
  settle,
  useNewPhone,
} from "./harness";

useNewPhone();

async function riding() {
  const app = await launchSignedIn();
  await app.controls.start();
  await app.ride(1, 11);
  return app;
}

function watchSettings() {
  return jest
    .spyOn(require("react-native").Linking, "openSettings")
    .mockResolvedValue();
}

test("waiting for GPS lasts until a usable fix", async () => {
  const app = await launchSignedIn();
  await app.controls.start();
  await app.ride(1, 6, { accuracy: 65 });
  expect(app.shown().warnings).toEqual(["waitingForGps"]);
  await app.ride(6, 7);
  expect(app.shown().warnings).toEqual([]);
});

test("a rebuilt window keeps showing the ride after the old one has gone", async () => {
  const app = await riding();
  require("../../src/recorder/lifecycle").attachUi();
  app.detach();
  await app.ride(11, 21);
  expect(app.shown().ride.pointCount).toBe(20);
});

test("after 2 min without fixes the rider is warned, and updates restart on return to the app", async () => {
  const app = await riding();
  await app.moveTo("background");
  const starts = system.starts;
  await settle(120_000);
  await app.moveTo("active");
  expect(app.shown().warnings).toEqual(["signalLost"]);
  expect(system.starts).toBe(starts + 1);
  await app.ride(131, 141);
  expect(app.shown()).toMatchObject({
    warnings: [],
    ride: { live: { movingSec: 139 } },
  });
});

test.each([
  ["switchedOn", "locationOff"],
  ["permitted", "permissionRevoked"],
  ["precise", "approximateOnly"],
  ["inBackground", "backgroundDenied"],
])(
  "losing %s mid-ride shows %s until it is back, and then updates restart",
  async (access, warning) => {
    const app = await riding();
    system[access] = false;
    await settle(5000);
    expect(app.shown().warnings).toEqual([warning]);
    const starts = system.starts;
    system[access] = true;
    await settle(5000);
    expect(app.shown().warnings).toEqual([]);
    expect(system.starts).toBe(starts + 1);
  },
);

test("Retry does not end a lost signal, though the last fix comes again", async () => {
  const app = await riding();
  await settle(30_000);
  await app.controls.resolveWarning("signalLost");
  await app.deliver(locations(10, 11));
  expect(app.shown().warnings).toEqual(["signalLost"]);
});

test("a start that the system refuses has its own warning, and Retry starts again", async () => {
  system.refusesToStart = true;
  const app = await launchSignedIn();
  await app.controls.start();
  expect(app.shown().warnings).toEqual(["startFailed"]);
  await app.controls.resolveWarning("startFailed");
  expect(app.shown().warnings).toEqual(["startFailed"]);

  system.refusesToStart = false;
  await app.controls.resolveWarning("startFailed");
  expect(app.shown().warnings).toEqual(["waitingForGps"]);
  await app.ride(1, 6);
  expect(app.shown()).toMatchObject({ warnings: [], ride: { pointCount: 5 } });
});

test("with background location denied the ride still records", async () => {
  system.inBackground = false;
  expect((await riding()).shown()).toMatchObject({
    warnings: ["backgroundDenied"],
    ride: { pointCount: 10 },
  });
});

test("a refused permission starts the ride with a warning, whose action asks again or opens Settings", async () => {
  Object.assign(system, { permitted: false, canAskAgain: false });
  const app = await launchSignedIn();
  const openSettings = watchSettings();
  await app.controls.start();
  expect(app.shown()).toMatchObject({
    warnings: ["permissionRevoked"],
    ride: { status: "recording" },
  });
  await app.controls.resolveWarning("permissionRevoked");
  expect(openSettings).toHaveBeenCalledTimes(1);

  system.canAskAgain = true;
  await app.controls.resolveWarning("permissionRevoked");
  await app.ride(1, 6);
  expect(app.shown()).toMatchObject({ warnings: [], ride: { pointCount: 5 } });
});

test("a write that fails for another reason does not blame a full disk", async () => {
  const app = await riding();
  phone.beforeSql = () => {
    throw new Error("disk I/O error");
  };
  await app.ride(11, 31);
  expect(app.shown().warnings).toEqual(["storageFailed"]);
});

describe("a full disk", () => {
  const fillDisk = () => {
    phone.beforeSql = (_, text) => {
      if (/^\s*(INSERT|DELETE|UPDATE)/.test(text))
        throw new Error("database or disk is full");
    };
  };

  test("is shown, and the fixes are written when there is room", async () => {
    const app = await riding();
    fillDisk();
    await app.ride(11, 61);
    expect(app.shown()).toMatchObject({
      warnings: ["storageFull"],
      ride: { pointCount: 60 },
    });
    phone.beforeSql = null;
    await settle(5000);
    expect(app.shown().warnings).toEqual([]);
    expect((await launch()).shown().ride.pointCount).toBe(60);
  });

  test("from before Start still gives the whole ride, after a Save that failed", async () => {
    const app = await launchSignedIn();
    fillDisk();
    await app.controls.start();
    await app.ride(1, 41);
    await app.controls.stop();
    await expect(app.controls.save({ name: "Ride" })).rejects.toThrow(/full/);
    phone.beforeSql = null;
    await app.controls.save({ name: "Ride" });
    expect(await savedRides(app)).toMatchObject([{ pointCount: 40 }]);
    expect(app.shown()).toMatchObject({ ride: null, warnings: [] });
  });
});
