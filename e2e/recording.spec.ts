import { parseRideFile } from "@ride-tracker/core/files";
import { metersBetween } from "@ride-tracker/core/geo";
import { measureTrack } from "@ride-tracker/core/ride";
import { loadRideTrack } from "@ride-tracker/core/sync";
import {
  hasSharedData,
  sharedPath,
} from "@ride-tracker/core/testing/sharedData";
import { rollingTrack } from "@ride-tracker/core/testing/trips";
import { readFileSync } from "node:fs";
import { apiOf } from "./support/api";
import { expect, test } from "./support/fixtures";
import {
  button,
  fixesStandingAt,
  fixesThrough,
  saveRide,
  startRide,
  stopRide,
} from "./support/recording";
import { openTab, RIDER, signUp } from "./support/rider";

const TWO_KM = fixesThrough("0,0 600,0 900,400 900,1300");

const tile = (phone, name) => phone.page.getByTestId(`live-${name}`);
const text = (phone, words) =>
  phone.page.getByText(words, { exact: true }).filter({ visible: true });

/** The account's only ride, with its track, as a second phone gets it from the server. */
async function rideOnServer(backend) {
  const api = await apiOf(backend, RIDER);
  return backend.onOtherPhone(RIDER, async (store) => {
    const rides = await store.list("ride");
    expect(rides).toHaveLength(1);
    return { ...rides[0], track: await loadRideTrack(store, api, rides[0].id) };
  });
}

const longestStepM = (track) =>
  Math.max(
    ...track.slice(1).map((point, at) => metersBetween(track[at], point)),
  );

/** The track is the only black on a light map. */
function trackPixels(phone) {
  return phone.page.locator("canvas").evaluate((map) => {
    const copy = new OffscreenCanvas(map.width, map.height).getContext("2d");
    copy.drawImage(map, 0, 0);
    const { buffer } = copy.getImageData(0, 0, map.width, map.height).data;
    return new Uint32Array(buffer).filter((abgr) => abgr === 0xff000000).length;
  });
}

function setPageHidden(phone, hidden) {
  return phone.page.evaluate(
    (value) => {
      Object.defineProperty(document, "visibilityState", {
        value,
        configurable: true,
      });
      document.dispatchEvent(new Event("visibilitychange"));
    },
    hidden ? "hidden" : "visible",
  );
}

test.beforeEach(({ phone, backend }) => signUp(phone, backend));

// A browser has no lock screen, so the app is sent to the background while the fixes go on.
// No browser gives a hidden page positions. frontend/test/recorder plays a locked phone through its location task.
test("check 2: (stand-in) 2 km fed to a hidden page is one continuous track", async ({
  phone,
  backend,
}) => {
  await startRide(phone);
  await setPageHidden(phone, true);
  await phone.ride(TWO_KM);
  await setPageHidden(phone, false);
  await expect(tile(phone, "distance")).toHaveText(/(1\.99|2\.0[01]) km/);

  await saveRide(phone, "Locked");
  await expect(text(phone, "Synced")).toBeVisible();
  const { track, distanceM } = await rideOnServer(backend);
  expect(Math.abs(distanceM - 2000)).toBeLessThan(20);
  expect(track).toHaveLength(TWO_KM.length);
  expect(longestStepM(track)).toBeLessThan(6);
});

test("check 3: a stop of 10 s auto-pauses, and moving time does not grow", async ({
  phone,
}) => {
  await startRide(phone);
  await phone.ride(TWO_KM.slice(0, 61));
  await expect(tile(phone, "time")).toHaveText(/1:00$/);
  await expect(text(phone, "Auto-paused")).toBeHidden();

  await phone.ride(fixesStandingAt(TWO_KM[60], 10));
  // A measured speed of zero shows that it is the stop, and not a lack of fixes.
  await expect(tile(phone, "speed")).toHaveText(/0\.0 km\/h/);
  await expect(text(phone, "Auto-paused")).toBeVisible({ timeout: 2000 });
  const held = await tile(phone, "time").textContent();
  expect(held).toMatch(/1:0[0-5]$/);
  await phone.ride(fixesStandingAt(TWO_KM[60], 60));
  await expect(tile(phone, "time")).toHaveText(held);

  await phone.ride(TWO_KM.slice(61, 91));
  await expect(text(phone, "Auto-paused")).toBeHidden();
  await expect(tile(phone, "time")).toHaveText(/1:(2[7-9]|3\d)$/);
});

