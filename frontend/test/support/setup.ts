import "react-native-gesture-handler/jestSetup";
import { disposeOfPhone } from "./phone";

jest.mock("expo-sqlite", () => require("./expoSqlite"));
jest.mock("@maplibre/maplibre-react-native", () => require("./maplibre"));
jest.mock("expo-secure-store", () => require("./expoSecureStore"));
jest.mock("expo-location", () => require("./locationService").location);
jest.mock("expo-task-manager", () => require("./locationService").taskManager);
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
jest.mock("react-native-worklets", () =>
  require("react-native-worklets/src/mock"),
);
jest.mock("react-native-reanimated", () => ({
  ...require("react-native-reanimated/mock"),
  useReducedMotion: () => true,
}));

afterAll(disposeOfPhone);
