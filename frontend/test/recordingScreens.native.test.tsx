import { addBike } from "@ride-tracker/core/garage";
import {
  act,
  configure,
  fireEvent,
  render,
  screen,
  waitFor,
} from "@testing-library/react-native";
import { AppState, Linking, Platform } from "react-native";
import { App } from "../src/App";
import { common, profile, recording, tabs } from "../src/i18n/texts/en.json";
import { navigationRef } from "../src/navigation/Navigation";
import { rideControls } from "../src/recorder";
import { refresh } from "../src/recorder/lifecycle";
import "../src/recorder/locationTask";
import { signInOnboarded } from "./support/accounts";
import { awakeTags } from "./support/expoKeepAwake";
import { resetLocationService, system } from "./support/locationService";
import { phone } from "./support/phone";
import { ridePath } from "./support/ridePath";

configure({ asyncUtilTimeout: 20_000 });

async function press(label) {
  const control = await screen.findByLabelText(label);
  await act(async () => fireEvent.press(control));
}

const isOn = (name) =>
  waitFor(() => expect(navigationRef.getCurrentRoute().name).toBe(name));

async function startRide(prepare = async (store) => void store) {
  const { store } = await signInOnboarded();
  await prepare(store);
  render(<App />);
  await press(recording.start);
  await screen.findByLabelText(recording.holdToStop);
  return store;
}

async function holdStop() {
  fireEvent(await screen.findByLabelText(recording.holdToStop), "longPress");
  await screen.findByLabelText(recording.finish.discard);
}

beforeEach(() => {
  AppState.currentState = "active";
  phone.beforeSql = null;
  resetLocationService();
  jest.spyOn(Date, "now").mockReturnValue(new Date(2025, 5, 14, 9).getTime());
  jest.spyOn(console, "warn").mockImplementation();
});
afterEach(async () => {
  await act(rideControls.discard);
  jest.restoreAllMocks();
});

test.each([
  ["permissionRevoked", "permitted"],
  ["locationOff", "switchedOn"],
  ["approximateOnly", "precise"],
  ["backgroundDenied", "inBackground"],
])(
  "the %s warning shows in mid-ride, and its action ends it",
  async (warning, access) => {
    const { title, action } = recording.warnings[warning];
    jest
      .spyOn(Linking, "openSettings")
      .mockImplementation(async () => void (system[access] = true));
    await startRide();
    await act(() => ridePath("0,0 50,0"));
    system[access] = false;
    await act(refresh);
    await screen.findByText(title);
    expect(screen.getByTestId("ride-status")).toHaveTextContent(
      recording.status[
        access === "inBackground" ? "recording" : "notRecording"
      ],
    );
    await press(action);
    await waitFor(() => expect(screen.queryAllByText(title).length).toBe(0));
  },
);

test("a lost signal shows on the live pill too", async () => {
  await startRide();
  await screen.findByText(recording.warnings.waitingForGps.title);
  await act(() => ridePath("0,0 50,0"));
  await press(recording.minimize);
  await isOn("Home");
  Date.now.mockReturnValue(Date.now() + 120_000);
  await act(refresh);
  await screen.findByLabelText("GPS signal lost. Open your ride.");
});

test("fixes that cease do not read as an auto-pause", async () => {
  await startRide();
  await act(() => ridePath("0,0 50,0"));
  for (const silentMs of [10_000, 60_000]) {
    Date.now.mockReturnValue(Date.now() + silentMs);
    await act(refresh);
    expect(screen.getByTestId("ride-status")).toHaveTextContent(
      recording.status.noSignal,
    );
  }
});

test("the screen stays on while Recording is shown, unless that is turned off", async () => {
  await startRide();
  await waitFor(() => expect(awakeTags.size).toBe(1));
  await press(recording.minimize);
  await waitFor(() => expect(awakeTags.size).toBe(0));

  await press(tabs.Profile);
  await press(profile.keepScreenOn);
  await waitFor(() =>
    expect(screen.getByLabelText(profile.keepScreenOn)).not.toBeChecked(),
  );
  await press(/Open your ride\.$/);
  await screen.findByLabelText(recording.holdToStop);
  expect(awakeTags.size).toBe(0);
});

test("only Android hints at battery optimization, once, and opens that setting", async () => {
  const sendIntent = jest.spyOn(Linking, "sendIntent").mockResolvedValue();
  await startRide();
  await waitFor(() => expect(awakeTags.size).toBe(1));
  if (Platform.OS === "android") {
    await screen.findByText(recording.batteryHint);
    await press(common.openSettings);
    expect(sendIntent).toHaveBeenCalledWith(
      "android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS",
    );
    await press(recording.minimize);
    await press(/Open your ride\.$/);
    await screen.findByLabelText(recording.holdToStop);
  }
  expect(screen.queryByText(recording.batteryHint)).toBeNull();
});

test("a failed save says so and keeps the ride, its name and its bike", async () => {
  const store = await startRide((opened) =>
    addBike(opened, { name: "Tourer", type: "city", startKm: 0 }),
  );
  await act(() => ridePath("0,0 100,0"));
  await holdStop();
  await press("Tourer");
  fireEvent.changeText(
    screen.getByLabelText(recording.finish.name),
    " Bakery ",
  );
  await waitFor(() => expect(screen.getByLabelText("Tourer")).toBeChecked());
  phone.beforeSql = (_, text) => {
    if (text.startsWith("INSERT")) throw new Error("disk is full");
  };
  await press(common.save);
  await screen.findByText(recording.finish.saveFailedFull);

  phone.beforeSql = null;
  await press(common.save);
  await isOn("Trips");
  const [{ id: bikeId }] = await store.list("bike");
  expect(await store.list("ride")).toMatchObject([
    { name: "Bakery", bikeId, distanceM: 100 },
  ]);
});

test("Finish can go back to riding, and a blank name becomes the time of day", async () => {
  const store = await startRide();
  await act(() => ridePath("0,0 100,0"));
  await holdStop();
  await press(recording.resume);
  await holdStop();
  await waitFor(() =>
    expect(screen.getByLabelText(common.share)).toBeEnabled(),
  );
  await press(common.share);
  await isOn("Share");
  const [ride] = await store.list("ride");
  expect(ride.name).toBe("Morning ride");
  expect(navigationRef.getCurrentRoute().params).toEqual({ rideId: ride.id });
});

test("a ride that went nowhere cannot be saved, only resumed or discarded", async () => {
  await startRide();
  await act(() => ridePath("0,0 5,0"));
  await holdStop();
  screen.getByText(recording.finish.emptyMessage);
  expect(screen.queryByLabelText(common.save)).toBeNull();
  await press(recording.finish.discard);
  await press(common.discard);
  await screen.findByLabelText(recording.start);
});