test("check 4: a ride saved offline is pending, and syncs when back online", async ({
  phone,
  backend,
}) => {
  const fixes = hasSharedData
    ? (
        await parseRideFile(
          readFileSync(sharedPath("rides/wahoo-bolt-short.fit")),
        )
      ).points
    : rollingTrack(600);
  await phone.setOffline(true);
  await startRide(phone);
  await phone.ride(fixes);
  await expect.poll(() => trackPixels(phone)).toBeGreaterThan(100);
  await saveRide(phone, "Airplane mode");
  await expect(text(phone, "Pending · safe on this phone")).toBeVisible();

  await phone.setOffline(false);
  await expect(text(phone, "Synced")).toBeVisible({ timeout: 5000 });
  const ride = await rideOnServer(backend);
  expect(ride.name).toBe("Airplane mode");
  expect(ride.track.length).toBeGreaterThan(fixes.length * 0.99);
  expect(ride.distanceM / measureTrack(fixes).distanceM).toBeCloseTo(1, 2);
});

test("check 5: after a kill in mid-ride, Resume is offered with the points kept", async ({
  phone,
  backend,
}) => {
  await startRide(phone);
  await phone.setOffline(true);
  await phone.ride(TWO_KM.slice(0, 206));
  await expect(tile(phone, "distance")).toHaveText(/1\.0[23] km/);
  await phone.killAndRelaunch();

  await expect(text(phone, "Your ride is safe.")).toBeVisible();
  // At most the last 10 s, which is 50 m, are lost.
  await expect(phone.page.getByTestId("ride-distanceM")).toHaveText(/1\.0 km/);
  await expect(button(phone, "Save")).toBeVisible();
  await button(phone, "Resume").click();
  await phone.ride(TWO_KM.slice(206));
  await saveRide(phone);

  await phone.setOffline(false);
  await expect(text(phone, "Synced")).toBeVisible();
  const { track, distanceM } = await rideOnServer(backend);
  expect(track.length).toBeGreaterThanOrEqual(TWO_KM.length - 10);
  expect(longestStepM(track)).toBeLessThan(56);
  expect(Math.abs(distanceM - 2000)).toBeLessThan(60);
});

test("a ride left on Finish comes back with its name, and is saved once", async ({
  phone,
}) => {
  await startRide(phone);
  await phone.ride(TWO_KM);
  await stopRide(phone);
  const name = () => phone.page.getByRole("textbox", { name: "Ride name" });
  await name().fill("To the lake");
  await expect.poll(() => trackPixels(phone)).toBeGreaterThan(100);
  await phone.pauseTyping();
  await phone.killAndRelaunch();
  await expect(name()).toHaveValue("To the lake");

  await button(phone, "Share").click();
  await expect(phone.page).toHaveURL(/\/app\/trips\/[\w-]+\/share$/);
  await phone.killAndRelaunch();
  await expect(button(phone, "Start")).toBeVisible();
  await openTab(phone.page, "Trips");
  await expect(text(phone, "To the lake")).toHaveCount(1);
});

test("the map draws nothing across a pause", async ({ phone }) => {
  await startRide(phone);
  await phone.ride(fixesThrough("0,0 100,0"));
  await button(phone, "Pause").click();
  await button(phone, "Resume").waitFor();
  await phone.advanceClock(600_000);
  await button(phone, "Resume").click();
  await button(phone, "Pause").waitFor();
  await phone.ride(fixesThrough("2000,0 2100,0"));
  await stopRide(phone);
  await expect.poll(() => trackPixels(phone)).toBeGreaterThan(10);
  // A line across the whole map would take about a thousand.
  expect(await trackPixels(phone)).toBeLessThan(200);
});

test("a simulated ride runs under the live pill, and can be stopped and discarded by keyboard", async ({
  phone,
}) => {
  const { page } = phone;
  await button(phone, "Simulate a ride").click();
  await expect(tile(phone, "heartRate")).toHaveText(/\d+ bpm/);
  await button(phone, "Minimize").click();
  await button(phone, "Pause").click();
  await button(phone, "Paused. Open your ride.").click();

  await button(phone, "Hold to stop").press("Enter");
  await button(phone, "Keep riding").press("Enter");
  await button(phone, "Hold to stop").press("Enter");
  await button(phone, "Stop").press("Enter");
  await button(phone, "Discard ride").press("Enter");
  await button(phone, "Cancel").press("Enter");
  await button(phone, "Discard ride").press("Enter");
  await button(phone, "Discard").press("Enter");
  await expect(button(phone, "Start")).toBeVisible();
  await openTab(page, "Trips");
  await expect(page.getByText("No trips yet")).toBeVisible();
});

