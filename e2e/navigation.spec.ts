import { gridPoint } from "@ride-tracker/backend/testing/gridRegion";
import { plannedRouteSchema } from "@ride-tracker/core/contract";
import { toPosition } from "@ride-tracker/core/geo";
import { routeFromPoints } from "@ride-tracker/core/routes";
import { apiOf } from "./support/api";
import { expect, test } from "./support/fixtures";
import { button, fixesThrough, startRide } from "./support/recording";
import { needRegion } from "./support/region";
import { openTab, RIDER, signUp } from "./support/rider";

const through = (way) => fixesThrough(way, toPosition(gridPoint(8, 10)));

function saveRoute(backend, route) {
  return backend.onOtherPhone(RIDER, (store) =>
    store.write((writer) =>
      writer.create("route", store.environment.newId(), route),
    ),
  );
}

test("check 7: leaving a planned route by 100 m raises the alert within 15 s", async ({
  phone,
  backend,
}) => {
  needRegion(backend);
  const planned = await (
    await apiOf(backend, RIDER)
  ).json(
    {
      method: "POST",
      path: "/route",
      json: {
        mode: "waypoints",
        profile: "city",
        waypoints: [gridPoint(8, 10), gridPoint(9.8, 10), gridPoint(10, 12)],
      },
    },
    plannedRouteSchema,
  );
  await saveRoute(backend, { name: "To the mill", ...planned });
  await signUp(phone, backend);
  const { page } = phone;
  await page.evaluate(() => {
    globalThis.vibrations = 0;
    navigator.vibrate = () => ++globalThis.vibrations > 0;
  });
  await openTab(page, "Routes");
  await page.getByText("To the mill").click();
  await button(phone, "Navigate").click();

  const overlay = page.getByTestId("navigation");
  await phone.ride(through("0,0 500,0"));
  await expect(overlay).toContainText("Turn left: Längsstraße 10");
  await expect(overlay).toContainText(/(29|30|31)0\sm/);
  await expect(overlay).toContainText(/1\.1\skm left · ETA \d+:\d\d/);

  await phone.setOffline(true);
  // 50 m are passed at second 11 and 100 m reached at second 20; the fixes end at 22.
  const leaving = through("505,0 505,-100 515,-100");
  await phone.ride(leaving.slice(0, 18));
  await expect(overlay).not.toContainText("Off course");
  await phone.ride(leaving.slice(18));
  await expect(overlay.getByRole("alert")).toHaveText("Off course", {
    timeout: 3000,
  });
  expect(await page.evaluate(() => globalThis.vibrations)).toBe(1);

  await phone.ride(through("520,-100 520,0 800,0 800,800"));
  await expect(overlay).toContainText("You have arrived");
  // The turn, the end ahead, and the arrival.
  expect(await page.evaluate(() => globalThis.vibrations)).toBe(4);

  await button(phone, "Minimize").click();
  await expect(
    page.getByRole("button", { name: /You have arrived/ }),
  ).toBeVisible();
  await button(phone, "Navigate").click();
  await phone.ride(through("800,805 800,900"));
  await expect(overlay).toContainText("Off course");
});

test("a route made from a track is chosen in mid-ride, and followed again after a kill", async ({
  phone,
  backend,
}) => {
  const way = through("0,0 600,0 600,-500 0,-500 0,0");
  await saveRoute(
    backend,
    routeFromPoints(way, { name: "Around the block", ascentM: null }),
  );
  await signUp(phone, backend);
  await phone.page.setViewportSize({ width: 340, height: 640 });
  await startRide(phone);
  await phone.screenshot("recording-small");
  await button(phone, "Bike and route").click();
  await phone.page.getByRole("radio", { name: /Around the block/ }).click();
  const overlay = () => phone.page.getByTestId("navigation");
  await expect(overlay()).toContainText("2.2 km left");
  await phone.ride(way.slice(0, 100));
  await expect(overlay()).toContainText("Turn right");
  await phone.screenshot("navigation-small");

  await phone.setOffline(true);
  await phone.killAndRelaunch();
  await button(phone, "Resume").click();
  await phone.ride(way.slice(100, 161));
  await expect(overlay()).toContainText("1.4 km left");
});
