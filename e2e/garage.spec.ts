import {
  addBike,
  addComponent,
  loadGarage,
  logService,
} from "@ride-tracker/core/garage";
import { CHAIN, ROAD_BIKE } from "@ride-tracker/core/testing/garage";
import { expect, test } from "./support/fixtures";
import { fixesThrough, saveRide, startRide } from "./support/recording";
import { field, openTab, press, RIDER, signUp } from "./support/rider";
import { doubleTap } from "./support/thumb";

const button = (page, name) => page.getByRole("button", { name });
const chainBar = (page) =>
  page.getByRole("progressbar", { name: "Wear: Chain" });

async function openSeededBike(phone, backend) {
  await backend.onOtherPhone(RIDER, async (store) => {
    const bikeId = await addBike(store, { ...ROAD_BIKE, startKm: 6240 });
    await addBike(store, { name: "Commuter", type: "city", startKm: 812 });
    await addComponent(store, bikeId, { ...CHAIN, kmAtInstall: 3120 });
    const pads = {
      kind: "brake_pads",
      label: "Brake pads",
      serviceIntervalKm: 2000,
    };
    await logService(
      store,
      await addComponent(store, bikeId, { ...pads, kmAtInstall: 1900 }),
      "Cleaned and realigned",
    );
    await addComponent(store, bikeId, {
      kind: "tire_rear",
      label: "Rear tire",
      serviceIntervalKm: 5000,
      kmAtInstall: 4600,
    });
  });
  await signUp(phone, backend);
  await openTab(phone.page, "Garage");
  await button(phone.page, /Road bike Total distance/).waitFor();
  await button(phone.page, /Road bike Total distance/).click();
}

test("check 8: a 10 km ride on a chain at 2700 of 3000 km brings a due-soon reminder", async ({
  phone,
  backend,
}) => {
  const { page } = phone;
  await signUp(phone, backend);
  await page.evaluate(() => {
    globalThis.notified = [];
    globalThis.Notification = new Proxy(Notification, {
      construct: (_, [title, { body }]) => (
        notified.push(`${title} / ${body}`),
        {}
      ),
    });
  });
  const notified = () => page.evaluate(() => notified);

  await openTab(page, "Garage");
  await press(page, "Add bike");
  await field(page, "Name").fill("Road bike");
  await press(page, "Save");
  await button(page, /Road bike/).click();
  await press(page, "Add component");
  await expect(field(page, "Service interval")).toHaveValue("3000");
  await field(page, "Already ridden").fill("2700");
  await press(page, "Save");
  await expect(chainBar(page)).toHaveAttribute("aria-valuenow", "90");
  await press(page, "Back");
  expect(await notified()).toEqual([]);

  await openTab(page, "Home");
  await startRide(phone);
  await phone.ride(
    fixesThrough("0,0 10000,0").filter((_, second) => second % 4 === 0),
  );
  await saveRide(phone);
  await expect
    .poll(notified)
    .toEqual([
      expect.stringMatching(
        /^Service due soon: Chain \/ Road bike · 2,710 of 3,000\skm$/,
      ),
    ]);
  for (const tab of ["Home", "Garage"]) {
    await openTab(page, tab);
    await expect(
      button(page, /Service due soon: Chain Road bike · 2,710 of 3,000/),
    ).toBeVisible();
  }
});

test("check 9: a chain replacement is in the history, and the bar is back at 0", async ({
  phone,
  backend,
}) => {
  const { page } = phone;
  await openSeededBike(phone, backend);
  await expect(chainBar(page)).toHaveAttribute("aria-valuenow", "100");

  await phone.setOffline(true);
  await button(page, /^Chain Overdue/).click();
  await press(page, "Replace");
  await field(page, "Note").fill("Waxed, 11-speed");
  await press(page, "Save replacement");
  await expect(chainBar(page)).toHaveAttribute("aria-valuenow", "0");
  await expect(page.getByText("Replaced: Chain")).toBeVisible();
  await page.getByText("Waxed, 11-speed").scrollIntoViewIfNeeded();
  await phone.screenshot("bike-history");

  await phone.setOffline(false);
  const chainElsewhere = () =>
    backend.onOtherPhone(RIDER, async (store) =>
      (await store.database.read(loadGarage))
        .flatMap((bike) => bike.parts)
        .filter((part) => part.kind === "chain"),
    );
  await expect
    .poll(chainElsewhere, { timeout: 60_000 })
    .toMatchObject([{ kmSinceService: 0 }]);
});

