import { system } from "../support/locationService";
import { launch, settle, useNewPhone } from "./harness";

// It would register its hooks inside the test, and nothing is rendered here.
jest.mock("@testing-library/react-native", () => ({}));

useNewPhone();

test("a recovered ride's notification is in the rider's language before any screen is", async () => {
  const app = await launch();
  const { store } = await require("../support/accounts").signInOnboarded();
  await store.write((writer) =>
    writer.update("profile", "me", { language: "de" }),
  );
  await settle();
  await app.controls.start();
  await app.ride(1, 21);

  await launch();
  const [{ foregroundService }] = system.registered.values();
  expect(foregroundService.notificationTitle).toBe("Fahrt läuft");
});
