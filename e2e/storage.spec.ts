import { loadRideTrack } from "@ride-tracker/core/sync";
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { apiOf } from "./support/api";
import { expect, test } from "./support/fixtures";
import {
  fixesThrough,
  saveRide,
  startRide,
  stopRide,
} from "./support/recording";
import { openTab, press, RIDER, signOut, signUp } from "./support/rider";

test("a stored session survives a kill and opens offline", async ({
  phone,
  backend,
}) => {
  await signUp(phone, backend);
  await phone.setOffline(true);
  const page = await phone.killAndRelaunch();
  await openTab(page, "Profile");
  await expect(page.getByText("Test Rider").first()).toBeVisible();
});

test("a second tab waits for the first, and a public link does not", async ({
  phone,
  backend,
}) => {
  await signUp(phone, backend);
  const visitor = await phone.context.newPage();
  await visitor.goto("/u/nobody", { waitUntil: "networkidle" });
  expect(visitor.workers()).toEqual([]);
  await visitor.close();

  const first = phone.page;
  phone.page = await phone.context.newPage();
  await phone.open();
  await expect(phone.page.getByText("open in another tab")).toBeVisible();
  await phone.screenshot("other-tab");
  await first.close();
  await press(phone.page, "Retry");
  await expect(phone.page.getByRole("tablist")).toBeVisible();
});

test("one browser holds more accounts than SQLite's default pool of files", async ({
  phone,
  backend,
}) => {
  for (let rider = 1; rider <= 6; rider++) {
    await signUp(phone, backend, { email: `rider${rider}@example.com` });
    await signOut(phone.page);
  }
});

/** The path of the account's store among the browser's files. Its first 4096 bytes are expo-sqlite's own header. */
function storeFileOf(phone) {
  const folder = join(phone.profile, "Default", "File System");
  return readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name))
    .find((path) =>
      /^\/account-[^.]*\.\d+\.db\0/.test(readFileSync(path, "latin1")),
    );
}

test("a damaged store gives back its unsent and unfinished rides, and the rider is told once", async ({
  phone,
  backend,
}) => {
  await signUp(phone, backend);
  await startRide(phone);
  await phone.ride(fixesThrough("0,0 300,0"));
  await saveRide(phone, "Synced before");
  await expect(phone.page.getByText("Synced", { exact: true })).toBeVisible();
  await phone.setOffline(true);
  await openTab(phone.page, "Home");
  await startRide(phone);
  await phone.ride(fixesThrough("0,0 0,400"));
  await saveRide(phone, "Unsent");
  await openTab(phone.page, "Home");
  await startRide(phone);
  await phone.ride(fixesThrough("0,0 1000,0"));
  await stopRide(phone);
  await phone.kill();

  // The schema, the page with the unsent ride's record, and one page of points.
  const file = storeFileOf(phone);
  const bytes = readFileSync(file);
  const pageSize = bytes.readUInt16BE(4096 + 16);
  const midway = `"lon":${fixesThrough("0,0 1000,0")[100].lon.toFixed(6).replace(/0+$/, "")},`;
  for (const at of [
    4096,
    bytes.indexOf('"name":"Unsent"'),
    bytes.lastIndexOf(midway),
  ]) {
    const from = at - ((at - 4096) % pageSize);
    bytes.fill(0, from, from + pageSize);
  }
  writeFileSync(file, bytes);

  const page = await phone.launch();
  const notice = page
    .getByText(/1 ride that had not synced was recovered. A part of the ride/)
    .filter({ visible: true });
  await expect(notice).toBeVisible();
  await phone.screenshot("repaired");
  await press(page, "Close");
  await page.getByRole("textbox", { name: "Ride name" }).fill("Unfinished");
  await press(page, "Save");
  await openTab(page, "Home");
  await expect(notice).toHaveCount(0);
  await startRide(phone);
  await phone.ride(fixesThrough("0,0 200,0"));
  await saveRide(phone, "After");

  await phone.setOffline(false);
  await expect(page.getByText("Synced", { exact: true })).toHaveCount(4);
  const api = await apiOf(backend, RIDER);
  const onServer = await backend.onOtherPhone(RIDER, async (store) => {
    const tracks = {};
    for (const { id, name } of await store.list("ride"))
      tracks[name] = (await loadRideTrack(store, api, id)).length;
    return tracks;
  });
  expect(onServer).toMatchObject({
    "Synced before": 61,
    Unsent: 81,
    After: 41,
  });
  expect(onServer.Unfinished).toBeGreaterThan(160);
  expect(onServer.Unfinished).toBeLessThan(201);
});
