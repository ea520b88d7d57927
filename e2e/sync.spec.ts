import { cpSync, readFileSync, rmSync } from "node:fs";
import { expect, test } from "./support/fixtures";
import { fixesThrough, saveRide, startRide } from "./support/recording";
import { cards, openTab, press, RIDER, signUp } from "./support/rider";

async function record(phone, name) {
  await openTab(phone.page, "Home");
  await startRide(phone);
  await phone.ride(fixesThrough("0,0 300,0"));
  await saveRide(phone, name);
}

const namesOnServer = (backend) =>
  backend.onOtherPhone(RIDER, async (store) =>
    (await store.list("ride")).map(({ name }) => name).sort(),
  );

test("a refused ride says why, can be exported, and goes on Retry", async ({
  phone,
  backend,
}) => {
  const { page } = phone;
  await signUp(phone, backend);
  const refusal = {
    status: 413,
    json: { error: { code: "too_large", message: "Too large." } },
  };
  await page.route("**/rides/sync", (route) => route.fulfill(refusal));
  await record(phone, "Refused");
  await expect(cards(page)).toContainText(
    "Failed to sync · safe on this phone",
  );
  await expect(page.getByTestId("sync-pill")).toContainText(
    "1 ride failed to sync",
  );
  await phone.screenshot("sync-failed-list");

  await cards(page).click();
  await expect(page.getByRole("alert")).toContainText(
    "too large for the server. The ride is safe on this phone.",
  );
  await phone.screenshot("sync-failed");
  const download = page.waitForEvent("download");
  await press(page, "Export GPX");
  expect(readFileSync(await (await download).path(), "utf8")).toContain(
    "<trkpt",
  );

  await page.unroute("**/rides/sync");
  await page.getByRole("alert").getByRole("button", { name: "Retry" }).click();
  await expect(page.getByText("Synced", { exact: true }).last()).toBeVisible();
  expect(await namesOnServer(backend)).toEqual(["Refused"]);
});

test("a server restored from a backup gets its missing ride back", async ({
  phone,
  backend,
  folder,
}) => {
  const { page } = phone;
  await signUp(phone, backend);
  await record(phone, "Before the backup");
  await expect(cards(page)).toContainText("Synced");
  await backend.kill();
  cpSync(backend.dataDir, `${folder}/backup`, { recursive: true });

  await record(phone, "After the backup");
  await expect(page.getByTestId("sync-pill")).toContainText(
    /1 ride waiting to sync.*Next try at/,
  );
  await backend.start();
  await press(page, "Retry");
  await expect(cards(page)).toContainText(["Synced", "Synced"]);

  await backend.kill();
  await phone.setOffline(true);
  await phone.setOffline(false);
  await expect(
    page.getByText("this is what is saved on this phone"),
  ).toBeVisible();
  rmSync(backend.dataDir, { recursive: true });
  cpSync(`${folder}/backup`, backend.dataDir, { recursive: true });
  await backend.start();
  await press(page, "Retry");
  await expect
    .poll(() => namesOnServer(backend))
    .toEqual(["After the backup", "Before the backup"]);
});

test("when the server is replaced, the phone offers to upload its rides", async ({
  phone,
  backend,
}) => {
  const { page } = phone;
  await signUp(phone, backend);
  await record(phone, "From the old server");
  await expect(cards(page)).toContainText("Synced");
  await backend.kill();
  rmSync(backend.dataDir, { recursive: true });
  await backend.start();

  await phone.open();
  await signUp(phone, backend);
  await expect(
    page.getByText("1 ride from your earlier account"),
  ).toBeVisible();
  await phone.screenshot("sync-carry-over");
  await press(page, "Upload");
  await expect(page.getByText("1 ride from your earlier account")).toBeHidden();
  await expect
    .poll(() => namesOnServer(backend))
    .toEqual(["From the old server"]);
});
