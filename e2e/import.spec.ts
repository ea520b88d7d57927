import { ApiClient, fixedToken, httpTransport } from "@ride-tracker/core/api";
import { addBike } from "@ride-tracker/core/garage";
import { loadRideOriginal } from "@ride-tracker/core/sync";
import { fitFile } from "@ride-tracker/core/testing/fitFiles";
import { gpx, gpxTrack } from "@ride-tracker/core/testing/gpxFiles";
import { sensorRide } from "@ride-tracker/core/testing/rides";
import { expect, test } from "./support/fixtures";
import {
  cards,
  chooseRideFile,
  openImport,
  openTab,
  press,
  RIDER,
  signUp,
} from "./support/rider";

const points = sensorRide(600);

test("check 11: a GPX imported as a ride appears in Trips with splits", async ({
  phone,
  backend,
}) => {
  const { page } = phone;
  await backend.onOtherPhone(RIDER, (store) =>
    addBike(store, { name: "Tourer", type: "city", startKm: 0 }),
  );
  await signUp(phone, backend);
  await phone.setOffline(true);
  await openImport(page);
  await chooseRideFile(page, "ride.GPX", gpxTrack(points, "Lake loop"));
  await page.getByRole("radio", { name: "Tourer" }).click();
  await press(page, "Import ride");
  await press(page, "Back");

  await expect(cards(page)).toContainText([/Lake loop.*4\.5\skm/]);
  await cards(page).click();
  await expect(page.getByTestId("split")).toHaveCount(5);
  await expect(page.getByTestId("split").first()).toContainText("2:13");
});

test("a cut-off FIT imports with a warning, syncs with its bytes, and is not added twice unasked", async ({
  phone,
  backend,
}) => {
  const { page } = phone;
  const cutOff = fitFile(points).subarray(0, -1000);
  await signUp(phone, backend);
  await openImport(page);
  await chooseRideFile(page, "Commute.fit", cutOff);
  await expect(page.getByText("Part of this file is unreadable")).toBeVisible();
  await phone.screenshot("import-cut-off");
  await press(page, "Import ride");
  await press(page, "Back");
  const { accessToken } = await backend.sessionOf(RIDER);
  const api = new ApiClient(
    httpTransport(backend.url),
    fixedToken(accessToken),
  );
  const originalsOnServer = () =>
    backend.onOtherPhone(RIDER, async (store) => {
      const rides = await store.list("ride");
      const files = rides.map(({ id }) => loadRideOriginal(store, api, id));
      // The original follows its ride.
      const arrived = await Promise.all(files).catch(() => []);
      return arrived.map((bytes) => [...bytes]);
    });
  await expect
    .poll(originalsOnServer, { timeout: 60_000 })
    .toEqual([[...cutOff]]);

  await openImport(page);
  await chooseRideFile(page, "copy.gpx", gpxTrack(points));
  await press(page, "Import ride");
  await expect(page.getByRole("alertdialog")).toContainText("“Commute”");
  await phone.screenshot("import-duplicate");
  await press(page, "Cancel");
  await press(page, "Import ride");
  await press(page, "Import anyway");
  await press(page, "Back");
  await expect(cards(page)).toHaveCount(2);
});

test("bad files name their cause, and a large one without times becomes a route", async ({
  phone,
  backend,
}) => {
  const { page } = phone;
  await signUp(phone, backend);
  await openImport(page);
  for (const [content, message] of [
    [Buffer.alloc(21 * 1024 * 1024), "the limit of 20 MB"],
    ["Dear diary", "not a GPX or FIT file"],
    [gpx('<wpt lat="1" lon="1"/>'), "File has no track."],
  ]) {
    await chooseRideFile(page, "file.gpx", content);
    await expect(page.getByRole("alert")).toContainText(message);
  }
  await phone.screenshot("import-refused");

  const untimed = sensorRide(40_000).map((point) => ({ ...point, t: null }));
  const progress = page
    .getByRole("progressbar", { name: "Reading the file" })
    .waitFor();
  await chooseRideFile(page, "plan.gpx", gpxTrack(untimed, "Long way north"));
  await progress;
  await expect(page.getByRole("radio", { name: /^Ride/ })).toBeDisabled();
  await phone.screenshot("import-route");
  await press(page, "Import route");
  await press(page, "Back");
  await expect(cards(page)).toHaveCount(0);
  await openTab(page, "Routes");
  await expect(page.getByText("Long way north")).toBeVisible();
  await expect(page.getByText(/City/)).toHaveCount(0);
});
