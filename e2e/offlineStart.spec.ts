import { expect, test } from "./support/fixtures";
import { fixesThrough, saveRide, startRide } from "./support/recording";
import { press, signUp } from "./support/rider";

test.use({ phoneOptions: { serviceWorkers: "allow" } });

test("with the server gone and the browser killed, the app opens and its ride is saved", async ({
  phone,
  backend,
}) => {
  await signUp(phone, backend);
  await phone.page.evaluate(() => navigator.serviceWorker.ready);
  // A restart lets the browser write down its worker, which it otherwise does at leisure.
  await phone.context.close();
  await backend.kill();
  await phone.launch();
  await startRide(phone);
  await phone.ride(fixesThrough("0,0 500,0"));
  await expect(phone.page.locator("canvas")).toBeVisible();

  const page = await phone.killAndRelaunch();
  await press(page, "Resume");
  await saveRide(phone, "No server");
  await expect(page.getByTestId("trip-card")).toContainText(
    /No server.*Pending/,
  );

  await backend.start();
  await page.reload();
  await expect(page.getByTestId("trip-card")).toContainText("Synced");
});