test("a double tap logs one dated entry, and a replacement can be undone", async ({
  phone,
  backend,
}) => {
  const { page } = phone;
  await openSeededBike(phone, backend);
  await button(page, /^Chain Overdue/).click();
  await press(page, "Replace");
  await button(page, /^Date: /).click();
  await phone.screenshot("part-work-date");
  await button(page, /^Date: /).click();
  await doubleTap(button(page, "Save replacement"));
  await expect(chainBar(page)).toHaveAttribute("aria-valuenow", "0");
  await button(page, /^Replaced: Chain/).click();
  await press(page, "Remove");
  await expect(chainBar(page)).toHaveAttribute("aria-valuenow", "100");
  await expect(page.getByText("Replaced: Chain")).toBeHidden();

  await button(page, /^Chain Overdue/).click();
  await press(page, "Log service");
  await doubleTap(button(page, "Save service"));
  await expect(page.getByText("Serviced: Chain")).toHaveCount(1);
  await expect(page.getByRole("dialog")).toBeHidden();
});

test("garage forms name what is wrong and keep what was typed", async ({
  phone,
  backend,
}) => {
  const { page } = phone;
  await signUp(phone, backend);
  await openTab(page, "Garage");
  await press(page, "Add bike");
  await field(page, "Starting distance").fill("-5");
  await press(page, "Save");
  await expect(page.getByRole("alert")).toHaveCount(2);
  await expect(field(page, "Starting distance")).toHaveValue("-5");
  await field(page, "Name").fill("<Gravel> & grit");
  await field(page, "Starting distance").fill("1234,5");
  await press(page, "Save");
  await button(page, /<Gravel> & grit/).click();
  await expect(page.getByText(/1,234\.5\skm/)).toBeVisible();

  await press(page, "Add component");
  await page.getByRole("radio", { name: "Cassette" }).click();
  await expect(field(page, "Service interval")).toHaveValue("9000");
  await field(page, "Name").fill("11-34");
  await page.getByRole("radio", { name: "Other" }).click();
  await expect(field(page, "Name")).toHaveValue("11-34");
  await press(page, "Save");
  await expect(page.getByRole("alert")).toHaveCount(1);
  await field(page, "Service interval").fill("800");
  await press(page, "Save");

  await button(page, /^11-34 0\sof 800/).click();
  await press(page, "Edit");
  await press(page, "Remove component");
  await press(page, "Remove");
  await expect(page.getByText(/^Add a chain/)).toBeVisible();
  await press(page, "Archive bike");
  await press(page, "Back");
  await expect(page.getByRole("heading", { name: "Archived" })).toBeVisible();
});

test("a browser says that it cannot connect sensors, and edits a synced one", async ({
  phone,
  backend,
}) => {
  const { page } = phone;
  await backend.onOtherPhone(RIDER, (store) =>
    store.write((writer) =>
      writer.create("sensor", store.environment.newId(), {
        kind: "speed_cadence",
        name: "Hub 42",
        wheelCircMm: 2105,
      }),
    ),
  );
  await signUp(phone, backend);
  await openTab(page, "Garage");
  await button(page, /^Sensors/).click();
  await expect(page.getByText("Sensors can't connect here")).toBeVisible();
  await button(page, /^Wheel circumference/).click();
  await field(page, "Wheel circumference").fill("2136");
  await press(page, "Save");
  await expect(button(page, /2136 mm/)).toBeVisible();
});
