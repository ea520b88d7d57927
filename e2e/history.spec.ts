import { addBike, loadGarage } from "@ride-tracker/core/garage";
import { gpxTrack } from "@ride-tracker/core/testing/gpxFiles";
import { dailyTrack, madeUpHistory } from "@ride-tracker/core/testing/history";
import { unzipSync, zipSync } from "fflate";
import { readFileSync } from "node:fs";
import { expect, test } from "./support/fixtures";
import {
  cards,
  chooseRideFile,
  openImport,
  openTab,
  press,
  RIDER,
  signOut,
  signUp,
} from "./support/rider";

const SECOND_RIDER = "second@example.com";
const SLOWLY = { timeout: 900_000 };

async function importZip(page, zip, bike?) {
  await openImport(page);
  await chooseRideFile(page, "export.zip", zip);
  if (bike) await page.getByRole("radio", { name: bike }).click();
  await press(page, "Import rides");
}

async function finishImport(page) {
  await page.getByRole("button", { name: "Done" }).waitFor(SLOWLY);
  await press(page, "Done");
}

const totalsOnServer = (backend, email) =>
  backend.onOtherPhone(email, async (store) => {
    const rides = await store.list("ride");
    const sum = (figure) =>
      Math.round(rides.reduce((total, ride) => total + ride[figure], 0));
    return {
      rides: rides.length,
      figures: ["distanceM", "movingSec", "ascentM"].map(sum),
      bikes: (await store.query(loadGarage)).map(({ name, totalKm }) => [
        name,
        Math.round(totalKm),
      ]),
    };
  });

test("1,000 rides go in, sync, come out, and give a second account the same totals", async ({
  phone,
  backend,
}) => {
  test.setTimeout(2_400_000);
  const { page } = phone;
  await backend.onOtherPhone(RIDER, (store) =>
    addBike(store, { name: "Tourer", type: "city", startKm: 0 }),
  );
  await signUp(phone, backend);
  await importZip(page, madeUpHistory(1000, 60), "Tourer");
  await phone.screenshot("import-batch-running");
  await finishImport(page);
  await expect
    .poll(() => totalsOnServer(backend, RIDER), SLOWLY)
    .toMatchObject({ rides: 1000 });
  const totals = await totalsOnServer(backend, RIDER);
  expect(totals.bikes).toEqual([
    ["Tourer", Math.round(totals.figures[0] / 1000)],
  ]);

  await openTab(page, "Profile");
  const download = page.waitForEvent("download", SLOWLY);
  await page.getByRole("button", { name: /^Export everything/ }).click();
  const zip = readFileSync(await (await download).path());
  await page.getByText("Rides in the export: 1,000").scrollIntoViewIfNeeded();
  await phone.screenshot("export-done");

  await signOut(page);
  await signUp(phone, backend, { email: SECOND_RIDER });
  await importZip(page, zip);
  await finishImport(page);
  await expect
    .poll(() => totalsOnServer(backend, SECOND_RIDER), SLOWLY)
    .toEqual(totals);
});

test("a cancelled batch is finished later, and lists what it skipped", async ({
  phone,
  backend,
}) => {
  const { page } = phone;
  const zip = zipSync({
    ...unzipSync(madeUpHistory(60, 3000)),
    "broken.fit": Buffer.from("junk"),
    "future.gpx": Buffer.from(gpxTrack(dailyTrack(20_000))),
  });
  await signUp(phone, backend);
  await importZip(page, zip);
  await expect(page.getByRole("progressbar")).toHaveAttribute(
    "aria-valuenow",
    /^[1-9]\d$/,
  );
  await press(page, "Cancel");
  await expect(page.getByText(/^Cancelled/)).toBeVisible();
  await finishImport(page);

  await importZip(page, zip);
  for (const remark of [
    /already have a ride/,
    /not a GPX or FIT/,
    /the future/,
  ])
    await expect(page.getByText(remark)).toBeVisible(SLOWLY);
  await phone.screenshot("import-batch-done");
  await finishImport(page);
  await expect(cards(page).nth(1)).toContainText("Morning ride");
  await expect(page.getByText("61", { exact: true })).toBeVisible();

  await page.getByRole("button", { name: /^Date/ }).click();
  await page.getByRole("button", { name: /Choose a year/ }).click();
  await phone.screenshot("trips-year");
  await page.getByRole("radio", { name: "2013" }).click();
  await expect(page.getByRole("button", { name: /2013\./ })).toBeVisible();
});
