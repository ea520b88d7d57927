import { rollingTrack, saveTrips } from "@ride-tracker/core/testing/trips";
import { join } from "node:path";
import { expect, test as base } from "./support/fixtures";
import { Phone } from "./support/phone";
import { openTab, press, RIDER, signUp } from "./support/rider";

const test = base.extend({
  /** Another browser, which has never signed in. */
  visitor: async ({ folder, backend }, use) => {
    const visitor = new Phone(join(folder, "visitor"), backend.url, {});
    await visitor.launch("/u/nobody");
    await use(visitor);
    await visitor.context.close();
    expect(visitor.problems).toEqual([]);
  },
});

const MISSING = "This page is private, or it does not exist.";

async function copiedBy(page, button) {
  await page.evaluate(() => navigator.clipboard.writeText(""));
  await page.getByRole("button", { name: button }).click();
  const read = () => page.evaluate(() => navigator.clipboard.readText());
  await expect.poll(read).not.toBe("");
  return read();
}

async function goPublic(page, handle) {
  await openTab(page, "Profile");
  await page.getByRole("switch", { name: "Public profile" }).click();
  await page.getByRole("textbox", { name: "Handle" }).fill(handle);
  await press(page, "Save");
}

const untilAnswers = (url, status) =>
  expect.poll(async () => (await fetch(url)).status).toBe(status);

test.use({
  phoneOptions: { permissions: ["clipboard-read", "clipboard-write"] },
});

test("check 12: a public profile and a shared ride open in a browser without sign-in", async ({
  phone,
  backend,
  visitor,
}) => {
  const thisYear = rollingTrack(3600, Date.now());
  const [rideId] = await backend.onOtherPhone(RIDER, async (store) => {
    await saveTrips(store, [{ name: "Kept private", distanceM: 100_000 }]);
    return saveTrips(
      store,
      [{ name: "Hills <b>& lake</b>", distanceM: 25_100 }],
      thisYear,
    );
  });
  await signUp(phone, backend);
  const { page } = phone;
  await goPublic(page, "Hill-Rider");
  await expect(page.getByRole("dialog")).toBeHidden();
  const profileLink = await copiedBy(page, /^Copy profile link/);
  expect(profileLink).toBe(`${backend.url}/u/hill-rider`);
  await phone.open(`/app/trips/${rideId}/share`);
  const rideLink = await copiedBy(page, /^Link/);
  await untilAnswers(rideLink, 200);

  const seen = visitor.page;
  await expect(seen.getByText(MISSING)).toBeVisible();
  await visitor.open(profileLink);
  await expect(seen.getByRole("heading", { name: "Test Rider" })).toBeVisible();
  await expect(seen.locator("body")).toContainText(
    /Level\s*2\s*Total\s*125 km\s*This year\s*25 km/,
  );
  await expect(seen.getByText("Kept private")).toBeHidden();
  await expect(seen.locator("canvas")).toBeVisible();
  await seen.getByRole("button", { name: /Hills/ }).click();
  await expect(seen).toHaveURL(rideLink);

  await visitor.open(rideLink);
  await expect(
    seen.getByRole("heading", { name: "Hills <b>& lake</b>" }),
  ).toBeVisible();
  await expect(seen.locator("body")).toContainText(/Distance\s*25 km/);
  await expect(seen.locator("canvas")).toBeVisible();
  const files = await seen.evaluate(async () =>
    Array.fromAsync((await navigator.storage.getDirectory()).keys()),
  );
  expect(files).toEqual([]);

  await press(page, "Make private");
  await untilAnswers(rideLink, 404);
  await visitor.open(rideLink);
  await expect(seen.getByText(MISSING)).toBeVisible();
});

test("a handle that is malformed, taken or sent offline is refused with the reason", async ({
  phone,
  backend,
}) => {
  const { accessToken } = await backend.sessionOf("other@example.com");
  await fetch(`${backend.url}/account/handle`, {
    method: "PUT",
    headers: {
      authorization: `Bearer ${accessToken}`,
      "content-type": "application/json",
    },
    body: JSON.stringify({ handle: "taken" }),
  });
  await signUp(phone, backend);
  const { page } = phone;
  await goPublic(page, "no spaces");
  await expect(page.getByText("Use 3 to 30 characters")).toBeVisible();
  const field = page.getByRole("textbox", { name: "Handle" });
  await field.fill("Taken");
  await press(page, "Save");
  await expect(page.getByText("Another rider has this handle.")).toBeVisible();
  await phone.screenshot("handle-taken");
  await phone.setOffline(true);
  await field.fill("free");
  await press(page, "Save");
  await expect(page.getByText("Can't connect")).toBeVisible();
  await expect(field).toHaveValue("free");
});

test("deleting the account needs the server, ends its link and clears the phone", async ({
  phone,
  backend,
}) => {
  const [rideId] = await backend.onOtherPhone(RIDER, (store) =>
    saveTrips(store, [{ isPublic: true }]),
  );
  const link = `${backend.url}/r/${rideId}`;
  await signUp(phone, backend);
  const { page } = phone;
  await openTab(page, "Profile");
  await press(page, "Delete account");
  await phone.setOffline(true);
  await press(page, "Delete my account");
  await press(page, "Delete for good");
  await expect(page.getByText("Can't connect")).toBeVisible();
  await untilAnswers(link, 200);

  await phone.setOffline(false);
  await press(page, "Retry");
  await expect(page.getByRole("button", { name: "Get started" })).toBeVisible();
  await untilAnswers(link, 404);
  await signUp(phone, backend);
  await expect(page.getByText("No rides yet")).toBeVisible();
});
