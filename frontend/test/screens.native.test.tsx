import "./support/hermes";
import { addBike, addComponent } from "@ride-tracker/core/garage";
import { rollingTrack, saveTrips } from "@ride-tracker/core/testing/trips";
import { saveRideAsRoute } from "@ride-tracker/core/trips";
import {
  act,
  configure,
  fireEvent,
  render,
  screen,
  waitFor,
} from "@testing-library/react-native";
import { Platform } from "react-native";
import { App } from "../src/App";
import { i18n } from "../src/i18n";
import { common, faults, tabs, trips } from "../src/i18n/texts/en.json";
import { navigationRef } from "../src/navigation/Navigation";
import { signInOnboarded } from "./support/accounts";
import { requestedUrl } from "./support/maplibre";

configure({ asyncUtilTimeout: 30_000 });

const ids = {};
let errors;

beforeAll(async () => {
  const { store } = await signInOnboarded();
  const track = rollingTrack(400);
  ids.bikeId = await addBike(store, {
    name: "Tourer",
    type: "city",
    startKm: 0,
  });
  await addComponent(store, ids.bikeId, {
    kind: "chain",
    label: "Chain",
    kmAtInstall: 0,
    serviceIntervalKm: 3000,
  });
  [ids.rideId] = await saveTrips(store, [{ bikeId: ids.bikeId }], track);
  const ride = await store.get("ride", ids.rideId);
  ids.routeId = await saveRideAsRoute(store, ride, track);
});

beforeEach(async () => {
  errors = jest.spyOn(console, "error").mockImplementation();
  render(<App />);
  await screen.findByLabelText(tabs.Trips);
});
afterEach(() => errors.mockRestore());

/** A browser shows such text, and a phone does not. */
function textOutsideText(node) {
  if (typeof node === "string") return [node];
  if (node.type === "Text") return [];
  return (node.children ?? []).flatMap(textOutsideText);
}

async function expectSoundScreen() {
  await waitFor(() =>
    expect(screen.queryAllByLabelText(common.loading)).toHaveLength(0),
  );
  // Charts and posters draw only once they know their size.
  const nativeEvent = { layout: { x: 0, y: 0, width: 360, height: 200 } };
  for (const view of screen.UNSAFE_root.findAll(
    ({ type, props }) => type === "View" && props.onLayout,
  ))
    await act(async () => view.props.onLayout({ nativeEvent, persist() {} }));
  expect(screen.queryByText(faults.crash.title)).toBeNull();
  expect([screen.toJSON()].flat().flatMap(textOutsideText)).toEqual([]);
  expect(errors.mock.calls).toEqual([]);
}

test.each([
  "RideDetail",
  "Share",
  "PosterEditor",
  "RouteDetail",
  "Import",
  "BikeDetail",
  "BikeForm",
  "ComponentForm",
  "Achievements",
  "EditSetting",
  "DeleteAccount",
])("%s draws with the phone's components", async (name) => {
  const params = { ...ids, setting: "weightKg" };
  await act(async () => navigationRef.navigate(name, params));
  expect(navigationRef.getCurrentRoute().name).toBe(name);
  await expectSoundScreen();
});

test("the calendar draws with the phone's components", async () => {
  fireEvent.press(screen.getByLabelText(tabs.Trips));
  fireEvent.press(await screen.findByLabelText(trips.filter.dates));
  await screen.findAllByText("15");
  await expectSoundScreen();
});

test("plural forms are chosen though Hermes has no rules for them", () => {
  const suffixes = [1, 3, 5].map((count) =>
    i18n.services.pluralResolver.getSuffix("ru", count),
  );
  expect(suffixes).toEqual(["_one", "_few", "_many"]);
});

if (Platform.OS === "ios")
  test("the style that a new map asks for unbidden is not fetched from MapLibre's server", () => {
    const demo = "https://demotiles.maplibre.org/style.json";
    expect(requestedUrl(demo)).not.toMatch("maplibre.org");
  });
