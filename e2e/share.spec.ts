import { GRID_CENTER } from "@ride-tracker/backend/testing/gridRegion";
import { toPosition } from "@ride-tracker/core/geo";
import { measureTrack } from "@ride-tracker/core/ride";
import { encodeTrack, toTrackPoint } from "@ride-tracker/core/track";
import { fitFile } from "@ride-tracker/core/testing/fitFiles";
import { saveTrips } from "@ride-tracker/core/testing/trips";
import { mkdirSync, readFileSync, writeFileSync } from "node:fs";
import sharp from "sharp";
import { expect, test } from "./support/fixtures";
import { SCREENSHOTS } from "./support/phone";
import { fixesThrough, startRide, stopRide } from "./support/recording";
import { tryRegion } from "./support/region";
import { openTab, press, RIDER, signUp } from "./support/rider";

const LOOP = fixesThrough(
  "-900,-900 900,-900 900,300 300,300 300,900 -900,900 -900,-800",
  toPosition(GRID_CENTER),
).map((fix) =>
  toTrackPoint({ ...fix, t: Date.UTC(2025, 5, 14, 7) + fix.t, hr: 140 }),
);
const FIT_BYTES = Buffer.from(fitFile(LOOP));

const tile = (page, name) =>
  page
    .getByRole("dialog")
    .getByRole("button", { name: new RegExp(`^${name}`) });
const choose = (page, name) =>
  page.getByRole("radio", { name, exact: true }).click();
const isOnline = async (url) =>
  (await fetch(url, { headers: { accept: "application/json" } })).ok;

async function download(page, action) {
  const [file] = await Promise.all([page.waitForEvent("download"), action()]);
  return readFileSync(await file.path());
}

async function openSheet(
  phone,
  backend,
  seed = (store) => saveTrips(store, [{ name: "Around the old town" }], LOOP),
) {
  await backend.onOtherPhone(RIDER, seed);
  await signUp(phone, backend);
  await openTab(phone.page, "Trips");
  await phone.page.getByTestId("trip-card").click();
  await phone.page.getByRole("region", { name: /^Map of/ }).waitFor();
  await press(phone.page, "Share");
}

/** Saves the poster, also among the screenshots, and gives a reader of its pixels by shares of its sides. */
async function savePoster(page, name) {
  const jpeg = await download(page, () => press(page, "Save image"));
  if (!process.env.CI) {
    mkdirSync(SCREENSHOTS, { recursive: true });
    writeFileSync(`${SCREENSHOTS}/saved-poster-${name}.jpg`, jpeg);
  }
  const { data, info } = await sharp(jpeg)
    .raw()
    .toBuffer({ resolveWithObject: true });
  expect([info.width, info.height]).toEqual([1080, 1920]);
  const pixel = (x, y) => [...data.subarray((y * 1080 + x) * 3).subarray(0, 3)];
  /** How many pixels of the track's part of the poster pass. */
  const count = (passes) => {
    let found = 0;
    for (let y = 1250; y < 1600; y += 4)
      for (let x = 0; x < 1080; x += 4) found += Number(passes(pixel(x, y)));
    return found;
  };
  return { pixel, count };
}

const near = (color) => color.map((value) => expect.closeTo(value, -1));

test("a poster is saved on a map, a color or a photo, with up to four metrics", async ({
  phone,
  backend,
}) => {
  const { page } = phone;
  tryRegion(backend);
  await openSheet(phone, backend);
  await expect(tile(page, "FIT")).toBeDisabled();
  await tile(page, "Poster").click();

  await expect(
    page.getByRole("checkbox", { name: "Avg heart rate" }),
  ).toBeDisabled();
  const onMap = await savePoster(page, "map");
  expect(onMap.count(([red]) => red < 40)).toBeGreaterThan(200);

  await page.getByRole("checkbox", { name: "Elevation gain" }).click();
  await page.getByRole("checkbox", { name: "Avg heart rate" }).click();
  await expect(page.getByLabel("Poster preview")).toContainText("140bpm");
  await choose(page, "Color");
  await choose(page, "Blue");
  const onBlue = await savePoster(page, "color");
  expect(onBlue.pixel(20, 20)).toEqual(near([23, 71, 200]));
  expect(onBlue.count(([red]) => red > 220)).toBeGreaterThan(200);
  await phone.screenshot("poster-color");

  const pickPhoto = async (buffer) => {
    const [chooser] = await Promise.all([
      page.waitForEvent("filechooser"),
      choose(page, "Photo"),
    ]);
    await chooser.setFiles({
      name: "photo.jpg",
      mimeType: "image/jpeg",
      buffer,
    });
  };
  await pickPhoto(Buffer.from("not a picture"));
  await expect(page.getByText(/^That photo could not be opened/)).toBeVisible();
  const background = { r: 200, g: 120, b: 40 };
  await pickPhoto(
    await sharp({
      create: { width: 4000, height: 3000, channels: 3, background },
    })
      .jpeg()
      .toBuffer(),
  );
  await page.getByRole("button", { name: "Choose another photo" }).waitFor();
  expect((await savePoster(page, "photo")).pixel(20, 20)).toEqual(
    near([100, 60, 20]),
  );
});

