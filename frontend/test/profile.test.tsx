import { PROFILE_ID } from "@ride-tracker/core/contract";
import { saveTrips } from "@ride-tracker/core/testing/trips";
import {
  act,
  configure,
  fireEvent,
  render,
  screen,
} from "@testing-library/react-native";
import { App } from "../src/App";
import {
  common,
  onboarding,
  profile,
  progress,
  tabs,
} from "../src/i18n/texts/en.json";
import {
  signInForTest,
  signInOnboarded,
  testSession,
} from "./support/accounts";
import { resetLocationService, system } from "./support/locationService";
import { phone } from "./support/phone";

configure({ asyncUtilTimeout: 30_000 });

async function press(text) {
  const control = await screen.findByText(text);
  await act(async () => fireEvent.press(control));
}

async function type(setting, text) {
  const input = await screen.findByLabelText(profile.labels[setting]);
  await act(async () => fireEvent.changeText(input, text));
}

function fillDisk() {
  jest.spyOn(console, "warn").mockImplementation();
  phone.beforeSql = (_, text) => {
    if (text.startsWith("INSERT")) throw new Error("disk is full");
  };
}

afterEach(() => {
  phone.beforeSql = null;
  resetLocationService();
  jest.restoreAllMocks();
});

test("onboarding outlasts a failed save, then asks for each permission in turn", async () => {
  Object.assign(system, { permitted: false, inBackground: false });
  const { store } = await signInForTest();
  render(<App />);
  const answers = [
    ["displayName", " Test Rider "],
    ["birthYear", "1990"],
    null,
    ["weightKg", "72,5"],
  ];
  for (const answer of answers) {
    await (answer ? type(...answer) : press(profile.metric));
    await press(common.continue);
  }
  fillDisk();
  await press(common.continue);
  await screen.findByText(common.notSaved);
  phone.beforeSql = null;
  await press(common.continue);

  await press(onboarding.location.allow);
  await screen.findByText(onboarding.background.reason);
  expect(system).toMatchObject({ permitted: true, inBackground: false });
  await press(onboarding.background.allow);
  await screen.findByText(onboarding.bluetooth.reason);
  expect(system.inBackground).toBe(true);
  await press(onboarding.notNow);

  await screen.findByText(progress.weeklyGoal);
  expect(await store.get("profile", PROFILE_ID)).toMatchObject({
    displayName: "Test Rider",
    birthYear: 1990,
    weightKg: 72.5,
    isPublic: false,
  });
});

test("a profile that arrives from another phone ends the questions", async () => {
  const arriving = await (
    await signInOnboarded()
  ).store.get("profile", PROFILE_ID);
  const { store } = await signInForTest(testSession());
  render(<App />);
  await type("displayName", "Half typed");
  await act(() =>
    store.write((writer) => writer.create("profile", PROFILE_ID, arriving)),
  );
  await screen.findByText(onboarding.location.reason);
});

test("a setting that cannot be saved stays typed, and saving it undoes no other change", async () => {
  const { store } = await signInOnboarded();
  render(<App />);
  fireEvent.press(await screen.findByLabelText(tabs.Profile));
  await press(profile.labels.displayName);
  await type("displayName", " New Name ");
  await act(() =>
    store.write((writer) =>
      writer.update("profile", PROFILE_ID, { birthYear: 1971 }),
    ),
  );
  fillDisk();
  await press(common.save);
  await screen.findByText(common.notSaved);
  phone.beforeSql = null;
  await press(common.save);
  await screen.findAllByText("New Name");
  expect(await store.get("profile", PROFILE_ID)).toMatchObject({
    displayName: "New Name",
    birthYear: 1971,
  });
});

test("signing out counts the rides that stay on the phone", async () => {
  const { store } = await signInOnboarded();
  await saveTrips(store, [{}, {}]);
  render(<App />);
  fireEvent.press(await screen.findByLabelText(tabs.Profile));
  await press(profile.signOut);
  await screen.findByText(/^2 rides have not synced yet/);
});
