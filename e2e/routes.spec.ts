import { expect, test } from "./support/fixtures";
import { needRegion } from "./support/region";
import { openTab, press, signUp } from "./support/rider";

const choose = (page, name) => page.getByRole("radio", { name }).click();
const distance = (page) => page.getByTestId("route-distance").last();
const shownKm = async (page) =>
  Number((await distance(page).textContent()).match(/([\d.]+)\skm/)[1]);

async function openPlanner(phone, backend) {
  await signUp(phone, backend);
  await openTab(phone.page, "Routes");
  await press(phone.page, "Plan a route");
}

async function search(page, typed, suggestion) {
  await page.getByRole("searchbox").fill(typed);
  await page.getByRole("button", { name: suggestion }).first().click();
}

test("check 6: a 20 km round trip for a road bike is 18 to 22 km, with its surfaces", async ({
  phone,
  backend,
}) => {
  const { page } = phone;
  needRegion(backend);
  await openPlanner(phone, backend);
  await choose(page, "Round trip");
  await choose(page, "Road");
  await expect(page.getByText(/^20\skm$/)).toBeVisible();
  await search(page, "muhlenstrase 17", "Mühlenstraße 17");

  expect(await shownKm(page)).toBeGreaterThanOrEqual(18);
  expect(await shownKm(page)).toBeLessThanOrEqual(22);
  const surfaces = page.getByRole("list", { name: "Surface" });
  await expect(surfaces).toContainText(/Paved\d+%/);
  await expect(page.getByText("Estimated from road class")).toBeVisible();

  const plannedKm = await shownKm(page);
  await press(page, "Save route");
  await page.getByRole("textbox", { name: "Name" }).fill("Sunday loop");
  await press(page, "Save");
  await expect(page.getByRole("button", { name: "Navigate" })).toBeVisible();
  expect(await shownKm(page)).toBe(plannedKm);

  await phone.setOffline(true);
  await press(page, "Back");
  await page.getByRole("button", { name: "Sunday loop" }).click();
  await expect(surfaces).toContainText("Paved");
  await press(page, "More");
  await press(page, "Rename");
  await page.getByRole("textbox", { name: "Name" }).fill("Monday loop");
  await press(page, "Save");
  await expect(
    page.getByRole("heading", { name: "Monday loop" }).first(),
  ).toBeVisible();
  await press(page, "More");
  const download = page.waitForEvent("download");
  await press(page, "Export GPX");
  expect((await download).suggestedFilename()).toBe("Monday-loop.gpx");
  await page.keyboard.press("Escape");
  await press(page, "Delete route");
  await press(page, "Delete");
  await expect(page.getByText("Plan a route, import one")).toBeVisible();
});

test("a route follows its stops as they are tapped, dragged and removed", async ({
  phone,
  backend,
}) => {
  const { page } = phone;
  needRegion(backend);
  await openPlanner(phone, backend);
  await choose(page, "Waypoints");
  await search(page, "Gitterdorf", /^Gitterdorf/);
  await search(page, "Inselweg", "Inselweg");
  await expect(page.getByText("no way to cycle between")).toBeVisible();
  await expect(page.getByRole("button", { name: "Save route" })).toBeDisabled();

  await press(page, "Remove point 2");
  await search(page, "höhenried", /^Höhenried/);
  await expect(distance(page)).toContainText(/7\.2\skm/);

  const map = page.getByRole("region", { name: "Map of the route" });
  await map.getByLabel("Point 2").hover();
  await page.mouse.down();
  await page.mouse.move(195, 220, { steps: 5 });
  await page.mouse.up();
  await expect.poll(() => shownKm(page)).toBeLessThan(5);

  const draggedKm = await shownKm(page);
  await page.mouse.click(270, 320);
  await expect(map.getByLabel("Point 3")).toBeVisible();
  await expect.poll(() => shownKm(page)).toBeGreaterThan(draggedKm);

  await press(page, "Back");
  await press(page, "Plan a route");
  await expect(map.getByLabel("Point 3")).toBeVisible();
});

test("a plan's start is changed, its ends swapped, and all of it cleared", async ({
  phone,
  backend,
}) => {
  const { page } = phone;
  needRegion(backend);
  await openPlanner(phone, backend);
  await page.getByRole("searchbox").fill("Mühlenstraße 17, Höhenried");
  await expect(page.getByText("No match with “Höhenried”")).toBeVisible();
  await phone.screenshot("planner-unmatched");
  await search(page, "Gitterdorf", /^Gitterdorf/);
  await search(page, "Südring", "Südring");
  await press(page, "Change point 1");
  await phone.screenshot("planner-change");
  await search(page, "Höhenried", /^Höhenried/);
  await press(page, "Swap start and end");
  await expect(page.getByText(/^Point 1Südring/).last()).toBeVisible();
  await expect(page.getByText(/^Point 2Höhenried/).last()).toBeVisible();
  await page
    .getByRole("button", { name: "Clear the plan" })
    .scrollIntoViewIfNeeded();
  await phone.screenshot("planner-stops");
  await press(page, "Clear the plan");
  await press(page, "Clear");
  await expect(page.getByText(/to set the start/)).toBeVisible();
});

test("the planner says when it has no region or no connection", async ({
  phone,
  backend,
}) => {
  const { page } = phone;
  const offline = page.getByText("Planning needs a connection.");
  await openPlanner(phone, backend);
  await expect(page.getByText("This server has no map yet")).toBeVisible();

  await phone.setOffline(true);
  await expect(offline).toBeVisible();
  needRegion(backend);
  await phone.setOffline(false);
  await expect(page.getByRole("searchbox")).toBeVisible();

  await phone.setOffline(true);
  await page.getByRole("searchbox").fill("Südring");
  await expect(offline).toBeVisible();
  await phone.setOffline(false);
  await expect(page.getByRole("button", { name: "Südring" })).toBeVisible();
});