test("a simulated ride is named as one", async ({ phone }) => {
  await button(phone, "Simulate a ride").click();
  await expect(tile(phone, "distance")).toHaveText(/0\.[1-9]|[1-9]\./);
  await saveRide(phone, "Trial");
  await expect(text(phone, "Simulated: Trial")).toBeVisible();
});

test("the recovery offer's Save saves, and what came after the gap stays out", async ({
  phone,
  backend,
}) => {
  await startRide(phone);
  await phone.ride(TWO_KM);
  await expect(tile(phone, "distance")).toHaveText(/2\.00 km/);
  await phone.kill();
  await phone.launch();
  await phone.advanceClock(480_000);
  await phone.ride(fixesThrough("7900,1300 8200,1300"));
  await expect(phone.page.getByText(/ 300.m from/)).toBeVisible();
  await expect(phone.page.getByTestId("ride-distanceM")).toHaveText(/2\.0.km/);
  await expect(button(phone, "Discard ride")).toBeInViewport();
  await button(phone, "Save").click();
  await expect(text(phone, "Synced")).toBeVisible();
  // The kill may cost the last 10 s, which is 50 m.
  const { distanceM } = await rideOnServer(backend);
  expect(Math.abs(distanceM - 2000)).toBeLessThan(60);
});

test("a forgotten Resume is made up for, and a forgotten Stop is cut off", async ({
  phone,
  backend,
}) => {
  await startRide(phone);
  await phone.ride(fixesThrough("0,0 500,0"));
  await button(phone, "Pause").click();
  await expect(phone.page.getByTestId("ride-status")).toHaveText("Paused");
  await phone.ride(fixesThrough("505,0 1005,0"));
  await button(phone, "Resume from there").click();
  await expect(tile(phone, "distance")).toHaveText(/1\.00.km/);

  const toTheCar = fixesThrough("1010,0 1500,0");
  await phone.ride(toTheCar);
  await phone.ride(fixesStandingAt(toTheCar.at(-1), 400));
  await phone.ride(fixesThrough("1500,0 2500,0"));
  await stopRide(phone);
  await expect(phone.page.getByTestId("ride-distanceM")).toHaveText(/2\.5.km/);
  await button(phone, "End earlier").click();
  await phone.page
    .getByRole("radio", { name: /a stop of 7 min 1\.5.km/ })
    .click();
  await expect(phone.page.getByTestId("ride-distanceM")).toHaveText(/1\.5.km/);
  await phone.screenshot("finish-ended-earlier");
  await button(phone, "Save").click();
  await expect(text(phone, "Synced")).toBeVisible();
  expect((await rideOnServer(backend)).distanceM).toBeCloseTo(1500, -2);
});

test("on a small phone Discard is in view, and a reload leaves no second Finish behind", async ({
  phone,
}) => {
  const { page } = phone;
  await page.setViewportSize({ width: 320, height: 568 });
  await startRide(phone);
  await phone.ride(fixesThrough("0,0 300,0"));
  await stopRide(phone);
  await expect(button(phone, "Discard ride")).toBeInViewport({ ratio: 1 });
  await phone.screenshot("finish-small");
  await page.reload();
  await button(phone, "Resume").click();
  await button(phone, "Hold to stop").waitFor();
  await button(phone, "Minimize").click();
  await expect(button(phone, "Open your ride")).toBeVisible();
  await expect(page.getByText("Well ridden.")).toHaveCount(0);
});

test("signing out says what becomes of the ride, and the pill is on a pushed screen too", async ({
  phone,
}) => {
  const { page } = phone;
  await startRide(phone);
  await phone.ride(fixesThrough("0,0 300,0"));
  await button(phone, "Minimize").click();
  await openTab(page, "Profile");
  await button(phone, "Sign out").click();
  await expect(page.getByRole("alertdialog")).toContainText("Recording stops.");
  await button(phone, "Cancel").click();
  await page.getByRole("button", { name: /^Weight/ }).click();
  await expect(button(phone, "Save")).toBeInViewport({ ratio: 1 });
  await phone.screenshot("live-pill-form");
  await page.getByRole("button", { name: /\. Open your ride\.$/ }).click();
  await expect(tile(phone, "distance")).toHaveText(/0\.30.km/);
});
