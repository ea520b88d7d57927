import { CHAIN, ROAD_BIKE } from "@ride-tracker/core/testing/garage";
import { addBike, addComponent } from "@ride-tracker/core/garage";
import { expect, test } from "./support/fixtures";
import { button, fixesThrough, saveRide, startRide } from "./support/recording";
import { openTab, press, RIDER, signUp } from "./support/rider";
import { seedAccount } from "./tour/seed";

test.use({
  phoneOptions: {
    viewport: { width: 1280, height: 720 },
    isMobile: false,
    hasTouch: false,
  },
});

const heading = (page, name) =>
  page.getByRole("heading", { name, exact: true });
const named = (page, name) => page.getByRole("button", { name }).first();

test("every page survives a reload, and the browser's Back leaves it", async ({
  phone,
  backend,
}) => {
  const { page } = phone;
  await backend.onOtherPhone(RIDER, seedAccount);
  await signUp(phone, backend);

  for (const [tab, buttons, title] of [
    ["Home", ["Achievements"], "Badges"],
    ["Home", ["Sensors"], "Sensors"],
    ["Trips", ["Import"], "Import"],
    ["Trips", ["Hill loop"], "Heart rate zones"],
    ["Trips", ["Hill loop", "Share"], "Share this ride"],
    ["Trips", ["Hill loop", "Share", "Poster"], "Metrics"],
    ["Routes", ["Plan a route"], "Plan a route"],
    ["Routes", ["To the mill"], "To the mill"],
    ["Garage", ["Add bike"], "Add bike"],
    ["Garage", ["Total distance"], "Components"],
    ["Garage", ["Total distance", "Add component"], "Add component"],
    ["Profile", ["Birth year"], "Birth year"],
    ["Profile", ["Delete account"], "Delete account"],
  ]) {
    await test.step(title, async () => {
      await openTab(page, tab);
      for (const name of buttons) await named(page, name).click();
      await expect(heading(page, title)).toBeVisible();
      await page.reload();
      await expect(heading(page, title)).toBeVisible();
      await page.goBack();
      await expect(heading(page, title)).toBeHidden();
      if (buttons.length > 1) await press(page, "Back");
      await expect(
        page.getByRole("tab", { selected: true }),
      ).toHaveAccessibleName(tab);
    });
  }
});

test("the browser's Back and Forward never lose or double a ride", async ({
  phone,
  backend,
}) => {
  const { page } = phone;
  await signUp(phone, backend);
  await startRide(phone);
  await phone.ride(fixesThrough("0,0 300,0"));
  await page.goBack();
  await expect(button(phone, "Recording. Open your ride.")).toBeVisible();
  await page.goForward();
  await saveRide(phone, "Once");
  await expect(page.getByTestId("trip-card")).toHaveText([/Once/]);

  for (const path of ["/app/finish", "/app/recording", "/app/no-such-page"]) {
    await phone.open(path);
    await expect(button(phone, "Start")).toBeVisible();
  }
  await openTab(page, "Trips");
  await press(page, "Dates");
  await page.goBack();
  await expect(button(phone, "Start")).toBeVisible();
  await expect(page.getByRole("dialog")).toBeHidden();
});

test("sheets, questions and choices work from the keyboard", async ({
  phone,
  backend,
}) => {
  const { page } = phone;
  const { keyboard } = page;
  await signUp(phone, backend);
  await openTab(page, "Trips");
  const favorites = page.getByRole("checkbox", { name: "Favorites" });
  await favorites.press("Space");
  await expect(favorites).toBeChecked();

  const sheet = page.getByRole("dialog");
  await button(phone, "Distance").press("Enter");
  await expect(sheet).toBeFocused();
  // The browser asks for reduced motion, so the sheet is in place at once.
  const { y, height } = await sheet.boundingBox();
  expect(y + height).toBe(720);
  for (let presses = 0; presses < 7; presses++) await keyboard.press("Tab");
  await expect(sheet.getByLabel("At least")).toBeFocused();
  await keyboard.press("Escape");
  await expect(sheet).toBeHidden();
  await expect(button(phone, "Distance")).toBeFocused();

  await openTab(page, "Profile");
  await button(phone, "Sign out").press("Enter");
  await expect(page.getByRole("alertdialog")).toBeFocused();
  await keyboard.press("Escape");
  await expect(page.getByRole("alertdialog")).toBeHidden();
  await expect(button(phone, "Sign out")).toBeFocused();
});

test("a simulated ride wears a chain that was fitted just before", async ({
  phone,
  backend,
}) => {
  const { page } = phone;
  await backend.onOtherPhone(RIDER, async (store) => {
    const bikeId = await addBike(store, ROAD_BIKE);
    await addComponent(store, bikeId, { ...CHAIN, kmAtInstall: 2699.8 });
  });
  await signUp(phone, backend);
  await openTab(page, "Garage");
  await named(page, "Road bike").waitFor();
  await openTab(page, "Home");
  await press(page, "Simulate a ride");
  await expect(page.getByTestId("live-distance")).toHaveText(
    /0\.[3-9]|[1-9]\./,
  );
  await saveRide(phone);
  await openTab(page, "Home");
  await expect(named(page, "Service due soon: Chain")).toBeVisible();
});
