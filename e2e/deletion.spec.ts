import { saveTrips } from "@ride-tracker/core/testing/trips";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { apiOf } from "./support/api";
import { expect, test } from "./support/fixtures";
import { cards, openTab, press, RIDER, signUp } from "./support/rider";

async function signUpWithRides(phone, backend) {
  await backend.onOtherPhone(RIDER, (store) =>
    saveTrips(store, [{ name: "Hidden valley" }, { name: "Hidden valley" }]),
  );
  await signUp(phone, backend);
  await openTab(phone.page, "Trips");
  await expect(cards(phone.page)).toHaveCount(2);
}

/** The app's files that still hold the rider's email or a ride's name. */
function tracesOn({ profile }) {
  const folder = join(profile, "Default", "File System");
  const files = readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map(({ parentPath, name }) => join(parentPath, name));
  return files.filter((file) =>
    [RIDER, "Hidden valley"].some((text) => readFileSync(file).includes(text)),
  );
}

test("a deletion whose reply is lost wipes the phone on Retry", async ({
  phone,
  backend,
}) => {
  const { page } = phone;
  await signUpWithRides(phone, backend);
  expect(tracesOn(phone)).not.toEqual([]);
  await openTab(page, "Profile");
  await press(page, "Delete account");
  await phone.screenshot("delete-account");
  await page.route("**", async (route) => {
    if (route.request().resourceType() !== "xhr") return route.fallback();
    if (route.request().method() === "DELETE") await route.fetch();
    await route.abort();
  });
  await press(page, "Delete my account");
  await press(page, "Delete for good");
  await expect(page.getByRole("alert")).toBeVisible();
  await page.unrouteAll();
  await press(page, "Retry");
  await expect(page.getByRole("button", { name: "Get started" })).toBeVisible();
  await expect(page.getByText("This account was deleted")).toBeHidden();
  await expect.poll(() => tracesOn(phone)).toEqual([]);
});

test("another phone says that the account was deleted, and exports or erases its copy", async ({
  phone,
  backend,
}) => {
  await signUpWithRides(phone, backend);
  await (
    await apiOf(backend, RIDER)
  ).send({ method: "DELETE", path: "/account" });
  const page = await phone.killAndRelaunch();
  await expect(page.getByText("This account was deleted")).toBeVisible();
  await phone.screenshot("account-deleted");
  await press(page, "Export everything");
  await expect(page.getByText("Rides in the export: 2")).toBeVisible();
  await press(page, "Erase");
  await expect(page.getByRole("alertdialog")).toContainText("2 rides");
  await press(page.getByRole("alertdialog"), "Erase");
  await expect(page.getByText("This account was deleted")).toBeHidden();
  await expect.poll(() => tracesOn(phone)).toEqual([]);
});

test("signing out other phones ends their sessions and keeps this one", async ({
  phone,
  backend,
}) => {
  const { page } = phone;
  await signUpWithRides(phone, backend);
  await openTab(page, "Profile");
  await press(page, "Sign out other phones");
  await press(page.getByRole("alertdialog"), "Sign out");
  await expect(page.getByText("Other phones are signed out")).toBeVisible();
  await expect(
    (await apiOf(backend, RIDER)).send({ method: "GET", path: "/account" }),
  ).rejects.toThrow();
  await phone.open();
  await expect(page.getByRole("tablist")).toBeVisible();
});
