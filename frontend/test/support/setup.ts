import "react-native-gesture-handler/jestSetup";
import { disposeOfPhone } from "./phone";
import { stopTimers } from "./timers";

// The phone is offline, unless a test brings a server of its own.
jest.mock("@ride-tracker/core/api", () => ({
  ...jest.requireActual("@ride-tracker/core/api"),
  httpTransport: () => () => Promise.reject(new Error("Offline")),
}));
jest.mock("expo-sqlite", () => require("./expoSqlite"));
jest.mock("expo-file-system", () => require("./expoFileSystem"));
jest.mock("@maplibre/maplibre-react-native", () => require("./maplibre"));
jest.mock("expo-secure-store", () => require("./expoSecureStore"));
jest.mock("expo-location", () => require("./locationService").location);
jest.mock("expo-task-manager", () => require("./locationService").taskManager);
jest.mock("expo-notifications", () => require("./expoNotifications"));
jest.mock("expo-keep-awake", () => require("./expoKeepAwake"));
jest.mock("expo-background-task", () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async () => undefined),
}));
jest.mock("expo-media-library", () => ({
  Asset: { create: jest.fn(async () => ({})) },
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
}));
jest.mock("expo-crypto", () => ({
  randomUUID: require("node:crypto").randomUUID,
}));
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
// The real one reads the scheme from a manifest that only a build has.
jest.mock("expo-linking", () => ({
  ...jest.requireActual("expo-linking"),
  createURL: (path) => `bikeridetracker://${path.replace(/^\//, "")}`,
}));
// Seeing Node's Buffer, it would take Expo's UTF-8-only TextDecoder for a complete one.
jest.mock("@exodus/bytes/encoding.js", () => {
  const { Buffer } = globalThis;
  globalThis.Buffer = undefined;
  try {
    return jest.requireActual("@exodus/bytes/encoding.js");
  } finally {
    globalThis.Buffer = Buffer;
  }
});
// Tests stop the clock, so an animation would never end, and on a slow machine neither would `act`.
jest.mock("react-native/Libraries/Utilities/Platform", () => {
  const actual = jest.requireActual(
    "react-native/Libraries/Utilities/Platform",
  );
  Object.defineProperty(actual.default, "isDisableAnimations", { value: true });
  return actual;
});

// Timers and store commits update screens at any moment, and tests wait for what they expect.
beforeEach(() => void (globalThis.IS_REACT_ACT_ENVIRONMENT = false));

afterAll(() => {
  stopTimers();
  disposeOfPhone();
});
