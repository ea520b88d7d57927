import {
  InMemoryApi,
  InMemoryRepository,
} from "@ride-tracker/core/in-memory-api";
import { SyncService } from "@ride-tracker/core/sync-server";
import { madeUpRide } from "@ride-tracker/tools/madeUpRide";
import { waitFor } from "@testing-library/react-native";
import { randomUUID } from "node:crypto";
import { inflateRawSync } from "node:zlib";
import { factoryReset, phone, relaunch } from "./support/phone";
import { testSession } from "./support/sessions";

let mockServer;
jest.mock("@ride-tracker/core/api", () => ({
  ...jest.requireActual("@ride-tracker/core/api"),
  httpTransport: () => (request) => mockServer.transport(request),
}));

let repository, app, detach;
const [riderA, riderB] = [testSession("a"), testSession("b")];
const ridesOf = async ({ accessToken }) =>
  (await repository.page(accessToken, "ride", 0, 10)).map(
    ({ record }) => record.id,
  );

/** Starts the app's process with no UI, as the system does for the background task. */
async function launch(asyncStorageValue?) {
  await quit();
  relaunch();
  if (asyncStorageValue)
    await require("@react-native-async-storage/async-storage").setItem(
      "persist:root",
      asyncStorageValue,
    );
  const defineTask = jest.spyOn(require("expo-task-manager"), "defineTask");
  require("../src/sync/backgroundTask");
  app = {
    ...require("../src/account"),
    ...require("../src/sync/queue"),
    ...require("../src/sync/triggers"),
    netInfo: require("@react-native-community/netinfo"),
    runBackgroundTask: defineTask.mock.calls.at(-1)[1],
  };
}

function open() {
  detach = app.attachSyncTriggers();
  return app.syncNow("open");
}

async function quit() {
  detach?.();
  detach = undefined;
  jest.clearAllTimers();
}

async function saveRideOffline() {
  mockServer.mode = "timeOut";
  const { store } = await app.currentAccount();
  const [id, { ride, track }] = [randomUUID(), madeUpRide({ seconds: 20 })];
  await store.write((writer) => writer.createRide(id, ride, track));
  await app.syncNow("change");
  mockServer.mode = "succeed";
  return id;
}

beforeEach(async () => {
  jest.useFakeTimers({
    advanceTimers: true,
    doNotFake: ["setImmediate", "nextTick"],
  });
  factoryReset();
  repository = new InMemoryRepository();
  mockServer = new InMemoryApi(
    new SyncService(repository, {
      now: Date.now,
      newId: randomUUID,
      inflate: (packed) => inflateRawSync(packed),
    }),
  );
  await launch();
  await app.signIn(riderA);
  await open();
});
afterEach(quit);

test("rider B neither sees nor sends rider A's pending ride, which goes when A returns", async () => {
  const id = await saveRideOffline();
  await app.signOut();
  await app.signIn(riderB);
  await app.syncNow("retry");
  await jest.advanceTimersByTimeAsync(60_000);
  expect(await (await app.currentAccount()).store.list("ride")).toEqual([]);
  expect([await ridesOf(riderA), await ridesOf(riderB)]).toEqual([[], []]);

  await app.signOut();
  await app.signIn(riderA);
  await waitFor(async () => expect(await ridesOf(riderA)).toEqual([id]));
  expect(await ridesOf(riderB)).toEqual([]);
});

test.each([
  ["wiped", undefined],
  ["not JSON", "\u0000{{{"],
  [
    "the wrong shape",
    JSON.stringify({ retrySchedules: "null", _persist: '{"version":-1}' }),
  ],
])(
  "with AsyncStorage %s, the background task sends the ride of a closed app",
  async (_name, stored) => {
    const id = await saveRideOffline();
    await launch(stored);
    expect(await app.runBackgroundTask()).toBe(1);
    expect(await ridesOf(riderA)).toEqual([id]);
  },
);

test("a locked keychain signs nobody out, and the timer sends the ride later", async () => {
  const id = await saveRideOffline();
  phone.keychainLocked = true;
  await app.runBackgroundTask();
  expect(await ridesOf(riderA)).toEqual([]);
  phone.keychainLocked = false;
  await jest.advanceTimersByTimeAsync(40_000);
  expect(await ridesOf(riderA)).toEqual([id]);
});

test("a connection that returns sends the ride, and nothing probes another host", async () => {
  const [report] = app.netInfo.addEventListener.mock.calls.at(-1);
  report({ isConnected: false, type: "none" });
  const id = await saveRideOffline();
  report({ isConnected: true, type: "cellular" });
  await waitFor(async () => expect(await ridesOf(riderA)).toEqual([id]));
  expect(app.netInfo.configure.mock.calls[0][0].reachabilityShouldRun()).toBe(
    false,
  );
});

test("returning to the app sends the ride, and the background task is registered", async () => {
  const id = await saveRideOffline();
  const [, onAppState] =
    require("react-native").AppState.addEventListener.mock.calls.at(-1);
  onAppState("active");
  await waitFor(async () => expect(await ridesOf(riderA)).toEqual([id]));
  expect(
    require("expo-background-task").registerTaskAsync,
  ).toHaveBeenCalledWith("sync-rides", { minimumInterval: 15 });
});
