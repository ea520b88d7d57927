import { addBike } from "@ride-tracker/core/garage";
import { rollingTrack, saveTrips } from "@ride-tracker/core/testing/trips";
import { expect, test } from "./support/fixtures";
import { fixesThrough, saveRide, startRide } from "./support/recording";
import { cards, field, openTab, press, RIDER, signUp } from "./support/rider";

async function openTripsWith(phone, backend, trips) {
  await backend.onOtherPhone(RIDER, (store) =>
    saveTrips(store, trips, rollingTrack(600)),
  );
  await signUp(phone, backend);
  await openTab(phone.page, "Trips");
}

const editElsewhere = (backend, kind, patch) =>
  backend.onOtherPhone(RIDER, async (store) => {
    const [{ id }] = await store.list(kind);
    await store.write((writer) => writer.update(kind, id, patch));
  });

test("an open app shows another phone's change by itself", async ({
  phone,
  backend,
}) => {
  await phone.page.clock.install();
  await phone.open();
  await openTripsWith(phone, backend, [{ name: "Before" }]);
  await expect(cards(phone.page)).toContainText("Before");
  await editElsewhere(backend, "ride", { name: "After" });
  await phone.page.clock.fastForward(61_000);
  await expect(cards(phone.page)).toContainText("After");
});

test("a note that lost to a newer one is told of, and can be kept", async ({
  phone,
  backend,
}) => {
  const { page } = phone;
  await openTripsWith(phone, backend, [{ name: "Hill loop" }]);
  await cards(page).click();
  await phone.setOffline(true);
  await field(page, "Notes").fill("Headwind");
  await press(page, "Back");
  await expect(cards(page)).toContainText("Pending");
  await editElsewhere(backend, "ride", { notes: "Cake" });
  await phone.setOffline(false);

  await expect(
    page.getByText(/replaced yours on “Hill loop”/).last(),
  ).toBeVisible();
  await phone.screenshot("sync-replaced-notice");
  await press(page, "Show");
  await expect(field(page, "Notes")).toHaveValue("Cake");
  await page
    .getByRole("button", { name: "Keep both" })
    .scrollIntoViewIfNeeded();
  await phone.screenshot("sync-replaced-note");
  await press(page, "Keep both");
  await expect(field(page, "Notes")).toHaveValue("Cake\n\nHeadwind");
});

test("a link is not called copied for a ride that another phone made private", async ({
  phone,
  backend,
}) => {
  const { page } = phone;
  await openTripsWith(phone, backend, [{ name: "Shared", isPublic: true }]);
  await expect(cards(page)).toContainText("Public");
  await cards(page).click();
  await press(page, "Share");
  await expect(page.getByText("This ride is public")).toBeVisible();
  await editElsewhere(backend, "ride", { isPublic: false });
  await page.getByRole("button", { name: /^Link/ }).click();
  await expect(
    page.getByText("Another phone made this ride private"),
  ).toBeVisible();
  await expect(page.getByText("Link copied")).toBeHidden();
  await phone.screenshot("share-private-elsewhere");
  await page.getByRole("button", { name: /^Link/ }).click();
  await expect(page.getByText("Link copied")).toBeVisible();
});

test("a ride made private offline is still public, in the list and on signing out", async ({
  phone,
  backend,
}) => {
  const { page } = phone;
  await openTripsWith(phone, backend, [{ name: "Shared", isPublic: true }]);
  await cards(page).click();
  await phone.setOffline(true);
  await press(page, "Share");
  await press(page, "Make private");
  await expect(page.getByText("The ride is still public")).toBeVisible();
  await page.goBack();
  await press(page, "Back");
  await expect(cards(page)).toContainText("Still public");
  await expect(
    page.getByText(/1 ride that you made private or deleted/).last(),
  ).toBeVisible();
  await phone.screenshot("sync-still-public");
  await openTab(page, "Profile");
  await press(page, "Sign out");
  await expect(
    page.getByText(/is still public.*has not synced yet/s),
  ).toBeVisible();
});

test("renaming a bike keeps another phone's change to its starting distance", async ({
  phone,
  backend,
}) => {
  const { page } = phone;
  await backend.onOtherPhone(RIDER, (store) =>
    addBike(store, { name: "Tourer", type: "city", startKm: 0 }),
  );
  await signUp(phone, backend);
  await openTab(page, "Garage");
  await page.getByText("Tourer").click();
  await press(page, "Edit bike");
  await field(page, "Name").fill("Commuter");
  await editElsewhere(backend, "bike", { startKm: 500 });
  const pulled = page.waitForResponse(/\/bikes\?/);
  await phone.setOffline(true);
  await phone.setOffline(false);
  await pulled;
  await press(page, "Save");
  await expect
    .poll(() => backend.onOtherPhone(RIDER, (store) => store.list("bike")))
    .toMatchObject([{ name: "Commuter", startKm: 500 }]);
});

test("a new phone says that the server can't be reached, then counts its tracks down", async ({
  phone,
  backend,
}) => {
  const { page } = phone;
  await page.route(/\/sync(\?|$)|\/track$/, (route) => route.abort());
  await openTripsWith(phone, backend, [{ name: "One" }, { name: "Two" }]);
  await openTab(page, "Home");
  await expect(
    page.getByText("The server can't be reached.", { exact: true }).first(),
  ).toBeVisible();
  await expect(page.getByText("No rides yet")).toBeHidden();
  await phone.screenshot("sync-first-pull");

  await page.unrouteAll();
  await page.route(/\/track$/, (route) => route.abort());
  await openTab(page, "Trips");
  await press(page, "Retry");
  await expect(page.getByText("2 tracks still to come")).toBeVisible();
  await phone.screenshot("sync-tracks-to-come");
  await cards(page).first().click();
  await expect(page.getByText(/not on this phone yet/)).toBeVisible();
  await page.unrouteAll();
  await phone.setOffline(true);
  await phone.setOffline(false);
  await expect(page.getByText("Elevation", { exact: true })).toBeVisible();
  await press(page, "Back");
  await expect(page.getByText(/still to come/)).toBeHidden();
});

test("the pill shows an upload that hangs, and Retry restarts it", async ({
  phone,
  backend,
}) => {
  const { page } = phone;
  await signUp(phone, backend);
  let uploads = 0;
  await page.route(
    "**/rides/sync",
    (route) => uploads++ > 0 && route.fallback(),
  );
  await startRide(phone);
  await phone.ride(fixesThrough("0,0 300,0"));
  await saveRide(phone, "Slow");
  await expect(page.getByTestId("sync-pill")).toContainText(
    /1 ride waiting to sync.*Uploading… \d+ %/,
  );
  await phone.screenshot("sync-uploading");
  await press(page, "Retry");
  await expect(cards(page)).toContainText("Synced", { timeout: 10_000 });
});
