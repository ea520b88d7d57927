import { readRideFile } from "@ride-tracker/core/store";
import { rollingTrack, saveTrips } from "@ride-tracker/core/testing/trips";
import {
  act,
  configure,
  fireEvent,
  render,
  screen,
  waitFor,
  waitForElementToBeRemoved,
} from "@testing-library/react-native";
import { signIn, signOut } from "../src/account";
import { App } from "../src/App";
import {
  common,
  errors,
  faults,
  repair,
  tabs,
  trips,
} from "../src/i18n/texts/en.json";
import { navigationRef } from "../src/navigation/Navigation";
import { signInOnboarded, testSession } from "./support/accounts";
import { phone } from "./support/phone";

let mockFiguresCrash = false;
jest.mock("../src/navigation/screens/trips/RideFigures", () => {
  const { RideFigures } = jest.requireActual(
    "../src/navigation/screens/trips/RideFigures",
  );
  return {
    RideFigures(props) {
      if (mockFiguresCrash) throw new Error("A broken screen");
      return RideFigures(props);
    },
  };
});

configure({ asyncUtilTimeout: 30_000 });

async function openWithRide(seconds) {
  const { store } = await signInOnboarded();
  const track = rollingTrack(seconds).map((it) => ({ ...it, powerW: null }));
  await saveTrips(store, [{ name: "Hill loop" }], track);
  render(<App />);
  fireEvent.press(await screen.findByLabelText(tabs.Trips));
  return { store, card: await screen.findByText("Hill loop") };
}

const isOnboarding = () =>
  expect(navigationRef.current?.getCurrentRoute()?.name).toBe("Onboarding");

beforeEach(() => {
  phone.beforeSql = null;
  mockFiguresCrash = false;
});
afterEach(() => jest.restoreAllMocks());

test("offline, every tab opens, and signing out returns to Welcome", async () => {
  await openWithRide(60);
  for (const [name, label] of Object.entries(tabs)) {
    await act(async () => fireEvent.press(screen.getByLabelText(label)));
    expect(navigationRef.getCurrentRoute().name).toBe(name);
  }
  await act(signOut);
  expect(screen.queryByText(faults.crash.title)).toBeNull();
  expect(navigationRef.getCurrentRoute().name).toBe("Welcome");
});

test("a 10-hour ride opens with its map and zones, and draws only the first splits", async () => {
  const { card } = await openWithRide(36_000);
  fireEvent.press(card);
  await screen.findByText(/^162–180/);
  screen.getByLabelText(trips.detail.map);
  expect(screen.getAllByTestId("split").length).toBeLessThan(30);
  expect(screen.getByTestId("ride-avgPowerW")).toHaveTextContent(/—$/);
});

test("notes that cannot be saved say so and stay in the editor", async () => {
  jest.spyOn(console, "warn").mockImplementation();
  const { store, card } = await openWithRide(60);
  fireEvent.press(card);
  const editor = await screen.findByLabelText(trips.detail.notes);
  phone.beforeSql = (_, text) => {
    if (text.startsWith("INSERT")) throw new Error("disk is full");
  };
  fireEvent.changeText(editor, "Headwind");
  fireEvent.press(screen.getByText(trips.detail.saveNotes));
  await screen.findByText(errors.unexpected);
  expect(editor).toHaveDisplayValue("Headwind");

  phone.beforeSql = null;
  fireEvent.press(screen.getByText(trips.detail.saveNotes));
  await waitForElementToBeRemoved(() =>
    screen.getByText(trips.detail.saveNotes),
  );
  expect(await store.list("ride")).toMatchObject([{ notes: "Headwind" }]);
});

test("a crashed screen offers a way back in", async () => {
  jest.spyOn(console, "error").mockImplementation();
  const { card } = await openWithRide(60);
  mockFiguresCrash = true;
  fireEvent.press(card);
  await screen.findByText(faults.crash.title);
  fireEvent.press(screen.getByText(common.retry));
  await screen.findByLabelText(tabs.Trips);
});

test("an error in a handler is reported without ending the process", async () => {
  const report = jest.fn();
  ErrorUtils.setGlobalHandler(report);
  await openWithRide(60);
  const error = new Error("A broken button");
  ErrorUtils.reportFatalError(error);
  expect(report).toHaveBeenCalledWith(error, false);
});

test("a full disk is named, and Retry opens the store once there is room", async () => {
  phone.beforeSql = (file) => {
    if (file.startsWith("account")) throw new Error("disk is full");
  };
  jest.spyOn(console, "warn").mockImplementation();
  await signIn(testSession()).catch(() => undefined);
  render(<App />);
  await screen.findByText(faults.diskFull.title);
  phone.beforeSql = null;
  fireEvent.press(screen.getByText(common.retry));
  await waitFor(isOnboarding);
});

test("the rider is told once what a repair recovered, and is not onboarded again", async () => {
  const { store } = await signInOnboarded();
  await saveTrips(store, [{ name: "Unsent" }], rollingTrack(60));
  await store.database.transaction((sql) =>
    sql.exec("UPDATE ride_files SET bytes = x'00'; DELETE FROM settings"),
  );
  await store.query(readRideFile, (await store.list("ride"))[0].id, "track");
  render(<App />);
  await screen.findByText(/^1 ride that had not synced was recovered/);
  fireEvent.press(screen.getByLabelText(common.close));
  await waitFor(() => expect(screen.queryByText(repair.title)).toBeNull());
  expect(await store.setting("repairReport")).toBeUndefined();
});
