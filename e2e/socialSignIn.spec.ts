import { startProvider } from "@ride-tracker/backend/testing/provider";
import { expect, test as base } from "./support/fixtures";
import { press, RIDER } from "./support/rider";

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  provider: async ({}, use) => {
    const provider = await startProvider();
    await use(provider);
    await provider.stop();
  },
  backendEnv: ({ provider }, use) =>
    use({
      OIDC_CLUB_NAME: "Club",
      OIDC_CLUB_ISSUER: provider.issuer,
      OIDC_CLUB_CLIENT_ID: "rides",
    }),
});

test("a provider signs the rider in through a browser window, once their email is verified", async ({
  phone,
  provider,
}) => {
  const { page } = phone;
  phone.origins.push(provider.issuer);
  provider.claims = { sub: "1", email: RIDER, email_verified: false };
  await press(page, "Get started");
  await press(page, "Continue with Club");
  await expect(page.getByText("no verified email address")).toBeVisible();
  await phone.screenshot("sign-in-provider");

  provider.claims.email_verified = true;
  await press(page, "Retry");
  await expect(
    page.getByRole("textbox", { name: "Display name" }),
  ).toBeVisible();
  expect(phone.context.pages()).toEqual([page]);
});
