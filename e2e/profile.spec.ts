import { saveTrips } from "@ride-tracker/core/testing/trips";
import { expect, test } from "./support/fixtures";
import { RIDER, openTab, press, signUp } from "./support/rider";

const WEEK_MS = 7 * 24 * 3_600_000;

const row = (page, name) => page.getByRole("button", { name });

async function change(page, label, text) {
  await row(page, label).click();
  await page.getByRole("textbox", { name: label }).fill(text);
  await press(page, "Save");
}

test("Home and Achievements follow the account's rides", async ({
  phone,
  backend,
}) => {
  const { page } = phone;
  const trips = [42.5, 100, 100, 100, 200].map((km, weeksAgo) => {
    const at = new Date(Date.now() - weeksAgo * WEEK_MS).toISOString();
    return { distanceM: km * 1000, startedAt: at, endedAt: at };
  });
  await backend.onOtherPhone(RIDER, (store) => saveTrips(store, trips));
  await signUp(phone, backend);
  await expect(
    page.getByRole("progressbar", { name: /42\.5\skm of 140\skm/ }),
  ).toBeVisible();
  await expect(page.getByLabel("5 weeks in a row")).toBeVisible();

  await row(page, /Level 3.*458\skm to level 4/).click();
  await expect(page.getByText("5 of 9")).toBeVisible();
});

test("settings change offline, apply at once and survive a kill", async ({
  phone,
  backend,
}) => {
  let { page } = phone;
  await signUp(phone, backend);
  await phone.setOffline(true);
  await openTab(page, "Profile");
  await expect(row(page, /Weight.*72\.5\skg/)).toBeVisible();

  await change(page, "Max heart rate", "400");
  await expect(page.getByText("Enter 230 bpm or less.")).toBeVisible();
  await press(page, "Back");
  await expect(page.getByText("Discard your changes?")).toBeVisible();
  await press(page, "Cancel");
  await expect(page.getByRole("textbox")).toHaveValue("400");
  await press(page, "Back");
  await press(page, "Discard");
  await expect(row(page, /Max heart rate.*Automatic/)).toBeVisible();

  await row(page, "Units").click();
  await page.getByRole("radio", { name: "Imperial" }).click();
  await press(page, "Save");
  await expect(row(page, /Weight.*159\.8\slb/)).toBeVisible();
  await change(page, "Weekly goal", "50");
  await expect(row(page, /Weekly goal.*50\smi/)).toBeVisible();

  page = await phone.killAndRelaunch();
  await expect(page.getByText("of 50 mi")).toBeVisible();
  await openTab(page, "Profile");
  await change(page, "Weekly goal", "");
  await expect(row(page, /Weekly goal.*Automatic/)).toBeVisible();

  await press(page, "Sign out");
  const question = page.getByRole("alertdialog");
  await expect(question).toContainText("stay on this phone");
  await press(question, "Sign out");
  await expect(row(page, "Get started")).toBeVisible();
});
