import { expect } from "@playwright/test";

export const RIDER = "rider@example.com";

export const field = (page, name) => page.getByRole("textbox", { name });
export const cards = (page) => page.getByTestId("trip-card");

export function press(page, name) {
  return page.getByRole("button", { name, exact: true }).click();
}

export function openTab(page, name) {
  return page.getByRole("tablist").getByLabel(name, { exact: true }).click();
}

/** Answers the file picker that this button opens. */
export async function chooseFile(page, button, name, content) {
  const chooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: button }).click();
  const buffer = Buffer.from(content);
  await (await chooser).setFiles({ name, mimeType: "", buffer });
}

export async function openImport(page) {
  await openTab(page, "Trips");
  await page
    .getByRole("button", { name: /^Import/ })
    .first()
    .click();
}

export const chooseRideFile = (page, name, content) =>
  chooseFile(page, /^Choose .* files?$/, name, content);

export async function signOut(page) {
  await openTab(page, "Profile");
  await press(page, "Sign out");
  await press(page.getByRole("alertdialog"), "Sign out");
}

/** From Welcome to whatever follows the code. */
export async function signIn({ page }, backend, email = RIDER) {
  await press(page, "Get started");
  await page.getByLabel("Email", { exact: true }).fill(email);
  const code = await backend.codeAfter(() => press(page, "Send code"));
  await page.getByLabel("Sign-in code").fill(code);
}

/** The last pages of onboarding, and the only ones for an account that has a profile. */
export async function skipPermissions(page) {
  for (const reason of [/your rides/, /your pocket/, /your sensors/]) {
    await expect(page.getByRole("heading", { name: reason })).toBeVisible();
    await press(page, "Not now");
  }
  await expect(page.getByRole("tablist")).toBeVisible();
}

/** From Welcome to Home, for an account without a profile. */
export async function signUp(
  phone,
  backend,
  { email = RIDER, birthYear = 1990 } = {},
) {
  const { page } = phone;
  const answer = async (role, name, value) => {
    const control = page.getByRole(role, { name });
    await (value ? control.fill(value) : control.click());
    await press(page, "Continue");
  };
  await signIn(phone, backend, email);
  await answer("textbox", "Display name", "Test Rider");
  await answer("textbox", "Birth year", String(birthYear));
  await answer("radio", "Metric");
  await answer("textbox", "Weight", "72,5");
  await answer("radio", "English");
  await skipPermissions(page);
}
