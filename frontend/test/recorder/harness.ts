import { sampleFix } from "@ride-tracker/core/recorder";
import { resetLocationService } from "../support/locationService";
import { factoryReset, relaunch } from "../support/phone";
import { testSession } from "../support/sessions";

export const START = Date.UTC(2026, 5, 6, 8);

/** A point as the system reports it. */
export function toLocation({ t, lat, lon, altM, speedMs }, coords = {}) {
  return {
    timestamp: t + 0.25,
    coords: {
      latitude: lat,
      longitude: lon,
      altitude: altM,
      speed: speedMs,
      accuracy: 6,
      altitudeAccuracy: 4,
      heading: 0,
      ...coords,
    },
  };
}

/** The sample ride's seconds from `from` up to `to`. */
export function locations(from, to, coords = {}) {
  return Array.from({ length: to - from }, (_, index) =>
    toLocation(sampleFix(START, from + index), coords),
  );
}

export const setClock = (second) =>
  jest.setSystemTime(START + second * 1000 + 1);
export const settle = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

/** A new process, with no UI: only the entry file's first import has run. */
export function launchHeadless() {
  relaunch();
  const now = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(now);
  const { AppState } = require("react-native");
  const listeners = new Set();
  AppState.currentState = "background";
  AppState.addEventListener = (_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
  require("../../src/recorder/locationTask");
  const { deliver, deliverQueued } = require("../support/locationService");
  return {
    deliver,
    deliverQueued,
    vibrate: jest
      .spyOn(require("react-native").Vibration, "vibrate")
      .mockImplementation(),
    accounts: require("../../src/account"),
    controls: require("../../src/recorder").rideControls,
    shown: () =>
      require("../../src/state/store").reduxStore.getState().recording,
    /** Delivers each fix at its own time. */
    async ride(from, to, coords) {
      for (const [index, location] of locations(from, to, coords).entries()) {
        setClock(from + index);
        await deliver([location]);
      }
    },
    /** The same for any points, by a phone clock `offsetMs` ahead of theirs. */
    async rideAlong(points, offsetMs = 0) {
      for (const point of points) {
        jest.setSystemTime(point.t + offsetMs + 1);
        await deliver([toLocation(point)]);
      }
    },
    moveTo(status) {
      AppState.currentState = status;
      listeners.forEach((listener) => listener(status));
      return settle();
    },
  };
}

/** A new process that the rider opened. */
export async function launch() {
  const app = launchHeadless();
  await app.moveTo("active");
  const detach = require("../../src/recorder/lifecycle").attachUi();
  await settle();
  return { ...app, detach };
}

export async function launchSignedIn(session = testSession()) {
  const app = await launch();
  await app.accounts.signIn(session);
  await settle();
  return app;
}

export async function savedRides(app) {
  return (await app.accounts.currentAccount()).store.list("ride");
}

export function useNewPhone() {
  beforeEach(() => {
    jest.useFakeTimers({ now: START });
    jest.spyOn(console, "warn").mockImplementation(() => {});
    factoryReset();
    resetLocationService();
  });
  afterEach(() => {
    jest.useRealTimers();
    jest.restoreAllMocks();
  });
}
