import { routeFromPoints } from "@ride-tracker/core/routes";
import { path, placeAt, walk } from "@ride-tracker/core/testing/plane";
import { factoryReset, relaunch } from "./support/phone";

const mockShown = [];
jest.mock("../src/device/notifications", () => ({
  notify: async ({ title, body }) => void mockShown.push(`${title}: ${body}`),
  requestNotificationPermission: async () => true,
  cancelNotification: async (id) =>
    id === "guidance" && mockShown.push("dismissed"),
}));

// It would register its hooks again after each relaunch, and nothing is rendered here.
jest.mock("@testing-library/react-native", () => ({}));

const ROUTE_ID = "7b1e4a52-3c0d-4f6e-9a11-2d5c8e7f0a33";
const CORNERS = path("0,0 600,0 600,400").map((spot) => ({
  ...placeAt(spot),
  altM: null,
}));

/** A runtime that the system starts for the location task alone. */
function launchLocked() {
  relaunch();
  const { AppState, Vibration } = require("react-native");
  AppState.currentState = "background";
  require("../src/recorder/locationTask");
  return {
    vibrate: jest.spyOn(Vibration, "vibrate").mockImplementation(),
    ridePath: require("./support/ridePath").ridePath,
    recorder: () => require("../src/recorder/recorders").activeRecorder(),
  };
}

async function startOnRoute(profile = {}) {
  require("react-native").AppState.currentState = "active";
  const { store } = await require("./support/accounts").signInOnboarded();
  await store.write(async (writer) => {
    await writer.update("profile", "me", profile);
    await writer.create(
      "route",
      ROUTE_ID,
      routeFromPoints(CORNERS, { name: "Corner", ascentM: null }),
    );
  });
  await require("../src/recorder").rideControls.start({ routeId: ROUTE_ID });
}

beforeEach(() => {
  factoryReset();
  require("./support/locationService").resetLocationService();
  mockShown.length = 0;
  jest.spyOn(Date, "now").mockReturnValue(Date.UTC(2025, 5, 14, 7));
});
afterEach(() => jest.restoreAllMocks());

test("with the screen locked, leaving the route vibrates and notifies once, across restarts", async () => {
  await startOnRoute();
  await launchLocked().ridePath("0,0 200,0 200,-75");
  expect(mockShown).toEqual([]);

  const second = launchLocked();
  await second.ridePath("200,-80 200,-120");
  expect(second.vibrate).toHaveBeenCalledTimes(1);
  const third = launchLocked();
  await third.ridePath("205,-120 300,-120 300,0");
  expect(third.vibrate).not.toHaveBeenCalled();
  expect(mockShown).toEqual([
    expect.stringMatching(/^Off course: The route is 1\d0\sm north$/),
    "dismissed",
  ]);
});

test("turns and the arrival reach a locked screen, in the rider's units", async () => {
  await startOnRoute({ units: "imperial" });
  const app = launchLocked();
  await app.ridePath("0,0 600,0 600,400");
  expect(app.vibrate).toHaveBeenCalledTimes(3);
  expect(mockShown).toEqual([
    expect.stringMatching(/^Turn left: In 4\d0\sft · 0\.3\smi left · ETA \d/),
    expect.stringMatching(/^Reach the end of the route: In 4\d0\sft/),
    "You have arrived: ",
  ]);
});

test("a new lap of the same route is followed from its start", async () => {
  await startOnRoute();
  const { recorder, ridePath } = launchLocked();
  await ridePath("0,0 600,0 600,400 0,400 0,0");
  await require("../src/recorder").rideControls.choose({
    routeId: ROUTE_ID,
    isNewLap: true,
  });
  await ridePath("5,0 100,0");
  const { status, remainingM } = (await recorder()).ride().observed.guidance;
  expect([status, Math.round(remainingM / 10)]).toEqual(["onCourse", 90]);
});

test("a locked screen is told in the rider's language, not the phone's", async () => {
  await startOnRoute({ language: "ru" });
  await launchLocked().ridePath("0,0 600,0");
  expect(mockShown).toEqual([
    expect.stringMatching(/^Поверните налево: Через \d+\sм · Ещё 0,5\sкм/),
  ]);
});

test("an alert that fails costs neither a point nor the warning on screen", async () => {
  await startOnRoute();
  const app = launchLocked();
  const warn = jest.spyOn(console, "warn").mockImplementation();
  app.vibrate.mockImplementation(() => {
    throw new Error("No vibrator");
  });
  await app.ridePath("0,0 100,0 100,-200");
  expect(warn).toHaveBeenCalled();
  expect((await app.recorder()).ride()).toMatchObject({
    pointCount: 61,
    observed: { guidance: { status: "offCourse" } },
  });
});

test("deleting the route ends its alerts", async () => {
  await startOnRoute();
  const app = launchLocked();
  await app.ridePath("0,0 100,0");
  await (
    await app.recorder()
  ).store.write((writer) => writer.remove("route", ROUTE_ID));
  await app.ridePath("100,-5 100,-200");
  expect(app.vibrate).not.toHaveBeenCalled();
});

test("a backlog moves guidance on, and announces none of the turns that are long past", async () => {
  await startOnRoute();
  const { recorder, ridePath } = launchLocked();
  await ridePath("0,0 100,0");
  const { deliver } = require("./support/locationService");
  const queued = walk(path("105,0 600,0 600,200"), 5).map((spot, index) => {
    const { lat, lon } = placeAt(spot);
    const coords = { latitude: lat, longitude: lon, speed: 5, accuracy: 5 };
    return { timestamp: Date.now() + 1000 * (index + 1), coords };
  });
  Date.now.mockReturnValue(queued.at(-1).timestamp);
  await deliver(queued);
  expect(mockShown).toEqual([]);
  expect((await recorder()).ride().observed.guidance.remainingM).toBeCloseTo(
    200,
    -1,
  );
});
