import { sampleFix } from "@ride-tracker/core/recorder";
import { resetLocationService } from "../support/locationService";
import { factoryReset, relaunch } from "../support/phone";
import { testSession } from "../support/sessions";

export const START = Date.UTC(2026, 5, 6, 8);

/** The sample ride's seconds from `from` up to `to`, as the system reports them. */
export function locations(from, to, coords = {}) {
  return Array.from({ length: to - from }, (_, index) => {
    const { t, lat, lon, altM, speedMs } = sampleFix(START, from + index);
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
  });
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
  const { deliver } = require("../support/locationService");
  return {
    deliver,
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
