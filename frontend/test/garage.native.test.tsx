import { addBike, addComponent } from "@ride-tracker/core/garage";
import { saveTrips } from "@ride-tracker/core/testing/trips";
import {
  act,
  configure,
  fireEvent,
  render,
  screen,
  waitFor,
} from "@testing-library/react-native";
import { scheduleNotificationAsync } from "expo-notifications";
import { Platform } from "react-native";
import { App } from "../src/App";
import { common, garage, tabs } from "../src/i18n/texts/en.json";
import { signInOnboarded } from "./support/accounts";
import { phone } from "./support/phone";

configure({ asyncUtilTimeout: 30_000 });

const press = async (name) => {
  const button = await screen.findByRole("button", { name });
  await act(async () => fireEvent.press(button));
};

test("a save by any part of the app sends the service reminder, and shows it on Home", async () => {
  const { store } = await signInOnboarded();
  const bikeId = await addBike(store, {
    name: "Tourer",
    type: "city",
    startKm: 0,
  });
  await addComponent(store, bikeId, {
    kind: "chain",
    label: "Chain",
    kmAtInstall: 2995,
    serviceIntervalKm: 3000,
  });
  render(<App />);
  await screen.findByText("Service due soon: Chain");
  expect(scheduleNotificationAsync).not.toHaveBeenCalled();

  await act(() =>
    saveTrips(store, [
      { bikeId, distanceM: 10_000, startedAt: new Date().toISOString() },
    ]),
  );
  await screen.findByText("Service overdue: Chain");
  expect(scheduleNotificationAsync.mock.calls).toMatchObject([
    [
      {
        content: { title: "Service overdue: Chain" },
        trigger: Platform.OS === "android" ? { channelId: "service" } : null,
      },
    ],
  ]);
});

test("a bike that cannot be saved says so, and keeps what was typed", async () => {
  jest.spyOn(console, "warn").mockImplementation();
  const { store } = await signInOnboarded();
  render(<App />);
  fireEvent.press(await screen.findByLabelText(tabs.Garage));
  await press(garage.addBike);
  fireEvent.changeText(await screen.findByLabelText(garage.name), "Tourer");
  phone.beforeSql = (_, text) => {
    if (text.startsWith("INSERT")) throw new Error("disk is full");
  };
  await press(common.save);
  await screen.findByText(common.notSaved);

  phone.beforeSql = null;
  await press(common.save);
  await waitFor(async () =>
    expect(await store.list("bike")).toMatchObject([{ name: "Tourer" }]),
  );
});
