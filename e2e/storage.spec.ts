import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { expect, test } from "./support/fixtures";
import { openTab, press, signUp } from "./support/rider";

async function signOut(page) {
  await openTab(page, "Profile");
  await press(page, "Sign out");
  await press(page.getByRole("alertdialog"), "Sign out");
}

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

test("a damaged store is kept, and the rider is told", async ({
  phone,
  backend,
}) => {
  await signUp(phone, backend);
  await phone.kill();
  const folder = join(phone.profile, "Default", "File System");
  const file = readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name))
    .find((path) => /^\/account-.*?\.db\0/.test(readFileSync(path, "latin1")));
  // The first 4096 bytes are expo-sqlite's own header.
  const damaged = readFileSync(file).fill("damage", 4096, 8192);
  writeFileSync(file, damaged);

  const page = await phone.launch();
  await expect(page.getByText("on this phone is damaged")).toBeVisible();
  await phone.screenshot("set-aside");
  await press(page, "Continue");
  await expect(page.getByRole("progressbar").first()).toBeVisible();
  expect(readFileSync(file).equals(damaged)).toBe(true);
});
