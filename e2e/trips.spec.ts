import { addBike } from "@ride-tracker/core/garage";
import { rollingTrack, saveTrips } from "@ride-tracker/core/testing/trips";
import { readFileSync } from "node:fs";
import { expect, test } from "./support/fixtures";
import { cards, openTab, press, RIDER, signUp } from "./support/rider";

async function openTripsWith(phone, backend, seed, rider) {
  await backend.onOtherPhone(RIDER, seed);
  await signUp(phone, backend, rider);
  await openTab(phone.page, "Trips");
}

async function openRide(phone, backend, seconds, rider) {
  const seed = async (store) => {
    await addBike(store, { name: "Tourer", type: "city", startKm: 0 });
    await saveTrips(store, [{ name: "Hill loop" }], rollingTrack(seconds));
  };
  await openTripsWith(phone, backend, seed, rider);
  await cards(phone.page).click();
}

test("check 10: at age 40 with no override, zone 5 starts at 162 bpm", async ({
  phone,
  backend,
}) => {
  const { page } = phone;
  const birthYear = await page.evaluate(() => new Date().getFullYear() - 40);
  await openRide(phone, backend, 3000, { birthYear });
  await expect(page.getByTestId("zone-5")).toContainText(/162–180\sbpm/);
  await expect(page.getByTestId("ride-elapsed")).toContainText("49:59");
  await expect(page.getByTestId("ride-cadence")).toContainText(/\d\d\srpm/);
  await phone.screenshot("ride-figures");
});

test("trips can be starred, searched and filtered offline", async ({
  phone,
  backend,
}) => {
  const { page } = phone;
  await openTripsWith(phone, backend, async (store) => {
    const bikeId = await addBike(store, {
      name: "Tourer",
      type: "city",
      startKm: 0,
    });
    const commutes = Array.from({ length: 45 }, (_, index) => ({
      name: `Commute ${index}`,
      startedAt: new Date(Date.UTC(2024, 0, 1 + index, 7)).toISOString(),
      distanceM: 8200,
    }));
    await saveTrips(store, [
      ...commutes,
      {
        name: "Over the pass and back by the lake",
        distanceM: 104_500,
        movingSec: 15_000,
        ascentM: 1840,
        bikeId,
      },
      {
        name: "Café run",
        notes: "A puncture",
        startedAt: new Date().toISOString(),
      },
    ]);
  });
  await expect(cards(page).first()).toContainText("Café run");
  const count = page.getByRole("heading", { name: "Rides" }).locator("..");
  await expect(count).toHaveText("Rides47");
  await phone.setOffline(true);
  const clear = async () => {
    await page.getByRole("searchbox").fill("nothing like it");
    await expect(page.getByText("No trips match.")).toBeVisible();
    await press(page, "Clear filters");
  };

  await page
    .getByRole("checkbox", { name: "Favorite", exact: true })
    .nth(1)
    .click();
  await page.getByRole("checkbox", { name: "Favorites" }).click();
  await expect(cards(page)).toHaveText([/Over the pass/]);
  await clear();

  await page.getByRole("searchbox").fill("CAFE puncture");
  await expect(cards(page)).toHaveText([/Café run/]);
  await expect(count).toHaveText("Rides1");
  await clear();

  await press(page, "Bike");
  await page.getByRole("radio", { name: "Tourer" }).click();
  await expect(cards(page)).toHaveText([/Over the pass/]);
  await clear();

  await press(page, "Distance");
  await page.getByLabel("At least").fill("8,5");
  await press(page, "Done");
  await expect(cards(page)).toHaveText([/Over the pass/]);
  await clear();

  await press(page, "Dates");
  const days = page.getByRole("dialog").getByRole("checkbox");
  await days.last().click();
  await days.first().click();
  await phone.screenshot("trips-dates");
  await press(page, "Done");
  await expect(cards(page)).toHaveText([/Café run/]);
  await clear();

  await expect(async () => {
    await cards(page).last().scrollIntoViewIfNeeded();
    await expect(cards(page).last()).toContainText("Commute 0", {
      timeout: 200,
    });
  }).toPass({ intervals: [100] });
  // The star does not wait for all these pages to be read again.
  const starred = await page
    .getByRole("checkbox", { name: "Favorite", exact: true })
    .last()
    .evaluate(async (star) => {
      star.click();
      await Promise.resolve();
      return star.ariaChecked;
    });
  expect(starred).toBe("true");
});

