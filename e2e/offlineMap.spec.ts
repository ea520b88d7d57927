import {
  GRID_CENTER,
  installRegion,
} from "@ride-tracker/backend/testing/gridRegion";
import { plannedRouteSchema } from "@ride-tracker/core/contract";
import { metersBetween, partWay, toPosition } from "@ride-tracker/core/geo";
import {
  hasSharedData,
  sharedPath,
} from "@ride-tracker/core/testing/sharedData";
import sharp from "sharp";
import { apiOf } from "./support/api";
import { expect, test } from "./support/fixtures";
import { needRegion } from "./support/region";
import { openTab, press, RIDER, signUp } from "./support/rider";

test.use({ phoneOptions: { serviceWorkers: "allow" } });

const NEUDROSSENFELD = [50.0183, 11.5011];
const SPEED_MS = 8;

/** A fix every two seconds. */
function fixesAlong(line) {
  const places = line.slice(1).flatMap((to, index) => {
    const steps = Math.ceil(metersBetween(line[index], to) / (2 * SPEED_MS));
    return Array.from({ length: steps }, (_, step) =>
      partWay(line[index], to, (step + 1) / steps),
    );
  });
  let t = 0;
  return places.map((place, index) => {
    t += (1000 * metersBetween(places[index - 1] ?? place, place)) / SPEED_MS;
    return { ...place, t: Math.round(t) + index, speedMs: SPEED_MS };
  });
}

/** A thin street blends into lighter greys, of which the credit's text has a few hundred pixels too. */
const THINGS = {
  street: { color: /^([789].)\1\1$/, leastPixels: 600 },
  route: { color: /1f6feb/, leastPixels: 30 },
  arrows: { color: /0b2a5c/, leastPixels: 30 },
};

async function drawnOn(page) {
  const picture = await page.locator("canvas").last().screenshot();
  const bytes = await sharp(picture).removeAlpha().raw().toBuffer();
  const pixels = bytes.toString("hex").match(/.{6}/g);
  return Object.keys(THINGS).filter((thing) => {
    const { color, leastPixels } = THINGS[thing];
    return pixels.filter((pixel) => color.test(pixel)).length >= leastPixels;
  });
}

const keptMaps = (page) =>
  page.evaluate(async () => {
    const names = (await caches.keys()).filter((name) => /^map/.test(name));
    const sizes = names.map(
      async (name) => (await (await caches.open(name)).keys()).length,
    );
    return Promise.all(sizes);
  });

test("a planned loop is ridden on its map after a restart with no server, and the map goes with the route", async ({
  phone,
  backend,
}) => {
  test.setTimeout(360_000);
  needRegion(backend);
  if (hasSharedData)
    installRegion(backend.dataDir, sharedPath("osm/north-bayreuth.osm.pbf"));
  const json = {
    mode: "loop",
    profile: "city",
    waypoints: [hasSharedData ? NEUDROSSENFELD : GRID_CENTER],
    targetKm: 6,
  };
  const api = await apiOf(backend, RIDER);
  const loop = await api.json(
    { method: "POST", path: "/route", json },
    plannedRouteSchema,
  );
  await backend.onOtherPhone(RIDER, (store) =>
    store.write((writer) =>
      writer.create("route", store.environment.newId(), {
        name: "Short loop",
        ...loop,
      }),
    ),
  );
  await signUp(phone, backend);
  await phone.page.evaluate(() => navigator.serviceWorker.ready);
  await expect.poll(() => keptMaps(phone.page)).toEqual([expect.any(Number)]);
  await expect
    .poll(async () => (await keptMaps(phone.page))[0])
    .toBeGreaterThan(0);
  const session = await phone.context.newCDPSession(phone.page);
  await session.send("Network.clearBrowserCache");
  await phone.context.close();
  await backend.kill();

  const page = await phone.launch();
  await openTab(page, "Routes");
  await page.getByText("Short loop").click();
  await expect.poll(() => drawnOn(page)).toEqual(Object.keys(THINGS));
  await phone.screenshot("map-town");
  await press(page, "Navigate");
  const overlay = page.getByTestId("navigation");
  const fixes = fixesAlong(loop.geometry.map(toPosition));
  await phone.ride(fixes.slice(0, 20));
  await expect.poll(() => drawnOn(page)).toEqual(Object.keys(THINGS));
  await phone.screenshot("map-street");

  await page.mouse.move(200, 330);
  await page.mouse.down();
  await page.mouse.move(120, 300, { steps: 4 });
  await page.mouse.up();
  await press(page, "Recenter");
  await press(page, "Minimize");
  await phone.screenshot("map-pill");
  await page.getByRole("button", { name: /Open your ride/ }).click();

  const last = fixes[19];
  const detour = fixesAlong([last, { ...last, lat: last.lat - 0.006 }]);
  await phone.ride(detour);
  await expect(overlay).toContainText(/Off courseThe route is \d+\sm \w+/);
  await expect.poll(() => drawnOn(page)).toContain("route");
  await phone.screenshot("map-off-course");
  await phone.ride(fixesAlong([detour.at(-1), last]));
  await phone.ride(fixes.slice(20));
  await expect(overlay).toContainText("You have arrived");

  await press(page, "Minimize");
  await press(page, "Delete route");
  await press(page, "Delete");
  await expect.poll(() => keptMaps(page)).toEqual([]);
});
