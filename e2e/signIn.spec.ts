import { expect, test } from "./support/fixtures";
import {
  field,
  RIDER,
  openTab,
  press,
  signIn,
  signUp,
  skipPermissions,
} from "./support/rider";

test("check 1: a new account's Home shows the empty state and a 30 km goal", async ({
  phone,
  backend,
}) => {
  await signUp(phone, backend);
  await expect(
    phone.page.getByText("No rides yet — start your first."),
  ).toBeVisible();
  await expect(phone.page.getByText("of 30 km")).toBeVisible();
});

test("sign-in explains a bad address, no connection and a wrong code", async ({
  phone,
  backend,
}) => {
  const { page } = phone;
  await expect(page.getByText("Every ride,")).toBeVisible();
  await press(page, "Get started");
  await field(page, "Email").fill("rider.example.com");
  await press(page, "Send code");
  await expect(page.getByText("Enter an email address")).toBeVisible();

  await phone.setOffline(true);
  await field(page, "Email").fill(" Rider@Example.com ");
  await press(page, "Send code");
  await expect(page.getByText("Can't connect")).toBeVisible();
  await phone.screenshot("sign-in-offline");
  await phone.setOffline(false);
  const code = await backend.codeAfter(() => press(page, "Retry"));

  await field(page, "Sign-in code").fill(
    code === "000000" ? "111111" : "000000",
  );
  await expect(page.getByText("That code is not right.")).toBeVisible();
  await expect(field(page, "Sign-in code")).toHaveValue("");

  await phone.setOffline(true);
  await field(page, "Sign-in code").fill(
    ` ${code.slice(0, 3)} ${code.slice(3)}`,
  );
  await expect(page.getByText("Can't connect")).toBeVisible();
  await phone.screenshot("sign-in-code");
  await phone.setOffline(false);
  await press(page, "Retry");
  await expect(field(page, "Display name")).toBeVisible();
});

test("onboarding questions bad answers, and keeps typed ones through a kill", async ({
  phone,
  backend,
}) => {
  let { page } = phone;
  const answer = async (name, value) => {
    await field(page, name).fill(value);
    await press(page, "Continue");
  };
  await signIn(phone, backend);
  await answer("Display name", "  ");
  await expect(page.getByText("Fill this in.")).toBeVisible();
  await answer("Display name", "Test Rider");
  await answer("Birth year", "2150");
  await expect(page.getByText(/Enter 20\d\d or less\./)).toBeVisible();
  await answer("Birth year", "1990");
  await page.getByRole("radio", { name: "Imperial" }).click();
  await press(page, "Continue");
  await answer("Weight", "1,234");
  await expect(page.getByText("This can be read two ways.")).toBeVisible();
  await phone.screenshot("onboarding-weight");
  await field(page, "Weight").fill("160,5");
  await expect(page.getByRole("alert")).toHaveCount(0);
  await phone.pauseTyping();

  page = await phone.killAndRelaunch();
  await expect(field(page, "Weight")).toHaveValue("160.5");
  await press(page, "Continue");
  await expect(page.getByRole("radio", { name: "English" })).toBeChecked();
  await press(page, "Continue");
  await press(page, "Allow location");
  await expect(page.getByText("while the screen is locked")).toBeVisible();
  await press(page, "Allow in the background");
  await press(page, "Allow Bluetooth");

  await expect(page.getByText("of 18.6 mi")).toBeVisible();
  await openTab(page, "Profile");
  await expect(
    page.getByRole("button", { name: /Weight.*160\.5\slb/ }),
  ).toBeVisible();
});

test("a second phone is asked only for permissions", async ({
  phone,
  backend,
}) => {
  await backend.onOtherPhone(RIDER, (store) =>
    store.write((writer) =>
      writer.create("profile", "me", {
        displayName: "First Phone",
        birthYear: 1990,
        weightKg: 70,
        maxHrOverride: null,
        goalOverrideKm: 100,
        units: "imperial",
        language: "en",
        isPublic: false,
      }),
    ),
  );
  await signIn(phone, backend);
  await skipPermissions(phone.page);
  await expect(phone.page.getByText("of 62.1 mi")).toBeVisible();
});

test("a kill on the code step keeps the address, and onboarding has a way out of a wrong one", async ({
  phone,
  backend,
}) => {
  await press(phone.page, "Get started");
  await phone.page
    .getByLabel("Email", { exact: true })
    .fill("ridr@example.com");
  const code = await backend.codeAfter(() => press(phone.page, "Send code"));
  await phone.page.getByLabel("Sign-in code").waitFor();

  const page = await phone.killAndRelaunch();
  await expect(page.getByText(/ridr@example\.com/)).toBeVisible();
  await page.getByLabel("Sign-in code").fill(code);
  await press(page, "Not ridr@example.com? Use another address");
  await expect(page.getByRole("button", { name: "Get started" })).toBeVisible();
});