test("a ride's edits work offline, survive a kill and reach the server", async ({
  phone,
  backend,
}) => {
  await openRide(phone, backend, 600);
  await expect(phone.page.getByTestId("zone-1")).toBeVisible();
  await phone.setOffline(true);
  await phone.page.getByRole("textbox", { name: "Notes" }).fill("Headwind");
  await phone.page.getByRole("radio", { name: "Tourer" }).click();
  await expect(phone.page.getByRole("radio", { name: "Tourer" })).toBeChecked();
  await phone.pauseTyping();

  const page = await phone.killAndRelaunch();
  await openTab(page, "Trips");
  await cards(page).click();
  await expect(page.getByRole("textbox", { name: "Notes" })).toHaveValue(
    "Headwind",
  );
  await expect(page.getByText("Not saved yet")).toBeHidden();
  await press(page, "More");
  await page.getByRole("button", { name: "Rename" }).click();
  await page.getByLabel("Name", { exact: true }).fill("<Lake> & back");
  await press(page, "Save");

  await press(page, "More");
  const download = page.waitForEvent("download");
  await page.getByRole("button", { name: "Export GPX" }).click();
  const gpx = readFileSync(await (await download).path(), "utf8");
  expect(gpx.match(/<trkpt/g)).toHaveLength(600);
  await page.getByRole("dialog").getByLabel("Close").click();
  await press(page, "Save as route");
  await expect(page.getByText("Saved to your routes")).toBeVisible();

  await phone.setOffline(false);
  const name = "<Lake> & back";
  await expect
    .poll(() =>
      backend.onOtherPhone(RIDER, (store) =>
        Promise.all([store.list("ride"), store.list("route")]),
      ),
    )
    .toMatchObject([
      [{ name, notes: "Headwind", bikeId: expect.any(String) }],
      [{ name }],
    ]);
});

test("a ride from another phone shows its figures offline, and can be deleted", async ({
  phone,
  backend,
}) => {
  const { page } = phone;
  await page.route(/\/track$/, (route) => route.abort());
  await openTripsWith(phone, backend, (store) =>
    saveTrips(store, [{ avgPowerW: null }]),
  );
  await expect(cards(page)).toHaveCount(1);
  await phone.setOffline(true);
  await cards(page).click();
  await expect(page.getByText("not on this phone yet")).toBeVisible();
  await expect(page.getByTestId("ride-avgPowerW")).toContainText("—");
  await phone.screenshot("ride-offline");
  await press(page, "More");
  await page.getByRole("button", { name: "Delete" }).click();
  await expect(page.getByText("Delete this ride?")).toBeVisible();
  await page.getByLabel("Delete", { exact: true }).click();
  await expect(page.getByText("No trips yet.")).toBeVisible();
  await expect(async () => {
    const toast = await page.getByText("Ride deleted").boundingBox();
    const pill = await page.getByTestId("sync-pill").boundingBox();
    expect(toast.y + toast.height).toBeLessThan(pill.y - 16);
  }).toPass({ timeout: 20_000 });
});

test.describe("on a small phone", () => {
  test.use({ phoneOptions: { viewport: { width: 320, height: 700 } } });

  test("a 10-hour ride draws its speed colors, and only the splits in view", async ({
    phone,
    backend,
  }) => {
    const { page } = phone;
    await openRide(phone, backend, 36_000);
    const coloredPixels = (canvas) => {
      const { width, height } = canvas;
      const copy = new OffscreenCanvas(width, height).getContext("2d");
      copy.drawImage(canvas, 0, 0);
      const { data } = copy.getImageData(0, 0, width, height);
      return data.filter(
        (red, at) => at % 4 === 0 && Math.abs(red - data[at + 2]) > 60,
      ).length;
    };
    await expect
      .poll(() => page.locator("canvas").evaluate(coloredPixels))
      .toBeGreaterThan(1000);
    expect(await page.getByTestId("split").count()).toBeLessThan(60);
    await page.getByText("Elevation", { exact: true }).scrollIntoViewIfNeeded();
    await phone.screenshot("long-ride");
    await page.getByTestId("split").nth(4).scrollIntoViewIfNeeded();
    await phone.screenshot("long-ride-splits");
  });
});