test("a poster whose upload failed is offered again, also after a restart", async ({
  phone,
  backend,
}) => {
  await openSheet(phone, backend);
  const sheet = new URL(phone.page.url()).pathname;
  await phone.setOffline(true);
  await tile(phone.page, "Poster").click();
  const first = await download(phone.page, () => press(phone.page, "Share"));
  await expect(phone.page.getByText("Poster not uploaded")).toBeVisible();
  await phone.screenshot("poster-kept");

  await phone.kill();
  const page = await phone.launch(sheet);
  await phone.setOffline(false);
  const upload = page.waitForResponse(/\/media\?rideId=/);
  expect(
    (await download(page, () => press(page, "Share again"))).equals(first),
  ).toBe(true);
  expect(await (await upload).json()).toMatchObject({
    url: expect.stringContaining("/media/"),
  });
  await expect(page.getByText(/^Poster stored/)).toBeVisible();
  await page.reload();
  await tile(page, "Poster").waitFor();
  await expect(page.getByText("Poster not uploaded")).toBeHidden();
});

test("a link made offline on Finish works once the ride has synced, until it is made private", async ({
  phone,
  backend,
}) => {
  const { page } = phone;
  await signUp(phone, backend);
  await phone.setOffline(true);
  await startRide(phone);
  await phone.ride(fixesThrough("0,0 300,0"));
  await stopRide(phone);
  await press(page, "Share");
  await tile(page, "Link").click();
  await expect(
    page.getByText("The link will work once this ride has synced."),
  ).toBeVisible();
  await phone.screenshot("share-link");
  const url = await page.evaluate(() => navigator.clipboard.readText());
  expect(url).toMatch(new RegExp(`^${backend.url}/r/[0-9a-f-]{36}$`));
  expect(await isOnline(url)).toBe(false);

  await phone.setOffline(false);
  await expect(page.getByText(/^Anyone with the link/)).toBeVisible();
  expect(await isOnline(url)).toBe(true);
  await press(page, "Make private");
  await expect(page.getByText("Its link no longer works.")).toBeVisible();
  expect(await isOnline(url)).toBe(false);

  // This ride never leaves the circle hidden around its start.
  await tile(page, "Poster").click();
  await expect(page.getByRole("radio", { name: "Map" })).toBeDisabled();
  expect((await savePoster(page, "short")).count(([red]) => red > 40)).toBe(0);
});

test("a ride imported from FIT is shared as GPX or as its original bytes", async ({
  phone,
  backend,
}) => {
  const { page } = phone;
  const ride = {
    name: "Imported",
    notes: "",
    favorite: false,
    isPublic: false,
    bikeId: null,
    routeId: null,
    source: "fit",
    ...measureTrack(LOOP),
  };
  await openSheet(phone, backend, (store) =>
    store.write((writer) =>
      writer.createRide(
        store.environment.newId(),
        ride,
        encodeTrack(LOOP),
        FIT_BYTES,
      ),
    ),
  );
  expect(await download(page, () => tile(page, "FIT").click())).toEqual(
    FIT_BYTES,
  );
  const gpx = await download(page, () => tile(page, "GPX").click());
  expect(String(gpx).match(/<trkpt/g)).toHaveLength(LOOP.length);
});
