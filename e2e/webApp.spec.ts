import { expect, test } from "./support/fixtures";
import { button, startRide } from "./support/recording";
import { signUp } from "./support/rider";

/** Runs in the page before the app, and notes what it asks of the browser. */
function watchRequests() {
  globalThis.asked = { persist: 0, wakeLocks: 0 };
  navigator.storage.persist = async () => Boolean(++asked.persist);
  navigator.wakeLock.request = async () => {
    asked.wakeLocks++;
    return { release: async () => asked.wakeLocks-- };
  };
}

test("the app asks for lasting storage, and keeps the screen on while Recording is shown", async ({
  phone,
  backend,
}) => {
  await phone.context.addInitScript(watchRequests);
  await phone.open();
  await signUp(phone, backend);
  const askedSoFar = () => phone.page.evaluate(() => asked);
  await startRide(phone);
  await expect.poll(askedSoFar).toEqual({ persist: 1, wakeLocks: 1 });
  await button(phone, "Minimize").click();
  await expect.poll(askedSoFar).toEqual({ persist: 1, wakeLocks: 0 });
});

test("the app can be installed", async ({ phone }) => {
  await button(phone, "Get started").waitFor();
  const session = await phone.context.newCDPSession(phone.page);
  expect(await session.send("Page.getAppManifest")).toMatchObject({
    url: expect.stringMatching(/manifest\.json$/),
    errors: [],
  });
  expect(await session.send("Page.getInstallabilityErrors")).toEqual({
    installabilityErrors: [],
  });
});

test("on plain HTTP the app says that it needs HTTPS", async ({
  phone,
  backend,
}) => {
  const insecure = backend.url.replace("127.0.0.1", "rides.test");
  phone.origins.push(insecure);
  await phone.page.goto(insecure);
  await expect(phone.page.getByText("This address needs HTTPS")).toBeVisible();
  await phone.screenshot("needs-https");
});

test.describe(() => {
  test.use({ backendEnv: { PUBLIC_URL: "https://rides.example.org" } });

  test("a server with a public address offers no simulated ride", async ({
    phone,
    backend,
  }) => {
    await signUp(phone, backend);
    await expect(button(phone, "Start")).toBeVisible();
    await expect(button(phone, "Simulate a ride")).toHaveCount(0);
  });
});
