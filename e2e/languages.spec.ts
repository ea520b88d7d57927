import { saveTrips } from "@ride-tracker/core/testing/trips";
import { expect, test } from "./support/fixtures";
import { RIDER, openTab, press, signUp } from "./support/rider";

test.describe("on a Polish phone", () => {
  test.use({ phoneOptions: { locale: "pl-PL" } });

  test("the app and public pages start in Polish", async ({ phone }) => {
    const { page } = phone;
    await expect(page.getByRole("button", { name: "Zaczynamy" })).toBeVisible();
    await expect(page.locator("html")).toHaveAttribute("lang", "pl-PL");

    const response = await page.goto("/u/nobody");
    expect(await response.text()).toContain('<html lang="pl"');
    await expect(page.getByText("Nic tu nie ma")).toBeVisible();
  });
});

test("a chosen language words the screens and the calendar, and survives a kill", async ({
  phone,
  backend,
}) => {
  let { page } = phone;
  await backend.onOtherPhone(RIDER, (store) => saveTrips(store, [{}]));
  await signUp(phone, backend);
  await openTab(page, "Profile");
  await page.getByRole("button", { name: "Language" }).click();
  await expect(page.getByText(/model-translated/)).toBeVisible();
  await page.getByRole("radio", { name: "Русский" }).click();
  await press(page, "Save");
  await expect(
    page.getByRole("button", { name: /Вес.*72,5\sкг/ }),
  ).toBeVisible();

  page = await phone.killAndRelaunch();
  await expect(page.getByLabel("0 недель подряд")).toBeVisible();
  await expect(page.locator("html")).toHaveAttribute("lang", "ru");
  await openTab(page, "Поездки");
  await page.getByText("Даты", { exact: true }).click();
  await expect(page.getByText("пн", { exact: true })).toBeVisible();
  await expect(
    page.getByRole("dialog").getByText(/^[А-Я][а-я]+ \d{4}\sг\.$/),
  ).toBeVisible();
});
