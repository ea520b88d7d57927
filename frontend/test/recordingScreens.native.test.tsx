import { addBike } from "@ride-tracker/core/garage";
import {
  act,
  configure,
  fireEvent,
  render,
  screen,
  waitFor,
} from "@testing-library/react-native";
import { AppState, Linking } from "react-native";
import { App } from "../src/App";
import { common, recording } from "../src/i18n/texts/en.json";
import { navigationRef } from "../src/navigation/Navigation";
import { rideControls } from "../src/recorder";
import { refresh } from "../src/recorder/lifecycle";
import "../src/recorder/locationTask";
import { signInOnboarded } from "./support/accounts";
import { resetLocationService, system } from "./support/locationService";
import { phone } from "./support/phone";
import { ridePath } from "./support/ridePath";

jest.mock("@ride-tracker/core/api", () => ({
  ...jest.requireActual("@ride-tracker/core/api"),
  httpTransport: () => () => Promise.reject(new Error("Offline")),
}));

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
  await screen.findByText(recording.finish.saveFailed);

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
  await isOn("Recording");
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

test("a ride without a position cannot be saved, only resumed or discarded", async () => {
  await startRide();
  await holdStop();
  screen.getByText(recording.finish.emptyMessage);
  expect(screen.queryByLabelText(common.save)).toBeNull();
  await press(recording.finish.discard);
  await press(common.discard);
  await screen.findByLabelText(recording.start);
});
